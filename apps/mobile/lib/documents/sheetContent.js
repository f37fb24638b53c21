// The text of the kitchen and event sheets, which the screens and the PDFs both show. No sheet
// reads a price or a contact detail.
import { formatBookingTitle } from '../domain/bookings';
import { formatDateRange, formatTimeRange } from '../domain/dateFormat';
import { preventWrap } from '../domain/lineBreaks';
import { formatLineDescription } from '../domain/lineDescriptions';
import { groupDigits } from '../domain/money';
import { formatRoomNumber } from '../domain/rooms';

/**
 * @typedef {import('../../store/sheets').SheetEvent} SheetEvent
 * @typedef {{ heading: string, rows: { label: string, value?: string }[] }} SheetSection
 */

/** Names a function, as in "Kulkarni wedding". */
export function formatEventTitle(t, { booking, customer }) {
  return formatBookingTitle(t, booking, customer);
}

/** Says where and when a function is, as in "Lotus Hall · Evening · 6 pm – 1 am". */
export function formatEventVenueAndTime(t, { venue, slots, span }) {
  return [
    venue?.name,
    slots.map(({ label }) => label).join(', '),
    span && preventWrap(formatTimeRange(t, span.start, span.end)),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Formats an order's split, as in "450 plates · 380 veg, 70 non-veg". */
export function formatPlateSplit(t, { plates, vegPlates, actualPlates, items }) {
  // Close event creates such an order only to hold the count, so its split means nothing.
  if (actualPlates && items.length === 0 && plates === vegPlates) {
    return t('catering.platesServed', { count: actualPlates, plates: groupDigits(actualPlates) });
  }
  const total = { count: plates, plates: groupDigits(plates) };
  if (plates === vegPlates) return t('catering.platesAllVeg', total);
  return t('catering.platesSplit', {
    ...total,
    veg: groupDigits(vegPlates),
    nonVeg: groupDigits(plates - vegPlates),
  });
}

/**
 * Lists the plate counts at the top of a kitchen sheet.
 * @param {Function} t
 * @param {{ plates: number, vegPlates: number, nonVegPlates: number }} quantities
 * @returns {{ key: string, label: string, value: string }[]}
 */
export function listPlateCounts(t, quantities) {
  return ['plates', 'vegPlates', 'nonVegPlates'].map((key) => ({
    key,
    label: t(`sheets.counts.${key}`),
    value: groupDigits(quantities[key]),
  }));
}

function listFoodRows(t, { order, dishes }) {
  if (!order) return [];
  const dishNames = dishes.map(({ menuItem }) => menuItem.name).join(', ');
  return [formatPlateSplit(t, order), dishNames, order.preferences, order.kitchenNotes]
    .filter(Boolean)
    .map((label) => ({ label }));
}

function buildStayRow(t, { room, assignment }) {
  const { guestName, guestType, checkIn, checkOut } = assignment;
  const typeLabel = guestType !== 'guest' && t(`rooms.guestTypes.${guestType}`);
  return {
    label: [formatRoomNumber(t, room), guestName, typeLabel].filter(Boolean).join(' · '),
    value: formatDateRange(t, checkIn, checkOut),
  };
}

/**
 * Lists the sections of a function's event sheet, leaving out empty ones.
 * @param {Function} t
 * @param {SheetEvent} event
 * @returns {SheetSection[]}
 */
export function listEventSections(t, event) {
  const { booking, services, stays } = event;
  const serviceRows = services.map(({ description, qty }) => ({
    label: formatLineDescription(t, { description }),
    value: qty === 1 ? undefined : `× ${qty}`,
  }));
  return [
    { heading: t('sheets.notes'), rows: booking.note ? [{ label: booking.note }] : [] },
    { heading: t('sheets.services'), rows: serviceRows },
    { heading: t('sheets.food'), rows: listFoodRows(t, event) },
    { heading: t('rooms.title'), rows: stays.map((stay) => buildStayRow(t, stay)) },
  ].filter(({ rows }) => rows.length > 0);
}
