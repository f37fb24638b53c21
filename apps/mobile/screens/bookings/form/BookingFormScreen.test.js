import { screen } from '@testing-library/react-native';

import { buildPackage, buildRoomAssignment } from '../../../test/factories';
import { buildHall } from '../../../test/hall';
import { fill, pickDateTime, press, renderApp, selectOption } from '../../../test/renderApp';

const hall = buildHall();
const date = '2026-12-14';

function renderForm({ records, params, ...options } = {}) {
  return renderApp({
    route: 'BookingForm',
    params: { date, slotIds: [hall.evening.id], customerId: hall.customer.id, ...params },
    records: { ...hall.records, ...records },
    ...options,
  });
}

it('updates the total as the discount is typed', async () => {
  await renderForm();

  await fill('Discount before GST', '10000');

  expect(screen.getByText('₹1,06,200')).toBeOnTheScreen();
});

it('refuses a discount above the items', async () => {
  const { store } = await renderForm();
  await fill('Guests', '300');
  await fill('Discount before GST', '100001');

  await press('Save booking');

  expect(screen.getByText('The discount is more than the items')).toBeOnTheScreen();
  expect(store.getState().records.list('booking')).toEqual([]);
});

it('saves more guests than the capacity after a warning', async () => {
  const { store } = await renderForm();
  await fill('Guests', '800');
  expect(screen.getByText('Shubham Hall fits up to 500 guests.')).toBeOnTheScreen();

  await press('Save booking');

  expect(store.getState().records.list('booking')).toMatchObject([{ guests: 800 }]);
});

it('warns about a date in the past', async () => {
  await renderForm();

  await pickDateTime('Date', '2026-11-20');

  expect(screen.getByText('This date is in the past.')).toBeOnTheScreen();
});

it('shortens the hold when the event moves closer', async () => {
  await renderForm();

  await pickDateTime('Date', '2026-12-02');

  expect(screen.getByRole('button', { name: 'Hold until, 2 Dec 2026' })).toBeOnTheScreen();
});

it("prices a package's per-guest line by a guest count typed later", async () => {
  const dinner = { kind: 'food', description: 'Dinner', qty: 1, unitPaise: 500_00, gstRatePct: 5 };
  const components = [{ ...dinner, perGuest: true }];
  await renderForm({
    records: { package: [buildPackage({ venueId: hall.venue.id, components })] },
  });

  await selectOption('Package', 'Gold wedding');
  await fill('Guests', '200');

  expect(screen.getByText('₹2,23,000')).toBeOnTheScreen();
});

it('does not let the front desk release an expired hold', async () => {
  const hold = hall.buildBooking({ date, status: 'tentative', holdUntil: '2026-11-30' });

  await renderForm({ role: 'frontdesk', records: { booking: [hold] } });

  expect(screen.getByRole('button', { name: 'Save booking' })).toBeDisabled();
});

it('does not let the front desk edit a confirmed booking', async () => {
  const booking = hall.buildBooking();

  await renderForm({
    role: 'frontdesk',
    records: { booking: [booking] },
    params: { bookingId: booking.id },
  });

  expect(screen.getByText('This is not part of your role')).toBeOnTheScreen();
});

it('refuses to edit a booking onto a taken slot', async () => {
  const booking = hall.buildBooking();
  const other = hall.buildBooking({ date });
  await renderForm({ records: { booking: [booking, other] }, params: { bookingId: booking.id } });

  await pickDateTime('Date', date);

  expect(screen.getByRole('button', { name: 'Save booking' })).toBeDisabled();
});

describe('a booking with a room that is edited onto another date', () => {
  const booking = hall.buildBooking({
    date: '2027-03-10',
    instalments: [{ dueOn: '2027-03-03', amountPaise: 100_00 }],
  });
  const buildStay = (bookingId, checkIn, checkOut) =>
    buildRoomAssignment({ roomId: hall.room.id, bookingId, checkIn, checkOut });
  const stay = buildStay(booking.id, '2027-03-09', '2027-03-11');

  it('takes its room and its instalments along', async () => {
    const { store } = await renderForm({
      records: { booking: [booking], roomAssignment: [stay] },
      params: { bookingId: booking.id },
    });

    await pickDateTime('Date', '2027-03-20');
    await press('Save booking');

    const { records } = store.getState();
    expect(records.get('roomAssignment', stay.id).checkIn).toBe('2027-03-19');
    expect(records.get('booking', booking.id).instalments[0].dueOn).toBe('2027-03-13');
  });

  it('is refused while the room is taken on the new nights', async () => {
    const other = hall.buildBooking({ date: '2027-03-21' });
    const otherStay = buildStay(other.id, '2027-03-20', '2027-03-22');
    await renderForm({
      records: { booking: [booking, other], roomAssignment: [stay, otherStay] },
      params: { bookingId: booking.id },
    });

    await pickDateTime('Date', '2027-03-20');

    expect(screen.getByRole('button', { name: 'Save booking' })).toBeDisabled();
  });
});

it('warns that a new date leaves the rooms of an inaccessible venue behind', async () => {
  const booking = hall.buildBooking({ date });
  const roomAssignment = [buildRoomAssignment({ bookingId: booking.id })];
  await renderForm({
    records: { booking: [booking], roomAssignment },
    params: { bookingId: booking.id },
  });

  await pickDateTime('Date', '2026-12-20');

  expect(screen.getByText(/^Rooms at another venue keep their dates/)).toBeOnTheScreen();
});
