import { calculateRevenuePaise } from '../lib/domain/balance';
import { addMonths } from '../lib/domain/dates';
import { buildRecipient, buildSupplier } from '../lib/domain/invoice';
import { isRefundKind, listRefundedReceipts, sortPayments } from '../lib/domain/payments';
import { calculatePaymentTaxes } from '../lib/domain/paymentTaxes';
import { buildCreate, buildUpdate } from '../lib/sync/changes';
import { selectBill } from './billing';

/** @typedef {import('../lib/api/schema').components['schemas']} Schemas */

const CHART_MONTH_COUNT = 6;

/**
 * Lists a month's payments of every kind, unordered. A payment counts at its booking's venue.
 * @param {object} records
 * @param {string[]} venueIds
 * @param {string} monthKey
 * @returns {Schemas['Payment'][]}
 */
function selectMonthPayments(records, venueIds, monthKey) {
  const venueIdSet = new Set(venueIds);
  return records
    .listBy('payment', 'month', monthKey)
    .filter(({ bookingId }) => venueIdSet.has(records.get('booking', bookingId)?.venueId));
}

/**
 * Returns the revenue collected in a month: payments and applied deposits, less refunds.
 * @param {object} records
 * @param {string[]} venueIds
 * @param {string} monthKey
 * @returns {number}
 */
export function selectCollectedPaise(records, venueIds, monthKey) {
  return calculateRevenuePaise(selectMonthPayments(records, venueIds, monthKey));
}

/**
 * Returns the revenue of six months, oldest first.
 * @param {object} records
 * @param {string[]} venueIds
 * @param {string} lastMonthKey
 * @returns {{ monthKey: string, revenuePaise: number }[]}
 */
export function selectMonthlyRevenue(records, venueIds, lastMonthKey) {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const monthKey = addMonths(lastMonthKey, index + 1 - CHART_MONTH_COUNT);
    return { monthKey, revenuePaise: selectCollectedPaise(records, venueIds, monthKey) };
  });
}

/**
 * Lists a month's payments, newest first, without imported advances.
 * @param {object} records
 * @param {string[]} venueIds
 * @param {string} monthKey
 * @returns {Schemas['Payment'][]}
 */
export function selectReceivedPayments(records, venueIds, monthKey) {
  const payments = selectMonthPayments(records, venueIds, monthKey);
  return sortPayments(payments.filter(({ isOpening }) => !isOpening)).reverse();
}

/**
 * Gathers what a receipt or refund voucher shows. The tax of a payment that has not synced is
 * calculated here.
 * @param {object} records
 * @param {string} paymentId
 * @returns {Parameters<typeof import('../lib/documents/voucherDocuments').buildReceiptDocument>[0] | undefined}
 */
export function selectReceipt(records, paymentId) {
  const payment = records.get('payment', paymentId);
  const bill = payment && selectBill(records, payment.bookingId);
  if (!bill) return undefined;
  const { id, eventType, date } = bill.booking;
  return {
    payment: payment.taxes ? payment : { ...payment, ...calculatePaymentTaxes(bill, payment) },
    supplier: buildSupplier(records.get('venue', payment.venueId) ?? bill.venue),
    recipient: buildRecipient(bill.customer),
    event: { bookingId: id, eventType, date, venueName: bill.venue.name },
    refundedReceipts: isRefundKind(payment.kind) ? listRefundedReceipts(bill, payment) : [],
  };
}

/**
 * Builds the change that records a payment of any kind.
 * @param {string} paymentId
 * @param {Pick<Schemas['Payment'], 'bookingId' | 'kind' | 'amountPaise' | 'mode' | 'paidOn' | 'reference'>} fields
 * @returns {Schemas['Change']}
 */
export function buildPaymentChange(
  paymentId,
  { bookingId, kind, amountPaise, mode, paidOn, reference },
) {
  return buildCreate('payment', paymentId, {
    bookingId,
    kind,
    amountPaise,
    mode,
    paidOn,
    reference: reference || null,
  });
}

/**
 * Builds the change that voids a payment.
 * @param {Schemas['Payment']} payment
 * @param {string} voidReason
 * @param {number} nowMs
 * @returns {Schemas['Change']}
 */
export function buildVoidPaymentChange(payment, voidReason, nowMs) {
  return buildUpdate('payment', payment, { voidedAt: new Date(nowMs).toISOString(), voidReason });
}
