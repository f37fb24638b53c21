package sync

import (
	"fmt"
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/goccy/go-json"
	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/schema"
)

// decodeChange checks wire against its entity's schema and writers.
func (e *Engine) decodeChange(actor access.Actor, wire wireChange) (change pushedChange, err error) {
	entity := e.entitiesByName[wire.Entity]
	if entity == nil || entity.schema == nil {
		return change, apperror.NewInvalidField("entity", "entity %.50q is unknown", wire.Entity)
	}
	if !wire.Operation.Valid() {
		return change, apperror.NewInvalidField("operation", "operation %.50q is unknown", wire.Operation)
	}
	if wire.Operation == api.ChangeOperationUpdate && wire.Fields == nil {
		return change, apperror.NewInvalidField("fields", "an update must have fields")
	}
	if err := entity.authorizePush(actor); err != nil {
		return change, err
	}
	change = pushedChange{entity: entity, operation: wire.Operation, values: entity.newRecord()}
	if change.values.GetSynced().ID, err = schema.ParseID(wire.ID); err != nil {
		return change, apperror.NewInvalidField("id", "%s id: %v", entity.name, err)
	}
	change.fields = slices.Sorted(maps.Keys(wire.Fields))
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
