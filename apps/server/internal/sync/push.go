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

// appliedMutationEntity is the server-only table that makes a push idempotent.
var appliedMutationEntity = Define(Rules[model.AppliedMutation]{Name: "appliedMutation"})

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
	if err := tx.prefetchMutations(mutations); err != nil {
		return result, err
	}
	for _, mutation := range mutations {
		if err := tx.applyMutation(mutation); err != nil {
			tx.undoMutation()
			result.Error, err = buildRejection(mutation, err)
			return result, err
		}
		result.AppliedMutationIds = append(result.AppliedMutationIds, mutation.id)
	}
	return result, nil
}

// prefetchMutations requests what the mutations will read, so that a few queries serve the whole push.
func (tx *Tx) prefetchMutations(mutations []pushedMutation) error {
	var changes []pushedChange
	for _, mutation := range mutations {
		Prefetch[model.AppliedMutation](tx, "id", mutation.id)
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

// applyMutation changes nothing if mutation was applied before.
func (tx *Tx) applyMutation(mutation pushedMutation) error {
	if applied, err := Find[model.AppliedMutation](tx, mutation.id); err != nil || applied != nil {
		return err
	}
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
	Save(tx, &model.AppliedMutation{Synced: model.Synced{ID: mutation.id}})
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
