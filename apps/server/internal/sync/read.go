package sync

import (
	"reflect"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
)

// The functions in this file see the transaction's own saves, and return shallow copies of records.

// Find returns the record whose id is id, or nil if it is absent or deleted.
func Find[T any](tx *Tx, id uuid.UUID) (*T, error) {
	record, err := tx.find(tx.getCache(reflect.TypeFor[T]()), id)
	if err != nil || record == nil || record.GetSynced().IsDeleted() {
		return nil, err
	}
	return new(*toTyped[T](record)), nil
}

// Get is Find with a not_found error instead of nil.
func Get[T any](tx *Tx, id uuid.UUID) (*T, error) {
	record, err := Find[T](tx, id)
	if err == nil && record == nil {
		return nil, newNotFoundError(tx.getCache(reflect.TypeFor[T]()).Entity, id)
	}
	return record, err
}

// IsDeleted reports whether id is the id of a tombstone.
func IsDeleted[T any](tx *Tx, id uuid.UUID) (bool, error) {
	record, err := tx.find(tx.getCache(reflect.TypeFor[T]()), id)
	return record != nil && record.GetSynced().IsDeleted(), err
}

// ListBy returns the live records whose field holds id, in no particular order.
func ListBy[T any](tx *Tx, field string, id uuid.UUID) ([]*T, error) {
	records, err := tx.listBy(tx.getCache(reflect.TypeFor[T]()), field, id)
	return copyAll[T](records), err
}

// Prefetch adds a later Find (field "id") or ListBy to the next query.
func Prefetch[T any](tx *Tx, field string, id uuid.UUID) {
	if cache := tx.getCache(reflect.TypeFor[T]()); field == "id" {
		cache.requestID(id)
	} else {
		cache.getFieldLookup(field).request(Key{ID: id})
	}
}

// Index finds records by something other than one id field.
type Index[T any] struct {
	// Condition is the SQL condition on row r and key(id, date).
	Condition string
	// GetKeys returns the keys for which Condition holds.
	GetKeys func(record *T) []Key
}

// List returns the live records of key, in no particular order.
func (i Index[T]) List(tx *Tx, key Key) ([]*T, error) {
	cache, lookup := i.getLookup(tx)
	if err := tx.load(lookup, key); err != nil {
		return nil, err
	}
	return copyAll[T](cache.list(lookup, key)), nil
}

// Prefetch adds a later List to the next query.
func (i Index[T]) Prefetch(tx *Tx, key Key) {
	_, lookup := i.getLookup(tx)
	lookup.request(key)
}

func (i Index[T]) getLookup(tx *Tx) (*cache, *lookup) {
	cache := tx.getCache(reflect.TypeFor[T]())
	return cache, cache.getLookup(i.Condition, func(record model.Record) []Key { return i.GetKeys(toTyped[T](record)) })
}

// find returns the cached record, which may be a tombstone, or nil.
func (tx *Tx) find(cache *cache, id uuid.UUID) (model.Record, error) {
	if cache.entries[id] == nil {
		if err := tx.load(cache.getIDLookup(), Key{ID: id}); err != nil {
			return nil, err
		}
	}
	if entry := cache.entries[id]; entry != nil {
		return entry.record, nil
	}
	return nil, nil
}

func (tx *Tx) listBy(cache *cache, field string, id uuid.UUID) ([]model.Record, error) {
	lookup, key := cache.getFieldLookup(field), Key{ID: id}
	if !tx.isNewTarget(cache.Entity, field, id) {
		if err := tx.load(lookup, key); err != nil {
			return nil, err
		}
	}
	return cache.list(lookup, key), nil
}

// isNewTarget reports whether field refers to a record that this transaction created. No stored row does.
func (tx *Tx) isNewTarget(entity *Entity, field string, id uuid.UUID) bool {
	for _, reference := range entity.references {
		if reference.field == field {
			target := tx.getCache(reference.target).entries[id]
			return target != nil && target.stored == nil
		}
	}
	return false
}

func copyAll[T any](records []model.Record) []*T {
	copies := make([]*T, len(records))
	for index, record := range records {
		copies[index] = new(*toTyped[T](record))
	}
	return copies
}

func newNotFoundError(entity *Entity, id uuid.UUID) *apperror.Error {
	return apperror.New(api.ErrorCodeNotFound, "%s %s does not exist", entity.name, id)
}
