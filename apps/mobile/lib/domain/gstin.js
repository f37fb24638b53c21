import { isStateCode } from './states';

const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][0-9A-Z]Z[0-9A-Z]$/;
const RADIX = 36;
const CHECK_CHARACTER_INDEX = 14;

/**
 * Removes white space and converts to upper case.
 * @param {string} text
 * @returns {string}
 */
export function normalizeGstin(text) {
  return text.replace(/\s/g, '').toUpperCase();
}

/**
 * Tests a normalized GSTIN against the 15-character pattern, ignoring its check character.
 * @param {string} gstin
 * @returns {boolean}
 */
export function isWellFormedGstin(gstin) {
  return GSTIN_PATTERN.test(gstin);
}

/**
 * Tests the last character of a well-formed GSTIN against the first 14.
 * @param {string} gstin
 * @returns {boolean}
 */
export function hasValidCheckCharacter(gstin) {
  let sum = 0;
  for (let index = 0; index < CHECK_CHARACTER_INDEX; index += 1) {
    const product = parseInt(gstin[index], RADIX) * (index % 2 === 0 ? 1 : 2);
    sum += Math.floor(product / RADIX) + (product % RADIX);
  }
  return parseInt(gstin[CHECK_CHARACTER_INDEX], RADIX) === (RADIX - (sum % RADIX)) % RADIX;
}

/**
 * Returns the state in which a GSTIN is registered.
 * @param {string} gstin
 * @returns {string | null} Null when `gstin` is malformed or starts with an unknown code.
 */
export function getGstinStateCode(gstin) {
  const stateCode = gstin.slice(0, 2);
  return isWellFormedGstin(gstin) && isStateCode(stateCode) ? stateCode : null;
}
