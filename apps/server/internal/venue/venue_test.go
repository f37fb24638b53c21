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
	hall := synctest.NewAccount(t)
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
			assert.Equal(t, test.expected, hall.Owner.Push(hall.BuildSlot(test.start, test.end)).GetOutcome())
		})
	}
}

func TestOneMutationMovesTheBoundaryBetweenTwoSlots(t *testing.T) {
	hall := synctest.NewAccount(t)

	actual := hall.Owner.Push(hall.Morning.Update(fields{"end": "20:00"}), hall.Evening.Update(fields{"start": "20:00"}))

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestSlotCanBeArchivedOnlyAfterItsLastBooking(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Save(hall.BuildBooking().With(fields{"date": "2026-11-02"}))
	archive := hall.Evening.Update(fields{"archived": true})

	assert.Equal(t, "409 record_in_use archived", hall.Owner.Push(archive).GetOutcome())
	hall.Server.Clock.Advance(24 * time.Hour)
	assert.Equal(t, "200", hall.Owner.Push(archive).GetOutcome())
}

func TestArchivedSlotLeavesItsHoursFree(t *testing.T) {
	hall := synctest.NewAccount(t)

	assert.Equal(t, "200", hall.Owner.Push(hall.Evening.Update(fields{"archived": true}), hall.BuildSlot("18:00", "23:00")).GetOutcome())
}

func TestRecordInUseCannotBeDeleted(t *testing.T) {
	hall := synctest.NewAccount(t)
	gold := hall.BuildPackage()
	hall.Owner.Save(gold, hall.BuildBooking().With(fields{"packageId": gold.ID}))
	for _, used := range []synctest.Change{hall.Record, hall.Evening, hall.Customer, gold} {
		t.Run(used.Entity, func(t *testing.T) { assert.Equal(t, "409 record_in_use", hall.Owner.Push(used.Delete()).GetOutcome()) })
	}
}

func TestDeletingAnUnusedVenueDeletesItsSlots(t *testing.T) {
	hall := synctest.NewAccount(t)

	hall.Owner.Save(hall.Record.Delete())

	assert.Empty(t, hall.Owner.Pull()["slot"])
}

func TestPrefixIsDerivedFromTheName(t *testing.T) {
	hall := synctest.NewAccount(t)
	for name, expected := range map[string]string{"7 Om Lawn": "OMLA", "Shubham Lawn": "SHUB2", "शुभम": "HALL"} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, hall.Owner.Find(hall.Owner.Save(synctest.BuildVenue().With(fields{"name": name})))["invoicePrefix"])
		})
	}
}

func TestPrefixIsUniqueInTheAccount(t *testing.T) {
	hall := synctest.NewAccount(t)

	assert.Equal(t, "409 prefix_taken invoicePrefix", hall.Owner.Push(synctest.BuildVenue().With(fields{"invoicePrefix": "SHUB"})).GetOutcome())
}

func TestUnusedPrefixMayPassToAnotherVenue(t *testing.T) {
	hall := synctest.NewAccount(t)

	actual := hall.Owner.Push(hall.Record.Update(fields{"invoicePrefix": "NEW"}), synctest.BuildVenue().With(fields{"invoicePrefix": "SHUB"}))

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestUsedPrefixNeverPassesToAnotherVenue(t *testing.T) {
	hall := synctest.NewAccount(t)
	wedding := hall.BuildBooking()
	hall.Owner.Save(wedding, synctest.BuildPayment(wedding))
	hall.Owner.Save(hall.Record.Update(fields{"invoicePrefix": "NEW"}))

	assert.Equal(t, "409 prefix_taken invoicePrefix", hall.Owner.Push(synctest.BuildVenue().With(fields{"invoicePrefix": "SHUB"})).GetOutcome())
}

func TestInvoiceSequenceCannotBeLoweredWithinAFinancialYear(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Save(hall.Record.Update(fields{"nextInvoiceSeq": 42}))

	assert.Equal(t, "422 invalid_field nextInvoiceSeq", hall.Owner.Push(hall.Record.Update(fields{"nextInvoiceSeq": 41})).GetOutcome())
}

func TestInvoiceSequenceStartsAgainInANewFinancialYear(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Save(hall.Record.Update(fields{"nextInvoiceSeq": 42}))
	hall.Server.Clock.Set(time.Date(2027, time.April, 1, 0, 0, 0, 0, clock.India))
	owner := synctest.NewDevice(t, hall.Server.Clock, hall.Server.SignIn(hall.OwnerPhone))

	owner.Save(hall.Record.Update(fields{"nextInvoiceSeq": 5}))

	assert.Subset(t, owner.Find(hall.Record), fields{"nextInvoiceSeq": 5.0, "invoiceFinancialYear": 2027.0})
}

func TestInstalmentPlanMustAddUpTo100(t *testing.T) {
	hall := synctest.NewAccount(t)

	actual := hall.Owner.Push(hall.Record.Update(fields{"instalmentPlan": []fields{{"percent": 25}, {"percent": 50, "daysBeforeEvent": 7}}}))

	assert.Equal(t, "422 invalid_field instalmentPlan", actual.GetOutcome())
}

func TestAccountantFillsOnlyEmptyBillingDetails(t *testing.T) {
	hall := synctest.NewAccount(t)
	accountant := hall.AddMember(api.RoleAccountant)

	assert.Equal(t, "200", accountant.Push(hall.Record.Update(fields{"address": "Pune", "gstin": "27AAPFU0939F1ZV"})).GetOutcome())
	assert.Equal(t, "403 forbidden", accountant.Push(hall.Record.Update(fields{"address": "Nashik"})).GetOutcome())
	assert.Equal(t, "403 forbidden", accountant.Push(hall.Record.Update(fields{"gstin": nil})).GetOutcome())
}

func TestMemberGetsTheVenueThatTheyAdd(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Save(hall.GetRolePermission(api.RoleManager).Update(fields{"flags": []string{"settings.write"}}))
	manager, added := hall.AddMember(api.RoleManager), &synctest.Venue{Record: synctest.BuildVenue()}

	slot := manager.Save(added.BuildSlot("08:00", "14:00"), added.Record)

	assert.NotNil(t, manager.Find(slot))
}
