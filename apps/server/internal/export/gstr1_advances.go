package export

import (
	"github.com/google/uuid"

	"toran/server/internal/billing"
	"toran/server/internal/model"
	"toran/server/internal/tax"
)

type advanceKey struct {
	bookingID     uuid.UUID
	placeOfSupply string
	ratePct       float64
}

// addAdvances reports the tax that falls due before an invoice, and its later adjustment. An
// advance is adjusted in the month of its booking's invoice, or of its refund.
func (r *gstr1) addAdvances(month *taxMonth) {
	earlierPaise, currentPaise := sumAdvances(month.earlierPayments), sumAdvances(month.payments)
	add := func(sheetName string, key advanceKey, taxablePaise int64) {
		r.addToSummary(summaryKey{sheetName, key.placeOfSupply, key.ratePct}, tax.Amounts{TaxablePaise: max(taxablePaise, 0)})
	}
	for key, taxablePaise := range earlierPaise {
		switch invoicedAt := month.bookings[key.bookingID].InvoicedAt; {
		case invoicedAt == nil || !invoicedAt.Before(month.end):
			add(sheetAdvanceAdjusted, key, min(taxablePaise, -currentPaise[key]))
		case !invoicedAt.Before(month.start):
			add(sheetAdvanceAdjusted, key, taxablePaise)
		}
	}
	for key, taxablePaise := range currentPaise {
		if invoicedAt := month.bookings[key.bookingID].InvoicedAt; invoicedAt == nil || !invoicedAt.Before(month.end) {
			add(sheetAdvanceReceived, key, taxablePaise)
		}
	}
}

// sumAdvances returns the taxable value of receipts less refunds.
func sumAdvances(payments []*model.Payment) map[advanceKey]int64 {
	sums := map[advanceKey]int64{}
	for _, payment := range payments {
		if payment.VoidedAt != nil {
			continue
		}
		for _, rate := range payment.Taxes {
			sums[advanceKey{payment.BookingID, payment.PlaceOfSupply, rate.GstRatePct}] += getSign(payment) * rate.TaxablePaise
		}
	}
	return sums
}

func getSign(payment *model.Payment) int64 {
	if billing.IsRefund(payment) {
		return -1
	}
	return 1
}
