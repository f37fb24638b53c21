import fc from 'fast-check';

import {
  allocatePaise,
  formatCompactAmount,
  formatRupees,
  multiplyAndRound,
  parseRupees,
  sumPaise,
} from './money';

const SEEDED = { seed: 20270110 };
const paiseArbitrary = fc.integer({ min: 0, max: 100000000000 });

describe('formatRupees', () => {
  test.each([
    [0, '₹0'],
    [99900, '₹999'],
    [10000000, '₹1,00,000'],
    [956250, '₹9,562.50'],
    [12345678900, '₹12,34,56,789'],
    [-5, '−₹0.05'],
  ])('formats %i paise as %s', (paise, expected) => {
    expect(formatRupees(paise)).toBe(expected);
  });

  test('keeps the decimals of whole rupees with showPaise', () => {
    expect(formatRupees(10000000, { showPaise: true })).toBe('₹1,00,000.00');
  });
});

test.each([
  [85000, '850'],
  [650000, '6.5K'],
  [184250000, '18.4L'],
  [1200000000, '1.2Cr'],
  [-10000000, '−1L'],
])('formatCompactAmount formats %i paise as %s', (paise, expected) => {
  expect(formatCompactAmount(paise)).toBe(expected);
});

describe('parseRupees', () => {
  test.each([
    ['₹1,00,000/-', 10000000],
    ['Rs. 500', 50000],
    [' 19.9 ', 1990],
    ['.05', 5],
    ['12.', 1200],
  ])('parses %p', (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  });

  test.each(['', '₹', '.', '-5', '1.234', '1e5', 'ten', '1.2.3'])('returns null for %p', (text) => {
    expect(parseRupees(text)).toBeNull();
  });

  test('inverts formatRupees', () => {
    fc.assert(
      fc.property(paiseArbitrary, (paise) => {
        expect(parseRupees(formatRupees(paise))).toBe(paise);
      }),
      SEEDED,
    );
  });
});

describe('multiplyAndRound', () => {
  test('rounds a half up', () => {
    expect(multiplyAndRound(5, 1, 2)).toBe(3);
  });

  test('is exact above the safe integer range', () => {
    expect(multiplyAndRound(99999999999, 99999999999, 100000000000)).toBe(99999999998);
  });
});

describe('allocatePaise', () => {
  test('gives a tied remainder to the lower index', () => {
    expect(allocatePaise(10000, [1, 1, 1])).toEqual([3334, 3333, 3333]);
  });

  test('returns shares that add up to the total', () => {
    const weightsArbitrary = fc.array(fc.integer({ min: 1, max: 1000000000 }), { minLength: 1 });
    fc.assert(
      fc.property(paiseArbitrary, weightsArbitrary, (totalPaise, weights) => {
        expect(sumPaise(allocatePaise(totalPaise, weights))).toBe(totalPaise);
      }),
      SEEDED,
    );
  });
});
