package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func TestInvalidBookingIsRefused(t *testing.T) {
	hall := synctest.NewAccount(t)
	parent := hall.BuildBooking()
	child := hall.BuildChild(parent)
	block := hall.BuildBooking().With(fields{"isBlock": true, "customerId": nil, "date": "2026-12-13"})
	registered := hall.AddVenue()
	hall.Owner.Save(parent, child, block, registered.Record.Update(fields{"gstin": "27AAPFU0939F1ZV"}))
	freeDate := fields{"date": "2026-12-14"}
	for name, test := range map[string]struct {
		change   synctest.Change
		expected string
	}{
		"without a customer":          {parent.Update(fields{"customerId": nil}), "422 invalid_field customerId"},
		"created as completed":        {hall.BuildBooking().With(freeDate).With(fields{"status": "completed"}), "409 invalid_transition status"},
		"block with a customer":       {block.Update(fields{"customerId": hall.Customer.ID}), "422 invalid_field isBlock"},
		"block with a line":           {synctest.BuildLineItem(block), "422 invalid_field bookingId"},
		"child of a block":            {hall.BuildChild(parent).With(freeDate).With(fields{"parentBookingId": block.ID}), "422 invalid_field parentBookingId"},
		"child of a child":            {hall.BuildChild(child).With(freeDate), "422 invalid_field parentBookingId"},
		"child with a discount":       {child.Update(fields{"discountPaise": 1}), "422 invalid_field parentBookingId"},
		"child with another customer": {child.Update(fields{"customerId": registered.Customer.ID}), "422 invalid_field customerId"},
		"child under another GSTIN":   {registered.BuildChild(parent), "422 invalid_field venueId"},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, hall.Owner.Push(test.change).GetOutcome()) })
	}
}

func TestChildrenFollowTheParentsCustomer(t *testing.T) {
	hall := synctest.NewAccount(t)
	parent, newCustomer := hall.BuildBooking(), synctest.BuildCustomer()
	child := hall.BuildChild(parent)
	hall.Owner.Save(parent, child, newCustomer)

	hall.Owner.Save(parent.Update(fields{"customerId": newCustomer.ID}))

	assert.Equal(t, newCustomer.ID.String(), hall.Owner.Find(child)["customerId"])
}

func TestDeletingAWeddingDeletesEverythingThatBelongsToIt(t *testing.T) {
	hall := synctest.NewAccount(t)
	suite := hall.Owner.Save(hall.BuildRoom("101"))
	expected := hall.Owner.Reinstall().Pull()
	parent := hall.BuildBooking()
	child := hall.BuildChild(parent)
	hall.Owner.Save(parent, child, synctest.BuildLineItem(child), synctest.BuildCateringOrder(child), synctest.BuildAssignment(parent, suite))
	hall.Owner.Pull()

	hall.Owner.Save(parent.Delete())

	assert.Equal(t, expected, hall.Owner.Pull())
}

func TestBookingWithAPaymentCannotBeDeleted(t *testing.T) {
	hall := synctest.NewAccount(t)
	wedding := hall.BuildBooking()
	hall.Owner.Save(wedding, synctest.BuildPayment(wedding))

	assert.Equal(t, "409 record_in_use", hall.Owner.Push(wedding.Delete()).GetOutcome())
}

func TestWeddingTotalAbove100CroreIsRefused(t *testing.T) {
	hall := synctest.NewAccount(t)
	parent := hall.BuildBooking()
	child, fiftyCrore := hall.BuildChild(parent), fields{"unitPaise": 50_000_000_000}
	hall.Owner.Save(parent, child, synctest.BuildLineItem(parent).With(fiftyCrore))

	assert.Equal(t, "422 limit_exceeded", hall.Owner.Push(synctest.BuildLineItem(child).With(fiftyCrore)).GetOutcome())
}

func TestCreationOrderIsTheMutationTimePlusTheChangeIndex(t *testing.T) {
	hall := synctest.NewAccount(t)
	wedding := hall.BuildBooking()
	line := synctest.BuildLineItem(wedding)

	hall.Owner.Save(synctest.BuildLineItem(wedding), wedding, line)

	assert.EqualValues(t, apitest.StartTime.UnixMilli()*1000+2, hall.Owner.Find(line)["creationOrder"])
}

func TestPaymentForADeletedFunctionIsKeptAfterTheCustomerChanged(t *testing.T) {
	hall := synctest.NewAccount(t)
	parent, newCustomer := hall.BuildBooking(), synctest.BuildCustomer()
	child := hall.BuildChild(parent)
	hall.Owner.Save(parent, child, newCustomer)
	hall.Owner.Save(child.Delete(), parent.Update(fields{"customerId": newCustomer.ID}))

	assert.Equal(t, "200", hall.Owner.Push(synctest.BuildPayment(child)).GetOutcome())
}
