package clock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/clock"
)

var indianMidnight = time.Date(2027, time.March, 31, 18, 30, 0, 0, time.UTC)

func TestDateChangesAtIndianMidnight(t *testing.T) {
	assert.Equal(t, "2027-03-31", clock.FormatDate(indianMidnight.Add(-time.Second)))
	assert.Equal(t, "2027-04-01", clock.FormatDate(indianMidnight))
}

func TestFinancialYearStartsOnFirstAprilInIndia(t *testing.T) {
	assert.Equal(t, 2026, clock.GetFinancialYear(indianMidnight.Add(-time.Second)))
	assert.Equal(t, 2027, clock.GetFinancialYear(indianMidnight))
}

func TestFormatFinancialYearPadsAcrossACentury(t *testing.T) {
	assert.Equal(t, "99-00", clock.FormatFinancialYear(2099))
}

func TestParseDateReturnsIndianMidnight(t *testing.T) {
	actual, err := clock.ParseDate("2027-04-01")

	require.NoError(t, err)
	assert.Equal(t, indianMidnight, actual.UTC())
}
