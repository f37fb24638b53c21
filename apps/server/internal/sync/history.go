package sync

import (
	"maps"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/model"
)

type historyDescription struct {
	bookingID     uuid.UUID
	label         *string
	summaryFields []string
}

// recordHistory adds one row for each booking whose records the current mutation changed.
func (tx *Tx) recordHistory() {
	changesByBooking := map[uuid.UUID][]api.HistoryChange{}
	for _, changed := range tx.mutation.changedEntries {
		description, hasHistory := changed.cache.describe(changed.record)
		if !hasHistory {
			continue
		}
		if change, isVisible := buildHistoryChange(changed, description); isVisible {
			changesByBooking[description.bookingID] = append(changesByBooking[description.bookingID], change)
		}
	}
	for bookingID, changes := range changesByBooking {
		tx.historyRows = append(tx.historyRows, &model.BookingHistory{
			AccountID: tx.Actor.AccountID, BookingID: bookingID, Version: tx.version, MutationIndex: tx.mutationIndex,
			MemberID: tx.Actor.MemberID, OccurredAt: tx.ChangedAt, Changes: changes,
		})
	}
}

func buildHistoryChange(changed *entry, description historyDescription) (change api.HistoryChange, isVisible bool) {
	entity, previous, record := changed.cache.Entity, getLive(changed.previous), getLive(changed.record)
	change = api.HistoryChange{Entity: entity.name, ID: changed.record.GetSynced().ID, Label: description.label}
	switch {
	case previous == nil && record == nil:
		return change, false
	case previous == nil:
		change.Operation = api.HistoryChangeOperationCreate
		change.Fields = entity.getValues(record, description.summaryFields)
	case record == nil:
		change.Operation = api.HistoryChangeOperationDelete
		change.Fields = map[string]any{}
		change.PreviousFields = new(entity.getValues(previous, description.summaryFields))
	default:
		fields := entity.listChangedFields(previous, record)
		change.Operation = api.HistoryChangeOperationUpdate
		change.Fields = entity.getValues(record, fields)
		change.PreviousFields = new(entity.getValues(previous, fields))
		return change, len(fields) > 0
	}
	return change, true
}

func (e *Entity) listChangedFields(previous, record model.Record) []string {
	var fields []string
	for _, column := range e.columns {
		isBookkeeping := column.name == "updatedAt" || column.name == "hasPdf"
		if !isBookkeeping && e.schema.IsReadable(column.name, true) && !column.isEqual(previous, record) {
			fields = append(fields, column.name)
		}
	}
	return fields
}

func (e *Entity) getValues(record model.Record, fields []string) map[string]any {
	values := make(map[string]any, len(fields))
	for _, name := range fields {
		values[name] = e.fields[name].getValue(record).Interface()
	}
	return values
}

// FilterHistory returns changes without the entities and fields that a pull would hide from actor.
func (e *Engine) FilterHistory(actor access.Actor, changes []api.HistoryChange) []api.HistoryChange {
	var visibleChanges []api.HistoryChange
	for _, change := range changes {
		entity := e.entitiesByName[change.Entity]
		if !entity.IsReadableBy(actor) {
			continue
		}
		isHidden := func(field string, _ any) bool {
			return !entity.schema.IsReadable(field, actor.CanSeeRestrictedFields())
		}
		maps.DeleteFunc(change.Fields, isHidden)
		if change.PreviousFields != nil {
			maps.DeleteFunc(*change.PreviousFields, isHidden)
		}
		if change.Operation != api.HistoryChangeOperationUpdate || len(change.Fields) > 0 {
			visibleChanges = append(visibleChanges, change)
		}
	}
	return visibleChanges
}
