import { buildBilledBooking } from '../../test/bills';
import { getDefaultMode, listPaymentWarnings } from './payments';

const TODAY = '2026-12-01';
const PAYMENT = { kind: 'payment', mode: 'upi', amountPaise: 59_000_00, paidOn: TODAY };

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

  test.each(['deposit', 'deposit_refund'])('does not compare a %s with the balance', (kind) => {
    expect(getWarnings({}, { kind, amountPaise: 150_000_00 })).toEqual([]);
  });

  test('names the excess of a refund over the refund due', () => {
    const cancelled = { booking: { status: 'cancelled' }, payments: [{}] };
    expect(getWarnings(cancelled, { kind: 'refund' })).toEqual([
      { code: 'excess', amountPaise: 9_000_00 },
    ]);
  });
});

test('a deposit is returned the way that it was paid', () => {
  const { bill } = buildBilledBooking({
    payments: [{ kind: 'deposit', mode: 'cheque' }, { mode: 'cash' }],
  });
  expect(getDefaultMode('deposit_refund', bill.payments)).toBe('cheque');
});

test('the refund of an imported advance does not start as cash', () => {
  const { bill } = buildBilledBooking({ payments: [{ mode: 'cash', isOpening: true }] });
  expect(getDefaultMode('refund', bill.payments)).toBe('upi');
});
