import { buildBilledBooking } from '../../test/bills';
import { calculatePaymentTaxes } from './paymentTaxes';

const PAYMENT = { kind: 'payment', amountPaise: 59_000_00 };
const TAX_AT_18 = {
  gstRatePct: 18,
  taxablePaise: 50_000_00,
  cgst: 4_500_00,
  sgst: 4_500_00,
  igst: 0,
};
const ADVANCE = { ...PAYMENT, taxes: [TAX_AT_18], placeOfSupply: '27' };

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

  test('follows the issued invoice after the venue stops charging GST', () => {
    const { bill, venue } = buildBilledBooking({ invoice: true });
    const actual = calculatePaymentTaxes(
      { ...bill, venue: { ...venue, chargesGst: false } },
      PAYMENT,
    );
    expect(actual.taxes).toEqual([TAX_AT_18]);
  });

  test('reverses the tax of an advance after the venue stops charging GST', () => {
    const overrides = { venue: { chargesGst: false }, payments: [ADVANCE] };
    expect(getTaxes(overrides, { kind: 'refund' })).toEqual([TAX_AT_18]);
  });

  test('reverses no more tax than was collected', () => {
    const actual = getTaxes({ payments: [ADVANCE] }, { kind: 'refund', amountPaise: 90_000_00 });
    expect(actual).toEqual([TAX_AT_18]);
  });

  test('does not reverse the same tax twice', () => {
    const payments = [ADVANCE, { ...ADVANCE, kind: 'refund' }];
    expect(getTaxes({ payments }, { kind: 'refund' })).toEqual([]);
  });
});
