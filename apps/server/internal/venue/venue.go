// Package venue holds the rules of venues, their slots and their document prefixes.
package venue

import (
	"slices"
	"strings"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/clock"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// Filter is the VenueFilter of an entity that has a venueId.
const Filter = "r.venue_id = ANY (@venue_ids)"

// Entity lets settings.write manage venues, and invoice.issue fill in their empty billing details.
var Entity = sync.Define(sync.Rules[model.Venue]{
	Name:            "venue",
	Writers:         []api.Permission{api.PermissionSettingsWrite, api.PermissionInvoiceIssue},
	VenueFilter:     "r.id = ANY (@venue_ids)",
	UnstampedFields: []string{"nextInvoiceSeq"},
	Apply:           applyVenue,
	Validate:        validateVenue,
	BeforeRestore:   prepareRestore,
})

func applyVenue(tx *sync.Tx, change sync.Change[model.Venue]) error {
	if !isFillingBillingDetails(change) {
		if err := tx.Actor.Require(api.PermissionSettingsWrite); err != nil {
			return err
		}
	}
	if change.IsCreate() {
		return initializeVenue(tx, change.Record)
	}
	if err := tx.Actor.RequireVenue(change.Record.ID); err != nil {
		return err
	}
	if change.Has("nextInvoiceSeq") {
		return raiseInvoiceSequence(tx, change.Previous, change.Record)
	}
	return nil
}

func isFillingBillingDetails(change sync.Change[model.Venue]) bool {
	if !change.HasOnly("legalName", "address", "termsAndConditions", "gstin", "phone", "upiId") {
		return false
	}
	// A GSTIN of another state implies a new stateCode, which decides the tax.
	if gstin := change.Record.Gstin; change.Has("gstin") && gstin != nil && !strings.HasPrefix(*gstin, change.Record.StateCode) {
		return false
	}
	previous, record := listBillingDetails(change.Previous), listBillingDetails(change.Record)
	return slices.EqualFunc(previous, record, func(previous, value *string) bool {
		return previous == nil || *previous == "" || value != nil && *value == *previous
	})
}

func listBillingDetails(record *model.Venue) []*string {
	return []*string{&record.LegalName, &record.Address, &record.TermsAndConditions, record.Gstin, record.Phone, record.UpiID}
}

func initializeVenue(tx *sync.Tx, record *model.Venue) (err error) {
	record.InvoiceFinancialYear = clock.GetFinancialYear(tx.ChangedAt)
	if record.InvoicePrefix == "" {
		if record.InvoicePrefix, err = findFreePrefix(tx, record.ID, derivePrefix(record.Name)); err != nil {
			return err
		}
	}
	if tx.Actor.IsOwner() {
		return nil
	}
	// Without this, a member could neither see nor set up the venue that they added.
	member, err := sync.Get[model.Member](tx, tx.Actor.MemberID)
	if err != nil {
		return err
	}
	member.VenueIDs = append(slices.Clone(member.VenueIDs), record.ID)
	tx.Actor.VenueIDs = member.VenueIDs
	sync.Save(tx, member)
	return nil
}

// raiseInvoiceSequence applies nextInvoiceSeq to the financial year in which it was entered, so that a
// mutation that is pushed after 1 April leaves no gap in the new series.
func raiseInvoiceSequence(tx *sync.Tx, previous, record *model.Venue) error {
	year := clock.GetFinancialYear(tx.ChangedAt)
	if year < previous.InvoiceFinancialYear {
		record.NextInvoiceSeq = previous.NextInvoiceSeq
		return nil
	}
	record.InvoiceFinancialYear = year
	if previous.InvoiceFinancialYear == record.InvoiceFinancialYear && record.NextInvoiceSeq < previous.NextInvoiceSeq {
		return apperror.NewInvalidField("nextInvoiceSeq",
			"nextInvoiceSeq (%d) must not be below its current value (%d)", record.NextInvoiceSeq, previous.NextInvoiceSeq)
	}
	return nil
}

func validateVenue(tx *sync.Tx, previous, record *model.Venue) error {
	totalPercent := 0
	for _, step := range record.InstalmentPlan {
		totalPercent += step.Percent
	}
	if len(record.InstalmentPlan) > 0 && totalPercent != 100 {
		return apperror.NewInvalidField("instalmentPlan", "the percentages of instalmentPlan add up to %d, not 100", totalPercent)
	}
	hasDefault := map[api.ItemKind]bool{}
	for _, taxDefault := range record.TaxDefaults {
		if hasDefault[taxDefault.Kind] {
			return apperror.NewInvalidField("taxDefaults", "taxDefaults lists the kind %s twice", taxDefault.Kind)
		}
		hasDefault[taxDefault.Kind] = true
	}
	if previous != nil && previous.InvoicePrefix == record.InvoicePrefix {
		return nil
	}
	return validatePrefix(tx, record)
}

func prepareRestore(tx *sync.Tx, record *model.Venue) (err error) {
	record.Archived = true
	record.InvoicePrefix, err = findFreePrefix(tx, record.ID, record.InvoicePrefix)
	return err
}
