package enquiry

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/catalog"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// QuotationEntity keeps one quotation for each enquiry.
var QuotationEntity = sync.Define(sync.Rules[model.Quotation]{
	Name:    "quotation",
	Writers: []api.Permission{api.PermissionEnquiryWrite},
	Readers: readers,
	VenueFilter: `EXISTS (SELECT FROM enquiries e
		WHERE e.account_id = r.account_id AND e.id = r.enquiry_id AND e.venue_id = ANY (@venue_ids) OFFSET 0)`,
	References: []sync.Reference{
		sync.BelongsTo[model.Enquiry]("enquiryId"),
		sync.Mentions[model.Slot]("slotIds"),
		sync.Uses[model.Package]("packageId"),
	},
	Immutable:   []string{"enquiryId"},
	GetSourceID: func(quotation *model.Quotation) *uuid.UUID { return &quotation.EnquiryID },
	Apply:       applyQuotation,
})

func applyQuotation(tx *sync.Tx, change sync.Change[model.Quotation]) error {
	previous, quotation := cmp.Or(change.Previous, &model.Quotation{}), change.Record
	source, err := sync.Get[model.Enquiry](tx, quotation.EnquiryID)
	if err != nil {
		return err
	}
	if err := tx.Actor.RequireVenue(source.VenueID); err != nil {
		return err
	}
	if change.IsDelete() {
		return tx.Actor.Require(api.PermissionBookingDelete)
	}
	for _, slotID := range quotation.SlotIDs {
		slot, err := sync.Find[model.Slot](tx, slotID)
		if err != nil {
			return err
		}
		if slot != nil && !slices.Contains(previous.SlotIDs, slotID) {
			if err := tx.Actor.RequireVenue(slot.VenueID); err != nil {
				return err
			}
		}
	}
	return catalog.AuthorizePackage(tx, previous.PackageID, quotation.PackageID)
}
