package room_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toran/server/api"
	"toran/server/internal/sync/synctest"
)

// occupiedRoom has room 101 assigned from 10 to 12 December to a confirmed booking.
type occupiedRoom struct {
	*synctest.Account
	wedding, room, assignment synctest.Change
}

func newOccupiedRoom(t *testing.T) occupiedRoom {
	account := synctest.NewAccount(t)
	wedding, room := account.BuildBooking().With(fields{"status": "confirmed"}), account.BuildRoom("101")
	return occupiedRoom{account, wedding, room, account.Owner.Save(synctest.BuildAssignment(wedding, room), wedding, room)}
}

func (o occupiedRoom) buildAssignment(checkIn, checkOut string) synctest.Change {
	return synctest.BuildAssignment(o.wedding, o.room).With(fields{"checkIn": checkIn, "checkOut": checkOut})
}

func TestFiftySimultaneousRequestsTakeARoomOnce(t *testing.T) {
	f := newOccupiedRoom(t)
	for round := range 20 {
		assignments := make([]synctest.Change, 50)
		for index := range assignments {
			assignments[index] = f.buildAssignment(synctest.AddDays(round), synctest.AddDays(round+1))
		}

		assert.Equal(t, map[int]int{200: 1, 409: 49}, f.Owner.PushConcurrently(assignments), "round %d", round)
	}
}

func TestOverlapNamesTheOtherAssignment(t *testing.T) {
	f := newOccupiedRoom(t)

	actual := f.Owner.Push(f.buildAssignment("2026-12-11", "2026-12-13"))

	assert.Equal(t, "409 room_conflict roomId", actual.GetOutcome())
	assert.Equal(t, f.assignment.ID.String(), *actual.Error.ConflictingID)
}

func TestCheckOutDayIsFreeForTheNextGuest(t *testing.T) {
	f := newOccupiedRoom(t)

	assert.Equal(t, "200", f.Owner.Push(f.buildAssignment("2026-12-12", "2026-12-13")).GetOutcome())
}

func TestStayNeedsAtLeastOneNight(t *testing.T) {
	f := newOccupiedRoom(t)

	assert.Equal(t, "422 invalid_field checkOut", f.Owner.Push(f.buildAssignment("2026-12-20", "2026-12-20")).GetOutcome())
}

func TestOneMutationSwapsTwoRooms(t *testing.T) {
	f := newOccupiedRoom(t)
	otherRoom := f.BuildRoom("102")
	otherAssignment := f.Owner.Save(synctest.BuildAssignment(f.wedding, otherRoom), otherRoom)

	actual := f.Owner.Push(f.assignment.Update(fields{"roomId": otherRoom.ID}), otherAssignment.Update(fields{"roomId": f.room.ID}))

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestCancelledBookingTakesNoRoom(t *testing.T) {
	f := newOccupiedRoom(t)
	f.Owner.Save(f.wedding.Update(fields{"status": "cancelled"}))

	assert.Equal(t, "409 booking_cancelled bookingId", f.Owner.Push(f.buildAssignment("2026-12-20", "2026-12-21")).GetOutcome())
}

func TestArchivedRoomTakesNoNewGuest(t *testing.T) {
	f := newOccupiedRoom(t)
	f.Owner.Save(f.room.Update(fields{"archived": true}))

	assert.Equal(t, "422 invalid_field roomId", f.Owner.Push(f.buildAssignment("2026-12-20", "2026-12-21")).GetOutcome())
}

func TestRoomOfAnArchivedVenueTakesNoNewGuest(t *testing.T) {
	f := newOccupiedRoom(t)
	f.Owner.Save(f.Record.Update(fields{"archived": true}))

	assert.Equal(t, "422 invalid_field roomId", f.Owner.Push(f.buildAssignment("2026-12-20", "2026-12-21")).GetOutcome())
}

func TestAssignedRoomCannotBeDeleted(t *testing.T) {
	f := newOccupiedRoom(t)

	assert.Equal(t, "409 record_in_use", f.Owner.Push(f.room.Delete()).GetOutcome())
}

func TestRoomNumberIsUniqueInItsVenue(t *testing.T) {
	f := newOccupiedRoom(t)

	assert.Equal(t, "409 duplicate_record number", f.Owner.Push(f.BuildRoom("101")).GetOutcome())
	assert.Equal(t, "200", f.Owner.Push(f.AddVenue().BuildRoom("101")).GetOutcome())
}

func TestRoomNumberIsComparedWithoutSurroundingSpaces(t *testing.T) {
	f := newOccupiedRoom(t)

	assert.Equal(t, "409 duplicate_record number", f.Owner.Push(f.BuildRoom("101 ")).GetOutcome())
}

func TestArchivedRoomKeepsItsNumberWhileItHasAnUpcomingStay(t *testing.T) {
	f := newOccupiedRoom(t)
	f.Owner.Save(f.room.Update(fields{"archived": true}))

	assert.Equal(t, "409 duplicate_record number", f.Owner.Push(f.BuildRoom("101")).GetOutcome())
}

func TestArchivedRoomWithOnlyPastStaysFreesItsNumber(t *testing.T) {
	f := newOccupiedRoom(t)
	f.Owner.Save(f.assignment.Update(fields{"checkIn": "2026-01-10", "checkOut": "2026-01-12"}))
	f.Owner.Save(f.room.Update(fields{"archived": true}))

	assert.Equal(t, "200", f.Owner.Push(f.BuildRoom("101")).GetOutcome())
}

func TestFrontDeskBillsAndRemovesARoomOfAConfirmedBooking(t *testing.T) {
	f := newOccupiedRoom(t)
	frontDesk := f.AddMember(api.RoleFrontdesk)
	line := frontDesk.Save(synctest.BuildSourcedLine(f.assignment, api.ItemKindRoom))

	assert.Equal(t, "200", frontDesk.Push(line.Delete(), f.assignment.Delete()).GetOutcome())
}

func TestAssignmentBillsOnlyARoomLine(t *testing.T) {
	f := newOccupiedRoom(t)

	actual := f.AddMember(api.RoleFrontdesk).Push(synctest.BuildSourcedLine(f.assignment, api.ItemKindHall))

	assert.Equal(t, "422 invalid_field sourceId", actual.GetOutcome())
}

func TestComplimentaryRoomCanBeBilledAgain(t *testing.T) {
	f := newOccupiedRoom(t)
	line := f.Owner.Save(synctest.BuildSourcedLine(f.assignment, api.ItemKindRoom))
	f.Owner.Save(line.Delete())

	f.Owner.Save(line)

	assert.NotNil(t, f.Owner.Find(line))
}

func TestLineOfADeletedAssignmentDoesNotComeBack(t *testing.T) {
	f := newOccupiedRoom(t)
	line := f.Owner.Save(synctest.BuildSourcedLine(f.assignment, api.ItemKindRoom))
	f.Owner.Save(f.assignment.Delete())

	f.Owner.Save(line)

	assert.Nil(t, f.Owner.Find(line))
}

func TestWritingAnAssignmentNeedsTheRoomsVenue(t *testing.T) {
	f := newOccupiedRoom(t)
	otherVenue := f.AddVenue()
	otherRoom := otherVenue.BuildRoom("201")
	rename := f.Owner.Save(synctest.BuildAssignment(f.wedding, otherRoom), otherRoom).Update(fields{"guestName": "Ravi"})

	assert.Equal(t, "403 forbidden", f.AddMember(api.RoleManager).Push(rename).GetOutcome())
	assert.Equal(t, "200", f.AddMember(api.RoleManager, otherVenue).Push(rename).GetOutcome())
}

func TestDatabaseRefusesAnOverlapThatBypassesTheRules(t *testing.T) {
	f := newOccupiedRoom(t)
	f.Owner.Save(f.buildAssignment("2026-12-20", "2026-12-21"))

	err := f.Server.DB.Exec("UPDATE room_assignments SET check_in = '2026-12-10'").Error

	assert.ErrorContains(t, err, "room_assignments_no_overlap")
}
