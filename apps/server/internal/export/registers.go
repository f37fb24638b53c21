package export

import (
	"slices"

	"toran/server/api"
	"toran/server/internal/billing"
	"toran/server/internal/clock"
	"toran/server/internal/spreadsheet"
	"toran/server/internal/tax"
)

var (
	taxHeadings = []string{"Taxable Value", "CGST", "SGST/UTGST", "IGST"}
	kindLabels  = map[api.PaymentKind]string{
		api.PaymentKindPayment: "Payment", api.PaymentKindRefund: "Refund", api.PaymentKindDeposit: "Deposit",
		api.PaymentKindDepositRefund: "Deposit returned", api.PaymentKindDepositApplied: "Deposit applied",
	}
	modeLabels = map[api.PaymentMode]string{
		api.PaymentModeCash: "Cash", api.PaymentModeUpi: "UPI", api.PaymentModeCard: "Card",
		api.PaymentModeBankTransfer: "Bank transfer", api.PaymentModeCheque: "Cheque",
	}
)

// buildSalesRegister lists the issued invoices, then the credit notes as negative amounts.
func buildSalesRegister(month *taxMonth) spreadsheet.Sheet {
	var rows [][]any
	for _, invoice := range month.invoices {
		if invoice.Status != api.InvoiceStatusIssued {
			continue
		}
		amounts := tax.Amounts{TaxablePaise: invoice.TaxableTotal, Cgst: invoice.Cgst, Sgst: invoice.Sgst, Igst: invoice.Igst}
		rows = append(rows, slices.Concat([]any{
			spreadsheet.Date(clock.FormatDate(invoice.IssuedAt)), "Invoice", invoice.Number, nil, invoice.Supplier.Name,
			invoice.Recipient.Name, getText(invoice.Recipient.Gstin), formatPlaceOfSupply(invoice.PlaceOfSupply),
		}, listTaxCells(amounts), []any{spreadsheet.Paise(invoice.RoundOffPaise), spreadsheet.Paise(invoice.GrandTotal)}))
	}
	for _, note := range month.creditNotes {
		invoice := month.creditedInvoices[note.InvoiceID]
		rows = append(rows, slices.Concat([]any{
			spreadsheet.Date(clock.FormatDate(note.IssuedAt)), "Credit note", note.Number, invoice.Number, invoice.Supplier.Name,
			invoice.Recipient.Name, getText(invoice.Recipient.Gstin), formatPlaceOfSupply(invoice.PlaceOfSupply),
		}, listTaxCells(sumTaxes(note.Taxes).Negate()), []any{spreadsheet.Paise(0), spreadsheet.Paise(-note.AmountPaise)}))
	}
	headings := []string{"Date", "Document", "Number", "Against Invoice", "Venue", "Customer", "Customer GSTIN", "Place Of Supply"}
	return spreadsheet.Sheet{
		Name: "Sales register", Preamble: month.buildPreamble("Sales register"),
		Headings: slices.Concat(headings, taxHeadings, []string{"Round-off", "Total"}), Rows: appendTotalRow(rows),
	}
}

// buildReceiptsRegister lists the unvoided payments. Money returned is negative, and an applied
// deposit has its own column because no money moves.
func buildReceiptsRegister(month *taxMonth) spreadsheet.Sheet {
	var rows [][]any
	for _, payment := range month.payments {
		if payment.VoidedAt != nil {
			continue
		}
		amounts := sumTaxes(payment.Taxes)
		if billing.IsRefund(payment) {
			amounts = amounts.Negate()
		}
		received, applied := spreadsheet.Paise(getSign(payment)*payment.AmountPaise), spreadsheet.Paise(0)
		if payment.Kind == api.PaymentKindDepositApplied {
			received, applied = applied, received
		}
		rows = append(rows, slices.Concat([]any{
			spreadsheet.Date(payment.PaidOn), kindLabels[payment.Kind], payment.ReceiptNo, month.venues[payment.VenueID].Name,
			month.bookings[payment.BookingID].CustomerName, modeLabels[payment.Mode], getText(payment.Reference), received, applied,
		}, listTaxCells(amounts)))
	}
	headings := []string{"Date", "Kind", "Number", "Venue", "Customer", "Mode", "Reference", "Received", "Deposit Applied"}
	return spreadsheet.Sheet{
		Name: "Receipts register", Preamble: month.buildPreamble("Receipts register"),
		Headings: slices.Concat(headings, taxHeadings), Rows: appendTotalRow(rows),
	}
}

func sumTaxes(taxes []api.RateTax) tax.Amounts {
	var sum tax.Amounts
	for _, rate := range billing.DecodeTaxes(taxes) {
		sum = sum.Add(rate.Amounts)
	}
	return sum
}

func listTaxCells(amounts tax.Amounts) []any {
	return []any{
		spreadsheet.Paise(amounts.TaxablePaise), spreadsheet.Paise(amounts.Cgst),
		spreadsheet.Paise(amounts.Sgst), spreadsheet.Paise(amounts.Igst),
	}
}

// appendTotalRow sums each column of amounts.
func appendTotalRow(rows [][]any) [][]any {
	if len(rows) == 0 {
		return rows
	}
	totalRow := make([]any, len(rows[0]))
	totalRow[0] = "Total"
	for _, row := range rows {
		for index, cell := range row {
			if amount, isAmount := cell.(spreadsheet.Paise); isAmount {
				sum, _ := totalRow[index].(spreadsheet.Paise)
				totalRow[index] = sum + amount
			}
		}
	}
	return append(rows, totalRow)
}
