import { getToday } from '../lib/domain/dates';
import { readDocumentText } from '../test/documentText';
import { buildRawUpdate } from '../test/changes';
import { createBilledAccount, createImportedAccount, issueInvoice } from './support/billing';
import { getFigure } from './support/figures';
import { expect, test } from './support/fixtures';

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

test('voids and reissues an invoice whose items have changed', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  await issueInvoice({ owner, bookingId });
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
  await issueInvoice({ owner, bookingId });
  await app.signIn(owner, 'Invoice', { bookingId });

  await app.press('More actions');
  await app.press('Issue credit note');
  await app.fill('Amount with GST', '11800');
  await app.fill('Reason', 'Power cut');
  await app.press('Issue credit note');

  await expect(getFigure(app, 'Balance', '₹1,06,200.00')).toBeVisible();
  await app.press(/^Share credit note/);
  expect(readDocumentText((await app.takeExternalAction()).html)).toContain(
    'Taxable value ₹10,000.00 CGST 9% ₹900.00',
  );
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

test('does not issue the invoice on a double tap that closes the event', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount({ booking: { date: getToday() } });
  await app.signIn(owner, 'CloseEvent', { bookingId });

  await app.getControl('Save and review invoice').dblclick();

  await expect(app.getControl('Issue invoice')).toBeEnabled();
  expect(await owner.listRecords('invoice')).toEqual([]);
});
