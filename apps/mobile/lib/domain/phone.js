const PHONE_PATTERN = /^(?:0091|091|91|0)?(\d{10})$/;

/**
 * Returns the 10 digits of a typed or pasted number, without its `+91` or `0` prefix.
 * @param {string} text For example `+91 90000-00001`.
 * @returns {string | null} Null unless `text` holds exactly one Indian number.
 */
export function parsePhone(text) {
  return PHONE_PATTERN.exec(text.replace(/\D/g, ''))?.[1] ?? null;
}

/** Formats 10 digits as "90000 00001". */
export function formatPhone(phone) {
  return `${phone.slice(0, 5)} ${phone.slice(5)}`;
}
