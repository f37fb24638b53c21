import { buildRawUpdate } from '../../test/changes';
import { createBilledAccount, recordPayment } from '../support/billing';
import { captureWhenVisible, LINE_ITEMS, LONGEST_BILL } from '../support/billingScreenshots';
import { ApiClient, expect, test } from '../support/fixtures';
import { setRoleFlags } from '../support/roles';

// Each test captures several screens in every variant.
test.slow();

test('payments tab', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Payments');
  await captureWhenVisible({ app, capture }, 'Dues outstanding', 'payments-dues');
  for (const list of ['Received', 'Refunds', 'Deposits']) {
    await app.press(new RegExp(`^${list}`), 'tab');
    await capture(`payments-${list.toLowerCase()}`);
  }
});

test('payments tab of a new account', async ({ app, capture }) => {
  const { owner } = await createBilledAccount({ lineItems: [] });
  await app.signIn(owner, 'Payments');
  await captureWhenVisible({ app, capture }, 'Nothing is due', 'payments-empty');
});

test('payments tab without revenue figures', async ({ app, capture }) => {
  const account = await createBilledAccount();
  await recordPayment(account);
  await setRoleFlags(account.owner, 'frontdesk', ['booking.write', 'payment.write']);
  await app.signIn(await account.owner.addMember('frontdesk'), 'Payments', { list: 'received' });
  await captureWhenVisible({ app, capture }, 'UPI', 'payments-without-revenue');
});

test('payment and receipt', async ({ app, capture }) => {
  const { owner, bookingId } = await createBilledAccount({ lineItems: LINE_ITEMS });
  await app.signIn(owner, 'Instalments', { bookingId });
  await app.press('25% · 50% · 25%');
  await capture('payment-instalments');
  await app.press('Save');
  await app.open('PaymentForm', { bookingId });
  await expect(app.getControl('Save')).toBeEnabled();
  await capture('payment-form');
  await app.fill('Amount', '200000');
  await app.press('Cash', 'radio');
  await captureWhenVisible({ app, capture }, /Income-tax Act/, 'payment-cash-warning');
  await app.press('UPI', 'radio');
  await app.press('Save');
  await captureWhenVisible({ app, capture }, /^HALL\/R/, 'payment-receipt');
  await app.press('More actions');
  await app.press('Void payment');
  await captureWhenVisible({ app, capture }, /no longer counts/, 'payment-void');
  await app.open('BookingDetail', { bookingId });
  await app.getText('Instalment 3').scrollIntoViewIfNeeded();
  await capture('payment-booking-section');
});

test('provisional and void receipts', async ({ app, capture }) => {
  const { owner, bookingId } = await createBilledAccount();
  await app.signIn(owner, 'PaymentForm', { bookingId });
  await app.fill('Amount', '50000');
  await app.goOffline();
  await app.press('Save');
  await captureWhenVisible({ app, capture }, 'Provisional', 'payment-receipt-provisional');
  await app.goOnline();
  await expect(app.getText(/^HALL\/R/)).toBeVisible();
  await app.press('More actions');
  await app.press('Void payment');
  await app.fill('Reason', 'Cheque bounced');
  await app.press('Void payment');
  await captureWhenVisible({ app, capture }, /^Void$/, 'payment-receipt-void');
});

test('refused receipt', async ({ app, capture }) => {
  const { owner, bookingId } = await createBilledAccount();
  await app.signIn(await owner.addMember('accountant'), 'PaymentForm', { bookingId });
  await app.fill('Amount', '50000');
  await app.goOffline();
  await app.press('Save');
  await setRoleFlags(owner, 'accountant', ['payment.read']);
  await app.goOnline();
  await captureWhenVisible({ app, capture }, 'Not accepted', 'payment-receipt-refused');
});

test('deposit', async ({ app, capture }) => {
  const account = await createBilledAccount();
  const { owner, bookingId } = account;
  await recordPayment(account, { kind: 'deposit' });
  await app.signIn(owner, 'BookingDetail', { bookingId });
  await app.getControl('Apply deposit to bill').scrollIntoViewIfNeeded();
  await capture('payment-deposit-held');
  await app.press('Return deposit');
  await app.fill('Amount', '60000');
  await app.press('Save');
  await captureWhenVisible(
    { app, capture },
    'Check the fields marked in red',
    'payment-deposit-error',
  );
});

test('refund', async ({ app, capture }) => {
  const account = await createBilledAccount();
  const { owner, bookingId } = account;
  await recordPayment(account);
  await owner.push([buildRawUpdate('booking', { id: bookingId }, { status: 'cancelled' })]);
  await app.signIn(owner, 'PaymentForm', { bookingId, kind: 'refund' });
  await expect(app.getControl('Save')).toBeEnabled();
  await capture('payment-refund');
});

test('venue defaults', async ({ app, capture }) => {
  const { owner, venueId } = await createBilledAccount();
  await app.signIn(owner, 'BillingDefaults', { venueId });
  await app.press('50% · 50%');
  await capture('payment-defaults');
});

test('payment form of the front desk', async ({ app, capture }) => {
  const { owner, bookingId } = await createBilledAccount();
  await app.signIn(await owner.addMember('frontdesk'), 'PaymentForm', { bookingId });
  await captureWhenVisible({ app, capture }, /not part of your role/, 'payment-not-permitted');
});

test('longest name and amount in payments', async ({ app, capture }) => {
  const account = await createBilledAccount(LONGEST_BILL);
  const paymentId = await recordPayment(account, { amountPaise: 23_456_789_00 });
  await app.signIn(account.owner, 'Payments');
  await app.getControl(/^Remind/).scrollIntoViewIfNeeded();
  await capture('payments-long');
  await app.open('Receipt', { paymentId });
  await captureWhenVisible({ app, capture }, /^HALL\/R/, 'payment-receipt-long');
});
