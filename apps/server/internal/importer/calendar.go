package importer

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/model"
)

// calendar is what the account holds that a file's rows can refer to or collide with.
type calendar struct {
	venues      map[uuid.UUID]*model.Venue
	venueLabels []labelledID
	slotLabels  map[uuid.UUID][]labelledID
	customerIDs map[customerKey]uuid.UUID
	// hasBookingID includes deleted bookings and those on any date, so that a second import recognizes
	// a booking that was deleted or moved.
	hasBookingID map[uuid.UUID]bool
	occupants    map[slotKey]occupant
}

type customerKey struct {
	phone, foldedName string
}

type slotKey struct {
	date   string
	slotID uuid.UUID
}

// occupant takes a slot: either a stored booking, or an earlier row of the file.
type occupant struct {
	bookingID uuid.UUID
	phone     string
	rowNumber int
}

// loadCalendar reads the active venues and slots, the customers, and the bookings on dates.
func loadCalendar(tx *gorm.DB, accountID uuid.UUID, dates []string) (*calendar, error) {
	var (
		venues     []*model.Venue
		slots      []model.Slot
		customers  []model.Customer
		bookings   []model.Booking
		bookingIDs []uuid.UUID
	)
	account := tx.Where("account_id = ?", accountID).Session(&gorm.Session{})
	err := errors.Join(
		account.Where("NOT archived").Find(&venues).Error,
		account.Where("NOT archived").Order("start_time").Find(&slots).Error,
		account.Select("id", "name", "phone").Order("id").Find(&customers).Error,
		account.Select("id", "customer_id", "date", "slot_ids").
			Where("date IN ? AND status <> ?", dates, api.BookingStatusCancelled).Find(&bookings).Error,
		account.Model(&model.Booking{}).Unscoped().Pluck("id", &bookingIDs).Error,
	)
	if err != nil {
		return nil, err
	}

	c := &calendar{
		venues: map[uuid.UUID]*model.Venue{}, slotLabels: map[uuid.UUID][]labelledID{}, customerIDs: map[customerKey]uuid.UUID{},
		hasBookingID: map[uuid.UUID]bool{}, occupants: map[slotKey]occupant{},
	}
	for _, venue := range venues {
		c.venues[venue.ID] = venue
		c.venueLabels = append(c.venueLabels, labelledID{venue.ID, foldText(venue.Name)})
	}
	for _, slot := range slots {
		c.slotLabels[slot.VenueID] = append(c.slotLabels[slot.VenueID], labelledID{slot.ID, foldText(slot.Label)})
	}
	phones := map[uuid.UUID]string{}
	for _, customer := range customers {
		phones[customer.ID] = customer.Phone
		c.customerIDs[customerKey{customer.Phone, foldText(customer.Name)}] = customer.ID
	}
	for _, id := range bookingIDs {
		c.hasBookingID[id] = true
	}
	for _, booking := range bookings {
		holder := occupant{bookingID: booking.ID}
		if booking.CustomerID != nil {
			holder.phone = phones[*booking.CustomerID]
		}
		c.occupySlots(string(booking.Date), booking.SlotIDs, holder)
	}
	return c, nil
}

func (c *calendar) occupySlots(date string, slotIDs []uuid.UUID, holder occupant) {
	for _, slotID := range slotIDs {
		c.occupants[slotKey{date, slotID}] = holder
	}
}
