package venue

import (
	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// SlotEntity keeps a venue's slots from overlapping.
var SlotEntity = sync.Define(sync.Rules[model.Slot]{
	Name:        "slot",
	Writers:     []api.Permission{api.PermissionSettingsWrite},
	VenueFilter: Filter,
	References:  []sync.Reference{sync.BelongsTo[model.Venue]("venueId")},
	Immutable:   []string{"venueId"},
	Apply: func(tx *sync.Tx, change sync.Change[model.Slot]) error {
		return tx.Actor.RequireVenue(change.Record.VenueID)
	},
	Validate: validateSlot,
	BeforeRestore: func(_ *sync.Tx, slot *model.Slot) error {
		slot.Archived = true
		return nil
	},
})

func validateSlot(tx *sync.Tx, previous, slot *model.Slot) error {
	if slot.Archived {
		if previous != nil && !previous.Archived {
			return requireNoUpcomingBooking(tx, slot)
		}
		return nil
	}
	slots, err := sync.ListBy[model.Slot](tx, "venueId", slot.VenueID)
	if err != nil {
		return err
	}
	for _, other := range slots {
		if other.ID != slot.ID && !other.Archived && (containsTime(slot, other.Start) || containsTime(other, slot.Start)) {
			return apperror.New(api.ErrorCodeSlotOverlap, "slot %s-%s overlaps slot %s-%s", slot.Start, slot.End, other.Start, other.End).
				WithField("start").WithConflictingID(other.ID.String())
		}
	}
	return nil
}

// containsTime reports whether the HH:MM timeOfDay falls in slot, around the clock.
func containsTime(slot *model.Slot, timeOfDay string) bool {
	if slot.Start < slot.End {
		return slot.Start <= timeOfDay && timeOfDay < slot.End
	}
	return slot.Start <= timeOfDay || timeOfDay < slot.End
}

// requireNoUpcomingBooking stops a new slot for the same hours from selling them again.
func requireNoUpcomingBooking(tx *sync.Tx, slot *model.Slot) error {
	bookings, err := sync.ListBy[model.Booking](tx, "slotIds", slot.ID)
	if err != nil {
		return err
	}
	for _, upcoming := range bookings {
		if !upcoming.IsCancelled() && upcoming.Date >= tx.Today {
			return apperror.New(api.ErrorCodeRecordInUse, "slot %s has a booking on %s", slot.ID, upcoming.Date).
				WithField("archived").WithConflictingID(upcoming.ID.String())
		}
	}
	return nil
}
