package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func TestInvalidBookingIsRefused(t *testing.T) {
	account := synctest.NewAccount(t)
	parent := account.BuildBooking()
	child := account.BuildChild(parent)
	block := account.BuildBooking().With(fields{"isBlock": true, "customerId": nil, "date": "2026-12-13"})
	registered := account.AddVenue()
	account.Owner.Save(parent, child, block, registered.Record.Update(fields{"gstin": "27AAPFU0939F1ZV"}))
	freeDate := fields{"date": "2026-12-14"}
	for name, test := range map[string]struct {
		change   synctest.Change
		expected string
	}{
		"without a customer":          {parent.Update(fields{"customerId": nil}), "422 invalid_field customerId"},
		"created as completed":        {account.BuildBooking().With(freeDate).With(fields{"status": "completed"}), "409 invalid_transition status"},
		"block with a customer":       {block.Update(fields{"customerId": account.Customer.ID}), "422 invalid_field isBlock"},
		"block with a line":           {synctest.BuildLineItem(block), "422 invalid_field bookingId"},
		"child of a block":            {account.BuildChild(parent).With(freeDate).With(fields{"parentBookingId": block.ID}), "422 invalid_field parentBookingId"},
		"child of a child":            {account.BuildChild(child).With(freeDate), "422 invalid_field parentBookingId"},
		"child with a discount":       {child.Update(fields{"discountPaise": 1}), "422 invalid_field parentBookingId"},
		"child with another customer": {child.Update(fields{"customerId": registered.Customer.ID}), "422 invalid_field customerId"},
		"child under another GSTIN":   {registered.BuildChild(parent), "422 invalid_field venueId"},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, account.Owner.Push(test.change).GetOutcome()) })
	}
}

func TestChildrenFollowTheParentsCustomer(t *testing.T) {
	account := synctest.NewAccount(t)
	parent, newCustomer := account.BuildBooking(), synctest.BuildCustomer()
	child := account.BuildChild(parent)
	account.Owner.Save(parent, child, newCustomer)

	account.Owner.Save(parent.Update(fields{"customerId": newCustomer.ID}))

	assert.Equal(t, newCustomer.ID.String(), account.Owner.Find(child)["customerId"])
}

func TestDeletingAWeddingDeletesEverythingThatBelongsToIt(t *testing.T) {
	account := synctest.NewAccount(t)
	room := account.Owner.Save(account.BuildRoom("101"))
	expected := account.Owner.Reinstall().Pull()
	parent := account.BuildBooking()
	child := account.BuildChild(parent)
	account.Owner.Save(parent, child, synctest.BuildLineItem(child), synctest.BuildCateringOrder(child), synctest.BuildAssignment(parent, room))
	account.Owner.Pull()

	account.Owner.Save(parent.Delete())

	assert.Equal(t, expected, account.Owner.Pull())
}

func TestBookingWithAPaymentCannotBeDeleted(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.BuildBooking()
	account.Owner.Save(wedding, synctest.BuildPayment(wedding))

	assert.Equal(t, "409 record_in_use", account.Owner.Push(wedding.Delete()).GetOutcome())
}

func TestWeddingTotalAbove100CroreIsRefused(t *testing.T) {
	account := synctest.NewAccount(t)
	parent := account.BuildBooking()
	child, fiftyCrore := account.BuildChild(parent), fields{"unitPaise": 50_000_000_000}
	account.Owner.Save(parent, child, synctest.BuildLineItem(parent).With(fiftyCrore))

	assert.Equal(t, "422 limit_exceeded", account.Owner.Push(synctest.BuildLineItem(child).With(fiftyCrore)).GetOutcome())
}

func TestCreationOrderIsTheMutationTimePlusTheChangeIndex(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.BuildBooking()
	line := synctest.BuildLineItem(wedding)

	account.Owner.Save(synctest.BuildLineItem(wedding), wedding, line)

	assert.EqualValues(t, apitest.StartTime.UnixMilli()*1000+2, account.Owner.Find(line)["creationOrder"])
}

func TestPaymentForADeletedFunctionIsKeptAfterTheCustomerChanged(t *testing.T) {
	account := synctest.NewAccount(t)
	parent, newCustomer := account.BuildBooking(), synctest.BuildCustomer()
	child := account.BuildChild(parent)
	account.Owner.Save(parent, child, newCustomer)
	account.Owner.Save(child.Delete(), parent.Update(fields{"customerId": newCustomer.ID}))

	assert.Equal(t, "200", account.Owner.Push(synctest.BuildPayment(child)).GetOutcome())
}
