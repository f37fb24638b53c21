// The rows under a bill's lines, shared by screens and documents. `t` is i18next's.
import { getStateTaxName } from './states';
import { sumTaxesByRate } from './tax';

/** @typedef {{ label: string, amountPaise: number, emphasis?: 'total' | 'strong' }} SummaryRow */

/**
 * Lists the tax rows of a bill, such as CGST 9% and SGST 9%, leaving out those of no value.
 * @param {import('./tax').RateTax[]} taxes
 * @param {string} stateCode The supplier's state.
 * @returns {SummaryRow[]}
 */
export function listTaxRows(taxes, stateCode) {
  return taxes
    .flatMap(({ gstRatePct, cgst, sgst, igst }) => [
      { label: `CGST ${gstRatePct / 2}%`, amountPaise: cgst },
      { label: `${getStateTaxName(stateCode)} ${gstRatePct / 2}%`, amountPaise: sgst },
      { label: `IGST ${gstRatePct}%`, amountPaise: igst },
    ])
    .filter(({ amountPaise }) => amountPaise > 0);
}

/**
 * Lists the rows from the subtotal down to the total.
 * @param {Function} t
 * @param {ReturnType<typeof import('./tax').calculateInvoiceTotals>} totals
 * @param {{ chargesGst: boolean, stateCode: string }} supplier
 * @returns {SummaryRow[]}
 */
export function listTotalRows(t, totals, { chargesGst, stateCode }) {
  const { lines, discountPaise, taxableTotal, roundOffPaise, grandTotal } = totals;
  return [
    discountPaise > 0 && {
      label: t('items.totals.subtotal'),
      amountPaise: taxableTotal + discountPaise,
    },
    discountPaise > 0 && { label: t('items.totals.discount'), amountPaise: -discountPaise },
    chargesGst && { label: t('items.totals.taxable'), amountPaise: taxableTotal },
    ...listTaxRows(sumTaxesByRate(lines), stateCode),
    roundOffPaise !== 0 && { label: t('items.totals.roundOff'), amountPaise: roundOffPaise },
    { label: t('items.totals.total'), amountPaise: grandTotal, emphasis: 'total' },
  ].filter(Boolean);
}

/**
 * Lists the rows that lead from a total to the balance.
 * @param {Function} t
 * @param {import('./balance').Balance} balance
 * @param {number} [shownTotalPaise] The total above the rows, if it leaves out an imported amount.
 * @returns {SummaryRow[]}
 */
export function listBalanceRows(t, balance, shownTotalPaise = balance.totalPaise) {
  const { totalPaise, creditedPaise, paidPaise, balancePaise } = balance;
  const openingPaise = totalPaise - shownTotalPaise;
  return [
    openingPaise > 0 && { label: t('items.totals.opening'), amountPaise: openingPaise },
    creditedPaise > 0 && { label: t('items.totals.credited'), amountPaise: -creditedPaise },
    { label: t('items.totals.paid'), amountPaise: paidPaise },
    {
      label: balancePaise < 0 ? t('items.totals.refundDue') : t('items.totals.balance'),
      amountPaise: Math.abs(balancePaise),
      emphasis: 'strong',
    },
  ].filter(Boolean);
}
