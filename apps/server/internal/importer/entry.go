package importer

import (
	"fmt"
	"slices"
	"strings"

	"toran/server/api"
	"toran/server/internal/spreadsheet"
	"toran/server/internal/tax"
)

const (
	defaultEventType = "Event"
	// balanceTolerancePaise allows for a balance that was rounded to the rupee.
	balanceTolerancePaise = 100
)

var (
	totalLabels = []string{"total", "totals", "subtotal", "sum", "कुल", "एकूण"}

	errSumTooLarge   = newInvalidValue("brings the sum above %d paise", tax.MaxTotalPaise)
	errTooManyValues = &valueError{
		code: api.ImportProblemCodeTooManyValues, reason: "has more values than the header; put values with commas in quotes",
	}
)

// Entry is one booking as the file states it.
type Entry struct {
	SheetName string
	RowNumber int
	Date      string
	// VenueName is empty if the row names no venue.
	VenueName string
	// SlotNames is the cell's text, or the full day if the file has no slot column.
	SlotNames    string
	CustomerName string
	Phone        string
	EventType    string
	GuestCount   int
	Status       api.BookingStatus
	TotalPaise   int64
	AdvancePaise int64
	Note         string
	// Problem is the first reason why the row cannot be imported, or nil.
	Problem *api.ImportProblem
}

// rowReader reads one row's cells by field, and keeps the first problem.
type rowReader struct {
	row         spreadsheet.Row
	fields      []api.ImportField
	isASCIIText bool
	problem     *api.ImportProblem
}

// parseTable returns an entry for each booking below the header, which is the table's first row.
func parseTable(table spreadsheet.Table, fields []api.ImportField) []Entry {
	header := table.Rows[0]
	var readers []*rowReader
	var dateTexts []string
	for _, row := range table.Rows[1:] {
		reader := &rowReader{row: row, fields: fields, isASCIIText: table.IsASCIIText}
		if !slices.Equal(row.Cells, header.Cells) && reader.hasBooking() {
			readers = append(readers, reader)
			dateTexts = append(dateTexts, reader.getText(api.ImportFieldDate))
		}
	}

	dates := newDateParser(dateTexts, table.IsDate1904)
	entries := make([]Entry, len(readers))
	for index, reader := range readers {
		// An unquoted 1,00,000 in a text file shifts every later value by two columns.
		if header.FieldCount > 0 && len(reader.row.Cells) > header.FieldCount {
			reader.problem = newProblem(api.ImportFieldIgnore, strings.Join(reader.row.Cells, ","), errTooManyValues)
		}
		entries[index] = reader.readEntry(dates)
		entries[index].SheetName = table.SheetName
	}
	return entries
}

// hasBooking is false for a totals row, a month's title and a diary's free date.
func (r *rowReader) hasBooking() bool {
	if r.getText(api.ImportFieldPhone) != "" && !isTotalLabel(r.getText(api.ImportFieldPhone)) {
		return true
	}
	dateText := r.getText(api.ImportFieldDate)
	hasDetails := slices.ContainsFunc(
		[]api.ImportField{api.ImportFieldCustomerName, api.ImportFieldEventType, api.ImportFieldTotal, api.ImportFieldAdvance},
		func(field api.ImportField) bool { return r.getText(field) != "" },
	)
	if _, err := (dateParser{}).parse(dateText); err == nil {
		return hasDetails || !slices.Contains(r.fields, api.ImportFieldCustomerName)
	}
	if slices.ContainsFunc(r.row.Cells, isTotalLabel) {
		return false
	}
	if !slices.Contains(r.fields, api.ImportFieldDate) {
		return true
	}
	return hasDetails && (dateText != "" || r.getText(api.ImportFieldCustomerName) != "")
}

func isTotalLabel(text string) bool {
	return slices.ContainsFunc(splitWords(text), func(word string) bool { return slices.Contains(totalLabels, word) })
}

func (r *rowReader) readEntry(dates dateParser) Entry {
	entry := Entry{
		RowNumber:    r.row.Number,
		Date:         readRequired(r, api.ImportFieldDate, dates.parse),
		CustomerName: readRequired(r, api.ImportFieldCustomerName, parseName),
		Phone:        readRequired(r, api.ImportFieldPhone, parsePhone),
		VenueName:    r.getText(api.ImportFieldVenue),
		SlotNames:    r.getText(api.ImportFieldSlot),
		EventType:    readOptional(r, api.ImportFieldEventType, parseName, defaultEventType),
		GuestCount:   readOptional(r, api.ImportFieldGuests, parseGuestCount, 1),
		Status:       readOptional(r, api.ImportFieldStatus, parseStatus, api.BookingStatusConfirmed),
		TotalPaise:   readOptional(r, api.ImportFieldTotal, parseAmount, 0),
		AdvancePaise: r.readAdvance(),
		Note:         r.readNote(),
	}
	r.applyBalance(&entry)
	if !slices.Contains(r.fields, api.ImportFieldSlot) {
		entry.SlotNames = fullDayNames[0]
	}
	entry.Problem = r.problem
	return entry
}

func (r *rowReader) readNote() string {
	if r.isASCIIText {
		return readOptional(r, api.ImportFieldNote, parseASCIINote, "")
	}
	return readOptional(r, api.ImportFieldNote, parseNote, "")
}

func (r *rowReader) readAdvance() int64 {
	var sumPaise int64
	for _, text := range r.listTexts(api.ImportFieldAdvance) {
		paise, err := parseAmount(text)
		sumPaise += paise
		if err == nil && sumPaise > tax.MaxTotalPaise {
			err = errSumTooLarge
		}
		r.recordProblem(api.ImportFieldAdvance, text, err)
	}
	return sumPaise
}

// applyBalance derives a missing total from the balance, and otherwise checks the two against each
// other: a later payment that the advance leaves out would be imported as dues.
func (r *rowReader) applyBalance(entry *Entry) {
	text := strings.Join(r.listCells(api.ImportFieldBalance), "")
	if text == "" || entry.Status == api.BookingStatusCancelled {
		return
	}
	balancePaise, err := parseBalance(text)
	expectedPaise := entry.TotalPaise - entry.AdvancePaise
	switch {
	case err != nil:
		r.recordProblem(api.ImportFieldBalance, text, err)
	case r.getText(api.ImportFieldTotal) == "" && balancePaise >= 0:
		entry.TotalPaise = entry.AdvancePaise + balancePaise
		if entry.TotalPaise > tax.MaxTotalPaise {
			r.recordProblem(api.ImportFieldBalance, text, errSumTooLarge)
		}
	case max(balancePaise-expectedPaise, expectedPaise-balancePaise) >= balanceTolerancePaise:
		reason := fmt.Sprintf("must equal total less advance (%d paise)", expectedPaise)
		r.recordProblem(api.ImportFieldBalance, text, &valueError{api.ImportProblemCodeBalanceMismatch, reason})
	}
}

func readRequired[Value any](reader *rowReader, field api.ImportField, parse func(string) (Value, error)) Value {
	if reader.getText(field) == "" {
		reader.recordProblem(field, "", errMissingValue)
	}
	var zero Value
	return readOptional(reader, field, parse, zero)
}

func readOptional[Value any](reader *rowReader, field api.ImportField, parse func(string) (Value, error), defaultValue Value) Value {
	text := reader.getText(field)
	if text == "" {
		return defaultValue
	}
	value, err := parse(text)
	reader.recordProblem(field, text, err)
	return value
}

// listCells leaves out an amount that is merged with the row above, which has already counted it.
func (r *rowReader) listCells(field api.ImportField) []string {
	isAmount := field == api.ImportFieldTotal || field == api.ImportFieldAdvance || field == api.ImportFieldBalance
	var cells []string
	for index, columnField := range r.fields {
		if columnField != field || isAmount && slices.Contains(r.row.MergedColumnIndexes, index) {
			continue
		}
		cell := r.row.GetCell(index)
		if isAmount && r.isASCIIText {
			cell = trimLostRupeeSign(cell)
		}
		cells = append(cells, cell)
	}
	return cells
}

func (r *rowReader) listTexts(field api.ImportField) []string {
	return slices.DeleteFunc(r.listCells(field), isBlank)
}

func (r *rowReader) getText(field api.ImportField) string {
	return strings.Join(r.listTexts(field), "\n")
}

func (r *rowReader) recordProblem(field api.ImportField, text string, err error) {
	if err != nil && r.problem == nil {
		r.problem = newProblem(field, text, err)
	}
}
