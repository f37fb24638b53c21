import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {
  applyChanges,
  buildBooking,
  buildInvoice,
  buildLineItem,
  buildRecords,
  buildVenue,
} from '../../test/factories';
import { buildCreate, buildDelete, buildUpdate } from './changes';

const venue = buildVenue();
const wedding = buildBooking({ venueId: venue.id, date: '2026-12-12', slotIds: ['am', 'pm'] });
const birthday = buildBooking({ venueId: venue.id, date: '2027-01-05', slotIds: ['pm'] });
const item = buildLineItem({ bookingId: wedding.id });
const buildView = () =>
  buildRecords({ venue: [venue], booking: [wedding, birthday], lineItem: [item] });

const buildQuantities = () => ({
  entity: 'booking',
  compute: jest.fn(({ id }, records) => {
    const qty = sumBy(records.listBy('lineItem', 'bookingId', id), 'qty');
    return qty > 0 ? { id, qty } : undefined;
  }),
  dependencies: {
    lineItem: ({ bookingId }) => bookingId,
    venue: ({ id }, records) =>
      records.listBy('booking', 'venueId', id).map((booking) => booking.id),
  },
  watchedFields: { venue: ['stateCode'] },
  compare: (first, second) => first.qty - second.qty || first.id.localeCompare(second.id),
});

it('indexes an array field by element', () => {
  expect(buildView().listBy('booking', 'slotIds', 'pm')).toEqual([wedding, birthday]);
});

it('indexes an invoice by its month in India', () => {
  const invoice = buildInvoice({ issuedAt: '2026-12-31T18:40:00Z' });

  expect(buildRecords({ invoice: [invoice] }).listBy('invoice', 'month', '2027-01')).toEqual([
    invoice,
  ]);
});

it('keeps the identity of a list that a change does not touch', () => {
  const records = buildView();
  const januaryBookings = records.listBy('booking', 'month', '2027-01');

  const nextRecords = applyChanges(records, [buildUpdate('booking', wedding, { guests: 5 })]);

  expect(nextRecords).not.toBe(records);
  expect(nextRecords.listBy('booking', 'month', '2027-01')).toBe(januaryBookings);
});

it("gives a new record the schema's defaults", () => {
  const records = applyChanges(buildRecords(), [buildCreate('enquiry', 'e1', { source: 'phone' })]);

  expect(records.get('enquiry', 'e1')).toMatchObject({
    stage: 'new',
    note: '',
    bookingId: null,
    syncState: 'pending',
  });
});

it('recomputes only the derived value that a change affects', () => {
  const quantities = buildQuantities();
  const records = buildView();
  records.derive(quantities);
  quantities.compute.mockClear();

  const { values } = applyChanges(records, [buildUpdate('lineItem', item, { qty: 3 })]).derive(
    quantities,
  );

  expect(values).toEqual([{ id: wedding.id, qty: 3 }]);
  expect(quantities.compute).toHaveBeenCalledTimes(1);
});

it('keeps derived values when no watched field changes', () => {
  const quantities = buildQuantities();
  const records = buildView();
  const expected = records.derive(quantities);

  const actual = applyChanges(records, [buildUpdate('venue', venue, { name: 'Lotus' })]).derive(
    quantities,
  );

  expect(actual).toBe(expected);
});

it('holds the same indexes and derived values as a fresh view after any changes', () => {
  const bookingIds = ['b1', 'b2', 'b3'];
  const [bookingId, itemId] = [
    fc.constantFrom(...bookingIds),
    fc.constantFrom('i1', 'i2', 'i3', 'i4'),
  ];
  const change = fc.oneof(
    fc
      .tuple(itemId, bookingId, fc.nat(3))
      .map(([id, ownerId, qty]) => buildCreate('lineItem', id, { bookingId: ownerId, qty })),
    itemId.map((id) => buildDelete('lineItem', id)),
    bookingId.map((id) => buildCreate('booking', id, {})),
    bookingId.map((id) => buildDelete('booking', id)),
  );
  const quantities = buildQuantities();
  const readAll = (records) => [
    records.derive(quantities).values,
    bookingIds.map((id) => sortBy(records.listBy('lineItem', 'bookingId', id), 'id')),
  ];

  const property = fc.property(
    fc.array(fc.array(change, { maxLength: 4 }), { maxLength: 20 }),
    (mutations) => {
      let records = buildRecords();
      for (const changes of mutations) {
        records = applyChanges(records, changes);
        const freshRecords = buildRecords({
          booking: records.list('booking'),
          lineItem: records.list('lineItem'),
        });
        expect(readAll(records)).toEqual(readAll(freshRecords));
      }
    },
  );
  fc.assert(property, { seed: 1 });
});
