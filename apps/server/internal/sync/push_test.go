package sync_test

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/api"
	"toran/server/internal/access"
	"toran/server/internal/apitest"
	"toran/server/internal/apperror"
	"toran/server/internal/sync/synctest"
)

func TestPushStopsAtTheFirstRejectionAndKeepsEarlierMutations(t *testing.T) {
	account := synctest.NewAccount(t)
	first, second, third := synctest.BuildCustomer(), account.BuildBooking().With(fields{"guests": 0}), synctest.BuildCustomer()
	now := apitest.StartTime
	mutations := []synctest.Mutation{synctest.NewMutation(now, first), synctest.NewMutation(now, second), synctest.NewMutation(now, third)}

	actual := account.Owner.PushMutations(mutations...)

	assert.Equal(t, "422 invalid_field guests", actual.GetOutcome())
	assert.Equal(t, []uuid.UUID{mutations[0].ID}, actual.AppliedMutationIds)
	assert.Equal(t, mutations[1].ID.String(), *actual.Error.MutationID)
	assert.Equal(t, second.ID.String(), *actual.Error.RecordID)
	assert.NotNil(t, account.Owner.Find(first))
	assert.Nil(t, account.Owner.Find(third))
}

func TestRejectedMutationLeavesNoneOfItsChanges(t *testing.T) {
	account := synctest.NewAccount(t)
	taken, newCustomer := account.BuildBooking(), synctest.BuildCustomer()

	actual := account.Owner.PushMutations(
		synctest.NewMutation(apitest.StartTime, taken),
		synctest.NewMutation(apitest.StartTime, newCustomer, taken.Update(fields{"guests": 5}), account.BuildBooking()),
	)

	assert.Equal(t, "409 slot_conflict slotIds", actual.GetOutcome())
	assert.Nil(t, account.Owner.Find(newCustomer))
	assert.EqualValues(t, 300, account.Owner.Find(taken)["guests"])
}

func TestPushThatAppliesNothingKeepsTheVersion(t *testing.T) {
	account := synctest.NewAccount(t)
	expected := account.Owner.Push(account.BuildBooking()).AccountVersion

	assert.Equal(t, expected, account.Owner.Push(account.BuildBooking()).AccountVersion)
	assert.Equal(t, expected, account.Owner.PullPage().AccountVersion)
}

func TestRetryAfterALostResponseKeepsOnePaymentAndTheLaterEdit(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.BuildBooking()
	original := synctest.NewMutation(apitest.StartTime, wedding, synctest.BuildPayment(wedding))
	edit := synctest.NewMutation(apitest.StartTime, wedding.Update(fields{"guests": 320}))
	account.Owner.PushMutations(original)

	actual := account.Owner.PushMutations(original, edit, original)

	assert.Equal(t, []uuid.UUID{original.ID, edit.ID, original.ID}, actual.AppliedMutationIds)
	assert.Len(t, account.Owner.Pull()["payment"], 1)
	assert.EqualValues(t, 320, account.Owner.Find(wedding)["guests"])
}

func TestReplayIsAppliedAfterThePermissionWasWithdrawn(t *testing.T) {
	account := synctest.NewAccount(t)
	frontDesk := account.AddMember(api.RoleFrontdesk)
	mutation := synctest.NewMutation(apitest.StartTime, account.BuildBooking())
	frontDesk.PushMutations(mutation)
	account.Owner.Save(synctest.GetMember(frontDesk).Update(fields{"role": "staff"}))

	assert.Equal(t, "200", frontDesk.PushMutations(mutation).GetOutcome())
}

func TestChangesOfAMutationMayComeInAnyOrder(t *testing.T) {
	account := synctest.NewAccount(t)
	newCustomer := synctest.BuildCustomer()
	wedding := account.BuildBooking().With(fields{"customerId": newCustomer.ID})

	assert.Equal(t, "200", account.Owner.Push(synctest.BuildLineItem(wedding), wedding, newCustomer).GetOutcome())
}

func TestCreateTakesTheSchemaDefaults(t *testing.T) {
	account := synctest.NewAccount(t)

	actual := account.Owner.Find(account.Owner.Save(account.BuildBooking()))

	assert.Subset(t, actual, fields{"status": "tentative", "note": "", "holdUntil": nil, "instalments": []any{}, "isBlock": false})
}

func TestUpdateStoresZeroEmptyAndNull(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.Owner.Save(account.BuildBooking().With(fields{"discountPaise": 500, "note": "Jain", "holdUntil": "2026-11-05"}))
	expected := fields{"discountPaise": 0.0, "note": "", "holdUntil": nil}

	account.Owner.Save(wedding.Update(expected))

	assert.Subset(t, account.Owner.Find(wedding), expected)
}

func TestTextIsStoredAsTyped(t *testing.T) {
	account := synctest.NewAccount(t)
	expected := "शुभ विवाह 🎉 \"'); <b>\\\n\u2028"

	wedding := account.Owner.Save(account.BuildBooking().With(fields{"note": expected}))

	assert.Equal(t, expected, account.Owner.Find(wedding)["note"])
}

func TestTimestampWithAnOffsetThatPostgreSQLRefusesIsStoredInUTC(t *testing.T) {
	account := synctest.NewAccount(t)
	advance := account.Owner.Save(synctest.BuildPayment(account.Owner.Save(account.BuildBooking())))

	account.Owner.Save(advance.Update(fields{"voidedAt": "2026-11-02T23:00:00+23:00", "voidReason": "Error"}))

	assert.Equal(t, "2026-11-02T00:00:00.000Z", account.Owner.Find(advance)["voidedAt"])
}

func TestInvalidChangeIsRejectedWithItsField(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding := account.Owner.Save(account.BuildBooking())
	line := synctest.BuildLineItem(wedding)
	for name, test := range map[string]struct {
		change   synctest.Change
		expected string
	}{
		"unknown field":          {wedding.Update(fields{"colour": "red"}), "422 invalid_field colour"},
		"read-only field":        {wedding.Update(fields{"createdBy": uuid.New()}), "422 invalid_field createdBy"},
		"missing field":          {synctest.Create("customer", fields{"name": "Asha", "stateCode": "27"}), "422 invalid_field phone"},
		"null":                   {wedding.Update(fields{"guests": nil}), "422 invalid_field guests"},
		"wrong type":             {wedding.Update(fields{"guests": "300"}), "422 invalid_field guests"},
		"fraction":               {wedding.Update(fields{"guests": 1.5}), "422 invalid_field guests"},
		"huge number":            {wedding.Update(fields{"discountPaise": 1e30}), "422 invalid_field discountPaise"},
		"NUL":                    {wedding.Update(fields{"note": "a\x00b"}), "422 invalid_field note"},
		"blank name":             {wedding.Update(fields{"eventType": " "}), "422 invalid_field eventType"},
		"long note":              {wedding.Update(fields{"note": strings.Repeat("x", 5001)}), "422 invalid_field note"},
		"impossible date":        {wedding.Update(fields{"date": "2027-02-30"}), "422 invalid_field date"},
		"year zero":              {wedding.Update(fields{"holdUntil": "0000-01-01"}), "422 invalid_field holdUntil"},
		"malformed id":           {wedding.Update(fields{"slotIds": []string{"evening"}}), "422 invalid_field slotIds"},
		"nested impossible date": {wedding.Update(fields{"instalments": []fields{{"dueOn": "2027-02-30", "amountPaise": 1}}}), "422 invalid_field instalments"},
		"four decimals":          {line.With(fields{"qty": 1.0005}), "422 invalid_field qty"},
		"three-decimal rate":     {line.With(fields{"gstRatePct": 18.005}), "422 invalid_field gstRatePct"},
		"immutable field":        {account.Morning.Update(fields{"venueId": uuid.New()}), "422 invalid_field venueId"},
		"unknown reference":      {line.With(fields{"bookingId": uuid.New()}), "422 not_found bookingId"},
		"unknown record":         {line.Update(fields{"qty": 2}), "422 not_found"},
		"unknown entity":         {synctest.Create("ledger", nil), "422 invalid_field entity"},
		"server-only entity":     {synctest.Create("usedPrefix", nil), "422 invalid_field entity"},
		"unknown operation":      {synctest.Change{Entity: "booking", ID: wedding.ID, Operation: "merge"}, "422 invalid_field operation"},
		"existing id":            {wedding, "409 duplicate_record"},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, account.Owner.Push(test.change).GetOutcome()) })
	}
}

func TestPushRefusesMoreThan500Mutations(t *testing.T) {
	account := synctest.NewAccount(t)
	mutation := synctest.NewMutation(apitest.StartTime, synctest.BuildCustomer())

	assert.Equal(t, "422 limit_exceeded", account.Owner.PushMutations(slices.Repeat([]synctest.Mutation{mutation}, 501)...).GetOutcome())
}

func TestPushNamesAMutationWithMoreThan500Changes(t *testing.T) {
	account := synctest.NewAccount(t)

	actual := account.Owner.Push(slices.Repeat([]synctest.Change{account.Customer.Update(nil)}, 501)...)

	assert.Equal(t, "422 limit_exceeded", actual.GetOutcome())
	assert.NotNil(t, actual.Error.MutationID)
}

func TestLargestPushIsStoredWhole(t *testing.T) {
	account := synctest.NewAccount(t)

	saveBookings(t, account, 0, 500)

	assert.Len(t, account.Owner.Pull()["booking"], 500)
	assert.Len(t, account.Owner.Pull()["lineItem"], 3000)
}

func FuzzPushNeverFailsOnTheServer(f *testing.F) {
	account := synctest.NewAccount(f)
	wedding := account.BuildBooking()
	valid, err := json.Marshal(fields{"mutations": []synctest.Mutation{
		synctest.NewMutation(apitest.StartTime, wedding, synctest.BuildLineItem(wedding), account.BuildPackage()),
	}})
	require.NoError(f, err)
	for _, seed := range []string{string(valid), "", "null", `{"mutations":[null]}`, `{"mutations":[{"id":"\u`, `{"mutations":[{"changes":[1]}]}`} {
		f.Add([]byte(seed))
	}
	actor, err := access.Load(f.Context(), account.Server.DB, account.Owner.AccountID(), account.Owner.Session.UserID)
	require.NoError(f, err)

	f.Fuzz(func(t *testing.T, body []byte) {
		_, err := account.Server.Engine.Push(t.Context(), actor, body)

		assert.NotEqual(t, api.ErrorCodeInternal, apperror.GetCode(err), "error: %v", err)
	})
}

// saveBookings pushes count bookings with six lines each, on consecutive days, and returns their creates.
func saveBookings(t *testing.T, account *synctest.Account, firstDay, count int) []synctest.Change {
	t.Helper()
	bookings, mutations := make([]synctest.Change, count), make([]synctest.Mutation, count)
	for index := range count {
		bookings[index] = account.BuildBooking().With(fields{"date": synctest.AddDays(firstDay + index)})
		mutations[index] = synctest.NewMutation(apitest.StartTime, bookings[index])
		for range 6 {
			mutations[index].Changes = append(mutations[index].Changes, synctest.BuildLineItem(bookings[index]))
		}
	}
	require.Nil(t, account.Owner.PushMutations(mutations...).Error)
	return bookings
}
