// Each function takes i18next's `t`, because names and word order come from the catalogue.
import { getIndianDate, getIndianTime, getMinuteOfDay, getWeekdayIndex, splitDate } from './dates';

/** Formats the month of a date or month key as "February". */
export const formatMonthName = (t, date) => t(`dates.months.${splitDate(date).month}`);

/** Formats the month of a date or month key as "Feb". */
export const formatShortMonthName = (t, date) => t(`dates.shortMonths.${splitDate(date).month}`);

/** Formats a date as "Sunday". */
export const formatWeekday = (t, date) => t(`dates.weekdays.${getWeekdayIndex(date)}`);

/** Formats a date as "Sun". */
export const formatShortWeekday = (t, date) => t(`dates.shortWeekdays.${getWeekdayIndex(date)}`);

/** Formats a date's weekday for a column heading, which is shorter than "Sun" in some languages. */
export const formatNarrowWeekday = (t, date) => t(`dates.narrowWeekdays.${getWeekdayIndex(date)}`);

function getShortParts(t, date) {
  return { ...splitDate(date), month: formatShortMonthName(t, date) };
}

/** Formats a date as "21 Feb 2027". */
export const formatDate = (t, date) => t('dates.date', getShortParts(t, date));

/** Formats a date as "21 Feb", adding the year when `today` is given and is in another year. */
export function formatShortDate(t, date, today = date) {
  const isSameYear = splitDate(date).year === splitDate(today).year;
  return isSameYear ? t('dates.shortDate', getShortParts(t, date)) : formatDate(t, date);
}

/** Formats a date as "Sun, 21 Feb", adding the year as `formatShortDate` does. */
export function formatWeekdayDate(t, date, today = date) {
  const weekday = formatShortWeekday(t, date);
  return t('dates.weekdayDate', { weekday, date: formatShortDate(t, date, today) });
}

/** Formats a date as "Sunday, 21 February". */
export function formatLongDate(t, date) {
  const { day } = splitDate(date);
  return t('dates.longDate', {
    weekday: formatWeekday(t, date),
    day,
    month: formatMonthName(t, date),
  });
}

/** Formats a date or month key as "February 2027". */
export function formatMonth(t, date) {
  return t('dates.month', { month: formatMonthName(t, date), year: splitDate(date).year });
}

/** Formats two dates as "19 – 23 Feb" or "27 Feb – 3 Mar". */
export function formatDateRange(t, startDate, endDate) {
  if (startDate === endDate) return formatShortDate(t, startDate);
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return t('dates.range', {
    start: isSameMonth ? splitDate(startDate).day : formatShortDate(t, startDate),
    end: formatShortDate(t, endDate),
  });
}

/** Formats an `HH:MM` time as "7 am" or "7:30 pm". */
export function formatTime(t, time) {
  const hour = Math.floor(getMinuteOfDay(time) / 60);
  const minutes = time.endsWith(':00') ? '' : time.slice(2);
  const clockTime = `${hour % 12 || 12}${minutes}`;
  return hour < 12 ? t('dates.am', { time: clockTime }) : t('dates.pm', { time: clockTime });
}

/** Formats two `HH:MM` times as "6 pm – 1 am". */
export function formatTimeRange(t, start, end) {
  return t('dates.range', { start: formatTime(t, start), end: formatTime(t, end) });
}

/** Formats an RFC 3339 timestamp in Indian time as "21 Feb 2027, 6:30 pm". */
export function formatTimestamp(t, timestamp) {
  return t('dates.dateTime', {
    date: formatDate(t, getIndianDate(timestamp)),
    time: formatTime(t, getIndianTime(timestamp)),
  });
}
