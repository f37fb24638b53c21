// Package export builds the workbooks that leave the app: the GST return and the account's data.
package export

import (
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"gorm.io/gorm"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apperror"
	"toran/server/internal/billing"
	"toran/server/internal/clock"
	"toran/server/internal/database"
	"toran/server/internal/model"
	"toran/server/internal/spreadsheet"
	"toran/server/internal/tax"
)

// largeInvoicePaise is the value above which an inter-state invoice to an unregistered customer is
// reported by itself.
const largeInvoicePaise = 1_00_000_00

type returnRow map[column]any

// summaryKey identifies a row of a sheet that sums documents. code is a state code or a SAC.
type summaryKey struct {
	sheetName string
	code      string
	ratePct   float64
}

// gstr1 collects the rows of each sheet. It only adds amounts that the documents store.
type gstr1 struct {
	rows      map[string][]returnRow
	summaries map[summaryKey]tax.Amounts
}

// BuildGstr1 returns the GSTR-1 workbook of gstin for month (YYYY-MM), followed by the sales and
// receipts registers.
func BuildGstr1(ctx context.Context, db *gorm.DB, actor access.Actor, gstin, month string) ([]byte, error) {
	if err := actor.Require(api.PermissionReportsRead); err != nil {
		return nil, err
	}
	start, err := clock.ParseDate(month + "-01")
	if err != nil {
		return nil, apperror.NewInvalidField("month", "month (%q) must be YYYY-MM", month)
	}
	documents := &taxMonth{gstin: gstin, start: start, end: start.AddDate(0, 1, 0)}
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return documents.load(tx, actor) }, database.SnapshotOptions)
	if err != nil {
		return nil, fmt.Errorf("load documents: %w", err)
	}

	report := &gstr1{rows: map[string][]returnRow{}, summaries: map[summaryKey]tax.Amounts{}}
	for _, invoice := range documents.invoices {
		if invoice.Status == api.InvoiceStatusIssued {
			report.addInvoice(invoice)
		}
	}
	for _, note := range documents.creditNotes {
		report.addCreditNote(note, documents.creditedInvoices[note.InvoiceID])
	}
	report.addAdvances(documents)
	report.addSummaryRows()
	report.rows[sheetDocuments] = listDocumentRuns(documents)

	return spreadsheet.Write(append(report.buildSheets(documents), buildSalesRegister(documents), buildReceiptsRegister(documents)))
}

// destination names the sheets on which an invoice, its credit notes and its SACs are reported.
type destination struct {
	invoiceSheet, noteSheet, hsnSheet string
}

func classifyInvoice(invoice *model.Invoice) destination {
	switch {
	case invoice.Recipient.Gstin != nil:
		return destination{sheetB2B, sheetNotesB2B, sheetHsnB2B}
	case invoice.PlaceOfSupply != invoice.Supplier.StateCode && invoice.GrandTotal > largeInvoicePaise:
		return destination{sheetB2CLarge, sheetNotesB2CLarge, sheetHsnB2C}
	default:
		return destination{sheetB2CSmall, sheetB2CSmall, sheetHsnB2C}
	}
}

func (r *gstr1) addInvoice(invoice *model.Invoice) {
	sheets := classifyInvoice(invoice)
	lineRates := billing.ListLineRates(invoice.Lines)
	for index, rate := range lineRates {
		r.addToSummary(summaryKey{sheets.hsnSheet, invoice.Lines[index].HsnSac, rate.GstRatePct}, rate.Amounts)
	}
	for _, rate := range tax.SumByRate(lineRates) {
		if sheets.invoiceSheet == sheetB2CSmall {
			r.addToSummary(summaryKey{sheetB2CSmall, invoice.PlaceOfSupply, rate.GstRatePct}, rate.Amounts)
			continue
		}
		row := buildDocumentRow(invoice, rate)
		row[columnInvoiceNumber], row[columnInvoiceDate] = invoice.Number, formatReturnDate(invoice.IssuedAt)
		row[columnInvoiceValue] = spreadsheet.Paise(invoice.GrandTotal)
		r.rows[sheets.invoiceSheet] = append(r.rows[sheets.invoiceSheet], row)
	}
}

func (r *gstr1) addCreditNote(note *model.CreditNote, invoice *model.Invoice) {
	sheets := classifyInvoice(invoice)
	for _, rate := range billing.DecodeTaxes(note.Taxes) {
		r.subtractFromHsnSummary(sheets.hsnSheet, rate, invoice.Lines)
		if sheets.noteSheet == sheetB2CSmall {
			r.addToSummary(summaryKey{sheetB2CSmall, invoice.PlaceOfSupply, rate.GstRatePct}, rate.Negate())
			continue
		}
		row := buildDocumentRow(invoice, rate)
		row[columnNoteNumber], row[columnNoteDate] = note.Number, formatReturnDate(note.IssuedAt)
		row[columnNoteValue] = spreadsheet.Paise(note.AmountPaise)
		r.rows[sheets.noteSheet] = append(r.rows[sheets.noteSheet], row)
	}
}

// subtractFromHsnSummary allocates a credit over the invoice's lines of its rate, since a credit
// note names no SAC.
func (r *gstr1) subtractFromHsnSummary(sheetName string, credit tax.RateAmounts, lines []api.InvoiceLine) {
	weights := make([]int64, len(lines))
	for index, line := range lines {
		if line.GstRatePct == credit.GstRatePct {
			weights[index] = line.TaxablePaise
		}
	}
	taxable, cgst := tax.Allocate(credit.TaxablePaise, weights), tax.Allocate(credit.Cgst, weights)
	sgst, igst := tax.Allocate(credit.Sgst, weights), tax.Allocate(credit.Igst, weights)
	for index, line := range lines {
		share := tax.Amounts{TaxablePaise: taxable[index], Cgst: cgst[index], Sgst: sgst[index], Igst: igst[index]}
		r.addToSummary(summaryKey{sheetName, line.HsnSac, credit.GstRatePct}, share.Negate())
	}
}

func buildDocumentRow(invoice *model.Invoice, rate tax.RateAmounts) returnRow {
	row := returnRow{
		columnRecipientGstin: getText(invoice.Recipient.Gstin),
		columnPlaceOfSupply:  formatPlaceOfSupply(invoice.PlaceOfSupply),
		columnRate:           rate.GstRatePct,
		columnTaxableValue:   spreadsheet.Paise(rate.TaxablePaise),
	}
	// The government's tool rejects a row whose name is not ASCII, and accepts an empty name.
	if !strings.ContainsFunc(invoice.Recipient.Name, func(character rune) bool { return character > unicode.MaxASCII }) {
		row[columnReceiverName] = invoice.Recipient.Name
	}
	return row
}

func (r *gstr1) addToSummary(key summaryKey, amounts tax.Amounts) {
	r.summaries[key] = r.summaries[key].Add(amounts)
}

func formatReturnDate(instant time.Time) string {
	return instant.In(clock.India).Format("02-Jan-2006")
}

func getText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
