import { formatRupees, groupDigits } from '../domain/money';
import {
  buildRecipientColumn,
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
  renderPage,
  renderPanel,
  renderSection,
  renderTable,
} from './layout';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {'confirmed' | 'tentative' | 'pending' | 'cancelled'} ConfirmationStatus
 * @typedef {object} Confirmation
 * @property {ConfirmationStatus} status `pending` until the server has accepted every function.
 * @property {string} today
 * @property {Partial<Schemas['Invoice']>} draft The parties, events, lines and totals.
 * @property {{ eventType: string, date: string, venueName: string, slotText: string, guests: number,
 *   status: ConfirmationStatus, holdUntil?: string }[]} functions
 * @property {number} openingPaise
 * @property {{ balance: import('../domain/balance').Balance, duePaise: number,
 *   schedule: import('../domain/instalments').ScheduledInstalment[] } | null} settlement
 *   Null for a member who may not see payments.
 */

const STATUS_TEXTS = {
  confirmed: { title: 'Booking confirmation', label: 'Confirmed' },
  tentative: {
    title: 'Tentative booking',
    label: 'Tentative',
    notice: 'This booking is tentative.',
  },
  pending: {
    title: 'Booking request',
    label: 'Requested',
    notice: 'The venue is still checking this date.',
  },
  cancelled: {
    title: 'Booking cancellation',
    label: 'Cancelled',
    notice: 'This booking is cancelled.',
  },
};
const FUNCTION_COLUMNS = [
  { heading: 'Function' },
  { heading: 'Date', isNumber: true },
  { heading: 'Venue' },
  { heading: 'Time' },
  { heading: 'Guests', isNumber: true },
  { heading: 'Status', isNumber: true },
];

function buildFunctionRow({ eventType, date, venueName, slotText, guests, status, holdUntil }) {
  const isHeld = status === 'tentative' && holdUntil;
  const statusText = isHeld
    ? `Held until ${formatDocumentDate(holdUntil)}`
    : STATUS_TEXTS[status].label;
  return [
    html`<b>${eventType}</b>`,
    formatDocumentDate(date),
    venueName,
    slotText,
    groupDigits(guests),
    statusText,
  ];
}

function renderSchedule(schedule) {
  const renderInstalment = ({ dueOn, amountPaise, outstandingPaise }) =>
    html`<p>
      <b>${formatRupees(amountPaise)}</b> by ${formatDocumentDate(dueOn)}
      ${outstandingPaise === 0 && '(paid)'}
    </p>`;
  return schedule.length > 1 && renderSection('Instalments', schedule.map(renderInstalment));
}

function listAmountRows({ draft, openingPaise }) {
  const itemRows = draft.lines.length > 0 ? listTotalRows(draft, draft.supplier).slice(0, -1) : [];
  const openingRows =
    openingPaise > 0 ? [{ label: 'Agreed amount', amountPaise: openingPaise }] : [];
  const totalRow = {
    label: 'Total',
    amountPaise: draft.grandTotal + openingPaise,
    emphasis: 'total',
  };
  return [...itemRows, ...openingRows, totalRow];
}

function renderAmounts(confirmation) {
  const { draft, openingPaise, settlement } = confirmation;
  const rows = listAmountRows(confirmation);
  const words = renderAmountInWords(draft.grandTotal + openingPaise);
  if (!settlement) return renderSummary(rows, words);
  const note = `Booking ${formatDocumentDate(confirmation.functions[0].date)}`;
  const upiRequest = { amountPaise: settlement.duePaise, note };
  return renderSummary(
    [...rows, ...listBalanceRows(settlement.balance)],
    [words, renderSchedule(settlement.schedule), renderUpiRequest(draft.supplier, upiRequest)],
  );
}

/**
 * Builds the PDF source of a booking confirmation.
 * @param {Confirmation} confirmation
 * @returns {import('./layout').PrintableDocument}
 */
export function buildConfirmationDocument(confirmation) {
  const { status, today, draft, functions } = confirmation;
  const { title, notice } = STATUS_TEXTS[status];
  const page = renderPage({
    title,
    notice,
    supplier: draft.supplier,
    details: [['Date', formatDocumentDate(today)]],
    caption: 'Not a tax invoice',
    body: [
      renderPanel([buildRecipientColumn('Customer', draft.recipient)]),
      renderTable(FUNCTION_COLUMNS, functions.map(buildFunctionRow)),
      draft.lines.length > 0 && renderLineTable(draft, draft.supplier),
      renderAmounts(confirmation),
      renderClosing(draft.supplier),
    ],
  });
  return { html: page, fileName: buildFileName(title, functions[0].date) };
}
