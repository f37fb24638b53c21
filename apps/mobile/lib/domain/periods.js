import {
  addDays,
  addMonths,
  buildDate,
  getFinancialYear,
  getMonthKey,
  listMonthDates,
} from './dates';

/**
 * @typedef {'day' | 'month' | 'year'} PeriodUnit `year` is the financial year, April to March.
 * @typedef {{ unit: PeriodUnit, startDate: string, endDate: string }} Period Both dates included.
 */

export const PERIOD_UNITS = ['day', 'month', 'year'];

/**
 * @param {PeriodUnit} unit
 * @param {string} date
 * @returns {Period} The period that contains `date`.
 */
export function getPeriod(unit, date) {
  if (unit === 'day') return { unit, startDate: date, endDate: date };
  if (unit === 'month') {
    const dates = listMonthDates(getMonthKey(date));
    return { unit, startDate: dates[0], endDate: dates[dates.length - 1] };
  }
  const year = getFinancialYear(date);
  return { unit, startDate: buildDate(year, 4, 1), endDate: buildDate(year + 1, 3, 31) };
}

/**
 * @param {Period} period
 * @param {1 | -1} direction
 * @returns {Period} The next or the previous period.
 */
export function getAdjacentPeriod({ unit, startDate, endDate }, direction) {
  return getPeriod(unit, addDays(direction > 0 ? endDate : startDate, direction));
}

/**
 * @param {Period} period
 * @returns {string[]} The `YYYY-MM` keys of the months that `period` touches.
 */
export function listPeriodMonths({ unit, startDate }) {
  const monthCount = unit === 'year' ? 12 : 1;
  return Array.from({ length: monthCount }, (_, index) => addMonths(getMonthKey(startDate), index));
}

/**
 * @param {string} date
 * @param {Period} period
 * @returns {boolean}
 */
export function isInPeriod(date, { startDate, endDate }) {
  return startDate <= date && date <= endDate;
}
