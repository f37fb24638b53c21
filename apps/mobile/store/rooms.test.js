import {
  applyChanges,
  buildBooking,
  buildRecords,
  buildRoom,
  buildRoomAssignment,
  buildVenue,
} from '../test/factories';
import {
  buildAssignmentCreation,
  buildAssignmentRemoval,
  buildAssignmentUpdate,
} from './roomAssignments';
import { planRoomShift, selectRoomConflicts, selectRoomGrid } from './rooms';

const venue = buildVenue();
const room = buildRoom({ venueId: venue.id, number: '101', ratePaise: 700000 });
const suite = buildRoom({ venueId: venue.id, number: '102', ratePaise: 900000 });
const booking = buildBooking({ venueId: venue.id });
const otherBooking = buildBooking({ venueId: venue.id });

const buildStay = (checkInDay, checkOutDay, overrides) =>
  buildRoomAssignment({
    roomId: room.id,
    bookingId: booking.id,
    checkIn: `2026-12-${checkInDay}`,
    checkOut: `2026-12-${checkOutDay}`,
    ...overrides,
  });

const buildHotel = (roomAssignment, bookings = [booking, otherBooking]) =>
  buildRecords({ venue: [venue], room: [room, suite], booking: bookings, roomAssignment });

describe('selectRoomConflicts', () => {
  const stay = buildStay(10, 12);

  it('names the assignment that shares a night', () => {
    const [actual] = selectRoomConflicts(buildHotel([stay]), [buildStay(11, 13)]);

    expect(actual.conflictingAssignment.id).toBe(stay.id);
  });

  it('allows a check-in on the check-out day', () => {
    expect(selectRoomConflicts(buildHotel([stay]), [buildStay(12, 13)])).toEqual([]);
  });

  it('does not compare an edited assignment with itself', () => {
    const edited = { ...stay, checkOut: '2026-12-13' };

    expect(selectRoomConflicts(buildHotel([stay]), [edited])).toEqual([]);
  });

  it('frees the rooms of a cancelled booking', () => {
    const records = buildHotel([stay], [{ ...booking, status: 'cancelled' }]);

    expect(selectRoomConflicts(records, [buildStay(11, 13)])).toEqual([]);
  });

  it('ignores an assignment that the server rejected', () => {
    const records = buildHotel([{ ...stay, syncState: 'conflict' }]);

    expect(selectRoomConflicts(records, [buildStay(11, 13)])).toEqual([]);
  });
});

describe('selectRoomGrid', () => {
  const selectGrid = () =>
    selectRoomGrid(buildHotel([buildStay(10, 13)]), {
      venueIds: [venue.id],
      startDate: '2026-12-11',
      nightCount: 3,
    });

  it('clips a stay to the visible nights', () => {
    expect(selectGrid().rows[0].bars).toMatchObject([{ columnIndex: 0, columnCount: 2 }]);
  });

  it('counts the free rooms of each night', () => {
    expect(selectGrid().nights.map(({ freeCount }) => freeCount)).toEqual([1, 1, 2]);
  });
});

describe('planRoomShift', () => {
  const shifts = [{ bookingId: booking.id, dayCount: 2 }];

  it('moves consecutive stays latest first, without a conflict between them', () => {
    const actual = planRoomShift(buildHotel([buildStay(10, 12), buildStay(12, 14)]), shifts);

    expect(actual).toMatchObject({
      conflicts: [],
      changes: [{ fields: { checkIn: '2026-12-14' } }, { fields: { checkIn: '2026-12-12' } }],
    });
  });

  it("reports another booking's stay on the new dates", () => {
    const other = buildStay(13, 15, { bookingId: otherBooking.id });

    const { conflicts } = planRoomShift(buildHotel([buildStay(10, 12), other]), shifts);

    expect(conflicts).toMatchObject([{ conflictingAssignment: { id: other.id } }]);
  });
});

describe('the line item of an assignment', () => {
  const values = {
    bookingId: booking.id,
    roomIds: [room.id],
    checkIn: '2026-12-10',
    checkOut: '2026-12-12',
    guestName: '',
    guestType: 'guest',
    isComplimentary: false,
    ratePaise: null,
  };

  function assignRooms(overrides) {
    const records = buildHotel([]);
    const createId = () => buildRoomAssignment().id;
    return applyChanges(
      records,
      buildAssignmentCreation(records, { ...values, ...overrides }, createId),
    );
  }

  function editAssignment(overrides) {
    const records = assignRooms();
    const [assignment] = records.list('roomAssignment');
    return applyChanges(
      records,
      buildAssignmentUpdate(records, assignment, { ...values, ...overrides }),
    );
  }

  it('bills rooms at ₹7,000 and ₹9,000 at 5% and 18%', () => {
    expect(assignRooms({ roomIds: [room.id, suite.id] }).list('lineItem')).toMatchObject([
      { qty: 2, unitPaise: 700000, gstRatePct: 5, hsnSac: '996311' },
      { qty: 2, unitPaise: 900000, gstRatePct: 18, hsnSac: '996311' },
    ]);
  });

  it('is absent for a complimentary room', () => {
    expect(assignRooms({ isComplimentary: true }).list('lineItem')).toEqual([]);
  });

  it('follows the number of nights', () => {
    expect(editAssignment({ checkOut: '2026-12-13' }).list('lineItem')).toMatchObject([{ qty: 3 }]);
  });

  it('is deleted when the room becomes complimentary', () => {
    expect(editAssignment({ isComplimentary: true }).list('lineItem')).toEqual([]);
  });

  it('is deleted with its assignment', () => {
    const records = assignRooms();
    const changes = buildAssignmentRemoval(records, records.list('roomAssignment')[0]);

    expect(applyChanges(records, changes).list('lineItem')).toEqual([]);
  });
});
