import { buildRawUpdate } from '../../test/changes';
import {
  createBilledAccount,
  createImportedAccount,
  issueCreditNote,
  issueInvoice,
  recordPayment,
} from '../support/billing';
import { captureWhenVisible, LINE_ITEMS, LONGEST_BILL } from '../support/billingScreenshots';
import { expect, test } from '../support/fixtures';

// Each test captures several screens in every variant.
test.slow();

test('invoice', async ({ app, capture }) => {
  const account = await createBilledAccount({
    lineItems: LINE_ITEMS,
    customer: { name: 'Kulkarni family', stateCode: '29' },
  });
  const { owner, bookingId, venueId } = account;
  await recordPayment(account, { amountPaise: 200_000_00 });
  await app.signIn(owner, 'Invoice', { bookingId });
  await expect(app.getControl('Issue invoice')).toBeEnabled();
  await capture('invoice-preview');
  await app.press("Customer's address");
  await captureWhenVisible({ app, capture }, "Customer's billing details", 'invoice-customer');
  await app.press('Close');
  const invoice = await issueInvoice(account, { placeOfSupply: '27' });
  await captureWhenVisible({ app, capture }, invoice.number, 'invoice-issued');
  await app.open('CreditNoteForm', { invoiceId: invoice.id });
  await captureWhenVisible({ app, capture }, 'Reason', 'invoice-credit-note');
  await app.open('BillingDetails', { venueId });
  await captureWhenVisible({ app, capture }, 'Legal name', 'invoice-billing-details');
  await owner.push([buildRawUpdate('booking', { id: bookingId }, { status: 'cancelled' })]);
  await app.open('BookingDetail', { bookingId });
  await app.getText('₹2,00,000 received').scrollIntoViewIfNeeded();
  await captureWhenVisible({ app, capture }, 'Cancellation charge', 'invoice-cancelled-booking');
});

test('outdated and void invoice', async ({ app, capture }) => {
  const account = await createBilledAccount();
  const { owner, bookingId } = account;
  const invoice = await issueInvoice(account);
  await owner.push([buildRawUpdate('booking', { id: bookingId }, { discountPaise: 10_000_00 })]);
  await app.signIn(owner, 'Invoice', { bookingId, invoiceId: invoice.id });
  await captureWhenVisible({ app, capture }, 'The items have changed', 'invoice-outdated');
  await owner.call('POST', `/invoices/${invoice.id}/void`, { reason: 'Discount left out' });
  await captureWhenVisible({ app, capture }, 'This invoice is void', 'invoice-void');
});

test('credited invoice', async ({ app, capture }) => {
  const account = await createBilledAccount();
  await issueCreditNote(account, await issueInvoice(account));
  await app.signIn(account.owner, 'Invoice', { bookingId: account.bookingId });
  await app.getControl(/^Share credit note/).scrollIntoViewIfNeeded();
  await capture('invoice-credited');
});

test('billing details of an accountant', async ({ app, capture }) => {
  const { owner, venueId } = await createBilledAccount({ venue: { gstin: null } });
  await app.signIn(await owner.addMember('accountant'), 'BillingDetails', { venueId });
  await captureWhenVisible({ app, capture }, 'Legal name', 'invoice-billing-details-accountant');
});

test('booking without items', async ({ app, capture }) => {
  const { owner, bookingId } = await createBilledAccount({ lineItems: [] });
  await app.signIn(owner, 'Invoice', { bookingId });
  await captureWhenVisible({ app, capture }, 'Nothing to invoice', 'invoice-empty');
});

test('imported booking', async ({ app, capture }) => {
  const { owner, bookingId } = await createImportedAccount();
  await app.signIn(owner, 'Invoice', { bookingId });
  await captureWhenVisible({ app, capture }, 'This total was imported', 'invoice-imported');
});

test('longest name and amount in an invoice, online and offline', async ({ app, capture }) => {
  const { owner, bookingId } = await createBilledAccount(LONGEST_BILL);
  await app.signIn(owner, 'Invoice', { bookingId });
  await expect(app.getControl('Issue invoice')).toBeEnabled();
  await capture('invoice-long');
  await app.goOffline();
  await captureWhenVisible({ app, capture }, /Connect to the internet/, 'invoice-offline');
});
