package importer_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/billing"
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

func TestPreviewGivesEachRowItsStatusAndCause(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.BuildBooking().With(fields{"date": "2026-12-20"}))

	actual := f.previewStatuses(raoLine + raoLine +
		"12/12/2026,Full day,Nair,9000000012\n" +
		"12/12/2026,Evening,Rao,9000000011,999\n" +
		"12/12/2026,Evening,Gill,9000000013,,,Cancelled\n" +
		"20/12/2026,Evening,Nair,9000000012\n" +
		"20/12/2026,Evening,Asha,9000000001\n" +
		"21/12/2026,Lunch,Nair,9000000012\n" +
		"21/12/2026,Evening,Nair,9000000012,,,,Taj\n" +
		"21/12/2026,Evening,Nair\n")

	expected := []string{
		"2 ready", "3 duplicate", "4 clashing slot_taken_in_file", "5 clashing slot_taken_in_file", "6 ready",
		"7 clashing slot_taken", "8 duplicate", "9 invalid unknown_slot", "10 invalid unknown_venue", "11 invalid missing_value",
	}
	assert.Equal(t, expected, actual)
}

func TestPreviewWritesNothing(t *testing.T) {
	f := newFixture(t)

	f.previewStatuses(raoLine)

	assert.NotContains(t, f.Owner.Pull(), "booking")
}

func TestImportStoresExactOpeningFiguresWithoutNumberOrTax(t *testing.T) {
	f := newFixture(t)

	f.importLines(raoLine, "")

	bill := f.getBill()
	balance, err := bill.CalculateBalance()
	require.NoError(t, err)
	assert.Equal(t, billing.Balance{TotalPaise: 1_00_000_50, PaidPaise: 25_000_00, BalancePaise: 75_000_50}, balance)
	assert.True(t, bill.Payments[0].IsOpening)
	assert.Empty(t, bill.Payments[0].ReceiptNo)
	assert.Empty(t, bill.Payments[0].Taxes)
}

func TestPushCannotChangeOpeningTotalToAnotherAmount(t *testing.T) {
	f := newFixture(t)
	f.importLines(raoLine, "")
	imported := synctest.Change{Entity: "booking", ID: f.getBill().Booking.ID}

	actual := f.Owner.Push(imported.Update(fields{"openingTotalPaise": 100}))

	assert.Equal(t, "422 invalid_field openingTotalPaise", actual.GetOutcome())
}

func TestLineItemAddsToOpeningTotal(t *testing.T) {
	f := newFixture(t)
	f.importLines(raoLine, "")

	f.Owner.Save(synctest.BuildLineItem(synctest.Change{ID: f.getBill().Booking.ID}))

	balance, err := f.getBill().CalculateBalance()
	require.NoError(t, err)
	assert.EqualValues(t, 2_18_000_50, balance.TotalPaise)
}

func TestImportedBookingTakesItsSlot(t *testing.T) {
	f := newFixture(t)

	f.importLines(raoLine, "")

	assert.Equal(t, "409 slot_conflict slotIds", f.Owner.Push(f.BuildBooking()).GetOutcome())
}

func TestSecondImportAddsNothingAfterBookingsWereMovedOrDeleted(t *testing.T) {
	for name, edit := range map[string]func(synctest.Change) synctest.Change{
		"moved":     func(booking synctest.Change) synctest.Change { return booking.Update(fields{"date": "2027-01-01"}) },
		"cancelled": func(booking synctest.Change) synctest.Change { return booking.Update(fields{"status": "cancelled"}) },
		"deleted":   synctest.Change.Delete,
	} {
		t.Run(name, func(t *testing.T) {
			const line = "12/12/2026,Evening,Rao,9000000011\n"
			f := newFixture(t)
			f.importLines(line, "")
			booking := f.getBill().Booking
			change := edit(synctest.Change{Entity: "booking", ID: booking.ID})
			if name == "moved" {
				change = change.With(fields{"venueId": booking.VenueID, "slotIds": booking.SlotIDs})
			}
			f.Owner.Save(change)

			assert.Equal(t, api.ImportResult{}, f.importLines(line, ""))
		})
	}
}

func TestCancelledRowAndItsRebookingAreEachImportedOnce(t *testing.T) {
	const cancelledLine = "12/12/2026,Evening,Rao,9000000011,5000,,Cancelled\n"
	f := newFixture(t)

	assert.Equal(t, 2, f.importLines(cancelledLine+raoLine, "").ImportedCount)
	assert.Zero(t, f.importLines(cancelledLine+raoLine, "").ImportedCount)
}

func TestConcurrentImportsStoreEachRowOnce(t *testing.T) {
	f := newFixture(t)

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { f.importLines(buildLines(20), "") })
	}
	group.Wait()

	records := f.Owner.Pull()
	assert.Equal(t, []int{20, 20, 21}, []int{len(records["booking"]), len(records["payment"]), len(records["customer"])})
}

func TestImportWithLimitReportsRemainingRows(t *testing.T) {
	f := newFixture(t)

	actual := []api.ImportResult{f.importLines(buildLines(5), "&limit=3"), f.importLines(buildLines(5), "&limit=3")}

	assert.Equal(t, []api.ImportResult{{ImportedCount: 3, RemainingCount: 2}, {ImportedCount: 2}}, actual)
}

func TestImportReusesCustomerWithSameNameAndPhone(t *testing.T) {
	f := newFixture(t)

	f.importLines("12/12/2026,Evening,ASHA  PATIL,+91 90000 00001\n", "")

	assert.Equal(t, f.Customer.ID, f.getBill().Customer.ID)
}

func TestImportFollowsCorrectedColumns(t *testing.T) {
	f := newFixture(t)

	f.importLines(raoLine, "&columns=date,slot,customerName,phone,ignore,total")

	assert.EqualValues(t, 25_000_00, f.getBill().Booking.OpeningTotalPaise)
}

func TestWorksheetNamedAfterVenueImportsIntoThatVenue(t *testing.T) {
	f := newFixture(t)
	lawn := f.Owner.Save(f.AddVenue().Record.Update(fields{"name": "Garden Lawn"}))

	rows := f.previewRows(f.Owner, buildWorkbook(t, "February", "Garden Lawn"))

	assert.Equal(t, []api.ID{f.Record.ID, lawn.ID}, []api.ID{*rows[0].VenueID, *rows[1].VenueID})
	assert.Equal(t, new("Garden Lawn"), rows[1].SheetName)
}

func TestRowCannotNameVenueThatMemberLacks(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.AddVenue().Record.Update(fields{"name": "Garden Lawn"}))

	rows := f.previewRows(f.AddMember(api.RoleManager), bookingsHeader+"12/12/2026,Full day,Rao,9000000011,,,,Garden Lawn\n")

	assert.Equal(t, api.ImportProblemCodeUnknownVenue, rows[0].Problem.Code)
}

func TestImportNeedsPermissionsAndVenue(t *testing.T) {
	f := newFixture(t)

	for device, expected := range map[*synctest.Device]int{
		f.AddMember(api.RoleManager):               http.StatusOK,
		f.AddMember(api.RoleAccountant):            http.StatusForbidden,
		f.AddMember(api.RoleFrontdesk):             http.StatusForbidden,
		f.AddMember(api.RoleManager, f.AddVenue()): http.StatusForbidden,
		synctest.AddAccount(t, f.Server).Owner:     http.StatusNotFound,
	} {
		for _, path := range []string{"/imports/preview", "/imports"} {
			assert.Equal(t, expected, f.upload(device, path, "", bookingsHeader+raoLine).Status, path)
		}
	}
}

func TestTemplateHeadingsMatchEveryField(t *testing.T) {
	f := newFixture(t)
	template := f.Owner.Get("/imports/template").RequireSuccess().Body

	preview := apitest.Decode[api.ImportPreview](f.upload(f.Owner, "/imports/preview", "", string(template)).RequireSuccess())

	var actual []api.ImportField
	for _, column := range preview.Columns {
		actual = append(actual, column.Field)
	}
	expected := []api.ImportField{"date", "slot", "customerName", "phone", "venue", "eventType", "guests", "status", "total", "advance", "note"}
	assert.Equal(t, expected, actual)
	assert.Empty(t, preview.Rows)
}

func TestUploadAboveTenMegabytesIsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.upload(f.Owner, "/imports/preview", "", strings.Repeat("\n", 10<<20+1))

	assert.Equal(t, api.ErrorCodeFileTooLarge, response.GetError().Code)
}
