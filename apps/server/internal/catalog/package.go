package catalog

import (
	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/model"
	"toran/server/internal/sync"
	"toran/server/internal/venue"
)

// PackageEntity lets catalog.write manage a venue's packages.
var PackageEntity = sync.Define(sync.Rules[model.Package]{
	Name:        "package",
	Writers:     []api.Permission{api.PermissionCatalogWrite},
	VenueFilter: venue.Filter,
	References:  []sync.Reference{sync.BelongsTo[model.Venue]("venueId")},
	Immutable:   []string{"venueId"},
	Apply: func(tx *sync.Tx, change sync.Change[model.Package]) error {
		return AuthorizeChange(tx, change, change.Record.VenueID)
	},
	BeforeRestore: func(_ *sync.Tx, record *model.Package) error {
		record.Archived = true
		return nil
	},
})

// AuthorizePackage checks that a packageID other than previousID is of one of the actor's venues.
func AuthorizePackage(tx *sync.Tx, previousID, packageID *uuid.UUID) error {
	if packageID == nil || previousID != nil && *previousID == *packageID {
		return nil
	}
	chosen, err := sync.Get[model.Package](tx, *packageID)
	if err != nil {
		return err
	}
	return tx.Actor.RequireVenue(chosen.VenueID)
}
