// Package schema reads each synced entity's fields, limits and defaults from the OpenAPI document.
package schema

import (
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"toran/server/api"
	"toran/server/internal/apperror"
)

// Entity is the schema of one property of Records.
type Entity struct {
	name       string
	properties map[string]*openapi3.Schema
	// requiredFields lists the fields that a create must carry.
	requiredFields []string
	// Defaults holds the decoded JSON value of each field that has a default.
	Defaults map[string]any
}

// GetEntities returns the entities by name. It panics if the embedded document is invalid.
var GetEntities = sync.OnceValue(func() map[string]*Entity {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		panic(fmt.Errorf("load the OpenAPI document: %w", err))
	}
	entities := map[string]*Entity{}
	for name, list := range document.Components.Schemas["Records"].Value.Properties {
		entities[name] = newEntity(name, list.Value.Items.Value)
	}
	return entities
})

func newEntity(name string, record *openapi3.Schema) *Entity {
	entity := &Entity{name: name, properties: map[string]*openapi3.Schema{}, Defaults: map[string]any{}}
	for field, property := range record.Properties {
		entity.properties[field] = property.Value
		if property.Value.Default != nil {
			entity.Defaults[field] = property.Value.Default
		}
	}
	for _, field := range record.Required {
		if !entity.properties[field].ReadOnly {
			entity.requiredFields = append(entity.requiredFields, field)
		}
	}
	return entity
}

// IsReadable reports whether a pulled record has field. Without canSeeRestricted, x-visibility hides it.
func (e *Entity) IsReadable(field string, canSeeRestricted bool) bool {
	property, ok := e.properties[field]
	if !ok || property.WriteOnly {
		return false
	}
	_, isRestricted := property.Extensions["x-visibility"]
	return canSeeRestricted || !isRestricted
}

// ValidateRequired checks that fields has every field that a create must carry.
func (e *Entity) ValidateRequired(fields map[string]any) error {
	for _, field := range e.requiredFields {
		if _, ok := fields[field]; !ok {
			return apperror.NewInvalidField(field, "%s.%s is required", e.name, field)
		}
	}
	return nil
}

// ValidateField checks that a change may set field to the decoded JSON value.
func (e *Entity) ValidateField(field string, value any) error {
	property, ok := e.properties[field]
	if !ok {
		return apperror.NewInvalidField(fmt.Sprintf("%.50s", field), "%s has no field %.50q", e.name, field)
	}
	if property.ReadOnly {
		return apperror.NewInvalidField(field, "%s.%s is read-only", e.name, field)
	}
	if err := validateValue(property, value); err != nil {
		return apperror.NewInvalidField(field, "%s.%s: %v", e.name, field, err)
	}
	return nil
}
