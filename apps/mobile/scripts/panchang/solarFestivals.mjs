import { getMorningObservance } from './observanceRules.mjs';
import {
  DAY_MS,
  SIGNS,
  getMidnight,
  getPanchangDate,
  getSiderealLongitude,
  getSunSign,
  getSunset,
  listDates,
  normalizeAngle,
  searchSiderealLongitude,
  shiftDate,
  toDate,
} from './sky.mjs';

const NAKSHATRA_DEGREES = 360 / 27;
const SHRAVANA_START_DEGREES = 21 * NAKSHATRA_DEGREES;

function searchSunEntry(sign, monthStartDate) {
  return searchSiderealLongitude('Sun', SIGNS.indexOf(sign) * 30, getMidnight(monthStartDate), 30);
}

function getDaylightObservance(instant) {
  const date = toDate(instant);
  return instant > getSunset(date) ? shiftDate(date, 1) : date;
}

/** Returns the last Shravana nakshatra day on which the Sun is in Simha at sunset. */
function getOnam(year) {
  const getDegreesToShravana = (instant) =>
    normalizeAngle(SHRAVANA_START_DEGREES - getSiderealLongitude('Moon', instant));
  return listDates(`${year}-08-10`, `${year}-09-20`)
    .map(getMidnight)
    .filter((midnight) => getDegreesToShravana(midnight) < getDegreesToShravana(midnight + DAY_MS))
    .map((midnight) => {
      const search = (longitude) => searchSiderealLongitude('Moon', longitude, midnight, 3);
      return getMorningObservance({
        start: search(SHRAVANA_START_DEGREES),
        end: search(SHRAVANA_START_DEGREES + NAKSHATRA_DEGREES),
      });
    })
    .findLast((date) => getSunSign(getSunset(date)) === 'simha');
}

/** Returns the date of each festival of `year` that the Sun's sidereal sign fixes, by key. */
export function getSolarFestivals(year) {
  const makaraEntry = searchSunEntry('makara', `${year}-01-01`);
  const meshaEntry = searchSunEntry('mesha', `${year}-04-01`);
  return {
    makarSankranti: getDaylightObservance(makaraEntry),
    pongal: getDaylightObservance(makaraEntry),
    puthandu: getDaylightObservance(meshaEntry),
    vaisakhi: getPanchangDate(meshaEntry),
    vishu: shiftDate(getPanchangDate(meshaEntry), 1),
    pohelaBoishakh: shiftDate(toDate(meshaEntry), 1),
    onam: getOnam(year),
  };
}
