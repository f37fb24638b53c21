package billing

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/database"
	"toran/server/internal/model"
)

// upcomingRootsQuery selects the parent bookings with a function or an instalment from a date on.
const upcomingRootsQuery = `
	SELECT DISTINCT coalesce(parent_booking_id, id) FROM bookings
	WHERE account_id = @account AND deleted_at IS NULL AND NOT is_block AND (
		date >= CAST(@from AS date)
		OR EXISTS (
			SELECT FROM jsonb_array_elements(instalments) instalment
			WHERE CAST(instalment ->> 'dueOn' AS date) >= CAST(@from AS date)))`

type billRecords struct {
	venues      []*model.Venue
	customers   []*model.Customer
	bookings    []*model.Booking
	lineItems   []*model.LineItem
	invoices    []*model.Invoice
	creditNotes []*model.CreditNote
	payments    []*model.Payment
}

// ListBills returns, in date order, an account's bills that have a function or an instalment on or
// after fromDate. It checks no permission.
func ListBills(ctx context.Context, db *gorm.DB, accountID uuid.UUID, fromDate model.Date) ([]*Bill, error) {
	var records billRecords
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return records.load(tx, accountID, fromDate)
	}, database.SnapshotOptions)
	if err != nil {
		return nil, fmt.Errorf("list bills: %w", err)
	}
	return records.assembleBills(), nil
}

func (r *billRecords) load(tx *gorm.DB, accountID uuid.UUID, fromDate model.Date) error {
	var rootIDs []uuid.UUID
	arguments := map[string]any{"account": accountID, "from": string(fromDate)}
	if err := tx.Raw(upcomingRootsQuery, arguments).Scan(&rootIDs).Error; err != nil {
		return err
	}
	account := tx.Where("account_id = ?", accountID).Session(&gorm.Session{})
	const isListed = " = ANY (CAST(? AS uuid[]))"
	err := account.Where("coalesce(parent_booking_id, id)"+isListed, model.IDs(rootIDs)).Order("date, id").Find(&r.bookings).Error
	if err != nil {
		return err
	}

	var bookingIDs, customerIDs model.IDs
	for _, function := range r.bookings {
		bookingIDs = append(bookingIDs, function.ID)
		customerIDs = append(customerIDs, *function.CustomerID)
	}
	ofBookings := account.Where("booking_id"+isListed, bookingIDs).Session(&gorm.Session{})
	return errors.Join(
		account.Find(&r.venues).Error,
		account.Where("id"+isListed, customerIDs).Find(&r.customers).Error,
		ofBookings.Order("creation_order, id").Find(&r.lineItems).Error,
		ofBookings.Where("status = ?", api.InvoiceStatusIssued).Find(&r.invoices).Error,
		ofBookings.Find(&r.creditNotes).Error,
		ofBookings.Find(&r.payments).Error,
	)
}

func (r *billRecords) assembleBills() []*Bill {
	venues, customers, bookings := model.IndexByID(r.venues), model.IndexByID(r.customers), model.IndexByID(r.bookings)
	var bills []*Bill
	billsByRootID := map[uuid.UUID]*Bill{}
	for _, function := range r.bookings {
		bill := billsByRootID[function.GetRootID()]
		if bill == nil {
			root := bookings[function.GetRootID()]
			bill = &Bill{Booking: root, Venue: venues[root.VenueID], Customer: customers[*root.CustomerID]}
			billsByRootID[root.ID] = bill
			bills = append(bills, bill)
		}
		if !function.IsCancelled() {
			bill.Functions = append(bill.Functions, function)
		}
	}

	for _, item := range r.lineItems {
		if function := bookings[item.BookingID]; !function.IsCancelled() {
			bill := billsByRootID[function.GetRootID()]
			bill.LineItems = append(bill.LineItems, item)
		}
	}
	for _, invoice := range r.invoices {
		billsByRootID[invoice.BookingID].Invoice = invoice
	}
	for _, note := range r.creditNotes {
		bill := billsByRootID[note.BookingID]
		bill.CreditNotes = append(bill.CreditNotes, note)
	}
	for _, payment := range r.payments {
		bill := billsByRootID[payment.BookingID]
		bill.Payments = append(bill.Payments, payment)
	}
	return bills
}
