import { buildConfirmationDocument } from '../lib/documents/confirmationDocument';
import { buildUpdate } from '../lib/sync/changes';
import { buildBilledBooking } from '../test/bills';
import { readDocumentText } from '../test/documentText';
import { applyChanges } from '../test/factories';
import { selectConfirmation } from './confirmation';
import { selectMissingPdfs, selectPdf } from './documents';

const VENUE = {
  legalName: 'Shubham LLP',
  address: 'FC Road, Pune',
  gstin: '27ZZZCZ9901Z1Z9',
  upiId: 'shubham@bank',
  termsAndConditions: 'No fireworks',
};
const VIEWER = { today: '2026-12-01', canSeePayments: true };

const readText = ({ html }) => readDocumentText(html);

function buildInvoicePdf(overrides) {
  const { records, invoice } = buildBilledBooking({ venue: VENUE, invoice: true, ...overrides });
  return selectPdf(records, 'invoice', invoice);
}

function buildReceiptPdf(payments, overrides) {
  const { records, payment } = buildBilledBooking({ venue: VENUE, payments, ...overrides });
  return selectPdf(records, 'payment', payment);
}

describe('an invoice', () => {
  test.each([
    'Tax invoice No. HALL/26-27/0001 Date 1 Dec 2026 Original for recipient',
    'Shubham LLP FC Road, Pune GSTIN 27ZZZCZ9901Z1Z9',
    'Place of supply: Maharashtra (27) Reverse charge: No',
    'Hall rental 997212 1 1,00,000.00',
    'CGST 9% ₹9,000.00 SGST 9% ₹9,000.00 Total ₹1,18,000.00 Paid ₹50,000.00 Balance ₹68,000.00',
    'Rupees One Lakh Eighteen Thousand Only',
    'shubham@bank Scan to pay ₹68,000',
    'No fireworks For Shubham LLP Authorised signatory',
  ])('shows "%s"', (expected) => {
    expect(readText(buildInvoicePdf({ payments: [{}] }))).toContain(expected);
  });

  test('gives an imported advance no date or mode', () => {
    expect(readText(buildInvoicePdf({ payments: [{ isOpening: true, mode: 'cash' }] }))).toContain(
      'Payments received ₹50,000 · Earlier advance',
    );
  });

  test('is dated in Indian time', () => {
    expect(readText(buildInvoicePdf({ invoice: { issuedAt: '2027-03-31T18:30:00Z' } }))).toContain(
      'Date 1 Apr 2027',
    );
  });

  test('mentions no tax at a venue that charges no GST', () => {
    expect(readText(buildInvoicePdf({ venue: { chargesGst: false } }))).not.toMatch(/tax|GST/i);
  });

  test("escapes users' text", () => {
    const text = '<img src=x>';
    const { html } = buildInvoicePdf({
      venue: { name: text, address: text, termsAndConditions: text },
      customer: { name: text, address: text },
      booking: { eventType: text },
      lineItems: [{ description: text }],
    });
    expect(html).not.toContain('<img');
  });

  test('asks for no payment once it is void', () => {
    const actual = readText(
      buildInvoicePdf({ invoice: { status: 'void', voidReason: 'Wrong name' } }),
    );
    expect(actual).toContain('Void: Wrong name');
    expect(actual).not.toContain('Scan to pay');
  });

  test('is unchanged by a later edit of the venue and customer', () => {
    const { records, invoice, venue, customer } = buildBilledBooking({
      venue: VENUE,
      invoice: true,
    });
    const expected = selectPdf(records, 'invoice', invoice).html;
    const edits = [
      buildUpdate('venue', venue, { address: 'Elsewhere' }),
      buildUpdate('customer', customer, { name: 'Other' }),
    ];
    expect(selectPdf(applyChanges(records, edits), 'invoice', invoice).html).toBe(expected);
  });

  test.each([
    ['before', '2026-11-30T06:00:00Z', true],
    ['after', '2026-12-02T06:00:00Z', false],
  ])('with a payment %s its issue (%s) has isOriginal %p', (_, createdAt, expected) => {
    expect(buildInvoicePdf({ payments: [{ createdAt }] }).isOriginal).toBe(expected);
  });
});

describe('a receipt', () => {
  test('shows the tax that the advance includes', () => {
    expect(readText(buildReceiptPdf([{ amountPaise: 59_000_00 }]))).toContain(
      'Taxable value ₹50,000.00 CGST 9% ₹4,500.00 SGST 9% ₹4,500.00',
    );
  });

  test('shows the UPI id', () => {
    expect(readText(buildReceiptPdf([{}]))).toContain('Pay by UPI shubham@bank');
  });

  test('asks for no payment once it is void', () => {
    const voided = { voidedAt: '2026-12-01T06:00:00Z', voidReason: 'Mistake' };
    expect(readText(buildReceiptPdf([voided]))).not.toContain('Pay by UPI');
  });

  test('is provisional without a number', () => {
    expect(readText(buildReceiptPdf([{ receiptNo: undefined }]))).toContain('Provisional');
  });

  test('for a deposit shows no tax', () => {
    expect(readText(buildReceiptPdf([{ kind: 'deposit' }]))).not.toContain('CGST');
  });
});

test('a refund voucher names the receipt that it refunds', () => {
  const pdf = buildReceiptPdf([
    { kind: 'refund', receiptNo: 'HALL/F2627/0001' },
    { paidOn: '2026-11-20' },
  ]);
  expect(readText(pdf)).toContain('Against receipt: HALL/R2627/0001 dated 20 Nov 2026');
});

test('a refund voucher adds up when part of the refund carries no tax', () => {
  const taxes = [{ gstRatePct: 18, taxablePaise: 10_000_00, cgst: 900_00, sgst: 900_00, igst: 0 }];
  const pdf = buildReceiptPdf([
    { kind: 'refund', amountPaise: 20_000_00, placeOfSupply: '27', taxes },
  ]);
  expect(readText(pdf)).toContain('SGST 9% ₹900.00 Amount without tax ₹8,200.00 Total ₹20,000.00');
});

test('a credit note names its invoice', () => {
  const { records, bill } = buildBilledBooking({ invoice: true, creditNotes: [{}] });
  expect(readText(selectPdf(records, 'creditNote', bill.creditNotes[0]))).toContain(
    'Against invoice HALL/26-27/0001 dated 1 Dec 2026',
  );
});

describe('a confirmation', () => {
  const readConfirmation = (records, booking, viewer = VIEWER) =>
    readText(buildConfirmationDocument(selectConfirmation(records, booking.id, viewer)));

  test('says that a synced booking is confirmed', () => {
    const { records, booking } = buildBilledBooking();
    expect(readConfirmation(records, booking)).toContain(
      'Wedding 12 Dec 2026 Shubham Hall Evening, 5 pm – 11 pm 300 Confirmed',
    );
  });

  test('never says that an unsynced booking is confirmed', () => {
    const { records, booking } = buildBilledBooking({ booking: { status: 'tentative' } });
    const pending = applyChanges(records, [
      buildUpdate('booking', booking, { status: 'confirmed' }),
    ]);
    expect(readConfirmation(pending, booking)).not.toMatch(/confirm/i);
  });

  test('shows no balance for a member who may not see payments', () => {
    const { records, booking } = buildBilledBooking();
    expect(readConfirmation(records, booking, { ...VIEWER, canSeePayments: false })).not.toContain(
      'Balance',
    );
  });
});

test.each([
  ["the member's new receipt", {}, 1],
  ['a stored receipt', { hasPdf: true }, 0],
  ["another member's receipt", { createdBy: 'member-2' }, 0],
  ['a receipt older than a week', { createdAt: '2026-11-20T06:00:00Z' }, 0],
])('selectMissingPdfs for %s', (_, fields, expectedCount) => {
  const payments = [
    { hasPdf: false, createdBy: 'member-1', createdAt: '2026-12-01T05:00:00Z', ...fields },
  ];
  const uploader = {
    memberId: 'member-1',
    can: () => true,
    nowMs: Date.parse('2026-12-01T06:00:00Z'),
  };
  expect(selectMissingPdfs(buildBilledBooking({ payments }).records, uploader)).toHaveLength(
    expectedCount,
  );
});
