import minBy from 'lodash/minBy';

import { findConflictingBooking } from '../lib/domain/availability';
import { countDaysBetween } from '../lib/domain/dates';
import { shiftInstalments } from '../lib/domain/instalments';
import { buildUpdate, mergeChanges } from '../lib/sync/changes';
import { planRoomShift } from './rooms';

function getMovedFields({ booking, date }) {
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
