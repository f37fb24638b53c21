import { calculateBalance } from '../lib/domain/balance';
import { getParentBookingId, isLive } from '../lib/domain/bookings';
import { buildSchedule } from '../lib/domain/instalments';

/** @typedef {import('../lib/domain/balance').Bill} Bill */

const isIssued = ({ status }) => status === 'issued';
const compareDates = (a, b) => Number(a.date > b.date) - Number(a.date < b.date);

/**
 * Lists a parent booking and its children, cancelled ones included, by date.
 * @param {object} records
 * @param {import('../lib/api/schema').components['schemas']['Booking']} parent
 * @returns {import('../lib/api/schema').components['schemas']['Booking'][]}
 */
export function selectBillFunctions(records, parent) {
  const children = records.listBy('booking', 'parentBookingId', parent.id);
  return children.length === 0 ? [parent] : [parent, ...children].sort(compareDates);
}

/**
 * Gathers the records that decide what a booking owes.
 * @param {object} records
 * @param {string} bookingId The parent or any of its functions.
 * @returns {Bill | undefined} Undefined for a block, and when the member cannot see the parent's prices.
 */
export function selectBill(records, bookingId) {
  const requested = records.get('booking', bookingId);
  const booking = requested && records.get('booking', getParentBookingId(requested));
  const venue = booking && records.get('venue', booking.venueId);
  if (!venue || booking.isBlock || booking.discountPaise === undefined) return undefined;

  const functions = selectBillFunctions(records, booking).filter(isLive);
  const listItems = ({ id }) => records.listBy('lineItem', 'bookingId', id);
  return {
    booking,
    functions,
    venue,
    customer: records.get('customer', booking.customerId),
    lineItems: [].concat(...functions.map(listItems)),
    invoice: records.listBy('invoice', 'bookingId', booking.id).find(isIssued),
    creditNotes: records.listBy('creditNote', 'bookingId', booking.id),
    payments: records.listBy('payment', 'bookingId', booking.id),
  };
}

/**
 * Returns the balance of the whole wedding that a booking belongs to.
 * @param {object} records
 * @param {string} bookingId
 * @returns {import('../lib/domain/balance').Balance | undefined} Undefined when {@link selectBill} is.
 */
export function selectBalance(records, bookingId) {
  const bill = selectBill(records, bookingId);
  return bill && calculateBalance(bill);
}

/**
 * Returns a booking's bill with its balance and due dates.
 * @param {object} records
 * @param {string} bookingId
 * @returns {{ bill: Bill, balance: import('../lib/domain/balance').Balance,
 *   schedule: import('../lib/domain/instalments').ScheduledInstalment[] } | undefined}
 */
export function selectStatement(records, bookingId) {
  const bill = selectBill(records, bookingId);
  if (!bill) return undefined;
  const balance = calculateBalance(bill);
  return { bill, balance, schedule: buildSchedule(bill, balance) };
}

/**
 * Returns a venue's name, or an empty string when the member has no access to the venue.
 * @param {object} records
 * @param {string} venueId
 * @returns {string}
 */
export function selectVenueName(records, venueId) {
  return records.get('venue', venueId)?.name ?? '';
}
