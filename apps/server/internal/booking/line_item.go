package booking

import (
	"cmp"
	"errors"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
	"toran/server/internal/tax"
)

const lineItemName = "lineItem"

// LineItemEntity treats a change to a line as an edit of its booking.
var LineItemEntity = sync.Define(sync.Rules[model.LineItem]{
	Name:        lineItemName,
	Writers:     []api.Permission{api.PermissionBookingWrite, api.PermissionBookingConfirm},
	VenueFilter: Filter,
	References:  []sync.Reference{sync.BelongsTo[model.Booking]("bookingId")},
	Immutable:   []string{"bookingId", "sourceId"},
	GetSourceID: func(line *model.LineItem) *uuid.UUID { return line.SourceID },
	History: &sync.History[model.LineItem]{
		GetBookingID:  func(line *model.LineItem) uuid.UUID { return line.BookingID },
		GetLabel:      func(line *model.LineItem) string { return line.Description },
		SummaryFields: []string{"qty", "unitPaise"},
	},
	Apply:    applyLineItem,
	Validate: validateLineItem,
})

func applyLineItem(tx *sync.Tx, change sync.Change[model.LineItem]) error {
	line := change.Record
	owner, err := sync.Get[model.Booking](tx, line.BookingID)
	if err != nil {
		return err
	}
	if change.IsCreate() {
		line.CreationOrder = tx.ChangedAt.UnixMilli()*1000 + int64(tx.ChangeIndex)
	}
	if line.SourceID == nil {
		return cmp.Or(RequireEdit(tx, owner), RequireEvent(owner))
	}
	return applySourcedLine(tx, line, owner)
}

// applySourcedLine handles the line of a catering order or a room assignment.
func applySourcedLine(tx *sync.Tx, line *model.LineItem, owner *model.Booking) error {
	if *line.SourceID == model.DeriveID(owner.ID, "cateringOrder") {
		if _, err := findSource[model.CateringOrder](tx, line); err != nil {
			return err
		}
		return RequireEdit(tx, owner)
	}
	assignment, err := findSource[model.RoomAssignment](tx, line)
	if err != nil {
		return err
	}
	if assignment != nil && (assignment.BookingID != owner.ID || line.Kind != api.ItemKindRoom) {
		return apperror.NewInvalidField("sourceId", "the line of assignment %s must be a room line of its booking", assignment.ID)
	}
	// Rooms are assigned, and so billed, on confirmed bookings too.
	if tx.Actor.Can(api.PermissionBookingWrite) {
		return RequireAccess(tx, owner)
	}
	return RequireEdit(tx, owner)
}

// findSource returns the source of line. If the source is deleted, it discards line and returns nil.
func findSource[T any](tx *sync.Tx, line *model.LineItem) (*T, error) {
	isDeleted, err := sync.IsDeleted[T](tx, *line.SourceID)
	if err != nil {
		return nil, err
	}
	if isDeleted {
		sync.Discard(tx, line)
		return nil, nil
	}
	return sync.Get[T](tx, *line.SourceID)
}

// DeleteSourcedLine deletes the line item generated from the record sourceID, if there is one.
func DeleteSourcedLine(tx *sync.Tx, sourceID uuid.UUID) error {
	line, err := sync.Find[model.LineItem](tx, model.DeriveID(sourceID, lineItemName))
	if err != nil || line == nil {
		return err
	}
	return sync.Delete(tx, line)
}

func validateLineItem(tx *sync.Tx, _, line *model.LineItem) error {
	owner, err := sync.Get[model.Booking](tx, line.BookingID)
	if err != nil {
		return err
	}
	deferTotalCheck(tx, owner.GetRootID())
	return nil
}

func deferTotalCheck(tx *sync.Tx, rootID uuid.UUID) {
	tx.Defer(rootID, func() error { return validateTotal(tx, rootID) })
}

func validateTotal(tx *sync.Tx, rootID uuid.UUID) error {
	root, err := sync.Get[model.Booking](tx, rootID)
	if err != nil {
		return err
	}
	lines, err := ListLines(tx, rootID)
	if err != nil {
		return err
	}
	taxLines := make([]tax.Line, len(lines))
	for index, line := range lines {
		taxLines[index] = tax.Line{Qty: line.Qty, UnitPaise: line.UnitPaise, GstRatePct: line.GstRatePct}
	}
	if _, err = tax.CalculateTotals(taxLines, root.DiscountPaise, false); errors.Is(err, tax.ErrTotalTooLarge) {
		return apperror.New(api.ErrorCodeLimitExceeded, "booking %s: %v", rootID, err)
	}
	return err
}
