/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** An import needs what it would take to enter the same bookings and advances by hand. */
export const IMPORT_PERMISSIONS = ['booking.write', 'booking.confirm', 'payment.write'];

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const IMPORT_ROW_STATUSES = ['invalid', 'clashing', 'ready', 'duplicate'];

const REQUIRED_FIELDS = ['date', 'customerName', 'phone'];
const REPEATABLE_FIELDS = ['ignore', 'advance', 'note'];
const MIN_BATCH_SIZE = 200;
const MAX_BATCH_COUNT = 10;

/**
 * Each batch uploads the whole file again, so a long import takes larger batches, not more of them.
 * @param {number} readyCount
 * @returns {number} The rows to import in one request.
 */
export function getImportBatchSize(readyCount) {
  return Math.max(MIN_BATCH_SIZE, Math.ceil(readyCount / MAX_BATCH_COUNT));
}

/**
 * @param {Schemas['ImportColumn'][]} columns
 * @returns {Schemas['ImportField'][]} The required fields that the first worksheet has no column for.
 */
export function listMissingFields(columns) {
  const fields = columns.filter(({ sheetName }) => !sheetName).map(({ field }) => field);
  return REQUIRED_FIELDS.filter((field) => !fields.includes(field));
}

/**
 * Gives `field` to one column. Several columns may hold advances or notes; any other field leaves its
 * previous column in the same worksheet.
 * @param {Schemas['ImportColumn'][]} columns
 * @param {number} columnIndex
 * @param {Schemas['ImportField']} field
 * @returns {Schemas['ImportColumn'][]}
 */
export function assignColumnField(columns, columnIndex, field) {
  const { sheetName } = columns[columnIndex];
  const isExclusive = !REPEATABLE_FIELDS.includes(field);
  return columns.map((column, index) => {
    if (index === columnIndex) return { ...column, field };
    const isReplaced = isExclusive && column.field === field && column.sheetName === sheetName;
    return isReplaced ? { ...column, field: 'ignore' } : column;
  });
}

/**
 * @param {Schemas['ImportColumn']} column
 * @returns {boolean} Whether the column holds values that the import leaves out.
 */
export function isColumnUnused({ field, sample }) {
  return field === 'ignore' && Boolean(sample);
}
