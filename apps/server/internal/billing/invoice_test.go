package billing_test

import (
	"fmt"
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

func TestInvoiceSequenceRestartsAtIndianMidnightOnFirstApril(t *testing.T) {
	f := newFixture(t)
	f.issueInvoice(f.booking)

	f.setTime("2027-03-31T18:29:59Z")
	lastOfYear := f.issueInvoice(f.addBooking(1))
	f.setTime("2027-03-31T18:30:00Z")
	firstOfYear := f.issueInvoice(f.addBooking(2))

	assert.Equal(t, []string{"HALL/26-27/0002", "HALL/27-28/0001"}, []string{lastOfYear.Number, firstOfYear.Number})
}

func TestConcurrentInvoicesAfterVoidGetConsecutiveNewNumbers(t *testing.T) {
	f := newFixture(t)
	f.postVoid(f.issueInvoice(f.booking), "Wrong name").RequireSuccess()
	var bookings []synctest.Change
	var expected []string
	for day := 1; day <= 20; day++ {
		bookings = append(bookings, f.addBooking(day))
		expected = append(expected, fmt.Sprintf("HALL/26-27/%04d", day+1))
	}

	actual := make([]string, len(bookings))
	var group sync.WaitGroup
	for index, booking := range bookings {
		group.Go(func() { actual[index] = f.issueInvoice(booking).Number })
	}
	group.Wait()

	assert.ElementsMatch(t, expected, actual)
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

func TestInvoiceContinuesFromRaisedSequence(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Record.Update(fields{"nextInvoiceSeq": 42}))

	assert.Equal(t, "HALL/26-27/0042", f.issueInvoice(f.booking).Number)
}

func TestSequenceRaisedOfflineInMarchLeavesNewFinancialYearWithoutGap(t *testing.T) {
	for name, testCase := range map[string]struct {
		invoiceCount int
		expected     string
	}{
		"before the year's first invoice": {0, "HALL/27-28/0001"},
		"after it":                        {1, "HALL/27-28/0002"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.setTime("2027-04-02T04:30:00Z")
			for range testCase.invoiceCount {
				f.issueInvoice(f.addBooking(1))
			}
			raise := synctest.NewMutation(f.Server.Clock.Now().AddDate(0, 0, -3), f.Record.Update(fields{"nextInvoiceSeq": 420}))

			require.Nil(t, f.Owner.PushMutations(raise).Error)

			assert.Equal(t, testCase.expected, f.issueInvoice(f.booking).Number)
		})
	}
}

func TestInvoiceNumberAboveSixteenCharactersIsRefusedUntilPrefixIsShortened(t *testing.T) {
	f := newFixture(t)
	f.Owner.Save(f.Record.Update(fields{"invoicePrefix": "LOTUS", "nextInvoiceSeq": 9999}))
	f.issueInvoice(f.addBooking(1))

	assert.Equal(t, "422 limit_exceeded", getOutcome(f.postInvoice(f.booking)))
	f.Owner.Save(f.Record.Update(fields{"invoicePrefix": "LOT"}))
	assert.Equal(t, "LOT/26-27/10000", f.issueInvoice(f.booking).Number)
}

func TestPrefixOfAnInvoiceNeverPassesToAnotherVenue(t *testing.T) {
	f := newFixture(t)
	f.issueInvoice(f.booking)
	f.Owner.Save(f.Record.Update(fields{"invoicePrefix": "NEW"}))

	result := f.Owner.Push(f.AddVenue().Record.Update(fields{"invoicePrefix": "HALL"}))

	assert.Equal(t, "409 prefix_taken invoicePrefix", result.GetOutcome())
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
