// A booking's slots and package suggest line items. A line follows its suggestion until the user
// changes it, and is recognised by its kind and description.
import { getSlotRatePaise } from './slots';
import { getTaxDefault } from './taxDefaults';

/** @typedef {import('../api/schema').components['schemas']} Schemas */
/** @typedef {Partial<Schemas['LineItem']>} Line */

/** The text before the slot's label in the description of its hall line. */
export const HALL_LINE_PREFIX = 'Hall rental, ';

/** Reports whether two lines stand for the same charge. */
export const isSameLine = (first, second) =>
  first.kind === second.kind && first.description === second.description;

const isHallLine = (line) => line.kind === 'hall';

/**
 * Builds the rental line of one slot. Its description is English, as tax documents are.
 * @param {Schemas['Slot']} slot
 * @param {{ venue: Schemas['Venue'], date: string, isMuhurat: boolean }} context
 * @returns {Line}
 */
export function buildHallLine(slot, { venue, date, isMuhurat }) {
  return {
    kind: 'hall',
    description: `${HALL_LINE_PREFIX}${slot.label}`.slice(0, 200),
    qty: 1,
    unitPaise: getSlotRatePaise(slot, date, isMuhurat),
    ...getTaxDefault('hall', { venue }),
  };
}

/** Joins the slots' lines and a package's lines. A package that includes the hall replaces them. */
export function combineSuggestedLines(hallLines, packageLines) {
  return packageLines.some(isHallLine) ? packageLines : [...hallLines, ...packageLines];
}

function followSuggestion(line, previous, next) {
  return {
    ...line,
    qty: line.qty === previous.qty ? next.qty : line.qty,
    unitPaise: line.unitPaise === previous.unitPaise ? next.unitPaise : line.unitPaise,
  };
}

/**
 * Updates `lines` for a change of slots, date, guests or package. It keeps what the user typed,
 * and never adds a second charge for the hall or for ordered food.
 * @param {Line[]} lines
 * @param {Line[]} previousSuggestions
 * @param {Line[]} nextSuggestions
 * @returns {Line[]}
 */
export function applySuggestedLines(lines, previousSuggestions, nextSuggestions) {
  const findIn = (candidates, line) => candidates.find((other) => isSameLine(other, line));
  const keptLines = lines.flatMap((line) => {
    const previous = !line.sourceId && findIn(previousSuggestions, line);
    if (!previous) return [line];
    const next = findIn(nextSuggestions, line);
    return next ? [followSuggestion(line, previous, next)] : [];
  });

  const hallLines = lines.filter(isHallLine);
  const hasAgreedHallPrice =
    hallLines.length > 0 && !hallLines.some((line) => findIn(previousSuggestions, line));
  // Beside a package's food, an order's line is an extra, and another package's food may follow.
  const foodLines = lines.filter(({ kind }) => kind === 'food');
  const hasOrderedFood = foodLines.length > 0 && foodLines.every(({ sourceId }) => sourceId);
  const addedLines = nextSuggestions.filter(
    (line) =>
      !findIn(previousSuggestions, line) &&
      !findIn(keptLines, line) &&
      !(isHallLine(line) && hasAgreedHallPrice) &&
      !(line.kind === 'food' && hasOrderedFood),
  );
  return [...keptLines, ...addedLines];
}
