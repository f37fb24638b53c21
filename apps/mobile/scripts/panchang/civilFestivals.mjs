import { shiftDate } from './sky.mjs';

/** Returns Easter Sunday by the anonymous Gregorian computus. */
function getEaster(year) {
  const cycleYear = year % 19;
  const century = Math.floor(year / 100);
  const yearOfCentury = year % 100;
  const lunarCorrection = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const epact = (19 * cycleYear + century - Math.floor(century / 4) - lunarCorrection + 15) % 30;
  const leapTerm = 2 * (century % 4) + 2 * Math.floor(yearOfCentury / 4) - (yearOfCentury % 4);
  const daysToSunday = (32 + leapTerm - epact) % 7;
  const correction = Math.floor((cycleYear + 11 * epact + 22 * daysToSunday) / 451);
  return shiftDate(`${year}-03-22`, epact + daysToSunday - 7 * correction);
}

/** Returns the date of each festival of `year` that the Gregorian calendar fixes, by key. */
export function getCivilFestivals(year) {
  return {
    republicDay: `${year}-01-26`,
    goodFriday: shiftDate(getEaster(year), -2),
    easter: getEaster(year),
    independenceDay: `${year}-08-15`,
    gandhiJayanti: `${year}-10-02`,
    christmas: `${year}-12-25`,
  };
}
