import { allocatePaise, multiplyAndRound, PAISE_PER_RUPEE, sumPaise } from './money';
import { STANDARD_RATE_PCT } from './taxDefaults';

/**
 * @typedef {import('../api/schema').components['schemas']['RateTax']} RateTax
 * @typedef {{ qty: number, unitPaise: number, gstRatePct: number }} TaxableLine
 * @typedef {object} Supply
 * @property {TaxableLine[]} lines In order of creation.
 * @property {number} [discountPaise] Capped at the gross total.
 * @property {boolean} [isInterState]
 * @property {boolean} [chargesGst] False sets every rate to 0.
 */

const QUANTITY_SCALE = 1000;
const BASIS_POINTS_PER_PERCENT = 100;
const BASIS_POINTS_PER_UNIT = 10000;

function convertToBasisPoints(gstRatePct) {
  return Math.round(gstRatePct * BASIS_POINTS_PER_PERCENT);
}

/** Returns the IGST of `amountPaise`, or the CGST, which the SGST equals. */
function calculateTaxComponent(amountPaise, rateBasisPoints, divisor, isInterState) {
  return multiplyAndRound(amountPaise, rateBasisPoints, isInterState ? divisor : 2 * divisor);
}

function assignTaxComponent(target, componentPaise, isInterState) {
  target.cgst = isInterState ? 0 : componentPaise;
  target.sgst = target.cgst;
  target.igst = isInterState ? componentPaise : 0;
}

/**
 * Returns `qty × unitPaise`, rounded to the paisa.
 * @param {{ qty: number, unitPaise: number }} line
 * @returns {number}
 */
export function calculateGrossPaise({ qty, unitPaise }) {
  if (qty % 1 === 0) return qty * unitPaise;
  return multiplyAndRound(Math.round(qty * QUANTITY_SCALE), unitPaise, QUANTITY_SCALE);
}

/**
 * Returns the taxable value plus tax of one rate or line.
 * @param {Omit<RateTax, 'gstRatePct'>} rateTax
 * @returns {number}
 */
export function getInclusivePaise({ taxablePaise, cgst, sgst, igst }) {
  return taxablePaise + cgst + sgst + igst;
}

function calculateTaxableAmounts({ lines, discountPaise = 0 }) {
  const grossAmounts = lines.map(calculateGrossPaise);
  if (discountPaise === 0) return grossAmounts;
  const discounts = allocatePaise(Math.min(discountPaise, sumPaise(grossAmounts)), grossAmounts);
  return grossAmounts.map((grossPaise, index) => grossPaise - discounts[index]);
}

// Home runs this for every booking on a cold start, so it uses indexed loops and no Map.
function calculateRateTaxes({ lines, isInterState = false, chargesGst = true }, taxableAmounts) {
  const taxes = [];
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex += 1) {
    const gstRatePct = chargesGst ? lines[lineIndex].gstRatePct : 0;
    let rateIndex = 0;
    while (rateIndex < taxes.length && taxes[rateIndex].gstRatePct !== gstRatePct) rateIndex += 1;
    taxes[rateIndex] ??= { gstRatePct, taxablePaise: 0, cgst: 0, sgst: 0, igst: 0 };
    taxes[rateIndex].taxablePaise += taxableAmounts[lineIndex];
  }
  for (let rateIndex = 0; rateIndex < taxes.length; rateIndex += 1) {
    const tax = taxes[rateIndex];
    const rate = convertToBasisPoints(tax.gstRatePct);
    const component = calculateTaxComponent(
      tax.taxablePaise,
      rate,
      BASIS_POINTS_PER_UNIT,
      isInterState,
    );
    assignTaxComponent(tax, component, isInterState);
  }
  return taxes;
}

function roundGrandTotal(taxes) {
  return (
    multiplyAndRound(sumPaise(taxes.map(getInclusivePaise)), 1, PAISE_PER_RUPEE) * PAISE_PER_RUPEE
  );
}

/**
 * Returns the `grandTotal` of {@link calculateInvoiceTotals} without its breakdown.
 * @param {Supply} supply
 * @returns {number}
 */
export function calculateGrandTotal(supply) {
  return roundGrandTotal(calculateRateTaxes(supply, calculateTaxableAmounts(supply)));
}

/**
 * Adds up stored amounts for each rate, in order of first appearance.
 * @param {RateTax[]} lines An invoice's lines.
 * @returns {RateTax[]}
 */
export function sumTaxesByRate(lines) {
  const rates = [...new Set(lines.map((line) => line.gstRatePct))];
  return rates.map((gstRatePct) => ({
    gstRatePct,
    ...sumTaxes(lines.filter((line) => line.gstRatePct === gstRatePct)),
  }));
}

/**
 * Adds up the amounts of rates or lines.
 * @param {Omit<RateTax, 'gstRatePct'>[]} taxes
 * @returns {Omit<RateTax, 'gstRatePct'>}
 */
export function sumTaxes(taxes) {
  const sumField = (field) => sumPaise(taxes.map((tax) => tax[field]));
  return {
    taxablePaise: sumField('taxablePaise'),
    cgst: sumField('cgst'),
    sgst: sumField('sgst'),
    igst: sumField('igst'),
  };
}

/**
 * Calculates an invoice. Each returned line is a copy of its input with `grossPaise`,
 * `discountPaise`, `taxablePaise`, `cgst`, `sgst` and `igst`.
 * @param {Supply} supply
 * @returns {{ lines: object[], discountPaise: number, taxableTotal: number, cgst: number,
 *   sgst: number, igst: number, roundOffPaise: number, grandTotal: number }}
 */
export function calculateInvoiceTotals(supply) {
  const { isInterState = false, chargesGst = true } = supply;
  const taxableAmounts = calculateTaxableAmounts(supply);
  const taxes = calculateRateTaxes(supply, taxableAmounts);
  const lines = supply.lines.map((line, index) => {
    const grossPaise = calculateGrossPaise(line);
    const taxablePaise = taxableAmounts[index];
    const gstRatePct = chargesGst ? line.gstRatePct : 0;
    return {
      ...line,
      gstRatePct,
      grossPaise,
      discountPaise: grossPaise - taxablePaise,
      taxablePaise,
    };
  });
  for (const tax of taxes) {
    const rateLines = lines.filter((line) => line.gstRatePct === tax.gstRatePct);
    const weights = rateLines.map((line) => line.taxablePaise);
    const shares = allocatePaise(isInterState ? tax.igst : tax.cgst, weights);
    rateLines.forEach((line, index) => assignTaxComponent(line, shares[index], isInterState));
  }
  return summarizeLines(lines, roundGrandTotal(taxes));
}

/**
 * Returns the totals of lines whose tax is already calculated.
 * @param {object[]} lines
 * @param {number} grandTotal
 * @returns {ReturnType<typeof calculateInvoiceTotals>}
 */
export function summarizeLines(lines, grandTotal) {
  const sums = sumTaxes(lines);
  return {
    lines,
    discountPaise: sumPaise(lines.map((line) => line.discountPaise)),
    taxableTotal: sums.taxablePaise,
    cgst: sums.cgst,
    sgst: sums.sgst,
    igst: sums.igst,
    roundOffPaise: grandTotal - getInclusivePaise(sums),
    grandTotal,
  };
}

/**
 * Separates the tax that an amount includes at one rate.
 * @param {number} amountPaise
 * @param {number} gstRatePct
 * @param {boolean} [isInterState]
 * @returns {RateTax}
 */
export function extractTax(amountPaise, gstRatePct, isInterState = false) {
  const rate = convertToBasisPoints(gstRatePct);
  const component = calculateTaxComponent(
    amountPaise,
    rate,
    BASIS_POINTS_PER_UNIT + rate,
    isInterState,
  );
  const tax = {
    gstRatePct,
    taxablePaise: amountPaise - (isInterState ? component : 2 * component),
  };
  assignTaxComponent(tax, component, isInterState);
  return tax;
}

/**
 * Splits an advance or credit note, which includes its tax, over the rates of a bill.
 * @param {number} amountPaise
 * @param {RateTax[]} lines The bill's calculated lines. Without any value, the rate is 18%.
 * @param {boolean} [isInterState]
 * @returns {RateTax[]} The rates whose share is above zero.
 */
export function splitInclusiveAmount(amountPaise, lines, isInterState = false) {
  const taxes = sumTaxesByRate(lines);
  const weights = taxes.map(getInclusivePaise);
  if (sumPaise(weights) === 0) {
    return [extractTax(amountPaise, STANDARD_RATE_PCT, isInterState)];
  }
  return allocatePaise(amountPaise, weights)
    .map((sharePaise, index) => extractTax(sharePaise, taxes[index].gstRatePct, isInterState))
    .filter((tax) => getInclusivePaise(tax) > 0);
}

/**
 * Finds a discount that brings the grand total to an agreed figure.
 * @param {Omit<Supply, 'discountPaise'>} supply
 * @param {number} targetPaise
 * @returns {number | null} Whole rupees where they give the figure. Null when no discount does: the
 *   figure is above the undiscounted total or is not whole rupees.
 */
export function findDiscountForTotal(supply, targetPaise) {
  const calculateTotal = (discountPaise) => calculateGrandTotal({ ...supply, discountPaise });
  let low = 0;
  let high = sumPaise(supply.lines.map(calculateGrossPaise));
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (calculateTotal(middle) > targetPaise) low = middle + 1;
    else high = middle;
  }
  const wholeRupeesPaise = Math.ceil(low / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
  return (
    [wholeRupeesPaise, low].find((discount) => calculateTotal(discount) === targetPaise) ?? null
  );
}
