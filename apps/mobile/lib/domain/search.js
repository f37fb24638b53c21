export const MIN_QUERY_LENGTH = 2;

/**
 * @typedef {object} SearchQuery
 * @property {string} text The trimmed query in lower case.
 * @property {string[]} terms The words of `text`.
 * @property {string | null} digits The phone digits, when the query holds nothing else.
 */

/**
 * @param {string} input What the user typed or pasted, such as "patil" or "+91 90000-00001".
 * @returns {SearchQuery}
 */
export function parseSearchQuery(input) {
  const text = input.trim().toLowerCase();
  const isNumeric = /^[\d\s()+-]+$/.test(text);
  const digits = isNumeric ? text.replace(/^\+91/, '').replace(/\D/g, '').slice(-10) : '';
  return { text, terms: text.split(/\s+/).filter(Boolean), digits: digits || null };
}

/**
 * @param {string} text
 * @param {string[]} terms In lower case.
 * @returns {boolean} Whether `text` contains every term, in any order and letter case.
 */
export function includesAllTerms(text, terms) {
  const lowerCaseText = text.toLowerCase();
  for (let index = 0; index < terms.length; index += 1) {
    if (!lowerCaseText.includes(terms[index])) return false;
  }
  return true;
}

/**
 * @param {{ name: string, phone?: string }} customer `phone` is absent without access to contacts.
 * @param {SearchQuery} query
 * @returns {boolean}
 */
export function isCustomerMatch(customer, { terms, digits }) {
  if (digits !== null && customer.phone?.includes(digits)) return true;
  return includesAllTerms(customer.name, terms);
}
