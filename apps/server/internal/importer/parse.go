// Package importer turns an owner's spreadsheet into bookings with opening figures.
package importer

import (
	"cmp"
	"slices"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/spreadsheet"
)

// File is the content of an import file.
type File struct {
	// Columns describes the first worksheet that has a header.
	Columns []api.ImportColumn
	Entries []Entry
}

// Parse reads every worksheet that has a header. If fields is not nil, it gives the field of each
// column of the first such worksheet, and of the columns with the same headings in the others.
func Parse(content []byte, fields []api.ImportField) (File, error) {
	if err := checkFieldsAreDistinct(fields); err != nil {
		return File{}, err
	}
	tables, err := spreadsheet.Read(content)
	if err != nil {
		return File{}, err
	}
	tables = selectTablesWithHeader(tables)
	if len(tables) == 0 {
		return File{}, apperror.New(api.ErrorCodeHeaderMissing, "no row has headings such as Date, Name and Phone")
	}

	firstHeadings := tables[0].Rows[0].Cells
	if fields == nil {
		fields = matchColumns(firstHeadings)
	}
	file := File{Columns: describeColumns(tables[0], fields)}
	for _, table := range tables {
		tableFields := fields
		if headings := table.Rows[0].Cells; !slices.Equal(headings, firstHeadings) {
			tableFields = copyColumnFields(file.Columns, headings)
		}
		file.Entries = append(file.Entries, parseTable(table, tableFields)...)
	}
	if len(file.Entries) > spreadsheet.MaxDataRowCount {
		return File{}, spreadsheet.ErrTooManyRows
	}
	return file, nil
}

func checkFieldsAreDistinct(fields []api.ImportField) error {
	for index, field := range fields {
		if !isAdditive(field) && slices.Contains(fields[:index], field) {
			return apperror.NewInvalidField("columns", "columns must not name %s twice", field)
		}
	}
	return nil
}

func describeColumns(table spreadsheet.Table, fields []api.ImportField) []api.ImportColumn {
	header := table.Rows[0]
	columns := make([]api.ImportColumn, len(header.Cells))
	for index, heading := range header.Cells {
		column := api.ImportColumn{Heading: heading, Field: api.ImportFieldIgnore}
		if index < len(fields) {
			column.Field = fields[index]
		}
		for _, row := range table.Rows[1:] {
			column.Sample = cmp.Or(column.Sample, row.GetCell(index))
		}
		// A workbook stores a date as a serial number, which the user would not recognize.
		date, err := dateParser{isDate1904: table.IsDate1904}.parse(column.Sample)
		if err == nil && column.Field == api.ImportFieldDate && serialPattern.MatchString(column.Sample) {
			column.Sample = date
		}
		columns[index] = column
	}
	return columns
}

// copyColumnFields matches headings, and gives those that also occur in columns the same field.
func copyColumnFields(columns []api.ImportColumn, headings []string) []api.ImportField {
	fields := matchColumns(headings)
	for index, heading := range headings {
		for _, column := range columns {
			if heading != "" && foldText(column.Heading) == foldText(heading) {
				fields[index] = column.Field
			}
		}
	}
	return fields
}
