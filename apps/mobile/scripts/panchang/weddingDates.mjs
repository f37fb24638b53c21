import { getTithiInterval, listRegularMonths } from './lunarMonths.mjs';
import {
  MINUTE_MS,
  getAltitudeAboveSun,
  getPanchangDate,
  getSiderealLongitude,
  getSunSign,
  getSunrise,
  getSunset,
  listConjunctions,
  normalizeAngle,
  shiftDate,
  toDate,
} from './sky.mjs';

const WEDDING_SIGNS = ['mesha', 'vrishabha', 'mithuna', 'tula', 'vrishchika', 'makara', 'kumbha'];
// Indexes count from 0. Rohini, Mrigashira, Magha, Uttara Phalguni, Hasta, Swati, Anuradha, Mula,
// Uttara Ashadha, Uttara Bhadrapada and Revati.
const WEDDING_NAKSHATRAS = [3, 4, 9, 11, 12, 14, 16, 18, 20, 25, 26];
// The first quarter of Magha and of Mula, and the last quarter of Revati.
const EXCLUDED_PADAS = [36, 72, 107];
// Vishkambha, Atiganda, Shula, Ganda, Vyaghata, Vajra, Vyatipata, Parigha and Vaidhriti.
const EXCLUDED_YOGAS = [0, 5, 8, 9, 12, 14, 16, 18, 26];
// Kimstughna, the eight of Vishti, then Shakuni, Chatushpada and Naga.
const EXCLUDED_KARANAS = [0, 7, 14, 21, 28, 35, 42, 49, 56, 57, 58, 59];
const MINIMUM_WINDOW_MINUTES = 5;
const COMBUSTION_MARGIN_DAYS = 3;
const EKADASHI = 11;

// The least altitude above the Sun, in degrees, at which a planet is last and first visible.
const VISIBILITY = {
  inferiorVenus: { last: [4.9, getSunset], first: [6.1, getSunrise] },
  superiorVenus: { last: [5.75, getSunrise], first: [5.55, getSunset] },
  superiorJupiter: { last: [7.5, getSunset], first: [9.3, getSunrise] },
};

function findVisibleDate(planet, [thresholdDegrees, getInstant], startDate, step) {
  let date = startDate;
  while (getAltitudeAboveSun(planet, getInstant(date)) < thresholdDegrees) {
    date = shiftDate(date, step);
  }
  return date;
}

function listCombustionRanges(planet, months) {
  return listConjunctions(planet, months[0].start, months.at(-1).end).map((conjunction) => {
    const { last, first } =
      VISIBILITY[`${conjunction.isInferior ? 'inferior' : 'superior'}${planet}`];
    const date = toDate(conjunction.instant);
    return {
      firstDate: shiftDate(findVisibleDate(planet, last, date, -1), -COMBUSTION_MARGIN_DAYS),
      lastDate: shiftDate(findVisibleDate(planet, first, date, +1), COMBUSTION_MARGIN_DAYS),
    };
  });
}

function listChaturmasRanges(months) {
  const getEkadashiEve = (month) => getPanchangDate(getTithiInterval(month, EKADASHI).start);
  const kartikaMonths = listRegularMonths(months, 'kartika');
  return listRegularMonths(months, 'ashadha').map((ashadha) => ({
    firstDate: shiftDate(getEkadashiEve(ashadha), 1),
    lastDate: getEkadashiEve(kartikaMonths.find((kartika) => kartika.start > ashadha.start)),
  }));
}

function isAuspiciousInstant(instant, adhikMonths) {
  const moon = getSiderealLongitude('Moon', instant);
  const sun = getSiderealLongitude('Sun', instant);
  const getDivision = (degrees, count) => Math.floor((normalizeAngle(degrees) * count) / 360);
  return (
    WEDDING_NAKSHATRAS.includes(getDivision(moon, 27)) &&
    !EXCLUDED_PADAS.includes(getDivision(moon, 108)) &&
    !EXCLUDED_YOGAS.includes(getDivision(moon + sun, 27)) &&
    !EXCLUDED_KARANAS.includes(getDivision(moon - sun, 60)) &&
    !adhikMonths.some((month) => month.start <= instant && instant < month.end)
  );
}

function hasAuspiciousWindow(start, end, adhikMonths) {
  let windowStart = start;
  for (let instant = start; instant <= end; instant += MINUTE_MS) {
    if (!isAuspiciousInstant(instant, adhikMonths)) windowStart = instant + MINUTE_MS;
    if (instant - windowStart >= MINIMUM_WINDOW_MINUTES * MINUTE_MS) return true;
  }
  return false;
}

/** Returns those of `dates` that have a wedding muhurat. `months` must cover their whole years. */
export function filterWeddingDates(dates, months) {
  const adhikMonths = months.filter((month) => month.isAdhik);
  const blockedRanges = [
    ...listChaturmasRanges(months),
    ...listCombustionRanges('Venus', months),
    ...listCombustionRanges('Jupiter', months),
  ];
  return dates.filter((date) => {
    const sunrises = [getSunrise(date), getSunrise(shiftDate(date, 1))];
    return (
      sunrises.every((sunrise) => WEDDING_SIGNS.includes(getSunSign(sunrise))) &&
      !blockedRanges.some(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate) &&
      hasAuspiciousWindow(...sunrises, adhikMonths)
    );
  });
}
