import { act, screen } from '@testing-library/react-native';

import { buildHall } from '../../../test/hall';
import { press, renderApp } from '../../../test/renderApp';

const hall = buildHall();
const booking = hall.buildBooking();
const entry = {
  id: booking.id,
  memberName: 'owner',
  occurredAt: '2026-11-30T06:00:00Z',
  changes: [
    {
      entity: 'booking',
      id: booking.id,
      operation: 'update',
      label: 'Wedding',
      fields: { status: 'confirmed' },
    },
  ],
};

async function openHistoryOffline() {
  const { server, services } = await renderApp({
    route: 'BookingDetail',
    params: { bookingId: booking.id },
    records: { ...hall.records, booking: [booking] },
  });
  server.setRoute('GET /bookings/:id/history', () => ({ status: 200, body: [entry] }));
  await act(async () => services.network.setOnline(false));
  await press('More actions');
  await press('History');
  return services;
}

it('says that it needs a connection', async () => {
  await openHistoryOffline();

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});

it('loads by itself when the connection returns', async () => {
  const { network } = await openHistoryOffline();

  await act(async () => network.setOnline(true));

  expect(await screen.findByText('Wedding confirmed')).toBeOnTheScreen();
});

it('names a member without a name by their role', async () => {
  const { network } = await openHistoryOffline();

  await act(async () => network.setOnline(true));

  expect(await screen.findByText('Owner · 30 Nov 2026, 11:30 am')).toBeOnTheScreen();
});
