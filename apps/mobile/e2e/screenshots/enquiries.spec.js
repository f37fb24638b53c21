import { buildHall } from '../../test/hall';
import { ApiClient, expect, test } from '../support/fixtures';

test('enquiries', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Enquiries');
  await expect(app.getControl(/^Convert Patil/)).toBeVisible();
  await capture('enquiries');
  await app.press(/^Patil/);
  await capture('enquiry-detail');
  await app.press('Lost', 'radio');
  await capture('enquiry-lost');
  await app.press('Close');
  await app.press('Edit');
  await capture('enquiry-form-edit');
  await app.press('Close');
  await app.press(/^Quotation/);
  await capture('quotation');
  await app.press('Set final figure');
  await app.fill('Total with GST', '500000');
  await capture('quotation-agreed-figure');
});

test('new enquiry', async ({ app, capture }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Enquiries');
  await expect(app.getText('No enquiries yet')).toBeVisible();
  await capture('enquiries-empty');
  await app.press('Add enquiry');
  await app.fill('Mobile number', '9000000101');
  await capture('enquiry-form');
});

test('search and customers', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Search');
  await expect(app.getText('Find anything')).toBeVisible();
  await capture('search');
  await app.page.getByRole('searchbox').fill('nair');
  await expect(app.getText('Invoices')).toBeVisible();
  await capture('search-results');
  await app.page.getByRole('button', { name: /^Nair/ }).first().click();
  await capture('customer-detail');
  await app.press('Edit');
  await capture('customer-form');
  await app.open('Customers');
  await expect(app.getControl('Add customer')).toBeVisible();
  await capture('customers');
});
