import {
  calculateBalance,
  calculateCreditedPaise,
  isBillCancelled,
  sortLineItems,
} from './balance';
import { calculateInvoiceTotals, extractTax, summarizeLines } from './tax';
import { getDefaultPlaceOfSupply, getTaxDefault, getTaxTreatment } from './taxDefaults';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {import('./balance').Bill} Bill
 */

const SEQUENCE_DIGIT_COUNT = 4;
const ADDRESS_REQUIRED_FROM_PAISE = 5000000;
const BILLED_FIELDS = [
  'bookingId',
  'kind',
  'description',
  'hsnSac',
  'qty',
  'unitPaise',
  'gstRatePct',
];

/**
 * Formats a number such as `HALL/26-27/0042`, or `HALL/R2627/0042` with a series letter.
 * @param {{ prefix: string, financialYear: number, sequence: number, series?: 'R' | 'F' | 'C' }} parts
 * @returns {string}
 */
export function formatDocumentNumber({ prefix, financialYear, sequence, series }) {
  const years = [financialYear, financialYear + 1].map((year) => String(year).slice(2));
  const period = series ? `${series}${years.join('')}` : years.join('-');
  return `${prefix}/${period}/${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}`;
}

/**
 * Returns the venue's details as a document shows them.
 * @param {Schemas['Venue']} venue
 * @returns {Schemas['Supplier']}
 */
export function buildSupplier(venue) {
  const { name, legalName, address, stateCode, chargesGst, termsAndConditions } = venue;
  return {
    name,
    legalName: legalName || name,
    address,
    stateCode,
    chargesGst,
    termsAndConditions,
    gstin: venue.gstin ?? undefined,
    phone: venue.phone ?? undefined,
    upiId: venue.upiId ?? undefined,
  };
}

/**
 * Returns the customer's details as a document shows them.
 * @param {Schemas['Customer']} customer
 * @returns {Schemas['Recipient']}
 */
export function buildRecipient({ name, address, stateCode, phone, gstin }) {
  return { name, address, stateCode, phone, gstin: gstin ?? undefined };
}

function pickBilledFields(lineItem) {
  return Object.fromEntries(BILLED_FIELDS.map((field) => [field, lineItem[field]]));
}

function calculateCancellationTotals({ booking, venue }, { isInterState, chargesGst }) {
  const chargePaise = booking.cancellationChargePaise;
  if (chargePaise === 0) return summarizeLines([], 0);
  const { gstRatePct, hsnSac } = getTaxDefault('hall', { venue });
  const tax = extractTax(chargePaise, chargesGst ? gstRatePct : 0, isInterState);
  const line = {
    ...tax,
    bookingId: booking.id,
    kind: 'hall',
    description: 'Cancellation charge',
    hsnSac,
    qty: 1,
    unitPaise: tax.taxablePaise,
    grossPaise: tax.taxablePaise,
    discountPaise: 0,
  };
  return summarizeLines([line], chargePaise);
}

/**
 * Calculates the lines and totals that an invoice issued now would have.
 * @param {Bill} bill
 * @param {string} [placeOfSupply]
 * @returns {ReturnType<typeof calculateInvoiceTotals>}
 */
export function calculateBillTotals(bill, placeOfSupply) {
  const treatment = getTaxTreatment(bill.venue, bill.customer, placeOfSupply);
  if (isBillCancelled(bill)) return calculateCancellationTotals(bill, treatment);
  const lines = sortLineItems(bill.lineItems).map(pickBilledFields);
  return calculateInvoiceTotals({ lines, discountPaise: bill.booking.discountPaise, ...treatment });
}

/**
 * Builds an invoice without the id, number, date and status that the server gives it.
 * @param {Bill} bill
 * @param {{ placeOfSupply?: string, getVenueName: (venueId: string) => string }} options
 * @returns {Partial<Schemas['Invoice']>}
 */
export function buildInvoiceDraft(bill, { placeOfSupply, getVenueName }) {
  const { booking, venue, customer } = bill;
  const functions = isBillCancelled(bill) ? [booking] : bill.functions;
  return {
    bookingId: booking.id,
    venueId: venue.id,
    placeOfSupply: placeOfSupply ?? getDefaultPlaceOfSupply(venue, customer),
    supplier: buildSupplier(venue),
    recipient: buildRecipient(customer),
    events: functions.map(({ id, eventType, date, venueId }) => ({
      bookingId: id,
      eventType,
      date,
      venueName: getVenueName(venueId),
    })),
    ...calculateBillTotals(bill, placeOfSupply),
  };
}

/**
 * Returns what is paid against an invoice.
 * @param {Bill} bill
 * @param {Schemas['Invoice']} invoice
 * @returns {{ balance: object, payments: Schemas['Payment'][] } | null} Null when the invoice does not
 *   decide the balance: it is void, or its booking was cancelled at another charge.
 */
export function getSettlement(bill, invoice) {
  const isSuperseded =
    isBillCancelled(bill) && invoice.grandTotal !== bill.booking.cancellationChargePaise;
  if (invoice.status === 'void' || isSuperseded) return null;
  return { balance: calculateBalance(bill), payments: bill.payments };
}

/** Calculates the booking's current totals with the tax treatment of its issued invoice. */
function recalculateInvoice(bill) {
  const { supplier, placeOfSupply } = bill.invoice;
  const venue = { ...bill.venue, chargesGst: supplier.chargesGst, stateCode: supplier.stateCode };
  return calculateBillTotals({ ...bill, venue }, placeOfSupply);
}

/**
 * Returns the issued invoice's total, less its credit notes, less what the booking now comes to.
 * @param {Bill} bill
 * @returns {number} 0 without an invoice, and negative when the invoice bills too little.
 */
export function calculateOverbilledPaise(bill) {
  if (!bill.invoice) return 0;
  const billedPaise = bill.invoice.grandTotal - calculateCreditedPaise(bill.creditNotes);
  return billedPaise - recalculateInvoice(bill).grandTotal;
}

/**
 * Tests whether the issued invoice no longer matches its booking: the items or discount have changed,
 * or the booking is cancelled, and credit notes do not make up the difference.
 * @param {Bill} bill
 * @returns {boolean}
 */
export function isInvoiceOutdated(bill) {
  if (!bill.invoice) return false;
  const hasSameTotal = calculateOverbilledPaise(bill) === 0;
  if (isBillCancelled(bill)) return !hasSameTotal;
  if (hasSameTotal && bill.creditNotes.length > 0) return false;
  const serialize = ({ lines, discountPaise }) =>
    JSON.stringify([lines.map(pickBilledFields), discountPaise]);
  return serialize(recalculateInvoice(bill)) !== serialize(bill.invoice);
}

/**
 * Lists the details that a tax invoice must show and a draft lacks. None of them blocks issuing.
 * @param {Partial<Schemas['Invoice']>} draft
 * @returns {('supplierGstin' | 'supplierAddress' | 'recipientAddress')[]}
 */
export function listMissingDetails({ supplier, recipient, taxableTotal }) {
  const needsRecipientAddress =
    Boolean(recipient.gstin) || taxableTotal >= ADDRESS_REQUIRED_FROM_PAISE;
  return [
    supplier.chargesGst && !supplier.gstin && 'supplierGstin',
    !supplier.address && 'supplierAddress',
    supplier.chargesGst && needsRecipientAddress && !recipient.address && 'recipientAddress',
  ].filter(Boolean);
}

/**
 * Groups an invoice's lines by function, in the order of its events.
 * @param {Pick<Schemas['Invoice'], 'events' | 'lines'>} invoice
 * @returns {{ event: Schemas['InvoicedEvent'], lines: Schemas['InvoiceLine'][] }[]}
 */
export function groupLinesByEvent({ events, lines }) {
  return events
    .map((event) => ({ event, lines: lines.filter((line) => line.bookingId === event.bookingId) }))
    .filter((group) => group.lines.length > 0);
}

/**
 * Returns the sequence number of a venue's next invoice, which restarts at 1 each financial year.
 * @param {Schemas['Venue']} venue
 * @param {number} financialYear The calendar year in which it starts.
 * @returns {number}
 */
export function getNextInvoiceSeq({ invoiceFinancialYear, nextInvoiceSeq }, financialYear) {
  return invoiceFinancialYear < financialYear ? 1 : nextInvoiceSeq;
}
