package booking_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/booking"
	"toran/server/internal/clock"
	"toran/server/internal/sync/synctest"
)

func TestStatusTransitions(t *testing.T) {
	const pastDate, refused = "2026-10-01", "409 invalid_transition status"
	server := apitest.NewServer(t)
	for _, test := range []struct{ date, from, to, expected string }{
		{synctest.EventDate, "tentative", "confirmed", "200"},
		{synctest.EventDate, "tentative", "cancelled", "200"},
		{synctest.EventDate, "tentative", "completed", refused},
		{synctest.EventDate, "confirmed", "confirmed", "200"},
		{synctest.EventDate, "confirmed", "cancelled", "200"},
		{synctest.EventDate, "confirmed", "tentative", refused},
		{synctest.EventDate, "confirmed", "completed", refused},
		{synctest.EventDate, "cancelled", "confirmed", refused},
		{synctest.EventDate, "cancelled", "tentative", refused},
		{pastDate, "confirmed", "completed", "200"},
		{pastDate, "confirmed", "cancelled", refused},
	} {
		t.Run(fmt.Sprintf("%s to %s on %s", test.from, test.to, test.date), func(t *testing.T) {
			account := synctest.AddAccount(t, server)
			wedding := account.Owner.Save(account.BuildBooking().With(fields{"date": test.date, "status": test.from}))

			assert.Equal(t, test.expected, account.Owner.Push(wedding.Update(fields{"status": test.to})).GetOutcome())
		})
	}
}

func TestReleaseAndBook(t *testing.T) {
	indianMidnight := time.Date(2026, time.December, 11, 0, 0, 0, 0, clock.India)
	for name, test := range map[string]struct {
		now              time.Time
		status, expected string
	}{
		"is refused at 23:59 on holdUntil": {indianMidnight.Add(-time.Minute), "tentative", "409 hold_not_expired"},
		"succeeds at 00:00":                {indianMidnight, "tentative", "200"},
		"is refused once confirmed":        {indianMidnight, "confirmed", "409 hold_not_expired"},
	} {
		t.Run(name, func(t *testing.T) {
			account := synctest.NewAccount(t)
			hold := account.Owner.Save(account.BuildBooking().With(fields{"holdUntil": "2026-12-10", "status": test.status}))
			account.Server.Clock.Set(test.now)

			actual := account.Owner.Push(hold.Update(fields{"status": "cancelled", "isHoldRelease": true}), account.BuildBooking())

			assert.Equal(t, test.expected, actual.GetOutcome())
		})
	}
}

func TestExpiredHoldStillTakesItsSlot(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.BuildBooking().With(fields{"holdUntil": "2026-10-01"}))

	assert.Equal(t, "409 slot_conflict slotIds", account.Owner.Push(account.BuildBooking()).GetOutcome())
}

func TestCompletePastStoresCompletedTheDayAfterTheEvent(t *testing.T) {
	account := synctest.NewAccount(t)
	yesterday := account.BuildBooking().With(fields{"date": "2026-11-01", "status": "confirmed"})
	today := account.BuildBooking().With(fields{"date": "2026-11-02", "status": "confirmed"})
	tentative := account.BuildBooking().With(fields{"date": "2026-10-31"})
	account.Owner.Save(yesterday, today, tentative)

	require.NoError(t, booking.CompletePast(t.Context(), account.Server.Engine))

	assert.Equal(t, "completed", account.Owner.Find(yesterday)["status"])
	assert.Equal(t, "confirmed", account.Owner.Find(today)["status"])
	assert.Equal(t, "tentative", account.Owner.Find(tentative)["status"])
}

func TestLateConfirmationLeavesACompletedBookingCompleted(t *testing.T) {
	account := synctest.NewAccount(t)
	past := account.Owner.Save(account.BuildBooking().With(fields{"date": "2026-11-01", "status": "confirmed"}))
	require.NoError(t, booking.CompletePast(t.Context(), account.Server.Engine))

	account.Owner.Save(past.Update(fields{"status": "confirmed"}))

	assert.Equal(t, "completed", account.Owner.Find(past)["status"])
}

func TestCancellingFreesRoomsAndTheirLinesOnly(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding, room := account.BuildBooking(), account.AddVenue().BuildRoom("101")
	assignment, hallLine := synctest.BuildAssignment(wedding, room), synctest.BuildLineItem(wedding)
	roomLine := synctest.BuildSourcedLine(assignment, api.ItemKindRoom)
	account.Owner.Save(wedding, room, assignment, roomLine, hallLine)

	account.AddMember(api.RoleManager).Save(wedding.Update(fields{"status": "cancelled"}))

	assert.Nil(t, account.Owner.Find(assignment))
	assert.Nil(t, account.Owner.Find(roomLine))
	assert.NotNil(t, account.Owner.Find(hallLine))
}

func TestPostponedCompletedBookingIsConfirmedAgain(t *testing.T) {
	account := synctest.NewAccount(t)
	past := account.Owner.Save(account.BuildBooking().With(fields{"date": "2026-11-01", "status": "confirmed"}))
	require.NoError(t, booking.CompletePast(t.Context(), account.Server.Engine))

	account.Owner.Save(past.Update(fields{"date": synctest.EventDate}))

	assert.Equal(t, "confirmed", account.Owner.Find(past)["status"])
}

func TestBookingThatIsPostponedAsCompletedIsConfirmed(t *testing.T) {
	account := synctest.NewAccount(t)
	past := account.Owner.Save(account.BuildBooking().With(fields{"date": "2026-11-01", "status": "confirmed"}))

	account.Owner.Save(past.Update(fields{"date": synctest.EventDate, "status": "completed"}))

	assert.Equal(t, "confirmed", account.Owner.Find(past)["status"])
}
