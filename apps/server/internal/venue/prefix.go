package venue

import (
	"cmp"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/model"
	"toran/server/internal/sync"
)

const (
	derivedPrefixLength = 4
	maxPrefixLength     = 5
	fallbackPrefix      = "HALL"
)

// UsedPrefixEntity is the server-only table of the prefixes that have numbered a document.
var UsedPrefixEntity = sync.Define(sync.Rules[model.UsedPrefix]{Name: "usedPrefix"})

// ClaimPrefix records that the venue's prefix has numbered a document, so that no other venue can take it.
func ClaimPrefix(tx *sync.Tx, record *model.Venue) error {
	id := model.DeriveID(tx.Actor.AccountID, record.InvoicePrefix)
	used, err := sync.Find[model.UsedPrefix](tx, id)
	if err == nil && used == nil {
		sync.Save(tx, &model.UsedPrefix{Synced: model.Synced{ID: id}, Prefix: record.InvoicePrefix, VenueID: record.ID})
	}
	return err
}

func validatePrefix(tx *sync.Tx, record *model.Venue) error {
	holderIDs, err := mapTakenPrefixes(tx, record.ID)
	if err != nil {
		return err
	}
	if holderID, isTaken := holderIDs[record.InvoicePrefix]; isTaken {
		return apperror.New(api.ErrorCodePrefixTaken, "invoicePrefix %s belongs to venue %s", record.InvoicePrefix, holderID).
			WithField("invoicePrefix").WithConflictingID(holderID.String())
	}
	return nil
}

// mapTakenPrefixes returns the venue of each prefix that a venue other than venueID has or has used.
func mapTakenPrefixes(tx *sync.Tx, venueID uuid.UUID) (map[string]uuid.UUID, error) {
	venues, err := sync.ListBy[model.Venue](tx, "accountId", tx.Actor.AccountID)
	if err != nil {
		return nil, err
	}
	usedPrefixes, err := sync.ListBy[model.UsedPrefix](tx, "accountId", tx.Actor.AccountID)
	if err != nil {
		return nil, err
	}
	holderIDs := map[string]uuid.UUID{}
	for _, other := range venues {
		if other.ID != venueID {
			holderIDs[other.InvoicePrefix] = other.ID
		}
	}
	for _, used := range usedPrefixes {
		if used.VenueID != venueID {
			holderIDs[used.Prefix] = used.VenueID
		}
	}
	return holderIDs, nil
}

// findFreePrefix returns preferred or, if that is taken, its start with the lowest free number.
func findFreePrefix(tx *sync.Tx, venueID uuid.UUID, preferred string) (string, error) {
	holderIDs, err := mapTakenPrefixes(tx, venueID)
	if err != nil {
		return "", err
	}
	candidate := preferred
	for number := 2; holderIDs[candidate] != uuid.Nil; number++ {
		suffix := strconv.Itoa(number)
		candidate = preferred[:min(len(preferred), maxPrefixLength-len(suffix))] + suffix
	}
	return candidate, nil
}

// derivePrefix returns the first Latin letters of name, in capitals.
func derivePrefix(name string) string {
	letters := strings.Map(func(character rune) rune {
		if character < 'A' || character > 'Z' {
			return -1
		}
		return character
	}, strings.ToUpper(name))
	return cmp.Or(letters[:min(len(letters), derivedPrefixLength)], fallbackPrefix)
}
