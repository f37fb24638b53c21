import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { compareByLastUpdate } from '../lib/domain/enquiries';
import { sortPayments } from '../lib/domain/payments';
import { selectBalance } from './billing';

/**
 * Gathers a customer's records, latest first, and adds up their money. A wedding counts once.
 * @param {object} records
 * @param {string} customerId
 * @returns {{ bookings: object[], enquiries: object[], payments: object[], paidPaise: number,
 *   duePaise: number, refundDuePaise: number }} A refund due never offsets another booking's dues.
 */
export function selectCustomerHistory(records, customerId) {
  const bookings = records.listBy('booking', 'customerId', customerId);
  const balances = bookings
    .filter(({ parentBookingId }) => !parentBookingId)
    .map(({ id }) => selectBalance(records, id))
    .filter(Boolean);
  const payments = bookings.flatMap(({ id }) => records.listBy('payment', 'bookingId', id));
  return {
    bookings: orderBy(bookings, 'date', 'desc'),
    enquiries: [...records.listBy('enquiry', 'customerId', customerId)].sort(compareByLastUpdate),
    payments: sortPayments(payments).reverse(),
    paidPaise: sumBy(balances, 'paidPaise'),
    duePaise: sumBy(balances, ({ balancePaise }) => Math.max(balancePaise, 0)),
    refundDuePaise: sumBy(balances, ({ balancePaise }) => Math.max(-balancePaise, 0)),
  };
}
