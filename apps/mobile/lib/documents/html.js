import escape from 'lodash/escape';

/** Markup that {@link html} has built, and does not escape again. */
class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escape(value);
}

/**
 * A template tag that escapes every value other than its own results. It joins arrays, and renders
 * null, undefined and false as nothing.
 * @param {TemplateStringsArray} strings
 * @param {...unknown} values
 * @returns {Markup}
 */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
}
