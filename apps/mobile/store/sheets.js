import sortBy from 'lodash/sortBy';

import { isTakingSlots } from '../lib/domain/availability';
import { getSlotSpan, sortSlots } from '../lib/domain/slots';
import { selectCateringOrder, selectDishes } from './catering';
import { selectBookingStays } from './rooms';

/**
 * @typedef {import('../lib/api/schema').components['schemas']} Schemas
 * @typedef {object} SheetEvent One function as the kitchen and event sheets show it.
 * @property {Schemas['Booking']} booking
 * @property {Schemas['Customer']} [customer]
 * @property {Schemas['Venue']} [venue]
 * @property {Schemas['Slot'][]} slots
 * @property {{ start: string, end: string } | null} span
 * @property {Schemas['CateringOrder']} [order]
 * @property {import('../lib/domain/catering').Dish[]} dishes
 * @property {Schemas['LineItem'][]} services The items that staff must arrange.
 * @property {{ assignment: Schemas['RoomAssignment'], room: Schemas['Room'] }[]} stays
 */

function buildSheetEvent(records, booking) {
  const slots = sortSlots(booking.slotIds.map((id) => records.get('slot', id)).filter(Boolean));
  const order = selectCateringOrder(records, booking.id);
  const services = records
    .listBy('lineItem', 'bookingId', booking.id)
    .filter(({ kind, sourceId }) => kind !== 'hall' && !sourceId);
  return {
    booking,
    customer: records.get('customer', booking.customerId),
    venue: records.get('venue', booking.venueId),
    slots,
    span: slots.length > 0 ? getSlotSpan(slots) : null,
    order,
    dishes: selectDishes(records, order?.items ?? []),
    services: sortBy(services, ['creationOrder', 'id']),
    stays: selectBookingStays(records, booking.id),
  };
}

/**
 * Returns one function, or else every function on `date` at `venueIds` by start time.
 * @param {object} records
 * @param {{ bookingId?: string, date?: string, venueIds?: string[] }} scope
 * @returns {SheetEvent[]}
 */
export function selectSheetEvents(records, { bookingId, date, venueIds }) {
  const bookings = bookingId
    ? [records.get('booking', bookingId)].filter(Boolean)
    : records
        .listBy('booking', 'date', date)
        .filter(
          (booking) =>
            venueIds.includes(booking.venueId) && isTakingSlots(booking) && !booking.isBlock,
        );
  const events = bookings.map((booking) => buildSheetEvent(records, booking));
  return sortBy(events, ['span.start', 'venue.name']);
}
