import { buildBilledBooking } from '../../test/bills';
import { calculatePaymentTaxes, getDefaultMode, listPaymentWarnings } from './payments';

const TODAY = '2026-12-01';
const PAYMENT = { kind: 'payment', mode: 'upi', amountPaise: 59_000_00, paidOn: TODAY };
const TAX_AT_18 = {
  gstRatePct: 18,
  taxablePaise: 50_000_00,
  cgst: 4_500_00,
  sgst: 4_500_00,
  igst: 0,
};

describe('listPaymentWarnings', () => {
  const getWarnings = (overrides, payment) =>
    listPaymentWarnings(buildBilledBooking(overrides).bill, { ...PAYMENT, ...payment }, TODAY);
  const lineItems = [{ unitPaise: 500_000_00 }];

  test('accepts exactly the balance', () => {
    expect(getWarnings({}, { amountPaise: 118_000_00 })).toEqual([]);
  });

  test('names the excess over the balance', () => {
    expect(getWarnings({}, { amountPaise: 118_000_01 })).toEqual([
      { code: 'excess', amountPaise: 1 },
    ]);
  });

  test('warns when cash instalments add up to ₹2,00,000', () => {
    const actual = getWarnings(
      { lineItems, payments: [{ mode: 'cash' }] },
      { mode: 'cash', amountPaise: 150_000_00 },
    );
    expect(actual).toEqual([{ code: 'cashLimit', amountPaise: 200_000_00 }]);
  });

  test.each([
    ['a voided', { mode: 'cash', voidedAt: '2026-12-01T06:00:00Z' }],
    ['an imported', { mode: 'cash', isOpening: true }],
    ['a UPI', { mode: 'upi' }],
  ])('leaves %s payment out of the cash total', (_, earlier) => {
    expect(
      getWarnings({ lineItems, payments: [earlier] }, { mode: 'cash', amountPaise: 150_000_00 }),
    ).toEqual([]);
  });

  test('warns about a future date', () => {
    expect(getWarnings({}, { paidOn: '2026-12-02' })).toEqual([{ code: 'futureDate' }]);
  });

  test('does not compare a deposit with the balance', () => {
    expect(getWarnings({}, { kind: 'deposit', amountPaise: 150_000_00 })).toEqual([]);
  });
});

describe('calculatePaymentTaxes', () => {
  const getTaxes = (overrides, payment) =>
    calculatePaymentTaxes(buildBilledBooking(overrides).bill, { ...PAYMENT, ...payment }).taxes;

  test('finds ₹50,000 at 18% in an advance of ₹59,000', () => {
    expect(getTaxes()).toEqual([TAX_AT_18]);
  });

  test('finds no tax in a deposit', () => {
    expect(getTaxes({}, { kind: 'deposit' })).toEqual([]);
  });

  test('finds no tax at a venue that charges no GST', () => {
    expect(getTaxes({ venue: { chargesGst: false } })).toEqual([]);
  });

  test("reverses the advance's rate in a refund", () => {
    const taxes = [{ gstRatePct: 5, taxablePaise: 10_000_00, cgst: 250_00, sgst: 250_00, igst: 0 }];
    const overrides = {
      booking: { status: 'cancelled' },
      payments: [{ taxes, placeOfSupply: '27' }],
    };
    expect(getTaxes(overrides, { kind: 'refund', amountPaise: 10_500_00 })).toEqual(taxes);
  });
});

test('a deposit is returned the way that it was paid', () => {
  const { bill } = buildBilledBooking({
    payments: [{ kind: 'deposit', mode: 'cheque' }, { mode: 'cash' }],
  });
  expect(getDefaultMode('deposit_refund', bill.payments)).toBe('cheque');
});
