package billing

import (
	"context"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
	"toran/server/internal/tax"
)

// IssueCreditNote reduces an issued invoice by a tax-inclusive amount. A repeated request.ID
// returns the stored note.
func IssueCreditNote(ctx context.Context, engine *sync.Engine, actor access.Actor, request api.CreditNoteRequest) (*model.CreditNote, error) {
	return writeDocument(ctx, engine, actor, func(tx *sync.Tx) (*model.CreditNote, error) {
		note, err := sync.Find[model.CreditNote](tx, request.ID)
		if err != nil {
			return nil, err
		}
		if note != nil {
			return note, requireBookingVenue(tx, note.BookingID)
		}
		return createCreditNote(tx, request)
	})
}

func createCreditNote(tx *sync.Tx, request api.CreditNoteRequest) (*model.CreditNote, error) {
	invoice, earlierNotes, err := loadInvoice(tx, request.InvoiceID)
	if err != nil {
		return nil, err
	}
	if invoice.Status == api.InvoiceStatusVoid {
		return nil, apperror.New(api.ErrorCodeInvoiceVoid, "invoice %s is void", invoice.Number)
	}
	if remainingPaise := invoice.GrandTotal - sumCreditNotes(earlierNotes); request.AmountPaise > remainingPaise {
		return nil, apperror.New(api.ErrorCodeAmountExceeded, "amountPaise (%d) must not exceed the uncredited %d of invoice %s",
			request.AmountPaise, remainingPaise, invoice.Number).WithField("amountPaise")
	}
	if err := validateReason(request.Reason); err != nil {
		return nil, err
	}
	issuer, err := sync.Get[model.Venue](tx, invoice.VenueID)
	if err != nil {
		return nil, err
	}

	note := &model.CreditNote{
		Synced: model.Synced{ID: request.ID}, InvoiceID: invoice.ID, BookingID: invoice.BookingID, VenueID: invoice.VenueID,
		IssuedAt: tx.Now, Reason: request.Reason, AmountPaise: request.AmountPaise,
		Taxes: splitCredit(request.AmountPaise, invoice, earlierNotes),
	}
	if note.Number, err = allocateSeriesNumber(tx, issuer, creditNoteLetter, tx.Now); err != nil {
		return nil, err
	}
	sync.Save(tx, note)
	return note, nil
}

// splitCredit splits amountPaise over what earlierNotes have left of each of the invoice's rates.
func splitCredit(amountPaise int64, invoice *model.Invoice, earlierNotes []*model.CreditNote) []api.RateTax {
	if !invoice.Supplier.ChargesGst {
		return []api.RateTax{}
	}
	basis := ListLineRates(invoice.Lines)
	for _, note := range earlierNotes {
		basis = tax.Subtract(basis, DecodeTaxes(note.Taxes))
	}
	return encodeTaxes(tax.SplitOverRates(amountPaise, basis, invoice.PlaceOfSupply != invoice.Supplier.StateCode))
}
