package billing_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/billing"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

type fields = synctest.Fields

// fixture is a venue with the prefix HALL, and a booking of ₹1,00,000 at 18%.
type fixture struct {
	*synctest.Account
	t             *testing.T
	booking, line synctest.Change
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{Account: synctest.NewAccount(t), t: t}
	f.booking = f.BuildBooking()
	f.line = synctest.BuildLineItem(f.booking)
	f.Owner.Save(f.Record.Update(fields{"invoicePrefix": "HALL"}), f.booking, f.line)
	return f
}

// addBooking saves a booking like the fixture's, on a day of January 2027.
func (f *fixture) addBooking(day int) synctest.Change {
	booking := f.BuildBooking().With(fields{"date": fmt.Sprintf("2027-01-%02d", day)})
	return f.Owner.Save(booking, synctest.BuildLineItem(booking))
}

// setTime moves the clock forward. It uses the owner's session on the way, which keeps it from expiring.
func (f *fixture) setTime(timestamp string) {
	instant, err := time.Parse(time.RFC3339, timestamp)
	require.NoError(f.t, err)
	f.Server.Clock.Set(instant.AddDate(0, 0, -80))
	f.Owner.Pull()
	f.Server.Clock.Set(instant)
}

func (f *fixture) postInvoice(booking synctest.Change) apitest.Response {
	return f.Owner.Post("/invoices", api.InvoiceRequest{ID: uuid.New(), BookingID: booking.ID})
}

func (f *fixture) issueInvoice(booking synctest.Change) api.Invoice {
	return apitest.Decode[api.Invoice](f.postInvoice(booking).RequireSuccess())
}

func (f *fixture) postVoid(invoice api.Invoice, reason string) apitest.Response {
	return f.Owner.Post("/invoices/"+invoice.ID.String()+"/void", api.VoidRequest{Reason: reason})
}

func (f *fixture) postCreditNote(invoice api.Invoice, amountPaise int64) apitest.Response {
	return f.Owner.Post("/credit-notes", api.CreditNoteRequest{ID: uuid.New(), InvoiceID: invoice.ID, AmountPaise: amountPaise, Reason: "Power cut"})
}

// savePayment pushes a payment for the fixture's booking, and returns it as the server stored it.
func (f *fixture) savePayment(overrides fields) api.Payment {
	change := f.Owner.Save(synctest.BuildPayment(f.booking).With(overrides))
	page := apitest.Decode[api.PullPage](f.Owner.Get("/sync").RequireSuccess())
	for _, payment := range *page.Records.Payment {
		if payment.ID == change.ID {
			return payment
		}
	}
	require.FailNow(f.t, "the pull lacks the payment")
	return api.Payment{}
}

func (f *fixture) getBill() *billing.Bill {
	bills, err := billing.ListBills(f.t.Context(), f.Server.DB, f.Owner.AccountID(), "2026-01-01")
	require.NoError(f.t, err)
	require.Len(f.t, bills, 1)
	return bills[0]
}

func (f *fixture) getBalance() billing.Balance {
	balance, err := f.getBill().CalculateBalance()
	require.NoError(f.t, err)
	return balance
}

// getOutcome returns a failure's status and code, such as "409 invoice_exists".
func getOutcome(response apitest.Response) string {
	return strings.TrimSpace(fmt.Sprintf("%d %s", response.Status, response.GetError().Code))
}

func buildTax(ratePct float64, taxablePaise, halfPaise int64) api.RateTax {
	return api.RateTax{GstRatePct: ratePct, TaxablePaise: taxablePaise, Cgst: halfPaise, Sgst: halfPaise}
}
