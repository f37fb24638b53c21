package sync

import (
	"reflect"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/model"
	"toran/server/internal/schema"
)

// Entity is a table with its Rules, in a form that does not depend on the model's type.
type Entity struct {
	*table
	hooks
	// schema is nil for a server-only table.
	schema *schema.Entity

	name            string
	writers         []api.Permission
	readers         []api.Permission
	isPushable      bool
	references      []Reference
	immutable       []string
	fieldGroups     [][]string
	unstampedFields []string
}

// Define returns the entity that rules declare. It panics if T is not a model that embeds model.Synced.
func Define[T any](rules Rules[T]) *Entity {
	return &Entity{
		table:           newTable(reflect.TypeFor[T]()),
		hooks:           typedHooks[T]{rules},
		schema:          schema.GetEntities()[rules.Name],
		name:            rules.Name,
		writers:         rules.Writers,
		readers:         rules.Readers,
		isPushable:      rules.Apply != nil,
		references:      rules.References,
		immutable:       rules.Immutable,
		fieldGroups:     rules.FieldGroups,
		unstampedFields: rules.UnstampedFields,
	}
}

// Name returns the entity's name on the wire.
func (e *Entity) Name() string { return e.name }

// IsReadableBy reports whether actor's permissions let it pull the entity.
func (e *Entity) IsReadableBy(actor access.Actor) bool {
	return e.schema != nil && (e.readers == nil || actor.Can(e.readers...))
}

// hooks calls the functions of Rules with untyped records, and skips those that are nil.
type hooks interface {
	getFilter(actor access.Actor) string
	getSourceID(record model.Record) *uuid.UUID
	describe(record model.Record) (description historyDescription, hasHistory bool)
	prefetch(tx *Tx, record model.Record)
	apply(tx *Tx, operation api.ChangeOperation, fields []string, previous, record model.Record) error
	validate(tx *Tx, previous, record model.Record) error
	afterDelete(tx *Tx, record model.Record) error
	beforeRestore(tx *Tx, record model.Record) error
}

type typedHooks[T any] struct{ rules Rules[T] }

// toTyped returns nil for a nil record.
func toTyped[T any](record model.Record) *T {
	typed, _ := any(record).(*T)
	return typed
}

func (h typedHooks[T]) getFilter(actor access.Actor) string {
	switch {
	case actor.IsOwner():
		return ""
	case h.rules.GetFilter != nil:
		return h.rules.GetFilter(actor)
	default:
		return h.rules.VenueFilter
	}
}

func (h typedHooks[T]) getSourceID(record model.Record) *uuid.UUID {
	if h.rules.GetSourceID == nil {
		return nil
	}
	return h.rules.GetSourceID(toTyped[T](record))
}

func (h typedHooks[T]) describe(record model.Record) (historyDescription, bool) {
	history := h.rules.History
	if history == nil {
		return historyDescription{}, false
	}
	typed := toTyped[T](record)
	description := historyDescription{bookingID: history.GetBookingID(typed), summaryFields: history.SummaryFields}
	if history.GetLabel != nil {
		description.label = new(history.GetLabel(typed))
	}
	return description, true
}

func (h typedHooks[T]) prefetch(tx *Tx, record model.Record) {
	if h.rules.Prefetch != nil {
		h.rules.Prefetch(tx, toTyped[T](record))
	}
}

func (h typedHooks[T]) apply(tx *Tx, operation api.ChangeOperation, fields []string, previous, record model.Record) error {
	return h.rules.Apply(tx, Change[T]{toTyped[T](previous), toTyped[T](record), operation, fields})
}

func (h typedHooks[T]) validate(tx *Tx, previous, record model.Record) error {
	if h.rules.Validate == nil {
		return nil
	}
	return h.rules.Validate(tx, toTyped[T](previous), toTyped[T](record))
}

func (h typedHooks[T]) afterDelete(tx *Tx, record model.Record) error {
	if h.rules.AfterDelete == nil {
		return nil
	}
	return h.rules.AfterDelete(tx, toTyped[T](record))
}

func (h typedHooks[T]) beforeRestore(tx *Tx, record model.Record) error {
	if h.rules.BeforeRestore == nil {
		return nil
	}
	return h.rules.BeforeRestore(tx, toTyped[T](record))
}
