package importer

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/model"
	"toran/server/internal/spreadsheet"
	"toran/server/internal/sync"
)

// batchRowCount bounds how long one transaction holds the account's lock, and the size of the pull
// page that carries it.
const batchRowCount = 500

// BuildTemplate returns an empty workbook with one heading for each field.
func BuildTemplate(actor access.Actor) ([]byte, error) {
	if err := requirePermissions(actor); err != nil {
		return nil, err
	}
	return spreadsheet.Write([]spreadsheet.Sheet{{
		Name: "Bookings",
		Preamble: [][]any{
			{"One booking a row. Date, Slot, Customer name and Phone are required."},
			{"Date: 12-Feb-2027. Slot: its name in Toran, or Full day. Status: Confirmed, Tentative or Cancelled. Total: with GST."},
			{},
		},
		Headings: []string{"Date", "Slot", "Customer name", "Phone", "Venue", "Event", "Guests", "Status", "Total", "Advance", "Note"},
	}})
}

// Preview returns the matched columns and each row's status. It writes nothing.
func Preview(ctx context.Context, db *gorm.DB, actor access.Actor, request Request) (api.ImportPreview, error) {
	p, err := buildPlan(ctx, db, actor, request)
	if err != nil {
		return api.ImportPreview{}, err
	}
	hasSeveralSheets := slices.ContainsFunc(p.rows, func(row plannedRow) bool { return row.SheetName != p.rows[0].SheetName })
	preview := api.ImportPreview{Columns: p.file.Columns, Rows: make([]api.ImportRow, len(p.rows))}
	if len(p.file.SkippedSheetNames) > 0 {
		preview.SkippedSheetNames = &p.file.SkippedSheetNames
	}
	for index := range p.rows {
		preview.Rows[index] = describeRow(&p.rows[index], hasSeveralSheets)
	}
	return preview, nil
}

func describeRow(row *plannedRow, hasSheetName bool) api.ImportRow {
	described := api.ImportRow{RowNumber: row.RowNumber, Status: row.status, CustomerName: row.CustomerName, Problem: row.Problem}
	if hasSheetName {
		described.SheetName = &row.SheetName
	}
	if row.Date != "" {
		described.Date = &row.Date
	}
	if row.venue != nil {
		described.VenueID = &row.venue.ID
	}
	if row.status != api.ImportRowStatusInvalid {
		described.SlotIds = &row.slotIDs
		described.TotalPaise, described.AdvancePaise = &row.TotalPaise, &row.AdvancePaise
	}
	return described
}

// Import stores the first limit ready rows. Imported rows count as duplicates afterwards, so the
// caller continues, or recovers from any failure, by sending the same request again.
func Import(ctx context.Context, engine *sync.Engine, actor access.Actor, request Request, limit int) (api.ImportResult, error) {
	p, err := buildPlan(ctx, engine.DB(), actor, request)
	if err != nil {
		return api.ImportResult{}, err
	}
	readyRows := slices.DeleteFunc(p.rows, func(row plannedRow) bool { return row.status != api.ImportRowStatusReady })
	rows := readyRows[:min(limit, len(readyRows))]
	result := api.ImportResult{RemainingCount: len(readyRows) - len(rows)}
	for batch := range slices.Chunk(rows, batchRowCount) {
		var savedCount int
		err := engine.Write(ctx, actor, func(tx *sync.Tx) (err error) {
			savedCount, err = p.saveRows(tx, batch)
			return err
		})
		if err != nil {
			return api.ImportResult{}, err
		}
		result.ImportedCount += savedCount
	}
	return result, nil
}

func (p *plan) saveRows(tx *sync.Tx, rows []plannedRow) (savedCount int, err error) {
	for _, row := range rows {
		sync.Prefetch[model.Booking](tx, "id", row.bookingID)
		if customerID, isKnown := p.calendar.customerIDs[row.getCustomerKey()]; isKnown {
			sync.Prefetch[model.Customer](tx, "id", customerID)
		}
	}
	for _, row := range rows {
		// A concurrent import of the same file may have stored the row since the plan was made.
		stored, err := sync.Find[model.Booking](tx, row.bookingID)
		if err != nil {
			return 0, err
		}
		if stored != nil {
			continue
		}
		customerID, err := p.findOrSaveCustomer(tx, row)
		if err != nil {
			return 0, err
		}
		saveBooking(tx, row, customerID)
		savedCount++
	}
	return savedCount, nil
}

// findOrSaveCustomer restores a customer that was deleted since the plan was made, as a push would.
func (p *plan) findOrSaveCustomer(tx *sync.Tx, row plannedRow) (uuid.UUID, error) {
	key := row.getCustomerKey()
	if id, isKnown := p.calendar.customerIDs[key]; isKnown {
		return id, sync.Restore[model.Customer](tx, id)
	}
	customer := &model.Customer{Synced: model.Synced{ID: uuid.New()}, Name: row.CustomerName, Phone: row.Phone, StateCode: row.venue.StateCode}
	sync.Save(tx, customer)
	p.calendar.customerIDs[key] = customer.ID
	return customer.ID, nil
}

func (r plannedRow) getCustomerKey() customerKey {
	return customerKey{r.Phone, foldText(r.CustomerName)}
}

func saveBooking(tx *sync.Tx, row plannedRow, customerID uuid.UUID) {
	booking := &model.Booking{
		Synced: model.Synced{ID: row.bookingID}, VenueID: row.venue.ID, CustomerID: &customerID,
		Date: model.Date(row.Date), SlotIDs: row.slotIDs, EventType: row.EventType, Guests: row.GuestCount,
		Status: row.Status, Note: row.Note, OpeningTotalPaise: row.TotalPaise, CreatedBy: tx.Actor.MemberID,
	}
	booking.Status = booking.GetStatus(tx.Today)
	sync.Save(tx, booking)
	if row.AdvancePaise == 0 {
		return
	}
	// The file does not say how or when the advance was paid. IsOpening marks Mode and PaidOn as nominal.
	sync.Save(tx, &model.Payment{
		Synced: model.Synced{ID: model.DeriveID(booking.ID, "openingPayment")}, BookingID: booking.ID, VenueID: booking.VenueID,
		Kind: api.PaymentKindPayment, AmountPaise: row.AdvancePaise, Mode: api.PaymentModeCash, PaidOn: tx.Today,
		IsOpening: true, PlaceOfSupply: row.venue.StateCode, CreatedAt: tx.Now, CreatedBy: tx.Actor.MemberID,
	})
}
