import { buildBilledBooking } from '../../test/bills';
import { calculateBalance } from './balance';
import {
  buildInstalments,
  buildSchedule,
  calculateDuePaise,
  createDueClassifier,
  fitInstalments,
  shiftInstalments,
} from './instalments';

const PLAN = [
  { percent: 25 },
  { percent: 50, daysBeforeEvent: 30 },
  { percent: 25, daysBeforeEvent: 0 },
];
const INSTALMENTS = [
  { dueOn: '2026-10-01', amountPaise: 29_500_00 },
  { dueOn: '2026-11-12', amountPaise: 59_000_00 },
  { dueOn: '2026-12-12', amountPaise: 29_500_00 },
];

function getSchedule(overrides) {
  const { bill } = buildBilledBooking(overrides);
  return buildSchedule(bill, calculateBalance(bill));
}

describe('buildInstalments', () => {
  const booking = { totalPaise: 118_000_00, eventDate: '2026-12-12', today: '2026-10-01' };

  test('dates each step from the booking or the event', () => {
    expect(buildInstalments(PLAN, booking)).toEqual(INSTALMENTS);
  });

  test('makes nothing due before today', () => {
    const actual = buildInstalments(PLAN, { ...booking, today: '2026-12-01' });
    expect(actual.map(({ dueOn }) => dueOn)).toEqual(['2026-12-01', '2026-12-01', '2026-12-12']);
  });

  test('gives the rounding difference to the last instalment', () => {
    const actual = buildInstalments(PLAN, { ...booking, totalPaise: 1_001_00 });
    expect(actual.map(({ amountPaise }) => amountPaise)).toEqual([250_00, 501_00, 250_00]);
  });
});

test('fitInstalments caps earlier instalments when the total falls', () => {
  expect(fitInstalments(INSTALMENTS, 40_000_00).map(({ amountPaise }) => amountPaise)).toEqual([
    29_500_00, 10_500_00, 0,
  ]);
});

test('shiftInstalments moves only those that are not yet due', () => {
  expect(shiftInstalments(INSTALMENTS, 10, '2026-11-01').map(({ dueOn }) => dueOn)).toEqual([
    '2026-10-01',
    '2026-11-22',
    '2026-12-22',
  ]);
});

describe('buildSchedule', () => {
  test('makes the total due on the event date without instalments', () => {
    expect(getSchedule()).toEqual([
      { dueOn: '2026-12-12', amountPaise: 118_000_00, outstandingPaise: 118_000_00 },
    ]);
  });

  test('covers instalments in order', () => {
    const actual = getSchedule({ booking: { instalments: INSTALMENTS }, payments: [{}] });
    expect(actual.map(({ outstandingPaise }) => outstandingPaise)).toEqual([
      0, 38_500_00, 29_500_00,
    ]);
  });
});

test.each([
  ['2026-09-01', 29_500_00],
  ['2026-11-12', 88_500_00],
  ['2027-01-01', 118_000_00],
])('calculateDuePaise on %s is %i', (today, expected) => {
  expect(calculateDuePaise(getSchedule({ booking: { instalments: INSTALMENTS } }), today)).toBe(
    expected,
  );
});

test.each([
  ['2026-11-30', 'overdue'],
  ['2026-12-01', 'soon'],
  ['2026-12-08', 'soon'],
  ['2026-12-09', 'later'],
])('on 1 December, %s is %s', (dueOn, expected) => {
  expect(createDueClassifier('2026-12-01')(dueOn)).toBe(expected);
});
