import pick from 'lodash/pick';

import { sortSlots } from '../lib/domain/slots';
import { buildCreate } from '../lib/sync/changes';

/** @typedef {import('../lib/sync/recordView').Records} Records */

export const SLOT_FIELDS = [
  'label',
  'start',
  'end',
  'baseRatePaise',
  'muhuratRatePaise',
  'weekendRatePaise',
];

const COPIED_FIELDS = {
  menuItem: ['name', 'category', 'veg', 'pricePerPlatePaise'],
  package: ['name', 'components'],
};

const listActiveRecords = (records, entity, venueId) =>
  records.listBy(entity, 'venueId', venueId).filter(({ archived }) => !archived);

/** Returns the form values of a venue's slots, to start another venue with. */
export function selectSlotCopies(records, venueId) {
  return selectActiveSlots(records, venueId).map((slot) => pick(slot, SLOT_FIELDS));
}

/**
 * Builds the changes that create a venue with its slots.
 * @param {Records} records
 * @param {object} values The venue's fields, its `slots`, and the `sourceVenueId` whose menu and
 *   packages are copied, or null.
 * @param {() => string} createId
 * @returns {import('../lib/sync/changes').Change[]} The venue's change comes first.
 */
export function buildNewVenueChanges(records, { slots, sourceVenueId, ...venueFields }, createId) {
  const venueId = createId();
  const buildChild = (entity, fields) => buildCreate(entity, createId(), { ...fields, venueId });
  const copies = Object.entries(sourceVenueId ? COPIED_FIELDS : {}).flatMap(([entity, fields]) =>
    listActiveRecords(records, entity, sourceVenueId).map((record) =>
      buildChild(entity, pick(record, fields)),
    ),
  );
  return [
    buildCreate('venue', venueId, venueFields),
    ...slots.map((slot) => buildChild('slot', slot)),
    ...copies,
  ];
}

/**
 * Counts the bookings from `today` on that still take their slots.
 * @param {Records} records
 * @param {{ venueId: string } | { slotId: string }} scope
 * @param {string} today
 * @returns {number}
 */
export function countUpcomingBookings(records, { venueId, slotId }, today) {
  const bookings = slotId
    ? records.listBy('booking', 'slotIds', slotId)
    : records.listBy('booking', 'venueId', venueId);
  return bookings.filter(({ date, status }) => date >= today && status !== 'cancelled').length;
}

/** Lists a venue's slots that can be booked, by start time. */
export function selectActiveSlots(records, venueId) {
  return sortSlots(listActiveRecords(records, 'slot', venueId));
}
