import omitBy from 'lodash/omitBy';
import { getSchema } from '../../lib/domain/limits';
import { canAccessVenue, canSeePrices, getPermissions } from '../../lib/domain/permissions';
import { ensure } from './failures';

const ENQUIRY_READERS = ['enquiry.write', 'reports.read'];
const READERS = {
  enquiry: ENQUIRY_READERS,
  quotation: ENQUIRY_READERS,
  payment: ['payment.read'],
  invoice: ['payment.read'],
  creditNote: ['payment.read'],
};

/** Any one permission of a list allows the write. Only the owner writes the other entities. */
const WRITERS = {
  venue: ['settings.write', 'invoice.issue'],
  slot: ['settings.write'],
  auspiciousDate: ['settings.write'],
  customer: ['booking.write', 'enquiry.write', 'invoice.issue'],
  package: ['catalog.write'],
  room: ['catalog.write'],
  menuItem: ['catalog.write'],
  booking: ['booking.write', 'booking.confirm', 'booking.delete'],
  lineItem: ['booking.write'],
  roomAssignment: ['booking.write'],
  cateringOrder: ['booking.write'],
  enquiry: ['enquiry.write'],
  quotation: ['enquiry.write'],
  payment: ['payment.write'],
};

/** Returns what a user may see and do in an account, or fails with 401 if they are no member. */
export function loadActor(database, userId) {
  const member = database?.listBy('member', 'userId', userId).find(({ active }) => active);
  ensure(member, 'unauthenticated', `user ${userId} is not an active member`);
  const permissions = getPermissions(member, database.list('rolePermission'));
  const canAny = (list) => list.some((permission) => permissions.includes(permission));

  function canAccessRecord(entity, record) {
    const owner =
      database.get('booking', record.bookingId) ?? database.get('enquiry', record.enquiryId);
    const venueId = entity === 'venue' ? record.id : (record.venueId ?? owner?.venueId);
    return !venueId || canAccessVenue(member, venueId);
  }

  return {
    member,
    visibilityKey: [...permissions, ...member.venueIds].join(),

    requireAny: (list) => ensure(canAny(list), 'forbidden', `one of ${list} is required`),

    requireWrite(entity, record) {
      const isAllowed = member.role === 'owner' || canAny(WRITERS[entity] ?? []);
      ensure(
        isAllowed && canAccessRecord(entity, record),
        'forbidden',
        `${entity} is not writable`,
      );
    },

    canRead(entity, record) {
      if (entity === 'member') return record.id === member.id || canAny(['payment.read']);
      return (!READERS[entity] || canAny(READERS[entity])) && canAccessRecord(entity, record);
    },

    hideFields(entity, record) {
      const { properties } = getSchema(entity);
      return canSeePrices(permissions)
        ? record
        : omitBy(record, (_, field) => properties[field]?.['x-visibility']);
    },
  };
}
