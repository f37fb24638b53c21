package sync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
)

// Push applies the mutations of a JSON PushRequest in order, in one transaction, up to the first
// rejection. The result carries that rejection; an error means that nothing was applied.
func (e *Engine) Push(ctx context.Context, actor access.Actor, body []byte) (api.PushResult, error) {
	mutations, err := e.decodePush(actor, body)
	if err != nil {
		return api.PushResult{}, err
	}
	var result api.PushResult
	version, err := e.transact(ctx, actor, lockAccountSQL, func(tx *Tx) (err error) {
		result, err = tx.applyMutations(mutations)
		return err
	})
	result.AccountVersion = version
	return result, err
}

func (tx *Tx) applyMutations(mutations []pushedMutation) (api.PushResult, error) {
	result := api.PushResult{AppliedMutationIds: make([]uuid.UUID, 0, len(mutations))}
	isApplied, err := tx.findApplied(mutations)
	if err != nil {
		return result, err
	}
	if err := tx.prefetchChanges(mutations); err != nil {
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
			tx.appliedMutations = append(tx.appliedMutations, &model.AppliedMutation{AccountID: tx.Actor.AccountID, ID: mutation.id})
		}
		result.AppliedMutationIds = append(result.AppliedMutationIds, mutation.id)
	}
	return result, nil
}

// findApplied returns the ids of the mutations that an earlier push applied.
func (tx *Tx) findApplied(mutations []pushedMutation) (map[uuid.UUID]bool, error) {
	ids := make(model.IDs, len(mutations))
	for index, mutation := range mutations {
		ids[index] = mutation.id
	}
	var appliedIDs []uuid.UUID
	err := tx.db.Raw(`SELECT key.id FROM unnest(?::text::uuid[]) AS key(id),
		LATERAL (SELECT FROM applied_mutations r WHERE r.account_id = ? AND r.id = key.id OFFSET 0) found`,
		ids, tx.Actor.AccountID).Scan(&appliedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find applied mutations: %w", err)
	}
	isApplied := map[uuid.UUID]bool{}
	for _, id := range appliedIDs {
		isApplied[id] = true
	}
	return isApplied, nil
}

// prefetchChanges requests what the changes will read, so that a few queries serve the whole push.
func (tx *Tx) prefetchChanges(mutations []pushedMutation) error {
	var changes []pushedChange
	for _, mutation := range mutations {
		changes = append(changes, mutation.changes...)
	}
	for _, change := range changes {
		tx.getCache(change.entity.recordType).requestID(change.values.GetSynced().ID)
		tx.prefetchReferences(change.entity, change.values)
		if change.operation == api.ChangeOperationCreate {
			change.entity.prefetch(tx, change.values)
		}
	}
	for _, change := range changes {
		stored, err := tx.find(tx.getCache(change.entity.recordType), change.values.GetSynced().ID)
		if err != nil {
			return err
		}
		if stored != nil {
			tx.prefetchReferences(change.entity, stored)
			change.entity.prefetch(tx, stored)
		}
	}
	return nil
}

func (tx *Tx) applyMutation(mutation pushedMutation) error {
	if mutation.err != nil {
		return mutation.err
	}
	tx.ChangedAt = mutation.updatedAt.Truncate(time.Millisecond)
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
