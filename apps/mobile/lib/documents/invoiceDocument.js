import { calculatePaidPaise } from '../domain/balance';
import { getIndianDate } from '../domain/dates';
import { formatRupees } from '../domain/money';
import { formatPaymentMode, sortPayments } from '../domain/payments';
import {
  buildRecipientColumn,
  formatEvent,
  listBalanceRows,
  listTotalRows,
  renderAmountInWords,
  renderClosing,
  renderLineTable,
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

function renderPayments(payments) {
  const lines = sortPayments(payments)
    .map((payment) => ({ payment, paidPaise: calculatePaidPaise([payment]) }))
    .filter(({ paidPaise }) => paidPaise !== 0)
    .map(({ payment, paidPaise }) => {
      const details = [
        formatDocumentDate(payment.paidOn),
        formatPaymentMode(translateToEnglish, payment),
        payment.receiptNo,
      ];
      const text = payment.isOpening ? 'Earlier advance' : details.filter(Boolean).join(' · ');
      return html`<p class="small"><b>${formatRupees(paidPaise)}</b> · ${text}</p>`;
    });
  return lines.length > 0 && renderSection('Payments received', lines);
}

function renderSupply({ events, supplier, placeOfSupply }) {
  const taxDetails = [
    ['Place of supply:', formatDocumentState(placeOfSupply)],
    ['Reverse charge:', 'No'],
  ];
  return html`
    ${events.map((event) => html`<p>${formatEvent(event)}</p>`)}
    ${supplier.chargesGst && renderDetails(taxDetails)}
  `;
}

function renderAmounts(invoice, settlement) {
  const totalRows = listTotalRows(invoice, invoice.supplier);
  const words = renderAmountInWords(invoice.grandTotal);
  if (!settlement) return renderSummary(totalRows, words);

  const { balance, payments } = settlement;
  const upiRequest = { amountPaise: balance.balancePaise, note: invoice.number };
  return renderSummary(
    [...totalRows, ...listBalanceRows(balance, invoice.grandTotal)],
    [words, renderPayments(payments), renderUpiRequest(invoice.supplier, upiRequest)],
  );
}

/**
 * Builds the PDF source of an invoice.
 * @param {Schemas['Invoice']} invoice
 * @param {{ balance: import('../domain/balance').Balance, payments: Schemas['Payment'][] } | null} settlement
 *   What is paid against it; null for an invoice that no longer decides the balance.
 * @returns {import('./layout').PrintableDocument}
 */
export function buildInvoiceDocument(invoice, settlement) {
  const { supplier, number } = invoice;
  const title = supplier.chargesGst ? 'Tax invoice' : 'Invoice';
  const page = renderPage({
    title,
    supplier,
    details: [
      ['No.', number],
      ['Date', formatDocumentDate(getIndianDate(invoice.issuedAt))],
    ],
    caption: 'Original for recipient',
    footer: `${title} ${number}`,
    notice: invoice.status === 'void' && `Void: ${invoice.voidReason}`,
    body: [
      renderPanel([
        buildRecipientColumn('Billed to', invoice.recipient),
        { heading: 'Event', content: renderSupply(invoice) },
      ]),
      renderLineTable(invoice, supplier),
      renderAmounts(invoice, settlement),
      renderClosing(supplier),
    ],
  });
  return { html: page, fileName: buildFileName('Invoice', number) };
}
