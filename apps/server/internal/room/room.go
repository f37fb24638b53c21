// Package room holds the rules of rooms and their assignments.
package room

import (
	"slices"
	"strings"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/catalog"
	"toran/server/internal/model"
	"toran/server/internal/sync"
	"toran/server/internal/venue"
)

// Entity lets catalog.write manage a venue's rooms.
var Entity = sync.Define(sync.Rules[model.Room]{
	Name:        "room",
	Writers:     []api.Permission{api.PermissionCatalogWrite},
	VenueFilter: venue.Filter,
	References:  []sync.Reference{sync.BelongsTo[model.Venue]("venueId")},
	Immutable:   []string{"venueId"},
	Apply: func(tx *sync.Tx, change sync.Change[model.Room]) error {
		return catalog.AuthorizeChange(tx, change, change.Record.VenueID)
	},
	Validate: requireUniqueNumber,
	BeforeRestore: func(_ *sync.Tx, record *model.Room) error {
		record.Archived = true
		return nil
	},
})

// requireUniqueNumber keeps one real room from being listed, and so sold, twice.
func requireUniqueNumber(tx *sync.Tx, _, record *model.Room) error {
	if record.Archived {
		return nil
	}
	rooms, err := sync.ListBy[model.Room](tx, "venueId", record.VenueID)
	if err != nil {
		return err
	}
	for _, other := range rooms {
		if other.ID == record.ID || !strings.EqualFold(strings.TrimSpace(other.Number), strings.TrimSpace(record.Number)) {
			continue
		}
		isTaken, err := isInService(tx, other)
		if err != nil {
			return err
		}
		if isTaken {
			return apperror.New(api.ErrorCodeDuplicateRecord, "venue %s already has room %q", record.VenueID, record.Number).
				WithField("number").WithConflictingID(other.ID.String())
		}
	}
	return nil
}

// isInService reports whether record can be assigned, or is archived with assigned nights from today on.
func isInService(tx *sync.Tx, record *model.Room) (bool, error) {
	if !record.Archived {
		return true, nil
	}
	assignments, err := sync.ListBy[model.RoomAssignment](tx, "roomId", record.ID)
	isUpcoming := func(assignment *model.RoomAssignment) bool { return assignment.CheckOut > tx.Today }
	return slices.ContainsFunc(assignments, isUpcoming), err
}
