// Package enquiry holds the rules of enquiries, their conversion and their quotations.
package enquiry

import (
	"cmp"
	"reflect"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/booking"
	"toran/server/internal/model"
	"toran/server/internal/sync"
	"toran/server/internal/venue"
)

var readers = []api.Permission{api.PermissionEnquiryWrite, api.PermissionReportsRead}

// Entity lets an enquiry be converted into one booking.
var Entity = sync.Define(sync.Rules[model.Enquiry]{
	Name:        "enquiry",
	Writers:     []api.Permission{api.PermissionEnquiryWrite},
	Readers:     readers,
	VenueFilter: venue.Filter,
	References: []sync.Reference{
		sync.Uses[model.Venue]("venueId"),
		sync.Uses[model.Customer]("customerId"),
		sync.Mentions[model.Booking]("bookingId"),
	},
	UnstampedFields: []string{"bookingId"},
	Apply:           applyEnquiry,
})

func applyEnquiry(tx *sync.Tx, change sync.Change[model.Enquiry]) error {
	record := change.Record
	previous := cmp.Or(change.Previous, &model.Enquiry{VenueID: record.VenueID, CreatedAt: tx.ChangedAt})
	if err := cmp.Or(tx.Actor.RequireVenue(previous.VenueID), tx.Actor.RequireVenue(record.VenueID)); err != nil {
		return err
	}
	if change.IsDelete() {
		return tx.Actor.Require(api.PermissionBookingDelete)
	}
	record.CreatedAt = previous.CreatedAt
	tx.RecordMove(previous.VenueID, record.VenueID)
	if record.BookingID != nil {
		record.Stage = api.EnquiryStageWon
	}
	switch {
	case reflect.DeepEqual(previous.BookingID, record.BookingID):
		return nil
	case previous.BookingID != nil:
		return apperror.New(api.ErrorCodeEnquiryConverted, "enquiry %s is already linked to booking %s", record.ID, previous.BookingID).
			WithField("bookingId").WithConflictingID(previous.BookingID.String())
	default:
		return authorizeConversion(tx, *record.BookingID)
	}
}

func authorizeConversion(tx *sync.Tx, bookingID uuid.UUID) error {
	linked, err := sync.Get[model.Booking](tx, bookingID)
	if err != nil {
		return err
	}
	return cmp.Or(tx.Actor.Require(api.PermissionBookingWrite), booking.RequireAccess(tx, linked), booking.RequireEvent(linked))
}
