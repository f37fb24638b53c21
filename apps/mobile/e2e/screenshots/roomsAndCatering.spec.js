import { buildRoom, buildRoomAssignment } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { ApiClient, expect, test } from '../support/fixtures';

async function findDemoBooking(client, customerName) {
  const customers = await client.listRecords('customer');
  const orders = await client.listRecords('cateringOrder');
  const bookings = await client.listRecords('booking');
  const { id: customerId } = customers.find(({ name }) => name.includes(customerName));
  return bookings.find(
    (booking) =>
      booking.customerId === customerId && orders.some(({ bookingId }) => bookingId === booking.id),
  );
}

test('rooms', async ({ app, capture }) => {
  const owner = await ApiClient.signInToDemo();
  await app.signIn(owner, 'Rooms', { bookingId: (await findDemoBooking(owner, 'Kulkarni')).id });
  await expect(app.getControl(/^101 · /)).toBeVisible();
  await capture('rooms-booking');
  await app.press('Assign rooms');
  await app.press(/^101/, 'checkbox');
  await capture('room-assignment-overlap');
  await app.press(/^101/, 'checkbox');
  await app.press('Close');
  await app.press('All rooms', 'tab');
  await capture('rooms-grid');
  await app.press('Room list');
  await capture('room-inventory');
  await app.press('Add rooms');
  await app.fill('Room numbers', '301-310');
  await capture('room-inventory-add');
});

test('room conflict', async ({ app, capture }) => {
  const { venue, room, records, buildBooking } = buildHall();
  const booking = buildBooking();
  const rooms = [room, buildRoom({ venueId: venue.id, number: '102' })];
  const owner = await ApiClient.createAccount({ ...records, room: rooms, booking: [booking] });
  await app.signIn(owner, 'Rooms', { bookingId: booking.id });
  await app.press('Assign rooms');
  await app.goOffline();
  await app.press('101', 'checkbox');
  await app.press('Save');
  const stay = {
    roomId: room.id,
    bookingId: booking.id,
    checkIn: booking.date,
    checkOut: '2040-12-14',
  };
  await owner.createRecords({ roomAssignment: [buildRoomAssignment(stay)] });
  await app.goOnline();
  await app.press(/^101 · .*Resolve$/);
  await capture('room-resolve');
});

test('catering and sheets', async ({ app, capture }) => {
  const owner = await ApiClient.signInToDemo();
  await app.signIn(owner, 'BookingDetail', {
    bookingId: (await findDemoBooking(owner, 'Kulkarni')).id,
  });
  await app.press(/^Food order/);
  await capture('catering-order');
  await app.press('Choose dishes');
  await capture('catering-dishes');
  await app.press('Done');
  await app.press('Close');
  await app.press(/^Event sheet/);
  await capture('event-sheet');
  await app.press('Kitchen', 'tab');
  await capture('kitchen-sheet');
});

test("a staff member's day", async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo('staff'), 'EventSheet');
  await expect(app.getControl('Print')).toBeVisible();
  await capture('event-sheet-day');
  await app.press('Kitchen', 'tab');
  await capture('kitchen-sheet-day');
});

test('menu and packages', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Menu');
  await expect(app.getText('Starters')).toBeVisible();
  await capture('menu');
  await app.press('Add dish');
  await capture('menu-dish');
  await app.open('Packages');
  await expect(app.getControl(/per guest/)).toBeVisible();
  await capture('packages');
  await app.press(/per guest/);
  await capture('package-form');
});

test('empty lists', async ({ app, capture }) => {
  await app.signIn(
    await ApiClient.createAccount({ ...buildHall().records, room: [], customer: [] }),
  );
  for (const route of ['Rooms', 'Menu', 'Packages', 'Customers']) {
    await app.open(route);
    await expect(app.getText(/^No .* yet$/)).toBeVisible();
    await capture(`${route.toLowerCase()}-empty`);
  }
});
