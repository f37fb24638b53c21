import { DAY_MS, getAltitudeAboveSun, getSunset, shiftDate, toDate } from './sky.mjs';

// The least altitude of the Moon above the Sun, at sunset, at which the crescent is expected.
const CRESCENT_THRESHOLD_DEGREES = 9;
const hijriMonthFormat = new Intl.DateTimeFormat('en-u-ca-islamic-civil', {
  month: 'numeric',
  timeZone: 'UTC',
});

// Key, Hijri month and day.
const FESTIVALS = [
  ['muharram', 1, 10],
  ['miladUnNabi', 3, 12],
  ['eidAlFitr', 10, 1],
  ['eidAlAdha', 12, 10],
];

function findCrescentDate(newMoon) {
  let date = toDate(newMoon);
  while (getAltitudeAboveSun('Moon', getSunset(date)) < CRESCENT_THRESHOLD_DEGREES) {
    date = shiftDate(date, 1);
  }
  return date;
}

/** Lists the Islamic festivals of `months`. They depend on a sighting, so each is `isExpected`. */
export function listIslamicFestivals(months) {
  return months.flatMap((month) => {
    const hijriMonth = Number(hijriMonthFormat.format(month.start + 15 * DAY_MS));
    return FESTIVALS.filter(([, festivalMonth]) => festivalMonth === hijriMonth).map(
      ([key, , day]) => ({
        key,
        date: shiftDate(findCrescentDate(month.start), day),
        isExpected: true,
      }),
    );
  });
}
