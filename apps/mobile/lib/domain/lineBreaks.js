export const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Removes every line break opportunity from a short text, such as "180 guests" or "6 pm – 1 am". */
export function preventWrap(text) {
  return text.replace(/ /g, NO_BREAK_SPACE).replace(/–/g, `–${WORD_JOINER}`);
}
