package model

import (
	"time"

	"github.com/google/uuid"

	"toran/server/api"
)

// Customer belongs to the whole account, not to a venue.
type Customer struct {
	Synced
	Name      string  `json:"name"`
	Phone     string  `json:"phone"`
	StateCode string  `json:"stateCode"`
	Gstin     *string `json:"gstin"`
	Address   string  `json:"address"`
}

// Booking takes slots of one venue on one date. IsHoldRelease qualifies a change and is not stored.
type Booking struct {
	Synced
	VenueID                 uuid.UUID         `json:"venueId"`
	CustomerID              *uuid.UUID        `json:"customerId"`
	Date                    Date              `json:"date"`
	SlotIDs                 IDs               `json:"slotIds"`
	EventType               string            `json:"eventType"`
	Guests                  int               `json:"guests"`
	PackageID               *uuid.UUID        `json:"packageId"`
	Status                  api.BookingStatus `json:"status"`
	HoldUntil               *Date             `json:"holdUntil"`
	DiscountPaise           int64             `json:"discountPaise"`
	CancellationChargePaise int64             `json:"cancellationChargePaise"`
	ParentBookingID         *uuid.UUID        `json:"parentBookingId"`
	Note                    string            `json:"note"`
	IsBlock                 bool              `json:"isBlock"`
	Instalments             []api.Instalment  `json:"instalments" gorm:"serializer:json"`
	OpeningTotalPaise       int64             `json:"openingTotalPaise"`
	CreatedBy               uuid.UUID         `json:"createdBy"`
	IsHoldRelease           bool              `json:"isHoldRelease" gorm:"-"`
	// IsCreatedCancelled marks a booking whose creator resolved its conflict by cancelling.
	IsCreatedCancelled bool `json:"-"`
}

// GetRootID returns the id of the booking that holds the money: the parent's, or the booking's own.
func (b *Booking) GetRootID() uuid.UUID {
	if b.ParentBookingID != nil {
		return *b.ParentBookingID
	}
	return b.ID
}

// IsCancelled reports whether the booking has given up its slots and rooms.
func (b *Booking) IsCancelled() bool {
	return b.Status == api.BookingStatusCancelled
}

// GetStatus returns the status on the date today: a confirmed booking completes after its date.
func (b *Booking) GetStatus(today Date) api.BookingStatus {
	if b.Status == api.BookingStatusConfirmed && b.Date < today {
		return api.BookingStatusCompleted
	}
	return b.Status
}

// IsHoldExpired reports whether the booking is tentative and HoldUntil is before today.
func (b *Booking) IsHoldExpired(today Date) bool {
	return b.Status == api.BookingStatusTentative && b.HoldUntil != nil && *b.HoldUntil < today
}

// LineItem is one charge of a booking. SourceID is the catering order or room assignment that it bills.
type LineItem struct {
	Synced
	BookingID     uuid.UUID    `json:"bookingId"`
	Kind          api.ItemKind `json:"kind"`
	Description   string       `json:"description"`
	Qty           float64      `json:"qty"`
	UnitPaise     int64        `json:"unitPaise"`
	GstRatePct    float64      `json:"gstRatePct"`
	HsnSac        string       `json:"hsnSac"`
	SourceID      *uuid.UUID   `json:"sourceId"`
	CreationOrder int64        `json:"creationOrder"`
}

// BookingHistory holds what one mutation changed of one booking. MemberID is the nil UUID for a job.
type BookingHistory struct {
	AccountID     uuid.UUID
	BookingID     uuid.UUID
	Version       int64
	MutationIndex int
	MemberID      uuid.UUID
	OccurredAt    time.Time
	Changes       []api.HistoryChange `gorm:"serializer:json"`
}

// TableName implements GORM's Tabler.
func (BookingHistory) TableName() string { return "booking_history" }
