import { buildLineItem, buildPayment, buildRecords } from '../test/factories';
import { buildHall } from '../test/hall';
import { selectCustomerHistory } from './customerHistory';

const hall = buildHall();
const wedding = hall.buildBooking();
const lineItem = [buildLineItem({ bookingId: wedding.id })];

const selectHistory = (tables) =>
  selectCustomerHistory(buildRecords({ ...hall.records, lineItem, ...tables }), hall.customer.id);

test('counts the dues of a wedding with several functions once', () => {
  const sangeet = hall.buildBooking({ parentBookingId: wedding.id, date: '2040-12-11' });
  const payment = [buildPayment({ bookingId: wedding.id, amountPaise: 50_000_00 })];

  expect(selectHistory({ booking: [wedding, sangeet], payment })).toMatchObject({
    paidPaise: 50_000_00,
    duePaise: 68_000_00,
  });
});

test("keeps a refund due apart from another booking's dues", () => {
  const cancelled = hall.buildBooking({ status: 'cancelled' });
  const payment = [buildPayment({ bookingId: cancelled.id, amountPaise: 10_000_00 })];

  expect(selectHistory({ booking: [wedding, cancelled], payment })).toMatchObject({
    duePaise: 118_000_00,
    refundDuePaise: 10_000_00,
  });
});
