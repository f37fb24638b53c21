package billing_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/billing"
	"toran/server/internal/sync/synctest"
)

// saveLine advances the clock first, so that lines have the order of the calls.
func (f *fixture) saveLine(booking synctest.Change, kind api.ItemKind, qty, unitRupees, ratePct int) {
	f.Server.Clock.Advance(time.Second)
	f.Owner.Save(synctest.BuildLineItem(booking).With(fields{"kind": kind, "qty": qty, "unitPaise": unitRupees * 100, "gstRatePct": ratePct}))
}

func (f *fixture) addFunction(venue *synctest.Venue, date string, rentRupees int) synctest.Change {
	function := f.Owner.Save(venue.BuildChild(f.booking).With(fields{"date": date}))
	f.saveLine(function, api.ItemKindHall, 1, rentRupees, 18)
	return function
}

func TestWeddingOfFourFunctionsIsOneInvoiceThatItsPaymentsSettle(t *testing.T) {
	f := newFixture(t)
	f.saveLine(f.addFunction(f.AddVenue(), "2026-12-10", 40_000), api.ItemKindFood, 150, 600, 5)
	f.saveLine(f.addFunction(f.Venue, "2026-12-11", 1_00_000), api.ItemKindFood, 340, 900, 5)
	f.saveLine(f.booking, api.ItemKindFood, 410, 750, 5)
	f.saveLine(f.addFunction(f.AddVenue(), "2026-12-12", 2_00_000), api.ItemKindFood, 685, 1_100, 5)
	f.saveLine(f.booking, api.ItemKindDecoration, 1, 1_50_000, 18)
	f.saveLine(f.booking, api.ItemKindAddon, 1, 23_000, 18)
	for range 20 {
		f.saveLine(f.booking, api.ItemKindRoom, 3, 3_000, 5)
	}
	f.Owner.Save(f.booking.Update(fields{"discountPaise": 50_000_00}))
	f.savePayment(fields{"kind": "deposit", "amountPaise": 50_000_00})
	f.savePayment(fields{"kind": "deposit_refund", "amountPaise": 50_000_00})

	invoice := f.issueInvoice(f.booking)
	f.savePayment(fields{"amountPaise": invoice.GrandTotal})

	assert.EqualValues(t, 22_00_000_00, invoice.TaxableTotal)
	assert.Len(t, invoice.Events, 4)
	assert.Equal(t, billing.Balance{TotalPaise: 23_87_919_00, PaidPaise: 23_87_919_00}, f.getBalance())
}

func TestInvoiceListsLinesInCreationOrderAcrossFunctions(t *testing.T) {
	f := newFixture(t)
	child := f.BuildChild(f.booking)
	f.Owner.Save(child, synctest.BuildLineItem(child).With(fields{"qty": 2}), synctest.BuildLineItem(f.booking).With(fields{"qty": 3}))
	f.saveLine(child, api.ItemKindFood, 4, 600, 5)
	f.Owner.Save(f.line.Delete())

	var actual []float64
	for _, line := range f.issueInvoice(f.booking).Lines {
		actual = append(actual, line.Qty)
	}

	assert.Equal(t, []float64{2, 3, 4}, actual)
}

func TestInvoiceCoversChildWhenParentFunctionIsCancelled(t *testing.T) {
	f := newFixture(t)
	child := f.addFunction(f.Venue, "2026-12-11", 40_000)
	f.Owner.Save(f.booking.Update(fields{"status": "cancelled"}))

	invoice := f.issueInvoice(child)

	assert.Equal(t, f.booking.ID, invoice.BookingID)
	assert.EqualValues(t, 47_200_00, invoice.GrandTotal)
}

func TestPaymentForChildIsStoredOnParent(t *testing.T) {
	f := newFixture(t)
	child := f.addFunction(f.AddVenue(), "2026-12-11", 40_000)

	actual := f.savePayment(fields{"bookingId": child.ID})

	assert.Equal(t, f.booking.ID, actual.BookingID)
}

func TestMemberOfOnlyChildVenueCannotInvoiceOrSeeWeddingMoney(t *testing.T) {
	f := newFixture(t)
	childVenue := f.AddVenue()
	child := f.addFunction(childVenue, "2026-12-11", 40_000)
	f.savePayment(fields{})
	manager := f.AddMember(api.RoleManager, childVenue)

	response := manager.Post("/invoices", api.InvoiceRequest{ID: uuid.New(), BookingID: child.ID})

	require.Equal(t, "403 forbidden", getOutcome(response))
	assert.NotContains(t, manager.Pull(), "payment")
}
