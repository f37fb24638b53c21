import { buildRecipient, buildSupplier } from '../domain/invoice';
import { groupDigits } from '../domain/money';
import {
  buildRecipientColumn,
  listTotalRows,
  renderAmountInWords,
  renderClosing,
  renderLineTable,
  renderSummary,
} from './billParts';
import {
  buildFileName,
  formatDocumentDate,
  renderDetails,
  renderPage,
  renderPanel,
} from './layout';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const TITLE = 'Quotation';

/**
 * Builds the PDF source of a quotation. It is in English, like the invoice that follows it.
 * @param {object} source
 * @param {Schemas['Enquiry']} source.enquiry
 * @param {Schemas['Venue']} source.venue
 * @param {Schemas['Customer']} source.customer
 * @param {Pick<Schemas['Quotation'], 'validUntil' | 'terms'>} source.quotation
 * @param {Schemas['Slot'][]} source.slots
 * @param {Schemas['Package']} [source.quotedPackage]
 * @param {ReturnType<typeof import('../domain/tax').calculateInvoiceTotals>} source.totals
 * @param {string} source.today
 * @returns {import('./layout').PrintableDocument}
 */
export function buildQuotationDocument(source) {
  const { enquiry, venue, customer, quotation, slots, quotedPackage, totals, today } = source;
  const supplier = buildSupplier(venue);
  const eventDetails = renderDetails([
    ['Occasion', enquiry.eventType],
    ['Date', enquiry.eventDate ? formatDocumentDate(enquiry.eventDate) : 'To be decided'],
    ['Time', slots.map(({ label }) => label).join(', ')],
    ['Guests', enquiry.guests && groupDigits(enquiry.guests)],
    ['Package', quotedPackage?.name],
  ]);
  const page = renderPage({
    title: TITLE,
    supplier,
    details: [
      ['Date', formatDocumentDate(today)],
      ['Valid until', formatDocumentDate(quotation.validUntil)],
    ],
    caption: 'Not a tax invoice',
    notice: 'This quotation does not hold the date.',
    body: [
      renderPanel([
        buildRecipientColumn('Prepared for', buildRecipient(customer)),
        { heading: 'Event', content: eventDetails },
      ]),
      renderLineTable(totals, supplier),
      renderSummary(listTotalRows(totals, supplier), renderAmountInWords(totals.grandTotal)),
      renderClosing(supplier, quotation.terms),
    ],
  });
  return { html: page, fileName: buildFileName(TITLE, customer.name) };
}
