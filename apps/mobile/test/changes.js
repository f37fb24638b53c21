import { randomUUID } from 'node:crypto';
import omitBy from 'lodash/omitBy';
import { getFieldRules } from '../lib/domain/limits';
import { buildCreate } from '../lib/sync/changes';
import { buildPayment } from './factories';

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
