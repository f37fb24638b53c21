package importer_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/billing"
	"toran/server/internal/sync/synctest"
)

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

func TestSecondImportDoesNotBringBackBookingThatWasMovedAndThenDeleted(t *testing.T) {
	const line = "12/12/2026,Evening,Rao,9000000011\n"
	f := newFixture(t)
	f.importLines(line, "")
	imported := synctest.Change{Entity: "booking", ID: f.getBill().Booking.ID}
	f.Owner.Save(imported.Update(fields{"date": "2027-01-01"}))
	f.Owner.Save(imported.Delete())

	assert.Equal(t, api.ImportResult{}, f.importLines(line, ""))
}

func TestImportRestoresCustomerThatWasDeletedAfterItsPlanWasMade(t *testing.T) {
	f := newFixture(t)
	var request sync.WaitGroup
	deletion := f.Server.DB.Begin()
	require.NoError(t, deletion.Exec("UPDATE account_versions SET version = version + 1; UPDATE customers SET deleted_at = now()").Error)

	request.Go(func() { f.importLines("12/12/2026,Evening,Asha Patil,9000000001\n", "") })
	assert.EventuallyWithT(t, func(t *assert.CollectT) {
		var waitingCount int64
		assert.NoError(t, f.Server.DB.Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&waitingCount).Error)
		assert.EqualValues(t, 1, waitingCount, "the import waits for the account's lock")
	}, apitest.EventTimeout, 10*time.Millisecond)
	require.NoError(t, deletion.Commit().Error)
	request.Wait()

	assert.NotNil(t, f.Owner.Find(f.Customer))
}
