import { buildAuspiciousDate, buildRecords, buildSlot, buildVenue } from '../test/factories';
import { buildHall } from '../test/hall';
import { selectAlternatives } from './bookingAlternatives';
import { selectMonthCells, selectSlotAvailability } from './calendar';

const date = '2040-12-12';
const hall = buildHall();
const lawn = buildVenue({ name: 'Garden Lawn' });
const lawnNight = buildSlot({ venueId: lawn.id, start: '19:00', end: '01:00' });
const wholeDay = hall.buildBooking({ date, slotIds: [hall.morning.id, hall.evening.id] });

function createRecords(overrides) {
  return buildRecords({
    venue: [hall.venue, lawn],
    slot: [hall.evening, hall.morning, lawnNight],
    ...overrides,
  });
}

describe('selectMonthCells', () => {
  it('shows a partly booked date as available, with a state for each slot', () => {
    const booking = hall.buildBooking({ date, slotIds: [hall.morning.id] });

    const cells = selectMonthCells(createRecords({ booking: [booking] }), [hall.venue], '2040-12');

    expect(cells[date]).toMatchObject({ status: 'available', slotStates: ['booked', 'free'] });
  });

  it('shows a date as full only when every shown venue is', () => {
    const records = createRecords({ booking: [wholeDay] });
    const getStatus = (venues) => selectMonthCells(records, venues, '2040-12')[date].status;

    expect([getStatus([hall.venue]), getStatus([hall.venue, lawn])]).toEqual(['full', 'available']);
  });

  it("marks a regional festival only in the venue's region", () => {
    const festival = buildAuspiciousDate({ date, kind: 'festival', region: 'IN-TN' });
    const records = createRecords({ auspiciousDate: [festival] });
    const isMarked = (venue) => selectMonthCells(records, [venue], '2040-12')[date].isFestival;

    expect([hall.venue, { ...lawn, stateCode: '33' }].map(isMarked)).toEqual([false, true]);
  });
});

it('prices a slot at its muhurat rate on a date that the owner added', () => {
  const records = createRecords({
    slot: [{ ...hall.evening, muhuratRatePaise: 150_000_00 }],
    auspiciousDate: [buildAuspiciousDate({ date })],
  });

  expect(selectSlotAvailability(records, hall.venue.id, date)[0].ratePaise).toBe(150_000_00);
});

it('suggests another slot, the same hours elsewhere, and the next free date', () => {
  const records = createRecords({
    booking: [hall.buildBooking({ date }), hall.buildBooking({ date: '2040-12-13' })],
  });
  const candidate = { venueId: hall.venue.id, date, slotIds: [hall.evening.id] };

  const actual = selectAlternatives(records, candidate, [hall.venue, lawn]);

  expect(actual.map(({ placement }) => placement)).toEqual([
    { ...candidate, slotIds: [hall.morning.id] },
    { date, venueId: lawn.id, slotIds: [lawnNight.id] },
    { ...candidate, date: '2040-12-14' },
  ]);
});
