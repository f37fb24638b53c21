package importer_test

import (
	"archive/zip"
	"bytes"
	"errors"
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
)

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
