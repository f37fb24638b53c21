package booking

import (
	"slices"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

var dayIndex = sync.Index[model.Booking]{
	Condition: "r.venue_id = key.id AND r.date = key.date",
	GetKeys:   func(record *model.Booking) []sync.Key { return []sync.Key{getDayKey(record)} },
}

func getDayKey(record *model.Booking) sync.Key {
	return sync.Key{ID: record.VenueID, Date: record.Date}
}

func hasSameSlots(first, second *model.Booking) bool {
	return getDayKey(first) == getDayKey(second) && slices.Equal(first.SlotIDs, second.SlotIDs)
}

func validateSlots(tx *sync.Tx, previous, record *model.Booking) error {
	if previous != nil && hasSameSlots(previous, record) {
		return nil
	}
	venue, err := sync.Get[model.Venue](tx, record.VenueID)
	if err != nil {
		return err
	}
	for index, slotID := range record.SlotIDs {
		slot, err := sync.Get[model.Slot](tx, slotID)
		if err != nil {
			return err
		}
		if slot.VenueID != record.VenueID || slices.Index(record.SlotIDs, slotID) != index {
			return apperror.NewInvalidField("slotIds", "slot %s must be a slot of venue %s, listed once", slotID, record.VenueID)
		}
		wasTaken := previous != nil && previous.Date == record.Date && slices.Contains(previous.SlotIDs, slotID)
		if (slot.Archived || venue.Archived) && !wasTaken && !record.IsCancelled() {
			return apperror.New(api.ErrorCodeSlotArchived, "slot %s or its venue is archived", slotID).WithField("slotIds")
		}
	}
	if record.IsCancelled() {
		return nil
	}
	return requireFreeSlots(tx, record)
}

func requireFreeSlots(tx *sync.Tx, record *model.Booking) error {
	sameDayBookings, err := dayIndex.List(tx, getDayKey(record))
	if err != nil {
		return err
	}
	for _, other := range sameDayBookings {
		if other.ID == record.ID || other.IsCancelled() {
			continue
		}
		for _, slotID := range record.SlotIDs {
			if slices.Contains(other.SlotIDs, slotID) {
				return apperror.New(api.ErrorCodeSlotConflict, "slot %s on %s is taken by booking %s", slotID, record.Date, other.ID).
					WithField("slotIds").WithConflictingID(other.ID.String())
			}
		}
	}
	return nil
}
