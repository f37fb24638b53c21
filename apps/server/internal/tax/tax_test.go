package tax_test

import (
	"encoding/json"
	"fmt"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/tax"
)

type invoiceFigures struct {
	LineTaxablePaise                                          []int64
	TaxableTotal, Cgst, Sgst, Igst, RoundOffPaise, GrandTotal int64
}

type vectorFile struct {
	Invoices []struct {
		Name          string
		Lines         []tax.Line
		DiscountPaise int64
		IsInterState  bool
		Expected      invoiceFigures
	}
	Advances []struct {
		AmountPaise int64
		GstRatePct  float64
		Expected    tax.Amounts
	}
}

// loadVectors reads the file that the app's tests also read.
func loadVectors(t *testing.T) vectorFile {
	t.Helper()
	content, err := os.ReadFile("../../../../testdata/gst-vectors.json")
	require.NoError(t, err)
	var vectors vectorFile
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors.Invoices)
	require.NotEmpty(t, vectors.Advances)
	return vectors
}

func buildRate(ratePct float64, taxablePaise, halfPaise int64) tax.RateAmounts {
	amounts := tax.Amounts{TaxablePaise: taxablePaise, Cgst: halfPaise, Sgst: halfPaise}
	return tax.RateAmounts{GstRatePct: ratePct, Amounts: amounts}
}

func TestCalculateTotalsMatchesVectors(t *testing.T) {
	for _, vector := range loadVectors(t).Invoices {
		t.Run(vector.Name, func(t *testing.T) {
			totals, err := tax.CalculateTotals(vector.Lines, vector.DiscountPaise, vector.IsInterState)

			require.NoError(t, err)
			actual := invoiceFigures{
				TaxableTotal: totals.TaxablePaise, Cgst: totals.Cgst, Sgst: totals.Sgst, Igst: totals.Igst,
				RoundOffPaise: totals.RoundOffPaise, GrandTotal: totals.GrandTotal,
			}
			for _, line := range totals.Lines {
				actual.LineTaxablePaise = append(actual.LineTaxablePaise, line.TaxablePaise)
			}
			assert.Equal(t, vector.Expected, actual)
		})
	}
}

func TestSplitInclusiveMatchesVectors(t *testing.T) {
	for _, vector := range loadVectors(t).Advances {
		t.Run(fmt.Sprintf("%d paise at %v%%", vector.AmountPaise, vector.GstRatePct), func(t *testing.T) {
			actual := tax.SplitInclusive(vector.AmountPaise, vector.GstRatePct, false)

			assert.Equal(t, vector.Expected, actual.Amounts)
		})
	}
}

func TestCalculateTotalsCapsDiscountAtGrossTotal(t *testing.T) {
	actual, err := tax.CalculateTotals([]tax.Line{{Qty: 1, UnitPaise: 500, GstRatePct: 18}}, 900, false)

	require.NoError(t, err)
	assert.EqualValues(t, 500, actual.DiscountPaise)
	assert.Zero(t, actual.GrandTotal)
}

func TestCalculateTotalsMultipliesDecimalQuantityExactly(t *testing.T) {
	actual, err := tax.CalculateTotals([]tax.Line{{Qty: 2.3, UnitPaise: 100_000_000}}, 0, false)

	require.NoError(t, err)
	assert.EqualValues(t, 230_000_000, actual.GrandTotal)
}

func TestCalculateTotalsRejectsTotalAboveLimit(t *testing.T) {
	cases := map[string][]tax.Line{
		"tax passes the limit": {{Qty: 1, UnitPaise: tax.MaxTotalPaise, GstRatePct: 5}},
		"sum overflows int64":  slices.Repeat([]tax.Line{{Qty: 1_000_000, UnitPaise: tax.MaxTotalPaise}}, 200),
	}
	for name, lines := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := tax.CalculateTotals(lines, 0, false)

			assert.ErrorIs(t, err, tax.ErrTotalTooLarge)
		})
	}
}

func TestAllocateGivesTiedRemainderToLowerIndex(t *testing.T) {
	assert.Equal(t, []int64{34, 33, 33}, tax.Allocate(100, []int64{7, 7, 7}))
}

func TestSplitOverRatesFollowsInclusiveTotalOfEachRate(t *testing.T) {
	basis := []tax.RateAmounts{buildRate(18, 600_000, 54_000), buildRate(5, 2_000_000, 50_000), buildRate(18, 400_000, 36_000)}

	actual := tax.SplitOverRates(1_640_000, basis, false)

	assert.Equal(t, []tax.RateAmounts{buildRate(18, 500_000, 45_000), buildRate(5, 1_000_000, 25_000)}, actual)
}

func TestSplitOverRatesUsesStandardRateWithoutBasis(t *testing.T) {
	actual := tax.SplitOverRates(5_900_000, nil, true)

	expected := []tax.RateAmounts{{GstRatePct: 18, Amounts: tax.Amounts{TaxablePaise: 5_000_000, Igst: 900_000}}}
	assert.Equal(t, expected, actual)
}
