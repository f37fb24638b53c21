import { buildAuspiciousDate, buildRecords } from '../test/factories';
import { buildHall } from '../test/hall';
import { selectFreeDates } from './dateFinder';

const hall = buildHall();

function findDates(criteria, records, timeOfDay = '09:00') {
  return selectFreeDates(
    buildRecords({ ...hall.records, ...records }),
    { monthKeys: ['2040-12'], guests: null, ...criteria },
    { venues: [hall.venue], today: '2040-12-28', timeOfDay },
  );
}

const listDays = (freeDates) => freeDates.map(({ date }) => Number(date.slice(8)));

it('starts from today', () => {
  expect(listDays(findDates())).toEqual([28, 29, 30, 31]);
});

it('leaves out a date whose slots are all taken', () => {
  const slotIds = [hall.morning.id, hall.evening.id];
  const booking = hall.buildBooking({ date: '2040-12-29', slotIds, status: 'tentative' });

  expect(listDays(findDates({}, { booking: [booking] }))).toEqual([28, 30, 31]);
});

it('offers only the free slot of a partly booked date', () => {
  const [{ offers }] = findDates({}, { booking: [hall.buildBooking({ date: '2040-12-28' })] });

  expect(offers).toEqual([{ venue: hall.venue, slot: hall.morning, ratePaise: 100_000_00 }]);
});

it("leaves out today's slots that have ended", () => {
  const [today, tomorrow] = findDates({}, {}, '14:00');

  expect(today.offers.map(({ slot }) => slot.label)).toEqual(['Evening']);
  expect(tomorrow.offers.map(({ slot }) => slot.label)).toEqual(['Morning', 'Evening']);
});

it('offers a slot that ends after midnight until the end of the day', () => {
  const slot = [{ ...hall.evening, end: '01:00' }];

  expect(listDays(findDates({}, { slot }, '23:30'))).toContain(28);
});

it('keeps only weekends on request', () => {
  expect(listDays(findDates({ isWeekendOnly: true }))).toEqual([29, 30]);
});

it('keeps only muhurats on request', () => {
  const auspiciousDate = [buildAuspiciousDate({ date: '2040-12-31' })];

  expect(listDays(findDates({ isMuhuratOnly: true }, { auspiciousDate }))).toEqual([31]);
});

it('leaves out a venue that is too small', () => {
  expect(findDates({ guests: 501 })).toEqual([]);
});
