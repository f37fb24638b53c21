package booking_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func TestFrontDeskCannotChangeWhatNeedsConfirmation(t *testing.T) {
	hall := synctest.NewAccount(t)
	frontDesk := hall.AddMember(api.RoleFrontdesk)
	tentative := frontDesk.Save(hall.BuildBooking())
	confirmed := hall.Owner.Save(hall.BuildBooking().With(fields{"status": "confirmed", "date": "2026-12-13"}))
	for name, change := range map[string]synctest.Change{
		"create confirmed":        hall.BuildBooking().With(fields{"status": "confirmed", "date": "2026-12-14"}),
		"confirm":                 tentative.Update(fields{"status": "confirmed"}),
		"cancel":                  tentative.Update(fields{"status": "cancelled"}),
		"edit confirmed":          confirmed.Update(fields{"guests": 5}),
		"add a line to confirmed": synctest.BuildLineItem(confirmed),
		"add food to confirmed":   synctest.BuildCateringOrder(confirmed),
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, "403 forbidden", frontDesk.Push(change).GetOutcome()) })
	}
}

func TestFrontDeskResolvesItsConflictByCancelling(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Save(hall.BuildBooking())
	cancelled := hall.BuildBooking().With(fields{"status": "cancelled"})

	actual := hall.AddMember(api.RoleFrontdesk).PushMutations(
		synctest.NewMutation(apitest.StartTime, cancelled, synctest.BuildLineItem(cancelled)),
		synctest.NewMutation(apitest.StartTime, cancelled.Update(fields{"guests": 5})),
	)

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestAccountantSetsACancellationChargeOnlyOnACancelledBooking(t *testing.T) {
	hall := synctest.NewAccount(t)
	accountant, charge := hall.AddMember(api.RoleAccountant), fields{"cancellationChargePaise": 100}
	live, cancelled := hall.BuildBooking(), hall.BuildBooking().With(fields{"status": "cancelled"})
	hall.Owner.Save(live, cancelled)

	assert.Equal(t, "403 forbidden", accountant.Push(live.Update(charge)).GetOutcome())
	assert.Equal(t, "200", accountant.Push(cancelled.Update(charge)).GetOutcome())
}

func TestMemberCannotReachAnotherVenueThroughAReference(t *testing.T) {
	hall := synctest.NewAccount(t)
	lawn, manager := hall.AddVenue(), hall.AddMember(api.RoleManager)
	own, foreign, foreignPackage := hall.BuildBooking(), lawn.BuildBooking(), lawn.BuildPackage()
	hall.Owner.Save(own, foreign, foreignPackage)
	for name, change := range map[string]synctest.Change{
		"move there":           own.Update(fields{"venueId": lawn.Record.ID, "slotIds": []uuid.UUID{lawn.Morning.ID}}),
		"move from there":      foreign.Update(fields{"venueId": hall.Record.ID, "slotIds": []uuid.UUID{hall.Morning.ID}}),
		"add a function there": lawn.BuildChild(own),
		"join a wedding there": hall.BuildChild(foreign),
		"use a package of it":  own.Update(fields{"packageId": foreignPackage.ID}),
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, "403 forbidden", manager.Push(change).GetOutcome()) })
	}
}

func TestFrontDeskCannotChangeTheCancellationChargeOfItsBooking(t *testing.T) {
	hall := synctest.NewAccount(t)
	frontDesk := hall.AddMember(api.RoleFrontdesk)
	wedding := frontDesk.Save(hall.BuildBooking())
	hall.Owner.Save(wedding.Update(fields{"status": "cancelled", "cancellationChargePaise": 100}))

	assert.Equal(t, "403 forbidden", frontDesk.Push(wedding.Update(fields{"cancellationChargePaise": 0})).GetOutcome())
}

func TestFrontDeskCannotSetACancellationChargeInAdvance(t *testing.T) {
	hall := synctest.NewAccount(t)
	frontDesk, charge := hall.AddMember(api.RoleFrontdesk), fields{"cancellationChargePaise": 100}
	wedding := frontDesk.Save(hall.BuildBooking())
	for name, change := range map[string]synctest.Change{
		"create": hall.BuildBooking().With(fields{"date": "2026-12-13"}).With(charge),
		"update": wedding.Update(charge),
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, "403 forbidden", frontDesk.Push(change).GetOutcome()) })
	}
}

func TestFrontDeskCannotEditItsBookingAfterTheOwnerCancelledIt(t *testing.T) {
	hall := synctest.NewAccount(t)
	frontDesk, otherCustomer := hall.AddMember(api.RoleFrontdesk), synctest.BuildCustomer()
	wedding := frontDesk.Save(hall.BuildBooking(), otherCustomer)
	hall.Owner.Save(wedding.Update(fields{"status": "cancelled"}))

	assert.Equal(t, "403 forbidden", frontDesk.Push(wedding.Update(fields{"customerId": otherCustomer.ID})).GetOutcome())
}

func TestFrontDeskCannotChangeTheCustomerOfAConfirmedFunctionThroughItsParent(t *testing.T) {
	hall := synctest.NewAccount(t)
	parent, otherCustomer := hall.BuildBooking(), synctest.BuildCustomer()
	hall.Owner.Save(parent, hall.BuildChild(parent).With(fields{"status": "confirmed"}), otherCustomer)

	actual := hall.AddMember(api.RoleFrontdesk).Push(parent.Update(fields{"customerId": otherCustomer.ID}))

	assert.Equal(t, "403 forbidden", actual.GetOutcome())
}
