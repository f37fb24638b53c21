package catering

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/booking"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// OrderEntity keeps one catering order for each booking, and treats a change to it as an edit of the booking.
var OrderEntity = sync.Define(sync.Rules[model.CateringOrder]{
	Name:        "cateringOrder",
	Writers:     []api.Permission{api.PermissionBookingWrite, api.PermissionBookingConfirm},
	VenueFilter: booking.Filter,
	References:  []sync.Reference{sync.BelongsTo[model.Booking]("bookingId")},
	Immutable:   []string{"bookingId"},
	FieldGroups: [][]string{{"plates", "vegPlates"}},
	GetSourceID: func(order *model.CateringOrder) *uuid.UUID { return &order.BookingID },
	History: &sync.History[model.CateringOrder]{
		GetBookingID:  func(order *model.CateringOrder) uuid.UUID { return order.BookingID },
		SummaryFields: []string{"plates", "vegPlates", "guaranteedPlates"},
	},
	Prefetch: func(tx *sync.Tx, order *model.CateringOrder) {
		for _, item := range order.Items {
			sync.Prefetch[model.MenuItem](tx, "id", item.MenuItemID)
		}
	},
	Apply: applyOrder,
	Validate: func(_ *sync.Tx, _, order *model.CateringOrder) error {
		if order.VegPlates > order.Plates {
			return apperror.NewInvalidField("vegPlates", "vegPlates (%d) must not exceed plates (%d)", order.VegPlates, order.Plates)
		}
		return nil
	},
	AfterDelete: func(tx *sync.Tx, order *model.CateringOrder) error { return booking.DeleteSourcedLine(tx, order.ID) },
})

func applyOrder(tx *sync.Tx, change sync.Change[model.CateringOrder]) error {
	previous, order := cmp.Or(change.Previous, &model.CateringOrder{}), change.Record
	owner, err := sync.Get[model.Booking](tx, order.BookingID)
	if err != nil {
		return err
	}
	if err := cmp.Or(booking.RequireEdit(tx, owner), booking.RequireEvent(owner)); err != nil {
		return err
	}
	for _, item := range order.Items {
		isSameMenuItem := func(other api.CateringItem) bool { return other.MenuItemID == item.MenuItemID }
		if !slices.ContainsFunc(previous.Items, isSameMenuItem) {
			if err := resolveMenuItem(tx, item.MenuItemID); err != nil {
				return err
			}
		}
	}
	return nil
}

func resolveMenuItem(tx *sync.Tx, id uuid.UUID) error {
	if err := sync.Restore[model.MenuItem](tx, id); err != nil {
		return err
	}
	item, err := sync.Get[model.MenuItem](tx, id)
	if err != nil {
		return err
	}
	return tx.Actor.RequireVenue(item.VenueID)
}
