import sortBy from 'lodash/sortBy';

import { isBillCancelled } from './balance';
import { calculateBillTotals } from './invoice';
import { sumPaise } from './money';
import { isRefundKind, TAXED_KINDS } from './payments';
import { getInclusivePaise, splitInclusiveAmount, sumTaxesByRate } from './tax';
import { getDefaultPlaceOfSupply } from './taxDefaults';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {import('./balance').Bill} Bill
 */

function splitReceipt(bill, amountPaise, defaultPlaceOfSupply) {
  const { supplier, placeOfSupply, lines } =
    bill.invoice && !isBillCancelled(bill)
      ? bill.invoice
      : { supplier: bill.venue, placeOfSupply: defaultPlaceOfSupply, ...calculateBillTotals(bill) };
  const isInterState = placeOfSupply !== supplier.stateCode;
  const taxes = supplier.chargesGst ? splitInclusiveAmount(amountPaise, lines, isInterState) : [];
  return { placeOfSupply, taxes };
}

function negateTax({ gstRatePct, taxablePaise, cgst, sgst, igst }) {
  return { gstRatePct, taxablePaise: -taxablePaise, cgst: -cgst, sgst: -sgst, igst: -igst };
}

/** Reverses the tax that receipts collected and earlier refunds have left, and no more. */
function splitRefund({ payments, venue }, amountPaise, defaultPlaceOfSupply) {
  const taxedPayments = sortBy(
    payments.filter(({ voidedAt, taxes }) => !voidedAt && taxes?.length > 0),
    [({ createdAt }) => Date.parse(createdAt), 'receiptNo'],
  );
  const receipts = taxedPayments.filter(({ kind }) => !isRefundKind(kind));
  const refunds = taxedPayments.filter(({ kind }) => isRefundKind(kind));
  const remainingTaxes = sumTaxesByRate([
    ...receipts.flatMap(({ taxes }) => taxes),
    ...refunds.flatMap(({ taxes }) => taxes.map(negateTax)),
  ]).filter((tax) => getInclusivePaise(tax) > 0);

  const placeOfSupply = receipts.at(-1)?.placeOfSupply ?? defaultPlaceOfSupply;
  const taxedPaise = Math.min(amountPaise, sumPaise(remainingTaxes.map(getInclusivePaise)));
  const isInterState = placeOfSupply !== venue.stateCode;
  const taxes =
    taxedPaise > 0 ? splitInclusiveAmount(taxedPaise, remainingTaxes, isInterState) : [];
  return { placeOfSupply, taxes };
}

/**
 * Calculates the tax that a payment includes, as the server does when it stores the payment.
 * @param {Bill} bill
 * @param {Pick<Schemas['Payment'], 'kind' | 'amountPaise'>} payment
 * @returns {{ placeOfSupply: string, taxes: Schemas['RateTax'][] }}
 */
export function calculatePaymentTaxes(bill, { kind, amountPaise }) {
  const placeOfSupply = getDefaultPlaceOfSupply(bill.venue, bill.customer);
  if (TAXED_KINDS.includes(kind)) return splitReceipt(bill, amountPaise, placeOfSupply);
  if (kind === 'refund') return splitRefund(bill, amountPaise, placeOfSupply);
  return { placeOfSupply, taxes: [] };
}
