package tax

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
		weights[index] = max(rate.InclusivePaise(), 0)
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
