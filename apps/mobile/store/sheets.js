import { getSlotSpan } from '../lib/domain/slots';
import { selectBookingLineItems, selectBookingSlots } from './bookings';
import { selectCateringOrder, selectDishes } from './catering';
import { selectEventsOnDate } from './dashboard';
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
 * @property {{ assignment: Schemas['RoomAssignment'], room?: Schemas['Room'] }[]} stays
 */

function buildSheetEvent(records, booking) {
  const slots = selectBookingSlots(records, booking);
  const order = selectCateringOrder(records, booking.id);
  const services = selectBookingLineItems(records, booking.id).filter(
    ({ kind, sourceId }) => kind !== 'hall' && !sourceId,
  );
  return {
    booking,
    customer: records.get('customer', booking.customerId),
    venue: records.get('venue', booking.venueId),
    slots,
    span: slots.length > 0 ? getSlotSpan(slots) : null,
    order,
    dishes: selectDishes(records, order?.items ?? []),
    services,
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
    : selectEventsOnDate(records, venueIds, date);
  return bookings.map((booking) => buildSheetEvent(records, booking));
}
