package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

var voidFields = fields{"voidedAt": apitest.StartTime, "voidReason": "Entered twice"}

func TestAdvanceStoresTheTaxThatItIncludes(t *testing.T) {
	f := newFixture(t)

	actual := f.savePayment(fields{"amountPaise": 59_000_00})

	assert.Equal(t, &[]api.RateTax{buildTax(18, 50_000_00, 4_500_00)}, actual.Taxes)
}

func TestAdvanceIsSplitOverRatesOfItems(t *testing.T) {
	f := newFixture(t)
	f.saveLine(f.booking, api.ItemKindFood, 200, 1_000, 5)

	actual := f.savePayment(fields{"amountPaise": 1_64_000_00})

	assert.Equal(t, &[]api.RateTax{buildTax(18, 50_000_00, 4_500_00), buildTax(5, 1_00_000_00, 2_500_00)}, actual.Taxes)
}

func TestPaymentAfterIssueUsesRatesOfInvoice(t *testing.T) {
	f := newFixture(t)
	f.issueInvoice(f.booking)
	f.Owner.Save(f.line.Update(fields{"gstRatePct": 5}), f.Customer.Update(fields{"stateCode": "29"}))

	actual := f.savePayment(fields{"amountPaise": 59_000_00})

	assert.Equal(t, &[]api.RateTax{buildTax(18, 50_000_00, 4_500_00)}, actual.Taxes)
}

func TestRefundReversesTaxAtRatesOfReceipts(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.line.Update(fields{"gstRatePct": 5}))
	f.savePayment(fields{"amountPaise": 42_000_00})
	f.Owner.Save(f.booking.Update(fields{"status": "cancelled"}))

	actual := f.savePayment(fields{"kind": "refund", "amountPaise": 21_000_00})

	assert.Equal(t, &[]api.RateTax{buildTax(5, 20_000_00, 500_00)}, actual.Taxes)
}

func TestRefundReversesNoMoreTaxThanWasCollected(t *testing.T) {
	f := newFixture(t)
	f.savePayment(fields{"amountPaise": 59_000_00})
	f.savePayment(fields{"kind": "refund", "amountPaise": 47_200_00})

	actual := f.savePayment(fields{"kind": "refund", "amountPaise": 30_000_00})

	assert.Equal(t, &[]api.RateTax{buildTax(18, 10_000_00, 900_00)}, actual.Taxes)
}

func TestRefundWithoutTaxedReceiptCarriesNoTax(t *testing.T) {
	f := newFixture(t)

	actual := f.savePayment(fields{"kind": "refund", "amountPaise": 30_000_00})

	assert.Empty(t, *actual.Taxes)
}

func TestDepositCarriesNoTaxUntilApplied(t *testing.T) {
	f := newFixture(t)

	deposit := f.savePayment(fields{"kind": "deposit", "amountPaise": 11_800_00})
	applied := f.savePayment(fields{"kind": "deposit_applied", "amountPaise": 11_800_00})

	assert.Empty(t, *deposit.Taxes)
	assert.Equal(t, &[]api.RateTax{buildTax(18, 10_000_00, 900_00)}, applied.Taxes)
}

func TestPaymentAtVenueWithoutGstCarriesNoTax(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Record.Update(fields{"chargesGst": false}))

	assert.Empty(t, *f.savePayment(fields{}).Taxes)
}

func TestReplayedPushRecordsOnePayment(t *testing.T) {
	f := newFixture(t)
	mutation := synctest.NewMutation(f.Server.Clock.Now(), synctest.BuildPayment(f.booking))
	f.Owner.PushMutations(mutation)

	require.Equal(t, "200", f.Owner.PushMutations(mutation).GetOutcome())

	assert.EqualValues(t, 50_000_00, f.getBalance().PaidPaise)
}

func TestUnusualPaymentsAreAccepted(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.booking.Update(fields{"status": "cancelled"}))

	for name, overrides := range map[string]fields{
		"refund without a payment":   {"kind": "refund"},
		"deposit that was not taken": {"kind": "deposit_applied"},
		"largest amount in cash":     {"amountPaise": 100_00_00_000_00, "mode": "cash"},
		"one paisa":                  {"amountPaise": 1},
		"future date":                {"paidOn": "2030-01-01"},
	} {
		assert.Equal(t, "200", f.Owner.Push(synctest.BuildPayment(f.booking).With(overrides)).GetOutcome(), name)
	}
}

func TestPaymentRestoresDeletedBookingAsRefundDue(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.booking.Delete())
	f.Owner.Save(f.Customer.Delete())

	f.AddMember(api.RoleAccountant).Save(synctest.BuildPayment(f.booking))

	assert.Equal(t, "cancelled", f.Owner.Find(f.booking)["status"])
	assert.EqualValues(t, -50_000_00, f.getBalance().BalancePaise)
}

func TestPaymentForChildRestoresDeletedWedding(t *testing.T) {
	f := newFixture(t)
	child := f.addFunction(f.Venue, "2026-12-11", 40_000)
	f.Owner.Save(f.booking.Delete())

	f.Owner.Save(synctest.BuildPayment(child))

	assert.EqualValues(t, -50_000_00, f.getBalance().BalancePaise)
}

func TestBookingWithVoidedPaymentCannotBeDeleted(t *testing.T) {
	f := newFixture(t)
	f.savePayment(voidFields)

	assert.Equal(t, "409 record_in_use", f.Owner.Push(f.booking.Delete()).GetOutcome())
}

func TestPaymentAllowsNoChangeOtherThanVoid(t *testing.T) {
	f := newFixture(t)
	unvoided := f.Owner.Save(synctest.BuildPayment(f.booking))
	voided := f.Owner.Save(synctest.BuildPayment(f.booking).With(voidFields))

	for name, change := range map[string]synctest.Change{
		"edit":                  unvoided.Update(fields{"amountPaise": 1}),
		"edit along with void":  unvoided.Update(voidFields).With(fields{"amountPaise": 1}),
		"delete":                unvoided.Delete(),
		"void without a reason": unvoided.Update(fields{"voidedAt": apitest.StartTime}),
		"undo of a void":        voided.Update(fields{"voidedAt": nil, "voidReason": ""}),
	} {
		assert.Contains(t, f.Owner.Push(change).GetOutcome(), "422 invalid_field", name)
	}
}

func TestSecondVoidKeepsFirstReason(t *testing.T) {
	f := newFixture(t)
	payment := f.Owner.Save(synctest.BuildPayment(f.booking))
	f.Owner.Save(payment.Update(voidFields))

	f.Owner.Save(payment.Update(voidFields).With(fields{"voidReason": "Cheque bounced"}))

	assert.Equal(t, "Entered twice", f.Owner.Find(payment)["voidReason"])
}

func TestPaymentNeedsPermissionAndVenue(t *testing.T) {
	f := newFixture(t)
	payment := f.Owner.Save(synctest.BuildPayment(f.booking))

	for _, member := range []*synctest.Device{f.AddMember(api.RoleFrontdesk), f.AddMember(api.RoleAccountant, f.AddVenue())} {
		assert.Equal(t, "403 forbidden", member.Push(synctest.BuildPayment(f.booking)).GetOutcome())
		assert.Equal(t, "403 forbidden", member.Push(payment.Update(voidFields)).GetOutcome())
	}
}

func TestBlockTakesNoPayment(t *testing.T) {
	f := newFixture(t)
	block := f.Owner.Save(f.BuildBooking().With(fields{"date": "2027-01-01", "isBlock": true, "customerId": nil}))

	assert.Equal(t, "422 invalid_field bookingId", f.Owner.Push(synctest.BuildPayment(block)).GetOutcome())
}
