import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { getToday } from '../../lib/domain/dates';
import { buildPayment } from '../../test/factories';
import { createBilledAccount, createWeddingAccount } from '../support/billing';
import { test } from '../support/fixtures';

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
  const { owner, bookingId } = await createBilledAccount({
    customer: { name: 'श्रीमती सुनीता कुलकर्णी', address: 'कोथरूड, पुणे ४११०३८' },
  });
  const advance = buildPayment({ bookingId, paidOn: getToday(), reference: 'UTR 412345678901' });
  const refund = buildPayment({
    bookingId,
    paidOn: getToday(),
    kind: 'refund',
    amountPaise: 5_000_00,
  });
  await owner.createRecords({ payment: [advance, refund] });
  const invoice = await owner.call('POST', '/invoices', { id: randomUUID(), bookingId });

  await app.signIn(owner, 'Invoice', { bookingId });
  await printSharedDocument(app, 'Share PDF', 'invoice-1-line');
  await owner.call('POST', '/credit-notes', {
    id: randomUUID(),
    invoiceId: invoice.id,
    amountPaise: 11_800_00,
    reason: 'Power cut for an hour',
  });
  await printSharedDocument(app, /^Share credit note/, 'credit-note');
  await app.open('Receipt', { paymentId: advance.id });
  await printSharedDocument(app, 'Share PDF', 'receipt');
  await app.open('Receipt', { paymentId: refund.id });
  await printSharedDocument(app, 'Share PDF', 'refund-voucher');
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
  await owner.call('POST', '/invoices', { id: randomUUID(), bookingId });
  await app.signIn(owner, 'Invoice', { bookingId });
  await printSharedDocument(app, 'Share PDF', 'invoice-60-lines');
});

test('confirmation of a wedding', async ({ app }) => {
  const { owner, bookingId } = await createWeddingAccount();
  await app.signIn(owner, 'BookingDetail', { bookingId });
  await printSharedDocument(app, 'Share', 'confirmation');
});
