import { i18n } from '../../../lib/i18n';
import { buildRecords } from '../../../test/factories';
import { buildHall } from '../../../test/hall';
import { describeHistoryEntry } from './describeHistoryEntry';

const hall = buildHall();
const booking = hall.buildBooking();
const records = buildRecords({ ...hall.records, booking: [booking] });
const bookingUpdate = { entity: 'booking', id: booking.id, operation: 'update', label: 'Wedding' };
const listLines = (...changes) => describeHistoryEntry(i18n.t, records, { changes }).lines;

it('shows old and new values by name, never as ids', () => {
  const actual = listLines({
    ...bookingUpdate,
    previousFields: { date: '2027-02-21', slotIds: [hall.evening.id], holdUntil: '2027-01-05' },
    fields: { date: '2027-03-03', slotIds: [hall.morning.id], holdUntil: null },
  });

  expect(actual).toEqual([
    'Date: 21 Feb 2027 → 3 Mar 2027',
    'Time slots: Evening → Morning',
    'Hold until: 5 Jan 2027 → None',
  ]);
});

it('reports a confirmation without the hold that it cleared', () => {
  const actual = listLines({ ...bookingUpdate, fields: { status: 'confirmed', holdUntil: null } });

  expect(actual).toEqual(['Wedding confirmed']);
});

it('puts a payment before the items of the same entry', () => {
  const actual = listLines(
    { entity: 'lineItem', operation: 'create', label: 'Generator', fields: {} },
    { entity: 'payment', operation: 'create', fields: { kind: 'deposit', amountPaise: 50_000_00 } },
  );

  expect(actual).toEqual(['Deposit of ₹50,000 taken', 'Added Generator']);
});

it('describes a food order, which has no label', () => {
  const actual = listLines({ entity: 'cateringOrder', operation: 'delete', fields: {} });

  expect(actual).toEqual(['Food order removed']);
});

it('reports the cancellation of a booking that was created as cancelled', () => {
  const fields = { date: '2027-02-21', status: 'cancelled' };

  const actual = listLines({ ...bookingUpdate, operation: 'create', fields });

  expect(actual).toEqual(['Wedding booked for 21 Feb 2027', 'Wedding cancelled']);
});
