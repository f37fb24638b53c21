package billing

import (
	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/booking"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

var moneyReaders = []api.Permission{api.PermissionPaymentRead}

// PaymentEntity is the only billing record that a push may write. Its reference to the booking
// restores a deleted booking as cancelled, so that money taken offline is never lost.
var PaymentEntity = sync.Define(sync.Rules[model.Payment]{
	Name:            "payment",
	Writers:         []api.Permission{api.PermissionPaymentWrite},
	Readers:         moneyReaders,
	VenueFilter:     booking.MoneyFilter,
	References:      []sync.Reference{sync.Uses[model.Booking]("bookingId"), sync.Uses[model.Venue]("venueId")},
	UnstampedFields: []string{"voidedAt", "voidReason"},
	History: &sync.History[model.Payment]{
		GetBookingID:  func(payment *model.Payment) uuid.UUID { return payment.BookingID },
		GetLabel:      func(payment *model.Payment) string { return payment.ReceiptNo },
		SummaryFields: []string{"kind", "amountPaise", "mode"},
	},
	Prefetch: func(tx *sync.Tx, payment *model.Payment) {
		sync.Prefetch[model.Booking](tx, "parentBookingId", payment.BookingID)
		sync.Prefetch[model.LineItem](tx, "bookingId", payment.BookingID)
		sync.Prefetch[model.Invoice](tx, "bookingId", payment.BookingID)
	},
	Apply: applyPayment,
})

// InvoiceEntity is written by IssueInvoice and VoidInvoice.
var InvoiceEntity = sync.Define(sync.Rules[model.Invoice]{
	Name:        "invoice",
	Readers:     moneyReaders,
	VenueFilter: booking.MoneyFilter,
	References:  []sync.Reference{sync.Uses[model.Booking]("bookingId"), sync.Uses[model.Venue]("venueId")},
	History: &sync.History[model.Invoice]{
		GetBookingID:  func(invoice *model.Invoice) uuid.UUID { return invoice.BookingID },
		GetLabel:      func(invoice *model.Invoice) string { return invoice.Number },
		SummaryFields: []string{"grandTotal"},
	},
})

// CreditNoteEntity is written by IssueCreditNote.
var CreditNoteEntity = sync.Define(sync.Rules[model.CreditNote]{
	Name:        "creditNote",
	Readers:     moneyReaders,
	VenueFilter: booking.MoneyFilter,
	History: &sync.History[model.CreditNote]{
		GetBookingID:  func(note *model.CreditNote) uuid.UUID { return note.BookingID },
		GetLabel:      func(note *model.CreditNote) string { return note.Number },
		SummaryFields: []string{"amountPaise", "reason"},
	},
})

// DocumentSequenceEntity makes the counters roll back with a rejected mutation.
var DocumentSequenceEntity = sync.Define(sync.Rules[model.DocumentSequence]{Name: "documentSequence"})
