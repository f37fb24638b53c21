package sync_test

import (
	"encoding/json"
	"maps"
	"reflect"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apitest"
	"toran/server/internal/sync"
	"toran/server/internal/sync/synctest"
)

func TestPullWithNothingNewIsEmptyAndKeepsTheCursor(t *testing.T) {
	hall := synctest.NewAccount(t)
	first := hall.Owner.PullPage()

	actual := hall.Owner.PullPage()

	assert.Empty(t, actual.Records)
	assert.Equal(t, first.Cursor, actual.Cursor)
	assert.False(t, actual.HasMore || actual.IsReset)
}

func TestPullReturnsOnlyWhatChanged(t *testing.T) {
	hall := synctest.NewAccount(t)
	wedding := hall.Owner.Save(hall.BuildBooking())
	hall.Owner.Pull()
	pushed := hall.Owner.Push(hall.Customer.Update(fields{"name": "Asha Joshi"}), wedding.Delete())

	actual := hall.Owner.PullPage()

	assert.Equal(t, []string{"customer"}, slices.Collect(maps.Keys(actual.Records)))
	assert.Equal(t, map[string][]uuid.UUID{"booking": {wedding.ID}}, actual.DeletedIds)
	assert.Equal(t, pushed.AccountVersion, actual.AccountVersion)
}

func TestFirstSyncCarriesNoTombstones(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Save(hall.Customer.Delete())

	assert.Empty(t, hall.Owner.PullPage().DeletedIds)
}

func TestPulledRecordsMatchTheOpenAPISchema(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.SaveEveryEntity(hall.Venue)
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)

	actual := apitest.Decode[fields](hall.Owner.Get("/sync"))

	require.NoError(t, document.Components.Schemas["PullPage"].Value.VisitJSON(actual, openapi3.VisitAsResponse()))
	for entity, list := range document.Components.Schemas["Records"].Value.Properties {
		record := actual["records"].(fields)[entity].([]any)[0].(fields)
		for field, property := range list.Value.Items.Value.Properties {
			_, isPulled := record[field]
			assert.Equal(t, !property.Value.WriteOnly, isPulled, "%s.%s", entity, field)
		}
	}
}

func TestPageEndsOnAVersionBoundary(t *testing.T) {
	hall := synctest.NewAccount(t)
	for pushIndex := range 3 {
		saveBookings(t, hall, pushIndex*400, 400)
	}

	actual := hall.Owner.PullPage()

	assert.True(t, actual.HasMore)
	assert.Len(t, actual.Records["booking"], 800)
	assert.Len(t, actual.Records["lineItem"], 4800)
}

func TestPagingFirstSyncMissesNoChangeMadeBetweenPages(t *testing.T) {
	hall := synctest.NewAccount(t)
	early := saveBookings(t, hall, 0, 400)
	saveBookings(t, hall, 400, 400)
	late := saveBookings(t, hall, 800, 400)
	require.True(t, hall.Owner.PullPage().HasMore)

	hall.Owner.Save(early[0].Update(fields{"guests": 7}), early[1].Delete(), late[0].Update(fields{"guests": 7}), late[1].Delete())

	assert.True(t, reflect.DeepEqual(hall.Owner.Reinstall().Pull(), hall.Owner.Pull()), "the records differ from a fresh pull")
	assert.Len(t, hall.Owner.Pull()["booking"], 1198)
}

func TestPullDuringConcurrentWritesMissesNoRecord(t *testing.T) {
	hall := synctest.NewAccount(t)
	customers := make([]synctest.Change, 100)
	for index := range customers {
		customers[index] = synctest.BuildCustomer()
	}
	var isWriting atomic.Bool
	isWriting.Store(true)

	go func() {
		defer isWriting.Store(false)
		hall.Owner.PushConcurrently(customers)
	}()
	for isWriting.Load() {
		hall.Owner.PullPage()
	}

	assert.Len(t, hall.Owner.Pull()["customer"], 101)
}

func TestNewEpochResetsEveryCursor(t *testing.T) {
	hall := synctest.NewAccount(t)
	before := hall.Owner.PullPage()

	require.NoError(t, sync.RenewEpochs(t.Context(), hall.Server.DB))
	actual := hall.Owner.PullPage()

	assert.True(t, actual.IsReset)
	assert.NotEqual(t, before.Epoch, actual.Epoch)
	assert.Equal(t, before.Records, actual.Records)
}

func TestCursorAheadOfTheAccountResets(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Push(hall.Customer.Update(fields{"name": "Asha Joshi"}))
	hall.Owner.Pull()

	require.NoError(t, hall.Server.DB.Exec("UPDATE account_versions SET version = version - 1").Error)

	assert.True(t, hall.Owner.PullPage().IsReset)
}

func TestCursorOfAnotherAccountResets(t *testing.T) {
	hall := synctest.NewAccount(t)
	hall.Owner.Cursor = synctest.AddAccount(t, hall.Server).Owner.PullPage().Cursor

	assert.True(t, hall.Owner.PullPage().IsReset)
}

func FuzzPullAcceptsAnyCursor(f *testing.F) {
	hall := synctest.NewAccount(f)
	valid := hall.Owner.PullPage().Cursor
	for _, seed := range []string{valid, valid[:len(valid)-1], valid[:22] + strings.Repeat("_", 21), "", "\x00", "not a cursor"} {
		f.Add(seed)
	}
	actor, err := access.Load(f.Context(), hall.Server.DB, hall.Owner.AccountID(), hall.Owner.Session.UserID)
	require.NoError(f, err)

	f.Fuzz(func(t *testing.T, cursor string) {
		body, err := hall.Server.Engine.Pull(t.Context(), actor, cursor)

		require.NoError(t, err)
		var actual api.PullPage
		require.NoError(t, json.Unmarshal(body, &actual))
		assert.Equal(t, actor.AccountVersion, actual.AccountVersion)
	})
}
