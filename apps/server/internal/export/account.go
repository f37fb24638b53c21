package export

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/internal/access"
	"toran/server/internal/billing"
	"toran/server/internal/database"
	"toran/server/internal/model"
	"toran/server/internal/spreadsheet"
)

const earliestDate model.Date = "0001-01-01"

type sheetLoader func(tx *gorm.DB, accountID uuid.UUID) ([]spreadsheet.Sheet, error)

// accountSheetLoaders covers every table that holds the account's own data.
var accountSheetLoaders = []sheetLoader{
	loadOverview,
	newRecordLoader[model.Account]("account", "id"),
	newRecordLoader[model.Member]("member", "name"),
	newRecordLoader[model.RolePermission]("rolePermission", "role"),
	newRecordLoader[model.Venue]("venue", "name"),
	newRecordLoader[model.Slot]("slot", "venue_id, start_time"),
	newRecordLoader[model.Customer]("customer", "name"),
	newRecordLoader[model.Package]("package", "name"),
	newRecordLoader[model.Room]("room", "venue_id, number"),
	newRecordLoader[model.MenuItem]("menuItem", "venue_id, name"),
	newRecordLoader[model.AuspiciousDate]("auspiciousDate", "date"),
	newRecordLoader[model.Booking]("booking", "date"),
	newRecordLoader[model.LineItem]("lineItem", "creation_order"),
	newRecordLoader[model.Enquiry]("enquiry", "created_at"),
	newRecordLoader[model.Quotation]("quotation", "valid_until"),
	newRecordLoader[model.RoomAssignment]("roomAssignment", "check_in"),
	newRecordLoader[model.CateringOrder]("cateringOrder", "booking_id"),
	newRecordLoader[model.Payment]("payment", "paid_on, receipt_no"),
	newRecordLoader[model.Invoice]("invoice", "issued_at, number"),
	newRecordLoader[model.CreditNote]("creditNote", "issued_at, number"),
	loadHistory,
}

// BuildAccountWorkbook returns an overview of the bookings, then one sheet for each entity.
func BuildAccountWorkbook(ctx context.Context, db *gorm.DB, actor access.Actor) ([]byte, error) {
	if err := actor.RequireOwner(); err != nil {
		return nil, err
	}
	var sheets []spreadsheet.Sheet
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, load := range accountSheetLoaders {
			loaded, err := load(tx, actor.AccountID)
			if err != nil {
				return err
			}
			sheets = append(sheets, loaded...)
		}
		return nil
	}, database.SnapshotOptions)
	if err != nil {
		return nil, fmt.Errorf("load account data: %w", err)
	}
	return spreadsheet.Write(sheets)
}

func newRecordLoader[Record any](sheetName, order string) sheetLoader {
	return func(tx *gorm.DB, accountID uuid.UUID) ([]spreadsheet.Sheet, error) {
		var records []Record
		err := tx.Where("account_id = ?", accountID).Order(order).Find(&records).Error
		return tabulateRecords(sheetName, records), err
	}
}

// loadOverview lists each bill with names in place of ids, for a reader without the app.
func loadOverview(tx *gorm.DB, accountID uuid.UUID) ([]spreadsheet.Sheet, error) {
	bills, err := billing.ListBills(tx.Statement.Context, tx, accountID, earliestDate)
	if err != nil {
		return nil, err
	}
	sheet := spreadsheet.Sheet{Name: "Overview", Headings: []string{
		"Date", "Venue", "Customer", "Phone", "Event", "Guests", "Status", "Invoice",
		"Total", "Credited", "Paid", "Balance", "Deposit held", "Booking id",
	}}
	for _, bill := range bills {
		balance, err := bill.CalculateBalance()
		if err != nil {
			return nil, err
		}
		invoiceNumber := ""
		if bill.Invoice != nil {
			invoiceNumber = bill.Invoice.Number
		}
		sheet.Rows = append(sheet.Rows, []any{
			spreadsheet.Date(bill.Booking.Date), bill.Venue.Name, bill.Customer.Name, bill.Customer.Phone,
			bill.Booking.EventType, bill.Booking.Guests, string(bill.Booking.Status), invoiceNumber,
			spreadsheet.Paise(balance.TotalPaise), spreadsheet.Paise(balance.CreditedPaise), spreadsheet.Paise(balance.PaidPaise),
			spreadsheet.Paise(balance.BalancePaise), spreadsheet.Paise(balance.DepositHeldPaise), bill.Booking.ID.String(),
		})
	}
	return []spreadsheet.Sheet{sheet}, nil
}

func loadHistory(tx *gorm.DB, accountID uuid.UUID) ([]spreadsheet.Sheet, error) {
	var entries []struct {
		BookingID  uuid.UUID  `json:"bookingId"`
		MemberID   *uuid.UUID `json:"memberId"`
		OccurredAt time.Time  `json:"occurredAt"`
		Change     string     `json:"change"`
	}
	err := tx.Raw(`
		SELECT booking_id, member_id, occurred_at, CAST(change AS text)
		FROM booking_history, json_array_elements(changes) change
		WHERE account_id = ? ORDER BY version, mutation_index`, accountID).Scan(&entries).Error
	return tabulateRecords("history", entries), err
}
