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
	wedding, suite, stay synctest.Change
}

func newOccupiedRoom(t *testing.T) occupiedRoom {
	hall := synctest.NewAccount(t)
	wedding, suite := hall.BuildBooking().With(fields{"status": "confirmed"}), hall.BuildRoom("101")
	return occupiedRoom{hall, wedding, suite, hall.Owner.Save(synctest.BuildAssignment(wedding, suite), wedding, suite)}
}

func (o occupiedRoom) buildStay(checkIn, checkOut string) synctest.Change {
	return synctest.BuildAssignment(o.wedding, o.suite).With(fields{"checkIn": checkIn, "checkOut": checkOut})
}

func TestFiftySimultaneousRequestsTakeARoomOnce(t *testing.T) {
	hotel := newOccupiedRoom(t)
	for round := range 20 {
		stays := make([]synctest.Change, 50)
		for index := range stays {
			stays[index] = hotel.buildStay(synctest.AddDays(round), synctest.AddDays(round+1))
		}

		assert.Equal(t, map[int]int{200: 1, 409: 49}, hotel.Owner.PushConcurrently(stays), "round %d", round)
	}
}

func TestOverlapNamesTheOtherAssignment(t *testing.T) {
	hotel := newOccupiedRoom(t)

	actual := hotel.Owner.Push(hotel.buildStay("2026-12-11", "2026-12-13"))

	assert.Equal(t, "409 room_conflict roomId", actual.GetOutcome())
	assert.Equal(t, hotel.stay.ID.String(), *actual.Error.ConflictingID)
}

func TestCheckOutDayIsFreeForTheNextGuest(t *testing.T) {
	hotel := newOccupiedRoom(t)

	assert.Equal(t, "200", hotel.Owner.Push(hotel.buildStay("2026-12-12", "2026-12-13")).GetOutcome())
}

func TestStayNeedsAtLeastOneNight(t *testing.T) {
	hotel := newOccupiedRoom(t)

	assert.Equal(t, "422 invalid_field checkOut", hotel.Owner.Push(hotel.buildStay("2026-12-20", "2026-12-20")).GetOutcome())
}

func TestOneMutationSwapsTwoRooms(t *testing.T) {
	hotel := newOccupiedRoom(t)
	otherSuite := hotel.BuildRoom("102")
	otherStay := hotel.Owner.Save(synctest.BuildAssignment(hotel.wedding, otherSuite), otherSuite)

	actual := hotel.Owner.Push(hotel.stay.Update(fields{"roomId": otherSuite.ID}), otherStay.Update(fields{"roomId": hotel.suite.ID}))

	assert.Equal(t, "200", actual.GetOutcome())
}

func TestCancelledBookingTakesNoRoom(t *testing.T) {
	hotel := newOccupiedRoom(t)
	hotel.Owner.Save(hotel.wedding.Update(fields{"status": "cancelled"}))

	assert.Equal(t, "409 booking_cancelled bookingId", hotel.Owner.Push(hotel.buildStay("2026-12-20", "2026-12-21")).GetOutcome())
}

func TestArchivedRoomTakesNoNewGuest(t *testing.T) {
	hotel := newOccupiedRoom(t)
	hotel.Owner.Save(hotel.suite.Update(fields{"archived": true}))

	assert.Equal(t, "422 invalid_field roomId", hotel.Owner.Push(hotel.buildStay("2026-12-20", "2026-12-21")).GetOutcome())
}

func TestRoomOfAnArchivedVenueTakesNoNewGuest(t *testing.T) {
	hotel := newOccupiedRoom(t)
	hotel.Owner.Save(hotel.Record.Update(fields{"archived": true}))

	assert.Equal(t, "422 invalid_field roomId", hotel.Owner.Push(hotel.buildStay("2026-12-20", "2026-12-21")).GetOutcome())
}

func TestAssignedRoomCannotBeDeleted(t *testing.T) {
	hotel := newOccupiedRoom(t)

	assert.Equal(t, "409 record_in_use", hotel.Owner.Push(hotel.suite.Delete()).GetOutcome())
}

func TestRoomNumberIsUniqueInItsVenue(t *testing.T) {
	hotel := newOccupiedRoom(t)

	assert.Equal(t, "409 duplicate_record number", hotel.Owner.Push(hotel.BuildRoom("101")).GetOutcome())
	assert.Equal(t, "200", hotel.Owner.Push(hotel.AddVenue().BuildRoom("101")).GetOutcome())
}

func TestRoomNumberIsComparedWithoutSurroundingSpaces(t *testing.T) {
	hotel := newOccupiedRoom(t)

	assert.Equal(t, "409 duplicate_record number", hotel.Owner.Push(hotel.BuildRoom("101 ")).GetOutcome())
}

func TestArchivedRoomKeepsItsNumberWhileItHasAnUpcomingStay(t *testing.T) {
	hotel := newOccupiedRoom(t)
	hotel.Owner.Save(hotel.suite.Update(fields{"archived": true}))

	assert.Equal(t, "409 duplicate_record number", hotel.Owner.Push(hotel.BuildRoom("101")).GetOutcome())
}

func TestArchivedRoomWithOnlyPastStaysFreesItsNumber(t *testing.T) {
	hotel := newOccupiedRoom(t)
	hotel.Owner.Save(hotel.stay.Update(fields{"checkIn": "2026-01-10", "checkOut": "2026-01-12"}))
	hotel.Owner.Save(hotel.suite.Update(fields{"archived": true}))

	assert.Equal(t, "200", hotel.Owner.Push(hotel.BuildRoom("101")).GetOutcome())
}

func TestFrontDeskBillsAndRemovesARoomOfAConfirmedBooking(t *testing.T) {
	hotel := newOccupiedRoom(t)
	frontDesk := hotel.AddMember(api.RoleFrontdesk)
	line := frontDesk.Save(synctest.BuildSourcedLine(hotel.stay, api.ItemKindRoom))

	assert.Equal(t, "200", frontDesk.Push(line.Delete(), hotel.stay.Delete()).GetOutcome())
}

func TestAssignmentBillsOnlyARoomLine(t *testing.T) {
	hotel := newOccupiedRoom(t)

	actual := hotel.AddMember(api.RoleFrontdesk).Push(synctest.BuildSourcedLine(hotel.stay, api.ItemKindHall))

	assert.Equal(t, "422 invalid_field sourceId", actual.GetOutcome())
}

func TestComplimentaryRoomCanBeBilledAgain(t *testing.T) {
	hotel := newOccupiedRoom(t)
	line := hotel.Owner.Save(synctest.BuildSourcedLine(hotel.stay, api.ItemKindRoom))
	hotel.Owner.Save(line.Delete())

	hotel.Owner.Save(line)

	assert.NotNil(t, hotel.Owner.Find(line))
}

func TestLineOfADeletedAssignmentDoesNotComeBack(t *testing.T) {
	hotel := newOccupiedRoom(t)
	line := hotel.Owner.Save(synctest.BuildSourcedLine(hotel.stay, api.ItemKindRoom))
	hotel.Owner.Save(hotel.stay.Delete())

	hotel.Owner.Save(line)

	assert.Nil(t, hotel.Owner.Find(line))
}

func TestWritingAnAssignmentNeedsTheRoomsVenue(t *testing.T) {
	hotel := newOccupiedRoom(t)
	annexe := hotel.AddVenue()
	annexeSuite := annexe.BuildRoom("201")
	rename := hotel.Owner.Save(synctest.BuildAssignment(hotel.wedding, annexeSuite), annexeSuite).Update(fields{"guestName": "Ravi"})

	assert.Equal(t, "403 forbidden", hotel.AddMember(api.RoleManager).Push(rename).GetOutcome())
	assert.Equal(t, "200", hotel.AddMember(api.RoleManager, annexe).Push(rename).GetOutcome())
}

func TestDatabaseRefusesAnOverlapThatBypassesTheRules(t *testing.T) {
	hotel := newOccupiedRoom(t)
	hotel.Owner.Save(hotel.buildStay("2026-12-20", "2026-12-21"))

	err := hotel.Server.DB.Exec("UPDATE room_assignments SET check_in = '2026-12-10'").Error

	assert.ErrorContains(t, err, "room_assignments_no_overlap")
}
