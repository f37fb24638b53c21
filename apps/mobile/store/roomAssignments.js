import { isTakingSlots } from '../lib/domain/availability';
import { addDays } from '../lib/domain/dates';
import { buildRoomLineFields } from '../lib/domain/rooms';
import { buildCreate, buildDelete, buildUpdate, mergeChanges } from '../lib/sync/changes';
import { buildSourceLineChange, selectSourceLine } from './sourceLines';

const BOOKING_SEARCH = { daysBefore: 3, daysAfter: 365, maxCount: 30 };

/**
 * @typedef {object} AssignmentValues
 * @property {string} bookingId
 * @property {string[]} roomIds
 * @property {string} checkIn
 * @property {string} checkOut
 * @property {string} guestName
 * @property {string} guestType
 * @property {boolean} isComplimentary
 * @property {number | null} ratePaise The price of a night; null takes each room's own.
 */

function buildLineChange(records, assignment, { isComplimentary, ratePaise }) {
  if (isComplimentary) return buildSourceLineChange(records, assignment, null);
  const room = records.get('room', assignment.roomId);
  const fields = buildRoomLineFields({
    room,
    stay: assignment,
    unitPaise: ratePaise ?? room.ratePaise,
    venue: records.get('venue', room.venueId),
    currentLine: selectSourceLine(records, assignment),
  });
  return buildSourceLineChange(records, assignment, fields);
}

const pickStayFields = ({ checkIn, checkOut, guestName, guestType }, roomId) => ({
  roomId,
  checkIn,
  checkOut,
  guestName,
  guestType,
});

/**
 * Builds one assignment for each room, with its line item unless it is complimentary.
 * @param {object} records
 * @param {AssignmentValues} values
 * @param {() => string} createId
 */
export function buildAssignmentCreation(records, values, createId) {
  return values.roomIds.flatMap((roomId) => {
    const id = createId();
    const fields = { ...pickStayFields(values, roomId), bookingId: values.bookingId };
    return [
      buildCreate('roomAssignment', id, fields),
      buildLineChange(records, { ...fields, id }, values),
    ].filter(Boolean);
  });
}

/**
 * Builds the edit of one assignment and of its line item.
 * @param {object} records
 * @param {object} assignment The record as the form loaded it.
 * @param {AssignmentValues} values
 */
export function buildAssignmentUpdate(records, assignment, values) {
  const fields = pickStayFields(values, values.roomIds[0]);
  return [
    buildUpdate('roomAssignment', assignment, fields),
    buildLineChange(records, { ...assignment, ...fields }, values),
  ].filter(Boolean);
}

/** Builds the removal of an assignment and of its line item. */
export function buildAssignmentRemoval(records, assignment) {
  return [
    buildSourceLineChange(records, assignment, null),
    buildDelete('roomAssignment', assignment.id),
  ].filter(Boolean);
}

/** Lists by date the bookings whose guests might check in on `checkIn`: the next few from just before. */
export function selectAssignableBookings(records, venueIds, checkIn) {
  const { daysBefore, daysAfter, maxCount } = BOOKING_SEARCH;
  const isAssignable = (booking) =>
    venueIds.includes(booking.venueId) && isTakingSlots(booking) && !booking.isBlock;
  const bookings = [];
  for (let offset = -daysBefore; offset <= daysAfter && bookings.length < maxCount; offset += 1) {
    const dateBookings = records.listBy('booking', 'date', addDays(checkIn, offset));
    bookings.push(...dateBookings.filter(isAssignable));
  }
  return bookings;
}

/**
 * Rewrites a rejected mutation so that one of its assignments takes another room. A billed room
 * takes the new room's rate, unless its rate was agreed separately.
 * @param {object} records
 * @param {object[]} changes The rejected mutation's changes.
 * @param {{ assignment: object, roomId: string }} choice
 */
export function buildRoomReplacement(records, changes, { assignment, roomId }) {
  const line = selectSourceLine(records, assignment);
  const hasOwnRate = line?.unitPaise === records.get('room', assignment.roomId).ratePaise;
  const values = {
    ...assignment,
    roomIds: [roomId],
    isComplimentary: !line,
    ratePaise: hasOwnRate ? null : line?.unitPaise,
  };
  return mergeChanges(changes, buildAssignmentUpdate(records, assignment, values));
}
