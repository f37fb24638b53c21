package importer

import (
	"cmp"
	"slices"

	"toran/server/api"
	"toran/server/internal/spreadsheet"
)

const (
	maxHeaderRowIndex = 50
	minHeadingCount   = 3
)

// selectTablesWithHeader returns the tables that have a header, cut so that it is their first row.
func selectTablesWithHeader(tables []spreadsheet.Table) []spreadsheet.Table {
	var selected []spreadsheet.Table
	for _, findHeader := range []func([]spreadsheet.Row) int{findKnownHeader, findUnknownHeader} {
		for _, table := range tables {
			if index := findHeader(table.Rows); index >= 0 {
				table.Rows = mergeSubheadings(table.Rows[index:])
				selected = append(selected, table)
			}
		}
		if len(selected) > 0 {
			break
		}
	}
	return selected
}

// mergeSubheadings joins a header of two rows, such as "Payment" above "Total" and "Advance".
func mergeSubheadings(rows []spreadsheet.Row) []spreadsheet.Row {
	if len(rows) < 2 || hasDate(rows[1]) {
		return rows
	}
	header := rows[0]
	header.Cells = make([]string, max(len(rows[0].Cells), len(rows[1].Cells)))
	for index := range header.Cells {
		header.Cells[index] = cmp.Or(rows[1].GetCell(index), rows[0].GetCell(index))
	}
	if countKnownHeadings(header) <= countKnownHeadings(rows[0]) {
		return rows
	}
	return append([]spreadsheet.Row{header}, rows[2:]...)
}

func countKnownHeadings(row spreadsheet.Row) int {
	count := 0
	for _, field := range matchColumns(row.Cells) {
		if field != api.ImportFieldIgnore {
			count++
		}
	}
	return count
}

// findKnownHeader returns the index of the row with the most known headings, or -1.
func findKnownHeader(rows []spreadsheet.Row) int {
	bestIndex, bestCount := -1, minHeadingCount-1
	for index, row := range rows[:min(len(rows), maxHeaderRowIndex)] {
		if count := countKnownHeadings(row); count > bestCount && !hasDate(row) {
			bestIndex, bestCount = index, count
		}
	}
	return bestIndex
}

// findUnknownHeader returns the index of the row before the first one with a date, or -1. The user
// can then assign columns whose headings are in any language.
func findUnknownHeader(rows []spreadsheet.Row) int {
	index := slices.IndexFunc(rows, func(row spreadsheet.Row) bool {
		return len(row.Cells) >= minHeadingCount && hasDate(row)
	})
	if index < 1 || len(rows[index-1].Cells) < minHeadingCount {
		return -1
	}
	return index - 1
}

func hasDate(row spreadsheet.Row) bool {
	return slices.ContainsFunc(row.Cells, func(cell string) bool {
		_, err := dateParser{}.parse(cell)
		return err == nil
	})
}
