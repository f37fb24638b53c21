// Package spreadsheet reads .xlsx and .csv files as text, and writes .xlsx workbooks.
package spreadsheet

import (
	"bytes"
	"slices"
	"strings"

	"toran/server/api"
	"toran/server/internal/apperror"
)

// Limits of a file that Read accepts.
const (
	MaxFileBytes     = 10 << 20
	MaxExpandedBytes = 50 << 20
	MaxColumnCount   = 200
	// MaxDataRowCount does not count blank rows.
	MaxDataRowCount = 20_000
	// maxRowCount leaves room for titles, headers and totals.
	maxRowCount = MaxDataRowCount + 200
)

var (
	zipSignature = []byte("PK\x03\x04")
	// oleSignature starts both .xls files and password-protected .xlsx files.
	oleSignature = []byte("\xd0\xcf\x11\xe0")
)

// ErrTooManyRows reports a file with more than MaxDataRowCount rows.
var ErrTooManyRows = apperror.New(api.ErrorCodeFileTooLarge, "the file must not exceed %d rows", MaxDataRowCount)

var errExpansionLimit = apperror.New(api.ErrorCodeFileTooLarge, "the file must not expand beyond %d bytes", MaxExpandedBytes)

// quota is what the rest of a file may still hold. A blank cell counts as one byte, because a
// small workbook can skip thousands of columns in every row.
type quota struct {
	rowCount, byteCount int
}

func newQuota() *quota {
	return &quota{rowCount: maxRowCount, byteCount: MaxExpandedBytes}
}

// Table is one worksheet, or a whole text file, without its blank rows.
type Table struct {
	// SheetName is empty for a text file.
	SheetName string
	// IsDate1904 reports that date serial numbers count from 1904 instead of 1900.
	IsDate1904 bool
	// IsASCIIText reports a text file with only ASCII bytes. Excel's plain CSV is one, and has "?" in
	// place of each character that its code page lacks.
	IsASCIIText bool
	Rows        []Row
}

// Row holds trimmed cell values, without trailing blank cells.
type Row struct {
	// Number is the 1-based row number that a spreadsheet program shows.
	Number int
	Cells  []string
	// FieldCount is the number of fields in a text file's record, blank ones included.
	FieldCount int
	// MergedColumnIndexes lists the cells whose value is that of a merged cell in an earlier row.
	MergedColumnIndexes []int
}

// GetCell returns the value at columnIndex, or "" past the end of the row.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// Read returns the visible worksheets of a workbook, or the one table of a delimited text file.
// A workbook's numbers and dates are returned as stored, without their display format.
func Read(content []byte) ([]Table, error) {
	switch {
	case len(content) > MaxFileBytes:
		return nil, apperror.New(api.ErrorCodeFileTooLarge, "the file must not exceed %d bytes", MaxFileBytes)
	case bytes.HasPrefix(content, oleSignature):
		return nil, apperror.New(api.ErrorCodeFileUnreadable, "the file is .xls or has a password; save it as .xlsx without one")
	case bytes.HasPrefix(content, zipSignature):
		return readWorkbook(content)
	default:
		return readDelimitedText(content)
	}
}

// appendRow adds row unless it is blank.
func (t *Table) appendRow(row Row, remaining *quota) error {
	cellCount := 0
	for index, cell := range row.Cells {
		remaining.byteCount -= len(cell) + 1
		row.Cells[index] = strings.TrimSpace(cell)
		if row.Cells[index] != "" {
			cellCount = index + 1
		}
	}
	switch {
	case remaining.byteCount < 0:
		return errExpansionLimit
	case cellCount == 0:
		return nil
	case cellCount > MaxColumnCount:
		return apperror.New(api.ErrorCodeFileTooLarge, "row %d must not exceed %d columns", row.Number, MaxColumnCount)
	case remaining.rowCount == 0:
		return ErrTooManyRows
	}
	remaining.rowCount--
	row.Cells = slices.Clone(row.Cells[:cellCount])
	t.Rows = append(t.Rows, row)
	return nil
}
