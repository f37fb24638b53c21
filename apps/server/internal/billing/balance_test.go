package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/billing"
	"toran/server/internal/model"
)

func TestAdvanceReducesBalance(t *testing.T) {
	f := newFixture(t)

	f.savePayment(fields{"amountPaise": 59_000_00})

	assert.Equal(t, billing.Balance{TotalPaise: 1_18_000_00, PaidPaise: 59_000_00, BalancePaise: 59_000_00}, f.getBalance())
}

func TestBalanceLeavesOutVoidedPayment(t *testing.T) {
	f := newFixture(t)

	f.savePayment(voidFields)

	assert.EqualValues(t, 1_18_000_00, f.getBalance().BalancePaise)
}

func TestDepositReducesBalanceOnlyAsFarAsApplied(t *testing.T) {
	f := newFixture(t)

	f.savePayment(fields{"kind": "deposit", "amountPaise": 50_000_00})
	f.savePayment(fields{"kind": "deposit_applied", "amountPaise": 18_000_00})

	expected := billing.Balance{TotalPaise: 1_18_000_00, PaidPaise: 18_000_00, BalancePaise: 1_00_000_00, DepositHeldPaise: 32_000_00}
	assert.Equal(t, expected, f.getBalance())
}

func TestBalanceFollowsIssuedInvoiceLessCreditNotes(t *testing.T) {
	f := newFixture(t)
	f.postCreditNote(f.issueInvoice(f.booking), 18_000_00).RequireSuccess()

	f.Owner.Save(f.line.Update(fields{"qty": 2}))

	assert.Equal(t, billing.Balance{TotalPaise: 1_18_000_00, CreditedPaise: 18_000_00, BalancePaise: 1_00_000_00}, f.getBalance())
}

func TestCancelledBookingOwesOnlyItsCharge(t *testing.T) {
	f := newFixture(t)
	f.savePayment(fields{"amountPaise": 50_000_00})
	f.postCreditNote(f.issueInvoice(f.booking), 1_08_000_00).RequireSuccess()

	f.Owner.Save(f.booking.Update(fields{"status": "cancelled", "cancellationChargePaise": 10_000_00}))

	assert.Equal(t, billing.Balance{TotalPaise: 10_000_00, PaidPaise: 50_000_00, BalancePaise: -40_000_00}, f.getBalance())
}

func TestListDues(t *testing.T) {
	plan := []api.Instalment{{DueOn: "2026-11-02", AmountPaise: 250}, {DueOn: "2026-11-20", AmountPaise: 500}, {DueOn: "2026-12-12", AmountPaise: 250}}
	cases := map[string]struct {
		instalments []api.Instalment
		balance     billing.Balance
		expected    []billing.Due
	}{
		"without instalments the balance is due on the event date": {
			nil, billing.Balance{TotalPaise: 1000, PaidPaise: 300}, []billing.Due{{DueOn: "2026-12-12", OutstandingPaise: 700}},
		},
		"payments cover instalments in order and the last takes the rest": {
			plan, billing.Balance{TotalPaise: 1200, PaidPaise: 300},
			[]billing.Due{{DueOn: "2026-11-20", OutstandingPaise: 450}, {DueOn: "2026-12-12", OutstandingPaise: 450}},
		},
		"a credit note shortens the plan": {
			plan, billing.Balance{TotalPaise: 1000, CreditedPaise: 400, PaidPaise: 250}, []billing.Due{{DueOn: "2026-11-20", OutstandingPaise: 350}},
		},
		"an overpaid bill has no dues": {plan, billing.Balance{TotalPaise: 1000, PaidPaise: 1100}, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			booking := &model.Booking{Date: "2026-12-12", Instalments: testCase.instalments}
			bill := &billing.Bill{Booking: booking, Functions: []*model.Booking{booking}}

			assert.Equal(t, testCase.expected, bill.ListDues(testCase.balance))
		})
	}
}

func TestPushCannotSetOpeningTotal(t *testing.T) {
	f := newFixture(t)

	actual := f.Owner.Push(f.booking.Update(fields{"openingTotalPaise": 1_00_000_00}))

	assert.Equal(t, "422 invalid_field openingTotalPaise", actual.GetOutcome())
}
