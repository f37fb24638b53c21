package sync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

// A connection caches its plans while the tables are nearly empty. With a wrong index, each lookup and
// each foreign key check would read all of the account's rows.
func TestLargePushesReadFewRowsForEachBooking(t *testing.T) {
	const bookingCount, maxRowsPerBooking = 300, 100
	for name, scenario := range map[string]struct {
		isAnalyzed        bool
		otherAccountCount int
	}{
		"without statistics":                  {false, 0},
		"with statistics of empty tables":     {true, 0},
		"with statistics of one-row accounts": {true, 5},
	} {
		t.Run(name, func(t *testing.T) {
			account := synctest.NewAccount(t)
			db := account.Server.DB
			pool, err := db.DB()
			require.NoError(t, err)
			// Plans and unflushed row counts belong to one connection.
			pool.SetMaxOpenConns(1)
			for range scenario.otherAccountCount {
				pushWeddings(t, synctest.AddAccount(t, account.Server), 1, 2)
			}
			if scenario.isAnalyzed {
				require.NoError(t, db.Exec("VACUUM ANALYZE").Error)
			}

			pushWeddings(t, account, 1, 2)
			pushWeddings(t, account, 2, 2+bookingCount)

			var rowCount int
			require.NoError(t, db.Exec("SELECT pg_stat_force_next_flush()").Error)
			require.NoError(t, db.Raw("SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_user_tables").Scan(&rowCount).Error)
			assert.Less(t, rowCount/bookingCount, maxRowsPerBooking)
		})
	}
}

// pushWeddings creates a booking for each day from firstDay up to endDay in one push, and edits them in another.
func pushWeddings(t *testing.T, account *synctest.Account, firstDay, endDay int) {
	var creates, edits []synctest.Mutation
	for day := firstDay; day < endDay; day++ {
		customer := synctest.BuildCustomer()
		wedding := account.BuildBooking().With(synctest.Fields{"date": synctest.AddDays(day), "customerId": customer.ID})
		line := synctest.BuildLineItem(wedding)
		creates = append(creates, synctest.NewMutation(apitest.StartTime, customer, wedding, line, synctest.BuildPayment(wedding)))
		edits = append(edits, synctest.NewMutation(apitest.StartTime,
			wedding.Update(synctest.Fields{"guests": 5}), line.Update(synctest.Fields{"qty": 2}), synctest.BuildPayment(wedding)))
	}
	require.Nil(t, account.Owner.PushMutations(creates...).Error)
	require.Nil(t, account.Owner.PushMutations(edits...).Error)
}
