// Positions and events of the Sun, Moon and planets as seen from New Delhi. Instants are epoch
// milliseconds, angles are degrees, and dates are Indian civil dates.
import * as Astronomy from 'astronomy-engine';
import memoize from 'lodash/memoize.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
const INDIAN_OFFSET_MS = 330 * MINUTE_MS;
const NEW_DELHI = new Astronomy.Observer(28.6139, 77.209, 0);

export const SIGNS = [
  'mesha',
  'vrishabha',
  'mithuna',
  'karka',
  'simha',
  'kanya',
  'tula',
  'vrishchika',
  'dhanu',
  'makara',
  'kumbha',
  'meena',
];

export const toDate = (instant) => new Date(instant + INDIAN_OFFSET_MS).toISOString().slice(0, 10);
export const getMidnight = (date) => Date.parse(date) - INDIAN_OFFSET_MS;
export const shiftDate = (date, dayCount) => toDate(getMidnight(date) + dayCount * DAY_MS);
export const normalizeAngle = (degrees) => ((degrees % 360) + 360) % 360;

/** Lists the dates from `firstDate` through `lastDate`. */
export function listDates(firstDate, lastDate) {
  const length = (getMidnight(lastDate) - getMidnight(firstDate)) / DAY_MS + 1;
  return Array.from({ length }, (_, index) => shiftDate(firstDate, index));
}

function searchRiseSet(body, direction, date) {
  const start = new Date(getMidnight(date));
  return Astronomy.SearchRiseSet(body, NEW_DELHI, direction, start, 2).date.getTime();
}

export const getSunrise = memoize((date) => searchRiseSet('Sun', +1, date));
export const getSunset = memoize((date) => searchRiseSet('Sun', -1, date));
export const getMoonrise = (date) => searchRiseSet('Moon', +1, date);

/** Returns the date of the sunrise-to-sunrise day that contains `instant`. */
export function getPanchangDate(instant) {
  const date = toDate(instant);
  return instant < getSunrise(date) ? shiftDate(date, -1) : date;
}

function getLahiriAyanamsa(time) {
  const centuries = time.tt / 36525;
  const precessionArcseconds = 5028.796 * centuries + 1.105 * centuries ** 2;
  return 23.8571 + (precessionArcseconds + Astronomy.e_tilt(time).dpsi) / 3600;
}

/** Returns the geocentric longitude of `body` on the true ecliptic of date, less the ayanamsa. */
export function getSiderealLongitude(body, instant) {
  const time = Astronomy.MakeTime(new Date(instant));
  const { elon } = Astronomy.Ecliptic(Astronomy.GeoVector(body, time, true));
  return normalizeAngle(elon - getLahiriAyanamsa(time));
}

export const getSunSign = (instant) => SIGNS[Math.floor(getSiderealLongitude('Sun', instant) / 30)];

/** Returns the first instant within `dayCount` days of `start` at which `body` passes `longitude`. */
export function searchSiderealLongitude(body, longitude, start, dayCount) {
  const getDistance = (time) =>
    normalizeAngle(getSiderealLongitude(body, time.date.getTime()) - longitude + 180) - 180;
  const from = Astronomy.MakeTime(new Date(start));
  return Astronomy.Search(getDistance, from, from.AddDays(dayCount)).date.getTime();
}

/** Returns the first instant after `start` at which the Moon is `degrees` ahead of the Sun. */
export function searchMoonPhase(degrees, start) {
  return Astronomy.SearchMoonPhase(degrees % 360, new Date(start), 35).date.getTime();
}

/** Returns the altitude of `body` minus the Sun's, without refraction. */
export function getAltitudeAboveSun(body, instant) {
  const date = new Date(instant);
  const getAltitude = (target) => {
    const { ra, dec } = Astronomy.Equator(target, date, NEW_DELHI, true, true);
    return Astronomy.Horizon(date, NEW_DELHI, ra, dec).altitude;
  };
  return getAltitude(body) - getAltitude('Sun');
}

/** Lists the conjunctions of a planet with the Sun between two instants. */
export function listConjunctions(planet, start, end) {
  const relativeLongitudes = planet === 'Venus' ? [0, 180] : [180];
  return relativeLongitudes.flatMap((relativeLongitude) => {
    const search = (from) =>
      Astronomy.SearchRelativeLongitude(planet, relativeLongitude, new Date(from)).date.getTime();
    const conjunctions = [];
    for (let instant = search(start); instant < end; instant = search(instant + DAY_MS)) {
      conjunctions.push({ instant, isInferior: relativeLongitude === 0 });
    }
    return conjunctions;
  });
}
