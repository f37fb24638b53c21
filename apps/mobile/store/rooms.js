import sortBy from 'lodash/sortBy';

import { addDays, listDates } from '../lib/domain/dates';
import { getRoomSortKey } from '../lib/domain/roomNumbers';
import { areStaysOverlapping, getStayColumns } from '../lib/domain/rooms';
import { buildUpdate } from '../lib/sync/changes';

/**
 * @typedef {import('../lib/api/schema').components['schemas']} Schemas
 * @typedef {{ room: Schemas['Room'], assignment: object,
 *   conflictingAssignment: Schemas['RoomAssignment'] }} RoomConflict
 */

/** Lists the rooms of `venueIds`, archived ones included, by venue and then by number. */
export function selectRooms(records, venueIds) {
  return venueIds.flatMap((venueId) =>
    sortBy(records.listBy('room', 'venueId', venueId), getRoomSortKey),
  );
}

function isTakingRoom(records, assignment) {
  return (
    assignment.syncState !== 'conflict' &&
    records.get('booking', assignment.bookingId)?.status !== 'cancelled'
  );
}

/** Lists the assignments that take a night of `stay` in `stay.roomId`, other than `stay.id`. */
function selectOverlappingAssignments(records, stay) {
  return records
    .listBy('roomAssignment', 'roomId', stay.roomId)
    .filter(
      (other) =>
        areStaysOverlapping(other, stay) && other.id !== stay.id && isTakingRoom(records, other),
    );
}

/**
 * Checks proposed assignments against the stored ones and against each other.
 * @param {object} records
 * @param {{ id?: string, roomId: string, checkIn: string, checkOut: string }[]} assignments One
 *   with an `id` replaces the stored assignment.
 * @returns {RoomConflict[]}
 */
export function selectRoomConflicts(records, assignments) {
  const replacedIds = new Set(assignments.map(({ id }) => id));
  return assignments.flatMap((assignment, index) => {
    const conflictingAssignment =
      selectOverlappingAssignments(records, assignment).find(({ id }) => !replacedIds.has(id)) ??
      assignments
        .slice(0, index)
        .find(
          (other) => other.roomId === assignment.roomId && areStaysOverlapping(other, assignment),
        );
    if (!conflictingAssignment) return [];
    return { room: records.get('room', assignment.roomId), assignment, conflictingAssignment };
  });
}

/**
 * Lists a booking's assignments with their rooms, by room number. A cancelled booking has none, and
 * `room` is undefined at a venue that the member cannot see.
 */
export function selectBookingStays(records, bookingId) {
  if (records.get('booking', bookingId)?.status === 'cancelled') return [];
  const stays = records
    .listBy('roomAssignment', 'bookingId', bookingId)
    .map((assignment) => ({ assignment, room: records.get('room', assignment.roomId) }));
  return sortBy(stays, [({ room }) => room && getRoomSortKey(room), 'assignment.checkIn']);
}

/** Returns the name that identifies a stay: the guest's, or else the booking customer's. */
export function selectStayName(records, assignment) {
  const booking = records.get('booking', assignment.bookingId);
  return assignment.guestName || records.get('customer', booking?.customerId)?.name;
}

/**
 * Lays out `nightCount` nights from `startDate`. An archived room is listed only while occupied.
 * @returns {{ nights: { date: string, freeCount: number }[], rows: { room: Schemas['Room'],
 *   bars: object[], isNightFree: boolean[] }[] }}
 */
export function selectRoomGrid(records, { venueIds, startDate, nightCount }) {
  const dates = listDates(startDate, nightCount);
  const range = { checkIn: startDate, checkOut: addDays(startDate, nightCount) };
  const rows = selectRooms(records, venueIds)
    .map((room) => {
      const assignments = selectOverlappingAssignments(records, { ...range, roomId: room.id });
      return {
        room,
        bars: assignments.map((assignment) => ({
          assignment,
          name: selectStayName(records, assignment),
          ...getStayColumns(assignment, range),
        })),
        isNightFree: dates.map(
          (date) =>
            !room.archived &&
            !assignments.some(({ checkIn, checkOut }) => checkIn <= date && date < checkOut),
        ),
      };
    })
    .filter(({ room, bars }) => !room.archived || bars.length > 0);
  const nights = dates.map((date, index) => ({
    date,
    freeCount: rows.filter(({ isNightFree }) => isNightFree[index]).length,
  }));
  return { nights, rows };
}

/**
 * Plans the move of bookings' rooms along with their dates, at the venues that the member may write to.
 * @param {object} records
 * @param {{ bookingId: string, dayCount: number }[]} shifts
 * @returns {{ changes: Schemas['Change'][], conflicts: RoomConflict[] }}
 */
export function planRoomShift(records, shifts) {
  const moves = shifts
    .filter(({ dayCount }) => dayCount !== 0)
    .flatMap(({ bookingId, dayCount }) =>
      selectBookingStays(records, bookingId)
        .filter(({ room }) => room)
        .map(({ assignment }) => ({
          assignment,
          dayCount,
          stay: {
            checkIn: addDays(assignment.checkIn, dayCount),
            checkOut: addDays(assignment.checkOut, dayCount),
          },
        })),
    );
  // The stay furthest in the direction of the move goes first, so that no step overlaps the next.
  const orderedMoves = sortBy(
    moves,
    ({ stay, dayCount }) => -Math.sign(dayCount) * Date.parse(stay.checkIn),
  );
  return {
    changes: orderedMoves.map(({ assignment, stay }) =>
      buildUpdate('roomAssignment', assignment, stay),
    ),
    conflicts: selectRoomConflicts(
      records,
      moves.map(({ assignment, stay }) => ({ ...assignment, ...stay })),
    ),
  };
}

/**
 * Lists the rooms on offer for a stay, and the conflict that each taken one would have.
 * @param {object} records
 * @param {{ venueIds: string[], checkIn: string, checkOut: string, assignment?: object }} request
 *   `assignment` is being edited: it takes no room, and its own room is offered even if archived.
 * @returns {{ rooms: Schemas['Room'][], conflicts: RoomConflict[] }}
 */
export function selectRoomAvailability(records, { venueIds, checkIn, checkOut, assignment }) {
  const rooms = selectRooms(records, venueIds).filter(
    ({ id, archived }) => !archived || id === assignment?.roomId,
  );
  const conflicts = rooms.flatMap((room) =>
    selectRoomConflicts(records, [{ id: assignment?.id, roomId: room.id, checkIn, checkOut }]),
  );
  return { rooms, conflicts };
}

/**
 * Lists the rooms that could take a rejected assignment's nights. The other assignments of its
 * mutation have not been applied either, and keep the rooms that they asked for.
 * @returns {Schemas['Room'][]}
 */
export function selectReplacementRooms(records, { venueIds, assignment }) {
  const isRequested = (other) =>
    other.id !== assignment.id &&
    areStaysOverlapping(other, assignment) &&
    (other.bookingId === assignment.bookingId || isTakingRoom(records, other));
  return selectRooms(records, venueIds).filter(
    ({ id, archived }) =>
      !archived && !records.listBy('roomAssignment', 'roomId', id).some(isRequested),
  );
}
