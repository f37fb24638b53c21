package sync

import (
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/internal/model"
)

// creationKey is the key in FieldTimes of the time that applies to every field without a key of its own.
const creationKey = "*"

// Save sets the Synced columns of record and stores a copy. A record that the transaction has not read
// is inserted. Its Validate rule runs at the end of the mutation.
func Save(tx *Tx, record model.Record) {
	cache := tx.getCache(reflect.TypeOf(record).Elem())
	saved := cache.copyRecord(record)
	tx.save(cache, saved)
	cache.prefetch(tx, saved)
	reflect.ValueOf(record).Elem().Set(reflect.ValueOf(saved).Elem())
}

// Delete turns record, and the records that belong to it, into tombstones.
func Delete(tx *Tx, record model.Record) error {
	cache := tx.getCache(reflect.TypeOf(record).Elem())
	return tx.delete(cache, cache.copyRecord(record))
}

// Restore brings the record back if it was deleted. It returns a not_found error if it never existed.
func Restore[T any](tx *Tx, id uuid.UUID) error {
	return tx.restore(tx.getCache(reflect.TypeFor[T]()), id)
}

// Discard marks a record that Apply is given as deleted, because what it was made for has been deleted.
func Discard(tx *Tx, record model.Record) {
	record.GetSynced().DeletedAt = gorm.DeletedAt{Time: tx.Now, Valid: true}
}

// save takes ownership of record.
func (tx *Tx) save(cache *cache, record model.Record) {
	synced := record.GetSynced()
	current := cache.entries[synced.ID]
	if current == nil {
		current = &entry{cache: cache}
		cache.entries[synced.ID] = current
	}
	synced.AccountID, synced.Version, synced.UpdatedAt = tx.Actor.AccountID, tx.version, tx.ChangedAt
	if current.record != nil {
		previous := current.record.GetSynced()
		synced.UpdatedAt = getLatest(previous.UpdatedAt, tx.ChangedAt)
		if synced.FieldTimes == nil {
			synced.FieldTimes = map[string]int64{creationKey: previous.UpdatedAt.UnixMilli()}
		}
	}
	for _, column := range cache.columns {
		if column.valueType.Kind() == reflect.Slice && column.getValue(record).IsNil() {
			column.getValue(record).Set(reflect.MakeSlice(column.valueType, 0, 0))
		}
	}
	tx.mutation.track(current)
	current.record = record
	cache.revisions = append(cache.revisions, record)
}

// delete takes ownership of record.
func (tx *Tx) delete(cache *cache, record model.Record) error {
	Discard(tx, record)
	tx.save(cache, record)
	return tx.forEachReferrer(cache.Entity, record.GetSynced().ID, ownerReference, func(owned *entry) error {
		return tx.delete(owned.cache, owned.cache.copyRecord(owned.record))
	})
}

func (tx *Tx) restore(cache *cache, id uuid.UUID) error {
	tombstone, err := tx.find(cache, id)
	if err != nil {
		return err
	}
	if tombstone == nil {
		return newNotFoundError(cache.Entity, id)
	}
	if !tombstone.GetSynced().IsDeleted() {
		return nil
	}
	record := cache.copyRecord(tombstone)
	record.GetSynced().DeletedAt = gorm.DeletedAt{}
	if err := cache.beforeRestore(tx, record); err != nil {
		return err
	}
	tx.save(cache, record)
	return tx.restoreTargets(cache.Entity, record)
}

func getLatest(first, second time.Time) time.Time {
	if first.After(second) {
		return first
	}
	return second
}
