import { buildBilledBooking } from '../../test/bills';
import { buildLineItem } from '../../test/factories';
import { formatAmountInWords } from './amountInWords';
import {
  buildInvoiceDraft,
  calculateBillTotals,
  formatDocumentNumber,
  getNextInvoiceSeq,
  isInvoiceOutdated,
  listMissingDetails,
} from './invoice';
import { listTaxRows } from './summaryRows';
import { sumTaxesByRate } from './tax';
import { buildUpiLink } from './upi';

const CANCELLED = { status: 'cancelled', cancellationChargePaise: 10_000_50 };

function buildDraft(overrides, placeOfSupply) {
  return buildInvoiceDraft(buildBilledBooking(overrides).bill, {
    placeOfSupply,
    getVenueName: () => 'Shubham Hall',
  });
}

describe('buildInvoiceDraft', () => {
  test('charges IGST to a customer in another state', () => {
    expect(buildDraft({ customer: { stateCode: '29' } })).toMatchObject({
      placeOfSupply: '29',
      cgst: 0,
      igst: 18_000_00,
    });
  });

  test("charges CGST and SGST when the venue's state is chosen", () => {
    expect(buildDraft({ customer: { stateCode: '29' } }, '27')).toMatchObject({
      cgst: 9_000_00,
      sgst: 9_000_00,
      igst: 0,
    });
  });

  test('bills a cancellation charge as one hall line that includes its tax', () => {
    expect(buildDraft({ booking: CANCELLED })).toMatchObject({
      lines: [{ kind: 'hall', hsnSac: '997212', taxablePaise: 8_475_00, cgst: 762_75 }],
      roundOffPaise: 0,
      grandTotal: 10_000_50,
    });
  });

  test('has no line for a cancelled booking without a charge', () => {
    expect(buildDraft({ booking: { status: 'cancelled' } }).lines).toEqual([]);
  });
});

test('lists rooms at two rates on separate tax rows', () => {
  const lineItems = [
    { kind: 'room', unitPaise: 7_000_00, gstRatePct: 5 },
    { kind: 'room', unitPaise: 9_000_00, gstRatePct: 18 },
  ];
  const { lines } = calculateBillTotals(buildBilledBooking({ lineItems }).bill);
  expect(listTaxRows(sumTaxesByRate(lines), '04')).toEqual([
    { label: 'CGST 2.5%', amountPaise: 175_00 },
    { label: 'UTGST 2.5%', amountPaise: 175_00 },
    { label: 'CGST 9%', amountPaise: 810_00 },
    { label: 'UTGST 9%', amountPaise: 810_00 },
  ]);
});

describe('isInvoiceOutdated', () => {
  const { bill, booking, venue } = buildBilledBooking({ invoice: true });

  test('is false when only the venue has changed', () => {
    expect(isInvoiceOutdated({ ...bill, venue: { ...venue, chargesGst: false } })).toBe(false);
  });

  test('is true after an item is added', () => {
    const lineItems = [...bill.lineItems, buildLineItem({ bookingId: booking.id })];
    expect(isInvoiceOutdated({ ...bill, lineItems })).toBe(true);
  });

  test('is true after the discount changes', () => {
    expect(isInvoiceOutdated({ ...bill, booking: { ...booking, discountPaise: 100 } })).toBe(true);
  });

  test('is false once a credit note makes up for a later discount', () => {
    const credited = buildBilledBooking({
      invoice: true,
      creditNotes: [{ amountPaise: 11_800_00 }],
    });
    const discounted = { ...credited.booking, discountPaise: 10_000_00 };
    expect(isInvoiceOutdated({ ...credited.bill, booking: discounted })).toBe(false);
  });

  test('is true after a cancellation', () => {
    expect(isInvoiceOutdated(buildBilledBooking({ booking: CANCELLED, invoice: true }).bill)).toBe(
      true,
    );
  });

  test('is false once a cancelled booking is credited down to its charge', () => {
    const creditNotes = [{ amountPaise: 107_999_50 }];
    expect(
      isInvoiceOutdated(
        buildBilledBooking({ booking: CANCELLED, invoice: true, creditNotes }).bill,
      ),
    ).toBe(false);
  });
});

test.each([
  [49_999_00, ['supplierGstin', 'supplierAddress']],
  [50_000_00, ['supplierGstin', 'supplierAddress', 'recipientAddress']],
])('at a taxable value of %i paise, a bare invoice lacks %p', (unitPaise, expected) => {
  expect(listMissingDetails(buildDraft({ lineItems: [{ unitPaise }] }))).toEqual(expected);
});

test.each([
  [undefined, 'HALL/26-27/0042'],
  ['R', 'HALL/R2627/0042'],
])('formats a number of series %p as %s', (series, expected) => {
  expect(formatDocumentNumber({ prefix: 'HALL', financialYear: 2026, sequence: 42, series })).toBe(
    expected,
  );
});

test('the next invoice number restarts in a new financial year', () => {
  expect(getNextInvoiceSeq({ invoiceFinancialYear: 2026, nextInvoiceSeq: 43 }, 2027)).toBe(1);
});

test.each([
  [0, 'Rupees Zero Only'],
  [118_000_00, 'Rupees One Lakh Eighteen Thousand Only'],
  [2_387_919_00, 'Rupees Twenty Three Lakh Eighty Seven Thousand Nine Hundred Nineteen Only'],
  [1_000_000_000_00, 'Rupees One Hundred Crore Only'],
  [20_50, 'Rupees Twenty and Fifty Paise Only'],
])('spells %i paise', (paise, expected) => {
  expect(formatAmountInWords(paise)).toBe(expected);
});

test('encodes the name and note of a UPI link', () => {
  const request = {
    upiId: 'hall@bank',
    payeeName: 'R&R Hall',
    amountPaise: 68_000_00,
    note: 'HALL/26-27/0001',
  };
  expect(buildUpiLink(request)).toBe(
    'upi://pay?pa=hall@bank&pn=R%26R%20Hall&am=68000.00&cu=INR&tn=HALL%2F26-27%2F0001',
  );
});
