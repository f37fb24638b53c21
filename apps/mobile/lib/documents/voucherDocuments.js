import { getIndianDate } from '../domain/dates';
import { formatRupees } from '../domain/money';
import { formatPaymentMode, isRefundKind } from '../domain/payments';
import { listTaxRows } from '../domain/summaryRows';
import { getInclusivePaise, sumTaxes } from '../domain/tax';
import {
  buildRecipientColumn,
  formatEvent,
  renderAmountInWords,
  renderClosing,
  renderSummary,
  renderUpiRequest,
} from './billParts';
import { html } from './html';
import {
  buildFileName,
  formatDocumentDate,
  formatDocumentState,
  renderDetails,
  renderPage,
  renderPanel,
  renderSection,
  translateToEnglish,
} from './layout';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const PAYMENT_TITLES = {
  payment: 'Receipt',
  refund: 'Refund voucher',
  deposit: 'Deposit receipt',
  deposit_refund: 'Deposit refund',
  deposit_applied: 'Receipt',
};
const PAYMENT_PURPOSES = {
  payment: 'Payment towards',
  refund: 'Refund for',
  deposit: 'Refundable security deposit for',
  deposit_refund: 'Security deposit returned for',
  deposit_applied: 'Security deposit applied to',
};

function renderVoucherBody({
  supplier,
  recipientColumn,
  purposeColumn,
  details,
  amountPaise,
  taxes,
  placeOfSupply,
  upiRequest,
}) {
  const isTaxed = taxes.length > 0;
  const untaxedPaise = amountPaise - getInclusivePaise(sumTaxes(taxes));
  const taxRows = isTaxed
    ? [
        { label: 'Taxable value', amountPaise: sumTaxes(taxes).taxablePaise },
        ...listTaxRows(taxes, supplier.stateCode),
        ...(untaxedPaise > 0 ? [{ label: 'Amount without tax', amountPaise: untaxedPaise }] : []),
      ]
    : [];
  const taxDetails = isTaxed
    ? [
        ['Place of supply:', formatDocumentState(placeOfSupply)],
        ['Reverse charge:', 'No'],
      ]
    : [];
  return [
    renderPanel([recipientColumn, purposeColumn]),
    renderSection(
      'Amount',
      html`<p class="large">${formatRupees(amountPaise, { showPaise: true })}</p>`,
    ),
    renderSummary(
      [...taxRows, { label: 'Total', amountPaise, emphasis: 'total' }],
      [
        renderAmountInWords(amountPaise),
        renderSection('Details', renderDetails([...details, ...taxDetails])),
        upiRequest,
      ],
    ),
    renderClosing(supplier),
  ];
}

function formatDatedNumber(number, date) {
  return `${number} dated ${formatDocumentDate(date)}`;
}

function getPaymentNotice({ voidedAt, voidReason, receiptNo }) {
  if (voidedAt) return `Void: ${voidReason}`;
  return !receiptNo && 'Provisional. The numbered copy will follow.';
}

/**
 * Builds the PDF source of a receipt or refund voucher.
 * @param {object} voucher
 * @param {Schemas['Payment']} voucher.payment With its `taxes` and `placeOfSupply`.
 * @param {Schemas['Supplier']} voucher.supplier
 * @param {Schemas['Recipient']} voucher.recipient
 * @param {Schemas['InvoicedEvent']} voucher.event
 * @param {Schemas['Payment'][]} voucher.refundedReceipts Empty unless `payment` is a refund.
 * @returns {import('./layout').PrintableDocument}
 */
export function buildReceiptDocument({ payment, supplier, recipient, event, refundedReceipts }) {
  const { kind, receiptNo, paidOn } = payment;
  const title = PAYMENT_TITLES[kind];
  const receiptDetails = refundedReceipts
    .filter((receipt) => receipt.receiptNo)
    .map((receipt) => ['Against receipt:', formatDatedNumber(receipt.receiptNo, receipt.paidOn)]);
  const page = renderPage({
    title,
    supplier,
    details: [
      ['No.', receiptNo],
      ['Date', formatDocumentDate(paidOn)],
    ],
    notice: getPaymentNotice(payment),
    body: renderVoucherBody({
      ...payment,
      supplier,
      recipientColumn: buildRecipientColumn(
        isRefundKind(kind) ? 'Paid to' : 'Received from',
        recipient,
      ),
      purposeColumn: { heading: PAYMENT_PURPOSES[kind], content: formatEvent(event) },
      details: [
        ['Mode:', formatPaymentMode(translateToEnglish, payment)],
        ['Reference:', payment.reference],
        ...receiptDetails,
      ],
      // A receipt is stored once, so its QR code carries no balance that could go out of date.
      upiRequest:
        kind === 'payment' &&
        !payment.voidedAt &&
        renderUpiRequest(supplier, { note: receiptNo || 'Booking' }),
    }),
  });
  return { html: page, fileName: buildFileName(title, receiptNo || paidOn) };
}

/**
 * Builds the PDF source of a credit note.
 * @param {Schemas['CreditNote']} creditNote
 * @param {Schemas['Invoice']} invoice
 * @returns {import('./layout').PrintableDocument}
 */
export function buildCreditNoteDocument(creditNote, invoice) {
  const { supplier, placeOfSupply } = invoice;
  const page = renderPage({
    title: 'Credit note',
    supplier,
    details: [
      ['No.', creditNote.number],
      ['Date', formatDocumentDate(getIndianDate(creditNote.issuedAt))],
    ],
    body: renderVoucherBody({
      ...creditNote,
      supplier,
      placeOfSupply,
      recipientColumn: buildRecipientColumn('Issued to', invoice.recipient),
      purposeColumn: {
        heading: 'Against invoice',
        content: formatDatedNumber(invoice.number, getIndianDate(invoice.issuedAt)),
      },
      details: [['Reason:', creditNote.reason]],
    }),
  });
  return { html: page, fileName: buildFileName('Credit note', creditNote.number) };
}
