package billing

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// IssueInvoice numbers and stores a snapshot of a booking with all of its functions. A repeated
// request.ID returns the stored invoice.
func IssueInvoice(ctx context.Context, engine *sync.Engine, actor access.Actor, request api.InvoiceRequest) (*model.Invoice, error) {
	return writeDocument(ctx, engine, actor, func(tx *sync.Tx) (*model.Invoice, error) {
		invoice, err := sync.Find[model.Invoice](tx, request.ID)
		if err != nil {
			return nil, err
		}
		if invoice != nil {
			return invoice, requireBookingVenue(tx, invoice.BookingID)
		}
		return createInvoice(tx, request)
	})
}

// VoidInvoice marks an invoice void. Voiding it again changes nothing.
func VoidInvoice(ctx context.Context, engine *sync.Engine, actor access.Actor, id uuid.UUID, reason string) (*model.Invoice, error) {
	return writeDocument(ctx, engine, actor, func(tx *sync.Tx) (*model.Invoice, error) {
		invoice, notes, err := loadInvoice(tx, id)
		if err != nil || invoice.Status == api.InvoiceStatusVoid {
			return invoice, err
		}
		if len(notes) > 0 {
			return nil, apperror.New(api.ErrorCodeInvoiceCredited, "invoice %s has credit note %s", invoice.Number, notes[0].Number).
				WithConflictingID(notes[0].ID.String())
		}
		if err := validateReason(reason); err != nil {
			return nil, err
		}
		invoice.Status, invoice.VoidedAt, invoice.VoidReason = api.InvoiceStatusVoid, new(tx.Now), reason
		sync.Save(tx, invoice)
		return invoice, nil
	})
}

// writeDocument runs write in a transaction, for an actor who may issue invoices.
func writeDocument[Document any](
	ctx context.Context, engine *sync.Engine, actor access.Actor, write func(*sync.Tx) (*Document, error),
) (*Document, error) {
	if err := actor.Require(api.PermissionInvoiceIssue); err != nil {
		return nil, err
	}
	var document *Document
	err := engine.Write(ctx, actor, func(tx *sync.Tx) (err error) {
		document, err = write(tx)
		return err
	})
	if err != nil {
		return nil, err
	}
	return document, nil
}

func createInvoice(tx *sync.Tx, request api.InvoiceRequest) (*model.Invoice, error) {
	bill, err := loadBill(tx, request.BookingID)
	if err != nil {
		return nil, err
	}
	if bill.Invoice != nil {
		return nil, apperror.New(api.ErrorCodeInvoiceExists, "booking %s already has invoice %s", bill.Booking.ID, bill.Invoice.Number).
			WithConflictingID(bill.Invoice.ID.String())
	}
	placeOfSupply := bill.getDefaultPlaceOfSupply()
	if request.PlaceOfSupply != nil {
		placeOfSupply = *request.PlaceOfSupply
	}
	lines, totals, err := bill.calculateDraft(placeOfSupply)
	if err != nil {
		return nil, err
	}
	if len(lines) == 0 {
		return nil, apperror.New(api.ErrorCodeInvoiceEmpty, "booking %s has no line item or cancellation charge", bill.Booking.ID)
	}
	if expected := request.ExpectedGrandTotal; expected != nil && *expected != totals.GrandTotal {
		return nil, apperror.New(api.ErrorCodeTotalChanged, "grandTotal (%d) differs from expectedGrandTotal (%d)", totals.GrandTotal, *expected)
	}

	invoice := &model.Invoice{
		Synced: model.Synced{ID: request.ID}, BookingID: bill.Booking.ID, VenueID: bill.Venue.ID,
		IssuedAt: tx.Now, Status: api.InvoiceStatusIssued, PlaceOfSupply: placeOfSupply,
		Supplier: copySupplier(bill.Venue), Recipient: copyRecipient(bill.Customer), Lines: lines,
		DiscountPaise: totals.DiscountPaise, TaxableTotal: totals.TaxablePaise,
		Cgst: totals.Cgst, Sgst: totals.Sgst, Igst: totals.Igst,
		RoundOffPaise: totals.RoundOffPaise, GrandTotal: totals.GrandTotal,
	}
	if invoice.Events, err = copyEvents(tx, bill); err != nil {
		return nil, err
	}
	if invoice.Number, err = allocateInvoiceNumber(tx, bill.Venue); err != nil {
		return nil, err
	}
	sync.Save(tx, invoice)
	return invoice, nil
}

func copySupplier(venue *model.Venue) api.Supplier {
	return api.Supplier{
		Name: venue.Name, LegalName: cmp.Or(venue.LegalName, venue.Name), Address: venue.Address, StateCode: venue.StateCode,
		Gstin: venue.Gstin, Phone: venue.Phone, UpiID: venue.UpiID, ChargesGst: venue.ChargesGst,
		TermsAndConditions: venue.TermsAndConditions,
	}
}

func copyRecipient(customer *model.Customer) api.Recipient {
	return api.Recipient{
		Name: customer.Name, Address: customer.Address, StateCode: customer.StateCode, Gstin: customer.Gstin, Phone: customer.Phone,
	}
}

func copyEvents(tx *sync.Tx, bill *Bill) ([]api.InvoicedEvent, error) {
	var events []api.InvoicedEvent
	for _, function := range bill.listFunctionsByDate() {
		venue, err := sync.Get[model.Venue](tx, function.VenueID)
		if err != nil {
			return nil, err
		}
		events = append(events, api.InvoicedEvent{
			BookingID: function.ID, EventType: function.EventType, Date: string(function.Date), VenueName: venue.Name,
		})
	}
	return events, nil
}

// loadInvoice returns an invoice with its credit notes, if the actor has its booking's venue.
func loadInvoice(tx *sync.Tx, id uuid.UUID) (*model.Invoice, []*model.CreditNote, error) {
	invoice, err := sync.Get[model.Invoice](tx, id)
	if err != nil {
		return nil, nil, err
	}
	if err := requireBookingVenue(tx, invoice.BookingID); err != nil {
		return nil, nil, err
	}
	notes, err := sync.ListBy[model.CreditNote](tx, "invoiceId", id)
	return invoice, notes, err
}

func validateReason(reason string) error {
	if strings.TrimSpace(reason) == "" {
		return apperror.NewInvalidField("reason", "reason must not be blank")
	}
	return nil
}
