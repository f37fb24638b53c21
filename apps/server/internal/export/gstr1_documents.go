package export

import (
	"cmp"
	"slices"

	"toran/server/api"
	"toran/server/internal/billing"
)

type numberedDocument struct {
	nature, number, series string
	seq                    int
	isCancelled            bool
}

// listDocumentRuns returns one row for each run of consecutive numbers. A series has several runs
// in a month when a receipt between them is dated in another month.
func listDocumentRuns(month *taxMonth) []returnRow {
	documents := listNumberedDocuments(month)
	slices.SortFunc(documents, func(left, right numberedDocument) int {
		return cmp.Or(cmp.Compare(left.nature, right.nature), cmp.Compare(left.series, right.series), cmp.Compare(left.seq, right.seq))
	})

	var rows []returnRow
	firstIndex, cancelledCount := 0, 0
	for index, document := range documents {
		if document.isCancelled {
			cancelledCount++
		}
		if next := index + 1; next < len(documents) && documents[next].series == document.series && documents[next].seq == document.seq+1 {
			continue
		}
		rows = append(rows, returnRow{
			columnDocumentNature: document.nature, columnFirstNumber: documents[firstIndex].number, columnLastNumber: document.number,
			columnDocumentCount: index - firstIndex + 1, columnCancelledCount: cancelledCount,
		})
		firstIndex, cancelledCount = index+1, 0
	}
	return rows
}

func listNumberedDocuments(month *taxMonth) []numberedDocument {
	var documents []numberedDocument
	add := func(nature, number string, isCancelled bool) {
		series, seq := billing.SplitNumber(number)
		documents = append(documents, numberedDocument{nature: nature, number: number, series: series, seq: seq, isCancelled: isCancelled})
	}
	for _, invoice := range month.invoices {
		add("Invoices for outward supply", invoice.Number, invoice.Status == api.InvoiceStatusVoid)
	}
	for _, note := range month.creditNotes {
		add("Credit Note", note.Number, false)
	}
	for _, payment := range month.payments {
		nature := "Receipt Voucher"
		if billing.IsRefund(payment) {
			nature = "Refund Voucher"
		}
		add(nature, payment.ReceiptNo, payment.VoidedAt != nil)
	}
	return documents
}
