package schema

import (
	"errors"
	"fmt"
	"math"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const (
	minYear    = 1900
	maxYear    = 2199
	uuidLength = 36
)

func validateValue(schema *openapi3.Schema, value any) error {
	err := schema.VisitJSON(value)
	if err == nil {
		return validateContent(schema, value)
	}
	// The library's own message holds the whole schema and the value.
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		return fmt.Errorf("%s: %.200s", strings.Join(path, "."), schemaError.Reason)
	}
	return fmt.Errorf("%.200s", schemaError.Reason)
}

// validateContent checks what VisitJSON does not: real dates and ids, storable text, and x-decimals.
func validateContent(schema *openapi3.Schema, value any) error {
	switch value := value.(type) {
	case string:
		return validateString(schema, value)
	case float64:
		if decimals, ok := schema.Extensions["x-decimals"].(float64); ok {
			if scale := math.Pow10(int(decimals)); math.Round(value*scale)/scale != value {
				return fmt.Errorf("%v has more than %v decimals", value, decimals)
			}
		}
	case []any:
		for index, item := range value {
			if err := validateContent(schema.Items.Value, item); err != nil {
				return fmt.Errorf("%d: %w", index, err)
			}
		}
	case map[string]any:
		for name, item := range value {
			if err := validateContent(schema.Properties[name].Value, item); err != nil {
				return fmt.Errorf("%s: %w", name, err)
			}
		}
	}
	return nil
}

func validateString(schema *openapi3.Schema, value string) error {
	switch schema.Format {
	case "uuid":
		_, err := ParseID(value)
		return err
	case "date":
		_, err := parseTime(time.DateOnly, value)
		return err
	case "date-time":
		_, err := ParseTimestamp(value)
		return err
	}
	if strings.ContainsRune(value, 0) || !utf8.ValidString(value) {
		return errors.New("text must be UTF-8 without NUL")
	}
	if schema.MinLength > 0 && strings.TrimSpace(value) == "" {
		return errors.New("text must not be blank")
	}
	return nil
}

// ParseID parses a UUID in its hyphenated form. The nil UUID is not an id.
func ParseID(text string) (uuid.UUID, error) {
	id, err := uuid.Parse(text)
	if err != nil || len(text) != uuidLength || id == uuid.Nil {
		return uuid.Nil, fmt.Errorf("%.50q is not a UUID", text)
	}
	return id, nil
}

// ParseTimestamp parses an RFC 3339 timestamp within the supported years, and returns it in UTC.
func ParseTimestamp(text string) (time.Time, error) {
	return parseTime(time.RFC3339, text)
}

func parseTime(layout, text string) (time.Time, error) {
	instant, err := time.Parse(layout, text)
	if err != nil || instant.Year() < minYear || instant.Year() > maxYear {
		return time.Time{}, fmt.Errorf("%.50q must have the form %s, from %d to %d", text, layout, minYear, maxYear)
	}
	return instant.UTC(), nil
}
