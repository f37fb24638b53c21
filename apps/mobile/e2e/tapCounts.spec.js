// Each `press` is one tap from Home. Typing is not counted.
import { getToday } from '../lib/domain/dates';
import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';

test('2 taps show whether a date is free at each venue', async ({ app }) => {
  const hall = buildHall();
  const slotIds = [hall.morning.id, hall.evening.id];
  const booking = hall.buildBooking({ date: getToday(), slotIds });
  const owner = await ApiClient.createAccount({ ...hall.records, booking: [booking] });
  await owner.createRecords(buildHall({ name: 'Garden Lawn', invoicePrefix: 'LAWN' }).records);
  await app.signIn(owner);

  await app.press('Calendar', 'tab');
  await app.press(/, Today$/);

  await expect(app.getText('2 of 4 slots free')).toBeVisible();
  await expect(app.getText('Garden Lawn')).toBeVisible();
});

test('4 taps hold a slot for a new caller', async ({ app }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  await app.signIn(await owner.addMember('frontdesk'));

  await app.press('Calendar', 'tab');
  await app.press(/, Today$/);
  await app.press('New booking, Evening');
  await app.fill('Customer name', 'Mehta family');
  await app.fill('Mobile number', '9000000014');
  await app.fill('Guests', '300');
  await app.press('Save booking');

  await expect.poll(() => owner.listRecords('booking')).toMatchObject([{ status: 'tentative' }]);
});
