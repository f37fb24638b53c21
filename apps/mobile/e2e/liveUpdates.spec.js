import { addDays, getToday } from '../lib/domain/dates';
import { START_TIMEOUT_MS, startGoServer } from '../test/goServer';
import { buildHall } from '../test/hall';
import { ApiClient, expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  /** The addresses of two server instances that share one database and one Redis. */
  instanceUrls: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provide) => {
      const firstInstance = await startGoServer({ DEMO_DATA: 'false' });
      try {
        const secondInstance = await startGoServer({
          DEMO_DATA: 'false',
          ...firstInstance.sharedEnvironment,
        });
        await provide([firstInstance.url, secondInstance.url]);
        await secondInstance.stop();
      } finally {
        await firstInstance.stop();
      }
    },
    { timeout: START_TIMEOUT_MS },
  ],
});

/** Resolves once the server has sent a message on the page's event socket. */
async function waitForEventSocket(page) {
  const socket = await page.waitForEvent('websocket', (candidate) =>
    candidate.url().includes('/sync/events'),
  );
  await socket.waitForEvent('framereceived');
}

// The phone also polls each minute, which is longer than an expectation waits.
test('a booking appears on a phone at a second instance without a refresh', async ({
  app,
  otherApp,
  instanceUrls: [firstUrl, secondUrl],
}) => {
  const { records, evening } = buildHall();
  const owner = await ApiClient.createAccount(records, firstUrl);
  const manager = await owner.addMember('manager');
  await app.configure({ serverUrl: firstUrl });
  await otherApp.configure({ serverUrl: secondUrl });
  await app.signIn(owner, 'BookingForm', { date: addDays(getToday(), 30), slotIds: evening.id });
  await app.fill('Customer name', 'Mehta family');
  await app.fill('Mobile number', '9000000014');
  await app.fill('Guests', '300');
  await Promise.all([waitForEventSocket(otherApp.page), otherApp.signIn(manager, 'Bookings')]);
  await expect(otherApp.getText('No bookings yet')).toBeVisible();

  await app.press('Save booking');

  await expect(otherApp.getText('Mehta wedding')).toBeVisible();
});
