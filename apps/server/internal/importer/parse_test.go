package importer_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"os"
	"runtime"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/importer"
	"toran/server/internal/spreadsheet"
	"toran/server/internal/tax"
)

const (
	header        = "Date,Name,Phone,Total\n"
	balanceHeader = "Date,Name,Phone,Total,Advance,Balance,Status\n"
	validLine     = "12/02/2027,सुनीता,9000000011,5000\n"
)

func parseEntries(t *testing.T, content string) []importer.Entry {
	t.Helper()
	file, err := importer.Parse([]byte(content), nil)
	require.NoError(t, err)
	return file.Entries
}

func buildWorkbook(t testing.TB, sheetNames ...string) string {
	t.Helper()
	var sheets []spreadsheet.Sheet
	for _, name := range sheetNames {
		sheets = append(sheets, spreadsheet.Sheet{
			Name:     name,
			Preamble: [][]any{{"Bookings"}, {}},
			Headings: []string{"Date", "Name", "Phone", "Total"},
			Rows:     [][]any{{spreadsheet.Date("2027-02-12"), "सुनीता", 9000000011, spreadsheet.Paise(5_000_10)}},
		})
	}
	content, err := spreadsheet.Write(sheets)
	require.NoError(t, err)
	return string(content)
}

func buildArchive(t *testing.T, expandedByteCount int) string {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, expandedByteCount))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return buffer.String()
}

// buildSharedStringWorkbook returns a small workbook in which the cells of one row share one long string.
func buildSharedStringWorkbook(t *testing.T, cellCount int) string {
	t.Helper()
	workbook := excelize.NewFile()
	row := slices.Repeat([]string{strings.Repeat("a", 30_000)}, cellCount)
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &row))
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, errors.Join(err, workbook.Close()))
	return buffer.String()
}

func TestParseReadsRegisterWithTitleBlankRowsAndTotals(t *testing.T) {
	content, err := os.ReadFile("testdata/register.csv")
	require.NoError(t, err)

	actual := parseEntries(t, string(content))

	expected := []importer.Entry{
		{
			RowNumber: 5, Date: "2027-02-12", SlotNames: "Evening", CustomerName: "Kulkarni family", Phone: "9000000011",
			EventType: "Wedding", GuestCount: 450, Status: api.BookingStatusConfirmed,
			TotalPaise: 1_00_000_00, AdvancePaise: 35_000_00, Note: "Jain food",
		},
		{
			RowNumber: 7, Date: "2027-02-14", SlotNames: "Full day", CustomerName: "सुनीता देशपांडे", Phone: "9000000012",
			EventType: "साखरपुडा", GuestCount: 300, Status: api.BookingStatusConfirmed, TotalPaise: 1_50_000_00,
		},
	}
	assert.Equal(t, expected, actual)
}

func TestParseGivesSameEntriesForEachTextForm(t *testing.T) {
	content := header + validLine
	unicodeText, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(content, ",", "\t"))
	require.NoError(t, err)
	forms := map[string]string{
		"UTF-8 with BOM and CRLF": "\ufeff" + strings.ReplaceAll(content, "\n", "\r\n"),
		"CR line endings":         strings.ReplaceAll(content, "\n", "\r"),
		"UTF-16 with tabs":        unicodeText,
		"repeated header":         content + header,
	}
	for name, form := range forms {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, parseEntries(t, content), parseEntries(t, form))
		})
	}
}

func TestParseReadsDateAndNumberCellsOfEveryWorksheet(t *testing.T) {
	actual := parseEntries(t, buildWorkbook(t, "February", "March"))

	require.Len(t, actual, 2)
	expected := importer.Entry{
		SheetName: "March", RowNumber: 4, Date: "2027-02-12", SlotNames: "full day", CustomerName: "सुनीता", Phone: "9000000011",
		EventType: "Event", GuestCount: 1, Status: api.BookingStatusConfirmed, TotalPaise: 5_000_10,
	}
	assert.Equal(t, expected, actual[1])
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

func TestParseRepeatsMergedDateButNotMergedAmount(t *testing.T) {
	workbook := excelize.NewFile()
	require.NoError(t, errors.Join(
		workbook.SetSheetRow("Sheet1", "A1", &[]any{"Date", "Slot", "Name", "Phone", "Total"}),
		workbook.SetSheetRow("Sheet1", "A2", &[]any{"12/02/2027", "Morning", "Rao", 9000000011, 5000}),
		workbook.SetSheetRow("Sheet1", "B3", &[]any{"Evening", "Rao", 9000000011}),
		workbook.MergeCell("Sheet1", "A2", "A3"), workbook.MergeCell("Sheet1", "E2", "E3"),
	))
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, errors.Join(err, workbook.Close()))

	actual := parseEntries(t, buffer.String())

	require.Len(t, actual, 2)
	assert.Equal(t, "2027-02-12", actual[1].Date)
	assert.Equal(t, []int64{5_000_00, 0}, []int64{actual[0].TotalPaise, actual[1].TotalPaise})
}

func TestParseChecksBalanceAgainstTotalLessAdvance(t *testing.T) {
	cases := map[string]api.ImportProblemCode{
		"5000,2000,3000": "", "5000.40,2000,3000": "", "5000,2000,": "", "5000,5500,-500": "", "5000,5000,Paid": "",
		"5000,2000,0,Cancelled": "",
		"5000,2000,1000":        api.ImportProblemCodeBalanceMismatch,
		"5000,2000,Nil":         api.ImportProblemCodeBalanceMismatch,
		"5000,2000,soon":        api.ImportProblemCodeInvalidValue,
	}
	for amounts, expected := range cases {
		t.Run(amounts, func(t *testing.T) {
			var actual api.ImportProblemCode
			if problem := parseEntries(t, balanceHeader+"12/02/2027,Rao,9000000011,"+amounts)[0].Problem; problem != nil {
				actual = problem.Code
			}

			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseDerivesMissingTotalFromBalance(t *testing.T) {
	actual := parseEntries(t, balanceHeader+"12/02/2027,Rao,9000000011,,2000,3000\n")[0]

	assert.EqualValues(t, 5_000_00, actual.TotalPaise)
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

func TestParseNamesFieldAndValueOfProblem(t *testing.T) {
	actual := parseEntries(t, header+"12/02/2027,Rao,9000000011,25.000\n")[0].Problem

	expected := &api.ImportProblem{
		Code: api.ImportProblemCodeAmbiguousValue, Field: new(api.ImportFieldTotal), Value: new("25.000"),
		Message: `total ("25.000") has an unclear separator; write it like 1,00,000.50`,
	}
	assert.Equal(t, expected, actual)
}

func TestParseReportsUnquotedCommasInAmount(t *testing.T) {
	actual := parseEntries(t, header+"12/02/2027,Rao,9000000011,1,00,000\n")[0].Problem

	require.NotNil(t, actual)
	assert.Equal(t, api.ImportProblemCodeTooManyValues, actual.Code)
}

func TestParseKeepsCustomerWhoseNameContainsTotal(t *testing.T) {
	actual := parseEntries(t, header+"12/02/2027,Total Gas,,5000\n")

	assert.Len(t, actual, 1)
}

func TestParseAcceptsMaxRowCount(t *testing.T) {
	actual := parseEntries(t, header+strings.Repeat(validLine, spreadsheet.MaxDataRowCount))

	assert.Len(t, actual, spreadsheet.MaxDataRowCount)
}

func TestParseRefusesFile(t *testing.T) {
	cases := map[string]struct {
		content  string
		expected api.ErrorCode
	}{
		"empty":              {"", api.ErrorCodeHeaderMissing},
		"no header":          {validLine + validLine, api.ErrorCodeHeaderMissing},
		"Windows-1252":       {header + "12/02/2027,Jos\xe9,9000000011,5000\n", api.ErrorCodeFileEncoding},
		"unclosed quote":     {header + "12/02/2027,\"Rao,9000000011,5000\n" + validLine, api.ErrorCodeFileUnreadable},
		"xls":                {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", api.ErrorCodeFileUnreadable},
		"truncated workbook": {buildWorkbook(t, "Bookings")[:500], api.ErrorCodeFileUnreadable},
		"too many rows":      {header + strings.Repeat(validLine, spreadsheet.MaxDataRowCount+1), api.ErrorCodeFileTooLarge},
		"too many columns":   {strings.Repeat("a,", spreadsheet.MaxColumnCount+1), api.ErrorCodeFileTooLarge},
		"too many bytes":     {strings.Repeat("\n", spreadsheet.MaxFileBytes+1), api.ErrorCodeFileTooLarge},
		"expands too far":    {buildArchive(t, spreadsheet.MaxExpandedBytes+1), api.ErrorCodeFileTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := importer.Parse([]byte(testCase.content), nil)

			assert.Equal(t, testCase.expected, apperror.GetCode(err))
		})
	}
}

func TestParseRefusesRepeatedSharedStringWithoutExpandingIt(t *testing.T) {
	content := []byte(buildSharedStringWorkbook(t, 2_000))
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	_, err := importer.Parse(content, nil)

	runtime.ReadMemStats(&after)
	assert.Equal(t, api.ErrorCodeFileTooLarge, apperror.GetCode(err))
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(10<<20))
}

// FuzzParse checks that any input gives either a client error or entries that are valid or marked.
func FuzzParse(f *testing.F) {
	register, err := os.ReadFile("testdata/register.csv")
	require.NoError(f, err)
	f.Add(register)
	f.Add([]byte(header + validLine))
	f.Add([]byte(balanceHeader + "12/02/2027,Rao,9000000011,,2000,3000\n"))
	f.Add([]byte(buildWorkbook(f, "Bookings")))

	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := importer.Parse(content, nil)

		require.NotEqual(t, api.ErrorCodeInternal, apperror.GetCode(err))
		for _, entry := range file.Entries {
			if entry.Problem == nil {
				require.Regexp(t, `^20\d\d-\d\d-\d\d \d{10}$`, entry.Date+" "+entry.Phone)
				require.NotEmpty(t, entry.CustomerName)
				require.GreaterOrEqual(t, min(entry.TotalPaise, entry.AdvancePaise), int64(0))
				require.LessOrEqual(t, max(entry.TotalPaise, entry.AdvancePaise), int64(tax.MaxTotalPaise))
			}
		}
	})
}
