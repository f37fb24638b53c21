import { calculateBalance } from './balance';
import { sumPaise } from './money';
import { isRejected } from './syncState';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {import('./balance').Bill} Bill
 */

export const PAYMENT_MODES = ['upi', 'cash', 'bank_transfer', 'card', 'cheque'];

/** The Income-tax Act forbids receiving this much in cash, or more, for one event. */
export const CASH_LIMIT_PAISE = 20000000;

const INCOMING_KINDS = ['payment', 'deposit'];
const OUTGOING_KINDS = ['refund', 'deposit_refund'];

/** The kinds that pay for the supply, and so include tax. */
export const TAXED_KINDS = ['payment', 'deposit_applied'];

/** For each kind that pays money out, the kind that brought it in. */
const SOURCE_KINDS = { refund: 'payment', deposit_refund: 'deposit', deposit_applied: 'deposit' };

/**
 * Tests whether a kind of payment returns money to the customer.
 * @param {Schemas['Payment']['kind']} kind
 * @returns {boolean}
 */
export function isRefundKind(kind) {
  return OUTGOING_KINDS.includes(kind);
}

/**
 * Returns the label of a payment's mode: "Paid by", or "Returned by" for a refund.
 * @param {Function} t
 * @param {Schemas['Payment']['kind']} kind
 * @returns {string}
 */
export function formatModeLabel(t, kind) {
  return isRefundKind(kind) ? t('payments.returnMode') : t('payments.mode');
}

/**
 * Tests whether a kind of payment is taken out of the security deposit.
 * @param {Schemas['Payment']['kind']} kind
 * @returns {boolean}
 */
export function isPaidFromDeposit(kind) {
  return SOURCE_KINDS[kind] === 'deposit';
}

/**
 * Tests whether a payment has a receipt. An imported advance has none, nor has a new payment that the
 * server refused.
 * @param {Schemas['Payment']} payment
 * @returns {boolean}
 */
export function hasReceipt(payment) {
  return !payment.isOpening && (Boolean(payment.receiptNo) || !isRejected(payment));
}

/**
 * Returns a copy of `payments`, oldest first. One that has not synced is the last of its date.
 * @param {Schemas['Payment'][]} payments
 * @returns {Schemas['Payment'][]}
 */
export function sortPayments(payments) {
  const getSortKey = ({ paidOn, createdAt, kind, id }) =>
    `${paidOn}${createdAt ?? '~'}${kind}${id}`;
  return [...payments].sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}

/**
 * Returns the amount that a new payment of `kind` starts with.
 * @param {Schemas['Payment']['kind']} kind
 * @param {import('./balance').Balance} balance
 * @returns {number | null} Null for a deposit, whose amount is free.
 */
export function getExpectedPaise(kind, { balancePaise, depositHeldPaise }) {
  const expectedByKind = {
    payment: balancePaise,
    refund: -balancePaise,
    deposit_refund: depositHeldPaise,
    deposit_applied: Math.min(depositHeldPaise, balancePaise),
  };
  return kind === 'deposit' ? null : Math.max(0, expectedByKind[kind]);
}

function isCashReceipt({ kind, mode, voidedAt, isOpening }) {
  return mode === 'cash' && INCOMING_KINDS.includes(kind) && !voidedAt && !isOpening;
}

/**
 * Lists what is unusual about a new payment. A warning never prevents saving.
 * @param {Bill} bill
 * @param {Pick<Schemas['Payment'], 'kind' | 'mode' | 'amountPaise' | 'paidOn'>} payment
 * @param {string} today
 * @returns {{ code: 'excess' | 'cashLimit' | 'futureDate', amountPaise?: number }[]} `amountPaise` is
 *   the excess, or the booking's cash total.
 */
export function listPaymentWarnings(bill, payment, today) {
  const { balancePaise } = calculateBalance(bill);
  const duePaise = Math.max(0, payment.kind === 'refund' ? -balancePaise : balancePaise);
  const changesBalance = payment.kind === 'refund' || TAXED_KINDS.includes(payment.kind);
  const cashReceipts = [...bill.payments, payment].filter(isCashReceipt);
  const cashPaise = sumPaise(cashReceipts.map(({ amountPaise }) => amountPaise));
  const excessPaise = changesBalance ? payment.amountPaise - duePaise : 0;
  return [
    excessPaise > 0 && { code: 'excess', amountPaise: excessPaise },
    isCashReceipt(payment) &&
      cashPaise >= CASH_LIMIT_PAISE && { code: 'cashLimit', amountPaise: cashPaise },
    payment.paidOn > today && { code: 'futureDate' },
  ].filter(Boolean);
}

/**
 * Lists the receipts that a refund returns money from, oldest first.
 * @param {Bill} bill
 * @param {Schemas['Payment']} refund
 * @returns {Schemas['Payment'][]}
 */
export function listRefundedReceipts({ payments }, refund) {
  const kinds = refund.kind === 'deposit_refund' ? ['deposit'] : TAXED_KINDS;
  const isRefunded = ({ kind, voidedAt, paidOn }) =>
    kinds.includes(kind) && !voidedAt && paidOn <= refund.paidOn;
  return sortPayments(payments.filter(isRefunded));
}

/**
 * Translates how a payment was made. An applied deposit and an imported advance have no real mode.
 * @param {Function} t
 * @param {Schemas['Payment']} payment
 * @returns {string}
 */
export function formatPaymentMode(t, { kind, mode, isOpening }) {
  if (isOpening) return t('payments.imported');
  return kind === 'deposit_applied' ? t('payments.deposit.title') : t(`payments.modes.${mode}`);
}

/**
 * Returns the mode that a new payment starts with: money goes back the way it came, and otherwise UPI.
 * @param {Schemas['Payment']['kind']} kind
 * @param {Schemas['Payment'][]} payments The booking's earlier payments.
 * @returns {Schemas['Payment']['mode']}
 */
export function getDefaultMode(kind, payments) {
  const sources = payments.filter(
    (payment) => payment.kind === SOURCE_KINDS[kind] && !payment.voidedAt && !payment.isOpening,
  );
  return sortPayments(sources).at(-1)?.mode ?? PAYMENT_MODES[0];
}
