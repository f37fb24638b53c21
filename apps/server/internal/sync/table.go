package sync

import (
	"fmt"
	"reflect"
	"strings"
	"sync"

	"github.com/goccy/go-json"
	"github.com/google/uuid"
	gormschema "gorm.io/gorm/schema"

	"toran/server/internal/model"
)

// table is GORM's schema of a model, with its fields indexed by JSON name.
type table struct {
	tableName  string
	recordType reflect.Type
	columns    []*field
	// rowType is a struct of columns, each with its SQL name as its JSON name.
	rowType reflect.Type
	// columnList holds the names of columns, separated by commas.
	columnList string
	// fields holds the fields by JSON name, including those that are not stored.
	fields map[string]*field
}

type field struct {
	// name is the JSON name, or "-" for a column that only the server sees.
	name      string
	column    string
	index     []int
	valueType reflect.Type
}

func newTable(recordType reflect.Type) *table {
	parsed, err := gormschema.Parse(reflect.New(recordType).Interface(), &sync.Map{}, gormschema.NamingStrategy{})
	if err != nil {
		panic(fmt.Errorf("parse model %s: %w", recordType, err))
	}
	result := &table{
		tableName: parsed.Table, recordType: recordType,
		columnList: strings.Join(parsed.DBNames, ", "), fields: map[string]*field{},
	}
	var rowFields []reflect.StructField
	for _, parsedField := range parsed.Fields {
		name, _, _ := strings.Cut(parsedField.Tag.Get("json"), ",")
		structField, _ := recordType.FieldByName(parsedField.Name)
		mapped := &field{name, parsedField.DBName, structField.Index, structField.Type}
		result.fields[name] = mapped
		if mapped.column != "" {
			result.columns = append(result.columns, mapped)
			tag := reflect.StructTag(`json:"` + mapped.column + `"`)
			rowFields = append(rowFields, reflect.StructField{Name: structField.Name, Type: structField.Type, Tag: tag})
		}
	}
	result.rowType = reflect.StructOf(rowFields)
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

// encodeRows returns records as a JSON array of objects that are keyed by column name.
func (t *table) encodeRows(records []any) (string, error) {
	rows := reflect.MakeSlice(reflect.SliceOf(t.rowType), len(records), len(records))
	for rowIndex, record := range records {
		row := rows.Index(rowIndex)
		for columnIndex, column := range t.columns {
			row.Field(columnIndex).Set(column.getValue(record))
		}
	}
	encoded, err := json.Marshal(rows.Interface())
	return string(encoded), err
}

// decodeRows is the inverse of encodeRows.
func (t *table) decodeRows(encoded []byte) ([]model.Record, error) {
	rows := reflect.New(reflect.SliceOf(t.rowType))
	if err := json.Unmarshal(encoded, rows.Interface()); err != nil {
		return nil, fmt.Errorf("decode %s: %w", t.tableName, err)
	}
	records := make([]model.Record, rows.Elem().Len())
	for rowIndex := range records {
		records[rowIndex] = t.newRecord()
		row := rows.Elem().Index(rowIndex)
		for columnIndex, column := range t.columns {
			column.getValue(records[rowIndex]).Set(row.Field(columnIndex))
		}
	}
	return records, nil
}

func (f *field) getValue(record any) reflect.Value {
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
