/** An import needs what it would take to enter the same bookings and advances by hand. */
export const IMPORT_PERMISSIONS = ['booking.write', 'booking.confirm', 'payment.write'];

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const REQUIRED_IMPORT_FIELDS = ['date', 'customerName', 'phone'];
export const REPEATABLE_IMPORT_FIELDS = ['ignore', 'advance', 'note'];
export const IMPORT_ROW_STATUSES = ['invalid', 'clashing', 'ready', 'duplicate'];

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
