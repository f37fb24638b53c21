import { buildRecords } from '../test/factories';
import { buildHall } from '../test/hall';
import {
  selectEndingHolds,
  selectEventsOnDate,
  selectMonthBookingCount,
  selectMonthOccupancy,
} from './dashboard';

const today = '2026-11-10';
const hall = buildHall();
const venueIds = [hall.venue.id];
const createRecords = (booking) => buildRecords({ ...hall.records, booking });

it("orders a day's events by start time", () => {
  const evening = hall.buildBooking({ date: today });
  const morning = hall.buildBooking({ date: today, slotIds: [hall.morning.id] });

  expect(selectEventsOnDate(createRecords([evening, morning]), venueIds, today)).toEqual([
    morning,
    evening,
  ]);
});

it('counts a wedding with two functions as one booking', () => {
  const wedding = hall.buildBooking({ date: '2026-11-12' });
  const sangeet = hall.buildBooking({ date: '2026-11-11', parentBookingId: wedding.id });

  expect(selectMonthBookingCount(createRecords([wedding, sangeet]), venueIds, today)).toBe(1);
});

it('counts neither a block nor a cancelled booking', () => {
  const records = createRecords([
    hall.buildBooking({ date: today, isBlock: true }),
    hall.buildBooking({ date: today, status: 'cancelled' }),
  ]);

  expect(selectMonthBookingCount(records, venueIds, today)).toBe(0);
});

it('measures occupancy as booked slots over the slots of the month', () => {
  const records = createRecords([
    hall.buildBooking({ date: today, slotIds: [hall.morning.id, hall.evening.id] }),
    hall.buildBooking({ date: '2026-11-11' }),
  ]);

  expect(selectMonthOccupancy(records, hall.venue.id, today)).toBe(0.05);
});

it('counts no hold as booked and no block as on offer, like the occupancy report', () => {
  const records = createRecords([
    hall.buildBooking({ date: today }),
    hall.buildBooking({ date: '2026-11-11', status: 'tentative' }),
    hall.buildBooking({ date: '2026-11-12', isBlock: true }),
  ]);

  expect(selectMonthOccupancy(records, hall.venue.id, today)).toBe(1 / 59);
});

it('lists the holds that have ended or end by tomorrow', () => {
  const holds = ['2026-11-12', '2026-11-11', null, '2026-11-09'].map((holdUntil) =>
    hall.buildBooking({ status: 'tentative', holdUntil }),
  );

  const actual = selectEndingHolds(createRecords(holds), venueIds, today);

  expect(actual.map(({ holdUntil }) => holdUntil)).toEqual(['2026-11-09', '2026-11-11']);
});
