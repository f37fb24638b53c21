import sortBy from 'lodash/sortBy';

import { buildLineItem, buildRoomAssignment } from '../test/factories';
import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';

async function createWedding({ status = 'confirmed', otherDate = '2040-11-01' } = {}) {
  const hall = buildHall();
  const wedding = hall.buildBooking({ date: '2040-12-12', status });
  const sangeet = hall.buildBooking({
    date: '2040-12-11',
    eventType: 'Sangeet',
    parentBookingId: wedding.id,
    status,
  });
  const stay = { roomId: hall.room.id, checkIn: '2040-12-11', checkOut: '2040-12-13' };
  const owner = await ApiClient.createAccount({
    ...hall.records,
    booking: [wedding, sangeet, hall.buildBooking({ date: otherDate, eventType: 'Birthday' })],
    lineItem: [buildLineItem({ bookingId: wedding.id })],
    roomAssignment: [buildRoomAssignment({ bookingId: wedding.id, ...stay })],
  });
  const listFunctionValues = async (field) => {
    const bookings = await owner.listRecords('booking');
    const functions = bookings.filter(({ eventType }) => eventType !== 'Birthday');
    return sortBy(functions, 'date').map((booking) => booking[field]);
  };
  return { hall, owner, wedding, sangeet, listFunctionValues };
}

test('adds a function to the total of its wedding', async ({ app }) => {
  const { owner, wedding, listFunctionValues } = await createWedding();
  await app.signIn(owner, 'BookingDetail', { bookingId: wedding.id });

  await app.press('Add function');
  await app.pickDateTime('Date', '2040-12-13');
  await app.press(/^Evening/, 'checkbox');
  await app.press('Save booking');

  await expect
    .poll(() => listFunctionValues('parentBookingId'))
    .toEqual([wedding.id, null, wedding.id]);
  await expect(app.getText('₹2,36,000')).toBeVisible();
});

test('confirms every function at once', async ({ app }) => {
  const { owner, wedding, listFunctionValues } = await createWedding({ status: 'tentative' });
  await app.signIn(owner, 'BookingDetail', { bookingId: wedding.id });

  await app.press('Confirm booking');
  await app.press('All 2 functions', 'radio');

  await expect.poll(() => listFunctionValues('status')).toEqual(['confirmed', 'confirmed']);
});

test('cancels one function and records it in the history', async ({ app }) => {
  const { owner, sangeet, listFunctionValues } = await createWedding();
  await app.signIn(owner, 'BookingDetail', { bookingId: sangeet.id });

  await app.press('More actions');
  await app.press('Cancel booking');
  await app.press('Only Sangeet', 'radio');
  await app.press('Yes, cancel');
  await app.press('More actions');
  await app.press('History');

  await expect(app.getText('Sangeet cancelled')).toBeVisible();
  expect(await listFunctionValues('status')).toEqual(['cancelled', 'confirmed']);
});

test('moves the functions and their rooms together', async ({ app }) => {
  const { owner, wedding, listFunctionValues } = await createWedding();
  await app.signIn(owner, 'MoveDates', { bookingId: wedding.id });

  await app.pickDateTime('New date for Sangeet', '2040-12-12');
  await app.press('Move dates');

  await expect.poll(() => listFunctionValues('date')).toEqual(['2040-12-12', '2040-12-13']);
  expect(await owner.listRecords('roomAssignment')).toMatchObject([
    { checkIn: '2040-12-12', checkOut: '2040-12-14' },
  ]);
});

test('moves nothing while one function would clash', async ({ app }) => {
  const { owner, wedding } = await createWedding({ otherDate: '2040-12-21' });
  await app.signIn(owner, 'MoveDates', { bookingId: wedding.id });

  await app.pickDateTime('New date for Sangeet', '2040-12-20');

  await expect(app.getText('Anil Kulkarni birthday is confirmed for this slot.')).toBeVisible();
  await expect(app.getControl('Move dates')).toBeDisabled();
});

test('keeps the original dates of a move that another phone made impossible', async ({ app }) => {
  const { hall, owner, wedding, listFunctionValues } = await createWedding();
  await app.signIn(owner, 'BookingDetail', { bookingId: wedding.id });
  await app.goOffline();
  await owner.createRecords({
    booking: [hall.buildBooking({ date: '2040-12-21', eventType: 'Birthday' })],
  });
  await app.press('More actions');
  await app.press('Move dates');
  await app.pickDateTime('New date for Sangeet', '2040-12-20');
  await app.press('Move dates');
  await app.goOnline();

  await app.press('Resolve');
  await app.press('Keep the original slot');

  await expect(app.getText('Wednesday · Evening')).toBeVisible();
  await expect(app.getText('1 change needs your attention')).toBeHidden();
  expect(await listFunctionValues('date')).toEqual(['2040-12-11', '2040-12-12']);
});

test("shows a function at another member's venue, without Edit", async ({ app }) => {
  const { hall, owner, wedding } = await createWedding();
  const manager = await owner.addMember('manager');
  const lawn = buildHall({ name: 'Garden Lawn', invoicePrefix: 'LAWN' });
  const mehndi = lawn.buildBooking({
    customerId: hall.customer.id,
    eventType: 'Mehndi',
    parentBookingId: wedding.id,
  });
  await owner.createRecords({ ...lawn.records, booking: [mehndi] });

  await app.signIn(manager, 'BookingDetail', { bookingId: mehndi.id });

  await expect(app.getText('Anil Kulkarni mehndi')).toBeVisible();
  await expect(app.getControl('Edit booking')).toHaveCount(0);
});

test('cancels a conflicting wedding with the function that was added offline', async ({ app }) => {
  const hall = buildHall();
  const owner = await ApiClient.createAccount(hall.records);
  const params = { date: '2040-12-12', slotIds: hall.evening.id, customerId: hall.customer.id };
  await app.signIn(await owner.addMember('frontdesk'), 'BookingForm', params);
  await app.fill('Guests', '300');
  await app.goOffline();
  await owner.createRecords({ booking: [hall.buildBooking({ eventType: 'Birthday' })] });
  await app.press('Save booking');
  await app.press('More actions');
  await app.press('Add function');
  await app.pickDateTime('Date', '2040-12-13');
  await app.press(/^Evening/, 'checkbox');
  await app.press('Save booking');
  await app.goOnline();

  await app.press('Resolve');
  await app.press('Cancel booking');
  await app.press('All 2 functions', 'radio');
  await app.press('Cancel booking');

  await expect
    .poll(async () => sortBy(await owner.listRecords('booking'), 'eventType'))
    .toMatchObject([
      { eventType: 'Birthday', status: 'confirmed' },
      { eventType: 'Reception', status: 'cancelled' },
      { eventType: 'Wedding', status: 'cancelled' },
    ]);
});
