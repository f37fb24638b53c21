package sync

import (
	"fmt"
	"reflect"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	gormschema "gorm.io/gorm/schema"

	"toran/server/internal/model"
)

// table is the mapping between a model and its SQL table, as GORM derives it.
type table struct {
	tableName  string
	recordType reflect.Type
	columns    []*field
	// columnList holds the quoted names of columns, separated by commas.
	columnList string
	// fields holds the fields by JSON name, including those that are not stored.
	fields map[string]*field
}

type field struct {
	// name is the JSON name, or "-" for a column that only the server sees.
	name string
	// column is the quoted SQL name.
	column    string
	index     []int
	valueType reflect.Type
}

func newTable(recordType reflect.Type) *table {
	parsed, err := gormschema.Parse(reflect.New(recordType).Interface(), &sync.Map{}, gormschema.NamingStrategy{})
	if err != nil {
		panic(fmt.Errorf("parse model %s: %w", recordType, err))
	}
	result := &table{tableName: parsed.Table, recordType: recordType, fields: map[string]*field{}}
	var columnNames []string
	for _, parsedField := range parsed.Fields {
		structField, _ := recordType.FieldByName(parsedField.Name)
		name, _, _ := strings.Cut(structField.Tag.Get("json"), ",")
		mapped := &field{name, pgx.Identifier{parsedField.DBName}.Sanitize(), structField.Index, structField.Type}
		result.fields[name] = mapped
		if parsedField.DBName != "" {
			result.columns = append(result.columns, mapped)
			columnNames = append(columnNames, mapped.column)
		}
	}
	result.columnList = strings.Join(columnNames, ", ")
	return result
}

func (t *table) newRecord() model.Record {
	return reflect.New(t.recordType).Interface().(model.Record)
}

// copyRecord returns a shallow copy: the two records share their slices and pointers.
func (t *table) copyRecord(record model.Record) model.Record {
	clone := reflect.New(t.recordType)
	clone.Elem().Set(reflect.ValueOf(record).Elem())
	return clone.Interface().(model.Record)
}

func (t *table) scanRecord(rows pgx.Rows) (model.Record, error) {
	record := t.newRecord()
	targets := make([]any, len(t.columns))
	for index, column := range t.columns {
		// The underlying types take pgx's binary decoding instead of sql.Scanner's text.
		switch target := column.getValue(record).Addr().Interface().(type) {
		case *uuid.UUID:
			targets[index] = (*[16]byte)(target)
		case *model.IDs:
			targets[index] = (*[]uuid.UUID)(target)
		default:
			targets[index] = target
		}
	}
	if err := rows.Scan(targets...); err != nil {
		return nil, fmt.Errorf("scan %s: %w", t.tableName, err)
	}
	return record, nil
}

func (f *field) getValue(record model.Record) reflect.Value {
	return reflect.ValueOf(record).Elem().FieldByIndex(f.index)
}

func (f *field) isEqual(first, second model.Record) bool {
	return reflect.DeepEqual(f.getValue(first).Interface(), f.getValue(second).Interface())
}

// getIDs returns the ids that a uuid, nullable uuid or uuid[] field holds.
func (f *field) getIDs(record model.Record) []uuid.UUID {
	switch value := f.getValue(record).Addr().Interface().(type) {
	case *uuid.UUID:
		if *value != uuid.Nil {
			return []uuid.UUID{*value}
		}
	case **uuid.UUID:
		if *value != nil {
			return []uuid.UUID{**value}
		}
	case *model.IDs:
		return *value
	}
	return nil
}

// getArgument returns the field's value in the type that pgx encodes without a fallback.
func (f *field) getArgument(record model.Record) any {
	value := reflect.Indirect(f.getValue(record))
	if !value.IsValid() {
		return nil
	}
	switch typed := value.Addr().Interface().(type) {
	case *uuid.UUID:
		return toArgument(*typed)
	case *model.IDs:
		return toArguments(*typed)
	}
	if value.Kind() == reflect.String {
		return value.String()
	}
	return value.Interface()
}

func toArgument(id uuid.UUID) pgtype.UUID {
	return pgtype.UUID{Bytes: id, Valid: true}
}

func toArguments(ids []uuid.UUID) pgtype.FlatArray[pgtype.UUID] {
	arguments := make([]pgtype.UUID, len(ids))
	for index, id := range ids {
		arguments[index] = toArgument(id)
	}
	return arguments
}
