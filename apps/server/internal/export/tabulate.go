package export

import (
	"fmt"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"toran/server/internal/clock"
	"toran/server/internal/model"
	"toran/server/internal/spreadsheet"
)

// omittedFields say nothing about a record to a reader of the export.
var omittedFields = []string{"", "-", "accountId", "isHoldRelease"}

// recordField is a field that the export shows, under its JSON name.
type recordField struct {
	name  string
	index []int
}

// tabulateRecords returns a sheet with one row for each record. A list of objects, such as an
// invoice's lines, becomes a further sheet whose first column is the owning record's id. Columns
// come from the models, so that a new field is exported without a change here.
func tabulateRecords[Record any](sheetName string, records []Record) []spreadsheet.Sheet {
	recordType := reflect.TypeFor[Record]()
	cellFields, listFields := listRecordFields(recordType)
	sheet := spreadsheet.Sheet{Name: sheetName, Headings: listHeadings(cellFields)}
	for _, record := range records {
		sheet.Rows = append(sheet.Rows, listCells(reflect.ValueOf(record), cellFields))
	}

	sheets := []spreadsheet.Sheet{sheet}
	for _, listField := range listFields {
		elementFields, _ := listRecordFields(recordType.FieldByIndex(listField.index).Type.Elem())
		listSheet := spreadsheet.Sheet{
			Name:     sheetName + "." + listField.name,
			Headings: slices.Concat([]string{sheetName + "Id"}, listHeadings(elementFields)),
		}
		for _, record := range records {
			value := reflect.ValueOf(record)
			ownerID := convertValue("id", value.FieldByName("ID"))
			for _, element := range value.FieldByIndex(listField.index).Seq2() {
				listSheet.Rows = append(listSheet.Rows, slices.Concat([]any{ownerID}, listCells(element, elementFields)))
			}
		}
		sheets = append(sheets, listSheet)
	}
	return sheets
}

// listRecordFields separates the fields that fit in a cell from the lists of objects. The fields of
// a nested object are named like supplier.gstin.
func listRecordFields(recordType reflect.Type) (cellFields, listFields []recordField) {
	for _, field := range reflect.VisibleFields(recordType) {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		switch {
		case slices.Contains(omittedFields, name):
		case field.Type.Kind() == reflect.Slice && field.Type.Elem().Kind() == reflect.Struct:
			listFields = append(listFields, recordField{name, field.Index})
		case field.Type.Kind() == reflect.Struct && field.Type != reflect.TypeFor[time.Time]():
			nestedFields, _ := listRecordFields(field.Type)
			for _, nested := range nestedFields {
				cellFields = append(cellFields, recordField{name + "." + nested.name, slices.Concat(field.Index, nested.index)})
			}
		default:
			cellFields = append(cellFields, recordField{name, field.Index})
		}
	}
	return cellFields, listFields
}

// listHeadings replaces the suffix Paise, because the cells hold rupees.
func listHeadings(fields []recordField) []string {
	headings := make([]string, len(fields))
	for index, field := range fields {
		headings[index] = strings.Replace(field.name, "Paise", "Rupees", 1)
	}
	return headings
}

func listCells(record reflect.Value, fields []recordField) []any {
	cells := make([]any, len(fields))
	for index, field := range fields {
		cells[index] = convertValue(field.name, record.FieldByIndex(field.index))
	}
	return cells
}

func convertValue(fieldName string, value reflect.Value) any {
	value = reflect.Indirect(value)
	if !value.IsValid() {
		return nil
	}
	switch typed := value.Interface().(type) {
	case uuid.UUID:
		return typed.String()
	case time.Time:
		return typed.In(clock.India).Format(time.RFC3339)
	case model.Date:
		return spreadsheet.Date(typed)
	case int64:
		// Every int64 of the models is an amount, except this one, which has too many digits for a number cell.
		if fieldName == "creationOrder" {
			return fmt.Sprint(typed)
		}
		return spreadsheet.Paise(typed)
	case int, float64, bool:
		return typed
	}
	if value.Kind() != reflect.Slice {
		return value.String()
	}
	var elements []string
	for _, element := range value.Seq2() {
		elements = append(elements, fmt.Sprint(element.Interface()))
	}
	return strings.Join(elements, ", ")
}
