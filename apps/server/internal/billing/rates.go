package billing

import (
	"toran/server/api"
	"toran/server/internal/tax"
)

// ListLineRates returns the rate and stored amounts of each invoice line.
func ListLineRates(lines []api.InvoiceLine) []tax.RateAmounts {
	rates := make([]tax.RateAmounts, len(lines))
	for index, line := range lines {
		amounts := tax.Amounts{TaxablePaise: line.TaxablePaise, Cgst: line.Cgst, Sgst: line.Sgst, Igst: line.Igst}
		rates[index] = tax.RateAmounts{GstRatePct: line.GstRatePct, Amounts: amounts}
	}
	return rates
}

// DecodeTaxes converts the stored tax split of a payment or credit note.
func DecodeTaxes(taxes []api.RateTax) []tax.RateAmounts {
	rates := make([]tax.RateAmounts, len(taxes))
	for index, entry := range taxes {
		amounts := tax.Amounts{TaxablePaise: entry.TaxablePaise, Cgst: entry.Cgst, Sgst: entry.Sgst, Igst: entry.Igst}
		rates[index] = tax.RateAmounts{GstRatePct: entry.GstRatePct, Amounts: amounts}
	}
	return rates
}

func encodeTaxes(rates []tax.RateAmounts) []api.RateTax {
	taxes := make([]api.RateTax, len(rates))
	for index, rate := range rates {
		taxes[index] = api.RateTax{
			GstRatePct: rate.GstRatePct, TaxablePaise: rate.TaxablePaise, Cgst: rate.Cgst, Sgst: rate.Sgst, Igst: rate.Igst,
		}
	}
	return taxes
}
