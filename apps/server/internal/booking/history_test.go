package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

func listHistory(device *synctest.Device, subject synctest.Change) []api.HistoryEntry {
	return apitest.Decode[[]api.HistoryEntry](device.Get("/bookings/" + subject.ID.String() + "/history").RequireSuccess())
}

func TestHistoryStartsWithWhoChangedWhatLast(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.Owner.Save(account.BuildBooking())
	account.Server.Clock.Advance(time.Hour)
	account.AddMember(api.RoleManager).Save(wedding.Update(fields{"guests": 320, "eventType": "Wedding"}))

	actual := listHistory(account.Owner, wedding)

	require.Len(t, actual, 2)
	assert.Equal(t, "Meera", actual[0].MemberName)
	assert.Equal(t, apitest.StartTime.Add(time.Hour).UTC(), actual[0].OccurredAt)
	assert.Equal(t, []api.HistoryChange{{
		Entity: "booking", ID: wedding.ID, Operation: "update", Label: new("Wedding"),
		Fields: fields{"guests": 320.0}, PreviousFields: &fields{"guests": 300.0},
	}}, actual[0].Changes)
}

func TestMutationOnSeveralFunctionsIsOneEntry(t *testing.T) {
	account := synctest.NewAccount(t)
	parent := account.BuildBooking()
	account.Owner.Save(parent, account.BuildChild(parent))

	actual := listHistory(account.Owner, parent)

	require.Len(t, actual, 1)
	assert.Len(t, actual[0].Changes, 2)
}

func TestRejectedMutationLeavesNoHistory(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.Owner.Save(account.BuildBooking())

	account.Owner.Push(wedding.Update(fields{"guests": 320}), account.BuildBooking())

	assert.Len(t, listHistory(account.Owner, wedding), 1)
}

func TestHistoryLeavesOutEntriesThatHoldOnlyMoneyForStaff(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.Owner.Save(account.BuildBooking())
	account.Owner.Save(wedding.Update(fields{"discountPaise": 500}))
	account.Owner.Save(synctest.BuildPayment(wedding))

	assert.Len(t, listHistory(account.Owner, wedding), 3)
	assert.Len(t, listHistory(account.AddMember(api.RoleStaff), wedding), 1)
}
