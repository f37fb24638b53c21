import uniqBy from 'lodash/uniqBy';

export const MAX_ROOMS_PER_ENTRY = 200;
export const MAX_ROOM_NUMBER_LENGTH = 20;

// The prefix before the second number is optional: "A1-A5" and "A1-5" are the same range.
const RANGE_PATTERN = /^(\D*)(\d{1,9})\s*(?:-|–|to)\s*(?:\1)?(\d{1,9})$/i;

/**
 * Expands a list of room numbers and ranges, such as "101-110, 201, A1-A5".
 *
 * @param {string} text
 * @returns {{ numbers: string[], error?: 'empty' | 'reversedRange' | 'tooMany' | 'tooLong' }}
 */
export function parseRoomNumbers(text) {
  const numbers = [];
  for (const entry of splitEntries(text)) {
    const range = RANGE_PATTERN.exec(entry);
    if (!range) {
      if (entry) numbers.push(entry);
      continue;
    }
    const [, prefix, first, last] = range;
    if (Number(last) < Number(first)) return { numbers: [], error: 'reversedRange' };
    if (last - first >= MAX_ROOMS_PER_ENTRY) return { numbers: [], error: 'tooMany' };
    for (let number = Number(first); number <= Number(last); number += 1) {
      numbers.push(prefix + String(number).padStart(first.length, '0'));
    }
  }
  return validateRoomNumbers(uniqBy(numbers, (number) => number.toLowerCase()));
}

/** A space separates entries only between two digits, so that "Bridal suite" stays one room. */
function splitEntries(text) {
  return text
    .replace(/(\d)\s+(?=\d)/g, '$1,')
    .split(/[,;\n]/)
    .map((entry) => entry.trim());
}

function validateRoomNumbers(numbers) {
  if (numbers.length === 0) return { numbers, error: 'empty' };
  if (numbers.length > MAX_ROOMS_PER_ENTRY) return { numbers: [], error: 'tooMany' };
  if (numbers.some((number) => number.length > MAX_ROOM_NUMBER_LENGTH)) {
    return { numbers: [], error: 'tooLong' };
  }
  return { numbers };
}

/**
 * @param {{ number: string }} room
 * @returns {string} A key that orders digits by value, so that room 9 precedes room 10.
 */
export function getRoomSortKey({ number }) {
  return number.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}
