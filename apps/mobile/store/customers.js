import { isCustomerMatch, MIN_QUERY_LENGTH, parseSearchQuery } from '../lib/domain/search';
import { buildCreate } from '../lib/sync/changes';

const MAX_SUGGESTION_COUNT = 3;

/** Returns the saved customers with this phone number, or else a few whose name matches. */
export function selectCustomerSuggestions(records, { name, phone }) {
  const samePhoneCustomers = records.listBy('customer', 'phone', phone);
  if (samePhoneCustomers.length > 0) return samePhoneCustomers.slice(0, MAX_SUGGESTION_COUNT);

  const query = parseSearchQuery(name);
  const suggestions = [];
  if (phone.length === 10 || query.text.length < MIN_QUERY_LENGTH) return suggestions;
  for (const customer of records.list('customer')) {
    if (isCustomerMatch(customer, query)) suggestions.push(customer);
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}

/**
 * Returns the id of a form's customer, with the change that creates a new one.
 * @param {{ id: string | null, name: string, phone: string, stateCode: string | null, gstin: string | null }} values
 * @param {{ venue: { stateCode: string }, createId: () => string }} context
 * @returns {{ customerId: string, changes: object[] }}
 */
export function buildCustomerChanges({ id, name, phone, stateCode, gstin }, { venue, createId }) {
  if (id) return { customerId: id, changes: [] };
  const customerId = createId();
  const fields = { name, phone, gstin, stateCode: stateCode ?? venue.stateCode };
  return { customerId, changes: [buildCreate('customer', customerId, fields)] };
}
