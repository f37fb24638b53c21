// `apply` runs for each change, and may complete `record`. `check` runs at the end of the mutation.
import { findConflictingBooking } from '../../lib/domain/availability';
import { isHoldExpired } from '../../lib/domain/bookings';
import { areStaysOverlapping } from '../../lib/domain/rooms';
import { findOverlappingSlot } from '../../lib/domain/slots';
import { numberPayment } from './billing';
import { ensure } from './failures';

const NEXT_STATUSES = {
  tentative: ['confirmed', 'cancelled'],
  confirmed: ['cancelled', 'completed'],
};

function removeWithLine(database, entity, source) {
  database.remove(entity, source);
  database
    .listBy('lineItem', 'sourceId', source.id)
    .forEach((line) => database.remove('lineItem', line));
}

function removeBookingParts(database, bookingId, entities) {
  for (const entity of entities) {
    database
      .listBy(entity, 'bookingId', bookingId)
      .forEach((record) => removeWithLine(database, entity, record));
  }
}

const bookingRules = {
  apply({ database, actor, today }, record, previous, { isHoldRelease }) {
    const isTentativeOnly =
      (previous ?? record).status === 'tentative' && record.status === 'tentative';
    const isOwnConflict = !previous && record.status === 'cancelled';
    actor.requireAny([isTentativeOnly || isOwnConflict ? 'booking.write' : 'booking.confirm']);
    if (isHoldRelease) {
      ensure(
        isHoldExpired(previous, today),
        'hold_not_expired',
        `booking ${record.id} is not an expired hold`,
      );
    }
    if (previous && previous.status !== record.status) {
      const isAllowed = NEXT_STATUSES[previous.status]?.includes(record.status);
      ensure(
        isAllowed,
        'invalid_transition',
        `status ${previous.status} cannot become ${record.status}`,
      );
    }
    if (record.status === 'cancelled') removeBookingParts(database, record.id, ['roomAssignment']);
  },

  check({ database }, booking) {
    if (booking.status === 'cancelled') return;
    const conflictingId = findConflictingBooking(booking, database.list('booking'))?.id;
    ensure(!conflictingId, 'slot_conflict', `booking ${conflictingId} takes the slot`, {
      conflictingId,
    });
  },

  remove({ database, actor }, { id }) {
    actor.requireAny(['booking.delete']);
    const hasMoney = ['payment', 'invoice'].some(
      (entity) => database.listBy(entity, 'bookingId', id).length > 0,
    );
    ensure(!hasMoney, 'record_in_use', `booking ${id} has a payment or an invoice`);
    removeBookingParts(database, id, ['roomAssignment', 'cateringOrder', 'lineItem']);
  },
};

export const RULES = {
  booking: bookingRules,

  venue: {
    apply(_, venue) {
      venue.invoicePrefix ??= venue.name
        .replace(/[^a-z]/gi, '')
        .slice(0, 4)
        .toUpperCase();
    },
  },

  slot: {
    check({ database }, slot) {
      const conflictingId =
        !slot.archived &&
        findOverlappingSlot(slot, database.listBy('slot', 'venueId', slot.venueId))?.id;
      ensure(!conflictingId, 'slot_overlap', `slot ${conflictingId} overlaps`, { conflictingId });
    },
  },

  enquiry: {
    apply(_, { id, bookingId }, previous) {
      const conflictingId = previous?.bookingId;
      ensure(
        !conflictingId || conflictingId === bookingId,
        'enquiry_converted',
        `enquiry ${id} has a booking`,
        { conflictingId },
      );
    },
  },

  roomAssignment: {
    check({ database }, assignment) {
      const { id, roomId, bookingId } = assignment;
      ensure(
        database.get('booking', bookingId).status !== 'cancelled',
        'booking_cancelled',
        `booking ${bookingId} is cancelled`,
      );
      const conflictingId = database
        .listBy('roomAssignment', 'roomId', roomId)
        .find((other) => other.id !== id && areStaysOverlapping(other, assignment))?.id;
      ensure(!conflictingId, 'room_conflict', `assignment ${conflictingId} takes the room`, {
        conflictingId,
      });
    },
    remove: ({ database }, assignment) => removeWithLine(database, 'roomAssignment', assignment),
  },

  cateringOrder: {
    remove: ({ database }, order) => removeWithLine(database, 'cateringOrder', order),
  },

  payment: {
    apply({ database }, payment, previous) {
      const { record: booking, isDeleted } = database.findRow('booking', payment.bookingId);
      if (isDeleted) database.put('booking', { ...booking, status: 'cancelled' });
      if (!previous) Object.assign(payment, numberPayment(database, payment));
    },
  },
};
