import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { addDays } from '../../lib/domain/dates';
import { MAX_NAME_LENGTH } from '../../lib/domain/limits';
import { MAX_ROOMS_PER_ENTRY } from '../../lib/domain/roomNumbers';
import { countNights, GUEST_TYPES } from '../../lib/domain/rooms';
import { amountSchema } from '../../lib/i18n/validation';
import { selectSourceLine } from '../../store/sourceLines';

export const assignmentSchema = z
  .object({
    bookingId: z.string(),
    roomIds: z.array(z.string()).min(1).max(MAX_ROOMS_PER_ENTRY),
    checkIn: z.string(),
    checkOut: z.string(),
    guestName: z.string().trim().max(MAX_NAME_LENGTH),
    guestType: z.enum(GUEST_TYPES),
    isComplimentary: z.boolean(),
    ratePaise: amountSchema.nullable(),
  })
  .refine(({ checkIn, checkOut }) => checkIn < checkOut, {
    path: ['checkOut'],
    message: 'rooms.form.checkOutError',
  });

/** Returns the form's starting values: those of `assignment`, or one night from the route's date. */
export function buildAssignmentValues(records, { assignment, bookingId, roomId, date, today }) {
  if (assignment) {
    const line = selectSourceLine(records, assignment);
    const room = records.get('room', assignment.roomId);
    const { checkIn, checkOut, guestName, guestType } = assignment;
    return {
      bookingId: assignment.bookingId,
      roomIds: [assignment.roomId],
      checkIn,
      checkOut,
      guestName,
      guestType,
      isComplimentary: !line,
      // Only an agreed rate is kept when the guest changes rooms.
      ratePaise: line && line.unitPaise !== room?.ratePaise ? line.unitPaise : null,
    };
  }
  const checkIn = date ?? records.get('booking', bookingId)?.date ?? today;
  return {
    bookingId: bookingId ?? null,
    roomIds: roomId ? [roomId] : [],
    checkIn,
    checkOut: addDays(checkIn, 1),
    guestName: '',
    guestType: 'guest',
    isComplimentary: false,
    ratePaise: null,
  };
}

/** Returns what the chosen rooms add to the bill, before tax. */
export function calculateStayCharge(records, values) {
  if (values.isComplimentary) return 0;
  const getRate = (roomId) => values.ratePaise ?? records.get('room', roomId)?.ratePaise;
  return Math.max(countNights(values), 0) * sumBy(values.roomIds, getRate);
}
