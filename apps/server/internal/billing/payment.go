package billing

import (
	"cmp"
	"slices"
	"strings"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/clock"
	"toran/server/internal/model"
	"toran/server/internal/sync"
	"toran/server/internal/tax"
)

func applyPayment(tx *sync.Tx, change sync.Change[model.Payment]) error {
	switch {
	case change.IsCreate():
		return recordPayment(tx, change.Record)
	case change.IsUpdate() && change.HasOnly("voidedAt", "voidReason"):
		return voidPayment(tx, change.Previous, change.Record)
	default:
		return apperror.New(api.ErrorCodeInvalidField, "a payment is never edited or deleted; set voidedAt and voidReason")
	}
}

// recordPayment accepts any amount and date: the money has changed hands, perhaps while offline.
func recordPayment(tx *sync.Tx, payment *model.Payment) error {
	bill, err := loadBill(tx, payment.BookingID)
	if err != nil {
		return err
	}
	if err := validateVoidFields(payment); err != nil {
		return err
	}
	paidOn, err := clock.ParseDate(string(payment.PaidOn))
	if err != nil {
		return err
	}
	letter := receiptLetter
	if IsRefund(payment) {
		letter = refundLetter
	}
	if payment.ReceiptNo, err = allocateSeriesNumber(tx, bill.Venue, letter, paidOn); err != nil {
		return err
	}

	payment.BookingID, payment.VenueID = bill.Booking.ID, bill.Venue.ID
	payment.CreatedAt, payment.CreatedBy = tx.Now, tx.Actor.MemberID
	payment.PlaceOfSupply = bill.getDefaultPlaceOfSupply()
	switch {
	case IsTaxedReceipt(payment):
		return splitReceipt(bill, payment)
	case payment.Kind == api.PaymentKindRefund:
		return splitRefund(tx, bill, payment)
	default:
		return nil
	}
}

// IsRefund reports whether the payment returns money to the customer.
func IsRefund(payment *model.Payment) bool {
	return payment.Kind == api.PaymentKindRefund || payment.Kind == api.PaymentKindDepositRefund
}

// IsTaxedReceipt reports whether the payment is consideration for the supply. A deposit is not,
// until it is applied.
func IsTaxedReceipt(payment *model.Payment) bool {
	return payment.Kind == api.PaymentKindPayment || payment.Kind == api.PaymentKindDepositApplied
}

// splitReceipt stores the tax that a receipt includes, at the rates of the invoice or its draft.
func splitReceipt(bill *Bill, payment *model.Payment) error {
	lines, _, err := bill.calculateDraft(payment.PlaceOfSupply)
	chargesGst, supplierState := bill.Venue.ChargesGst, bill.Venue.StateCode
	if invoice := bill.Invoice; invoice != nil && !bill.IsCancelled() {
		lines, err, payment.PlaceOfSupply = invoice.Lines, nil, invoice.PlaceOfSupply
		chargesGst, supplierState = invoice.Supplier.ChargesGst, invoice.Supplier.StateCode
	}
	if err != nil || !chargesGst {
		return err
	}
	isInterState := payment.PlaceOfSupply != supplierState
	payment.Taxes = encodeTaxes(tax.SplitOverRates(payment.AmountPaise, ListLineRates(lines), isInterState))
	return nil
}

// splitRefund reverses the tax that the booking's receipts collected and earlier refunds have left.
// Any amount beyond that, such as an imported advance, carries no tax.
func splitRefund(tx *sync.Tx, bill *Bill, refund *model.Payment) error {
	payments, err := sync.ListBy[model.Payment](tx, "bookingId", bill.Booking.ID)
	if err != nil {
		return err
	}
	slices.SortFunc(payments, func(left, right *model.Payment) int {
		return cmp.Or(left.CreatedAt.Compare(right.CreatedAt), cmp.Compare(left.ReceiptNo, right.ReceiptNo))
	})
	var collected, reversed []tax.RateAmounts
	for _, payment := range payments {
		switch {
		case payment.VoidedAt != nil || len(payment.Taxes) == 0:
		case IsRefund(payment):
			reversed = append(reversed, DecodeTaxes(payment.Taxes)...)
		default:
			collected = append(collected, DecodeTaxes(payment.Taxes)...)
			refund.PlaceOfSupply = payment.PlaceOfSupply
		}
	}
	isInterState := refund.PlaceOfSupply != bill.Venue.StateCode
	refund.Taxes = encodeTaxes(tax.SplitRefund(refund.AmountPaise, tax.Subtract(collected, reversed), isInterState))
	return nil
}

func voidPayment(tx *sync.Tx, previous, payment *model.Payment) error {
	if err := requireBookingVenue(tx, payment.BookingID); err != nil {
		return err
	}
	if payment.VoidedAt == nil {
		return apperror.NewInvalidField("voidedAt", "voidedAt is required: a void cannot be undone")
	}
	// Two phones may void one payment. The first void stands.
	if previous.VoidedAt != nil {
		payment.VoidedAt, payment.VoidReason = previous.VoidedAt, previous.VoidReason
	}
	return validateVoidFields(payment)
}

func validateVoidFields(payment *model.Payment) error {
	if (payment.VoidedAt == nil) != (strings.TrimSpace(payment.VoidReason) == "") {
		return apperror.NewInvalidField("voidReason", "voidedAt and voidReason must be set together")
	}
	return nil
}
