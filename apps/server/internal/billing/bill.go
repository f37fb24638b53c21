// Package billing holds the rules of payments, invoices and credit notes.
package billing

import (
	"cmp"
	"slices"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/tax"
)

const (
	hallSac                 = "997212"
	cancellationDescription = "Cancellation charge"
)

// Bill holds the records that decide what a booking, with all of its functions, owes.
type Bill struct {
	// Booking is the parent booking.
	Booking  *model.Booking
	Venue    *model.Venue
	Customer *model.Customer
	// Functions holds the parent and its children, without the cancelled ones.
	Functions []*model.Booking
	// LineItems holds the items of Functions in creation order.
	LineItems []*model.LineItem
	// Invoice is the issued invoice, or nil.
	Invoice     *model.Invoice
	CreditNotes []*model.CreditNote
	// Payments includes voided ones.
	Payments []*model.Payment
}

// IsCancelled reports whether every function is cancelled.
func (b *Bill) IsCancelled() bool {
	return len(b.Functions) == 0
}

func (b *Bill) getDefaultPlaceOfSupply() string {
	if b.Venue.UsesOwnPlaceOfSupply {
		return b.Venue.StateCode
	}
	return b.Customer.StateCode
}

// calculateDraft returns the lines and totals that an invoice would have now.
func (b *Bill) calculateDraft(placeOfSupply string) ([]api.InvoiceLine, tax.Totals, error) {
	isInterState := placeOfSupply != b.Venue.StateCode
	if b.IsCancelled() {
		lines, totals := b.calculateCancellationDraft(isInterState)
		return lines, totals, nil
	}

	taxLines := make([]tax.Line, len(b.LineItems))
	for index, item := range b.LineItems {
		taxLines[index] = tax.Line{Qty: item.Qty, UnitPaise: item.UnitPaise, GstRatePct: b.getChargedRate(item.GstRatePct)}
	}
	totals, err := tax.CalculateTotals(taxLines, b.Booking.DiscountPaise, isInterState)
	if err != nil {
		return nil, tax.Totals{}, apperror.New(api.ErrorCodeLimitExceeded, "booking %s: %v", b.Booking.ID, err)
	}
	lines := make([]api.InvoiceLine, len(b.LineItems))
	for index, item := range b.LineItems {
		lines[index] = buildInvoiceLine(item, totals.Lines[index])
	}
	return lines, totals, nil
}

// calculateCancellationDraft bills the cancellation charge, which includes its tax, like hall rent.
func (b *Bill) calculateCancellationDraft(isInterState bool) ([]api.InvoiceLine, tax.Totals) {
	chargePaise := b.Booking.CancellationChargePaise
	if chargePaise == 0 {
		return nil, tax.Totals{}
	}
	hallDefault := GetHallTaxDefault(b.Venue)
	split := tax.SplitInclusive(chargePaise, b.getChargedRate(hallDefault.GstRatePct), isInterState)
	lineTotal := tax.LineTotal{GrossPaise: split.TaxablePaise, RateAmounts: split}
	line := buildInvoiceLine(&model.LineItem{
		BookingID: b.Booking.ID, Kind: api.ItemKindHall, Description: cancellationDescription,
		HsnSac: hallDefault.HsnSac, Qty: 1, UnitPaise: split.TaxablePaise,
	}, lineTotal)
	return []api.InvoiceLine{line}, tax.Totals{Amounts: split.Amounts, GrandTotal: chargePaise}
}

// GetHallTaxDefault returns the rate and SAC with which venue bills hall rent.
func GetHallTaxDefault(venue *model.Venue) api.TaxDefault {
	for _, taxDefault := range venue.TaxDefaults {
		if taxDefault.Kind == api.ItemKindHall {
			return taxDefault
		}
	}
	return api.TaxDefault{Kind: api.ItemKindHall, GstRatePct: tax.StandardRatePct, HsnSac: hallSac}
}

func (b *Bill) getChargedRate(ratePct float64) float64 {
	if b.Venue.ChargesGst {
		return ratePct
	}
	return 0
}

// listFunctionsByDate returns the functions that an invoice names: for a cancelled bill, the parent.
func (b *Bill) listFunctionsByDate() []*model.Booking {
	if b.IsCancelled() {
		return []*model.Booking{b.Booking}
	}
	return slices.SortedStableFunc(slices.Values(b.Functions), func(left, right *model.Booking) int {
		return cmp.Compare(left.Date, right.Date)
	})
}

func buildInvoiceLine(item *model.LineItem, total tax.LineTotal) api.InvoiceLine {
	return api.InvoiceLine{
		BookingID: item.BookingID, Kind: item.Kind, Description: item.Description, HsnSac: item.HsnSac,
		Qty: item.Qty, UnitPaise: item.UnitPaise, GstRatePct: total.GstRatePct,
		GrossPaise: total.GrossPaise, DiscountPaise: total.DiscountPaise,
		TaxablePaise: total.TaxablePaise, Cgst: total.Cgst, Sgst: total.Sgst, Igst: total.Igst,
	}
}
