import { formatGuests } from '../domain/bookings';
import { calculateKitchenQuantities, formatCourse } from '../domain/catering';
import { formatDate, formatWeekday } from '../domain/dateFormat';
import { groupDigits } from '../domain/money';
import { html } from './html';
import {
  buildFileName,
  renderNotice,
  renderPage,
  renderPanel,
  renderSection,
  renderTable,
} from './layout';
import {
  formatEventTitle,
  formatEventVenueAndTime,
  formatPlateSplit,
  listEventSections,
  listPlateCounts,
} from './sheetContent';

/**
 * @typedef {import('./sheetContent').SheetEvent} SheetEvent
 * @typedef {{ t: Function, language: string }} Locale Sheets print in the member's language.
 */

function buildSheet({ t, language }, { title, events, body }) {
  const { date } = events[0].booking;
  const venueNames = new Set(events.map(({ venue }) => venue?.name));
  const page = renderPage({
    title,
    language,
    body,
    supplier: { name: [...venueNames].filter(Boolean).join(', ') },
    details: [[formatWeekday(t, date), formatDate(t, date)]],
  });
  const subject = events.length === 1 ? [formatEventTitle(t, events[0])] : [];
  return { html: page, fileName: buildFileName(title, date, ...subject) };
}

function renderEventHeading(t, event, summary) {
  const isTentative = event.booking.status === 'tentative';
  const isCancelled = event.booking.status === 'cancelled';
  return html`<section class="panel">
      <h2>${formatEventTitle(t, event)}</h2>
      <p>${formatEventVenueAndTime(t, event)}</p>
      <p><b>${summary}</b></p>
    </section>
    ${isTentative && renderNotice(t('sheets.tentative'))}
    ${isCancelled && renderNotice(t('sheets.cancelled'))}`;
}

function renderMeal(t, event) {
  const { preferences, kitchenNotes } = event.order;
  const notes = [preferences, kitchenNotes].filter(Boolean).join('\n');
  return [
    renderEventHeading(t, event, formatPlateSplit(t, event.order)),
    notes && renderNotice(notes),
  ];
}

function renderCourses(t, courses) {
  const columns = [
    { heading: t('sheets.dish') },
    { heading: '', isNumber: true },
    { heading: t('sheets.portionsHeading'), isNumber: true },
  ];
  const rows = courses.flatMap(({ category, dishes }) => [
    { heading: formatCourse(t, category) },
    ...dishes.map(({ menuItem, portions }) => [
      menuItem.name,
      menuItem.veg ? t('menu.veg') : t('menu.nonVeg'),
      html`<b>${groupDigits(portions)}</b>`,
    ]),
  ]);
  return rows.length > 0 && renderTable(columns, rows);
}

/**
 * Builds the PDF source of a kitchen sheet.
 * @param {Locale} locale
 * @param {SheetEvent[]} events The functions of one date, each with a catering order.
 * @returns {import('./layout').PrintableDocument}
 */
export function buildKitchenSheetDocument(locale, events) {
  const { t } = locale;
  const quantities = calculateKitchenQuantities(events);
  const counts = listPlateCounts(t, quantities).map(({ label, value }) => ({
    heading: label,
    content: html`<p class="large">${value}</p>`,
  }));
  return buildSheet(locale, {
    events,
    title: t('sheets.kitchenTitle'),
    body: [
      events.map((event) => renderMeal(t, event)),
      renderPanel(counts),
      renderCourses(t, quantities.courses),
    ],
  });
}

function renderEventSection({ heading, rows }) {
  const renderRow = ({ label, value }) =>
    html`<tr>
      <td class="multiline">${label}</td>
      <td class="number">${value}</td>
    </tr>`;
  return renderSection(
    heading,
    html`<table>
      ${rows.map(renderRow)}
    </table>`,
  );
}

/**
 * Builds the PDF source of an event sheet.
 * @param {Locale} locale
 * @param {SheetEvent[]} events The functions of one date.
 * @returns {import('./layout').PrintableDocument}
 */
export function buildEventSheetDocument(locale, events) {
  const { t } = locale;
  return buildSheet(locale, {
    events,
    title: t('sheets.eventTitle'),
    body: events.map((event) => [
      renderEventHeading(t, event, formatGuests(t, event.booking.guests)),
      listEventSections(t, event).map(renderEventSection),
    ]),
  });
}
