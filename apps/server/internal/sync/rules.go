package sync

import (
	"reflect"
	"slices"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
)

// Rules declares an entity whose model is T. Only Name is required.
type Rules[T any] struct {
	// Name is a property of the OpenAPI schema Records. Any other name declares a server-only table.
	Name string
	// Writers lists the permissions of which a push needs one. Nil admits only the owner.
	Writers []api.Permission
	// Readers lists the permissions of which a pull needs one. Nil admits every member.
	Readers []api.Permission
	// VenueFilter is the SQL condition on row r that limits a pull to the member's @venue_ids.
	VenueFilter string
	// GetFilter replaces VenueFilter with a condition that depends on the actor. It may use @member_id.
	GetFilter func(actor access.Actor) string

	References []Reference
	// Immutable lists the fields that an update may not change.
	Immutable []string
	// FieldGroups lists the fields that win or lose together under last-write-wins.
	FieldGroups [][]string
	// UnstampedFields lists the fields that Apply governs instead of last-write-wins.
	UnstampedFields []string
	// GetSourceID returns the source of a record that exists once per source, or nil. Such a record has
	// the id model.DeriveID(source, Name), and creating it again updates or revives it.
	GetSourceID func(record *T) *uuid.UUID
	History     *History[T]

	// Prefetch requests what Apply and Validate will read, so that a whole push loads it at once.
	Prefetch func(tx *Tx, record *T)
	// Apply authorises a pushed change and sets the server's fields. Nil refuses every push.
	Apply func(tx *Tx, change Change[T]) error
	// Validate checks a saved record at the end of its mutation. previous is nil for a new record.
	Validate func(tx *Tx, previous, record *T) error
	// AfterDelete runs at the end of the mutation that deleted record.
	AfterDelete func(tx *Tx, record *T) error
	// BeforeRestore makes a deleted record inactive before a new reference restores it.
	BeforeRestore func(tx *Tx, record *T) error
}

// History declares how an entity's changes appear in a booking's history.
type History[T any] struct {
	GetBookingID func(record *T) uuid.UUID
	GetLabel     func(record *T) string
	// SummaryFields lists the fields recorded for a create or delete. An update records all that changed.
	SummaryFields []string
}

// Change is one pushed change, validated against the schema and merged with the stored record.
type Change[T any] struct {
	// Previous is nil for a create.
	Previous *T
	// Record is what will be saved, or deleted.
	Record *T

	operation api.ChangeOperation
	fields    []string
}

// IsCreate reports whether the record is new.
func (c Change[T]) IsCreate() bool { return c.operation == api.ChangeOperationCreate }

// IsUpdate reports whether the record exists and stays.
func (c Change[T]) IsUpdate() bool { return c.operation == api.ChangeOperationUpdate }

// IsDelete reports whether the record is being deleted.
func (c Change[T]) IsDelete() bool { return c.operation == api.ChangeOperationDelete }

// Has reports whether the change carries field.
func (c Change[T]) Has(field string) bool { return slices.Contains(c.fields, field) }

// HasOnly reports whether the change is an update that carries no field other than fields.
func (c Change[T]) HasOnly(fields ...string) bool {
	return c.IsUpdate() && !slices.ContainsFunc(c.fields, func(field string) bool {
		return !slices.Contains(fields, field)
	})
}

type referenceKind int

const (
	ownerReference referenceKind = iota
	usageReference
	weakReference
)

// Reference declares that a field holds the ids of records that must exist in the account.
type Reference struct {
	field  string
	target reflect.Type
	kind   referenceKind
}

// BelongsTo declares that the record is deleted with its Target.
func BelongsTo[Target any](field string) Reference {
	return Reference{field, reflect.TypeFor[Target](), ownerReference}
}

// Uses declares that the Target cannot be deleted while the record lives, and that a new reference
// restores a Target that was deleted meanwhile.
func Uses[Target any](field string) Reference {
	return Reference{field, reflect.TypeFor[Target](), usageReference}
}

// Mentions declares a reference that has no effect on deletes.
func Mentions[Target any](field string) Reference {
	return Reference{field, reflect.TypeFor[Target](), weakReference}
}
