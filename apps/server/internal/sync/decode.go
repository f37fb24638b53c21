package sync

import (
	"cmp"
	"fmt"
	"reflect"
	"slices"
	"sync"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/schema"
)

const (
	maxMutationCount = 500
	maxChangeCount   = 500
	decodeChunkSize  = 32
)

// The wire types hold ids and times as text, so that an invalid one rejects only its own mutation.
type wireMutation struct {
	ID        string       `json:"id"`
	UpdatedAt string       `json:"updatedAt"`
	Changes   []wireChange `json:"changes"`
}

type wireChange struct {
	Entity    string              `json:"entity"`
	ID        string              `json:"id"`
	Operation api.ChangeOperation `json:"operation"`
	Fields    map[string]any      `json:"fields"`
}

type pushedMutation struct {
	wireID    string
	id        uuid.UUID
	updatedAt time.Time
	// changes are in entity order, so that each record follows those that it refers to.
	changes []pushedChange
	// err rejects the mutation, unless it was applied before.
	err error
}

type pushedChange struct {
	entity    *Entity
	operation api.ChangeOperation
	// index is the position of the change on the wire.
	index  int
	fields []string
	// values holds the id, the pushed fields and, for a create, the defaults.
	values model.Record
}

func (e *Engine) decodePush(actor access.Actor, body []byte) ([]pushedMutation, error) {
	var request struct {
		Mutations []wireMutation `json:"mutations"`
	}
	if err := json.Unmarshal(body, &request); err != nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "body is not a PushRequest: %.200v", err)
	}
	if request.Mutations == nil {
		return nil, apperror.New(api.ErrorCodeInvalidRequest, "mutations is required")
	}
	if count := len(request.Mutations); count > maxMutationCount {
		return nil, apperror.New(api.ErrorCodeLimitExceeded, "mutation count (%d) must not exceed %d", count, maxMutationCount)
	}
	mutations := make([]pushedMutation, len(request.Mutations))
	// Validation needs no lock and no database, so a large push spreads it over the cores.
	var decoders sync.WaitGroup
	for start := decodeChunkSize; start < len(mutations); start += decodeChunkSize {
		decoders.Go(func() { e.decodeChunk(actor, request.Mutations[start:], mutations[start:]) })
	}
	e.decodeChunk(actor, request.Mutations, mutations)
	decoders.Wait()
	return mutations, nil
}

// decodeChunk decodes the first decodeChunkSize elements of wires into mutations.
func (e *Engine) decodeChunk(actor access.Actor, wires []wireMutation, mutations []pushedMutation) {
	for index, wire := range wires[:min(len(wires), decodeChunkSize)] {
		mutations[index].err = e.decodeMutation(actor, wire, &mutations[index])
	}
}

func (e *Engine) decodeMutation(actor access.Actor, wire wireMutation, mutation *pushedMutation) (err error) {
	// Outside the request's goroutine, a panic would end the process.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("decode mutation: panic: %v", value)
		}
	}()
	mutation.wireID = wire.ID
	if mutation.id, err = schema.ParseID(wire.ID); err != nil {
		return apperror.NewInvalidField("id", "mutation id: %v", err)
	}
	if mutation.updatedAt, err = schema.ParseTimestamp(wire.UpdatedAt); err != nil {
		return apperror.NewInvalidField("updatedAt", "updatedAt: %v", err)
	}
	if count := len(wire.Changes); count == 0 || count > maxChangeCount {
		return apperror.New(api.ErrorCodeLimitExceeded, "change count (%d) must be from 1 to %d", count, maxChangeCount)
	}
	changes := make([]pushedChange, len(wire.Changes))
	for index, wireChange := range wire.Changes {
		if changes[index], err = e.decodeChange(actor, wireChange); err != nil {
			return recordError{err, fmt.Sprintf("%.50s", wireChange.ID)}
		}
		changes[index].index = index
	}
	slices.SortStableFunc(changes, func(first, second pushedChange) int {
		return cmp.Compare(e.positions[first.entity.recordType], e.positions[second.entity.recordType])
	})
	mutation.changes = changes
	return nil
}

func (e *Engine) decodeChange(actor access.Actor, wire wireChange) (change pushedChange, err error) {
	entity := e.entitiesByName[wire.Entity]
	if entity == nil || entity.schema == nil {
		return change, apperror.NewInvalidField("entity", "entity %.50q is unknown", wire.Entity)
	}
	if !wire.Operation.Valid() {
		return change, apperror.NewInvalidField("operation", "operation %.50q is unknown", wire.Operation)
	}
	if err := entity.authorizePush(actor); err != nil {
		return change, err
	}
	change = pushedChange{entity: entity, operation: wire.Operation, values: entity.newRecord()}
	if change.values.GetSynced().ID, err = schema.ParseID(wire.ID); err != nil {
		return change, apperror.NewInvalidField("id", "%s id: %v", entity.name, err)
	}
	change.fields = make([]string, 0, len(wire.Fields))
	for name := range wire.Fields {
		change.fields = append(change.fields, name)
	}
	slices.Sort(change.fields)
	for _, name := range change.fields {
		if err := entity.schema.ValidateField(name, wire.Fields[name]); err != nil {
			return change, err
		}
		if err := assignValue(entity.fields[name].getValue(change.values), wire.Fields[name]); err != nil {
			return change, apperror.NewInvalidField(name, "%s.%s: %.200v", entity.name, name, err)
		}
	}
	if wire.Operation == api.ChangeOperationCreate {
		err = entity.completeCreate(change.values, wire.Fields)
	}
	return change, err
}

func (e *Entity) authorizePush(actor access.Actor) error {
	switch {
	case !e.isPushable:
		return apperror.New(api.ErrorCodeForbidden, "only the server writes %s", e.name)
	case e.writers == nil:
		return actor.RequireOwner()
	default:
		return actor.Require(e.writers...)
	}
}

// completeCreate checks the required fields and a derived id, and applies the defaults to record.
func (e *Entity) completeCreate(record model.Record, fields map[string]any) error {
	if err := e.schema.ValidateRequired(fields); err != nil {
		return err
	}
	for name, value := range e.schema.Defaults {
		if _, isPushed := fields[name]; !isPushed {
			if err := assignValue(e.fields[name].getValue(record), value); err != nil {
				return fmt.Errorf("apply the default of %s.%s: %w", e.name, name, err)
			}
		}
	}
	if sourceID := e.getSourceID(record); sourceID != nil {
		if expectedID := model.DeriveID(*sourceID, e.name); record.GetSynced().ID != expectedID {
			return apperror.NewInvalidField("id", "the %s of %s must have the id %s", e.name, sourceID, expectedID)
		}
	}
	return nil
}

// assignValue sets the zero-valued target to a decoded JSON value that has passed its schema.
func assignValue(target reflect.Value, value any) error {
	if value == nil {
		return nil
	}
	if target.Kind() == reflect.Pointer {
		target.Set(reflect.New(target.Type().Elem()))
		target = target.Elem()
	}
	switch target.Kind() {
	case reflect.String, reflect.Bool, reflect.Int, reflect.Int64, reflect.Float64:
		target.Set(reflect.ValueOf(value).Convert(target.Type()))
		return nil
	}
	switch typed := target.Addr().Interface().(type) {
	case *uuid.UUID:
		return typed.Scan(value)
	case *time.Time:
		instant, err := schema.ParseTimestamp(fmt.Sprint(value))
		*typed = instant
		return err
	}
	encoded, err := json.Marshal(value)
	if err != nil {
		return err
	}
	return json.Unmarshal(encoded, target.Addr().Interface())
}
