import { act, screen } from '@testing-library/react-native';

import { buildRoom, buildRoomAssignment } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { press, renderApp } from '../../test/renderApp';

const hall = buildHall();
const booking = hall.buildBooking();
const otherRooms = ['102', '103'].map((number) => buildRoom({ venueId: hall.venue.id, number }));

/** Assigns 101 and 102 offline while another phone takes 101, and opens Resolve. */
async function openResolution() {
  const context = await renderApp({
    records: { ...hall.records, room: [hall.room, ...otherRooms], booking: [booking] },
    route: 'Rooms',
    params: { bookingId: booking.id },
  });
  const { actions, server, services } = context;
  await act(async () => services.network.setOnline(false));
  await press('Assign rooms');
  await press('101', 'checkbox');
  await press('102', 'checkbox');
  await press('Save');
  const stay = {
    roomId: hall.room.id,
    bookingId: booking.id,
    checkIn: booking.date,
    checkOut: '2040-12-13',
  };
  server.putRecords({ roomAssignment: [buildRoomAssignment(stay)] });
  await act(async () => services.network.setOnline(true));
  await act(actions.refresh);
  await press(/^101 · Guest not named yet/);
  return context;
}

test('does not offer a room that the same change asks for', async () => {
  await openResolution();

  expect(screen.getByRole('radio', { name: '103 · Deluxe' })).toBeTruthy();
  expect(screen.queryByRole('radio', { name: '102 · Deluxe' })).toBeNull();
});

test('syncs the other rooms when the taken one is dropped', async () => {
  const { actions, server } = await openResolution();

  await press('Go without this room');
  await act(actions.syncNow);

  expect(server.listRecords('lineItem')).toMatchObject([{ description: 'Room 102' }]);
});
