import { getAdjacentPeriod, getPeriod, listPeriodMonths } from './periods';

describe('getPeriod', () => {
  it.each([
    ['day', '2028-02-10', '2028-02-10'],
    ['month', '2028-02-01', '2028-02-29'],
    ['year', '2027-04-01', '2028-03-31'],
  ])('returns the %s that contains 2028-02-10', (unit, startDate, endDate) => {
    expect(getPeriod(unit, '2028-02-10')).toEqual({ unit, startDate, endDate });
  });
});

describe('getAdjacentPeriod', () => {
  it('steps back from January to December', () => {
    const actual = getAdjacentPeriod(getPeriod('month', '2027-01-31'), -1);

    expect(actual.startDate).toBe('2026-12-01');
  });
});

describe('listPeriodMonths', () => {
  it('lists April to March for a financial year', () => {
    const actual = listPeriodMonths(getPeriod('year', '2027-01-10'));

    expect([actual.length, actual[0], actual[11]]).toEqual([12, '2026-04', '2027-03']);
  });
});
