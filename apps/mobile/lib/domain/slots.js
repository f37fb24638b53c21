import sortBy from 'lodash/sortBy';

import { getMinuteOfDay, isWeekend } from './dates';

/** @typedef {import('../api/schema').components['schemas']['Slot']} Slot */

const DAY_MINUTES = 24 * 60;

/** Reports whether a slot ends on the day after it starts. */
export function isOvernightSlot({ start, end }) {
  return end <= start;
}

function getMinuteRange(slot) {
  const endOffset = isOvernightSlot(slot) ? DAY_MINUTES : 0;
  return [getMinuteOfDay(slot.start), getMinuteOfDay(slot.end) + endOffset];
}

/** Reports whether two daily slots share any time, around the clock. Touching ends do not. */
export function areSlotsOverlapping(firstSlot, secondSlot) {
  const [firstStart, firstEnd] = getMinuteRange(firstSlot);
  const [secondStart, secondEnd] = getMinuteRange(secondSlot);
  return [-DAY_MINUTES, 0, DAY_MINUTES].some(
    (offset) => firstStart < secondEnd + offset && secondStart + offset < firstEnd,
  );
}

/** Returns the first of `slots` that overlaps `slot`, ignoring itself and archived slots. */
export function findOverlappingSlot(slot, slots) {
  return slots.find(
    (other) =>
      other !== slot &&
      (!slot.id || other.id !== slot.id) &&
      !other.archived &&
      areSlotsOverlapping(slot, other),
  );
}

/** Returns a copy of `slots` ordered by start time. */
export function sortSlots(slots) {
  return sortBy(slots, 'start');
}

/** Returns the start of the earliest and the end of the latest of `slots`, which is not empty. */
export function getSlotSpan(slots) {
  const sortedSlots = sortSlots(slots);
  return { start: sortedSlots[0].start, end: sortedSlots[sortedSlots.length - 1].end };
}

/**
 * Returns a slot's price on `date`: the higher of the peak rates that apply, or else the base rate.
 * @param {Slot} slot
 * @param {string} date
 * @param {boolean} isMuhurat Whether `date` is a wedding muhurat.
 * @returns {number | undefined} Paise; undefined for a member who may not see prices.
 */
export function getSlotRatePaise(slot, date, isMuhurat) {
  const muhuratRatePaise = (isMuhurat && slot.muhuratRatePaise) || 0;
  const weekendRatePaise = (slot.weekendRatePaise && isWeekend(date) && slot.weekendRatePaise) || 0;
  return Math.max(muhuratRatePaise, weekendRatePaise) || slot.baseRatePaise;
}

/** Returns the icon name for the part of the day in which a slot starts. */
export function getSlotIcon({ start }) {
  return start >= '04:00' && start < '16:00' ? 'white-balance-sunny' : 'weather-night';
}
