import { calculateBalance, isBillCancelled } from '../lib/domain/balance';
import { buildSchedule, createDueClassifier, findNextDueDate } from '../lib/domain/instalments';
import { sumPaise } from '../lib/domain/money';
import { selectBill } from './billing';

/**
 * @typedef {object} OpenBillFields
 * @property {string} bookingId The parent booking.
 * @property {string} venueId
 * @property {string} customerId
 * @property {string} dueOn The first unpaid instalment's date, or else the booking's.
 * @property {string | null} billableAfter The last function's date while the invoice is still to issue.
 * @property {boolean} isTentative
 * @property {boolean} isCancelled
 * @typedef {OpenBillFields & import('../lib/domain/balance').Balance} OpenBill
 */

const isTentative = ({ status }) => status === 'tentative';

function computeOpenBill({ id, parentBookingId }, records) {
  const bill = parentBookingId ? undefined : selectBill(records, id);
  if (!bill) return undefined;
  const { booking, functions } = bill;
  const balance = calculateBalance(bill);
  const isCancelled = isBillCancelled(bill);
  const isHeld = !isCancelled && functions.every(isTentative);
  const needsInvoice = !bill.invoice && !isHeld && bill.lineItems.length > 0;
  if (balance.balancePaise === 0 && balance.depositHeldPaise <= 0 && !needsInvoice)
    return undefined;
  return {
    bookingId: id,
    venueId: booking.venueId,
    customerId: booking.customerId,
    dueOn: balance.balancePaise > 0 ? findNextDueDate(buildSchedule(bill, balance)) : booking.date,
    billableAfter: needsInvoice ? functions[functions.length - 1].date : null,
    isTentative: isHeld,
    isCancelled,
    totalPaise: balance.totalPaise,
    creditedPaise: balance.creditedPaise,
    paidPaise: balance.paidPaise,
    balancePaise: balance.balancePaise,
    depositHeldPaise: balance.depositHeldPaise,
  };
}

function compareOpenBills(a, b) {
  if (a.dueOn !== b.dueOn) return a.dueOn < b.dueOn ? -1 : 1;
  return Number(a.bookingId > b.bookingId) - Number(a.bookingId < b.bookingId);
}

const getBookingId = ({ bookingId }) => bookingId;
const listBookingIdsBy = (key) => (record, records) =>
  records.listBy('booking', key, record.id).map(({ id }) => id);

/** The bookings with money to collect, return or invoice, by due date. */
const OPEN_BILLS = {
  entity: 'booking',
  compute: computeOpenBill,
  compare: compareOpenBills,
  dependencies: {
    booking: (booking) => booking.parentBookingId,
    lineItem: ({ bookingId }, records) =>
      records.get('booking', bookingId)?.parentBookingId ?? bookingId,
    payment: getBookingId,
    invoice: getBookingId,
    creditNote: getBookingId,
    customer: listBookingIdsBy('customerId'),
    venue: listBookingIdsBy('venueId'),
  },
  watchedFields: { venue: ['stateCode', 'chargesGst', 'usesOwnPlaceOfSupply'] },
};

function selectOpenBills(records, venueIds, predicate) {
  const venueIdSet = new Set(venueIds);
  return records
    .derive(OPEN_BILLS)
    .values.filter((bill) => predicate(bill) && venueIdSet.has(bill.venueId));
}

/**
 * Lists the bookings with a balance above 0, by due date.
 * @param {object} records
 * @param {string[]} venueIds
 * @returns {OpenBill[]}
 */
export function selectDues(records, venueIds) {
  return selectOpenBills(records, venueIds, (bill) => bill.balancePaise > 0);
}

/**
 * Adds up the balances of `bills`.
 * @param {OpenBill[]} bills
 * @returns {number}
 */
export function sumBalances(bills) {
  return sumPaise(bills.map((bill) => bill.balancePaise));
}

/**
 * Returns the dues outstanding.
 * @param {object} records
 * @param {string[]} venueIds
 * @returns {number}
 */
export function selectDuesPaise(records, venueIds) {
  return sumBalances(selectDues(records, venueIds));
}

/**
 * Splits the dues by urgency.
 * @param {object} records
 * @param {string[]} venueIds
 * @param {string} today
 * @returns {{ overdue: OpenBill[], soon: OpenBill[], later: OpenBill[] }}
 */
export function selectDueGroups(records, venueIds, today) {
  const classifyDueDate = createDueClassifier(today);
  const groups = { overdue: [], soon: [], later: [] };
  selectDues(records, venueIds).forEach((bill) => groups[classifyDueDate(bill.dueOn)].push(bill));
  return groups;
}

/**
 * Lists the bookings that have been paid more than their total.
 * @param {object} records
 * @param {string[]} venueIds
 * @returns {OpenBill[]}
 */
export function selectRefundsDue(records, venueIds) {
  return selectOpenBills(records, venueIds, (bill) => bill.balancePaise < 0);
}

/**
 * Lists the bookings whose security deposit the venue still holds.
 * @param {object} records
 * @param {string[]} venueIds
 * @returns {OpenBill[]}
 */
export function selectDepositsHeld(records, venueIds) {
  return selectOpenBills(records, venueIds, (bill) => bill.depositHeldPaise > 0);
}

/**
 * Lists the confirmed events that ended before `today` and have items but no invoice.
 * @param {object} records
 * @param {string[]} venueIds
 * @param {string} today
 * @returns {OpenBill[]}
 */
export function selectUnbilledEvents(records, venueIds, today) {
  return selectOpenBills(
    records,
    venueIds,
    (bill) => bill.billableAfter !== null && bill.billableAfter < today,
  );
}
