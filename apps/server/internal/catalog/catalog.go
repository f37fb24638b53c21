// Package catalog holds the rules of packages, and those that they share with rooms and menu items.
package catalog

import (
	"cmp"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/sync"
)

// AuthorizeChange checks a change to a package, room or menu item of venueID. A delete also needs
// booking.delete.
func AuthorizeChange[T any](tx *sync.Tx, change sync.Change[T], venueID uuid.UUID) error {
	if change.IsDelete() {
		return cmp.Or(tx.Actor.RequireVenue(venueID), tx.Actor.Require(api.PermissionBookingDelete))
	}
	return tx.Actor.RequireVenue(venueID)
}
