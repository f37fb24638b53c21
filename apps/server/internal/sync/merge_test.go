package sync_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toran/server/internal/apitest"
	"toran/server/internal/sync/synctest"
)

// editedBooking is a booking that was created an hour ago.
type editedBooking struct {
	*synctest.Account
	wedding synctest.Change
}

func newEditedBooking(t *testing.T) editedBooking {
	account := synctest.NewAccount(t)
	wedding := account.Owner.Save(account.BuildBooking())
	account.Server.Clock.Advance(time.Hour)
	return editedBooking{account, wedding}
}

// updateAt pushes an edit that was made delay after the booking's creation.
func (e editedBooking) updateAt(t *testing.T, delay time.Duration, edit fields) {
	t.Helper()
	require.Nil(t, e.Owner.PushMutations(synctest.NewMutation(apitest.StartTime.Add(delay), e.wedding.Update(edit))).Error)
}

func TestLaterEditWinsWhenItArrivesFirst(t *testing.T) {
	edited := newEditedBooking(t)

	edited.updateAt(t, 2*time.Minute, fields{"guests": 320})
	edited.updateAt(t, time.Minute, fields{"guests": 310})

	assert.EqualValues(t, 320, edited.Owner.Find(edited.wedding)["guests"])
}

func TestEditsToDifferentFieldsBothSurvive(t *testing.T) {
	edited := newEditedBooking(t)

	edited.updateAt(t, 2*time.Minute, fields{"guests": 320})
	edited.updateAt(t, time.Minute, fields{"note": "Jain"})

	assert.Subset(t, edited.Owner.Find(edited.wedding), fields{"guests": 320.0, "note": "Jain", "updatedAt": "2026-11-02T04:32:00.000Z"})
}

func TestTieGoesToTheLaterArrival(t *testing.T) {
	edited := newEditedBooking(t)

	edited.updateAt(t, time.Minute, fields{"guests": 320})
	edited.updateAt(t, time.Minute, fields{"guests": 310})

	assert.EqualValues(t, 310, edited.Owner.Find(edited.wedding)["guests"])
}

func TestFieldGroupWinsAsAWhole(t *testing.T) {
	edited := newEditedBooking(t)

	edited.updateAt(t, 2*time.Minute, fields{"date": "2026-12-20"})
	edited.updateAt(t, time.Minute, fields{"slotIds": []uuid.UUID{edited.Morning.ID}})

	assert.Subset(t, edited.Owner.Find(edited.wedding), fields{"date": "2026-12-20", "slotIds": []any{edited.Evening.ID.String()}})
}

func TestPartOfAFieldGroupIsValidatedWithTheStoredRest(t *testing.T) {
	account := synctest.NewAccount(t)
	wedding, room := account.BuildBooking(), account.BuildRoom("101")
	assignment, order := synctest.BuildAssignment(wedding, room), synctest.BuildCateringOrder(wedding)
	account.Owner.Save(wedding, room, assignment, order, account.BuildBooking().With(fields{"date": "2026-12-13"}))

	for name, test := range map[string]struct {
		change   synctest.Change
		expected string
	}{
		"date":    {wedding.Update(fields{"date": "2026-12-13"}), "409 slot_conflict slotIds"},
		"venueId": {wedding.Update(fields{"venueId": account.AddVenue().Record.ID}), "422 invalid_field slotIds"},
		"checkIn": {assignment.Update(fields{"checkIn": "2026-12-20"}), "422 invalid_field checkOut"},
		"plates":  {order.Update(fields{"plates": 100}), "422 invalid_field vegPlates"},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, account.Owner.Push(test.change).GetOutcome()) })
	}
}

func TestLaterEditBeatsAClockThatIsAYearAhead(t *testing.T) {
	edited := newEditedBooking(t)
	edited.updateAt(t, 365*24*time.Hour, fields{"guests": 320})
	edited.Server.Clock.Advance(time.Hour)

	edited.updateAt(t, 90*time.Minute, fields{"guests": 310})

	assert.EqualValues(t, 310, edited.Owner.Find(edited.wedding)["guests"])
}

func TestStatusChangeIgnoresTimestamps(t *testing.T) {
	edited := newEditedBooking(t)

	edited.updateAt(t, 2*time.Minute, fields{"status": "confirmed"})
	edited.updateAt(t, time.Minute, fields{"status": "cancelled"})

	assert.Equal(t, "cancelled", edited.Owner.Find(edited.wedding)["status"])
}

func TestDeleteBeatsALaterEditAlsoAfterAReinstall(t *testing.T) {
	edited := newEditedBooking(t)
	edited.Owner.Pull()
	edited.Owner.Save(edited.wedding.Delete())

	edited.updateAt(t, 2*time.Hour, fields{"guests": 320})

	assert.Nil(t, edited.Owner.Find(edited.wedding))
	assert.Nil(t, edited.Owner.Reinstall().Find(edited.wedding))
}

func TestChangesUnderADeletedOwnerAreAppliedAndChangeNothing(t *testing.T) {
	edited := newEditedBooking(t)
	edited.Owner.Save(edited.wedding.Delete())

	line := edited.Owner.Save(synctest.BuildLineItem(edited.wedding))
	edited.Owner.Save(line.Update(fields{"qty": 2}))

	assert.Nil(t, edited.Owner.Find(line))
}

func TestNewBookingRestoresItsDeletedCustomer(t *testing.T) {
	account := synctest.NewAccount(t)
	account.Owner.Save(account.Customer.Delete())

	account.Owner.Save(account.BuildBooking())

	assert.NotNil(t, account.Owner.Find(account.Customer))
}

func TestPaymentRestoresADeletedBookingAsCancelled(t *testing.T) {
	edited := newEditedBooking(t)
	edited.Owner.Save(edited.wedding.Delete(), edited.Customer.Delete(), edited.Record.Delete())

	advance := edited.Owner.Save(synctest.BuildPayment(edited.wedding))

	assert.Equal(t, "cancelled", edited.Owner.Find(edited.wedding)["status"])
	assert.NotNil(t, edited.Owner.Find(advance))
	assert.NotNil(t, edited.Owner.Find(edited.Customer))
	assert.Equal(t, true, edited.Owner.Find(edited.Record)["archived"])
}
