package billing_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/apitest"
)

func TestCreditNoteIsNumberedAndSplitOverInvoiceRates(t *testing.T) {
	f := newFixture(t)
	f.saveLine(f.booking, api.ItemKindFood, 200, 1_000, 5)

	actual := apitest.Decode[api.CreditNote](f.postCreditNote(f.issueInvoice(f.booking), 32_800_00).RequireSuccess())

	assert.Equal(t, "HALL/C2627/0001", actual.Number)
	assert.Equal(t, []api.RateTax{buildTax(18, 10_000_00, 900_00), buildTax(5, 20_000_00, 500_00)}, actual.Taxes)
}

func TestRepeatedCreditNoteIDReturnsSameNote(t *testing.T) {
	f := newFixture(t)
	request := api.CreditNoteRequest{ID: uuid.New(), InvoiceID: f.issueInvoice(f.booking).ID, AmountPaise: 1_18_000_00, Reason: "Called off"}
	expected := f.Owner.Post("/credit-notes", request).RequireSuccess()

	actual := f.Owner.Post("/credit-notes", request)

	assert.JSONEq(t, string(expected.Body), string(actual.Body))
}

func TestCreditNotesCannotExceedInvoiceTotal(t *testing.T) {
	f := newFixture(t)
	invoice := f.issueInvoice(f.booking)
	f.postCreditNote(invoice, 1_00_000_00).RequireSuccess()

	assert.Equal(t, "422 amount_exceeded", getOutcome(f.postCreditNote(invoice, 18_000_01)))
}

func TestVoidInvoiceTakesNoCreditNote(t *testing.T) {
	f := newFixture(t)
	invoice := f.issueInvoice(f.booking)
	f.postVoid(invoice, "Wrong name").RequireSuccess()

	assert.Equal(t, "409 invoice_void", getOutcome(f.postCreditNote(invoice, 100)))
}

func TestCreditedInvoiceCannotBeVoided(t *testing.T) {
	f := newFixture(t)
	invoice := f.issueInvoice(f.booking)
	f.postCreditNote(invoice, 100).RequireSuccess()

	assert.Equal(t, "409 invoice_credited", getOutcome(f.postVoid(invoice, "Wrong name")))
}
