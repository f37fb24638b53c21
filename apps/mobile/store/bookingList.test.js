import { applyChanges, buildCustomer, buildRecords } from '../test/factories';
import { buildRawUpdate } from '../test/changes';
import { buildHall } from '../test/hall';
import { selectBookingList } from './bookingList';

const today = '2026-12-10';
const hall = buildHall();
const rao = buildCustomer({ name: 'Rao Textiles', phone: '9876500000' });
const wedding = hall.buildBooking({ date: '2026-12-12' });
const bookings = [
  wedding,
  hall.buildBooking({ date: '2026-12-11', eventType: 'Sangeet', parentBookingId: wedding.id }),
  hall.buildBooking({ date: today, eventType: 'Conference', customerId: rao.id }),
  hall.buildBooking({ date: '2026-11-30', eventType: 'Birthday' }),
  hall.buildBooking({ date: '2027-01-05', eventType: 'Reception', status: 'tentative' }),
  hall.buildBooking({ date: '2026-12-20', eventType: 'Haldi', status: 'cancelled' }),
  hall.buildBooking({ date: '2026-12-25', eventType: 'Repairs', isBlock: true, customerId: null }),
  hall.buildBooking({ date: '2026-12-15', eventType: 'Elsewhere', venueId: 'other' }),
];

const createRecords = () =>
  buildRecords({ ...hall.records, customer: [hall.customer, rao], booking: bookings });

function listEventTypes(options, records = createRecords()) {
  const scope = { venueIds: [hall.venue.id], today, filter: 'all' };
  return selectBookingList(records, { ...scope, ...options }).map(({ eventType }) => eventType);
}

it.each([
  ['upcoming', ['Conference', 'Sangeet', 'Repairs', 'Reception']],
  ['today', ['Conference']],
  ['month', ['Conference', 'Sangeet']],
  ['tentative', ['Reception']],
  ['past', ['Birthday']],
  ['cancelled', ['Haldi']],
])('lists the %s bookings of the venue, a wedding once', (filter, expected) => {
  expect(listEventTypes({ filter })).toEqual(expected);
});

it.each([
  ['part of a name', 'TEXT', ['Conference']],
  ['a pasted phone number', '+91 98765-00000', ['Conference']],
  ['a name and an event', 'birth kulk', ['Birthday']],
])('searches by %s', (_, searchText, expected) => {
  expect(listEventTypes({ searchText })).toEqual(expected);
});

it('finds a booking by the new name of its customer', () => {
  const records = createRecords();
  listEventTypes({}, records);

  const renamed = applyChanges(records, [buildRawUpdate('customer', rao, { name: 'Rao Exports' })]);

  expect(listEventTypes({ searchText: 'exports' }, renamed)).toEqual(['Conference']);
});

it('finds nothing by phone for a member who cannot see contacts', () => {
  const customer = [{ ...rao, phone: undefined }];
  const records = buildRecords({ ...hall.records, customer, booking: bookings });

  expect(listEventTypes({ searchText: '98765' }, records)).toEqual([]);
});

it('orders the events of one date by start time', () => {
  const booking = [
    hall.buildBooking({ date: today, eventType: 'Reception' }),
    hall.buildBooking({ date: today, eventType: 'Haldi', slotIds: [hall.morning.id] }),
    hall.buildBooking({ date: '2026-12-11', eventType: 'Birthday', slotIds: [hall.morning.id] }),
  ];

  const actual = listEventTypes({ filter: 'upcoming' }, buildRecords({ ...hall.records, booking }));

  expect(actual).toEqual(['Haldi', 'Reception', 'Birthday']);
});

it('searches by the translated name of an event', () => {
  const formatEvent = (eventType) => (eventType === 'Birthday' ? 'जन्मदिन' : eventType);

  expect(listEventTypes({ searchText: 'जन्मदिन', formatEvent })).toEqual(['Birthday']);
});

it('lists a wedding as a live function when its first one is cancelled', () => {
  const haldi = hall.buildBooking({
    date: '2026-12-11',
    eventType: 'Haldi',
    status: 'cancelled',
    parentBookingId: wedding.id,
  });
  const records = buildRecords({ ...hall.records, booking: [wedding, haldi] });

  expect(listEventTypes({}, records)).toEqual(['Wedding']);
});
