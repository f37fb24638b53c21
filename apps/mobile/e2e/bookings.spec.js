import { addDays, getToday } from '../lib/domain/dates';
import { buildCustomer, buildLineItem } from '../test/factories';
import { buildRawUpdate } from '../test/changes';
import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';

const NEXT_YEAR = Number(getToday().slice(0, 4)) + 1;
const DATE = `${NEXT_YEAR}-12-12`;

/** Matches the calendar cell of 12 December, whose label continues with `status`. */
const matchDayCell = (status) => new RegExp(`, 12 December, ${status}`);

async function fillNewBooking(app, name = 'Mehta family') {
  await app.fill('Customer name', name);
  await app.fill('Mobile number', '+91 90000-00014');
  await app.fill('Guests', '300');
}

async function openDecember(app) {
  await app.press(/^\w+ \d{4}$/);
  await app.press(`December ${NEXT_YEAR}`, 'radio');
}

async function listStatuses(owner) {
  const bookings = await owner.listRecords('booking');
  return bookings.map(({ status }) => status).sort();
}

test('Acceptance check 1: Clash blocked', async ({ app }) => {
  const hall = buildHall();
  const booking = hall.buildBooking({ date: DATE });
  await app.signIn(await ApiClient.createAccount({ ...hall.records, booking: [booking] }));

  await app.press('New booking');
  await fillNewBooking(app);
  await app.pickDateTime('Date', DATE);
  await app.press('Evening', 'checkbox');

  await expect(app.getText('Evening is already booked')).toBeVisible();
  await expect(app.getText('Anil Kulkarni wedding is confirmed for this slot.')).toBeVisible();
  await expect(app.getControl('Save booking')).toBeDisabled();
});

test('Acceptance check 2: Calendar colours', async ({ app }) => {
  const hall = buildHall();
  const booking = hall.buildBooking({ date: DATE, slotIds: [hall.morning.id] });
  const owner = await ApiClient.createAccount({ ...hall.records, booking: [booking] });
  await app.signIn(owner, 'Calendar');

  await openDecember(app);
  const cell = app.getControl(matchDayCell('Available, 1 of 2 slots free'));
  await expect(cell.locator('> div')).toHaveCSS('background-color', 'rgb(225, 244, 232)');
  await cell.click();

  await expect(app.getText('Evening is free')).toBeVisible();
  await expect(app.getText('Anil Kulkarni wedding')).toBeVisible();
});

test.describe('a slot that another phone booked meanwhile', () => {
  async function bookOfflineAndReconnect(app) {
    const hall = buildHall();
    const owner = await ApiClient.createAccount(hall.records);
    const manager = await owner.addMember('manager');
    await app.signIn(owner, 'BookingForm', { date: DATE, slotIds: hall.evening.id });
    await fillNewBooking(app);
    await app.goOffline();
    await manager.createRecords({ booking: [hall.buildBooking({ date: DATE })] });
    await app.press('Save booking');
    await expect(app.getText('Offline – 1 change waiting')).toBeVisible();
    await app.goOnline();
    return { hall, owner };
  }

  test('Acceptance check 6: Offline booking conflict', async ({ app }) => {
    await bookOfflineAndReconnect(app);

    await expect(app.getText(/^Conflict$/)).toBeVisible();
    await expect(app.getControl('Resolve')).toBeVisible();
  });

  test('is resolved by choosing another slot', async ({ app }) => {
    const { owner } = await bookOfflineAndReconnect(app);
    await expect(app.getText(/^Conflict$/)).toBeVisible();

    await app.press('Resolve');
    await app.press('Morning instead');
    await app.press('Save booking');

    await expect.poll(() => listStatuses(owner)).toEqual(['confirmed', 'tentative']);
    const lineItems = await owner.listRecords('lineItem');
    expect(lineItems.map(({ description }) => description)).toEqual(['Hall rental, Morning']);
  });

  test('is resolved by cancelling', async ({ app }) => {
    const { owner } = await bookOfflineAndReconnect(app);
    await expect(app.getText(/^Conflict$/)).toBeVisible();

    await app.press('Resolve');
    await app.press('Cancel booking');
    await app.press('Cancel booking');

    await expect.poll(() => listStatuses(owner)).toEqual(['cancelled', 'confirmed']);
  });
});

test('Acceptance check 8: Role limit', async ({ app, otherApp }) => {
  const hall = buildHall();
  const booking = hall.buildBooking();
  const lineItem = buildLineItem({ bookingId: booking.id });
  const owner = await ApiClient.createAccount({
    ...hall.records,
    booking: [booking],
    lineItem: [lineItem],
  });
  const frontDesk = await owner.addMember('frontdesk');

  await otherApp.signIn(owner, 'BookingDetail', { bookingId: booking.id });
  await app.signIn(frontDesk, 'BookingDetail', { bookingId: booking.id });
  const response = await frontDesk.request('POST', '/invoices', {
    id: crypto.randomUUID(),
    bookingId: booking.id,
  });

  await expect(otherApp.getControl('Create invoice')).toBeVisible();
  await expect(app.getControl('Call')).toBeVisible();
  await expect(app.getControl('Create invoice')).toHaveCount(0);
  expect(response.status).toBe(403);
});

test.describe('on a phone set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('holds the tapped date for a new caller, then confirms it', async ({ app }) => {
    const owner = await ApiClient.createAccount(buildHall().records);
    await app.signIn(owner, 'Calendar');
    await openDecember(app);

    await app.press(matchDayCell('Available'));
    await app.press('New booking, Evening');
    await fillNewBooking(app);
    await expect(app.getText('₹1,18,000')).toBeVisible();
    await app.press('Save booking');
    await app.press('Confirm booking');
    await app.press('Yes, confirm');

    await expect
      .poll(() => owner.listRecords('booking'))
      .toMatchObject([{ date: DATE, status: 'confirmed', guests: 300, holdUntil: null }]);
  });
});

test('releases an expired hold and books its slot', async ({ app }) => {
  const hall = buildHall();
  const holdUntil = addDays(getToday(), -1);
  const hold = hall.buildBooking({ date: DATE, status: 'tentative', holdUntil });
  const owner = await ApiClient.createAccount({ ...hall.records, booking: [hold] });
  await app.signIn(owner, 'Calendar', { date: DATE });

  await app.press('Release and book');
  await fillNewBooking(app);
  await app.press('Release and book');
  await expect(app.getText('Release the expired hold?')).toBeVisible();
  await app.press('Release and book');

  await expect.poll(() => listStatuses(owner)).toEqual(['cancelled', 'tentative']);
});

test('books for a saved customer who is found by phone number', async ({ app }) => {
  const hall = buildHall();
  const customer = buildCustomer({ name: 'Rao Textiles', phone: '9000000077' });
  const owner = await ApiClient.createAccount({ ...hall.records, customer: [customer] });
  await app.signIn(owner, 'BookingForm', { date: DATE, slotIds: hall.evening.id });

  await app.fill('Mobile number', '090000 00077');
  await app.press(/^Rao Textiles/);
  await app.fill('Guests', '120');
  await app.press('Save booking');

  await expect
    .poll(() => owner.listRecords('booking'))
    .toMatchObject([{ customerId: customer.id }]);
});

test('says so when the venue of an open form is taken from the member', async ({ app }) => {
  const hall = buildHall();
  const lawn = buildHall({ name: 'Garden Lawn', invoicePrefix: 'LAWN' });
  const owner = await ApiClient.createAccount(hall.records);
  await owner.createRecords(lawn.records);
  await app.signIn(await owner.addMember('manager'), 'BookingForm', { venueId: lawn.venue.id });
  await expect(app.getControl('Venue, Garden Lawn')).toBeVisible();
  const manager = (await owner.listRecords('member')).find(({ role }) => role === 'manager');

  await owner.push([buildRawUpdate('member', manager, { venueIds: [hall.venue.id] })]);

  await expect(app.getText('This is no longer here')).toBeVisible();
});

test('gives each date a seventh of a 320-point screen', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Calendar');

  const { width } = await app.getControl(/, Today$/).boundingBox();

  expect(Math.round(width)).toBe(46);
});

test('deletes a booking with its items', async ({ app }) => {
  const hall = buildHall();
  const booking = hall.buildBooking();
  const owner = await ApiClient.createAccount({
    ...hall.records,
    booking: [booking],
    lineItem: [buildLineItem({ bookingId: booking.id })],
  });
  await app.signIn(owner, 'BookingDetail', { bookingId: booking.id });

  await app.press('More actions');
  await app.press('Delete');
  await expect(app.getText('Delete this booking?')).toBeVisible();
  await app.press('Delete');

  await expect(app.getText('No bookings yet')).toBeVisible();
  await expect.poll(() => owner.listRecords('lineItem')).toEqual([]);
});

test('blocks a run of dates', async ({ app }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  await app.signIn(owner, 'BlockDates', { date: DATE });

  await app.pickDateTime('To', addDays(DATE, 2));
  await app.press('Block 3 days');

  await expect.poll(() => listStatuses(owner)).toHaveLength(3);
  await app.open('Calendar', { date: DATE });
  await expect(app.getText('0 of 2 slots free')).toBeVisible();
});
