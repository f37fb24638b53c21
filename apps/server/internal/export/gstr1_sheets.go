package export

import (
	"cmp"
	"fmt"
	"maps"
	"slices"

	"toran/server/internal/spreadsheet"
	"toran/server/internal/tax"
)

// addSummaryRows offers every column of a summary, and each sheet's layout takes those that it has.
func (r *gstr1) addSummaryRows() {
	keys := slices.SortedFunc(maps.Keys(r.summaries), func(left, right summaryKey) int {
		return cmp.Or(cmp.Compare(left.code, right.code), cmp.Compare(left.ratePct, right.ratePct))
	})
	for _, key := range keys {
		amounts := r.summaries[key]
		if amounts == (tax.Amounts{}) {
			continue
		}
		taxable := spreadsheet.Paise(amounts.TaxablePaise)
		r.rows[key.sheetName] = append(r.rows[key.sheetName], returnRow{
			columnHsn: key.code, columnPlaceOfSupply: formatPlaceOfSupply(key.code), columnRate: key.ratePct,
			columnTaxableValue: taxable, columnAdvanceReceived: taxable, columnAdvanceAdjusted: taxable,
			columnTotalValue: spreadsheet.Paise(amounts.InclusivePaise()), columnIgst: spreadsheet.Paise(amounts.Igst),
			columnCgst: spreadsheet.Paise(amounts.Cgst), columnSgst: spreadsheet.Paise(amounts.Sgst),
		})
	}
}

func (r *gstr1) buildSheets(month *taxMonth) []spreadsheet.Sheet {
	var sheets []spreadsheet.Sheet
	for _, layout := range gstr1Layouts {
		sheet := spreadsheet.Sheet{Name: layout.sheetName, Preamble: month.buildPreamble("GSTR-1: " + layout.sheetName)}
		for _, heading := range layout.columns {
			sheet.Headings = append(sheet.Headings, string(heading))
		}
		for _, row := range r.rows[layout.sheetName] {
			cells := make([]any, len(layout.columns))
			for index, heading := range layout.columns {
				cells[index] = cmp.Or(row[heading], constantCells[heading])
			}
			sheet.Rows = append(sheet.Rows, cells)
		}
		sheets = append(sheets, sheet)
	}
	return sheets
}

// buildPreamble returns three rows, because the government's tool expects the header on row 4.
func (m *taxMonth) buildPreamble(title string) [][]any {
	return [][]any{{title}, {fmt.Sprintf("GSTIN %s, %s", m.gstin, m.start.Format("January 2006"))}, {}}
}
