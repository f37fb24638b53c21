import { buildBooking, buildEnquiry, buildPackage } from '../test/factories';
import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';

function buildEnquiryRecords(overrides) {
  const { venue, customer, records } = buildHall();
  const enquiry = buildEnquiry({
    venueId: venue.id,
    customerId: customer.id,
    source: 'whatsapp',
    stage: 'negotiating',
    eventDate: '2040-12-12',
    eventType: 'Wedding',
    guests: 300,
    ...overrides,
  });
  return { venue, enquiry, records: { ...records, enquiry: [enquiry] } };
}

test('Acceptance check 7: Enquiry conversion', async ({ app }) => {
  const owner = await ApiClient.createAccount(buildEnquiryRecords().records);
  await app.signIn(owner, 'Enquiries');

  await app.press('Convert Anil Kulkarni');
  await app.press(/^Evening/, 'checkbox');
  await app.press('Save booking');

  await expect.poll(() => owner.listRecords('booking')).toHaveLength(1);
  const [booking] = await owner.listRecords('booking');
  expect(await owner.listRecords('enquiry')).toMatchObject([
    { stage: 'won', bookingId: booking.id },
  ]);
});

test('records an enquiry offline in three taps from Home, and syncs it', async ({ app }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  await app.signIn(owner);
  await expect(app.getControl('Enquiries', 'tab')).toBeVisible();
  await app.goOffline();

  await app.press('Enquiries', 'tab');
  await app.press('Add enquiry');
  await app.fill('Customer name', 'Patil family');
  await app.fill('Mobile number', '+91 90000-00077');
  await app.press('Save enquiry');

  await expect(app.getControl('Convert Patil family')).toBeVisible();
  await app.goOnline();
  await expect.poll(() => owner.listRecords('enquiry')).toMatchObject([{ stage: 'new' }]);
});

test('sends a quotation for an agreed figure, and Convert carries it over', async ({ app }) => {
  const { venue, enquiry, records } = buildEnquiryRecords();
  const buffet = { kind: 'food', description: 'Buffet', qty: 1, unitPaise: 800_00, gstRatePct: 5 };
  const owner = await ApiClient.createAccount({
    ...records,
    package: [buildPackage({ venueId: venue.id, components: [{ ...buffet, perGuest: true }] })],
  });
  await app.signIn(owner, 'EnquiryDetail', { enquiryId: enquiry.id });

  await app.press(/^Make a quotation/);
  await app.press('Evening', 'checkbox');
  await app.selectOption('Package', 'Gold wedding');
  await app.press('Set final figure');
  await app.fill('Total with GST', '3,50,000');
  await app.press('Apply discount');
  await app.press('Share PDF');
  const shared = await app.takeExternalAction();
  await app.press('Convert to booking');
  await app.press('Save booking');

  expect(shared).toMatchObject({ type: 'whatsAppFile', phone: '9000000101' });
  expect(shared.html).toContain('₹3,50,000.00');
  await expect(app.getControl('Record payment')).toBeVisible();
  await expect(app.getText('₹3,50,000')).toBeVisible();
});

test('leads to the booking of a conversion that conflicts, and offers no second one', async ({
  app,
}) => {
  const { venue, enquiry, records } = buildEnquiryRecords();
  const owner = await ApiClient.createAccount(records);
  await app.signIn(owner, 'EnquiryDetail', { enquiryId: enquiry.id });
  await app.press('Convert to booking');
  await app.goOffline();
  await app.press(/^Evening/, 'checkbox');
  await app.press('Save booking');
  const slotIds = records.slot.map(({ id }) => id);
  const fields = { venueId: venue.id, customerId: enquiry.customerId, date: enquiry.eventDate };
  await owner.createRecords({ booking: [buildBooking({ ...fields, slotIds })] });
  await app.goOnline();
  await expect(app.getText('1 change needs your attention')).toBeVisible();

  await app.press('Back');

  await expect(app.getControl(/Anil Kulkarni wedding.*Conflict/)).toBeVisible();
  await expect(app.getControl('Convert to booking')).toBeHidden();
});
