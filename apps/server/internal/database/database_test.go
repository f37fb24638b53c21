package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"toran/server/internal/database"
	"toran/server/internal/testdb"
)

func TestMain(m *testing.M) { testdb.Main(m) }

func TestTwoInstancesMigrateOneDatabaseConcurrently(t *testing.T) {
	databaseURL := testdb.CreateEmpty(t)
	var instances errgroup.Group
	for range 2 {
		db := testdb.Connect(t, databaseURL)
		instances.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	require.NoError(t, instances.Wait())

	assert.True(t, testdb.Connect(t, databaseURL).Migrator().HasTable("sign_in_challenges"))
}

func TestMigrateAcceptsAnUpToDateDatabase(t *testing.T) {
	assert.NoError(t, database.Migrate(t.Context(), testdb.Open(t)))
}

func TestOpenNamesTheSettingOfAMalformedURL(t *testing.T) {
	_, err := database.Open("toran", 2)

	assert.ErrorContains(t, err, "DATABASE_URL")
}
