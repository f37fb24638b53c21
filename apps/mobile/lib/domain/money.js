export const PAISE_PER_RUPEE = 100;

const PAISE_PER_THOUSAND = 1000 * PAISE_PER_RUPEE;
const PAISE_PER_LAKH = 100 * PAISE_PER_THOUSAND;
const PAISE_PER_CRORE = 100 * PAISE_PER_LAKH;
const COMPACT_UNITS = [
  { unitPaise: PAISE_PER_CRORE, suffix: 'Cr' },
  { unitPaise: PAISE_PER_LAKH, suffix: 'L' },
  { unitPaise: PAISE_PER_THOUSAND, suffix: 'K' },
];
const RUPEE_TEXT_PATTERN = /^(?:₹|rs\.?|inr)?(\d{1,13})?(?:\.(\d{0,2}))?(?:\/-)?$/i;

/**
 * Inserts Indian digit grouping: `1234567` becomes `12,34,567`.
 * @param {number | string} integer A non-negative integer.
 * @returns {string}
 */
export function groupDigits(integer) {
  return String(integer).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

/**
 * Formats an amount without the rupee sign, as in `1,00,000` or `9,562.50`.
 * @param {number} paise
 * @param {{ showPaise?: boolean }} [options] `showPaise` keeps `.00` on whole rupees.
 * @returns {string}
 */
export function formatAmount(paise, { showPaise = false } = {}) {
  const magnitude = Math.abs(paise);
  const fraction = magnitude % PAISE_PER_RUPEE;
  const rupees = groupDigits((magnitude - fraction) / PAISE_PER_RUPEE);
  const decimals = showPaise || fraction > 0 ? `.${String(fraction).padStart(2, '0')}` : '';
  return `${paise < 0 ? '−' : ''}${rupees}${decimals}`;
}

/**
 * Formats an amount as in `₹1,00,000`, `₹9,562.50` or `−₹500`.
 * @param {number} paise
 * @param {{ showPaise?: boolean }} [options] `showPaise` keeps `.00` on whole rupees.
 * @returns {string}
 */
export function formatRupees(paise, options) {
  return `${paise < 0 ? '−' : ''}₹${formatAmount(Math.abs(paise), options)}`;
}

/**
 * Formats an amount for a chart label, as in `850`, `6.5K`, `18.4L` or `1.2Cr`.
 * @param {number} paise
 * @returns {string}
 */
export function formatCompactAmount(paise) {
  const sign = paise < 0 ? '−' : '';
  const magnitude = Math.abs(paise);
  const unit = COMPACT_UNITS.find(({ unitPaise }) => magnitude >= unitPaise);
  if (!unit) return `${sign}${Math.round(magnitude / PAISE_PER_RUPEE)}`;
  return `${sign}${Math.round((magnitude * 10) / unit.unitPaise) / 10}${unit.suffix}`;
}

/**
 * Parses typed or pasted rupees, such as `68000.5` or `₹1,00,000/-`.
 * @param {string} text
 * @returns {number | null} Paise, or null when `text` is not a non-negative amount.
 */
export function parseRupees(text) {
  const [, rupees, decimals] = RUPEE_TEXT_PATTERN.exec(text.replace(/[\s,]/g, '')) ?? [];
  if (!rupees && !decimals) return null;
  return Number(rupees ?? 0) * PAISE_PER_RUPEE + Number((decimals ?? '').padEnd(2, '0'));
}

/**
 * Returns `multiplicand × multiplier ÷ divisor` exactly, with halves rounded up.
 * @param {number} multiplicand A non-negative integer.
 * @param {number} multiplier A non-negative integer.
 * @param {number} divisor A positive integer.
 * @returns {number}
 */
export function multiplyAndRound(multiplicand, multiplier, divisor) {
  const numerator = 2 * multiplicand * multiplier + divisor;
  const denominator = 2 * divisor;
  if (numerator <= Number.MAX_SAFE_INTEGER) {
    return (numerator - (numerator % denominator)) / denominator;
  }
  const exactNumerator = 2n * BigInt(multiplicand) * BigInt(multiplier) + BigInt(divisor);
  return Number(exactNumerator / BigInt(denominator));
}

function multiplyAndDivide(multiplicand, multiplier, divisor) {
  const product = multiplicand * multiplier;
  if (product <= Number.MAX_SAFE_INTEGER) {
    const remainder = product % divisor;
    return { quotient: (product - remainder) / divisor, remainder };
  }
  const exactProduct = BigInt(multiplicand) * BigInt(multiplier);
  return {
    quotient: Number(exactProduct / BigInt(divisor)),
    remainder: Number(exactProduct % BigInt(divisor)),
  };
}

/**
 * Adds up amounts.
 * @param {number[]} amounts
 * @returns {number}
 */
export function sumPaise(amounts) {
  let total = 0;
  for (let index = 0; index < amounts.length; index += 1) total += amounts[index];
  return total;
}

/**
 * Splits `totalPaise` in proportion to `weights` by largest remainder; a tie goes to the lower index.
 * @param {number} totalPaise
 * @param {number[]} weights Non-negative integers. When all are zero, so is every share.
 * @returns {number[]} One share for each weight.
 */
export function allocatePaise(totalPaise, weights) {
  const weightTotal = sumPaise(weights);
  if (totalPaise === 0 || weightTotal === 0) return weights.map(() => 0);

  const shares = [];
  const remainders = [];
  for (let index = 0; index < weights.length; index += 1) {
    const { quotient, remainder } = multiplyAndDivide(totalPaise, weights[index], weightTotal);
    shares.push(quotient);
    remainders.push(remainder);
  }
  for (let leftover = totalPaise - sumPaise(shares); leftover > 0; leftover -= 1) {
    const index = remainders.indexOf(Math.max(...remainders));
    shares[index] += 1;
    remainders[index] = -1;
  }
  return shares;
}
