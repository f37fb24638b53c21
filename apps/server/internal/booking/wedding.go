package booking

import (
	"cmp"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// ListFunctions returns the booking rootID and then its children by date, cancelled ones included.
func ListFunctions(tx *sync.Tx, rootID uuid.UUID) ([]*model.Booking, error) {
	root, err := sync.Get[model.Booking](tx, rootID)
	if err != nil {
		return nil, err
	}
	children, err := sync.ListBy[model.Booking](tx, "parentBookingId", rootID)
	slices.SortFunc(children, func(first, second *model.Booking) int {
		return cmp.Or(cmp.Compare(first.Date, second.Date), slices.Compare(first.ID[:], second.ID[:]))
	})
	return append([]*model.Booking{root}, children...), err
}

// ListLines returns the line items of the functions of rootID that are not cancelled, in creation order.
func ListLines(tx *sync.Tx, rootID uuid.UUID) ([]*model.LineItem, error) {
	functions, err := ListFunctions(tx, rootID)
	if err != nil {
		return nil, err
	}
	var lines []*model.LineItem
	for _, function := range functions {
		if function.IsCancelled() {
			continue
		}
		functionLines, err := sync.ListBy[model.LineItem](tx, "bookingId", function.ID)
		if err != nil {
			return nil, err
		}
		lines = append(lines, functionLines...)
	}
	slices.SortFunc(lines, func(first, second *model.LineItem) int {
		return cmp.Or(cmp.Compare(first.CreationOrder, second.CreationOrder), slices.Compare(first.ID[:], second.ID[:]))
	})
	return lines, nil
}

func copyCustomerToChildren(tx *sync.Tx, previous, record *model.Booking) error {
	if reflect.DeepEqual(previous.CustomerID, record.CustomerID) {
		return nil
	}
	children, err := sync.ListBy[model.Booking](tx, "parentBookingId", record.ID)
	if err != nil {
		return err
	}
	for _, child := range children {
		if !child.IsCancelled() {
			if err := RequireEdit(tx, child); err != nil {
				return err
			}
		}
		child.CustomerID = record.CustomerID
		sync.Save(tx, child)
	}
	return nil
}

// validateWedding checks what a wedding's functions must share, when record is added or changed in those.
func validateWedding(tx *sync.Tx, previous, record *model.Booking) error {
	if previous != nil && previous.VenueID == record.VenueID && reflect.DeepEqual(previous.CustomerID, record.CustomerID) {
		return nil
	}
	functions, err := ListFunctions(tx, record.GetRootID())
	if err != nil {
		return err
	}
	parent := functions[0]
	if parent.ParentBookingID != nil || parent.IsBlock && len(functions) > 1 {
		return apperror.NewInvalidField("parentBookingId", "booking %s is a child booking or a block", parent.ID)
	}
	for _, child := range functions[1:] {
		if !reflect.DeepEqual(child.CustomerID, parent.CustomerID) {
			return apperror.NewInvalidField("customerId", "child booking %s must have the customerId of its parent", child.ID)
		}
		if (record.ID == parent.ID || record.ID == child.ID) && !child.IsCancelled() {
			if err := requireSameGstin(tx, parent.VenueID, child.VenueID); err != nil {
				return err
			}
		}
	}
	return nil
}

func requireSameGstin(tx *sync.Tx, parentVenueID, childVenueID uuid.UUID) error {
	parentVenue, err := sync.Get[model.Venue](tx, parentVenueID)
	if err != nil {
		return err
	}
	childVenue, err := sync.Get[model.Venue](tx, childVenueID)
	if err != nil {
		return err
	}
	if !reflect.DeepEqual(parentVenue.Gstin, childVenue.Gstin) {
		return apperror.NewInvalidField("venueId", "venues %s and %s of one wedding must share a GSTIN", parentVenueID, childVenueID)
	}
	return nil
}
