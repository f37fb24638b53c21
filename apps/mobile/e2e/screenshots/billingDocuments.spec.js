import path from 'node:path';

import {
  createBilledAccount,
  issueCreditNote,
  issueInvoice,
  recordPayment,
} from '../support/billing';
import { LONGEST_BILL } from '../support/billingScreenshots';
import { test } from '../support/fixtures';
import { createWeddingAccount } from '../support/wedding';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Presses a share button, and prints the shared document to `screenshots/document-<name>.pdf`. */
async function printSharedDocument(app, buttonName, name) {
  await app.press(buttonName);
  const { html } = await app.takeExternalAction();
  const page = await app.page.context().newPage();
  await page.setContent(html);
  await page.pdf({
    path: path.join(OUTPUT_DIRECTORY, `document-${name}.pdf`),
    preferCSSPageSize: true,
  });
  await page.close();
}

test('documents of one line, with a name in Devanagari', async ({ app }) => {
  const account = await createBilledAccount({
    customer: { name: 'श्रीमती सुनीता कुलकर्णी', address: 'कोथरूड, पुणे ४११०३८' },
  });
  const advanceId = await recordPayment(account, { reference: 'UTR 412345678901' });
  const refundId = await recordPayment(account, { kind: 'refund', amountPaise: 5_000_00 });
  const invoice = await issueInvoice(account);

  await app.signIn(account.owner, 'Invoice', { bookingId: account.bookingId });
  await printSharedDocument(app, 'Share PDF', 'invoice-1-line');
  await issueCreditNote(account, invoice);
  await printSharedDocument(app, /^Share credit note/, 'credit-note');
  await app.open('Receipt', { paymentId: advanceId });
  await printSharedDocument(app, 'Share PDF', 'receipt');
  await app.open('Receipt', { paymentId: refundId });
  await printSharedDocument(app, 'Share PDF', 'refund-voucher');
});

test('documents with the longest names and amounts', async ({ app }) => {
  const { name } = LONGEST_BILL.customer;
  const account = await createBilledAccount({
    venue: { name: `${name} Kalyana Mandapam`, legalName: `${name} Hospitality Private Limited` },
    customer: { name },
    booking: { discountPaise: 12_345_678_00 },
    lineItems: [
      { description: name, unitPaise: 123_456_789_00 },
      { description: 'Catering', qty: 12_345.678, unitPaise: 999_99, gstRatePct: 0.25 },
    ],
  });
  const paymentId = await recordPayment(account, { amountPaise: 123_456_789_00, reference: name });
  await issueInvoice(account);

  await app.signIn(account.owner, 'Invoice', { bookingId: account.bookingId });
  await printSharedDocument(app, 'Share PDF', 'invoice-long');
  await app.open('Receipt', { paymentId });
  await printSharedDocument(app, 'Share PDF', 'receipt-long');
});

test('invoice of 60 lines, with a name in Tamil', async ({ app }) => {
  const lineItems = Array.from({ length: 60 }, (_, index) => ({
    description:
      index % 7 === 0
        ? 'Stage, mandap and entrance decoration with fresh marigolds'
        : `Item ${index + 1}`,
    qty: index + 1,
    unitPaise: 12_345_67,
    gstRatePct: index % 2 === 0 ? 18 : 5,
  }));
  const { owner, bookingId } = await createBilledAccount({
    lineItems,
    booking: { discountPaise: 250_000_00 },
    customer: {
      name: 'திருமதி மீனாட்சி சுந்தரம்',
      address: 'மயிலாப்பூர், சென்னை',
      stateCode: '33',
      gstin: '33ZZZPZ9903Z1ZN',
    },
  });
  await issueInvoice({ owner, bookingId });
  await app.signIn(owner, 'Invoice', { bookingId });
  await printSharedDocument(app, 'Share PDF', 'invoice-60-lines');
});

test('confirmation and invoice of a wedding', async ({ app }) => {
  const { owner, bookingId } = await createWeddingAccount();
  await app.signIn(owner, 'BookingDetail', { bookingId });
  await printSharedDocument(app, 'Share', 'confirmation');
  await issueInvoice({ owner, bookingId });
  await app.open('Invoice', { bookingId });
  await printSharedDocument(app, 'Share PDF', 'invoice-wedding');
});
