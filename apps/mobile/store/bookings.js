import sortBy from 'lodash/sortBy';

import { listConflictingBookings } from '../lib/domain/availability';
import { sortLineItems } from '../lib/domain/balance';
import { getParentBookingId } from '../lib/domain/bookings';
import { sortSlots } from '../lib/domain/slots';

/** Returns a booking's slots, ordered by start time. */
export function selectBookingSlots(records, { slotIds }) {
  return sortSlots(slotIds.map((slotId) => records.get('slot', slotId)).filter(Boolean));
}

/** Returns one function's line items in the order in which they were added. */
export function selectBookingLineItems(records, bookingId) {
  return sortLineItems(records.listBy('lineItem', 'bookingId', bookingId));
}

/** Returns a copy of `bookings` ordered by date, then by start time. */
export function sortBookingsByStart(records, bookings) {
  return sortBy(bookings, ['date', (booking) => selectBookingSlots(records, booking)[0]?.start]);
}

/** Returns every visible function of the wedding that `booking` belongs to, earliest first. */
export function selectFunctions(records, booking) {
  const parentId = getParentBookingId(booking);
  const parent = records.get('booking', parentId);
  const children = records.listBy('booking', 'parentBookingId', parentId);
  return sortBookingsByStart(records, parent ? [parent, ...children] : children);
}

/**
 * Returns the bookings that take a slot which `candidate` needs.
 * @param {object} records
 * @param {{ id?: string, venueId: string, date: string, slotIds: string[] }} candidate
 */
export function selectConflictingBookings(records, candidate) {
  return listConflictingBookings(candidate, records.listBy('booking', 'date', candidate.date));
}

/** Reports whether any of `functions` has a payment or an invoice, which forbids deleting it. */
export function selectHasMoneyRecords(records, functions) {
  return functions.some(
    ({ id }) =>
      records.listBy('payment', 'bookingId', id).length > 0 ||
      records.listBy('invoice', 'bookingId', id).length > 0,
  );
}

/** Returns the `venues` at which a function may take place: a wedding's venues share one GSTIN. */
export function selectFunctionVenues(records, venues, { id, parentBookingId }) {
  const child = records.listBy('booking', 'parentBookingId', id)[0];
  const relative = records.get('booking', parentBookingId) ?? child;
  const relativeVenue = records.get('venue', relative?.venueId);
  if (!relativeVenue) return venues;
  return venues.filter(({ gstin }) => (gstin ?? null) === (relativeVenue.gstin ?? null));
}
