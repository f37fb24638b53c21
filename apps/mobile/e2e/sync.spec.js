import { randomUUID } from 'node:crypto';

import { buildCreateOf, buildPaymentCreate, buildRawUpdate } from '../test/changes';
import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';
import {
  damageStoredRecords,
  fillStorage,
  interceptPulls,
  storeMutations,
  waitForStoredRecords,
} from './support/syncFaults';

async function createHallWithBooking() {
  const hall = buildHall();
  const booking = hall.buildBooking();
  const owner = await ApiClient.createAccount({ ...hall.records, booking: [booking] });
  return { booking, owner };
}

async function saveDeposit(app) {
  await app.fill('Amount', '5000');
  await app.press(/^Save/);
}

test('a payment saved offline survives a restart and is sent once', async ({ app }) => {
  const { booking, owner } = await createHallWithBooking();
  await app.signIn(owner, 'PaymentForm', { bookingId: booking.id, kind: 'deposit' });
  await expect(app.getControl('Amount', 'textbox')).toBeVisible();
  const reconnect = await interceptPulls(app, (route) => route.abort());
  await app.goOffline();
  await saveDeposit(app);
  await expect(app.getText('Offline – 1 change waiting')).toBeVisible();

  await app.goOnline();
  await app.open('SyncChanges');
  await expect(app.getText('₹5,000')).toBeVisible();
  await reconnect();
  await app.press('Sync now');

  await expect(app.getText('Nothing is waiting')).toBeVisible();
  expect(await owner.listRecords('payment')).toMatchObject([{ amountPaise: 5_000_00 }]);
});

test('a change from another phone appears by itself', async ({ app }) => {
  const { booking, owner } = await createHallWithBooking();
  await app.signIn(owner, 'BookingDetail', { bookingId: booking.id });
  await expect(app.getText(/300\sguests/)).toBeVisible();

  await owner.push([buildRawUpdate('booking', booking, { guests: 475 })]);

  await expect(app.getText(/475\sguests/)).toBeVisible();
});

test('a refused payment is sent on Retry once the role allows it', async ({ app }) => {
  const { booking, owner } = await createHallWithBooking();
  const member = await owner.addMember('frontdesk');
  await app.signIn(member, 'SyncChanges');
  await storeMutations(app, member, [[buildPaymentCreate(booking)]]);
  await app.open('SyncChanges');
  await expect(app.getText('You do not have permission for this. Ask the owner.')).toBeVisible();
  await owner.push([
    buildRawUpdate(
      'member',
      { id: member.session.memberships[0].memberId },
      { role: 'accountant' },
    ),
  ]);

  await app.press('Retry');

  await expect(app.getText('Nothing is waiting')).toBeVisible();
  expect(await owner.listRecords('payment')).toHaveLength(1);
});

test('a save on a full phone says so and keeps what was typed', async ({ app }) => {
  const { booking, owner } = await createHallWithBooking();
  await app.signIn(owner, 'PaymentForm', { bookingId: booking.id, kind: 'deposit' });
  await expect(app.getControl('Amount', 'textbox')).toBeVisible();
  await fillStorage(app);

  await saveDeposit(app);

  await expect(app.page.getByText(/storage is full\. Free some space/)).toBeVisible();
  await expect(app.getControl('Amount', 'textbox')).toHaveValue(/5,000/);
});

test('a waiting payment outlives records that cannot be read', async ({ app }) => {
  const { booking, owner } = await createHallWithBooking();
  await app.signIn(owner, 'SyncChanges');
  await waitForStoredRecords(app);
  const reconnect = await interceptPulls(app, (route) => route.abort());
  await storeMutations(app, owner, [[buildPaymentCreate(booking)]]);
  await damageStoredRecords(app);
  await app.open('SyncChanges');
  await expect(app.getText(/Your waiting changes are safe/)).toBeVisible();

  await reconnect();

  await expect(app.getText('Nothing is waiting')).toBeVisible();
  expect(await owner.listRecords('payment')).toHaveLength(1);
});

test('a discarded booking takes its advance with it, after a question', async ({ app }) => {
  const { booking: rival, owner } = await createHallWithBooking();
  const booking = { ...rival, id: randomUUID() };
  await app.signIn(owner, 'SyncChanges');
  await waitForStoredRecords(app);
  await storeMutations(app, owner, [
    [buildCreateOf('booking', booking)],
    [buildPaymentCreate(booking)],
  ]);
  await app.open('SyncChanges');
  await app.press('Discard');
  await expect(app.getText(/₹50,000 in payments will be lost/)).toBeVisible();

  await app.page.getByRole('button', { name: 'Discard' }).last().click();

  await expect(app.getText('Nothing is waiting')).toBeVisible();
  expect(await owner.listRecords('payment')).toEqual([]);
});

test('a revoked member is signed out', async ({ app }) => {
  const { owner } = await createHallWithBooking();
  const member = await owner.addMember('manager');
  await app.signIn(member, 'SyncChanges');
  await expect(app.getText('Nothing is waiting')).toBeVisible();

  await owner.push([
    buildRawUpdate('member', { id: member.session.memberships[0].memberId }, { active: false }),
  ]);

  await expect(app.getControl('Send code')).toBeVisible();
});
