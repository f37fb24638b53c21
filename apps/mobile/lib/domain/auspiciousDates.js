import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import bundledDates from '../../assets/auspicious-dates.json';

/**
 * @typedef {import('../api/schema').components['schemas']['AuspiciousDate']} AuspiciousDate
 * @typedef {object} BundledDate
 * @property {string} date
 * @property {string} name The English name.
 * @property {'muhurtam' | 'festival'} kind
 * @property {string} region
 * @property {string} key The name's key in the `festivals` catalogue.
 * @property {boolean} [isExpected] The date depends on the moon's sighting.
 */

const ALL_INDIA = 'IN';
const bundledDatesByDate = groupBy(bundledDates, 'date');

/**
 * Lists a date's wedding muhurat and festivals, the muhurat first.
 * @param {string} date
 * @param {object} [options]
 * @param {string} [options.region] Adds the festivals of a state, such as `IN-MH`.
 * @param {AuspiciousDate[]} [options.overrides] The account's records. One with `isHidden` removes
 *   the bundled record of the same `date`, `kind` and `name`; any other is added.
 * @returns {(BundledDate | AuspiciousDate)[]}
 */
export function listAuspiciousDates(date, { region = ALL_INDIA, overrides = [] } = {}) {
  const dateOverrides = overrides.filter((override) => override.date === date);
  const isHidden = ({ kind, name }) =>
    dateOverrides.some(
      (override) => override.isHidden && override.kind === kind && override.name === name,
    );
  const records = [
    ...(bundledDatesByDate[date] ?? []).filter((record) => !isHidden(record)),
    ...dateOverrides.filter((override) => !override.isHidden),
  ].filter((record) => record.region === ALL_INDIA || record.region === region);
  return sortBy(records, (record) => record.kind !== 'muhurtam');
}

/** Returns whether `date` has a wedding muhurat. `options` are those of `listAuspiciousDates`. */
export function isMuhuratDate(date, options) {
  return listAuspiciousDates(date, options).some((record) => record.kind === 'muhurtam');
}
