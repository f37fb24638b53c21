import { screen } from '@testing-library/react-native';

import { buildPayment, buildVenue } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { renderApp } from '../../test/renderApp';

test('keeps the collections of an archived venue', async () => {
  const { venue, records, buildBooking } = buildHall({ archived: true });
  const booking = buildBooking();
  const payment = buildPayment({
    bookingId: booking.id,
    venueId: venue.id,
    amountPaise: 12_345_00,
    paidOn: '2026-12-01',
  });

  await renderApp({
    now: '2026-12-01T06:00:00Z',
    route: 'Reports',
    records: {
      ...records,
      venue: [venue, buildVenue({ name: 'Garden Lawn', invoicePrefix: 'LAWN' })],
      booking: [booking],
      payment: [payment],
    },
  });

  expect(screen.getAllByText('₹12,345')).not.toHaveLength(0);
});
