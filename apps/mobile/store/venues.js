import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { getParentBookingId, isLive } from '../lib/domain/bookings';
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
 * Counts the bookings and the blocks from `today` on that still take their slots.
 * @param {Records} records
 * @param {{ venueId: string } | { slotId: string }} scope
 * @param {string} today
 * @returns {{ bookingCount: number, blockCount: number }}
 */
export function selectUpcomingCounts(records, { venueId, slotId }, today) {
  const bookings = slotId
    ? records.listBy('booking', 'slotIds', slotId)
    : records.listBy('booking', 'venueId', venueId);
  const upcomingBookings = bookings.filter((booking) => booking.date >= today && isLive(booking));
  const blockCount = upcomingBookings.filter(({ isBlock }) => isBlock).length;
  return { bookingCount: upcomingBookings.length - blockCount, blockCount };
}

/**
 * Lists the weddings without an invoice whose venues would not share a GSTIN if the venue with
 * `venueId` had `gstin`.
 * @param {Records} records
 * @param {string} venueId
 * @param {string | null} gstin
 * @returns {object[]} Their parent bookings, earliest first.
 */
export function selectGstinMismatches(records, venueId, gstin) {
  function hasOtherGstin(otherVenueId) {
    const otherVenue = records.get('venue', otherVenueId);
    return otherVenue && otherVenueId !== venueId && (otherVenue.gstin ?? null) !== gstin;
  }

  function isMismatch(parent) {
    const children = records.listBy('booking', 'parentBookingId', parent.id).filter(isLive);
    // The parent's venue issues the invoice, even when its own function is cancelled.
    const venueIds = [parent, ...children].map((booking) => booking.venueId);
    return (
      venueIds.includes(venueId) &&
      venueIds.some(hasOtherGstin) &&
      !records.listBy('invoice', 'bookingId', parent.id).some(({ status }) => status === 'issued')
    );
  }

  const parentIds = uniq(records.listBy('booking', 'venueId', venueId).map(getParentBookingId));
  const parents = parentIds.map((parentId) => records.get('booking', parentId)).filter(Boolean);
  return sortBy(parents.filter(isMismatch), 'date');
}

/** Lists a venue's slots that can be booked, by start time. */
export function selectActiveSlots(records, venueId) {
  return sortSlots(listActiveRecords(records, 'slot', venueId));
}
