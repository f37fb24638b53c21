package venue_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/clock"
	"toran/server/internal/sync/synctest"
)

func TestSlotOverlapIsCheckedAroundTheClock(t *testing.T) {
	const refused = "422 slot_overlap start"
	account := synctest.NewAccount(t)
	// The venue has the slots 08:00-14:00 and 19:00-02:00.
	for _, test := range []struct{ start, end, expected string }{
		{"01:00", "06:00", refused},
		{"13:59", "15:00", refused},
		{"07:00", "15:00", refused},
		{"18:00", "03:00", refused},
		{"16:00", "16:00", refused},
		{"02:00", "08:00", "200"},
	} {
		t.Run(test.start+"-"+test.end, func(t *testing.T) {
			assert.Equal(t, test.expected, account.Owner.Push(account.BuildSlot(test.start, test.end)).GetOutcome())
		})
	}
}

func TestOneMutationMovesTheBoundaryBetweenTwoSlots(t *testing.T) {
	account := synctest.NewAccount(t)

	actual := account.Owner.Push(account.Morning.Update(fields{"end": "20:00"}), account.Evening.Update(fields{"start": "20:00"}))

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestSlotCanBeArchivedOnlyAfterItsLastBooking(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.BuildBooking().With(fields{"date": "2026-11-02"}))
	archive := account.Evening.Update(fields{"archived": true})

	assert.Equal(t, "409 record_in_use archived", account.Owner.Push(archive).GetOutcome())
	account.Server.Clock.Advance(24 * time.Hour)
	assert.Equal(t, "200", account.Owner.Push(archive).GetOutcome())
}

func TestArchivedSlotLeavesItsHoursFree(t *testing.T) {
	account := synctest.NewAccount(t)

	assert.Equal(t, "200", account.Owner.Push(account.Evening.Update(fields{"archived": true}), account.BuildSlot("18:00", "23:00")).GetOutcome())
}

func TestRecordInUseCannotBeDeleted(t *testing.T) {
	account := synctest.NewAccount(t)
	usedPackage := account.BuildPackage()
	account.Owner.Save(usedPackage, account.BuildBooking().With(fields{"packageId": usedPackage.ID}))
	for _, used := range []synctest.Change{account.Record, account.Evening, account.Customer, usedPackage} {
		t.Run(used.Entity, func(t *testing.T) {
			assert.Equal(t, "409 record_in_use", account.Owner.Push(used.Delete()).GetOutcome())
		})
	}
}

func TestDeletingAnUnusedVenueDeletesItsSlots(t *testing.T) {
	account := synctest.NewAccount(t)

	account.Owner.Save(account.Record.Delete())

	assert.Empty(t, account.Owner.Pull()["slot"])
}

func TestPrefixIsDerivedFromTheName(t *testing.T) {
	account := synctest.NewAccount(t)
	for name, expected := range map[string]string{"7 Om Lawn": "OMLA", "Shubham Lawn": "SHUB2", "शुभम": "HALL"} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, account.Owner.Find(account.Owner.Save(synctest.BuildVenue().With(fields{"name": name})))["invoicePrefix"])
		})
	}
}

func TestPrefixIsUniqueInTheAccount(t *testing.T) {
	account := synctest.NewAccount(t)

	assert.Equal(t, "409 prefix_taken invoicePrefix", account.Owner.Push(synctest.BuildVenue().With(fields{"invoicePrefix": "SHUB"})).GetOutcome())
}

func TestUnusedPrefixMayPassToAnotherVenue(t *testing.T) {
	account := synctest.NewAccount(t)

	actual := account.Owner.Push(account.Record.Update(fields{"invoicePrefix": "NEW"}), synctest.BuildVenue().With(fields{"invoicePrefix": "SHUB"}))

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestUsedPrefixNeverPassesToAnotherVenue(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.BuildBooking()
	account.Owner.Save(wedding, synctest.BuildPayment(wedding))
	account.Owner.Save(account.Record.Update(fields{"invoicePrefix": "NEW"}))

	assert.Equal(t, "409 prefix_taken invoicePrefix", account.Owner.Push(synctest.BuildVenue().With(fields{"invoicePrefix": "SHUB"})).GetOutcome())
}

func TestInvoiceSequenceCannotBeLoweredWithinAFinancialYear(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.Record.Update(fields{"nextInvoiceSeq": 42}))

	assert.Equal(t, "422 invalid_field nextInvoiceSeq", account.Owner.Push(account.Record.Update(fields{"nextInvoiceSeq": 41})).GetOutcome())
}

func TestInvoiceSequenceStartsAgainInANewFinancialYear(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.Record.Update(fields{"nextInvoiceSeq": 42}))
	account.Server.Clock.Set(time.Date(2027, time.April, 1, 0, 0, 0, 0, clock.India))
	owner := synctest.NewDevice(t, account.Server.Clock, account.Server.SignIn(account.OwnerPhone))

	owner.Save(account.Record.Update(fields{"nextInvoiceSeq": 5}))

	assert.Subset(t, owner.Find(account.Record), fields{"nextInvoiceSeq": 5.0, "invoiceFinancialYear": 2027.0})
}

func TestInstalmentPlanMustAddUpTo100(t *testing.T) {
	account := synctest.NewAccount(t)

	actual := account.Owner.Push(account.Record.Update(fields{"instalmentPlan": []fields{{"percent": 25}, {"percent": 50, "daysBeforeEvent": 7}}}))

	assert.Equal(t, "422 invalid_field instalmentPlan", actual.GetOutcome())
}

func TestAccountantFillsOnlyEmptyBillingDetails(t *testing.T) {
	account := synctest.NewAccount(t)
	accountant := account.AddMember(api.RoleAccountant)

	assert.Equal(t, "200", accountant.Push(account.Record.Update(fields{"address": "Pune", "gstin": "27AAPFU0939F1ZV"})).GetOutcome())
	assert.Equal(t, "403 forbidden", accountant.Push(account.Record.Update(fields{"address": "Nashik"})).GetOutcome())
	assert.Equal(t, "403 forbidden", accountant.Push(account.Record.Update(fields{"gstin": nil})).GetOutcome())
}

func TestAccountantCannotFillGstinOfAnotherState(t *testing.T) {
	account := synctest.NewAccount(t)

	result := account.AddMember(api.RoleAccountant).Push(account.Record.Update(fields{"gstin": "29AAPFU0939F1ZV"}))

	assert.Equal(t, "403 forbidden", result.GetOutcome())
}

func TestMemberGetsTheVenueThatTheyAdd(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.GetRolePermission(api.RoleManager).Update(fields{"flags": []string{"settings.write"}}))
	manager, added := account.AddMember(api.RoleManager), &synctest.Venue{Record: synctest.BuildVenue()}

	slot := manager.Save(added.BuildSlot("08:00", "14:00"), added.Record)

	assert.NotNil(t, manager.Find(slot))
}
