import { randomUUID } from 'node:crypto';

import { getToday } from '../../lib/domain/dates';
import { buildPayment } from '../../test/factories';
import { buildRawUpdate } from '../../test/hall';
import {
  createBilledAccount,
  createImportedAccount,
  createWeddingAccount,
} from '../support/billing';
import { ApiClient, expect, test } from '../support/fixtures';

const LINE_ITEMS = [
  { description: 'Hall rental, Evening' },
  {
    kind: 'food',
    description: 'Dinner buffet',
    qty: 450,
    unitPaise: 850_00,
    gstRatePct: 5,
    hsnSac: '996334',
  },
  {
    kind: 'decoration',
    description: 'Stage and floral décor',
    unitPaise: 60_000_00,
    hsnSac: '998596',
  },
];

// Each test captures several screens in every variant.
test.slow();

async function captureWhenVisible({ app, capture }, text, name) {
  await expect(app.getText(text)).toBeVisible();
  await capture(name);
}

test('payments tab', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Payments');
  await captureWhenVisible({ app, capture }, 'Dues outstanding', 'payments-dues');
  for (const list of ['Received', 'Refunds', 'Deposits']) {
    await app.press(new RegExp(`^${list}`), 'tab');
    await capture(`payments-${list.toLowerCase()}`);
  }
  await app.open('UnbilledEvents');
  await captureWhenVisible({ app, capture }, 'Events to bill', 'closing-unbilled');
});

test('empty states', async ({ app, capture }) => {
  const { owner, bookingId } = await createBilledAccount({ lineItems: [] });
  await app.signIn(owner, 'Payments');
  await captureWhenVisible({ app, capture }, 'Nothing is due', 'payments-empty');
  await app.open('Invoice', { bookingId });
  await captureWhenVisible({ app, capture }, 'Nothing to invoice', 'invoice-empty');
});

test('payment and receipt', async ({ app, capture }) => {
  const { owner, bookingId } = await createBilledAccount({ lineItems: LINE_ITEMS });
  await app.signIn(owner, 'Instalments', { bookingId });
  await app.press('25% · 50% · 25%');
  await capture('payment-instalments');
  await app.press('Save');
  await app.open('PaymentForm', { bookingId });
  await captureWhenVisible({ app, capture }, 'Paid by', 'payment-form');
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

test('invoice', async ({ app, capture }) => {
  const { owner, bookingId, venueId } = await createBilledAccount({
    lineItems: LINE_ITEMS,
    customer: { name: 'Kulkarni family', stateCode: '29' },
  });
  await owner.createRecords({
    payment: [buildPayment({ bookingId, amountPaise: 200_000_00, paidOn: getToday() })],
  });
  await app.signIn(owner, 'Invoice', { bookingId });
  await captureWhenVisible({ app, capture }, 'Not issued yet', 'invoice-preview');
  await app.press("Customer's address");
  await captureWhenVisible({ app, capture }, "Customer's billing details", 'invoice-customer');
  await app.press('Close');
  const invoice = await owner.call('POST', '/invoices', {
    id: randomUUID(),
    bookingId,
    placeOfSupply: '27',
  });
  await captureWhenVisible({ app, capture }, invoice.number, 'invoice-issued');
  await app.open('CreditNoteForm', { invoiceId: invoice.id });
  await captureWhenVisible({ app, capture }, 'Reason', 'invoice-credit-note');
  await app.open('BillingDetails', { venueId });
  await captureWhenVisible({ app, capture }, 'Legal name', 'invoice-billing-details');
  await app.open('BillingDefaults', { venueId });
  await app.press('50% · 50%');
  await capture('invoice-billing-defaults');
  await owner.push([buildRawUpdate('booking', { id: bookingId }, { status: 'cancelled' })]);
  await app.open('BookingDetail', { bookingId });
  await app.getText('₹2,00,000 received').scrollIntoViewIfNeeded();
  await captureWhenVisible({ app, capture }, 'Cancellation charge', 'invoice-cancelled-booking');
});

test('imported booking', async ({ app, capture }) => {
  const { owner, bookingId } = await createImportedAccount();
  await app.signIn(owner, 'Invoice', { bookingId });
  await captureWhenVisible({ app, capture }, 'This total was imported', 'invoice-imported');
});

test('longest name and amount', async ({ app, capture }) => {
  const { owner, bookingId } = await createBilledAccount({
    customer: { name: 'Venkatanarasimharajuvaripeta Subramaniam Krishnamurthy Iyer' },
    lineItems: [{ unitPaise: 123_456_789_00, gstRatePct: 0 }],
  });
  await app.signIn(owner, 'Payments');
  await app.getControl(/^Remind/).scrollIntoViewIfNeeded();
  await capture('payments-long');
  await app.open('Invoice', { bookingId });
  await captureWhenVisible({ app, capture }, 'Not issued yet', 'invoice-long');
});

test('close event', async ({ app, capture }) => {
  const { owner, bookingId } = await createWeddingAccount();
  await owner.createRecords({
    payment: [buildPayment({ bookingId, kind: 'deposit', paidOn: getToday() })],
  });
  await app.signIn(owner, 'CloseEvent', { bookingId });
  await app.fill('Sangeet plates', '340');
  await capture('closing-plates');
  await app.press('Generator · ₹8,000');
  await app.press('Overtime');
  await captureWhenVisible({ app, capture }, 'Price before GST', 'closing-item');
  await app.press('Close');
  await app.press('Apply to bill', 'radio');
  await app.fill('Amount to apply', '9440');
  await app.getText('Taxable value').scrollIntoViewIfNeeded();
  await capture('closing-deposit');
  await app.press('Save and review invoice');
  await captureWhenVisible({ app, capture }, 'Not issued yet', 'closing-invoice');
});
