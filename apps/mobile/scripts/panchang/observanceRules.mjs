// Each rule takes the interval of a tithi or nakshatra and returns the date on which it is observed.
import maxBy from 'lodash/maxBy.js';
import {
  MINUTE_MS,
  getMoonrise,
  getPanchangDate,
  getSunrise,
  getSunset,
  listDates,
  shiftDate,
} from './sky.mjs';

function getPart(start, end, partNumber, partCount) {
  const length = (end - start) / partCount;
  return { start: start + (partNumber - 1) * length, end: start + partNumber * length };
}

const toInterval = (instant) => ({ start: instant, end: instant });

export const sunrisePeriod = (date) => toInterval(getSunrise(date));
export const moonrisePeriod = (date) => toInterval(getMoonrise(date));
export const dawnPeriod = (date) => ({
  start: getSunrise(date) - 96 * MINUTE_MS,
  end: getSunrise(date),
});
export const createDaylightPeriod = (partNumber, partCount) => (date) =>
  getPart(getSunrise(date), getSunset(date), partNumber, partCount);
export const createNightPeriod = (partNumber, partCount) => (date) =>
  getPart(getSunset(date), getSunrise(shiftDate(date, 1)), partNumber, partCount);

export const pickFirst = (candidates) => candidates[0];
export const pickLast = (candidates) => candidates.at(-1);
export const pickLongest = (candidates) => maxBy(candidates, 'overlapMs');

/**
 * Builds the rule "the date on which the interval overlaps `getPeriod(date)`". An interval that
 * touches no sunrise is observed on the day it begins; one that misses another period, a day later.
 */
export function createOverlapRule(getPeriod, pickCandidate) {
  return (interval) => {
    const firstDate = getPanchangDate(interval.start);
    const candidates = listDates(firstDate, shiftDate(firstDate, 2))
      .map((date) => {
        const period = getPeriod(date);
        const overlapMs =
          Math.min(interval.end, period.end) - Math.max(interval.start, period.start);
        return { date, overlapMs };
      })
      .filter(({ overlapMs }) => overlapMs >= 0);
    if (candidates.length > 0) return pickCandidate(candidates).date;
    return getPeriod === sunrisePeriod ? firstDate : shiftDate(firstDate, 1);
  };
}

/** Returns the day after the interval begins if it lasts through the first fifth of that daylight. */
export function getMorningObservance(interval) {
  const firstDate = getPanchangDate(interval.start);
  const nextDate = shiftDate(firstDate, 1);
  return interval.end >= createDaylightPeriod(1, 5)(nextDate).end ? nextDate : firstDate;
}

/** Returns the date of Holika Dahan, given the full moon tithi of Phalguna. */
export function getHolikaDahan(interval) {
  const date = createOverlapRule(createNightPeriod(1, 5), pickFirst)(interval);
  const nextDate = shiftDate(date, 1);
  return interval.end >= createDaylightPeriod(7, 8)(nextDate).end ? nextDate : date;
}
