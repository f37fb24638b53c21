// Package booking holds the rules of bookings, their functions and their line items.
package booking

import (
	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// Entity keeps two live bookings from sharing a slot.
var Entity = sync.Define(sync.Rules[model.Booking]{
	Name: "booking",
	Writers: []api.Permission{
		api.PermissionBookingWrite, api.PermissionBookingConfirm, api.PermissionBookingDelete, api.PermissionPaymentWrite,
	},
	VenueFilter: buildFilter("r"),
	References: []sync.Reference{
		sync.BelongsTo[model.Booking]("parentBookingId"),
		sync.Uses[model.Venue]("venueId"),
		sync.Uses[model.Slot]("slotIds"),
		sync.Uses[model.Customer]("customerId"),
		sync.Uses[model.Package]("packageId"),
	},
	Immutable:       []string{"parentBookingId", "isBlock"},
	FieldGroups:     [][]string{{"venueId", "date", "slotIds"}},
	UnstampedFields: []string{"status", "isHoldRelease"},
	History: &sync.History[model.Booking]{
		GetBookingID:  func(record *model.Booking) uuid.UUID { return record.ID },
		GetLabel:      func(record *model.Booking) string { return record.EventType },
		SummaryFields: []string{"venueId", "date", "slotIds", "eventType", "guests", "status", "parentBookingId"},
	},
	Prefetch:      func(tx *sync.Tx, record *model.Booking) { dayIndex.Prefetch(tx, getDayKey(record)) },
	Apply:         applyBooking,
	Validate:      validateBooking,
	AfterDelete:   unlinkEnquiries,
	BeforeRestore: prepareRestore,
})

func applyBooking(tx *sync.Tx, change sync.Change[model.Booking]) error {
	if err := authorizeBooking(tx, change); err != nil {
		return err
	}
	previous, record := change.Previous, change.Record
	isHoldRelease := record.IsHoldRelease
	record.IsHoldRelease = false
	switch {
	case change.IsDelete():
		return nil
	case record.OpeningTotalPaise != 0 && (change.IsCreate() || record.OpeningTotalPaise != previous.OpeningTotalPaise):
		return apperror.NewInvalidField("openingTotalPaise", "openingTotalPaise (%d) can only be set to 0", record.OpeningTotalPaise)
	case change.IsCreate():
		record.CreatedBy, record.IsCreatedCancelled = tx.Actor.MemberID, record.IsCancelled()
		return validateInitialStatus(record)
	case isHoldRelease && !previous.IsHoldExpired(tx.Today):
		return apperror.New(api.ErrorCodeHoldNotExpired, "booking %s is not a tentative booking with an expired hold", record.ID).
			WithConflictingID(record.ID.String())
	}
	tx.RecordMove(previous.VenueID, record.VenueID)
	if err := applyTransition(previous, record, tx.Today); err != nil {
		return err
	}
	return copyCustomerToChildren(tx, previous, record)
}

func validateBooking(tx *sync.Tx, previous, record *model.Booking) error {
	if err := validateKind(record); err != nil {
		return err
	}
	if err := validateWedding(tx, previous, record); err != nil {
		return err
	}
	if err := validateSlots(tx, previous, record); err != nil {
		return err
	}
	if previous == nil {
		return nil
	}
	if record.DiscountPaise < previous.DiscountPaise {
		deferTotalCheck(tx, record.ID)
	}
	if record.IsCancelled() && !previous.IsCancelled() {
		return freeRooms(tx, record)
	}
	return nil
}

// prepareRestore brings a booking back as cancelled, because its slots may have been sold again.
func prepareRestore(tx *sync.Tx, record *model.Booking) error {
	record.Status = api.BookingStatusCancelled
	if record.ParentBookingID == nil {
		return nil
	}
	if err := sync.Restore[model.Booking](tx, *record.ParentBookingID); err != nil {
		return err
	}
	parent, err := sync.Get[model.Booking](tx, *record.ParentBookingID)
	if err != nil {
		return err
	}
	record.CustomerID = parent.CustomerID
	return nil
}

// validateKind checks the fields that a block and a child booking may not have.
func validateKind(record *model.Booking) error {
	hasMoney := record.DiscountPaise != 0 || record.CancellationChargePaise != 0 || len(record.Instalments) > 0
	switch {
	case !record.IsBlock && record.CustomerID == nil:
		return apperror.NewInvalidField("customerId", "customerId is required unless isBlock")
	case record.IsBlock && (hasMoney || record.CustomerID != nil || record.PackageID != nil || record.ParentBookingID != nil):
		return apperror.NewInvalidField("isBlock", "a block has no customer, package, parent or money")
	case record.ParentBookingID != nil && hasMoney:
		return apperror.NewInvalidField("parentBookingId", "discount, cancellation charge and instalments belong to the parent booking")
	default:
		return nil
	}
}

// RequireEvent returns an invalid_field error if record is a block, which takes no items, rooms or food.
func RequireEvent(record *model.Booking) error {
	if record.IsBlock {
		return apperror.NewInvalidField("bookingId", "booking %s is a block", record.ID)
	}
	return nil
}

func freeRooms(tx *sync.Tx, record *model.Booking) error {
	assignments, err := sync.ListBy[model.RoomAssignment](tx, "bookingId", record.ID)
	if err != nil {
		return err
	}
	for _, assignment := range assignments {
		if err := sync.Delete(tx, assignment); err != nil {
			return err
		}
	}
	return nil
}

// unlinkEnquiries reopens the enquiry of a deleted booking, so that it can be converted again.
func unlinkEnquiries(tx *sync.Tx, record *model.Booking) error {
	enquiries, err := sync.ListBy[model.Enquiry](tx, "bookingId", record.ID)
	for _, converted := range enquiries {
		converted.BookingID, converted.Stage = nil, api.EnquiryStageNegotiating
		sync.Save(tx, converted)
	}
	return err
}
