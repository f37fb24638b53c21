import fc from 'fast-check';

import vectors from '../../../../testdata/gst-vectors.json';
import { sumPaise } from './money';
import {
  calculateGrandTotal,
  calculateInvoiceTotals,
  extractTax,
  findDiscountForTotal,
  getInclusivePaise,
  splitInclusiveAmount,
} from './tax';
import { RETURN_RATES_PCT } from './taxDefaults';

const HALL = { qty: 1, unitPaise: 10000000, gstRatePct: 18 };
const FOOD = { qty: 200, unitPaise: 50000, gstRatePct: 5 };

const supplyArbitrary = fc.record({
  lines: fc.array(
    fc.record({
      qty: fc.integer({ min: 1, max: 1000000 }).map((thousandths) => thousandths / 1000),
      unitPaise: fc.integer({ min: 1, max: 10000000 }),
      gstRatePct: fc.constantFrom(...RETURN_RATES_PCT),
    }),
    { maxLength: 10 },
  ),
  discountPaise: fc.integer({ min: 0, max: 2000000000 }),
  isInterState: fc.boolean(),
});

function checkProperty(assertion) {
  const property = fc.property(supplyArbitrary, (supply) =>
    assertion(calculateInvoiceTotals(supply), supply),
  );
  fc.assert(property, { seed: 20270110, numRuns: 300 });
}

describe('calculateInvoiceTotals', () => {
  test.each(vectors.invoices)('matches the vector "$name"', ({ expected, ...supply }) => {
    const actual = calculateInvoiceTotals(supply);
    const lineTaxablePaise = actual.lines.map((line) => line.taxablePaise);
    expect({ ...actual, lineTaxablePaise }).toMatchObject(expected);
  });

  test('adds no tax when the venue charges no GST', () => {
    const actual = calculateInvoiceTotals({ lines: [HALL], chargesGst: false });
    expect(actual).toMatchObject({ lines: [{ gstRatePct: 0 }], cgst: 0, grandTotal: 10000000 });
  });

  test('caps the discount at the gross total', () => {
    const actual = calculateInvoiceTotals({ lines: [HALL], discountPaise: 20000000 });
    expect(actual).toMatchObject({ discountPaise: 10000000, grandTotal: 0 });
  });

  test('returns lines that add up to within 50 paise of the grand total', () => {
    checkProperty(({ lines, grandTotal }) => {
      expect(Math.abs(sumPaise(lines.map(getInclusivePaise)) - grandTotal)).toBeLessThanOrEqual(50);
    });
  });

  test('returns equal CGST and SGST on every line', () => {
    checkProperty(({ lines }) => {
      expect(lines.map((line) => line.cgst)).toEqual(lines.map((line) => line.sgst));
    });
  });

  test('returns no negative amount on a line', () => {
    checkProperty(({ lines }) => {
      expect(lines.flatMap(Object.values).filter((value) => value < 0)).toEqual([]);
    });
  });

  test('agrees with calculateGrandTotal', () => {
    checkProperty(({ grandTotal }, supply) => {
      expect(calculateGrandTotal(supply)).toBe(grandTotal);
    });
  });
});

test.each(vectors.advances)(
  'extractTax splits $amountPaise paise at $gstRatePct%',
  ({ amountPaise, gstRatePct, expected }) => {
    expect(extractTax(amountPaise, gstRatePct)).toMatchObject(expected);
  },
);

describe('splitInclusiveAmount', () => {
  test("allocates over each rate's tax-inclusive total", () => {
    const { lines } = calculateInvoiceTotals({ lines: [HALL, FOOD] });
    expect(splitInclusiveAmount(2230000, lines)).toEqual([
      { gstRatePct: 18, taxablePaise: 1000000, cgst: 90000, sgst: 90000, igst: 0 },
      { gstRatePct: 5, taxablePaise: 1000000, cgst: 25000, sgst: 25000, igst: 0 },
    ]);
  });

  test('uses 18% when there are no lines', () => {
    expect(splitInclusiveAmount(5900000, [], true)).toEqual([
      { gstRatePct: 18, taxablePaise: 5000000, cgst: 0, sgst: 0, igst: 900000 },
    ]);
  });

  test('returns parts that add up to the amount', () => {
    checkProperty(({ lines }, supply) => {
      const taxes = splitInclusiveAmount(1234567, lines, supply.isInterState);
      expect(sumPaise(taxes.map(getInclusivePaise))).toBe(1234567);
    });
  });
});

describe('findDiscountForTotal', () => {
  test('prefers whole rupees', () => {
    expect(findDiscountForTotal({ lines: [HALL] }, 10620000)).toBe(1000000);
  });

  test('returns null for a figure above the undiscounted total', () => {
    expect(findDiscountForTotal({ lines: [HALL] }, 11800100)).toBeNull();
  });

  test('reaches every total that some discount gives', () => {
    checkProperty(({ grandTotal }, supply) => {
      const discountPaise = findDiscountForTotal(supply, grandTotal);
      expect(calculateGrandTotal({ ...supply, discountPaise })).toBe(grandTotal);
    });
  });
});
