import { buildInvoiceDocument } from '../lib/documents/invoiceDocument';
import { translateToEnglish } from '../lib/documents/layout';
import { buildCreditNoteDocument, buildReceiptDocument } from '../lib/documents/voucherDocuments';
import { calculateBalance, calculateOpeningPaise, isBillCancelled } from '../lib/domain/balance';
import { formatTimeRange } from '../lib/domain/dateFormat';
import { calculateDuePaise } from '../lib/domain/instalments';
import { sortSlots } from '../lib/domain/slots';
import { getSyncState } from '../lib/domain/syncState';
import { selectBill, selectBillFunctions, selectStatement, selectVenueName } from './billing';
import { selectInvoiceDraft } from './invoices';
import { selectReceipt } from './payments';

/**
 * @typedef {import('../lib/api/schema').components['schemas']} Schemas
 * @typedef {'invoice' | 'payment' | 'creditNote'} DocumentEntity
 */

/** Older records are left alone, so that a new phone does not render years of documents. */
const UPLOAD_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;

const UPLOAD_PERMISSIONS = {
  payment: 'payment.write',
  invoice: 'invoice.issue',
  creditNote: 'invoice.issue',
};

/**
 * Returns what is paid against an invoice.
 * @param {import('../lib/domain/balance').Bill} bill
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

function hasLaterActivity(bill, invoice) {
  const isLater = (timestamp) => Date.parse(timestamp) > Date.parse(invoice.issuedAt);
  const isLaterPayment = ({ syncState, createdAt, voidedAt }) =>
    Boolean(syncState) || isLater(createdAt) || isLater(voidedAt);
  return bill.creditNotes.length > 0 || bill.payments.some(isLaterPayment);
}

const PDF_SELECTORS = {
  invoice(records, invoice) {
    const bill = selectBill(records, invoice.bookingId);
    const settlement = getSettlement(bill, invoice);
    const isOriginal = settlement !== null && !hasLaterActivity(bill, invoice);
    return { ...buildInvoiceDocument(invoice, settlement), isOriginal };
  },
  payment(records, payment) {
    const isOriginal = Boolean(payment.receiptNo) && !payment.voidedAt;
    return { ...buildReceiptDocument(selectReceipt(records, payment.id)), isOriginal };
  },
  creditNote(records, creditNote) {
    const invoice = records.get('invoice', creditNote.invoiceId);
    return { ...buildCreditNoteDocument(creditNote, invoice), isOriginal: true };
  },
};

/**
 * Builds the PDF source of a numbered record as it stands now.
 * @param {object} records
 * @param {DocumentEntity} entity
 * @param {object} record
 * @returns {import('../lib/documents/layout').PrintableDocument & { isOriginal: boolean }} `isOriginal`
 *   is false once the server's copy would mislead: after a void, or a payment against an invoice.
 */
export function selectPdf(records, entity, record) {
  return PDF_SELECTORS[entity](records, record);
}

const getUploadKey = ({ hasPdf, isOpening }) => (hasPdf === false && !isOpening ? 'missing' : null);

/**
 * Lists the recent documents whose PDF the server lacks and this member may upload. A receipt is
 * uploaded by the member who recorded it.
 * @param {object} records
 * @param {{ memberId: string, can: (permission: string) => boolean, nowMs: number }} uploader
 * @returns {{ entity: DocumentEntity, record: object }[]}
 */
export function selectMissingPdfs(records, { memberId, can, nowMs }) {
  const earliest = new Date(nowMs - UPLOAD_WINDOW_MS).toISOString();
  const isDue = ({ createdAt, issuedAt, createdBy = memberId }) =>
    (createdAt ?? issuedAt) > earliest && createdBy === memberId;
  return Object.keys(UPLOAD_PERMISSIONS)
    .filter((entity) => can(UPLOAD_PERMISSIONS[entity]))
    .flatMap((entity) =>
      records
        .listBy(entity, getUploadKey, 'missing')
        .filter(isDue)
        .map((record) => ({ entity, record })),
    );
}

function getConfirmationStatus(booking) {
  if (booking.status === 'cancelled') return 'cancelled';
  if (getSyncState(booking) !== 'synced') return 'pending';
  return booking.status === 'tentative' ? 'tentative' : 'confirmed';
}

function describeFunction(records, booking) {
  const slots = sortSlots(booking.slotIds.map((id) => records.get('slot', id)).filter(Boolean));
  const formatSlot = ({ label, start, end }) =>
    `${label}, ${formatTimeRange(translateToEnglish, start, end)}`;
  return {
    ...booking,
    slots,
    status: getConfirmationStatus(booking),
    venueName: selectVenueName(records, booking.venueId),
    slotText: slots.map(formatSlot).join('; '),
  };
}

/**
 * Gathers what a booking confirmation shows. Its status is the least certain of its functions'.
 * @param {object} records
 * @param {string} bookingId
 * @param {{ today: string, canSeePayments: boolean }} viewer
 * @returns {import('../lib/documents/confirmationDocument').Confirmation}
 */
export function selectConfirmation(records, bookingId, { today, canSeePayments }) {
  const { bill, balance, schedule } = selectStatement(records, bookingId);
  const bookings = isBillCancelled(bill)
    ? selectBillFunctions(records, bill.booking)
    : bill.functions;
  const functions = bookings.map((booking) => describeFunction(records, booking));
  const statuses = functions.map(({ status }) => status);
  const draft = selectInvoiceDraft(records, bill);
  // The issued invoice decides the total, so its lines replace the booking's current items.
  const isInvoiced = bill.invoice && getSettlement(bill, bill.invoice) !== null;
  const { supplier, recipient } = draft;
  return {
    status: ['pending', 'tentative', 'confirmed', 'cancelled'].find((status) =>
      statuses.includes(status),
    ),
    today,
    functions,
    draft: isInvoiced ? { ...bill.invoice, supplier, recipient } : draft,
    openingPaise: calculateOpeningPaise(bill),
    settlement: canSeePayments
      ? { balance, schedule, duePaise: calculateDuePaise(schedule, today) }
      : null,
  };
}
