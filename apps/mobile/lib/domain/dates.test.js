import {
  addDays,
  addMonths,
  countDaysBetween,
  fromPickerDate,
  getFinancialYear,
  getIndianTime,
  getToday,
  isWeekend,
  listMonthDates,
  toPickerDate,
} from './dates';

describe('getToday', () => {
  it.each([
    ['2027-12-11T18:29:59Z', '2027-12-11'],
    ['2027-12-11T18:30:00Z', '2027-12-12'],
    ['2027-12-11T11:00:00-08:00', '2027-12-12'],
  ])('returns the Indian date at %s', (timestamp, expected) => {
    expect(getToday(Date.parse(timestamp))).toBe(expected);
  });
});

it('reads a timestamp in Indian time', () => {
  expect(getIndianTime('2027-12-31T18:40:00Z')).toBe('00:10');
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('counts backwards as a negative number of days', () => {
  expect(countDaysBetween('2028-01-02', '2027-12-30')).toBe(-3);
});

it('adds months across a year', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

it('lists 29 dates in a leap February', () => {
  expect(listMonthDates('2028-02')).toHaveLength(29);
});

it('counts only Saturday and Sunday as the weekend', () => {
  const actual = ['2027-02-19', '2027-02-20', '2027-02-21', '2027-02-22'].map(isWeekend);
  expect(actual).toEqual([false, true, true, false]);
});

it('starts the financial year on 1 April', () => {
  expect(['2027-03-31', '2027-04-01'].map(getFinancialYear)).toEqual([2026, 2027]);
});

it('keeps a date through the native picker', () => {
  expect(fromPickerDate(toPickerDate('2027-12-12'))).toBe('2027-12-12');
});

it('keeps the displayed date when it is picked at 00:30', () => {
  expect(fromPickerDate(new Date(2027, 11, 12, 0, 30))).toBe('2027-12-12');
});
