package room

import (
	"cmp"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/booking"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// AssignmentEntity keeps two guests from sharing a room's night.
var AssignmentEntity = sync.Define(sync.Rules[model.RoomAssignment]{
	Name:    "roomAssignment",
	Writers: []api.Permission{api.PermissionBookingWrite},
	VenueFilter: booking.Filter + ` OR EXISTS (SELECT FROM rooms
		WHERE rooms.account_id = r.account_id AND rooms.id = r.room_id AND rooms.venue_id = ANY (@venue_ids) OFFSET 0)`,
	References:  []sync.Reference{sync.BelongsTo[model.Booking]("bookingId"), sync.Uses[model.Room]("roomId")},
	Immutable:   []string{"bookingId"},
	FieldGroups: [][]string{{"roomId", "checkIn", "checkOut"}},
	History: &sync.History[model.RoomAssignment]{
		GetBookingID:  func(assignment *model.RoomAssignment) uuid.UUID { return assignment.BookingID },
		GetLabel:      func(assignment *model.RoomAssignment) string { return assignment.GuestName },
		SummaryFields: []string{"roomId", "checkIn", "checkOut"},
	},
	Prefetch: func(tx *sync.Tx, assignment *model.RoomAssignment) {
		sync.Prefetch[model.RoomAssignment](tx, "roomId", assignment.RoomID)
	},
	Apply:    applyAssignment,
	Validate: validateNights,
	AfterDelete: func(tx *sync.Tx, assignment *model.RoomAssignment) error {
		return booking.DeleteSourcedLine(tx, assignment.ID)
	},
})

func applyAssignment(tx *sync.Tx, change sync.Change[model.RoomAssignment]) error {
	assignment := change.Record
	assigned, err := getAccessibleRoom(tx, assignment.RoomID)
	if err != nil {
		return err
	}
	if change.IsCreate() {
		return authorizeBooking(tx, assignment.BookingID)
	}
	previousRoom, err := getAccessibleRoom(tx, change.Previous.RoomID)
	if err != nil {
		return err
	}
	tx.RecordMove(previousRoom.VenueID, assigned.VenueID)
	return nil
}

func getAccessibleRoom(tx *sync.Tx, id uuid.UUID) (*model.Room, error) {
	record, err := sync.Get[model.Room](tx, id)
	if err != nil {
		return nil, err
	}
	return record, tx.Actor.RequireVenue(record.VenueID)
}

func authorizeBooking(tx *sync.Tx, id uuid.UUID) error {
	owner, err := sync.Get[model.Booking](tx, id)
	if err != nil {
		return err
	}
	if err := cmp.Or(booking.RequireAccess(tx, owner), booking.RequireEvent(owner)); err != nil {
		return err
	}
	if owner.IsCancelled() {
		return apperror.New(api.ErrorCodeBookingCancelled, "booking %s is cancelled", id).WithField("bookingId")
	}
	return nil
}

func validateNights(tx *sync.Tx, previous, assignment *model.RoomAssignment) error {
	if assignment.CheckOut <= assignment.CheckIn {
		return apperror.NewInvalidField("checkOut", "checkOut (%s) must be after checkIn (%s)", assignment.CheckOut, assignment.CheckIn)
	}
	assigned, err := sync.Get[model.Room](tx, assignment.RoomID)
	if err != nil {
		return err
	}
	if previous == nil || previous.RoomID != assignment.RoomID {
		if err := requireUnarchived(tx, assigned); err != nil {
			return err
		}
	}
	assignments, err := sync.ListBy[model.RoomAssignment](tx, "roomId", assignment.RoomID)
	if err != nil {
		return err
	}
	for _, other := range assignments {
		if other.ID != assignment.ID && other.CheckIn < assignment.CheckOut && assignment.CheckIn < other.CheckOut {
			return apperror.New(api.ErrorCodeRoomConflict, "room %q: %s to %s overlaps %s to %s",
				assigned.Number, assignment.CheckIn, assignment.CheckOut, other.CheckIn, other.CheckOut).
				WithField("roomId").WithConflictingID(other.ID.String())
		}
	}
	return nil
}

func requireUnarchived(tx *sync.Tx, assigned *model.Room) error {
	venue, err := sync.Get[model.Venue](tx, assigned.VenueID)
	if err != nil {
		return err
	}
	if assigned.Archived || venue.Archived {
		return apperror.NewInvalidField("roomId", "room %q or its venue is archived", assigned.Number)
	}
	return nil
}
