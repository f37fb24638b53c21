package billing

import (
	"github.com/google/uuid"

	"toran/server/internal/model"
	"toran/server/internal/sync"
)

// SkipNumbers uses up count numbers of each of a venue's series in the current financial year, so that
// a restored database does not repeat the numbers that were issued after its backup.
func SkipNumbers(tx *sync.Tx, venueID uuid.UUID, count int) error {
	issuer, err := sync.Get[model.Venue](tx, venueID)
	if err != nil {
		return err
	}
	for range count {
		if _, err := allocateInvoiceNumber(tx, issuer); err != nil {
			return err
		}
		for _, letter := range []string{receiptLetter, refundLetter, creditNoteLetter} {
			if _, err := allocateSeriesNumber(tx, issuer, letter, tx.Now); err != nil {
				return err
			}
		}
	}
	return nil
}
