package sync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
)

const findAppliedSQL = `SELECT key.id FROM unnest($2::uuid[]) AS key(id),
	LATERAL (SELECT FROM applied_mutations r WHERE r.account_id = $1 AND r.id = key.id OFFSET 0) found`

// Push applies the mutations of a JSON PushRequest in order, in one transaction, up to the first
// rejection. The result carries that rejection; an error means that nothing was applied.
func (e *Engine) Push(ctx context.Context, actor access.Actor, body []byte) (api.PushResult, error) {
	mutations, err := e.decodePush(actor, body)
	if err != nil {
		return api.PushResult{}, err
	}
	var result api.PushResult
	err = e.withConnection(ctx, func(connection *connection) (err error) {
		tx := e.newTx(ctx, connection, actor, lockAccountSQL)
		if result, err = tx.applyMutations(mutations); err != nil {
			return err
		}
		err = tx.commit()
		result.AccountVersion = tx.version
		return err
	})
	return result, err
}

func (tx *Tx) applyMutations(mutations []pushedMutation) (api.PushResult, error) {
	result := api.PushResult{AppliedMutationIds: make([]uuid.UUID, 0, len(mutations))}
	isApplied, err := tx.preload(mutations)
	if err != nil {
		return result, err
	}
	for _, mutation := range mutations {
		if !isApplied[mutation.id] {
			if err := tx.applyMutation(mutation); err != nil {
				tx.undoMutation()
				result.Error, err = buildRejection(mutation, err)
				return result, err
			}
			isApplied[mutation.id] = true
			tx.appliedMutationIDs = append(tx.appliedMutationIDs, mutation.id)
		}
		result.AppliedMutationIds = append(result.AppliedMutationIds, mutation.id)
	}
	return result, nil
}

// preload locks the account and loads what the changes name. It returns the mutations applied before.
func (tx *Tx) preload(mutations []pushedMutation) (map[uuid.UUID]bool, error) {
	mutationIDs := make([]uuid.UUID, len(mutations))
	for index, mutation := range mutations {
		mutationIDs[index] = mutation.id
		for _, change := range mutation.changes {
			tx.getCache(change.entity.recordType).requestID(change.values.GetSynced().ID)
			tx.prefetchReferences(change.entity, change.values)
			if change.operation == api.ChangeOperationCreate {
				change.entity.prefetch(tx, change.values)
			}
		}
	}
	isApplied := map[uuid.UUID]bool{}
	tx.batch.Queue(findAppliedSQL, toArgument(tx.Actor.AccountID), toArguments(mutationIDs)).Query(func(rows pgx.Rows) error {
		var id uuid.UUID
		_, err := pgx.ForEachRow(rows, []any{&id}, func() error { isApplied[id] = true; return nil })
		return err
	})
	if err := tx.load(); err != nil {
		return nil, err
	}
	// What the stored records refer to is requested too, and loaded if a rule reads any of it.
	for _, mutation := range mutations {
		for _, change := range mutation.changes {
			if stored := tx.getCache(change.entity.recordType).entries[change.values.GetSynced().ID]; stored != nil {
				tx.prefetchReferences(change.entity, stored.record)
				change.entity.prefetch(tx, stored.record)
			}
		}
	}
	return isApplied, nil
}

func (tx *Tx) applyMutation(mutation pushedMutation) error {
	if mutation.err != nil {
		return mutation.err
	}
	tx.ChangedAt = mutation.updatedAt.UTC().Truncate(time.Millisecond)
	if tx.ChangedAt.After(tx.Now) {
		tx.ChangedAt = tx.Now
	}
	for _, change := range mutation.changes {
		tx.ChangeIndex = change.index
		if err := tx.applyChange(change); err != nil {
			return recordError{err, change.values.GetSynced().ID.String()}
		}
	}
	return tx.finishMutation()
}

// buildRejection returns cause as an error if it is not the client's fault.
func buildRejection(mutation pushedMutation, cause error) (*api.Error, error) {
	appError, ok := apperror.From(cause)
	if !ok {
		return nil, fmt.Errorf("apply mutation %s: %w", mutation.id, cause)
	}
	rejection := appError.ToAPI()
	rejection.MutationID = new(fmt.Sprintf("%.50s", mutation.wireID))
	if attributed, ok := errors.AsType[recordError](cause); ok {
		rejection.RecordID = &attributed.recordID
	}
	return &rejection, nil
}
