// Dates are `YYYY-MM-DD` strings, which compare correctly with < and >. Month keys are `YYYY-MM`.
// Every conversion uses the fixed Indian offset, so the phone's time zone never matters.

const DAY_MS = 86_400_000;
const INDIA_OFFSET_MS = 19_800_000;
const APRIL = 4;

const padTwoDigits = (value) => String(value).padStart(2, '0');
const toUtcMs = (date) => Date.UTC(+date.slice(0, 4), date.slice(5, 7) - 1, +date.slice(8, 10));
const toIndianIsoString = (instant) =>
  new Date(new Date(instant).getTime() + INDIA_OFFSET_MS).toISOString();

/** Builds a date from its parts; `month` is 1 to 12. */
export function buildDate(year, month, day) {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** Splits a date or month key into numbers; `month` is 1 to 12. */
export function splitDate(date) {
  return { year: +date.slice(0, 4), month: +date.slice(5, 7), day: +date.slice(8, 10) };
}

/** Returns the date in India at `instant` (epoch milliseconds or an RFC 3339 timestamp). */
export function getIndianDate(instant) {
  return toIndianIsoString(instant).slice(0, 10);
}

/** Returns the `HH:MM` time in India at `instant` (epoch milliseconds or an RFC 3339 timestamp). */
export function getIndianTime(instant) {
  return toIndianIsoString(instant).slice(11, 16);
}

/** Returns today's date in India. */
export function getToday(nowMs = Date.now()) {
  return getIndianDate(nowMs);
}

/** Returns the date `dayCount` days after `date`; a negative count goes back. */
export function addDays(date, dayCount) {
  return new Date(toUtcMs(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return (toUtcMs(endDate) - toUtcMs(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date) {
  return new Date(toUtcMs(date)).getUTCDay();
}

/** Reports whether `date` is a Saturday or a Sunday. */
export function isWeekend(date) {
  return getWeekdayIndex(date) % 6 === 0;
}

/** Returns the `YYYY-MM` key of `date`. */
export function getMonthKey(date) {
  return date.slice(0, 7);
}

/** Returns the month key `monthCount` months after `monthKey`; a negative count goes back. */
export function addMonths(monthKey, monthCount) {
  const { year, month } = splitDate(monthKey);
  return new Date(Date.UTC(year, month - 1 + monthCount, 1)).toISOString().slice(0, 7);
}

/** Lists every date of `monthKey` in order. */
export function listMonthDates(monthKey) {
  const { year, month } = splitDate(monthKey);
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return Array.from({ length: dayCount }, (_, index) => buildDate(year, month, index + 1));
}

/** Lists `dayCount` consecutive dates from `startDate`. */
export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns the calendar year in which the financial year (April to March) of `date` starts. */
export function getFinancialYear(date) {
  const { year, month } = splitDate(date);
  return month >= APRIL ? year : year - 1;
}

/** Returns a `Date` at local noon on `date`, for a native picker, which works in local time. */
export function toPickerDate(date) {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 12);
}

/** Returns the date that a native picker displayed for `pickerDate`. */
export function fromPickerDate(pickerDate) {
  return buildDate(pickerDate.getFullYear(), pickerDate.getMonth() + 1, pickerDate.getDate());
}

/** Returns the minutes from midnight of an `HH:MM` time. */
export function getMinuteOfDay(time) {
  return time.slice(0, 2) * 60 + +time.slice(3, 5);
}
