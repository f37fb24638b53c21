package export

import (
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/clock"
	"toran/server/internal/model"
)

// invoiceOfGstin matches by the snapshot. An invoice that charged GST before its venue's GSTIN was
// entered follows the venue.
const invoiceOfGstin = `CAST(supplier ->> 'chargesGst' AS boolean) AND coalesce(supplier ->> 'gstin', (
	SELECT gstin FROM venues WHERE venues.account_id = invoices.account_id AND venues.id = invoices.venue_id)) = ?`

// taxMonth holds the documents of one GSTIN and month.
type taxMonth struct {
	gstin string
	// start is inclusive and end is exclusive.
	start, end time.Time
	// invoices includes void ones.
	invoices    []*model.Invoice
	creditNotes []*model.CreditNote
	// payments includes voided ones, and no opening figures.
	payments []*model.Payment

	venues           map[uuid.UUID]*model.Venue
	creditedInvoices map[uuid.UUID]*model.Invoice
	// earlierPayments are the unvoided payments before start, of the bookings that have an invoice
	// or a payment in the month.
	earlierPayments []*model.Payment
	bookings        map[uuid.UUID]bookingSummary
}

type bookingSummary struct {
	ID           uuid.UUID
	CustomerName string
	// InvoicedAt is the time of the issued invoice, or nil.
	InvoicedAt *time.Time
}

func (m *taxMonth) load(tx *gorm.DB, actor access.Actor) error {
	account := tx.Where("account_id = ?", actor.AccountID).Session(&gorm.Session{})
	var venues []*model.Venue
	if err := account.Find(&venues).Error; err != nil {
		return err
	}
	m.venues = model.IndexByID(venues)
	var venueIDs []uuid.UUID
	for _, venue := range venues {
		if venue.Gstin != nil && *venue.Gstin == m.gstin {
			venueIDs = append(venueIDs, venue.ID)
		}
	}

	invoices := account.Model(&model.Invoice{}).Where(invoiceOfGstin, m.gstin).Session(&gorm.Session{})
	payments := account.Where("venue_id IN ? AND NOT is_opening", venueIDs).Session(&gorm.Session{})
	const isIssuedInMonth = "issued_at >= ? AND issued_at < ?"
	err := errors.Join(
		invoices.Where(isIssuedInMonth, m.start, m.end).Order("issued_at, number").Find(&m.invoices).Error,
		account.Where(isIssuedInMonth, m.start, m.end).Where("invoice_id IN (?)", invoices.Select("id")).
			Order("issued_at, number").Find(&m.creditNotes).Error,
		payments.Where("paid_on >= ? AND paid_on < ?", clock.FormatDate(m.start), clock.FormatDate(m.end)).
			Order("paid_on, receipt_no").Find(&m.payments).Error,
	)
	if err != nil {
		return err
	}
	if err := m.requireVenues(actor, venueIDs); err != nil {
		return err
	}
	return errors.Join(m.loadCreditedInvoices(account), m.loadBookings(tx, payments, actor.AccountID))
}

// requireVenues refuses a member who lacks one of the GSTIN's venues: a partial return would be wrong.
func (m *taxMonth) requireVenues(actor access.Actor, currentVenueIDs []uuid.UUID) error {
	venueIDs := slices.Clone(currentVenueIDs)
	for _, invoice := range m.invoices {
		venueIDs = append(venueIDs, invoice.VenueID)
	}
	for _, note := range m.creditNotes {
		venueIDs = append(venueIDs, note.VenueID)
	}
	if len(venueIDs) == 0 {
		return apperror.New(api.ErrorCodeNotFound, "no venue has gstin %s", m.gstin).WithField("gstin")
	}
	for _, venueID := range venueIDs {
		if err := actor.RequireVenue(venueID); err != nil {
			return err
		}
	}
	return nil
}

func (m *taxMonth) loadCreditedInvoices(account *gorm.DB) error {
	var invoiceIDs []uuid.UUID
	for _, note := range m.creditNotes {
		invoiceIDs = append(invoiceIDs, note.InvoiceID)
	}
	var invoices []*model.Invoice
	err := account.Where("id IN ?", invoiceIDs).Find(&invoices).Error
	m.creditedInvoices = model.IndexByID(invoices)
	return err
}

func (m *taxMonth) loadBookings(tx, payments *gorm.DB, accountID uuid.UUID) error {
	var bookingIDs model.IDs
	for _, invoice := range m.invoices {
		bookingIDs = append(bookingIDs, invoice.BookingID)
	}
	for _, payment := range m.payments {
		bookingIDs = append(bookingIDs, payment.BookingID)
	}

	var bookings []bookingSummary
	err := errors.Join(
		payments.Where("booking_id = ANY (CAST(? AS uuid[])) AND voided_at IS NULL AND paid_on < ?", bookingIDs, clock.FormatDate(m.start)).
			Find(&m.earlierPayments).Error,
		tx.Raw(`
			SELECT b.id, c.name AS customer_name, i.issued_at AS invoiced_at
			FROM bookings b
			JOIN customers c ON c.account_id = b.account_id AND c.id = b.customer_id
			LEFT JOIN invoices i ON i.account_id = b.account_id AND i.booking_id = b.id AND i.status = 'issued'
			WHERE b.account_id = ? AND b.id = ANY (CAST(? AS uuid[]))`, accountID, bookingIDs).Scan(&bookings).Error,
	)
	m.bookings = map[uuid.UUID]bookingSummary{}
	for _, summary := range bookings {
		m.bookings[summary.ID] = summary
	}
	return err
}
