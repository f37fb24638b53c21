package billing

import (
	"slices"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/booking"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// loadBill returns the bill of a booking, or of its parent, if the actor has the parent's venue.
func loadBill(tx *sync.Tx, bookingID uuid.UUID) (*Bill, error) {
	function, err := sync.Get[model.Booking](tx, bookingID)
	if err != nil {
		return nil, err
	}
	functions, err := booking.ListFunctions(tx, function.GetRootID())
	if err != nil {
		return nil, err
	}
	root := functions[0]
	if err := tx.Actor.RequireVenue(root.VenueID); err != nil {
		return nil, err
	}
	if root.IsBlock {
		return nil, apperror.NewInvalidField("bookingId", "booking %s is a block, which has no money", root.ID)
	}

	bill := &Bill{Booking: root, Functions: slices.DeleteFunc(functions, (*model.Booking).IsCancelled)}
	if bill.Venue, err = sync.Get[model.Venue](tx, root.VenueID); err != nil {
		return nil, err
	}
	if bill.Customer, err = sync.Get[model.Customer](tx, *root.CustomerID); err != nil {
		return nil, err
	}
	if bill.LineItems, err = booking.ListLines(tx, root.ID); err != nil {
		return nil, err
	}
	bill.Invoice, err = findIssuedInvoice(tx, root.ID)
	return bill, err
}

func findIssuedInvoice(tx *sync.Tx, bookingID uuid.UUID) (*model.Invoice, error) {
	invoices, err := sync.ListBy[model.Invoice](tx, "bookingId", bookingID)
	for _, invoice := range invoices {
		if invoice.Status == api.InvoiceStatusIssued {
			return invoice, err
		}
	}
	return nil, err
}

// requireBookingVenue guards a document by its booking's current venue, as the pull does.
func requireBookingVenue(tx *sync.Tx, bookingID uuid.UUID) error {
	root, err := sync.Get[model.Booking](tx, bookingID)
	if err != nil {
		return err
	}
	return tx.Actor.RequireVenue(root.VenueID)
}
