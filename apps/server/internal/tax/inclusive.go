package tax

import "slices"

// StandardRatePct applies to an advance for a booking that has no priced items.
const StandardRatePct = 18

// SplitInclusive separates the tax from an amount that includes it.
func SplitInclusive(amountPaise int64, ratePct float64, isInterState bool) RateAmounts {
	rate := toBasisPoints(ratePct)
	split := RateAmounts{GstRatePct: ratePct}
	split.setTax(calculateComponent(amountPaise, rate, basisPointsPerUnit+rate, isInterState), isInterState)
	split.TaxablePaise = amountPaise - split.InclusivePaise()
	return split
}

// SplitOverRates allocates a tax-inclusive amount over the tax-inclusive total of each rate in
// basis, and separates the tax from each share. Rates with no share are left out. If basis totals
// 0, the whole amount is split at StandardRatePct.
func SplitOverRates(amountPaise int64, basis []RateAmounts, isInterState bool) []RateAmounts {
	rates := SumByRate(basis)
	weights := make([]int64, len(rates))
	for index, rate := range rates {
		weights[index] = rate.InclusivePaise()
	}
	if sumPaise(weights) == 0 {
		return []RateAmounts{SplitInclusive(amountPaise, StandardRatePct, isInterState)}
	}

	splits := []RateAmounts{}
	for index, share := range Allocate(amountPaise, weights) {
		if share > 0 {
			splits = append(splits, SplitInclusive(share, rates[index].GstRatePct, isInterState))
		}
	}
	return splits
}

// Subtract returns what remains of each rate of basis after reversed. Rates with nothing left are
// left out.
func Subtract(basis, reversed []RateAmounts) []RateAmounts {
	entries := slices.Clone(basis)
	for _, entry := range reversed {
		entries = append(entries, RateAmounts{GstRatePct: entry.GstRatePct, Amounts: entry.Negate()})
	}
	return slices.DeleteFunc(SumByRate(entries), func(rate RateAmounts) bool { return rate.InclusivePaise() <= 0 })
}

// SplitRefund is SplitOverRates for the part of amountPaise that collected covers.
func SplitRefund(amountPaise int64, collected []RateAmounts, isInterState bool) []RateAmounts {
	var collectedPaise int64
	for _, rate := range collected {
		collectedPaise += rate.InclusivePaise()
	}
	if collectedPaise == 0 {
		return nil
	}
	return SplitOverRates(min(amountPaise, collectedPaise), collected, isInterState)
}
