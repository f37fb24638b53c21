import { randomUUID } from 'node:crypto';

import { getSourceLineItemId } from '../lib/domain/ids';
import { buildLineItem, buildRoom, buildRoomAssignment, buildVenue } from '../test/factories';
import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';

function buildHotel() {
  const { venue, room, records, buildBooking } = buildHall();
  const booking = buildBooking();
  const otherRoom = buildRoom({ venueId: venue.id, number: '102', ratePaise: 9_000_00 });
  const stay = {
    roomId: room.id,
    bookingId: booking.id,
    checkIn: '2040-12-10',
    checkOut: '2040-12-12',
  };
  return {
    booking,
    otherRoom,
    assignment: buildRoomAssignment(stay),
    records: { ...records, room: [room, otherRoom], booking: [booking] },
  };
}

async function chooseRoom101(app) {
  await app.pickDateTime('Check-in', '2040-12-11');
  await app.pickDateTime('Check-out', '2040-12-13');
  await app.press(/^101/, 'checkbox');
}

test('Acceptance check 9: Room overlap', async ({ app }) => {
  const { booking, assignment, records } = buildHotel();
  const owner = await ApiClient.createAccount({ ...records, roomAssignment: [assignment] });
  await app.signIn(owner, 'RoomAssignmentForm', { bookingId: booking.id });

  await chooseRoom101(app);

  await expect(app.getText('The dates overlap for 1 room')).toBeVisible();
  await expect(
    app.getText('Room 101 is already assigned to Sunita Kulkarni for 10 – 12 Dec.'),
  ).toBeVisible();
  await expect(app.getControl('Save')).toBeDisabled();
});

test('resolves an overlap that is found on sync by taking another room', async ({ app }) => {
  const { booking, otherRoom, assignment, records } = buildHotel();
  const owner = await ApiClient.createAccount(records);
  await app.signIn(owner, 'Rooms', { bookingId: booking.id });
  await app.press('Assign rooms');
  await app.goOffline();
  await chooseRoom101(app);
  await app.press('Save');
  await owner.createRecords({ roomAssignment: [assignment] });
  await app.goOnline();

  await app.press(/^101 · .*Resolve$/);
  await app.press('102 · Deluxe', 'radio');
  await app.press('Use this room');

  await expect
    .poll(() => owner.listRecords('lineItem'))
    .toMatchObject([{ description: 'Room 102', qty: 2, unitPaise: 9_000_00, gstRatePct: 18 }]);
  expect(await owner.listRecords('roomAssignment')).toContainEqual(
    expect.objectContaining({ roomId: otherRoom.id, checkIn: '2040-12-11' }),
  );
});

test.describe('a stay that was changed offline into nights that another phone took', () => {
  /** Makes the change with `changeStay`, and opens Resolve. */
  async function openResolution(app, changeStay) {
    const hotel = buildHotel();
    const { booking, assignment, records } = hotel;
    const otherBooking = { ...booking, id: randomUUID(), date: '2040-12-14' };
    const line = buildLineItem({
      bookingId: booking.id,
      sourceId: assignment.id,
      id: getSourceLineItemId(assignment.id),
      kind: 'room',
      description: 'Room 101',
      qty: 2,
      unitPaise: records.room[0].ratePaise,
    });
    const owner = await ApiClient.createAccount({
      ...records,
      booking: [booking, otherBooking],
      roomAssignment: [assignment],
    });
    await owner.createRecords({ lineItem: [line] });
    await app.signIn(owner, 'BookingDetail', { bookingId: booking.id });
    await expect(app.getControl(/^Rooms/)).toBeVisible();
    await app.goOffline();
    await changeStay(app);
    const otherStay = { bookingId: otherBooking.id, checkIn: '2040-12-12', checkOut: '2040-12-15' };
    await owner.createRecords({
      roomAssignment: [{ ...assignment, ...otherStay, id: randomUUID() }],
    });
    await app.goOnline();
    await app.press(/^Rooms.*Conflict/);
    await app.press(/^101 · .*Resolve$/);
    const findRecord =
      (entity, { id }) =>
      async () =>
        (await owner.listRecords(entity)).find((record) => record.id === id);
    return {
      ...hotel,
      getBooking: findRecord('booking', booking),
      getStay: findRecord('roomAssignment', assignment),
      getLine: findRecord('lineItem', line),
    };
  }

  async function extendStay(app) {
    await app.press(/^Rooms/);
    await app.press(/^101 · /);
    await app.pickDateTime('Check-out', '2040-12-13');
    await app.press('Save');
    await app.press('Back');
  }

  async function moveDates(app) {
    await app.press('More actions');
    await app.press('Move dates');
    await app.pickDateTime('New date for Wedding', '2040-12-15');
    await app.press('Move dates');
  }

  test('takes another room for the longer stay, and bills it', async ({ app }) => {
    const { otherRoom, getStay, getLine } = await openResolution(app, extendStay);

    await app.press('102 · Deluxe', 'radio');
    await app.press('Use this room');

    await expect.poll(getStay).toMatchObject({ roomId: otherRoom.id, checkOut: '2040-12-13' });
    expect(await getLine()).toMatchObject({ description: 'Room 102', qty: 3, unitPaise: 9_000_00 });
  });

  test('moves the booking together with another room', async ({ app }) => {
    const { otherRoom, getBooking, getStay } = await openResolution(app, moveDates);

    await app.press('102 · Deluxe', 'radio');
    await app.press('Use this room');

    await expect.poll(getStay).toMatchObject({ roomId: otherRoom.id, checkIn: '2040-12-13' });
    expect(await getBooking()).toMatchObject({ date: '2040-12-15' });
  });

  test('moves the booking without the room or its charge', async ({ app }) => {
    const { getBooking, getLine } = await openResolution(app, moveDates);

    await app.press('Go without this room');

    await expect.poll(getBooking).toMatchObject({ date: '2040-12-15' });
    expect(await getLine()).toBeUndefined();
  });
});

test.describe('a room of one venue that is assigned to a booking at another', () => {
  async function createAccount() {
    const hall = buildHall();
    const hotel = buildVenue({ name: 'Hotel', invoicePrefix: 'HOTEL' });
    const room = buildRoom({ venueId: hotel.id });
    const booking = hall.buildBooking();
    const stay = { checkIn: booking.date, checkOut: '2040-12-13' };
    const assignment = buildRoomAssignment({ ...stay, roomId: room.id, bookingId: booking.id });
    const owner = await ApiClient.createAccount({
      ...hall.records,
      venue: [hall.venue, hotel],
      room: [room],
      booking: [booking],
      roomAssignment: [assignment],
    });
    const addManager = ({ id }) => owner.addMember('manager', { venueIds: [id] });
    return { hallVenue: hall.venue, hotel, booking, assignment, addManager };
  }

  test("is listed at the booking's venue", async ({ app }) => {
    const { hallVenue, booking, addManager } = await createAccount();
    await app.signIn(await addManager(hallVenue), 'BookingDetail', { bookingId: booking.id });

    await app.press(/^Rooms/);

    await expect(app.getText('Another venue · Sunita Kulkarni')).toBeVisible();
  });

  test("cannot be priced at the room's venue", async ({ app }) => {
    const { hotel, assignment, addManager } = await createAccount();

    await app.signIn(await addManager(hotel), 'RoomAssignmentForm', {
      assignmentId: assignment.id,
    });

    await expect(app.getText(/^This room is for a booking at another venue/)).toBeVisible();
    await expect(app.getText('Complimentary')).toBeHidden();
  });
});

test('adds a range of rooms in one go', async ({ app }) => {
  const owner = await ApiClient.createAccount({ ...buildHall().records, room: [] });
  await app.signIn(owner, 'Rooms');

  await app.press('Add rooms');
  await app.fill('Room numbers', '101-110');
  await app.fill('Rate per night', '3000');
  await app.press('Save');

  await expect.poll(() => owner.listRecords('room')).toHaveLength(10);
});
