// Package catering holds the rules of menu items and catering orders.
package catering

import (
	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/catalog"
	"toran/server/internal/model"
	"toran/server/internal/sync"
	"toran/server/internal/venue"
)

// MenuItemEntity lets catalog.write manage a venue's menu.
var MenuItemEntity = sync.Define(sync.Rules[model.MenuItem]{
	Name:        "menuItem",
	Writers:     []api.Permission{api.PermissionCatalogWrite},
	VenueFilter: venue.Filter,
	References:  []sync.Reference{sync.BelongsTo[model.Venue]("venueId")},
	Immutable:   []string{"venueId"},
	Apply: func(tx *sync.Tx, change sync.Change[model.MenuItem]) error {
		return catalog.AuthorizeChange(tx, change, change.Record.VenueID)
	},
	AfterDelete: requireNoOrder,
	BeforeRestore: func(_ *sync.Tx, item *model.MenuItem) error {
		item.Archived = true
		return nil
	},
})

var menuItemIndex = sync.Index[model.CateringOrder]{
	Condition: "r.items @> jsonb_build_array(jsonb_build_object('menuItemId', key.id))",
	GetKeys: func(order *model.CateringOrder) []sync.Key {
		keys := make([]sync.Key, len(order.Items))
		for index, item := range order.Items {
			keys[index].ID = item.MenuItemID
		}
		return keys
	},
}

func requireNoOrder(tx *sync.Tx, item *model.MenuItem) error {
	orders, err := menuItemIndex.List(tx, sync.Key{ID: item.ID})
	if len(orders) > 0 {
		return apperror.New(api.ErrorCodeRecordInUse, "menuItem %s is used by a cateringOrder", item.ID)
	}
	return err
}
