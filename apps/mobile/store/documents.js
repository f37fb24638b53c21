import { buildInvoiceDocument } from '../lib/documents/invoiceDocument';
import { buildCreditNoteDocument, buildReceiptDocument } from '../lib/documents/voucherDocuments';
import { getSettlement } from '../lib/domain/invoice';
import { selectBill } from './billing';
import { selectReceipt } from './payments';

/**
 * @typedef {'invoice' | 'payment' | 'creditNote'} DocumentEntity
 */

/** Older records wait until they are shared, so that a new phone does not render years of them. */
const UPLOAD_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;

/** The permission that uploading each entity's PDF needs. */
export const UPLOAD_PERMISSIONS = {
  payment: 'payment.write',
  invoice: 'invoice.issue',
  creditNote: 'invoice.issue',
};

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
