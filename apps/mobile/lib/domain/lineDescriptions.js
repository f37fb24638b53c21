// Generated descriptions are stored in English, as tax documents show them, and translated on screen.
import findKey from 'lodash/findKey';

import { ORDER_LINE_DESCRIPTIONS } from './catering';
import { STANDARD_EXTRAS } from './extras';
import { HALL_LINE_PREFIX } from './suggestedLines';

const ROOM_LINE_PATTERN = /^Room (\S*\d\S*)$/;
const FIXED_DESCRIPTIONS = {
  hallRental: 'Hall rental',
  catering: ORDER_LINE_DESCRIPTIONS.standard,
  cateringOrder: ORDER_LINE_DESCRIPTIONS.acknowledged,
};

/** The description that a new item of each kind starts with. An add-on has none. */
export const KIND_DESCRIPTIONS = {
  hall: 'Hall',
  room: 'Room',
  food: 'Food',
  decoration: 'Decoration',
  sound: 'Sound',
};

const findExactKey = (descriptions, text) => findKey(descriptions, (value) => value === text);

/** Translates a generated description, and returns typed text unchanged. */
export function formatLineDescription(t, { description }) {
  if (description.startsWith(HALL_LINE_PREFIX)) {
    return t('items.descriptions.slotRental', { slot: description.slice(HALL_LINE_PREFIX.length) });
  }
  const [, number] = ROOM_LINE_PATTERN.exec(description) ?? [];
  if (number) return t('items.descriptions.room', { number });
  const fixedKey = findExactKey(FIXED_DESCRIPTIONS, description);
  if (fixedKey) return t(`items.descriptions.${fixedKey}`);
  const extraKey = findExactKey(STANDARD_EXTRAS, description);
  if (extraKey) return t(`invoices.closing.presets.${extraKey}`);
  const kind = findExactKey(KIND_DESCRIPTIONS, description);
  return kind ? t(`items.kinds.${kind}`) : description;
}

/**
 * Returns the description to store for the `text` of a form.
 * @param {Function} t
 * @param {string} text
 * @param {(string | undefined)[]} candidates Stored descriptions whose translation `text` may be.
 */
export function parseLineDescription(t, text, candidates) {
  const isTranslatedAsText = (description) =>
    description && formatLineDescription(t, { description }) === text;
  return candidates.find(isTranslatedAsText) ?? text;
}
