import { randomUUID } from 'node:crypto';

import { addDays, getToday } from '../lib/domain/dates';
import { buildPayment, buildVenue } from '../test/factories';
import { buildRawUpdate } from '../test/hall';
import { createBilledAccount, createImportedAccount, readDocumentText } from './support/billing';
import { getFigure } from './support/figures';
import { expect, test } from './support/fixtures';

const issueInvoice = (owner, bookingId) =>
  owner.call('POST', '/invoices', { id: randomUUID(), bookingId });
const recordAdvance = (owner, bookingId, fields) =>
  owner.createRecords({ payment: [buildPayment({ bookingId, paidOn: getToday(), ...fields })] });

async function issueFromBooking(app, { owner, bookingId }) {
  await app.signIn(owner, 'BookingDetail', { bookingId });
  await app.press('Create invoice');
  await app.press('Issue invoice');
  await expect(app.getControl('Share PDF')).toBeVisible();
}

test('Acceptance check 3: Intra-state GST', async ({ app }) => {
  const account = await createBilledAccount();

  await issueFromBooking(app, account);

  await expect(getFigure(app, 'CGST 9%', '₹9,000.00')).toBeVisible();
  await expect(getFigure(app, 'SGST 9%', '₹9,000.00')).toBeVisible();
  await expect(getFigure(app, 'Total', '₹1,18,000.00')).toBeVisible();
  expect(await account.owner.listRecords('invoice')).toMatchObject([
    { cgst: 9_000_00, sgst: 9_000_00, igst: 0, grandTotal: 118_000_00 },
  ]);
});

test('Acceptance check 4: Inter-state GST', async ({ app }) => {
  const account = await createBilledAccount({ customer: { stateCode: '29' } });

  await issueFromBooking(app, account);

  await expect(getFigure(app, 'IGST 18%', '₹18,000.00')).toBeVisible();
  expect(await account.owner.listRecords('invoice')).toMatchObject([
    { cgst: 0, sgst: 0, igst: 18_000_00 },
  ]);
});

test('Acceptance check 5: Balance after advance', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  await issueInvoice(owner, bookingId);
  await app.signIn(owner, 'BookingDetail', { bookingId });

  await app.press('Record payment');
  await app.fill('Amount', '50000');
  await app.press('Save');

  await expect(app.getText(/^HALL\/R\d{4}\/0001$/)).toBeVisible();
  await expect(getFigure(app, 'Balance', '₹68,000')).toBeVisible();
  await app.open('Payments', { list: 'dues' });
  await expect(app.getControl(/Anil Kulkarni wedding/)).toBeVisible();
  await expect(app.getControl('Remind Anil Kulkarni about ₹68,000')).toBeVisible();
});

test('Acceptance check 11: Sharing fallback', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  const paymentId = randomUUID();
  await recordAdvance(owner, bookingId, { id: paymentId });
  await app.configure({ isWhatsAppInstalled: false });
  await app.signIn(owner, 'Receipt', { paymentId });

  await app.press('Share PDF');

  const actual = await app.takeExternalAction();
  expect(actual).toMatchObject({
    type: 'shareFile',
    mimeType: 'application/pdf',
    fileName: expect.stringMatching(/^Receipt-HALL-R\d{4}-0001\.pdf$/),
  });
  expect(readDocumentText(actual.html)).toContain('₹50,000.00');
});

test("sends the receipt of an advance on today's event in five taps from Home", async ({ app }) => {
  const { owner } = await createBilledAccount({ booking: { date: getToday() } });
  await app.signIn(owner);

  await app.press(/Anil Kulkarni wedding/);
  await app.press('Record payment');
  await app.fill('Amount', '50000');
  await app.press('Cash', 'radio');
  await app.press('Save');
  await app.press('Share PDF');

  expect(await app.takeExternalAction()).toMatchObject({
    type: 'whatsAppFile',
    phone: '9000000101',
    text: expect.stringContaining('Balance: ₹68,000'),
  });
});

test('numbers an advance that was taken offline once the phone reconnects', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  await app.signIn(owner, 'PaymentForm', { bookingId });
  await expect(app.getControl('Amount', 'textbox')).toHaveValue('1,18,000');
  await app.goOffline();

  await app.fill('Amount', '59000');
  await app.press('Save');
  await app.press('Share PDF');
  expect(readDocumentText((await app.takeExternalAction()).html)).toContain('Provisional');
  await app.goOnline();

  await expect(app.getText(/^HALL\/R\d{4}\/0001$/)).toBeVisible();
  expect(await owner.listRecords('payment')).toMatchObject([
    { taxes: [{ gstRatePct: 18, taxablePaise: 50_000_00 }] },
  ]);
});

test('voids and reissues an invoice whose items have changed', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  await issueInvoice(owner, bookingId);
  const [lineItem] = await owner.listRecords('lineItem');
  await owner.push([buildRawUpdate('lineItem', lineItem, { unitPaise: 200_000_00 })]);
  await app.signIn(owner, 'BookingDetail', { bookingId });

  await app.press('Void and reissue');
  await app.fill('Reason', 'Larger hall');
  await app.press('Void invoice');
  await app.press('Issue invoice');

  await expect(app.getText(/^HALL\/\d\d-\d\d\/0002$/)).toBeVisible();
  await expect(getFigure(app, 'Total', '₹2,36,000.00')).toBeVisible();
});

test('reduces the balance by a credit note', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  await issueInvoice(owner, bookingId);
  await app.signIn(owner, 'Invoice', { bookingId });

  await app.press('More actions');
  await app.press('Issue credit note');
  await app.fill('Amount including GST', '11800');
  await app.fill('Reason', 'Power cut');
  await app.press('Issue credit note');

  await expect(getFigure(app, 'Balance', '₹1,06,200.00')).toBeVisible();
  await app.press(/^Share credit note/);
  expect(readDocumentText((await app.takeExternalAction()).html)).toContain(
    'Taxable value ₹10,000.00 CGST 9% ₹900.00',
  );
});

test('refunds a cancelled booking less a charge, and invoices the charge', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  await recordAdvance(owner, bookingId);
  await owner.push([buildRawUpdate('booking', { id: bookingId }, { status: 'cancelled' })]);
  await app.signIn(owner, 'Payments', { list: 'refunds' });

  await app.press(/Anil Kulkarni wedding/);
  await app.press('Record refund');
  await app.press(/Cancellation charge/);
  await app.fill('Cancellation charge', '11800');
  await app.press('Save');
  await expect(app.getControl('Amount', 'textbox')).toHaveValue('38,200');
  await app.press('Save');
  await expect(app.getText(/^HALL\/F\d{4}\/0001$/)).toBeVisible();
  await app.press('Back');
  await app.press('Create invoice');
  await app.press('Issue invoice');

  await expect(app.getControl('Share PDF')).toBeVisible();
  await expect(getFigure(app, 'Total', '₹11,800.00')).toBeVisible();
  await expect(getFigure(app, 'Balance', '₹0.00')).toBeVisible();
});

test('shares the stored PDF of a receipt from another phone', async ({ app, otherApp }) => {
  const { owner, bookingId, venueId } = await createBilledAccount();
  const paymentId = randomUUID();
  await recordAdvance(owner, bookingId, { id: paymentId });
  await app.signIn(owner);
  await expect.poll(() => owner.listRecords('payment')).toMatchObject([{ hasPdf: true }]);
  await owner.push([buildRawUpdate('venue', { id: venueId }, { address: 'New address' })]);

  await otherApp.signIn(await owner.addMember('accountant'), 'Receipt', { paymentId });
  await otherApp.press('Share PDF');

  expect((await otherApp.takeExternalAction()).html).toContain('Fergusson College Road');
});

test('stores a PDF that the server lacks when a phone first shares it', async ({
  app,
  otherApp,
}) => {
  const { owner, bookingId, venueId } = await createBilledAccount();
  const paymentId = randomUUID();
  await recordAdvance(owner, bookingId, { id: paymentId });
  await app.signIn(await owner.addMember('accountant'), 'Receipt', { paymentId });
  await app.press('Share PDF');
  const expected = (await app.takeExternalAction()).html;
  await expect.poll(() => owner.listRecords('payment')).toMatchObject([{ hasPdf: true }]);
  await owner.push([buildRawUpdate('venue', { id: venueId }, { address: 'New address' })]);

  await otherApp.signIn(await owner.addMember('manager'), 'Receipt', { paymentId });
  await otherApp.press('Share PDF');

  expect((await otherApp.takeExternalAction()).html).toBe(expected);
});

test('invoices an imported booking at its imported total', async ({ app }) => {
  const { owner, bookingId } = await createImportedAccount();
  await app.signIn(owner, 'BookingDetail', { bookingId });

  await app.press('Create invoice');
  await app.press('Turn into an item');
  await app.press('Issue invoice');

  await expect(app.getControl('Share PDF')).toBeVisible();
  await expect(getFigure(app, 'Total', '₹1,00,000.00')).toBeVisible();
  await expect(getFigure(app, 'Balance', '₹75,000.00')).toBeVisible();
});

test('collects a due at an archived venue', async ({ app }) => {
  const { owner, venueId } = await createBilledAccount({
    booking: { date: addDays(getToday(), -3) },
  });
  await owner.createRecords({ venue: [buildVenue({ name: 'Lawn', invoicePrefix: 'LAWN' })] });
  await owner.push([buildRawUpdate('venue', { id: venueId }, { archived: true })]);
  await app.signIn(owner);

  await app.press(/Dues outstanding\W*₹1,18,000/);
  await app.press(/Anil Kulkarni wedding/);
  await app.press('Record payment');
  await app.press('Save');

  await expect(app.getText(/^HALL\/R\d{4}\/0001$/)).toBeVisible();
});

test('does not issue the invoice on a double tap that closes the event', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount({ booking: { date: getToday() } });
  await app.signIn(owner, 'CloseEvent', { bookingId });

  await app.getControl('Save and review invoice').dblclick();

  await expect(app.getControl('Issue invoice')).toBeEnabled();
  expect(await owner.listRecords('invoice')).toEqual([]);
});

test('reminds a customer of the instalment that is due', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount({
    booking: { date: addDays(getToday(), 60) },
  });
  await app.signIn(owner, 'BookingDetail', { bookingId });

  await app.press('Instalments');
  await app.press('25% · 50% · 25%');
  await app.press('Save');
  await expect(app.getText('Instalment 3')).toBeVisible();
  await app.open('Payments');
  await expect(app.getControl('Due soon', 'heading')).toBeVisible();
  await app.press(/^Remind/);

  expect(await app.takeExternalAction()).toMatchObject({
    type: 'whatsAppText',
    phone: '9000000101',
    text: expect.stringContaining('₹29,500 is due'),
  });
});
