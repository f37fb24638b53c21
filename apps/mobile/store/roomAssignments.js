import { buildRoomLineFields } from '../lib/domain/rooms';
import { buildCreate, buildDelete, buildUpdate } from '../lib/sync/changes';
import { buildSourceLineChange, selectSourceLine } from './sourceLines';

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
