import minBy from 'lodash/minBy';

import { findConflictingBooking } from '../lib/domain/availability';
import { isLive } from '../lib/domain/bookings';
import { countDaysBetween } from '../lib/domain/dates';
import { shiftInstalments } from '../lib/domain/instalments';
import { buildUpdate, mergeChanges } from '../lib/sync/changes';
import { selectFunctions } from './bookings';
import { planRoomShift } from './rooms';

/** Returns a booking's fields on another `date`. A hold never runs past its event. */
export function getMovedFields({ booking, date }) {
  const isHoldPastEvent = booking.holdUntil && booking.holdUntil > date;
  return isHoldPastEvent ? { date, holdUntil: date } : { date };
}

function buildInstalmentChange(records, moves, today) {
  const { booking, date } = minBy(moves, 'booking.date');
  const parent = records.get('booking', booking.parentBookingId ?? booking.id);
  if (!parent?.instalments?.length) return null;
  const dayCount = countDaysBetween(booking.date, date);
  return buildUpdate('booking', parent, {
    instalments: shiftInstalments(parent.instalments, dayCount, today),
  });
}

/**
 * Builds the change that moves the instalments of a booking with one function, or returns null.
 * Moving one function of several does not postpone their wedding.
 */
export function buildOwnInstalmentChange(records, move, today) {
  const { booking } = move;
  const hasOtherFunctions = selectFunctions(records, booking).some(
    (other) => other.id !== booking.id && isLive(other),
  );
  if (hasOtherFunctions || booking.parentBookingId) return null;
  return buildInstalmentChange(records, [move], today);
}

/**
 * Plans what follows one function to another date: its rooms and its instalments.
 * @param {object} records
 * @param {{ booking: object, date: string }} move
 * @param {string} today
 * @returns {{ changes: object[], roomConflicts: object[] }}
 */
export function planDependantMove(records, move, today) {
  const dayCount = countDaysBetween(move.booking.date, move.date);
  const roomShift = planRoomShift(records, [{ bookingId: move.booking.id, dayCount }]);
  return {
    changes: [buildOwnInstalmentChange(records, move, today), ...roomShift.changes].filter(Boolean),
    roomConflicts: roomShift.conflicts,
  };
}

/**
 * Plans one mutation that moves functions with their rooms and unpaid instalments.
 * @param {object} records
 * @param {{ booking: object, date: string }[]} moves Every live function, with its new date.
 * @param {string} today
 * @returns {{ changes: object[], conflictsById: Record<string, object | undefined>, roomConflicts: object[], hasConflicts: boolean }}
 *   `conflictsById` maps a function's id to the booking that takes its slot on the new date.
 */
export function planDateMove(records, moves, today) {
  const movedBookings = moves.map(({ booking, date }) => ({ ...booking, date }));
  const isUnrelated = ({ id }) => !movedBookings.some((booking) => booking.id === id);
  const conflictsById = Object.fromEntries(
    movedBookings.map((booking) => {
      const unrelatedBookings = records.listBy('booking', 'date', booking.date).filter(isUnrelated);
      return [
        booking.id,
        findConflictingBooking(booking, [...unrelatedBookings, ...movedBookings]),
      ];
    }),
  );

  const changedMoves = moves.filter(({ booking, date }) => booking.date !== date);
  const roomShift = planRoomShift(
    records,
    changedMoves.map(({ booking, date }) => ({
      bookingId: booking.id,
      dayCount: countDaysBetween(booking.date, date),
    })),
  );
  const changes = mergeChanges(
    changedMoves.map((move) => buildUpdate('booking', move.booking, getMovedFields(move))),
    [buildInstalmentChange(records, moves, today), ...roomShift.changes],
  );

  return {
    changes,
    conflictsById,
    roomConflicts: roomShift.conflicts,
    hasConflicts: Object.values(conflictsById).some(Boolean) || roomShift.conflicts.length > 0,
  };
}
