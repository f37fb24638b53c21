import { create as createQrCode } from 'qrcode';

import { formatAmountInWords } from '../domain/amountInWords';
import { groupLinesByEvent } from '../domain/invoice';
import { formatAmount, formatRupees } from '../domain/money';
import * as summaryRows from '../domain/summaryRows';
import { buildUpiLink } from '../domain/upi';
import { html } from './html';
import {
  formatDocumentDate,
  renderContactDetails,
  renderSection,
  renderTable,
  translateToEnglish,
} from './layout';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {import('./layout').Markup} Markup
 * @typedef {import('../domain/summaryRows').SummaryRow} SummaryRow
 */

const WITH_PAISE = { showPaise: true };
const QR_MARGIN_MODULES = 4;

/**
 * Builds the panel column that names the customer.
 * @param {string} heading
 * @param {Partial<Schemas['Recipient']>} recipient
 * @returns {{ heading: string, content: Markup }}
 */
export function buildRecipientColumn(heading, recipient) {
  return {
    heading,
    content: html`<p><b>${recipient.name}</b></p>
      ${renderContactDetails(recipient)}`,
  };
}

/**
 * Formats a function as in "Wedding · 21 Feb 2027 · Lotus Hall".
 * @param {Schemas['InvoicedEvent']} event
 * @returns {string}
 */
export function formatEvent({ eventType, date, venueName }) {
  return `${eventType} · ${formatDocumentDate(date)} · ${venueName}`;
}

/**
 * Renders calculated lines, under a heading for each function when there are several.
 * @param {{ lines: Schemas['InvoiceLine'][], discountPaise: number, events?: Schemas['InvoicedEvent'][] }} bill
 * @param {Schemas['Supplier']} supplier
 * @returns {Markup}
 */
export function renderLineTable({ lines, discountPaise, events = [] }, { chargesGst }) {
  const buildAmountColumn = (heading, field) => ({
    heading,
    isNumber: true,
    getCell: (line) => formatAmount(line[field], WITH_PAISE),
  });
  const columns = [
    { heading: 'Description', getCell: (line) => line.description },
    chargesGst && { heading: 'SAC', isNumber: true, getCell: (line) => line.hsnSac },
    { heading: 'Qty', isNumber: true, getCell: (line) => line.qty },
    buildAmountColumn('Rate (₹)', 'unitPaise'),
    buildAmountColumn('Amount (₹)', 'grossPaise'),
    discountPaise > 0 && buildAmountColumn('Discount (₹)', 'discountPaise'),
    discountPaise > 0 && chargesGst && buildAmountColumn('Taxable (₹)', 'taxablePaise'),
    chargesGst && { heading: 'GST', isNumber: true, getCell: (line) => `${line.gstRatePct}%` },
  ].filter(Boolean);
  const buildRow = (line) => columns.map(({ getCell }) => getCell(line));
  if (events.length <= 1) return renderTable(columns, lines.map(buildRow));
  const rows = groupLinesByEvent({ events, lines }).flatMap((group) => [
    { heading: formatEvent(group.event) },
    ...group.lines.map(buildRow),
  ]);
  return renderTable(columns, rows);
}

/**
 * Lists the rows from the subtotal down to the total, in English.
 * @param {ReturnType<typeof import('../domain/tax').calculateInvoiceTotals>} totals
 * @param {Schemas['Supplier']} supplier
 * @returns {SummaryRow[]}
 */
export function listTotalRows(totals, supplier) {
  return summaryRows.listTotalRows(translateToEnglish, totals, supplier);
}

/**
 * Lists the rows that lead from the total to the balance, in English.
 * @param {import('../domain/balance').Balance} balance
 * @param {number} [shownTotalPaise]
 * @returns {SummaryRow[]}
 */
export function listBalanceRows(balance, shownTotalPaise) {
  return summaryRows.listBalanceRows(translateToEnglish, balance, shownTotalPaise);
}

/**
 * Renders `aside` beside a column of amounts.
 * @param {SummaryRow[]} rows
 * @param {unknown} [aside]
 * @returns {Markup}
 */
export function renderSummary(rows, aside) {
  const renderRow = ({ label, amountPaise, emphasis }) =>
    html`<tr class="${emphasis}">
      <td>${label}</td>
      <td class="number">${formatRupees(amountPaise, WITH_PAISE)}</td>
    </tr>`;
  return html`<section class="columns">
    <div>${aside}</div>
    <div>
      <table class="summary">
        ${rows.map(renderRow)}
      </table>
    </div>
  </section>`;
}

/**
 * Renders an amount in words under its heading.
 * @param {number} amountPaise
 * @returns {Markup}
 */
export function renderAmountInWords(amountPaise) {
  return renderSection('Amount in words', html`<p><b>${formatAmountInWords(amountPaise)}</b></p>`);
}

function renderQrCode(text) {
  const { size, data } = createQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * QR_MARGIN_MODULES;
  const viewBox = [-QR_MARGIN_MODULES, -QR_MARGIN_MODULES, side, side].join(' ');
  return html`<svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${squares}" /></svg>`;
}

/**
 * Renders the UPI id as text beside its QR code, or nothing without an id or when nothing is due.
 * @param {Schemas['Supplier']} supplier
 * @param {{ amountPaise?: number, note: string }} request Without `amountPaise`, the payer types one.
 * @returns {Markup | null}
 */
export function renderUpiRequest({ upiId, name }, { amountPaise, note }) {
  if (!upiId || amountPaise <= 0) return null;
  return html`<section class="upi">
    ${renderQrCode(buildUpiLink({ upiId, payeeName: name, amountPaise, note }))}
    <div>
      <h3>Pay by UPI</h3>
      <p><b>${upiId}</b></p>
      <p class="muted">Scan to pay ${amountPaise && formatRupees(amountPaise)}</p>
    </div>
  </section>`;
}

/**
 * Renders the terms, if any, and the signatory line.
 * @param {Schemas['Supplier']} supplier
 * @param {string} [terms] Replaces the venue's terms.
 * @returns {Markup}
 */
export function renderClosing(supplier, terms = supplier.termsAndConditions) {
  return html`
    ${terms && renderSection('Terms and conditions', html`<p class="small multiline">${terms}</p>`)}
    <section class="signatory">
      <p>For <b>${supplier.legalName}</b></p>
      <p class="muted small">Authorised signatory</p>
    </section>
  `;
}
