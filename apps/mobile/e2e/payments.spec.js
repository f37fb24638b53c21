import { addDays, getToday } from '../lib/domain/dates';
import { readDocumentText } from '../test/documentText';
import { buildVenue } from '../test/factories';
import { buildRawUpdate } from '../test/changes';
import { createBilledAccount, issueInvoice, recordPayment } from './support/billing';
import { getFigure } from './support/figures';
import { expect, test } from './support/fixtures';
import { setRoleFlags } from './support/roles';

test('Acceptance check 5: Balance after advance', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  await issueInvoice({ owner, bookingId });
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

test('refunds a cancelled booking less a charge, and invoices the charge', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  await recordPayment({ owner, bookingId });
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
test('records nothing on a double tap that opens the payment form', async ({ app }) => {
  const { owner, bookingId } = await createBilledAccount();
  await app.signIn(owner, 'BookingDetail', { bookingId });

  await app.getControl('Record payment').dblclick();

  await expect(app.getControl('Save')).toBeEnabled();
  expect(await owner.listRecords('payment')).toEqual([]);
});

test('keeps the extras when a member who sees no prices saves the instalments', async ({ app }) => {
  const extraPresets = [{ description: 'Generator', unitPaise: 8_000_00 }];
  const { owner, venueId } = await createBilledAccount({ venue: { extraPresets } });
  await setRoleFlags(owner, 'staff', ['settings.write']);
  await app.signIn(await owner.addMember('staff'), 'BillingDefaults', { venueId });

  await app.press('50% · 50%');
  await app.press('Save');

  await expect
    .poll(() => owner.listRecords('venue'))
    .toMatchObject([{ instalmentPlan: [{ percent: 50 }, { percent: 50 }], extraPresets }]);
});
