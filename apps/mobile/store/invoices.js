import sortBy from 'lodash/sortBy';

import { buildInvoiceDraft } from '../lib/domain/invoice';
import { selectVenueName } from './billing';

/** @typedef {import('../lib/api/schema').components['schemas']} Schemas */

/**
 * Returns the invoice that the server would issue now.
 * @param {object} records
 * @param {import('../lib/domain/balance').Bill} bill
 * @param {string} [placeOfSupply]
 * @returns {Partial<Schemas['Invoice']>}
 */
export function selectInvoiceDraft(records, bill, placeOfSupply) {
  const getVenueName = (venueId) => selectVenueName(records, venueId);
  return buildInvoiceDraft(bill, { placeOfSupply, getVenueName });
}

/**
 * Lists a parent booking's invoices, void ones included, newest first.
 * @param {object} records
 * @param {string} bookingId
 * @returns {Schemas['Invoice'][]}
 */
export function selectInvoices(records, bookingId) {
  const invoices = records.listBy('invoice', 'bookingId', bookingId);
  return sortBy(invoices, [({ issuedAt }) => Date.parse(issuedAt), 'number']).reverse();
}
