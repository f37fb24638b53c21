import { buildCustomer, buildLineItem, buildPayment } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { ApiClient, expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/longName';

test('search', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Search');
  await expect(app.getText('Find anything')).toBeVisible();
  await capture('search');
  await app.page.getByRole('searchbox').fill('nair');
  await expect(app.getText('Invoices')).toBeVisible();
  await capture('search-results');
  await app.page.getByRole('searchbox').fill('xyz');
  await expect(app.getText('Invoices')).toBeHidden();
  await capture('search-no-results');
});

test('customers', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Customers');
  await expect(app.getControl('Add customer')).toBeVisible();
  await capture('customers');
  await app.page.getByRole('searchbox').fill('nair family');
  await app.press(/^Nair family/);
  await capture('customer-detail');
  await app.press('Edit');
  await capture('customer-form');
});

test('customer as staff sees them', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo('staff'), 'Search');
  await app.page.getByRole('searchbox').fill('nair');
  await app.press(/^Nair family/);
  await capture('customer-detail-staff');
});

test('first customer', async ({ app, capture }) => {
  const records = { ...buildHall().records, customer: [] };
  await app.signIn(await ApiClient.createAccount(records), 'Customers');
  await expect(app.getText('No customers yet')).toBeVisible();
  await capture('customers-empty');
  await app.press('Add customer');
  await app.fill('Mobile number', '90000');
  await app.press('Save');
  await capture('customer-form-errors');
});

test('customer with a long name and large amounts', async ({ app, capture }) => {
  const hall = buildHall();
  const customer = buildCustomer({ name: LONG_NAME, gstin: '27AAPFU0939F1ZV' });
  const booking = hall.buildBooking({ customerId: customer.id });
  const owner = await ApiClient.createAccount({
    ...hall.records,
    customer: [customer],
    booking: [booking],
    lineItem: [buildLineItem({ bookingId: booking.id, unitPaise: 20_92_48_795_00 })],
    payment: [buildPayment({ bookingId: booking.id, amountPaise: 12_34_56_789_00 })],
  });
  await app.signIn(owner, 'CustomerDetail', { customerId: customer.id });
  await expect(app.getText('Paid so far')).toBeVisible();
  await capture('customer-detail-long');
});
