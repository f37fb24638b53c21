package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/apitest"
	"toran/server/internal/server"
	"toran/server/internal/sync/synctest"
	"toran/server/internal/testdb"
)

func TestRaiseCountersWithAVenueIDLeavesOtherVenuesAlone(t *testing.T) {
	databaseURL := testdb.Create(t)
	s := apitest.NewServer(t, func(options *server.Options) { options.DB = testdb.Connect(t, databaseURL) })
	account := synctest.AddAccount(t, s)
	account.AddVenue()

	err := runCommand(t.Context(), []string{"raise-counters", "20", account.Record.ID.String()}, map[string]string{"DATABASE_URL": databaseURL})

	require.NoError(t, err)
	var actual []int
	require.NoError(t, s.DB.Table("venues").Order("invoice_prefix").Pluck("next_invoice_seq", &actual).Error)
	assert.Equal(t, []int{21, 1}, actual)
}

func TestCommandRefusesBadArguments(t *testing.T) {
	environment := map[string]string{"DATABASE_URL": testdb.Create(t)}

	for expected, args := range map[string][]string{
		"usage:":            {"restore"},
		`COUNT ("0")`:       {"raise-counters", "0"},
		`COUNT ("1001")`:    {"raise-counters", "1001"},
		`VENUE_ID ("HALL")`: {"raise-counters", "5", "HALL"},
		"no venue matches":  {"raise-counters", "5", uuid.NewString()},
		"SESSION_SECRET":    nil,
	} {
		assert.ErrorContains(t, runCommand(t.Context(), args, environment), expected)
	}
}
