import { buildMenuItem, buildPackage, buildVenue } from '../test/factories';
import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';

test("a food order bills its plates and reaches a staff member's kitchen sheet", async ({
  app,
  otherApp,
}) => {
  const { venue, records, buildBooking } = buildHall();
  const booking = buildBooking();
  const menuItem = [buildMenuItem({ venueId: venue.id })];
  const owner = await ApiClient.createAccount({ ...records, menuItem, booking: [booking] });
  await app.signIn(owner, 'BookingDetail', { bookingId: booking.id });

  await app.press(/^Food order/);
  await app.fill('Plates expected', '320');
  await app.press('Choose dishes');
  await app.press('Paneer tikka', 'checkbox');
  await app.press('Done');
  await app.press('Save order');

  await expect
    .poll(() => owner.listRecords('lineItem'))
    .toMatchObject([{ kind: 'food', qty: 320, unitPaise: 120_00 }]);
  await otherApp.signIn(await owner.addMember('staff'), 'KitchenSheet', { date: booking.date });
  await expect(otherApp.getText('320 portions')).toBeVisible();
  await otherApp.press('Print');
  const { html } = await otherApp.takeExternalAction();
  expect(html).toContain('Paneer tikka');
  expect(html).not.toContain('₹');
});

test('warns when two offline phones add a package and a priced food order', async ({
  app,
  otherApp,
}) => {
  const { venue, records, buildBooking } = buildHall();
  const booking = buildBooking();
  const dinner = { kind: 'food', description: 'Dinner', qty: 1, unitPaise: 800_00, gstRatePct: 5 };
  const dinnerPackage = buildPackage({
    venueId: venue.id,
    name: 'Dinner package',
    components: [{ ...dinner, perGuest: true }],
  });
  const owner = await ApiClient.createAccount({
    ...records,
    package: [dinnerPackage],
    booking: [booking],
  });
  await app.signIn(owner, 'BookingDetail', { bookingId: booking.id });
  await otherApp.signIn(await owner.addMember('manager'), 'BookingDetail', {
    bookingId: booking.id,
  });
  await app.press('Edit booking');
  await otherApp.press(/^Food order/);
  await Promise.all([app.goOffline(), otherApp.goOffline()]);
  await app.selectOption('Package', /^Dinner package/);
  await app.press(/^Save/);
  await otherApp.fill('Rate per plate', '900');
  await otherApp.press('Save order');

  await Promise.all([app.goOnline(), otherApp.goOnline()]);

  await expect(otherApp.getText('Food may be charged twice')).toBeVisible();
  await app.press('Remove “Catering”');
  await app.press('Remove item');
  await expect.poll(() => owner.listRecords('lineItem')).toMatchObject([{ description: 'Dinner' }]);
});

test("a booking's whole day shows its venue while another venue is chosen", async ({ app }) => {
  const { venue, records, buildBooking } = buildHall();
  const booking = buildBooking();
  const lawn = buildVenue({ name: 'Garden Lawn', invoicePrefix: 'LAWN' });
  const owner = await ApiClient.createAccount({
    ...records,
    venue: [venue, lawn],
    booking: [booking],
  });
  await app.signIn(owner, 'Rooms');
  await app.press(/All venues/);
  await app.press('Garden Lawn', 'radio');
  await app.open('EventSheet', { bookingId: booking.id });

  await app.press('See the whole day');

  await expect(app.getControl('Earlier')).toBeVisible();
  await expect(app.getText('300 guests')).toBeVisible();
});
