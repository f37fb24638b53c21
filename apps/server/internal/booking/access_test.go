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
	account := synctest.NewAccount(t)
	frontDesk := account.AddMember(api.RoleFrontdesk)
	tentative := frontDesk.Save(account.BuildBooking())
	confirmed := account.Owner.Save(account.BuildBooking().With(fields{"status": "confirmed", "date": "2026-12-13"}))
	for name, change := range map[string]synctest.Change{
		"create confirmed":        account.BuildBooking().With(fields{"status": "confirmed", "date": "2026-12-14"}),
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
	account := synctest.NewAccount(t)
	account.Owner.Save(account.BuildBooking())
	cancelled := account.BuildBooking().With(fields{"status": "cancelled"})

	actual := account.AddMember(api.RoleFrontdesk).PushMutations(
		synctest.NewMutation(apitest.StartTime, cancelled, synctest.BuildLineItem(cancelled)),
		synctest.NewMutation(apitest.StartTime, cancelled.Update(fields{"guests": 5})),
	)

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestAccountantSetsACancellationChargeOnlyOnACancelledBooking(t *testing.T) {
	account := synctest.NewAccount(t)
	accountant, charge := account.AddMember(api.RoleAccountant), fields{"cancellationChargePaise": 100}
	live, cancelled := account.BuildBooking(), account.BuildBooking().With(fields{"status": "cancelled"})
	account.Owner.Save(live, cancelled)

	assert.Equal(t, "403 forbidden", accountant.Push(live.Update(charge)).GetOutcome())
	assert.Equal(t, "200", accountant.Push(cancelled.Update(charge)).GetOutcome())
}

func TestMemberCannotReachAnotherVenueThroughAReference(t *testing.T) {
	account := synctest.NewAccount(t)
	lawn, manager := account.AddVenue(), account.AddMember(api.RoleManager)
	own, foreign, foreignPackage := account.BuildBooking(), lawn.BuildBooking(), lawn.BuildPackage()
	account.Owner.Save(own, foreign, foreignPackage)
	for name, change := range map[string]synctest.Change{
		"move there":           own.Update(fields{"venueId": lawn.Record.ID, "slotIds": []uuid.UUID{lawn.Morning.ID}}),
		"move from there":      foreign.Update(fields{"venueId": account.Record.ID, "slotIds": []uuid.UUID{account.Morning.ID}}),
		"add a function there": lawn.BuildChild(own),
		"join a wedding there": account.BuildChild(foreign),
		"use a package of it":  own.Update(fields{"packageId": foreignPackage.ID}),
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, "403 forbidden", manager.Push(change).GetOutcome()) })
	}
}

func TestFrontDeskCannotChangeTheCancellationChargeOfItsBooking(t *testing.T) {
	account := synctest.NewAccount(t)
	frontDesk := account.AddMember(api.RoleFrontdesk)
	wedding := frontDesk.Save(account.BuildBooking())
	account.Owner.Save(wedding.Update(fields{"status": "cancelled", "cancellationChargePaise": 100}))

	assert.Equal(t, "403 forbidden", frontDesk.Push(wedding.Update(fields{"cancellationChargePaise": 0})).GetOutcome())
}

func TestFrontDeskCannotSetACancellationChargeInAdvance(t *testing.T) {
	account := synctest.NewAccount(t)
	frontDesk, charge := account.AddMember(api.RoleFrontdesk), fields{"cancellationChargePaise": 100}
	wedding := frontDesk.Save(account.BuildBooking())
	for name, change := range map[string]synctest.Change{
		"create": account.BuildBooking().With(fields{"date": "2026-12-13"}).With(charge),
		"update": wedding.Update(charge),
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, "403 forbidden", frontDesk.Push(change).GetOutcome()) })
	}
}

func TestFrontDeskCannotEditItsBookingAfterTheOwnerCancelledIt(t *testing.T) {
	account := synctest.NewAccount(t)
	frontDesk, otherCustomer := account.AddMember(api.RoleFrontdesk), synctest.BuildCustomer()
	wedding := frontDesk.Save(account.BuildBooking(), otherCustomer)
	account.Owner.Save(wedding.Update(fields{"status": "cancelled"}))

	assert.Equal(t, "403 forbidden", frontDesk.Push(wedding.Update(fields{"customerId": otherCustomer.ID})).GetOutcome())
}

func TestFrontDeskCannotChangeTheCustomerOfAConfirmedFunctionThroughItsParent(t *testing.T) {
	account := synctest.NewAccount(t)
	parent, otherCustomer := account.BuildBooking(), synctest.BuildCustomer()
	account.Owner.Save(parent, account.BuildChild(parent).With(fields{"status": "confirmed"}), otherCustomer)

	actual := account.AddMember(api.RoleFrontdesk).Push(parent.Update(fields{"customerId": otherCustomer.ID}))

	assert.Equal(t, "403 forbidden", actual.GetOutcome())
}
