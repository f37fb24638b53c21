import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import { countDaysBetween } from '../lib/domain/dates';
import { applySuggestedLines } from '../lib/domain/suggestedLines';
import { buildUpdate, mergeChanges } from '../lib/sync/changes';
import { isHoldRelease } from '../lib/sync/rejections';
import { buildHoldReleaseChanges, buildLineItemChanges } from './bookingChanges';
import { selectExistingDraft, selectSuggestedLines } from './bookingDraft';
import { buildOwnInstalmentChange, getMovedFields } from './moveDates';
import { planRoomShift } from './rooms';

/** The view hides a rejected mutation's updates and deletes of line items, so they are applied here. */
function selectRequestedDraft(records, { mutation }, booking) {
  const draft = selectExistingDraft(records, booking);
  const items = draft.items.flatMap((item) => {
    const change = mutation.changes.find(({ id }) => id === item.id);
    if (change?.operation === 'delete') return [];
    return change?.operation === 'update' ? { ...item, ...change.fields } : item;
  });
  return { ...draft, items };
}

/**
 * Returns the draft of a rejected booking at another placement, with its hall lines repriced.
 * @param {object} records
 * @param {object} entry The rejected queue entry.
 * @param {{ booking: object, placement: object }} decision
 */
export function selectResolvedDraft(records, entry, { booking, placement }) {
  const draft = selectRequestedDraft(records, entry, booking);
  const items = applySuggestedLines(
    draft.items,
    selectSuggestedLines(records, draft, booking),
    selectSuggestedLines(records, { ...draft, ...placement }, booking),
  );
  return { ...draft, ...placement, items };
}

/** Returns 0 when the stay includes the night of `date`. */
function countDaysFromStay({ checkIn, checkOut }, date) {
  return Math.max(countDaysBetween(date, checkIn), countDaysBetween(checkOut, date) + 1, 0);
}

/**
 * Plans the move of a rejected booking's rooms to `date`. The rooms that the rejected mutation moves
 * are still at the booking's original date. Any other was assigned meanwhile, by this phone for the
 * requested date or by another for the original one, and belongs to the nearer of the two.
 * @param {object} records
 * @param {object} entry The rejected queue entry.
 * @param {{ booking: object, date: string }} move `booking` shows the requested date.
 * @returns {{ syncedChanges: object[], queuedChanges: object[], conflicts: object[] }}
 */
export function planResolvedRooms(records, { mutation }, { booking, date }) {
  const originalDate = (records.getServerRecord('booking', booking.id) ?? booking).date;
  const isSynced = ({ id }) => Boolean(records.getServerRecord('roomAssignment', id));

  function getEventDate({ id }) {
    if (mutation.changes.some((change) => change.id === id)) return originalDate;
    const stay = records.get('roomAssignment', id);
    return minBy([originalDate, booking.date], (eventDate) => countDaysFromStay(stay, eventDate));
  }

  function planShift(eventDate) {
    const isIncluded = (assignment) => getEventDate(assignment) === eventDate;
    const dayCount = countDaysBetween(eventDate, date);
    const { changes, conflicts } = planRoomShift(records, [{ bookingId: booking.id, dayCount }]);
    return {
      changes: changes.filter(isIncluded),
      conflicts: conflicts.filter(({ assignment }) => isIncluded(assignment)),
    };
  }

  const shifts = uniq([originalDate, booking.date]).map(planShift);
  const [syncedChanges, queuedChanges] = partition(
    shifts.flatMap(({ changes }) => changes),
    isSynced,
  );
  return { syncedChanges, queuedChanges, conflicts: shifts.flatMap(({ conflicts }) => conflicts) };
}

/** Lists the saved bookings that a rejected mutation moves, each with the date that it asked for. */
export function selectMovedBookings(records, { mutation }) {
  return mutation.changes
    .filter(
      ({ entity, id, fields }) =>
        entity === 'booking' && fields?.date && records.getServerRecord(entity, id),
    )
    .map(({ id, fields }) => ({ ...records.getServerRecord('booking', id), date: fields.date }));
}

/** Builds the changes that bring the rooms assigned for a rejected move's dates to the original ones. */
export function buildRoomReturnChanges(records, entry) {
  return selectMovedBookings(records, entry).flatMap((booking) => {
    const { date } = records.getServerRecord('booking', booking.id);
    const { syncedChanges, queuedChanges } = planResolvedRooms(records, entry, { booking, date });
    return [...syncedChanges, ...queuedChanges];
  });
}

function listKeptChanges(records, { mutation, rejection }, booking) {
  const isObsolete = (change) =>
    isHoldRelease(change) ||
    (change.entity === 'enquiry' && rejection.code === 'enquiry_converted') ||
    (change.entity === 'roomAssignment' &&
      records.get('roomAssignment', change.id)?.bookingId === booking.id);
  return mutation.changes.filter((change) => !isObsolete(change));
}

/**
 * Plans the move of a rejected booking, with its rooms and instalments, to another placement.
 * @param {object} records
 * @param {object} entry The rejected queue entry.
 * @param {{ booking: object, placement: object, releasedHolds: object[], today: string, createId: () => string }} decision
 * @returns {{ changes: object[], laterChanges: object[] }} `changes` replace the rejected mutation.
 *   `laterChanges` move the rooms that are assigned further down the queue.
 */
export function planResolution(records, entry, decision) {
  const { booking, placement, releasedHolds, today, createId } = decision;
  const move = { booking, date: placement.date };
  const requestedLines = selectRequestedDraft(records, entry, booking).items;
  const { items } = selectResolvedDraft(records, entry, decision);
  const rooms = planResolvedRooms(records, entry, move);

  const changes = mergeChanges(
    [...buildHoldReleaseChanges(releasedHolds), ...listKeptChanges(records, entry, booking)],
    [
      buildUpdate('booking', booking, {
        ...placement,
        ...getMovedFields(move),
        packageId: placement.venueId === booking.venueId ? undefined : null,
      }),
      buildOwnInstalmentChange(records, move, today),
      ...buildLineItemChanges(booking.id, requestedLines, items, createId),
      ...rooms.syncedChanges,
    ],
  );
  return { changes, laterChanges: rooms.queuedChanges };
}
