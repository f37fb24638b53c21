package sync

import (
	"maps"
	"slices"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
)

// applyChange creates, updates or deletes one record, depending on the change and on what is stored.
func (tx *Tx) applyChange(change pushedChange) error {
	cache, id := tx.getCache(change.entity.recordType), change.values.GetSynced().ID
	current, err := tx.find(cache, id)
	if err != nil {
		return err
	}
	isCreate := change.operation == api.ChangeOperationCreate
	isDerivedCreate := isCreate && cache.getSourceID(change.values) != nil
	switch {
	case current == nil && !isCreate:
		return newNotFoundError(cache.Entity, id)
	case current == nil, current.GetSynced().IsDeleted() && isDerivedCreate:
		return tx.applyWrite(cache, change, nil, change.values)
	case current.GetSynced().IsDeleted():
		// A delete beats an edit.
		return nil
	case isCreate && !isDerivedCreate:
		return apperror.New(api.ErrorCodeDuplicateRecord, "%s %s already exists", cache.name, id)
	case change.operation == api.ChangeOperationDelete:
		record := cache.copyRecord(current)
		if err := cache.apply(tx, change.operation, nil, current, record); err != nil {
			return err
		}
		return tx.delete(cache, record)
	}
	merged, err := tx.merge(change, current)
	if err != nil {
		return err
	}
	change.operation = api.ChangeOperationUpdate
	return tx.applyWrite(cache, change, current, merged)
}

// applyWrite saves a created or updated record. previous is nil for a create.
func (tx *Tx) applyWrite(cache *cache, change pushedChange, previous, record model.Record) error {
	isOwnerDeleted, err := tx.resolveReferences(cache.Entity, previous, record)
	if err != nil {
		return err
	}
	if isOwnerDeleted {
		// The record is stored as a tombstone, so that later changes to it are applied as no-ops too.
		Discard(tx, record)
	} else if err := cache.apply(tx, change.operation, change.fields, previous, record); err != nil {
		return err
	}
	tx.save(cache, record)
	return nil
}

// merge returns a copy of current with the pushed fields that win under last-write-wins.
func (tx *Tx) merge(change pushedChange, current model.Record) (model.Record, error) {
	entity, merged := change.entity, change.entity.copyRecord(current)
	fieldTimes := maps.Clone(current.GetSynced().FieldTimes)
	if fieldTimes == nil {
		fieldTimes = map[string]int64{creationKey: current.GetSynced().UpdatedAt.UnixMilli()}
	}
	merged.GetSynced().FieldTimes = fieldTimes

	for _, name := range change.fields {
		field := entity.fields[name]
		if slices.Contains(entity.immutable, name) && !field.isEqual(current, change.values) {
			return nil, apperror.NewInvalidField(name, "%s.%s cannot be changed", entity.name, name)
		}
		if !slices.Contains(entity.unstampedFields, name) {
			key := entity.getTimeKey(name)
			// A tie goes to the later arrival.
			if tx.ChangedAt.UnixMilli() < max(fieldTimes[key], fieldTimes[creationKey]) {
				continue
			}
			fieldTimes[key] = tx.ChangedAt.UnixMilli()
		}
		field.getValue(merged).Set(field.getValue(change.values))
	}
	return merged, nil
}

// getTimeKey returns the key of field in FieldTimes: the first field of its group, or itself.
func (e *Entity) getTimeKey(field string) string {
	for _, group := range e.fieldGroups {
		if slices.Contains(group, field) {
			return group[0]
		}
	}
	return field
}
