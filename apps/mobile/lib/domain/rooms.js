import { countDaysBetween } from './dates';
import { findPresetKey } from './presets';
import { getTaxDefault } from './taxDefaults';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {{ checkIn: string, checkOut: string }} Stay
 */

const MAX_USUAL_GAP_DAYS = 3;

export const GUEST_TYPES = ['guest', 'vip', 'host'];

/** The stored `type` of each suggested room type. */
export const ROOM_TYPES = {
  standard: 'Standard',
  deluxe: 'Deluxe',
  suite: 'Suite',
  dormitory: 'Dormitory',
};

/** Translates a suggested room type, and returns any other `type` unchanged. */
export function formatRoomType(t, type) {
  const key = findPresetKey(ROOM_TYPES, type);
  return key ? t(`rooms.inventory.types.${key}`) : type;
}

/** Returns a room's number. A member's phone does not hold the rooms of other venues. */
export function formatRoomNumber(t, room) {
  return room?.number ?? t('bookings.otherVenue');
}

/**
 * Reports whether a stay starts after, or ends before, the days around `date`.
 * @param {Stay} stay
 * @param {string} date
 * @returns {boolean}
 */
export function isStayFarFrom({ checkIn, checkOut }, date) {
  const gapDayCount = Math.max(countDaysBetween(date, checkIn), countDaysBetween(checkOut, date));
  return gapDayCount > MAX_USUAL_GAP_DAYS;
}

/**
 * @param {Stay} stay
 * @returns {number}
 */
export function countNights({ checkIn, checkOut }) {
  return countDaysBetween(checkIn, checkOut);
}

/**
 * Reports whether two stays share a night. A check-out day is free for the next guest.
 * @param {Stay} first
 * @param {Stay} second
 * @returns {boolean}
 */
export function areStaysOverlapping(first, second) {
  return first.checkIn < second.checkOut && second.checkIn < first.checkOut;
}

/**
 * Returns the columns that a stay covers in a grid of consecutive nights.
 * @param {Stay} stay It must overlap `range`.
 * @param {Stay} range The nights of the grid.
 * @returns {{ columnIndex: number, columnCount: number }}
 */
export function getStayColumns(stay, range) {
  const columnIndex = Math.max(countDaysBetween(range.checkIn, stay.checkIn), 0);
  const endIndex = Math.min(countDaysBetween(range.checkIn, stay.checkOut), countNights(range));
  return { columnIndex, columnCount: endIndex - columnIndex };
}

/**
 * Returns the fields of an assignment's line item. The description is English, like the invoice.
 * @param {{ room: Schemas['Room'], stay: Stay, unitPaise: number, venue?: Schemas['Venue'],
 *   currentLine?: Schemas['LineItem'] }} source `currentLine` keeps its tax rate unless the price
 *   changes.
 * @returns {Partial<Schemas['LineItem']>}
 */
export function buildRoomLineFields({ room, stay, unitPaise, venue, currentLine }) {
  const { gstRatePct, hsnSac } =
    currentLine?.unitPaise === unitPaise
      ? currentLine
      : getTaxDefault('room', { venue, unitPaise });
  const description = `Room ${room.number}`;
  return { kind: 'room', description, qty: countNights(stay), unitPaise, gstRatePct, hsnSac };
}
