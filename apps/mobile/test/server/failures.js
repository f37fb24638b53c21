const STATUSES_BY_CODE = {
  unauthenticated: 401,
  forbidden: 403,
  code_invalid: 401,
  code_expired: 401,
  link_invalid: 401,
  invalid_field: 422,
  invoice_empty: 422,
  slot_overlap: 422,
  not_found: 422,
};
const CONFLICT_STATUS = 409;

/** A refusal, which the server sends as an error body. */
export class Failure extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.status = STATUSES_BY_CODE[code] ?? CONFLICT_STATUS;
    this.body = { code, message, ...details };
  }
}

/** Throws a `Failure` unless `condition` holds. */
export function ensure(condition, code, message, details) {
  if (!condition) throw new Failure(code, message, details);
}
