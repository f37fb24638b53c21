package billing_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

type invoiceTotals struct{ taxable, cgst, sgst, igst, grandTotal int64 }

func getTotals(invoice api.Invoice) invoiceTotals {
	return invoiceTotals{invoice.TaxableTotal, invoice.Cgst, invoice.Sgst, invoice.Igst, invoice.GrandTotal}
}

var (
	intraStateTotals = invoiceTotals{taxable: 1_00_000_00, cgst: 9_000_00, sgst: 9_000_00, grandTotal: 1_18_000_00}
	interStateTotals = invoiceTotals{taxable: 1_00_000_00, igst: 18_000_00, grandTotal: 1_18_000_00}
)

func TestInvoiceTaxFollowsPlaceOfSupply(t *testing.T) {
	cases := map[string]struct {
		venue         fields
		customerState string
		placeOfSupply *string
		expected      invoiceTotals
	}{
		"customer in the venue's state": {fields{"chargesGst": true}, "27", nil, intraStateTotals},
		"customer in another state":     {fields{"chargesGst": true}, "29", nil, interStateTotals},
		"venue's state chosen":          {fields{"chargesGst": true}, "29", new("27"), intraStateTotals},
		"venue's state by default":      {fields{"usesOwnPlaceOfSupply": true}, "29", nil, intraStateTotals},
		"venue without GST":             {fields{"chargesGst": false}, "27", nil, invoiceTotals{taxable: 1_00_000_00, grandTotal: 1_00_000_00}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.Owner.Save(f.Record.Update(testCase.venue), f.Customer.Update(fields{"stateCode": testCase.customerState}))

			response := f.Owner.Post("/invoices", api.InvoiceRequest{ID: uuid.New(), BookingID: f.booking.ID, PlaceOfSupply: testCase.placeOfSupply})

			require.Equal(t, http.StatusCreated, response.Status)
			assert.Equal(t, testCase.expected, getTotals(apitest.Decode[api.Invoice](response)))
		})
	}
}

func TestConcurrentRequestsIssueOneInvoiceForOneBooking(t *testing.T) {
	f := newFixture(t)

	actual := make([]string, 3)
	var group sync.WaitGroup
	for index := range actual {
		group.Go(func() { actual[index] = getOutcome(f.postInvoice(f.booking)) })
	}
	group.Wait()

	assert.ElementsMatch(t, []string{"201", "409 invoice_exists", "409 invoice_exists"}, actual)
}

func TestSecondInvoiceNamesIssuedOne(t *testing.T) {
	f := newFixture(t)
	issued := f.issueInvoice(f.booking)

	actual := f.postInvoice(f.booking).GetError().ConflictingID

	assert.Equal(t, new(issued.ID.String()), actual)
}

func TestRepeatedIDReturnsSnapshotThatLaterEditsDoNotChange(t *testing.T) {
	f := newFixture(t)
	request := api.InvoiceRequest{ID: uuid.New(), BookingID: f.booking.ID, ExpectedGrandTotal: new(int64(1_18_000_00))}
	expected := f.Owner.Post("/invoices", request).RequireSuccess()
	f.Owner.Save(f.Record.Update(fields{"name": "Renamed"}), f.Customer.Update(fields{"name": "Renamed"}), f.line.Update(fields{"qty": 2}))

	actual := f.Owner.Post("/invoices", request)

	assert.JSONEq(t, string(expected.Body), string(actual.Body))
}

func TestChangedTotalIsRefusedAndUsesNoNumber(t *testing.T) {
	f := newFixture(t)

	response := f.Owner.Post("/invoices", api.InvoiceRequest{ID: uuid.New(), BookingID: f.booking.ID, ExpectedGrandTotal: new(int64(1))})

	assert.Equal(t, "409 total_changed", getOutcome(response))
	assert.Equal(t, "HALL/26-27/0001", f.issueInvoice(f.booking).Number)
}

func TestBookingWithoutItemsCannotBeInvoiced(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.line.Delete())

	assert.Equal(t, "422 invoice_empty", getOutcome(f.postInvoice(f.booking)))
}

func TestVoidingAgainKeepsFirstReason(t *testing.T) {
	f := newFixture(t)
	invoice := f.issueInvoice(f.booking)
	f.postVoid(invoice, "Wrong name").RequireSuccess()

	actual := apitest.Decode[api.Invoice](f.postVoid(invoice, "Other reason").RequireSuccess())

	assert.Equal(t, api.InvoiceStatusVoid, actual.Status)
	assert.Equal(t, new("Wrong name"), actual.VoidReason)
}

func TestReissuedInvoiceBillsCurrentItems(t *testing.T) {
	f := newFixture(t)
	invoice := f.issueInvoice(f.booking)
	f.Owner.Save(f.line.Update(fields{"qty": 2}))
	f.postVoid(invoice, "Second session added").RequireSuccess()

	assert.EqualValues(t, 2_36_000_00, f.issueInvoice(f.booking).GrandTotal)
}

func TestCancellationInvoiceTotalsExactlyTheCharge(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.booking.Update(fields{"status": "cancelled", "cancellationChargePaise": 10_000_50}))

	invoice := f.issueInvoice(f.booking)

	assert.Equal(t, invoiceTotals{taxable: 8_475_00, cgst: 762_75, sgst: 762_75, grandTotal: 10_000_50}, getTotals(invoice))
	require.Len(t, invoice.Lines, 1)
	assert.Equal(t, api.ItemKindHall, invoice.Lines[0].Kind)
}

func TestInvoicedBookingCannotBeDeleted(t *testing.T) {
	f := newFixture(t)
	f.issueInvoice(f.booking)

	assert.Equal(t, "409 record_in_use", f.Owner.Push(f.booking.Delete()).GetOutcome())
}

func TestInvoiceRoutesRefuseMembersWithoutPermissionOrVenue(t *testing.T) {
	f := newFixture(t)
	invoice := f.issueInvoice(f.booking)
	requests := map[string]any{
		"/invoices": api.InvoiceRequest{ID: invoice.ID, BookingID: f.booking.ID},
		"/invoices/" + invoice.ID.String() + "/void": api.VoidRequest{Reason: "Wrong name"},
		"/credit-notes": api.CreditNoteRequest{ID: uuid.New(), InvoiceID: invoice.ID, AmountPaise: 100, Reason: "Power cut"},
	}
	frontDesk, otherVenueManager := f.AddMember(api.RoleFrontdesk), f.AddMember(api.RoleManager, f.AddVenue())
	otherOwner := synctest.AddAccount(t, f.Server).Owner

	for path, body := range requests {
		assert.Equal(t, "403 forbidden", getOutcome(frontDesk.Post(path, body)), path)
		assert.Equal(t, "403 forbidden", getOutcome(otherVenueManager.Post(path, body)), path)
		assert.Equal(t, "404 not_found", getOutcome(otherOwner.Post(path, body)), path)
	}
}

func TestInvoiceUsesVenueNameWithoutLegalName(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Record.Update(fields{"name": "Lotus Hall", "legalName": ""}))

	actual := f.issueInvoice(f.booking)

	assert.Equal(t, "Lotus Hall", actual.Supplier.LegalName)
}
