// Package tax calculates GST in integer paise. It has no I/O.
package tax

import (
	"fmt"
	"slices"
)

// MaxTotalPaise is the largest grand total of a booking: ₹100 crore.
const MaxTotalPaise = 100_000_000_000

// ErrTotalTooLarge reports a grand total above MaxTotalPaise.
var ErrTotalTooLarge = fmt.Errorf("the grand total must not exceed %d paise", MaxTotalPaise)

// Line is the input of one invoice line.
type Line struct {
	Qty        float64
	UnitPaise  int64
	GstRatePct float64
}

// Amounts is a taxable value with the tax on it.
type Amounts struct {
	TaxablePaise int64
	Cgst         int64
	Sgst         int64
	Igst         int64
}

// Add returns the sum of both values, field by field.
func (a Amounts) Add(other Amounts) Amounts {
	return Amounts{
		TaxablePaise: a.TaxablePaise + other.TaxablePaise,
		Cgst:         a.Cgst + other.Cgst,
		Sgst:         a.Sgst + other.Sgst,
		Igst:         a.Igst + other.Igst,
	}
}

// Negate returns the value with every sign reversed.
func (a Amounts) Negate() Amounts {
	return Amounts{TaxablePaise: -a.TaxablePaise, Cgst: -a.Cgst, Sgst: -a.Sgst, Igst: -a.Igst}
}

// InclusivePaise returns the taxable value plus its tax.
func (a Amounts) InclusivePaise() int64 {
	return a.TaxablePaise + a.Cgst + a.Sgst + a.Igst
}

// RateAmounts is the part of a document that is taxed at one rate.
type RateAmounts struct {
	GstRatePct float64
	Amounts
}

// LineTotal is the result for one Line.
type LineTotal struct {
	GrossPaise    int64
	DiscountPaise int64
	RateAmounts
}

// Totals is the result for one invoice. Its Amounts are the sums of its lines.
type Totals struct {
	Lines         []LineTotal
	DiscountPaise int64
	Amounts
	RoundOffPaise int64
	GrandTotal    int64
}

// CalculateTotals allocates the discount over the lines, taxes each rate's sum, and rounds the
// grand total to the rupee. A discount above the gross total is capped.
func CalculateTotals(lines []Line, discountPaise int64, isInterState bool) (Totals, error) {
	grossAmounts := make([]int64, len(lines))
	var grossTotal int64
	for index, line := range lines {
		grossAmounts[index] = scaleAndRound(line.UnitPaise, toThousandths(line.Qty), thousandthsPerUnit)
		grossTotal += grossAmounts[index]
		// Checked for each line, because the sum of many lines could overflow int64.
		if grossTotal-discountPaise > MaxTotalPaise {
			return Totals{}, ErrTotalTooLarge
		}
	}

	totals := Totals{Lines: make([]LineTotal, len(lines)), DiscountPaise: min(discountPaise, grossTotal)}
	for index, discount := range Allocate(totals.DiscountPaise, grossAmounts) {
		line := &totals.Lines[index]
		line.GstRatePct = lines[index].GstRatePct
		line.GrossPaise = grossAmounts[index]
		line.DiscountPaise = discount
		line.TaxablePaise = grossAmounts[index] - discount
	}
	allocateTax(totals.Lines, isInterState)

	for _, line := range totals.Lines {
		totals.Amounts = totals.Add(line.Amounts)
	}
	totals.GrandTotal = scaleAndRound(totals.InclusivePaise(), 1, paisePerRupee) * paisePerRupee
	totals.RoundOffPaise = totals.GrandTotal - totals.InclusivePaise()
	if totals.GrandTotal > MaxTotalPaise {
		return Totals{}, ErrTotalTooLarge
	}
	return totals, nil
}

// allocateTax rounds the tax once for each rate, as the GST return does, and allocates it over that
// rate's lines.
func allocateTax(lines []LineTotal, isInterState bool) {
	linesByRate := map[int64][]*LineTotal{}
	for index := range lines {
		rate := toBasisPoints(lines[index].GstRatePct)
		linesByRate[rate] = append(linesByRate[rate], &lines[index])
	}
	for rate, rateLines := range linesByRate {
		weights := make([]int64, len(rateLines))
		for index, line := range rateLines {
			weights[index] = line.TaxablePaise
		}
		component := calculateComponent(sumPaise(weights), rate, basisPointsPerUnit, isInterState)
		for index, share := range Allocate(component, weights) {
			rateLines[index].setTax(share, isInterState)
		}
	}
}

// calculateComponent returns the IGST, or else one of the equal halves CGST and SGST, of
// amountPaise × rate ÷ base.
func calculateComponent(amountPaise, rate, base int64, isInterState bool) int64 {
	if isInterState {
		return scaleAndRound(amountPaise, rate, base)
	}
	return scaleAndRound(amountPaise, rate, 2*base)
}

func (a *Amounts) setTax(componentPaise int64, isInterState bool) {
	if isInterState {
		a.Igst = componentPaise
		return
	}
	a.Cgst, a.Sgst = componentPaise, componentPaise
}

// SumByRate merges the entries of each rate, in order of first appearance.
func SumByRate(entries []RateAmounts) []RateAmounts {
	sums := []RateAmounts{}
	for _, entry := range entries {
		index := slices.IndexFunc(sums, func(sum RateAmounts) bool {
			return toBasisPoints(sum.GstRatePct) == toBasisPoints(entry.GstRatePct)
		})
		if index < 0 {
			sums = append(sums, entry)
			continue
		}
		sums[index].Amounts = sums[index].Add(entry.Amounts)
	}
	return sums
}
