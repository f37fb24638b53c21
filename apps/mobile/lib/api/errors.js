import { getSchema } from '../domain/limits';

/** The server's error codes, and those of failures on the phone. */
export const ERROR_CODES = [
  ...getSchema('ErrorCode').enum,
  'offline',
  'timeout',
  'storage_full',
  'storage_unreadable',
  'mutation_resent',
];

/** A failure that the app can explain to the user by its `code`. */
export class AppError extends Error {
  /**
   * @param {string} code One of `ERROR_CODES`.
   * @param {string} message Technical English, for the log.
   * @param {{ status?: number, field?: string, conflictingId?: string,
   *   retryAfterSeconds?: number, cause?: unknown }} [details]
   */
  constructor(code, message, details) {
    super(message);
    Object.assign(this, details, { name: 'AppError', code });
  }
}

/** Returns the catalogue key of the text for a thrown value or a mutation's rejection. */
export function getErrorKey(error) {
  return `errors.${ERROR_CODES.includes(error?.code) ? error.code : 'internal'}`;
}

/** Reports whether `error` means that the server could not be reached. */
export function isConnectionError(error) {
  return error?.code === 'offline' || error?.code === 'timeout';
}
