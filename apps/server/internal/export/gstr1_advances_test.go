package export_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
)

func TestAdvanceIsReportedWithoutTaxAndAdjustedInMonthOfInvoice(t *testing.T) {
	f := newFixture(t)
	booking := f.addBooking(hallLine)
	f.savePayment(booking, api.PaymentKindPayment, 59_000_00, "2026-11-02")
	f.advanceToDecember()
	f.savePayment(booking, api.PaymentKindPayment, 11_800_00, "2026-12-01")
	f.issueInvoice(booking)

	expected := []string{"27-Maharashtra||18|50000.00|0"}
	assert.Equal(t, expected, f.downloadReturn(november).listReturnRows("at"))
	assert.Equal(t, expected, f.downloadReturn(december).listReturnRows("atadj"))
	assert.Empty(t, f.downloadReturn(december).listReturnRows("at"))
}

func TestPaymentAfterMonthOfInvoiceIsNoAdvance(t *testing.T) {
	f := newFixture(t)
	booking := f.addBooking(hallLine)
	f.savePayment(booking, api.PaymentKindPayment, 59_000_00, "2026-11-02")
	f.issueInvoice(booking)
	f.savePayment(booking, api.PaymentKindPayment, 59_000_00, "2026-12-05")

	actual := f.downloadReturn(december)

	assert.Empty(t, actual.listReturnRows("at"))
	assert.Empty(t, actual.listReturnRows("atadj"))
}

func TestRefundAdjustsEarlierAdvance(t *testing.T) {
	f := newFixture(t)
	booking := f.addBooking(hallLine)
	f.savePayment(booking, api.PaymentKindPayment, 59_000_00, "2026-11-02")
	f.savePayment(booking, api.PaymentKindRefund, 23_600_00, "2026-12-05")

	assert.Equal(t, []string{"27-Maharashtra||18|20000.00|0"}, f.downloadReturn(december).listReturnRows("atadj"))
}
