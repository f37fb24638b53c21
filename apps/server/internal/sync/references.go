package sync

import (
	"slices"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
)

// resolveReferences checks the references that record has and previous (nil for a create) lacks. It
// restores the deleted records that record uses, unless record's owner is deleted.
func (tx *Tx) resolveReferences(entity *Entity, previous, record model.Record) (isOwnerDeleted bool, err error) {
	hasDeletedTarget := false
	for _, reference := range entity.references {
		field, targets := entity.fields[reference.field], tx.getCache(reference.target)
		for _, id := range field.getIDs(record) {
			if previous != nil && slices.Contains(field.getIDs(previous), id) {
				continue
			}
			target, err := tx.find(targets, id)
			if err != nil {
				return false, err
			}
			if target == nil {
				return false, newNotFoundError(targets.Entity, id).WithField(reference.field)
			}
			if target.GetSynced().IsDeleted() {
				hasDeletedTarget = true
				isOwnerDeleted = isOwnerDeleted || reference.kind == ownerReference
			}
		}
	}
	if hasDeletedTarget && !isOwnerDeleted {
		return false, tx.restoreTargets(entity, record)
	}
	return isOwnerDeleted, nil
}

func (tx *Tx) restoreTargets(entity *Entity, record model.Record) error {
	for _, reference := range entity.references {
		if reference.kind == weakReference {
			continue
		}
		for _, id := range entity.fields[reference.field].getIDs(record) {
			if err := tx.restore(tx.getCache(reference.target), id); err != nil {
				return err
			}
		}
	}
	return nil
}

func (tx *Tx) prefetchReferences(entity *Entity, record model.Record) {
	for _, reference := range entity.references {
		for _, id := range entity.fields[reference.field].getIDs(record) {
			tx.getCache(reference.target).requestID(id)
		}
	}
}

// forEachReferrer visits the live records that have a reference of kind to the target record id.
func (tx *Tx) forEachReferrer(target *Entity, id uuid.UUID, kind referenceKind, visit func(referrer *entry) error) error {
	for _, entity := range tx.engine.entities {
		for _, reference := range entity.references {
			if reference.target != target.recordType || reference.kind != kind {
				continue
			}
			cache := tx.getCache(entity.recordType)
			referrers, err := tx.listBy(cache, reference.field, id)
			if err != nil {
				return err
			}
			for _, referrer := range referrers {
				if err := visit(cache.entries[referrer.GetSynced().ID]); err != nil {
					return err
				}
			}
		}
	}
	return nil
}

func (tx *Tx) requireUnused(entity *Entity, id uuid.UUID) error {
	return tx.forEachReferrer(entity, id, usageReference, func(referrer *entry) error {
		return apperror.New(api.ErrorCodeRecordInUse, "%s %s is used by a %s", entity.name, id, referrer.cache.name)
	})
}
