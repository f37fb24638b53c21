package booking

import (
	"cmp"
	"fmt"

	"toran/server/api"
	"toran/server/internal/catalog"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// ownerCondition selects the booking b of row r. OFFSET 0 keeps it a key lookup for each row of a page.
const ownerCondition = "EXISTS (SELECT FROM bookings b WHERE b.account_id = r.account_id AND b.id = r.booking_id AND %s OFFSET 0)"

var (
	// Filter is the VenueFilter of an entity that is visible with its booking.
	Filter = fmt.Sprintf(ownerCondition, buildFilter("b"))
	// MoneyFilter is the VenueFilter of an entity that is visible only from its booking's own venue.
	MoneyFilter = fmt.Sprintf(ownerCondition, "b.venue_id = ANY (@venue_ids)")
)

// buildFilter is RequireAccess as an SQL condition on the booking row named alias.
func buildFilter(alias string) string {
	return fmt.Sprintf(`(%[1]s.venue_id = ANY (@venue_ids) OR EXISTS (SELECT FROM bookings parent
		WHERE parent.account_id = %[1]s.account_id AND parent.id = %[1]s.parent_booking_id
			AND parent.venue_id = ANY (@venue_ids) OFFSET 0))`, alias)
}

// RequireAccess returns a forbidden error unless the actor has the venue of record or of its parent.
func RequireAccess(tx *sync.Tx, record *model.Booking) error {
	if record.ParentBookingID == nil || tx.Actor.CanAccessVenue(record.VenueID) {
		return tx.Actor.RequireVenue(record.VenueID)
	}
	return requireParentVenue(tx, record)
}

// RequireEdit returns a forbidden error unless the actor may edit record, its items and its catering.
func RequireEdit(tx *sync.Tx, record *model.Booking) error {
	if err := RequireAccess(tx, record); err != nil {
		return err
	}
	// A member who resolves their own conflict by cancelling still has that booking's edits to push.
	isOwnCancellation := record.IsCreatedCancelled && record.CreatedBy == tx.Actor.MemberID
	if record.Status == api.BookingStatusTentative || isOwnCancellation && tx.Actor.Can(api.PermissionBookingWrite) {
		return tx.Actor.Require(api.PermissionBookingWrite)
	}
	return tx.Actor.Require(api.PermissionBookingConfirm)
}

func requireParentVenue(tx *sync.Tx, record *model.Booking) error {
	parent, err := sync.Get[model.Booking](tx, *record.ParentBookingID)
	if err != nil {
		return err
	}
	return tx.Actor.RequireVenue(parent.VenueID)
}

func authorizeBooking(tx *sync.Tx, change sync.Change[model.Booking]) error {
	previous, record := change.Previous, change.Record
	if change.IsCreate() {
		return authorizeCreate(tx, record)
	}
	if err := RequireAccess(tx, previous); err != nil {
		return err
	}
	if err := authorizeFields(tx, change); err != nil {
		return err
	}
	if !hasSameSlots(previous, record) {
		if err := tx.Actor.RequireVenue(record.VenueID); err != nil {
			return err
		}
	}
	return catalog.AuthorizePackage(tx, previous.PackageID, record.PackageID)
}

func authorizeCreate(tx *sync.Tx, record *model.Booking) error {
	if err := cmp.Or(tx.Actor.Require(api.PermissionBookingWrite), tx.Actor.RequireVenue(record.VenueID)); err != nil {
		return err
	}
	if record.Status == api.BookingStatusConfirmed || record.CancellationChargePaise != 0 {
		if err := tx.Actor.Require(api.PermissionBookingConfirm); err != nil {
			return err
		}
	}
	if record.ParentBookingID != nil {
		if err := requireParentVenue(tx, record); err != nil {
			return err
		}
	}
	return catalog.AuthorizePackage(tx, nil, record.PackageID)
}

func authorizeFields(tx *sync.Tx, change sync.Change[model.Booking]) error {
	previous := change.Previous
	switch {
	case change.IsDelete():
		return tx.Actor.Require(api.PermissionBookingDelete)
	case change.Record.Status != previous.Status:
		return tx.Actor.Require(api.PermissionBookingConfirm)
	case previous.IsCancelled() && change.HasOnly("cancellationChargePaise"):
		// Whoever records the refund decides how much is kept.
		return tx.Actor.Require(api.PermissionBookingConfirm, api.PermissionPaymentWrite)
	case change.Record.CancellationChargePaise != previous.CancellationChargePaise:
		return tx.Actor.Require(api.PermissionBookingConfirm)
	default:
		return RequireEdit(tx, previous)
	}
}
