import { buildBilledBooking } from '../../test/bills';
import { buildLineItem } from '../../test/factories';
import {
  buildInvoiceDraft,
  calculateBillTotals,
  calculateOverbilledPaise,
  formatDocumentNumber,
  getNextInvoiceSeq,
  isInvoiceOutdated,
  listMissingDetails,
} from './invoice';
import { listTaxRows } from './summaryRows';
import { sumTaxesByRate } from './tax';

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

describe('calculateOverbilledPaise', () => {
  test('is the invoice less its credit notes and the cancellation charge', () => {
    const creditNotes = [{ amountPaise: 8_000_00 }];
    const { bill } = buildBilledBooking({ booking: CANCELLED, invoice: true, creditNotes });
    expect(calculateOverbilledPaise(bill)).toBe(99_999_50);
  });

  test('is negative after an item is added', () => {
    const { bill, booking } = buildBilledBooking({ invoice: true });
    const lineItems = [...bill.lineItems, buildLineItem({ bookingId: booking.id })];
    expect(calculateOverbilledPaise({ ...bill, lineItems })).toBe(-118_000_00);
  });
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
