import { getQuotationId } from '../../lib/domain/ids';
import { buildCustomer, buildEnquiry, buildQuotation } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { ApiClient, expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/longName';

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

test('enquiry saved offline', async ({ app, capture }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Enquiries');
  await app.press('Add enquiry');
  await app.goOffline();
  await app.fill('Customer name', 'Rao Textiles');
  await app.fill('Mobile number', '9000000077');
  await app.press('Save enquiry');
  await expect(app.getControl('Convert Rao Textiles')).toBeVisible();
  await capture('enquiries-offline');
  await app.press(/^Rao Textiles/);
  await capture('enquiry-detail-pending');
  await app.press(/^Make a quotation/);
  await app.press('Share PDF');
  await expect(app.getText('Add at least one item')).toBeVisible();
  await capture('quotation-empty');
});

test('enquiry with a long name and a large amount', async ({ app, capture }) => {
  const { venue, records } = buildHall();
  const customer = buildCustomer({ name: LONG_NAME });
  const enquiry = buildEnquiry({
    venueId: venue.id,
    customerId: customer.id,
    stage: 'negotiating',
    eventDate: '2040-12-12',
    guests: 12_000,
    budgetPaise: 12_34_56_789_00,
  });
  const item = { kind: 'hall', description: LONG_NAME, qty: 1, gstRatePct: 18 };
  const quotation = buildQuotation({
    id: getQuotationId(enquiry.id),
    enquiryId: enquiry.id,
    items: [{ ...item, unitPaise: 10_46_24_397_00 }],
    validUntil: '2026-01-31',
  });
  const owner = await ApiClient.createAccount({
    ...records,
    customer: [customer],
    enquiry: [enquiry],
    quotation: [quotation],
  });
  await app.signIn(owner, 'Enquiries');
  await expect(app.getControl(`Convert ${LONG_NAME}`)).toBeVisible();
  await capture('enquiries-long');
  await app.press('New 0', 'radio');
  await capture('enquiries-empty-stage');
  await app.open('EnquiryDetail', { enquiryId: enquiry.id });
  await expect(app.getControl('Convert to booking')).toBeVisible();
  await capture('enquiry-detail-long');
  await app.press(/^Quotation/);
  await capture('quotation-long');
  await app.getText(/^The earlier quotation/).scrollIntoViewIfNeeded();
  await capture('quotation-expired');
});

test('closed enquiries', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo('accountant'), 'Enquiries');
  for (const stage of ['Won', 'Lost']) {
    await app.press(new RegExp(`^${stage} `), 'radio');
    await capture(`enquiries-${stage.toLowerCase()}`);
    await app.press(new RegExp(` ${stage} `));
    await capture(`enquiry-detail-${stage.toLowerCase()}`);
    await app.press('Back');
  }
});
