import { addDays, getToday } from '../../lib/domain/dates';
import { buildCustomer, buildLineItem, buildPayment } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { ApiClient, expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/longName';

async function openDemo(app, role = 'owner') {
  const client = await ApiClient.signInToDemo(role);
  await app.signIn(client);
  await expect(app.getText('Events today')).toBeVisible();
  return client.listRecords('booking');
}

function findUpcoming(bookings, isMatch) {
  return bookings.find(
    (booking) => booking.date > getToday() && !booking.isBlock && isMatch(booking),
  );
}

const scrollTo = (app, text) =>
  app.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));

test('empty start', async ({ app, capture }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Bookings');
  await expect(app.getText('No bookings yet')).toBeVisible();
  await capture('bookings-empty');
});

test('calendar', async ({ app, capture }) => {
  await openDemo(app);
  await app.open('Calendar');
  await capture('calendar-all-venues');
  await app.press(/, Today$/);
  await capture('calendar-sheet-all-venues');
  await app.press('Close');
  await app.press(/All venues/);
  await app.press('Lotus Hall', 'radio');
  await app.press('Next month');
  await capture('calendar');
  await app.press(/1 of 2 slots free/);
  await capture('calendar-sheet');
  await app.press('Close');
  await app.press(/^Muhurats and festivals/);
  await capture('auspicious-dates');
  await app.press('Add date');
  await capture('auspicious-date-sheet');
  await app.press('Close');
  await app.press(/^\w+ \d{4}$/);
  await capture('calendar-month-picker');
});

test('bookings list', async ({ app, capture }) => {
  await openDemo(app);
  await app.open('Bookings');
  await capture('bookings');
  await app.getControl('Name, mobile, event', 'searchbox').fill('zzz');
  await capture('bookings-no-results');
});

test('booking form', async ({ app, capture }) => {
  const bookings = await openDemo(app);
  const { venueId, date, slotIds, customerId } = findUpcoming(
    bookings,
    ({ status, slotIds: takenIds }) => status === 'confirmed' && takenIds.length === 1,
  );
  await app.open('BookingForm', { venueId, date, slotIds, customerId });
  await capture('booking-form-clash');
  await app.open('BookingForm');
  await app.fill('Customer name', 'Kul');
  await app.press('Save booking');
  await capture('booking-form-errors');
  await app.page.getByRole('checkbox').last().click();
  await app.fill('Guests', '5000');
  await scrollTo(app, /^Event$/);
  await capture('booking-form-items');
  await app.press(/^Hall rental/);
  await capture('line-item-sheet');
});

test('wedding', async ({ app, capture }) => {
  const bookings = await openDemo(app);
  const bookingId = findUpcoming(bookings, (booking) => booking.parentBookingId).parentBookingId;
  await app.open('BookingDetail', { bookingId });
  await capture('booking-wedding');
  await scrollTo(app, /^Items/);
  await capture('booking-wedding-items');
  await app.press('More actions');
  await capture('booking-menu');
  await app.press('Cancel booking');
  await capture('booking-function-scope');
  await app.press('Close');
  await app.press('More actions');
  await app.press('Move dates');
  await app.page
    .getByRole('button', { name: /^New date/ })
    .first()
    .click();
  await app.page.getByLabel(/^Picked /).fill(addDays(getToday(), 1));
  await app.press('Done');
  await capture('move-dates');
  await app.open('BookingHistory', { bookingId });
  await expect(app.getText(/booked for/)).toBeVisible();
  await capture('booking-history');
});

test('hold with a long name and a large amount', async ({ app, capture }) => {
  const hall = buildHall();
  const customer = buildCustomer({ name: LONG_NAME });
  const date = addDays(getToday(), 30);
  const booking = hall.buildBooking({
    customerId: customer.id,
    date,
    status: 'tentative',
    holdUntil: addDays(getToday(), -1),
  });
  const lineItem = buildLineItem({ bookingId: booking.id, unitPaise: 10_46_24_397_00 });
  await app.signIn(
    await ApiClient.createAccount({
      ...hall.records,
      customer: [customer],
      booking: [booking],
      lineItem: [lineItem],
    }),
  );
  await app.press(/^Hold expired/);
  await capture('booking-hold-expired');
  await app.press('Edit booking');
  await capture('booking-form-long');
  await app.open('Calendar', { date });
  await capture('calendar-sheet-expired');
  await app.open('Bookings');
  await capture('bookings-long');
});

test('offline conflict', async ({ app, capture }) => {
  const hall = buildHall();
  const date = addDays(getToday(), 30);
  const owner = await ApiClient.createAccount(hall.records);
  await app.signIn(owner, 'BookingForm', { date, slotIds: hall.evening.id });
  await app.fill('Customer name', 'Mehta family');
  await app.fill('Mobile number', '9000000014');
  await app.fill('Guests', '300');
  await capture('booking-form');
  await app.goOffline();
  await owner.createRecords({ booking: [hall.buildBooking({ date })] });
  await app.press('Save booking');
  await capture('booking-pending');
  await app.goOnline();
  await expect(app.getText(/^Conflict$/)).toBeVisible();
  await capture('booking-conflict');
  await app.press('Resolve');
  await capture('booking-resolve');
});

test('cancelled, missing and blocking bookings', async ({ app, capture }) => {
  const hall = buildHall();
  const booking = hall.buildBooking({ date: addDays(getToday(), 30) });
  const cancelledBooking = hall.buildBooking({ date: booking.date, status: 'cancelled' });
  const owner = await ApiClient.createAccount({
    ...hall.records,
    booking: [booking, cancelledBooking],
    lineItem: [buildLineItem({ bookingId: cancelledBooking.id })],
    payment: [buildPayment({ bookingId: cancelledBooking.id })],
  });
  await app.signIn(owner, 'BookingDetail', { bookingId: cancelledBooking.id });
  await capture('booking-cancelled');
  await app.open('BookingDetail', { bookingId: hall.venue.id });
  await capture('booking-not-found');
  await app.open('BlockDates', { date: booking.date });
  await capture('block-dates-conflict');
});

test('booking as staff', async ({ app, capture }) => {
  const bookings = await openDemo(app, 'staff');
  const { id } = findUpcoming(bookings, ({ status }) => status === 'confirmed');
  await app.open('BookingDetail', { bookingId: id });
  await capture('booking-staff');
  await app.open('BookingForm');
  await capture('booking-form-not-permitted');
});

test('date finder and blocks', async ({ app, capture }) => {
  await openDemo(app);
  await app.press('Find a date');
  await app.press('Muhurat only', 'checkbox');
  await capture('date-finder');
  await app.fill('Guests', '9000');
  await capture('date-finder-empty');
  await app.open('BlockDates');
  await capture('block-dates');
});

test('blocked dates', async ({ app, capture }) => {
  const date = addDays(getToday(), 30);
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'BlockDates', { date });
  await app.pickDateTime('To', addDays(date, 4));
  await app.press('Block 5 days');
  await expect(app.getText('5 days blocked')).toBeVisible();
  await app.open('Calendar', { date });
  await app.press(/^Repairs/);
  await capture('booking-block');
  await app.goOffline();
  await app.press('More actions');
  await app.press('History');
  await expect(app.getText(/^No connection/)).toBeVisible();
  await capture('booking-history-offline');
});

test('loading', async ({ app, capture }) => {
  const hall = buildHall();
  const booking = hall.buildBooking();
  const owner = await ApiClient.createAccount({ ...hall.records, booking: [booking] });
  await app.page.route(`**/bookings/${booking.id}/history`, () => {});
  await app.signIn(owner, 'BookingHistory', { bookingId: booking.id });
  await expect(app.getControl('History', 'heading')).toBeVisible();
  await capture('booking-history-loading');
});
