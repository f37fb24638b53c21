package model

import (
	"time"

	"github.com/google/uuid"

	"toran/server/api"
)

// Enquiry is a possible booking. BookingID is set once it has been converted.
type Enquiry struct {
	Synced
	VenueID     uuid.UUID         `json:"venueId"`
	CustomerID  uuid.UUID         `json:"customerId"`
	Source      api.EnquirySource `json:"source"`
	EventDate   *Date             `json:"eventDate"`
	EventType   string            `json:"eventType"`
	Guests      *int              `json:"guests"`
	BudgetPaise *int64            `json:"budgetPaise"`
	Stage       api.EnquiryStage  `json:"stage"`
	FollowUpOn  *Date             `json:"followUpOn"`
	Note        string            `json:"note"`
	LostReason  string            `json:"lostReason"`
	BookingID   *uuid.UUID        `json:"bookingId"`
	CreatedAt   time.Time         `json:"createdAt" gorm:"autoCreateTime:false"`
}

// Quotation is the offer for an enquiry. It holds no slot.
type Quotation struct {
	Synced
	EnquiryID     uuid.UUID       `json:"enquiryId"`
	Items         []api.Component `json:"items" gorm:"serializer:json"`
	SlotIDs       IDs             `json:"slotIds"`
	PackageID     *uuid.UUID      `json:"packageId"`
	DiscountPaise int64           `json:"discountPaise"`
	ValidUntil    Date            `json:"validUntil"`
	Terms         string          `json:"terms"`
}

// RoomAssignment takes the nights from CheckIn up to, and not including, CheckOut.
type RoomAssignment struct {
	Synced
	RoomID    uuid.UUID                   `json:"roomId"`
	BookingID uuid.UUID                   `json:"bookingId"`
	GuestName string                      `json:"guestName"`
	GuestType api.RoomAssignmentGuestType `json:"guestType"`
	CheckIn   Date                        `json:"checkIn"`
	CheckOut  Date                        `json:"checkOut"`
}

// CateringOrder is a booking's food order.
type CateringOrder struct {
	Synced
	BookingID        uuid.UUID          `json:"bookingId"`
	Items            []api.CateringItem `json:"items" gorm:"serializer:json"`
	Plates           int                `json:"plates"`
	VegPlates        int                `json:"vegPlates"`
	GuaranteedPlates *int               `json:"guaranteedPlates"`
	ActualPlates     *int               `json:"actualPlates"`
	Preferences      string             `json:"preferences"`
	KitchenNotes     string             `json:"kitchenNotes"`
}
