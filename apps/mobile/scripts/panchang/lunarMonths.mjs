import { DAY_MS, SIGNS, getSunSign, searchMoonPhase } from './sky.mjs';

// A month takes the name at the index of the Sun's sign at its start: Vaishakha starts in Mesha.
const MONTH_NAMES = [
  'vaishakha',
  'jyeshtha',
  'ashadha',
  'shravana',
  'bhadrapada',
  'ashvina',
  'kartika',
  'margashirsha',
  'pausha',
  'magha',
  'phalguna',
  'chaitra',
];
const DEGREES_PER_TITHI = 12;

/** Lists the months, new moon to new moon, that start between two instants. */
export function listLunarMonths(from, until) {
  const months = [];
  let start = searchMoonPhase(0, from);
  while (start < until) {
    const end = searchMoonPhase(0, start + DAY_MS);
    const sign = getSunSign(start);
    const name = MONTH_NAMES[SIGNS.indexOf(sign)];
    months.push({ name, start, end, isAdhik: sign === getSunSign(end) });
    start = end;
  }
  return months;
}

/** Lists the months called `name`, without the intercalary (adhik) ones. */
export function listRegularMonths(months, name) {
  return months.filter((month) => month.name === name && !month.isAdhik);
}

/** Returns the interval of a tithi: 1 to 15 are the bright half, and 16 to 30 the dark half. */
export function getTithiInterval(month, tithi) {
  const start =
    tithi === 1 ? month.start : searchMoonPhase((tithi - 1) * DEGREES_PER_TITHI, month.start);
  return { start, end: searchMoonPhase(tithi * DEGREES_PER_TITHI, start) };
}
