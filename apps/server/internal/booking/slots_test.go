package booking_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func TestFiftySimultaneousRequestsTakeASlotOnce(t *testing.T) {
	hall := synctest.NewAccount(t)
	for round := range 20 {
		bookings := make([]synctest.Change, 50)
		for index := range bookings {
			bookings[index] = hall.BuildBooking().With(fields{"date": synctest.AddDays(round)})
		}

		assert.Equal(t, map[int]int{200: 1, 409: 49}, hall.Owner.PushConcurrently(bookings), "round %d", round)
	}
}

func TestConflictNamesTheBookingThatHasTheSlot(t *testing.T) {
	hall := synctest.NewAccount(t)
	taken := hall.Owner.Save(hall.BuildBooking())

	actual := hall.Owner.Push(hall.BuildBooking().With(fields{"slotIds": []uuid.UUID{hall.Morning.ID, hall.Evening.ID}}))

	assert.Equal(t, "409 slot_conflict slotIds", actual.GetOutcome())
	assert.Equal(t, taken.ID.String(), *actual.Error.ConflictingID)
}

func TestEditOntoATakenSlotIsRefusedForTheOwner(t *testing.T) {
	hall := synctest.NewAccount(t)
	moved := hall.Owner.Save(hall.BuildBooking().With(fields{"date": "2026-12-13"}), hall.BuildBooking())

	assert.Equal(t, "409 slot_conflict slotIds", hall.Owner.Push(moved.Update(fields{"date": synctest.EventDate})).GetOutcome())
}

func TestBlockTakesItsSlot(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Save(hall.BuildBooking().With(fields{"isBlock": true, "customerId": nil}))

	assert.Equal(t, "409 slot_conflict slotIds", hall.Owner.Push(hall.BuildBooking()).GetOutcome())
}

func TestSlotIsFreedBy(t *testing.T) {
	server := apitest.NewServer(t)
	for name, buildChange := range map[string]func(taken synctest.Change) synctest.Change{
		"cancelling": func(taken synctest.Change) synctest.Change { return taken.Update(fields{"status": "cancelled"}) },
		"moving":     func(taken synctest.Change) synctest.Change { return taken.Update(fields{"date": "2026-12-13"}) },
		"deleting":   synctest.Change.Delete,
	} {
		t.Run(name, func(t *testing.T) {
			hall := synctest.AddAccount(t, server)
			hall.Owner.Save(buildChange(hall.Owner.Save(hall.BuildBooking())))

			assert.Equal(t, "200", hall.Owner.Push(hall.BuildBooking()).GetOutcome())
		})
	}
}

func TestOneMutationSwapsTwoBookings(t *testing.T) {
	hall := synctest.NewAccount(t)
	first, second := hall.BuildBooking(), hall.BuildBooking().With(fields{"date": "2026-12-13"})
	hall.Owner.Save(first, second)

	actual := hall.Owner.Push(first.Update(fields{"date": "2026-12-13"}), second.Update(fields{"date": synctest.EventDate}))

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestFunctionsDoNotMoveWhenOneOfTheirRoomsConflicts(t *testing.T) {
	hall := synctest.NewAccount(t)
	wedding, suite := hall.BuildBooking(), hall.BuildRoom("101")
	stay, laterNights := synctest.BuildAssignment(wedding, suite), fields{"checkIn": "2026-12-18", "checkOut": "2026-12-20"}
	hall.Owner.Save(wedding, suite, stay, synctest.BuildAssignment(wedding, suite).With(laterNights))

	actual := hall.Owner.Push(wedding.Update(fields{"date": "2026-12-20"}), stay.Update(laterNights))

	assert.Equal(t, "409 room_conflict roomId", actual.GetOutcome())
	assert.Equal(t, synctest.EventDate, hall.Owner.Find(wedding)["date"])
}

func TestBookingCannotTake(t *testing.T) {
	server := apitest.NewServer(t)
	for name, buildChange := range map[string]func(hall *synctest.Account) synctest.Change{
		"an archived slot":  func(hall *synctest.Account) synctest.Change { return hall.Evening.Update(fields{"archived": true}) },
		"a deleted slot":    func(hall *synctest.Account) synctest.Change { return hall.Evening.Delete() },
		"an archived venue": func(hall *synctest.Account) synctest.Change { return hall.Record.Update(fields{"archived": true}) },
	} {
		t.Run(name, func(t *testing.T) {
			hall := synctest.AddAccount(t, server)
			hall.Owner.Save(buildChange(hall))

			assert.Equal(t, "409 slot_archived slotIds", hall.Owner.Push(hall.BuildBooking()).GetOutcome())
		})
	}
}

func TestBookingCannotTakeASlotOfAnotherVenue(t *testing.T) {
	hall := synctest.NewAccount(t)

	actual := hall.Owner.Push(hall.BuildBooking().With(fields{"slotIds": []uuid.UUID{hall.AddVenue().Evening.ID}}))

	assert.Equal(t, "422 invalid_field slotIds", actual.GetOutcome())
}

func TestDatabaseRefusesADoubleBookingThatBypassesTheRules(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Save(hall.BuildBooking(), hall.BuildBooking().With(fields{"date": "2026-12-13"}))

	err := hall.Server.DB.Exec("UPDATE bookings SET date = '2026-12-12'").Error

	assert.ErrorContains(t, err, "slot_occupancies_pkey")
}
