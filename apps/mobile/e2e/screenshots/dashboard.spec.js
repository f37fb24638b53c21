import { addDays, getToday } from '../../lib/domain/dates';
import { buildCustomer, buildLineItem, buildPayment } from '../../test/factories';
import { buildCreateOf } from '../../test/changes';
import { buildHall } from '../../test/hall';
import { ApiClient, expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/longName';
import { storeMutations } from '../support/syncFaults';

async function openDemo(app, role) {
  await app.signIn(await ApiClient.signInToDemo(role));
  await expect(app.getText('Coming up')).toBeVisible();
}

test('home', async ({ app, capture }) => {
  await openDemo(app, 'owner');
  await capture('home');
  await app.getText('This month by venue').evaluate((element) => element.scrollIntoView());
  await capture('home-venues');
});

for (const role of ['manager', 'accountant', 'frontdesk', 'staff']) {
  test(`home of ${role}`, async ({ app, capture }) => {
    await openDemo(app, role);
    await capture(`home-${role}`);
  });
}

test('home of a new account', async ({ app, capture }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records));
  await expect(app.getText('No bookings yet')).toBeVisible();
  await capture('home-empty');
});

test('home with a long name and large amounts', async ({ app, capture }) => {
  const hall = buildHall({ name: 'Sri Venkateswara Kalyana Mandapam and Convention Centre' });
  const customer = buildCustomer({ name: LONG_NAME });
  const booking = hall.buildBooking({ customerId: customer.id, date: getToday() });
  const bookingId = booking.id;
  await app.signIn(
    await ApiClient.createAccount({
      ...hall.records,
      customer: [customer],
      booking: [booking],
      lineItem: [buildLineItem({ bookingId, unitPaise: 20_92_48_795_00 })],
      payment: [buildPayment({ bookingId, amountPaise: 12_34_56_789_00, paidOn: getToday() })],
    }),
  );
  await expect(app.getText('Event sheets')).toBeVisible();
  await capture('home-long');
});

test('home with a conflict, offline', async ({ app, capture }) => {
  const hall = buildHall();
  const date = addDays(getToday(), 30);
  const owner = await ApiClient.createAccount({
    ...hall.records,
    booking: [hall.buildBooking({ date })],
  });
  await app.signIn(owner);
  await storeMutations(app, owner, [[buildCreateOf('booking', hall.buildBooking({ date }))]]);
  await app.open('Home');
  await expect(app.getText('A booking has a conflict')).toBeVisible();
  await app.goOffline();
  await capture('home-conflict');
});
