import { formatDate } from '../domain/dateFormat';
import { formatPhone } from '../domain/phone';
import { getState } from '../domain/states';
import { i18n } from '../i18n';
import { html } from './html';
import { STYLES } from './styles';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {ReturnType<typeof html>} Markup
 * @typedef {{ html: string, fileName: string }} PrintableDocument
 */

const MAX_FILE_NAME_LENGTH = 60;
const MAX_REGULAR_COLUMN_COUNT = 6;

/** The `t` of tax documents, which are in English whatever the app's language. */
export const translateToEnglish = i18n.getFixedT('en');

/**
 * Formats a `YYYY-MM-DD` date in English, as in "21 Feb 2027".
 * @param {string} date
 * @returns {string}
 */
export function formatDocumentDate(date) {
  return formatDate(translateToEnglish, date);
}

/**
 * Formats a state in English, as in "Maharashtra (27)".
 * @param {string} stateCode
 * @returns {string}
 */
export function formatDocumentState(stateCode) {
  return `${getState(stateCode).name} (${stateCode})`;
}

/**
 * Joins `parts` into the name of a PDF that every file system accepts.
 * @param {...string} parts
 * @returns {string}
 */
export function buildFileName(...parts) {
  const name = parts.join(' ').replace(/[\s\\/:*?"<>|%#.]+/g, '-');
  return `${[...name].slice(0, MAX_FILE_NAME_LENGTH).join('')}.pdf`;
}

/**
 * Renders a supplier's or recipient's address, phone number and GSTIN, where present.
 * @param {Partial<Schemas['Recipient']>} party
 * @returns {Markup}
 */
export function renderContactDetails({ address, phone, gstin }) {
  return html`
    <p class="muted multiline">${address}</p>
    ${phone && html`<p class="muted">+91 ${formatPhone(phone)}</p>`}
    ${gstin && html`<p>GSTIN <b>${gstin}</b></p>`}
  `;
}

/**
 * Renders "label value" lines, leaving out those without a value.
 * @param {[string, unknown][]} details
 * @returns {Markup[]}
 */
export function renderDetails(details) {
  return details
    .filter(([, value]) => value)
    .map(([label, value]) => html`<p><span class="muted">${label}</span> <b>${value}</b></p>`);
}

/**
 * Renders a complete A4 document under the venue's letterhead.
 * @param {object} page
 * @param {string} page.title
 * @param {Partial<Schemas['Supplier']>} page.supplier Only `name` is required.
 * @param {[string, unknown][]} [page.details] Shown under the title, such as the number and date.
 * @param {string} [page.caption] Small print under the details.
 * @param {string} [page.footer] Repeated on every page, so that a loose page can be identified.
 * @param {string | false} [page.notice] Highlighted above the body.
 * @param {unknown} page.body
 * @param {string} [page.language]
 * @returns {string}
 */
export function renderPage({
  title,
  supplier,
  details = [],
  caption,
  footer = '',
  notice,
  body,
  language = 'en',
}) {
  const { name, legalName = name } = supplier;
  return String(
    html`<!doctype html>
      <html lang="${language}" style="--footer: ${JSON.stringify(footer)}">
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${STYLES}
        </head>
        <body>
          <header>
            <div>
              <h1>${name}</h1>
              ${legalName !== name && html`<p><b>${legalName}</b></p>`}
              ${renderContactDetails(supplier)}
            </div>
            <div>
              <h2>${title}</h2>
              ${renderDetails(details)}
              <p class="muted small">${caption}</p>
            </div>
          </header>
          ${notice && renderNotice(notice)} ${body}
        </body>
      </html>`,
  );
}

/**
 * Renders highlighted text, keeping its line breaks.
 * @param {string} text
 * @returns {Markup}
 */
export function renderNotice(text) {
  return html`<section class="notice multiline">${text}</section>`;
}

/**
 * Renders `content` under a small heading.
 * @param {string} heading
 * @param {unknown} content
 * @returns {Markup}
 */
export function renderSection(heading, content) {
  return html`<section>
    <h3>${heading}</h3>
    ${content}
  </section>`;
}

/**
 * Renders a shaded panel of equal columns.
 * @param {{ heading: string, content: unknown }[]} columns
 * @returns {Markup}
 */
export function renderPanel(columns) {
  return html`<section class="panel columns">
    ${columns.map(
      ({ heading, content }) =>
        html`<div>
          <h3>${heading}</h3>
          ${content}
        </div>`,
    )}
  </section>`;
}

/**
 * Renders a table whose headings repeat on each page.
 * @param {{ heading: string, isNumber?: boolean }[]} columns A number is right-aligned on one line.
 * @param {(unknown[] | { heading: string })[]} rows Cells, or a heading that spans the table.
 * @returns {Markup}
 */
export function renderTable(columns, rows) {
  const classNames = columns.map(({ isNumber }) => isNumber && 'number');
  const renderRow = (row) =>
    Array.isArray(row)
      ? html`<tr>
          ${row.map((cell, index) => html`<td class="${classNames[index]}">${cell}</td>`)}
        </tr>`
      : html`<tr class="group">
          <th colspan="${columns.length}">${row.heading}</th>
        </tr>`;
  return html`<section>
    <table class="${columns.length > MAX_REGULAR_COLUMN_COUNT && 'dense'}">
      <thead>
        <tr>
          ${columns.map(({ heading }, index) => html`<th class="${classNames[index]}">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
  </section>`;
}
