package demo_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toran/server/dev/demo"
	"toran/server/internal/billing"
	"toran/server/internal/clock"
	"toran/server/internal/model"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

func loadDemo(t *testing.T, today string) *gorm.DB {
	t.Helper()
	db := testdb.Open(t)
	midnight, err := clock.ParseDate(today)
	require.NoError(t, err)
	require.NoError(t, demo.Load(t.Context(), db, midnight.Add(10*time.Minute)))
	return db
}

func TestLoadGivesSameBalancesOnAnyDate(t *testing.T) {
	expected := map[string]int64{
		"Nair family": 1_20_000_00, "Joshi family": 0, "Shaikh family": 86_000_00,
		"Kulkarni family": 3_90_425_00, "Rao Textiles": 0, "Verma family": -45_000_00,
	}
	for _, today := range []string{"2027-04-01", "2028-02-29"} {
		t.Run(today, func(t *testing.T) {
			t.Parallel()
			db := loadDemo(t, today)

			bills, err := billing.ListBills(t.Context(), db, demo.AccountID, "2000-01-01")

			require.NoError(t, err)
			actual := map[string]int64{}
			for _, bill := range bills {
				balance, err := bill.CalculateBalance()
				require.NoError(t, err)
				if _, isExpected := expected[bill.Customer.Name]; isExpected {
					actual[bill.Customer.Name] = balance.BalancePaise
				}
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestLoadAgainAddsNothing(t *testing.T) {
	db := loadDemo(t, "2027-01-10")

	require.NoError(t, demo.Load(t.Context(), db, time.Now()))

	var venueCount int64
	require.NoError(t, db.Model(&model.Venue{}).Count(&venueCount).Error)
	assert.EqualValues(t, 3, venueCount)
}
