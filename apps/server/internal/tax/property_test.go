package tax_test

import (
	"flag"
	"log"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"toran/server/internal/tax"
)

// TestMain fixes the seed so that every run checks the same cases. The flags -rapid.seed and
// -rapid.checks override it.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "20270110", "rapid.checks": "500"} {
		if err := flag.Set(name, value); err != nil {
			log.Fatal(err)
		}
	}
	m.Run()
}

var lineGenerator = rapid.Custom(func(t *rapid.T) tax.Line {
	return tax.Line{
		Qty:        float64(rapid.IntRange(1, 100_000).Draw(t, "qtyThousandths")) / 1000,
		UnitPaise:  rapid.Int64Range(1, 30_000_000).Draw(t, "unitPaise"),
		GstRatePct: rapid.SampledFrom([]float64{0, 0.1, 0.25, 5, 7.5, 12, 18, 40, 100}).Draw(t, "gstRatePct"),
	}
})

func drawTotals(t *rapid.T) tax.Totals {
	totals, err := tax.CalculateTotals(
		rapid.SliceOfN(lineGenerator, 0, 15).Draw(t, "lines"),
		rapid.Int64Range(0, 5_000_000_000).Draw(t, "discountPaise"),
		rapid.Bool().Draw(t, "isInterState"),
	)
	require.NoError(t, err)
	return totals
}

func TestLinesSumToGrandTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		totals := drawTotals(t)

		actual := totals.RoundOffPaise - totals.DiscountPaise
		for _, line := range totals.Lines {
			actual += line.GrossPaise + line.Cgst + line.Sgst + line.Igst
		}
		require.Equal(t, totals.GrandTotal, actual)
	})
}

func TestCgstEqualsSgst(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		for _, line := range drawTotals(t).Lines {
			require.Equal(t, line.Cgst, line.Sgst)
		}
	})
}

func TestNoLineAmountIsNegative(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		for _, line := range drawTotals(t).Lines {
			require.GreaterOrEqual(t, min(line.DiscountPaise, line.TaxablePaise, line.Cgst, line.Igst), int64(0))
		}
	})
}

func TestGrandTotalIsNearestRupee(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		totals := drawTotals(t)

		require.Zero(t, totals.GrandTotal%100)
		require.True(t, totals.RoundOffPaise > -50 && totals.RoundOffPaise <= 50)
	})
}

func TestAdvanceSplitSumsToAmountWithNoNegativePart(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var basis []tax.RateAmounts
		for _, line := range drawTotals(t).Lines {
			basis = append(basis, line.RateAmounts)
		}
		expected := rapid.Int64Range(1, tax.MaxTotalPaise).Draw(t, "amountPaise")

		var actual int64
		for _, split := range tax.SplitOverRates(expected, basis, rapid.Bool().Draw(t, "isAdvanceInterState")) {
			require.GreaterOrEqual(t, split.TaxablePaise, int64(0))
			actual += split.InclusivePaise()
		}
		require.Equal(t, expected, actual)
	})
}
