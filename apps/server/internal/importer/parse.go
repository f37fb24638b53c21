// Package importer turns an owner's spreadsheet into bookings with opening figures.
package importer

import (
	"slices"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/spreadsheet"
)

// File is the content of an import file.
type File struct {
	// Columns describes the first worksheet that has a header, then the columns that only later ones have.
	Columns []api.ImportColumn
	Entries []Entry
	// SkippedSheetNames lists the worksheets that have rows but no header.
	SkippedSheetNames []string
}

// Parse reads every worksheet that has a header. If fields is not nil, it gives the field of each of
// File.Columns.
func Parse(content []byte, fields []api.ImportField) (File, error) {
	allTables, err := spreadsheet.Read(content)
	if err != nil {
		return File{}, err
	}
	tables := selectTablesWithHeader(allTables)
	if len(tables) == 0 {
		return File{}, apperror.New(api.ErrorCodeHeaderMissing, "no row has headings such as Date, Name and Phone")
	}

	file, list := File{SkippedSheetNames: listSkippedSheetNames(allTables, tables)}, newColumnList(fields)
	for _, table := range tables {
		file.Entries = append(file.Entries, parseTable(table, list.addTable(table))...)
	}
	if len(file.Entries) > spreadsheet.MaxDataRowCount {
		return File{}, spreadsheet.ErrTooManyRows
	}
	// A request can name the fields of only this many columns. The rest stay matched by heading.
	file.Columns = list.columns[:min(len(list.columns), spreadsheet.MaxColumnCount)]
	return file, validateColumns(file.Columns)
}

func listSkippedSheetNames(allTables, selectedTables []spreadsheet.Table) []string {
	var names []string
	for _, table := range allTables {
		isSameSheet := func(selected spreadsheet.Table) bool { return selected.SheetName == table.SheetName }
		if len(table.Rows) > 0 && !slices.ContainsFunc(selectedTables, isSameSheet) {
			names = append(names, table.SheetName)
		}
	}
	return names
}
