import { buildBilledBooking } from '../../test/bills';
import { buildPayment } from '../../test/factories';
import { calculateBalance, calculateRevenuePaise } from './balance';

const VOIDED = { voidedAt: '2026-12-02T06:00:00Z', voidReason: 'Entered twice' };

const getBalance = (overrides) => calculateBalance(buildBilledBooking(overrides).bill);

test('subtracts an advance of ₹59,000 from a total of ₹1,18,000', () => {
  expect(getBalance({ payments: [{ amountPaise: 59_000_00 }] })).toEqual({
    totalPaise: 118_000_00,
    creditedPaise: 0,
    paidPaise: 59_000_00,
    balancePaise: 59_000_00,
    depositHeldPaise: 0,
  });
});

test('leaves out a voided payment', () => {
  expect(getBalance({ payments: [VOIDED] }).balancePaise).toBe(118_000_00);
});

test("takes the issued invoice's total over the items'", () => {
  expect(getBalance({ invoice: { grandTotal: 90_000_00 } }).totalPaise).toBe(90_000_00);
});

test("takes the items' total once the invoice is void", () => {
  expect(getBalance({ invoice: { grandTotal: 90_000_00, status: 'void' } }).totalPaise).toBe(
    118_000_00,
  );
});

test('subtracts credit notes', () => {
  expect(
    getBalance({ invoice: true, creditNotes: [{ amountPaise: 18_000_00 }] }).balancePaise,
  ).toBe(100_000_00);
});

test('adds the items to an imported total', () => {
  expect(getBalance({ booking: { openingTotalPaise: 75_000_50 } }).totalPaise).toBe(193_000_50);
});

test('holds a deposit apart from the balance', () => {
  const actual = getBalance({ payments: [{ kind: 'deposit' }] });
  expect(actual).toMatchObject({ balancePaise: 118_000_00, depositHeldPaise: 50_000_00 });
});

test('counts only the applied part of a deposit as paid', () => {
  const payments = [
    { kind: 'deposit', amountPaise: 50_000_00 },
    { kind: 'deposit_applied', amountPaise: 8_000_00 },
    { kind: 'deposit_refund', amountPaise: 42_000_00 },
  ];
  expect(getBalance({ payments })).toMatchObject({ paidPaise: 8_000_00, depositHeldPaise: 0 });
});

describe('a cancelled booking', () => {
  const booking = { status: 'cancelled', cancellationChargePaise: 10_000_00 };

  test('owes back its advance less the cancellation charge', () => {
    expect(getBalance({ booking, payments: [{}] }).balancePaise).toBe(-40_000_00);
  });

  test('is settled by the refund', () => {
    const payments = [{}, { kind: 'refund', amountPaise: 40_000_00 }];
    expect(getBalance({ booking, payments }).balancePaise).toBe(0);
  });

  test('ignores its invoice and credit notes', () => {
    expect(getBalance({ booking, invoice: true, creditNotes: [{}] }).balancePaise).toBe(10_000_00);
  });
});

test('revenue is net of refunds, without deposits or imported advances', () => {
  const payments = [
    {},
    { kind: 'refund', amountPaise: 5_000_00 },
    { kind: 'deposit' },
    { isOpening: true },
    VOIDED,
  ];
  expect(calculateRevenuePaise(payments.map(buildPayment))).toBe(45_000_00);
});
