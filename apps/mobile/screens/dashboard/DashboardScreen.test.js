import { screen } from '@testing-library/react-native';

import { buildLineItem } from '../../test/factories';
import { buildHall } from '../../test/hall';
import { renderApp } from '../../test/renderApp';

const hall = buildHall();
const event = hall.buildBooking({ date: '2026-12-01' });
const hold = hall.buildBooking({ status: 'tentative', holdUntil: '2026-12-02' });
const records = {
  ...hall.records,
  booking: [event, hold],
  lineItem: [buildLineItem({ bookingId: event.id })],
};

it("shows the owner what today's event owes", async () => {
  await renderApp({ records });

  expect(screen.getByText('₹1,18,000 due')).toBeOnTheScreen();
});

it('shows the front desk the holds that end, and no amount', async () => {
  await renderApp({ records, role: 'frontdesk' });

  expect(screen.getByText('Hold ends tomorrow')).toBeOnTheScreen();
  expect(screen.queryByText(/₹/)).toBeNull();
});

it("offers staff the day's kitchen sheet, and no new booking", async () => {
  await renderApp({ records, role: 'staff' });

  expect(screen.getByText("Today's kitchen sheet")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New booking' })).toBeNull();
});

it('shows the accountant the open enquiries, which reports.read may list', async () => {
  await renderApp({ records, role: 'accountant' });

  expect(screen.getByText('Open enquiries')).toBeOnTheScreen();
});

it('offers the import while there are no bookings', async () => {
  await renderApp({ records: hall.records });

  expect(screen.getByRole('button', { name: 'Import from Excel' })).toBeOnTheScreen();
});

it.each(['Home', 'Calendar'])('%s tells a member without a venue whom to ask', async (route) => {
  await renderApp({
    route,
    records: { venue: [{ ...hall.venue, archived: true }] },
    role: 'manager',
  });

  expect(
    screen.getByText('The owner can add a venue, or give you access to one.'),
  ).toBeOnTheScreen();
});
