import { screen } from '@testing-library/react-native';

import { buildRoomAssignment } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { fill, press, renderApp } from '../../test/renderApp';

const hall = buildHall();

test('names a room of a range that is already in the list', async () => {
  await renderApp({ records: hall.records, route: 'RoomInventory' });

  await press('Add rooms');
  await fill('Room numbers', '100-103');
  await fill('Rate per night', '3000');
  await press('Save');

  expect(screen.getByText('Room 101 is already in the list')).toBeTruthy();
});

test('archives a room that has been assigned, in place of deleting it', async () => {
  const booking = hall.buildBooking();
  const roomAssignment = [buildRoomAssignment({ roomId: hall.room.id, bookingId: booking.id })];
  const { store } = await renderApp({
    records: { ...hall.records, booking: [booking], roomAssignment },
    route: 'RoomInventory',
  });

  await press(/^Room 101/);
  await press('Archive');

  expect(store.getState().records.list('room')).toMatchObject([{ archived: true }]);
});
