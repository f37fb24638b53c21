import { getToday } from '../lib/domain/dates';
import { readDocumentText } from '../test/documentText';
import { buildRawUpdate } from '../test/changes';
import { createBilledAccount, recordPayment } from './support/billing';
import { expect, test } from './support/fixtures';

test('Acceptance check 11: Sharing fallback', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  const paymentId = await recordPayment({ owner, bookingId });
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

test('shares the stored PDF of a receipt from another phone', async ({ app, otherApp }) => {
  const { owner, bookingId, venueId } = await createBilledAccount();
  const paymentId = await recordPayment({ owner, bookingId });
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
  const paymentId = await recordPayment({ owner, bookingId });
  await app.signIn(await owner.addMember('accountant'), 'Receipt', { paymentId });
  await app.press('Share PDF');
  const expected = (await app.takeExternalAction()).html;
  await expect.poll(() => owner.listRecords('payment')).toMatchObject([{ hasPdf: true }]);
  await owner.push([buildRawUpdate('venue', { id: venueId }, { address: 'New address' })]);

  await otherApp.signIn(await owner.addMember('manager'), 'Receipt', { paymentId });
  await otherApp.press('Share PDF');

  expect((await otherApp.takeExternalAction()).html).toBe(expected);
});
