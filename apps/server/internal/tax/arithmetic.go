package tax

import (
	"cmp"
	"math"
	"math/big"
	"slices"
)

const (
	basisPointsPerUnit    = 10_000
	basisPointsPerPercent = 100
	thousandthsPerUnit    = 1_000
	paisePerRupee         = 100
)

// Allocate divides totalPaise in proportion to weights. Each share is rounded down, and the
// remaining paise go one each to the largest remainders, the lower index first on a tie. If the
// weights sum to 0, every share is 0.
func Allocate(totalPaise int64, weights []int64) []int64 {
	shares := make([]int64, len(weights))
	weightSum := sumPaise(weights)
	if weightSum == 0 {
		return shares
	}

	remainders := make([]int64, len(weights))
	indexes := make([]int, len(weights))
	for index, weight := range weights {
		shares[index], remainders[index] = multiplyAndDivide(totalPaise, weight, weightSum)
		indexes[index] = index
	}
	slices.SortStableFunc(indexes, func(left, right int) int {
		return cmp.Compare(remainders[right], remainders[left])
	})
	for _, index := range indexes[:totalPaise-sumPaise(shares)] {
		shares[index]++
	}
	return shares
}

// multiplyAndDivide returns the quotient and remainder of value × numerator ÷ denominator. The
// product may exceed int64.
func multiplyAndDivide(value, numerator, denominator int64) (quotient, remainder int64) {
	product := new(big.Int).Mul(big.NewInt(value), big.NewInt(numerator))
	bigQuotient, bigRemainder := product.QuoRem(product, big.NewInt(denominator), new(big.Int))
	return bigQuotient.Int64(), bigRemainder.Int64()
}

// scaleAndRound returns value × numerator ÷ denominator, with halves rounded up.
func scaleAndRound(value, numerator, denominator int64) int64 {
	quotient, remainder := multiplyAndDivide(value, numerator, denominator)
	if 2*remainder >= denominator {
		return quotient + 1
	}
	return quotient
}

func sumPaise(amounts []int64) int64 {
	var sum int64
	for _, amount := range amounts {
		sum += amount
	}
	return sum
}

func toBasisPoints(ratePct float64) int64 {
	return int64(math.Round(ratePct * basisPointsPerPercent))
}

func toThousandths(qty float64) int64 {
	return int64(math.Round(qty * thousandthsPerUnit))
}
