import { act, screen } from '@testing-library/react-native';

import { buildLineItem, buildRoom, buildRoomAssignment } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { fill, press, renderApp, selectOption } from '../../test/renderApp';

const hall = buildHall();
const booking = hall.buildBooking();
const stay = { bookingId: booking.id, checkIn: booking.date, checkOut: '2040-12-13' };
const assignment = buildRoomAssignment({ ...stay, roomId: hall.room.id });
const otherRooms = ['102', '103'].map((number) => buildRoom({ venueId: hall.venue.id, number }));
const records = {
  ...hall.records,
  room: [hall.room, ...otherRooms],
  booking: [booking],
  roomAssignment: [assignment],
};

const renderForm = (params) =>
  renderApp({ records, role: 'frontdesk', route: 'RoomAssignmentForm', params });

test('assigns and bills every free room at once', async () => {
  const { actions, server } = await renderForm({ bookingId: booking.id });

  await press('Select all free');
  await press('Save');
  await act(actions.syncNow);

  const actual = server.listRecords('lineItem').map(({ description }) => description);
  expect(actual).toEqual(['Room 102', 'Room 103']);
});

test("bills the new room's rate when a guest changes rooms", async () => {
  const suite = buildRoom({ venueId: hall.venue.id, number: '201', ratePaise: 9_000_00 });
  const line = buildLineItem({
    bookingId: booking.id,
    kind: 'room',
    unitPaise: hall.room.ratePaise,
    sourceId: assignment.id,
  });
  const { store } = await renderApp({
    records: { ...records, room: [hall.room, suite], lineItem: [line] },
    route: 'RoomAssignmentForm',
    params: { assignmentId: assignment.id },
  });

  await press('201', 'radio');
  await press('Save');

  expect(store.getState().records.list('lineItem')).toMatchObject([
    { description: 'Room 201', unitPaise: 9_000_00, gstRatePct: 18 },
  ]);
});

test('frees a room that has unsaved edits after one question', async () => {
  const { store } = await renderForm({ assignmentId: assignment.id });

  await fill('Guest name', 'Ravi');
  await press('Free this room');
  await press('Free this room');

  expect(store.getState().records.list('roomAssignment')).toEqual([]);
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('moves the dates to the chosen booking', async () => {
  await renderForm({ date: '2040-11-01' });

  await selectOption('Booking', /wedding/);

  expect(screen.getByRole('button', { name: 'Check-in, 12 Dec 2040' })).toBeTruthy();
});

test('warns when the night chosen in the grid is far from the event', async () => {
  await renderForm({ date: '2040-11-01', roomId: hall.room.id });

  await selectOption('Booking', /wedding/);

  expect(screen.getByText('The event is on 12 Dec. Check these dates.')).toBeTruthy();
});

test('offers no room to a cancelled booking', async () => {
  await renderApp({
    records: { ...hall.records, booking: [{ ...booking, status: 'cancelled' }] },
    route: 'RoomAssignmentForm',
    params: { bookingId: booking.id },
  });

  expect(screen.getByText('This booking has been cancelled.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
