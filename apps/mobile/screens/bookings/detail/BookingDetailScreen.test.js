import { act, screen } from '@testing-library/react-native';

import { buildCateringOrder, buildLineItem, buildPayment } from '../../../test/factories';
import { buildHall } from '../../../test/hall';
import { press, renderApp } from '../../../test/renderApp';

const hall = buildHall();

function renderDetail(booking, { records, ...options } = {}) {
  const lineItem = [buildLineItem({ bookingId: booking.id })];
  return renderApp({
    route: 'BookingDetail',
    params: { bookingId: booking.id },
    records: { ...hall.records, booking: [booking], lineItem, ...records },
    ...options,
  });
}

it('shows staff the event and no amount', async () => {
  await renderDetail(hall.buildBooking(), { role: 'staff' });

  expect(screen.getByText('Anil Kulkarni wedding')).toBeOnTheScreen();
  expect(screen.queryByText(/₹/)).toBeNull();
});

it('does not offer to delete a booking with a payment', async () => {
  const booking = hall.buildBooking();
  await renderDetail(booking, { records: { payment: [buildPayment({ bookingId: booking.id })] } });

  await press('More actions');

  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('offers the invoice of a wedding whose own function alone is cancelled', async () => {
  const parent = hall.buildBooking({ status: 'cancelled' });
  const reception = hall.buildBooking({ date: '2040-12-13', parentBookingId: parent.id });

  await renderDetail(parent, { records: { booking: [parent, reception] } });

  expect(screen.getByRole('button', { name: 'Create invoice' })).toBeOnTheScreen();
});

it('shows only the plates served of an order that closing created', async () => {
  const booking = hall.buildBooking();
  const order = buildCateringOrder({ bookingId: booking.id, vegPlates: 300, actualPlates: 310 });

  await renderDetail(booking, { records: { cateringOrder: [order] } });

  expect(screen.getByText('310 plates served')).toBeOnTheScreen();
});

it('shows a past confirmed booking as completed', async () => {
  await renderDetail(hall.buildBooking({ date: '2026-11-30' }));

  expect(screen.getByText('Completed')).toBeOnTheScreen();
});

it('extends an expired hold by 3 days from today', async () => {
  await renderDetail(hall.buildBooking({ status: 'tentative', holdUntil: '2026-11-28' }));

  await press('Extend to Fri, 4 Dec');

  expect(screen.getByText('On hold until Fri, 4 Dec')).toBeOnTheScreen();
});

it('leaves a hold tentative until the question is answered', async () => {
  const booking = hall.buildBooking({ status: 'tentative' });
  const { store } = await renderDetail(booking);

  await press('Confirm booking');

  expect(screen.getByText('Confirm this booking?')).toBeOnTheScreen();
  expect(store.getState().records.get('booking', booking.id).status).toBe('tentative');
});

it('does not offer the front desk to move a wedding with a confirmed function', async () => {
  const wedding = hall.buildBooking();
  const sangeet = hall.buildBooking({
    date: '2040-12-11',
    status: 'tentative',
    parentBookingId: wedding.id,
  });
  await renderDetail(sangeet, { role: 'frontdesk', records: { booking: [wedding, sangeet] } });

  await press('More actions');

  expect(screen.getByRole('button', { name: 'History' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Move dates' })).toBeNull();
});

it('promises no slot check for a change that leaves the slot as it is', async () => {
  const { services } = await renderDetail(hall.buildBooking({ status: 'tentative' }));
  await act(async () => services.network.setOnline(false));

  await press('Confirm booking');
  await press('Yes, confirm');

  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  expect(screen.queryByText(/^The slot is checked again/)).toBeNull();
});

it('offers to share a cancellation', async () => {
  await renderDetail(hall.buildBooking({ status: 'cancelled' }));

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('says that a deleted booking is gone', async () => {
  await renderDetail(hall.buildBooking(), { records: { booking: [], lineItem: [] } });

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
});

describe('a series of blocked dates', () => {
  const blocks = ['2026-11-30', '2026-12-01', '2026-12-02', '2026-12-04'].map((date) =>
    hall.buildBooking({ date, isBlock: true, customerId: null, eventType: 'Repairs' }),
  );

  async function listUnblockedDates(buttonName) {
    const { store } = await renderDetail(blocks[2], { records: { booking: blocks, lineItem: [] } });
    await press(buttonName);
    const cancelledBlocks = store.getState().records.listBy('booking', 'status', 'cancelled');
    return cancelledBlocks.map(({ date }) => date).sort();
  }

  it('is unblocked for one date', async () => {
    expect(await listUnblockedDates('Unblock this date')).toEqual(['2026-12-02']);
  });

  it('is unblocked from today to its last consecutive date', async () => {
    expect(await listUnblockedDates(/^Unblock 1/)).toEqual(['2026-12-01', '2026-12-02']);
  });
});
