import sortBy from 'lodash/sortBy';

import { getSourceLineItemId } from '../lib/domain/ids';
import { buildInvoiceDraft } from '../lib/domain/invoice';
import { extractTax } from '../lib/domain/tax';
import { getTaxDefault, getTaxTreatment } from '../lib/domain/taxDefaults';
import { buildCreate, buildUpdate } from '../lib/sync/changes';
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

/**
 * Builds the changes that replace an imported total with a hall item of that amount, tax included.
 * The item's id is derived from the booking's, so that two phones cannot add it twice.
 * @param {import('../lib/domain/balance').Bill} bill
 * @returns {Schemas['Change'][]}
 */
export function buildOpeningItemChanges({ booking, venue, customer }) {
  const { isInterState, chargesGst } = getTaxTreatment(venue, customer);
  const taxDefault = getTaxDefault('hall', { venue });
  const chargedRatePct = chargesGst ? taxDefault.gstRatePct : 0;
  return [
    buildUpdate('booking', booking, { openingTotalPaise: 0 }),
    buildCreate('lineItem', getSourceLineItemId(booking.id), {
      bookingId: booking.id,
      kind: 'hall',
      description: 'Hall rental',
      qty: 1,
      unitPaise: extractTax(booking.openingTotalPaise, chargedRatePct, isInterState).taxablePaise,
      ...taxDefault,
    }),
  ];
}
