package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/importer"
	"toran/server/internal/spreadsheet"
)

// buildSheet returns a worksheet with one booking, whose amounts of ₹1,000, ₹2,000 and so on have amountHeadings.
func buildSheet(name string, amountHeadings ...string) spreadsheet.Sheet {
	row := []any{"12/02/2027", "Rao", "9000000011"}
	for index := range amountHeadings {
		row = append(row, (index+1)*1000)
	}
	return spreadsheet.Sheet{Name: name, Headings: append([]string{"Date", "Name", "Phone"}, amountHeadings...), Rows: [][]any{row}}
}

func parseSheets(t *testing.T, chosenFields []api.ImportField, sheets ...spreadsheet.Sheet) importer.File {
	t.Helper()
	content, err := spreadsheet.Write(sheets)
	require.NoError(t, err)
	file, err := importer.Parse(content, chosenFields)
	require.NoError(t, err)
	return file
}

func listTotals(file importer.File) (totalsPaise []int64) {
	for _, entry := range file.Entries {
		totalsPaise = append(totalsPaise, entry.TotalPaise)
	}
	return totalsPaise
}

func TestParseReadsHeaderOfTwoRows(t *testing.T) {
	actual := parseEntries(t, "Date,Name,Phone,Payment,\n,,,Total,Advance\n12/02/2027,Rao,9000000011,5000,2000\n")

	require.Len(t, actual, 1)
	assert.Equal(t, []int64{5_000_00, 2_000_00}, []int64{actual[0].TotalPaise, actual[0].AdvancePaise})
}

func TestParseMatchesAbbreviatedHeadings(t *testing.T) {
	file, err := importer.Parse([]byte("Function Dt.,Cust. Name,Mob.No.,Deal Amt,Adv. Recd,Bal.\n"), nil)

	require.NoError(t, err)
	var actual []api.ImportField
	for _, column := range file.Columns {
		actual = append(actual, column.Field)
	}
	assert.Equal(t, []api.ImportField{"date", "customerName", "phone", "total", "advance", "balance"}, actual)
}

func TestParseUsesGivenFieldsForUnknownHeadings(t *testing.T) {
	fields := []api.ImportField{api.ImportFieldDate, api.ImportFieldCustomerName, api.ImportFieldPhone, api.ImportFieldAdvance}

	file, err := importer.Parse([]byte("தேதி,பெயர்,கைபேசி,முன்பணம்\n"+validLine), fields)

	require.NoError(t, err)
	assert.EqualValues(t, 5_000_00, file.Entries[0].AdvancePaise)
}

func TestParseRejectsFieldGivenTwice(t *testing.T) {
	_, err := importer.Parse([]byte(header), []api.ImportField{api.ImportFieldDate, api.ImportFieldDate})

	assert.Equal(t, api.ErrorCodeInvalidField, apperror.GetCode(err))
}

func TestParseListsColumnThatOnlyLaterWorksheetHas(t *testing.T) {
	actual := parseSheets(t, nil, buildSheet("February", "Total"), buildSheet("March", "Rakam"), buildSheet("April", "Rakam"))

	expected := []api.ImportColumn{{Heading: "Rakam", Field: "ignore", Sample: "1000", SheetName: new("March")}}
	assert.Equal(t, expected, actual.Columns[4:])
}

func TestParseUsesGivenFieldForColumnOfLaterWorksheet(t *testing.T) {
	chosenFields := []api.ImportField{"date", "customerName", "phone", "total", "total"}

	actual := parseSheets(t, chosenFields, buildSheet("February", "Total"), buildSheet("March", "Rakam"))

	assert.Equal(t, []int64{1_000_00, 1_000_00}, listTotals(actual))
}

func TestParseUsesGivenFieldForSameHeadingOfLaterWorksheet(t *testing.T) {
	chosenFields := []api.ImportField{"date", "customerName", "phone", "total"}

	actual := parseSheets(t, chosenFields, buildSheet("February", "Rakam"), buildSheet("March", "Note", "RAKAM"))

	assert.Equal(t, []int64{1_000_00, 2_000_00}, listTotals(actual))
}

func TestParseReadsHeadingThatFirstWorksheetIgnoresBesideBetterMatch(t *testing.T) {
	actual := parseSheets(t, nil, buildSheet("February", "Total", "Amount"), buildSheet("March", "Amount"))

	assert.Equal(t, []int64{1_000_00, 1_000_00}, listTotals(actual))
}

func TestParseGivesFieldOfTwoColumnsToLaterWorksheetsOwnColumn(t *testing.T) {
	chosenFields := []api.ImportField{"date", "customerName", "phone", "total", "total"}

	actual := parseSheets(t, chosenFields, buildSheet("February", "Total"), buildSheet("March", "Total", "Rakam"))

	assert.Equal(t, []int64{1_000_00, 2_000_00}, listTotals(actual))
}

func TestParseNamesWorksheetWithoutHeader(t *testing.T) {
	contacts := spreadsheet.Sheet{Name: "Contacts", Headings: []string{"Florist", "9000000012"}}

	actual := parseSheets(t, nil, buildSheet("February"), contacts, spreadsheet.Sheet{Name: "Empty"})

	assert.Equal(t, []string{"Contacts"}, actual.SkippedSheetNames)
}
