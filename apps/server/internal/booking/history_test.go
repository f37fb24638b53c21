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
	hall := synctest.NewAccount(t)
	wedding := hall.Owner.Save(hall.BuildBooking())
	hall.Server.Clock.Advance(time.Hour)
	hall.AddMember(api.RoleManager).Save(wedding.Update(fields{"guests": 320, "eventType": "Wedding"}))

	actual := listHistory(hall.Owner, wedding)

	require.Len(t, actual, 2)
	assert.Equal(t, "Meera", actual[0].MemberName)
	assert.Equal(t, apitest.StartTime.Add(time.Hour).UTC(), actual[0].OccurredAt)
	assert.Equal(t, []api.HistoryChange{{
		Entity: "booking", ID: wedding.ID, Operation: "update", Label: new("Wedding"),
		Fields: fields{"guests": 320.0}, PreviousFields: &fields{"guests": 300.0},
	}}, actual[0].Changes)
}

func TestMutationOnSeveralFunctionsIsOneEntry(t *testing.T) {
	hall := synctest.NewAccount(t)
	parent := hall.BuildBooking()
	hall.Owner.Save(parent, hall.BuildChild(parent))

	actual := listHistory(hall.Owner, parent)

	require.Len(t, actual, 1)
	assert.Len(t, actual[0].Changes, 2)
}

func TestRejectedMutationLeavesNoHistory(t *testing.T) {
	hall := synctest.NewAccount(t)
	wedding := hall.Owner.Save(hall.BuildBooking())

	hall.Owner.Push(wedding.Update(fields{"guests": 320}), hall.BuildBooking())

	assert.Len(t, listHistory(hall.Owner, wedding), 1)
}

func TestHistoryLeavesOutEntriesThatHoldOnlyMoneyForStaff(t *testing.T) {
	hall := synctest.NewAccount(t)
	wedding := hall.Owner.Save(hall.BuildBooking())
	hall.Owner.Save(wedding.Update(fields{"discountPaise": 500}))
	hall.Owner.Save(synctest.BuildPayment(wedding))

	assert.Len(t, listHistory(hall.Owner, wedding), 3)
	assert.Len(t, listHistory(hall.AddMember(api.RoleStaff), wedding), 1)
}
