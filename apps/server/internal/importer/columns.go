package importer

import (
	"cmp"
	"reflect"
	"slices"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/spreadsheet"
)

// columnKey identifies a column across worksheets.
type columnKey struct {
	foldedHeading string
	// matchedField tells an "Amount" that holds the total from one that is ignored beside "Total".
	matchedField api.ImportField
	// ordinal is the index of a blank heading, or the number of earlier repeats of another.
	ordinal int
}

// columnList holds the columns of the first worksheet, then those that only later worksheets have.
type columnList struct {
	// chosenFields holds the user's field for each column, or nil to match columns by heading.
	chosenFields []api.ImportField
	columns      []api.ImportColumn
	indexesByKey map[columnKey]int
}

func newColumnList(chosenFields []api.ImportField) *columnList {
	return &columnList{chosenFields: chosenFields, indexesByKey: map[columnKey]int{}}
}

// addTable appends the columns that no earlier table has, and returns the field of each of table's
// columns. A field that is not additive goes to the column that is listed last.
func (l *columnList) addTable(table spreadsheet.Table) []api.ImportField {
	isFirstTable := len(l.columns) == 0
	var listIndexes []int
	for index, key := range listColumnKeys(table.Rows[0].Cells) {
		if _, isListed := l.indexesByKey[key]; !isListed {
			column := describeColumn(table, index, l.getNextField(key, isFirstTable))
			if !isFirstTable {
				column.SheetName = &table.SheetName
			}
			l.indexesByKey[key] = len(l.columns)
			l.columns = append(l.columns, column)
		}
		listIndexes = append(listIndexes, l.indexesByKey[key])
	}

	fields := make([]api.ImportField, len(listIndexes))
	for index, listIndex := range listIndexes {
		fields[index] = l.columns[listIndex].Field
		isListedLater := func(other int) bool { return other > listIndex && l.columns[other].Field == fields[index] }
		if !isAdditive(fields[index]) && slices.ContainsFunc(listIndexes, isListedLater) {
			fields[index] = api.ImportFieldIgnore
		}
	}
	return fields
}

// getNextField returns the field of the column that is about to be appended.
func (l *columnList) getNextField(key columnKey, isFirstTable bool) api.ImportField {
	switch index := len(l.columns); {
	case index < len(l.chosenFields):
		return l.chosenFields[index]
	case isFirstTable && l.chosenFields != nil:
		return api.ImportFieldIgnore
	default:
		return key.matchedField
	}
}

// validateColumns refuses a field that is not additive in two columns with the same SheetName.
func validateColumns(columns []api.ImportColumn) error {
	for index, column := range columns {
		isRepeat := func(other api.ImportColumn) bool {
			return other.Field == column.Field && reflect.DeepEqual(other.SheetName, column.SheetName)
		}
		if !isAdditive(column.Field) && slices.ContainsFunc(columns[:index], isRepeat) {
			return apperror.NewInvalidField("columns", "columns must not name %s twice for one worksheet", column.Field)
		}
	}
	return nil
}

func listColumnKeys(headings []string) []columnKey {
	keys := make([]columnKey, len(headings))
	repeatCounts := map[string]int{}
	for index, field := range matchColumns(headings) {
		heading := foldText(headings[index])
		keys[index] = columnKey{heading, field, repeatCounts[heading]}
		if heading == "" {
			keys[index].ordinal = index
		}
		repeatCounts[heading]++
	}
	return keys
}

func describeColumn(table spreadsheet.Table, index int, field api.ImportField) api.ImportColumn {
	column := api.ImportColumn{Heading: table.Rows[0].Cells[index], Field: field}
	for _, row := range table.Rows[1:] {
		column.Sample = cmp.Or(column.Sample, row.GetCell(index))
	}
	// A workbook stores a date as a serial number, which the user would not recognize.
	date, err := dateParser{isDate1904: table.IsDate1904}.parse(column.Sample)
	if err == nil && field == api.ImportFieldDate && serialPattern.MatchString(column.Sample) {
		column.Sample = date
	}
	return column
}
