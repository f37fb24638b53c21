import { randomUUID } from 'node:crypto';
import omitBy from 'lodash/omitBy';
import { getFieldRules } from '../lib/domain/limits';
import { buildCreate } from '../lib/sync/changes';
import {
  buildBooking,
  buildCustomer,
  buildPayment,
  buildRoom,
  buildSlot,
  buildVenue,
} from './factories';

/** Builds the change that creates a factory's record. */
export function buildCreateOf(entity, record) {
  return buildCreate(
    entity,
    record.id,
    omitBy(record, (_, field) => getFieldRules(entity, field).readOnly),
  );
}

/** Builds an update that carries exactly `fields`. */
export function buildRawUpdate(entity, { id }, fields) {
  return { entity, id, operation: 'update', fields };
}

/** Builds a mutation for a direct push. */
export function buildMutation(changes, updatedAt = new Date().toISOString()) {
  return { id: randomUUID(), updatedAt, changes };
}

/** Builds the change that records a payment for `booking`. */
export function buildPaymentCreate(booking, overrides) {
  return buildCreateOf('payment', buildPayment({ bookingId: booking.id, ...overrides }));
}

/** Builds a venue with two slots, a room and a customer, and a factory of its bookings. */
export function buildHall(venueOverrides) {
  const venue = buildVenue(venueOverrides);
  const morning = buildSlot({ venueId: venue.id, label: 'Morning', start: '08:00', end: '14:00' });
  const evening = buildSlot({ venueId: venue.id });
  const room = buildRoom({ venueId: venue.id });
  const customer = buildCustomer();
  const records = { venue: [venue], slot: [morning, evening], room: [room], customer: [customer] };
  return {
    venue,
    morning,
    evening,
    room,
    customer,
    records,
    changes: Object.entries(records).flatMap(([entity, list]) =>
      list.map((record) => buildCreateOf(entity, record)),
    ),
    buildBooking: (overrides) =>
      buildBooking({
        venueId: venue.id,
        customerId: customer.id,
        slotIds: [evening.id],
        date: '2040-12-12',
        ...overrides,
      }),
  };
}
