package booking_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func TestFiftySimultaneousRequestsTakeASlotOnce(t *testing.T) {
	account := synctest.NewAccount(t)
	for round := range 20 {
		bookings := make([]synctest.Change, 50)
		for index := range bookings {
			bookings[index] = account.BuildBooking().With(fields{"date": synctest.AddDays(round)})
		}

		assert.Equal(t, map[int]int{200: 1, 409: 49}, account.Owner.PushConcurrently(bookings), "round %d", round)
	}
}

func TestConflictNamesTheBookingThatHasTheSlot(t *testing.T) {
	account := synctest.NewAccount(t)
	taken := account.Owner.Save(account.BuildBooking())

	actual := account.Owner.Push(account.BuildBooking().With(fields{"slotIds": []uuid.UUID{account.Morning.ID, account.Evening.ID}}))

	assert.Equal(t, "409 slot_conflict slotIds", actual.GetOutcome())
	assert.Equal(t, taken.ID.String(), *actual.Error.ConflictingID)
}

func TestEditOntoATakenSlotIsRefusedForTheOwner(t *testing.T) {
	account := synctest.NewAccount(t)
	moved := account.Owner.Save(account.BuildBooking().With(fields{"date": "2026-12-13"}), account.BuildBooking())

	assert.Equal(t, "409 slot_conflict slotIds", account.Owner.Push(moved.Update(fields{"date": synctest.EventDate})).GetOutcome())
}

func TestBlockTakesItsSlot(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.BuildBooking().With(fields{"isBlock": true, "customerId": nil}))

	assert.Equal(t, "409 slot_conflict slotIds", account.Owner.Push(account.BuildBooking()).GetOutcome())
}

func TestSlotIsFreedBy(t *testing.T) {
	server := apitest.NewServer(t)
	for name, buildChange := range map[string]func(taken synctest.Change) synctest.Change{
		"cancelling": func(taken synctest.Change) synctest.Change { return taken.Update(fields{"status": "cancelled"}) },
		"moving":     func(taken synctest.Change) synctest.Change { return taken.Update(fields{"date": "2026-12-13"}) },
		"deleting":   synctest.Change.Delete,
	} {
		t.Run(name, func(t *testing.T) {
			account := synctest.AddAccount(t, server)
			account.Owner.Save(buildChange(account.Owner.Save(account.BuildBooking())))

			assert.Equal(t, "200", account.Owner.Push(account.BuildBooking()).GetOutcome())
		})
	}
}

func TestOneMutationSwapsTwoBookings(t *testing.T) {
	account := synctest.NewAccount(t)
	first, second := account.BuildBooking(), account.BuildBooking().With(fields{"date": "2026-12-13"})
	account.Owner.Save(first, second)

	actual := account.Owner.Push(first.Update(fields{"date": "2026-12-13"}), second.Update(fields{"date": synctest.EventDate}))

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestFunctionsDoNotMoveWhenOneOfTheirRoomsConflicts(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding, room := account.BuildBooking(), account.BuildRoom("101")
	assignment, laterNights := synctest.BuildAssignment(wedding, room), fields{"checkIn": "2026-12-18", "checkOut": "2026-12-20"}
	account.Owner.Save(wedding, room, assignment, synctest.BuildAssignment(wedding, room).With(laterNights))

	actual := account.Owner.Push(wedding.Update(fields{"date": "2026-12-20"}), assignment.Update(laterNights))

	assert.Equal(t, "409 room_conflict roomId", actual.GetOutcome())
	assert.Equal(t, synctest.EventDate, account.Owner.Find(wedding)["date"])
}

func TestBookingCannotTake(t *testing.T) {
	server := apitest.NewServer(t)
	for name, buildChange := range map[string]func(account *synctest.Account) synctest.Change{
		"an archived slot": func(account *synctest.Account) synctest.Change {
			return account.Evening.Update(fields{"archived": true})
		},
		"a deleted slot": func(account *synctest.Account) synctest.Change { return account.Evening.Delete() },
		"an archived venue": func(account *synctest.Account) synctest.Change {
			return account.Record.Update(fields{"archived": true})
		},
	} {
		t.Run(name, func(t *testing.T) {
			account := synctest.AddAccount(t, server)
			account.Owner.Save(buildChange(account))

			assert.Equal(t, "409 slot_archived slotIds", account.Owner.Push(account.BuildBooking()).GetOutcome())
		})
	}
}

func TestBookingCannotTakeASlotOfAnotherVenue(t *testing.T) {
	account := synctest.NewAccount(t)

	actual := account.Owner.Push(account.BuildBooking().With(fields{"slotIds": []uuid.UUID{account.AddVenue().Evening.ID}}))

	assert.Equal(t, "422 invalid_field slotIds", actual.GetOutcome())
}

func TestDatabaseRefusesADoubleBookingThatBypassesTheRules(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.BuildBooking(), account.BuildBooking().With(fields{"date": "2026-12-13"}))

	err := account.Server.DB.Exec("UPDATE bookings SET date = '2026-12-12'").Error

	assert.ErrorContains(t, err, "slot_occupancies_pkey")
}
