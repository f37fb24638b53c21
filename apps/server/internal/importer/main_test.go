package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/billing"
	"toran/server/internal/importer"
	"toran/server/internal/spreadsheet"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

const (
	bookingsHeader = "Date,Slot,Name,Phone,Total,Advance,Status,Venue\n"
	raoLine        = "12/12/2026,Evening,Rao,9000000011,100000.50,25000\n"
)

type fields = synctest.Fields

// fixture is a venue with the slots Morning and Evening.
type fixture struct {
	*synctest.Account
	t testing.TB
}

func newFixture(t testing.TB) *fixture {
	t.Helper()
	f := &fixture{Account: synctest.NewAccount(t), t: t}
	f.Owner.Save(f.Morning.Update(fields{"label": "Morning"}), f.Evening.Update(fields{"label": "Evening"}))
	return f
}

func (f *fixture) upload(device *synctest.Device, path, query, content string) apitest.Response {
	return device.Send(http.MethodPost, path+"?venueId="+f.Record.ID.String()+query, "application/octet-stream", []byte(content))
}

func (f *fixture) previewRows(device *synctest.Device, content string) []api.ImportRow {
	return apitest.Decode[api.ImportPreview](f.upload(device, "/imports/preview", "", content).RequireSuccess()).Rows
}

// previewStatuses returns each row's number, status and problem code.
func (f *fixture) previewStatuses(lines string) []string {
	var statuses []string
	for _, row := range f.previewRows(f.Owner, bookingsHeader+lines) {
		status := fmt.Sprint(row.RowNumber, " ", row.Status)
		if row.Problem != nil {
			status += " " + string(row.Problem.Code)
		}
		statuses = append(statuses, status)
	}
	return statuses
}

func (f *fixture) importLines(lines, query string) api.ImportResult {
	return apitest.Decode[api.ImportResult](f.upload(f.Owner, "/imports", query, bookingsHeader+lines).RequireSuccess())
}

func (f *fixture) getBill() *billing.Bill {
	bills, err := billing.ListBills(f.t.Context(), f.Server.DB, f.Owner.AccountID(), "2000-01-01")
	require.NoError(f.t, err)
	require.Len(f.t, bills, 1)
	return bills[0]
}

func buildLines(rowCount int) string {
	var lines strings.Builder
	for index := range rowCount {
		date := time.Date(2024, 1, 1+index/2, 0, 0, 0, 0, time.UTC).Format("02/01/2006")
		fmt.Fprintf(&lines, "%s,%s,Customer %d,90000%05d,118000,25000\n", date, []string{"Morning", "Evening"}[index%2], index, index)
	}
	return lines.String()
}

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
