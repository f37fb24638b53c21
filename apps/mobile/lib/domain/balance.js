import { calculateGrandTotal } from './tax';
import { getTaxTreatment } from './taxDefaults';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {object} Bill The records that decide what a booking, with all its functions, owes.
 * @property {Schemas['Booking']} booking The parent booking.
 * @property {Schemas['Booking'][]} functions The parent and children that are not cancelled, by date.
 * @property {Schemas['LineItem'][]} lineItems The items of `functions`, in any order.
 * @property {Schemas['Venue']} venue
 * @property {Schemas['Customer']} [customer]
 * @property {Schemas['Invoice']} [invoice] The issued invoice.
 * @property {Schemas['CreditNote'][]} creditNotes
 * @property {Schemas['Payment'][]} payments Including voided ones.
 *
 * @typedef {object} Balance
 * @property {number} totalPaise
 * @property {number} creditedPaise
 * @property {number} paidPaise Payments and applied deposits, less refunds.
 * @property {number} balancePaise Negative when a refund is due.
 * @property {number} depositHeldPaise
 */

/** How each kind of payment changes the amount paid and the deposit held. */
const PAYMENT_SIGNS = {
  payment: { paid: 1, deposit: 0 },
  refund: { paid: -1, deposit: 0 },
  deposit: { paid: 0, deposit: 1 },
  deposit_refund: { paid: 0, deposit: -1 },
  deposit_applied: { paid: 1, deposit: -1 },
};

function sumPayments(payments, ledger) {
  let total = 0;
  for (let index = 0; index < payments.length; index += 1) {
    const { kind, amountPaise, voidedAt } = payments[index];
    if (!voidedAt) total += PAYMENT_SIGNS[kind][ledger] * amountPaise;
  }
  return total;
}

/**
 * Returns payments plus applied deposits less refunds, leaving out voided records.
 * @param {Schemas['Payment'][]} payments
 * @returns {number}
 */
export function calculatePaidPaise(payments) {
  return sumPayments(payments, 'paid');
}

/**
 * Returns the revenue among `payments`. An imported advance was collected earlier, so it is left out.
 * @param {Schemas['Payment'][]} payments
 * @returns {number}
 */
export function calculateRevenuePaise(payments) {
  return calculatePaidPaise(payments.filter((payment) => !payment.isOpening));
}

/**
 * Returns a copy of `lineItems` in the order in which they are billed.
 * @param {Schemas['LineItem'][]} lineItems
 * @returns {Schemas['LineItem'][]}
 */
export function sortLineItems(lineItems) {
  return [...lineItems].sort((a, b) => a.creationOrder - b.creationOrder || (a.id < b.id ? -1 : 1));
}

/**
 * Tests whether every function of the booking is cancelled.
 * @param {Bill} bill
 * @returns {boolean}
 */
export function isBillCancelled(bill) {
  return bill.functions.length === 0;
}

/**
 * Returns the imported totals of the functions. They add to the total and are on no invoice.
 * @param {Bill} bill
 * @returns {number}
 */
export function calculateOpeningPaise({ functions }) {
  return functions.reduce((total, { openingTotalPaise }) => total + (openingTotalPaise ?? 0), 0);
}

function calculateItemsTotal({ booking, lineItems, venue, customer }) {
  const { discountPaise } = booking;
  const { isInterState, chargesGst } = getTaxTreatment(venue, customer);
  // Order decides only who gets a discount's last paise, so an undiscounted bill skips the sort.
  const lines = discountPaise > 0 ? sortLineItems(lineItems) : lineItems;
  return calculateGrandTotal({ lines, discountPaise, isInterState, chargesGst });
}

function calculateTotal(bill) {
  if (isBillCancelled(bill)) return bill.booking.cancellationChargePaise;
  return calculateOpeningPaise(bill) + (bill.invoice?.grandTotal ?? calculateItemsTotal(bill));
}

/**
 * Adds up credit notes.
 * @param {Schemas['CreditNote'][]} creditNotes
 * @returns {number}
 */
export function calculateCreditedPaise(creditNotes) {
  return creditNotes.reduce((total, { amountPaise }) => total + amountPaise, 0);
}

/**
 * Calculates what a booking owes.
 * @param {Bill} bill
 * @returns {Balance}
 */
export function calculateBalance(bill) {
  const totalPaise = calculateTotal(bill);
  const creditedPaise = isBillCancelled(bill) ? 0 : calculateCreditedPaise(bill.creditNotes);
  const paidPaise = calculatePaidPaise(bill.payments);
  return {
    totalPaise,
    creditedPaise,
    paidPaise,
    balancePaise: totalPaise - creditedPaise - paidPaise,
    depositHeldPaise: sumPayments(bill.payments, 'deposit'),
  };
}

/**
 * Tests whether a member may change a bill's items or instalments, which is an edit of the booking.
 * @param {Bill} bill
 * @param {(permission: string) => boolean} can
 * @returns {boolean}
 */
export function canEditBill({ booking, functions }, can) {
  const isTentative = booking.status === 'tentative';
  return functions.length > 0 && can(isTentative ? 'booking.write' : 'booking.confirm');
}
