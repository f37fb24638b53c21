import { buildMenuItem } from '../test/factories';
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
