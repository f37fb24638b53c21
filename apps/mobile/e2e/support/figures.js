import escapeRegExp from 'lodash/escapeRegExp';

/** Finds, on the screen in front, an element that holds exactly a label followed by its value. */
export function getFigure(app, label, value) {
  const text = new RegExp(`^${escapeRegExp(label + value)}$`);
  return app
    .getText(new RegExp(`^${escapeRegExp(label)}$`))
    .locator('..')
    .filter({ hasText: text });
}
