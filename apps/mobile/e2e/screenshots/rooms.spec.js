import { buildRoom, buildRoomAssignment } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { ApiClient, expect, test } from '../support/fixtures';
import {
  createEmptyAccount,
  createLongValuesAccount,
  findDemoBooking,
} from '../support/venueAccounts';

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
  await expect(app.getText('No rooms for this booking')).toBeVisible();
  await capture('rooms-booking-empty');
  await app.press('Assign rooms');
  await app.goOffline();
  await app.press('101', 'checkbox');
  await app.press('Save');
  await expect(app.getText('1 room assigned')).toBeVisible();
  await expect(app.getText('1 room assigned')).toBeHidden();
  await capture('rooms-booking-pending');
  const stay = {
    roomId: room.id,
    bookingId: booking.id,
    checkIn: booking.date,
    checkOut: '2040-12-14',
  };
  await owner.createRecords({ roomAssignment: [buildRoomAssignment(stay)] });
  await app.goOnline();
  await expect(app.getControl(/^101 · .*Resolve$/)).toBeVisible();
  await capture('rooms-booking-conflict');
  await app.press(/^101 · .*Resolve$/);
  await capture('room-resolve');
});

test('rooms with long values', async ({ app, capture }) => {
  const { owner, bookingId } = await createLongValuesAccount();
  await app.signIn(owner, 'Rooms', { bookingId });
  await expect(app.getControl(/^Maharaja/)).toBeVisible();
  await capture('rooms-booking-long');
  await app.press('All rooms', 'tab');
  await capture('rooms-grid-long');
  await app.press(/^Room Maharaja/);
  await app.pickDateTime('Check-in', '2040-11-12');
  await app.press('Complimentary', 'switch');
  await capture('room-assignment-long');
  await app.getControl('Free this room').scrollIntoViewIfNeeded();
  await capture('room-assignment-guest');
  await app.open('RoomInventory');
  await expect(app.getControl(/^Room 101/)).toBeVisible();
  await capture('room-inventory-long');
  await app.press(/^Room 101/);
  await app.fill('Room number', '102');
  await app.press('Save');
  await capture('room-inventory-error');
});

test('no rooms', async ({ app, capture }) => {
  const { owner } = await createEmptyAccount();
  await app.signIn(owner, 'Rooms');
  await expect(app.getControl('Add rooms')).toBeVisible();
  await capture('rooms-empty');
});

test('no rooms, for the front desk', async ({ app, capture }) => {
  const { owner } = await createEmptyAccount();
  await app.signIn(await owner.addMember('frontdesk'), 'Rooms');
  await expect(app.getText('No rooms yet')).toBeVisible();
  await capture('rooms-empty-read-only');
});
