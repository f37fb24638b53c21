package sync

import (
	"github.com/google/uuid"

	"toran/server/internal/model"
)

// mutationState holds what the current mutation has done, until it is finished or undone.
type mutationState struct {
	changedEntries []*entry
	// validationQueue holds the entries that were saved since their last validation.
	validationQueue []*entry
	deferredChecks  []deferredCheck
	moves           []venueMove
}

type deferredCheck struct {
	key   uuid.UUID
	check func() error
}

// recordError attributes an error to the record whose change caused it.
type recordError struct {
	error
	recordID string
}

func (e recordError) Unwrap() error { return e.error }

// track must be called before the record of changed is replaced.
func (m *mutationState) track(changed *entry) {
	if !changed.isChanged {
		changed.isChanged, changed.previous = true, changed.record
		m.changedEntries = append(m.changedEntries, changed)
	}
	if !changed.isQueued {
		changed.isQueued = true
		m.validationQueue = append(m.validationQueue, changed)
	}
}

// Defer runs check after the mutation's Validate rules, once for each recordID. check must not save.
func (tx *Tx) Defer(recordID uuid.UUID, check func() error) {
	for _, deferred := range tx.mutation.deferredChecks {
		if deferred.key == recordID {
			return
		}
	}
	tx.mutation.deferredChecks = append(tx.mutation.deferredChecks, deferredCheck{recordID, check})
}

// finishMutation validates the mutation's final state, so that its changes may pass through invalid ones.
func (tx *Tx) finishMutation() error {
	// A rule may save further records, which extends the queue.
	for index := 0; index < len(tx.mutation.validationQueue); index++ {
		queued := tx.mutation.validationQueue[index]
		queued.isQueued = false
		if err := tx.validateEntry(queued); err != nil {
			return recordError{err, queued.record.GetSynced().ID.String()}
		}
	}
	for _, deferred := range tx.mutation.deferredChecks {
		if err := deferred.check(); err != nil {
			return recordError{err, deferred.key.String()}
		}
	}
	tx.recordHistory()
	for _, changed := range tx.mutation.changedEntries {
		changed.isChanged, tx.hasWrites = false, true
	}
	tx.moves = append(tx.moves, tx.mutation.moves...)
	tx.mutation = mutationState{}
	tx.mutationIndex++
	return nil
}

func (tx *Tx) validateEntry(changed *entry) error {
	cache, previous := changed.cache, getLive(changed.previous)
	if getLive(changed.record) != nil {
		return cache.validate(tx, previous, changed.record)
	}
	if err := tx.requireUnused(cache.Entity, changed.record.GetSynced().ID); err != nil {
		return err
	}
	return cache.afterDelete(tx, changed.record)
}

// undoMutation puts back the records that the mutation replaced. No further mutation may follow it.
func (tx *Tx) undoMutation() {
	for _, changed := range tx.mutation.changedEntries {
		changed.record = changed.previous
	}
	tx.mutation = mutationState{}
}

// getLive returns nil for a tombstone.
func getLive(record model.Record) model.Record {
	if record == nil || record.GetSynced().IsDeleted() {
		return nil
	}
	return record
}
