import { getSourceLineItemId } from '../lib/domain/ids';
import { buildCreate, buildDelete, buildUpdate } from '../lib/sync/changes';

/** Returns the line item generated from a catering order or room assignment, if it is billed. */
export function selectSourceLine(records, source) {
  return records
    .listBy('lineItem', 'bookingId', source.bookingId)
    .find(({ sourceId }) => sourceId === source.id);
}

/**
 * Builds the change that makes a generated line item follow its source.
 * @param {object} records
 * @param {{ id: string, bookingId: string }} source A catering order or room assignment.
 * @param {object | null} fields The line's fields, or null when the source is not billed.
 * @returns {object | null} Null when the line is already as required.
 */
export function buildSourceLineChange(records, source, fields) {
  const line = selectSourceLine(records, source);
  if (!fields) return line ? buildDelete('lineItem', line.id) : null;
  if (line) return buildUpdate('lineItem', line, fields);
  return buildCreate('lineItem', getSourceLineItemId(source.id), {
    ...fields,
    bookingId: source.bookingId,
    sourceId: source.id,
  });
}
