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
  if (balance.balancePaise === 0 && balance.depositHeldPaise === 0 && !needsInvoice) {
    return undefined;
  }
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
  return a.bookingId < b.bookingId ? -1 : 1;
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

function partitionBills(bills, venueIds) {
  const venueIdSet = new Set(venueIds);
  const lists = { dues: [], duesPaise: 0, refunds: [], deposits: [], uninvoiced: [] };
  for (let index = 0; index < bills.length; index += 1) {
    const bill = bills[index];
    if (!venueIdSet.has(bill.venueId)) continue;
    if (bill.balancePaise > 0) {
      lists.dues.push(bill);
      lists.duesPaise += bill.balancePaise;
    }
    if (bill.balancePaise < 0) lists.refunds.push(bill);
    if (bill.depositHeldPaise !== 0) lists.deposits.push(bill);
    if (bill.billableAfter !== null) lists.uninvoiced.push(bill);
  }
  return lists;
}

// Home reads every list after each save, so they share one pass. Callers must not change them.
const partitionsByBills = new WeakMap();

function selectBillLists(records, venueIds) {
  const { values: bills } = records.derive(OPEN_BILLS);
  if (!partitionsByBills.has(bills)) partitionsByBills.set(bills, new Map());
  const listsByVenues = partitionsByBills.get(bills);
  const venuesKey = venueIds.join();
  if (!listsByVenues.has(venuesKey)) listsByVenues.set(venuesKey, partitionBills(bills, venueIds));
  return listsByVenues.get(venuesKey);
}

/**
 * Lists the bookings with a balance above 0, by due date.
 * @param {object} records
 * @param {string[]} venueIds
 * @returns {OpenBill[]}
 */
export function selectDues(records, venueIds) {
  return selectBillLists(records, venueIds).dues;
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
  return selectBillLists(records, venueIds).duesPaise;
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
  return selectBillLists(records, venueIds).refunds;
}

/**
 * Lists the bookings whose security deposit the venue still holds, or has paid out twice.
 * @param {object} records
 * @param {string[]} venueIds
 * @returns {OpenBill[]}
 */
export function selectDepositsHeld(records, venueIds) {
  return selectBillLists(records, venueIds).deposits;
}

/**
 * Lists the confirmed events that ended before `today` and have items but no invoice.
 * @param {object} records
 * @param {string[]} venueIds
 * @param {string} today
 * @returns {OpenBill[]}
 */
export function selectUnbilledEvents(records, venueIds, today) {
  return selectBillLists(records, venueIds).uninvoiced.filter((bill) => bill.billableAfter < today);
}
