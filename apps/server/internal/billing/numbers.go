package billing

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"toran/server/api"
	"toran/server/internal/apperror"
	"toran/server/internal/clock"
	"toran/server/internal/model"
	"toran/server/internal/sync"
	"toran/server/internal/venue"
)

// maxNumberLength is the limit of rule 46 of the CGST Rules.
const maxNumberLength = 16

// The letters that distinguish a venue's series.
const (
	receiptLetter    = "R"
	refundLetter     = "F"
	creditNoteLetter = "C"
)

var numberPattern = regexp.MustCompile(`^(.*/|.*[RF]\d{4})(\d{4,6})$`)

// SplitNumber returns the series and the sequence of a document number that this package allocated.
func SplitNumber(number string) (series string, seq int) {
	match := numberPattern.FindStringSubmatch(number)
	if match == nil {
		return number, 0
	}
	// The pattern admits at most six digits, so Atoi cannot fail.
	seq, _ = strconv.Atoi(match[2])
	return match[1], seq
}

// allocateInvoiceNumber returns a number such as HALL/26-27/0042. Like every counter here, it
// changes in the document's own transaction, under the account's lock, so a series has no gap.
func allocateInvoiceNumber(tx *sync.Tx, issuer *model.Venue) (string, error) {
	if year := clock.GetFinancialYear(tx.Now); year > issuer.InvoiceFinancialYear {
		issuer.InvoiceFinancialYear, issuer.NextInvoiceSeq = year, 1
	}
	number := formatNumber(issuer, clock.FormatFinancialYear(issuer.InvoiceFinancialYear), issuer.NextInvoiceSeq)
	issuer.NextInvoiceSeq++
	sync.Save(tx, issuer)
	return claimNumber(tx, issuer, number)
}

// allocateSeriesNumber returns a number such as HALL/R2627/0042, in the financial year of date.
func allocateSeriesNumber(tx *sync.Tx, issuer *model.Venue, letter string, date time.Time) (string, error) {
	series := letter + strings.ReplaceAll(clock.FormatFinancialYear(clock.GetFinancialYear(date)), "-", "")
	id := model.DeriveID(issuer.ID, series)
	sequence, err := sync.Find[model.DocumentSequence](tx, id)
	if err != nil {
		return "", err
	}
	if sequence == nil {
		sequence = &model.DocumentSequence{Synced: model.Synced{ID: id}, VenueID: issuer.ID, Series: series}
	}
	sequence.LastSeq++
	sync.Save(tx, sequence)

	number := formatNumber(issuer, series, sequence.LastSeq)
	// Money that has changed hands must get a number, so drop the separators to fit more digits.
	if len(number) > maxNumberLength && letter != creditNoteLetter {
		number = strings.ReplaceAll(number, "/", "")
	}
	return claimNumber(tx, issuer, number)
}

func formatNumber(issuer *model.Venue, series string, seq int) string {
	return fmt.Sprintf("%s/%s/%04d", issuer.InvoicePrefix, series, seq)
}

func claimNumber(tx *sync.Tx, issuer *model.Venue, number string) (string, error) {
	if len(number) > maxNumberLength {
		return "", apperror.New(api.ErrorCodeLimitExceeded,
			"number %s exceeds %d characters; shorten invoicePrefix", number, maxNumberLength).WithField("invoicePrefix")
	}
	return number, venue.ClaimPrefix(tx, issuer)
}
