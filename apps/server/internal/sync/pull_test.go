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
	account := synctest.NewAccount(t)
	first := account.Owner.PullPage()

	actual := account.Owner.PullPage()

	assert.Empty(t, actual.Records)
	assert.Equal(t, first.Cursor, actual.Cursor)
	assert.False(t, actual.HasMore || actual.IsReset)
}

func TestPullReturnsOnlyWhatChanged(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.Owner.Save(account.BuildBooking())
	account.Owner.Pull()
	pushed := account.Owner.Push(account.Customer.Update(fields{"name": "Asha Joshi"}), wedding.Delete())

	actual := account.Owner.PullPage()

	assert.Equal(t, []string{"customer"}, slices.Collect(maps.Keys(actual.Records)))
	assert.Equal(t, map[string][]uuid.UUID{"booking": {wedding.ID}}, actual.DeletedIds)
	assert.Equal(t, pushed.AccountVersion, actual.AccountVersion)
}

func TestFirstSyncCarriesNoTombstones(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.Customer.Delete())

	assert.Empty(t, account.Owner.PullPage().DeletedIds)
}

func TestPulledRecordsMatchTheOpenAPISchema(t *testing.T) {
	account := synctest.NewAccount(t)
	account.SaveEveryEntity(account.Venue)
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)

	actual := apitest.Decode[fields](account.Owner.Get("/sync"))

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
	account := synctest.NewAccount(t)
	for pushIndex := range 3 {
		saveBookings(t, account, pushIndex*400, 400)
	}

	actual := account.Owner.PullPage()

	assert.True(t, actual.HasMore)
	assert.Len(t, actual.Records["booking"], 800)
	assert.Len(t, actual.Records["lineItem"], 4800)
}

func TestPagingFirstSyncMissesNoChangeMadeBetweenPages(t *testing.T) {
	account := synctest.NewAccount(t)
	early := saveBookings(t, account, 0, 400)
	saveBookings(t, account, 400, 400)
	late := saveBookings(t, account, 800, 400)
	require.True(t, account.Owner.PullPage().HasMore)

	account.Owner.Save(early[0].Update(fields{"guests": 7}), early[1].Delete(), late[0].Update(fields{"guests": 7}), late[1].Delete())

	assert.True(t, reflect.DeepEqual(account.Owner.Reinstall().Pull(), account.Owner.Pull()), "the records differ from a fresh pull")
	assert.Len(t, account.Owner.Pull()["booking"], 1198)
}

func TestPullDuringConcurrentWritesMissesNoRecord(t *testing.T) {
	account := synctest.NewAccount(t)
	customers := make([]synctest.Change, 100)
	for index := range customers {
		customers[index] = synctest.BuildCustomer()
	}
	var isWriting atomic.Bool
	isWriting.Store(true)

	go func() {
		defer isWriting.Store(false)
		account.Owner.PushConcurrently(customers)
	}()
	for isWriting.Load() {
		account.Owner.PullPage()
	}

	assert.Len(t, account.Owner.Pull()["customer"], 101)
}

func TestNewEpochResetsEveryCursor(t *testing.T) {
	account := synctest.NewAccount(t)
	before := account.Owner.PullPage()

	require.NoError(t, sync.RenewEpochs(t.Context(), account.Server.DB))
	actual := account.Owner.PullPage()

	assert.True(t, actual.IsReset)
	assert.NotEqual(t, before.Epoch, actual.Epoch)
	assert.Equal(t, before.Records, actual.Records)
}

func TestCursorAheadOfTheAccountResets(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Push(account.Customer.Update(fields{"name": "Asha Joshi"}))
	account.Owner.Pull()

	require.NoError(t, account.Server.DB.Exec("UPDATE account_versions SET version = version - 1").Error)

	assert.True(t, account.Owner.PullPage().IsReset)
}

func TestCursorOfAnotherAccountResets(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Cursor = synctest.AddAccount(t, account.Server).Owner.PullPage().Cursor

	assert.True(t, account.Owner.PullPage().IsReset)
}

func FuzzPullAcceptsAnyCursor(f *testing.F) {
	account := synctest.NewAccount(f)
	valid := account.Owner.PullPage().Cursor
	for _, seed := range []string{valid, valid[:len(valid)-1], valid[:22] + strings.Repeat("_", 21), "", "\x00", "not a cursor"} {
		f.Add(seed)
	}
	actor, err := access.Load(f.Context(), account.Server.DB, account.Owner.AccountID(), account.Owner.Session.UserID)
	require.NoError(f, err)

	f.Fuzz(func(t *testing.T, cursor string) {
		body, err := account.Server.Engine.Pull(t.Context(), actor, cursor)

		require.NoError(t, err)
		var actual api.PullPage
		require.NoError(t, json.Unmarshal(body, &actual))
		assert.Equal(t, actor.AccountVersion, actual.AccountVersion)
	})
}
