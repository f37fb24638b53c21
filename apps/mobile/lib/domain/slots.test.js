import { areSlotsOverlapping, findOverlappingSlot, getSlotRatePaise } from './slots';

const buildHours = (range) => ({ start: range.slice(0, 5), end: range.slice(6) });

describe('areSlotsOverlapping', () => {
  it.each([
    ['19:00-02:00', '01:00-06:00', true],
    ['01:00-06:00', '19:00-02:00', true],
    ['19:00-02:00', '02:00-06:00', false],
    ['07:00-15:00', '15:00-23:00', false],
    ['07:00-15:00', '14:59-23:00', true],
    ['10:00-10:00', '07:00-08:00', true],
  ])('compares %s with %s', (firstRange, secondRange, expected) => {
    expect(areSlotsOverlapping(buildHours(firstRange), buildHours(secondRange))).toBe(expected);
  });
});

it('ignores an archived slot when finding an overlap', () => {
  const archivedSlot = { id: 'old', archived: true, ...buildHours('07:00-15:00') };
  expect(findOverlappingSlot(buildHours('08:00-12:00'), [archivedSlot])).toBeUndefined();
});

describe('getSlotRatePaise', () => {
  const slot = { baseRatePaise: 100, muhuratRatePaise: 150, weekendRatePaise: 120 };

  it.each([
    ['the base rate on a plain weekday', '2027-02-19', false, 100],
    ['the weekend rate on a Saturday', '2027-02-20', false, 120],
    ['the muhurat rate on a muhurat weekday', '2027-02-19', true, 150],
    ['the higher peak rate when both apply', '2027-02-20', true, 150],
  ])('returns %s', (_, date, isMuhurat, expected) => {
    expect(getSlotRatePaise(slot, date, isMuhurat)).toBe(expected);
  });

  it('returns the base rate when the slot has no peak rates', () => {
    expect(getSlotRatePaise({ baseRatePaise: 100 }, '2027-02-20', true)).toBe(100);
  });
});
