import { buildCustomer, buildEnquiry } from '../../test/factories';
import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from '../../test/changes';
import { buildHall } from '../../test/hall';
import { ApiClient, expect, test } from '../support/fixtures';
import { interceptPulls, storeMutations, waitForStoredRecords } from '../support/syncFaults';

test('sync status', async ({ app, capture }) => {
  const hall = buildHall();
  const rival = hall.buildBooking();
  const customer = buildCustomer({ name: 'Farida Shaikh' });
  const booking = hall.buildBooking({ customerId: customer.id, eventType: 'Reception' });
  const enquiry = buildEnquiry({ venueId: hall.venue.id, customerId: hall.customer.id });
  const owner = await ApiClient.createAccount({ ...hall.records, booking: [rival] });
  const manager = await owner.addMember('manager');
  await app.signIn(manager, 'SyncChanges');
  await expect(app.getText('Nothing is waiting')).toBeVisible();
  await capture('sync-empty');

  await storeMutations(app, manager, [
    [buildCreateOf('customer', customer), buildCreateOf('booking', booking)],
    [buildPaymentCreate(booking)],
    [buildRawUpdate('slot', hall.evening, { baseRatePaise: 120_000_00 })],
    [buildCreateOf('enquiry', enquiry)],
  ]);
  const reconnect = await interceptPulls(app, (route) => route.abort());
  await app.open('SyncChanges');
  await expect(app.getText('Offline – 4 changes waiting')).toBeVisible();
  await capture('sync-offline');

  await reconnect();
  await app.press('Sync now');
  await expect(app.getText('2 changes need your attention')).toBeVisible();
  await capture('sync-rejected');
  await app.page.getByRole('button', { name: 'Discard' }).first().click();
  await capture('sync-discard');
});

test('first sync', async ({ app, capture }) => {
  const routes = [];
  await interceptPulls(app, (route) => routes.push(route));
  // The request must outlast the screenshots, which a real 15 s timeout would not.
  await app.page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );
  await app.signIn(await ApiClient.createAccount());
  await expect(app.getText('Getting your bookings')).toBeVisible();
  await capture('first-sync');

  await app.goOffline();
  await interceptPulls(app, (route) => route.abort());
  await Promise.all(routes.map((route) => route.abort()));
  await expect(app.getText('Could not get your bookings')).toBeVisible();
  await capture('first-sync-failed');
});

test('slow sync', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo());
  await expect(app.getControl('Calendar', 'tab')).toBeVisible();
  await waitForStoredRecords(app);
  await interceptPulls(app, () => {});
  await app.open('Home');
  await expect(app.getText('Syncing')).toBeVisible();
  await capture('sync-progress');
});

test('storage failures', async ({ app, capture }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  const { userId, accountId } = owner.session;
  await app.signIn(owner, 'SyncChanges');
  await app.page.evaluate(
    (key) => localStorage.setItem(key, '{'),
    `toran/queue/${userId}/${accountId}/1`,
  );
  await app.open('SyncChanges');
  await expect(app.getText('1 saved change cannot be read')).toBeVisible();
  await capture('sync-unreadable-change');

  await app.page.evaluate(() => localStorage.setItem('secure.toran.session', '{'));
  await app.open('Home');
  await capture('storage-unreadable');
});
