import { buildCreate, buildUpdate } from '../lib/sync/changes';
import { buildBilledBooking } from '../test/bills';
import { applyChanges, buildBooking, buildLineItem, buildRecords } from '../test/factories';
import { selectBalance } from './billing';
import {
  selectDepositsHeld,
  selectDueGroups,
  selectDues,
  selectDuesPaise,
  selectRefundsDue,
  selectUnbilledEvents,
} from './dues';
import { buildPaymentChange, selectCollectedPaise, selectMonthlyRevenue } from './payments';

function buildWedding(parentFields) {
  const { recordsByEntity, booking, venue } = buildBilledBooking({ booking: parentFields });
  const child = buildBooking({
    venueId: venue.id,
    customerId: booking.customerId,
    parentBookingId: booking.id,
    date: '2026-12-14',
  });
  const records = buildRecords({
    ...recordsByEntity,
    booking: [booking, child],
    lineItem: [
      ...recordsByEntity.lineItem,
      buildLineItem({ bookingId: child.id, unitPaise: 50_000_00 }),
    ],
  });
  return { records, booking, child, venueIds: [venue.id] };
}

describe('dues', () => {
  test('list a tentative booking, marked as tentative', () => {
    const { records, venue } = buildBilledBooking({ booking: { status: 'tentative' } });
    expect(selectDues(records, [venue.id])).toMatchObject([
      { balancePaise: 118_000_00, isTentative: true },
    ]);
  });

  test('leave out other venues', () => {
    expect(selectDues(buildBilledBooking().records, [])).toEqual([]);
  });

  test('drop a booking once it is paid', () => {
    const { records, venue, booking } = buildBilledBooking();
    selectDues(records, [venue.id]);
    const payment = {
      bookingId: booking.id,
      amountPaise: 118_000_00,
      mode: 'upi',
      paidOn: '2026-12-01',
    };
    expect(
      selectDues(applyChanges(records, [buildPaymentChange('payment-1', payment)]), [venue.id]),
    ).toEqual([]);
  });

  test('follow a venue that stops charging GST', () => {
    const { records, venue } = buildBilledBooking();
    selectDues(records, [venue.id]);
    const changed = applyChanges(records, [buildUpdate('venue', venue, { chargesGst: false })]);
    expect(selectDuesPaise(changed, [venue.id])).toBe(100_000_00);
  });

  test('are grouped by the first unpaid instalment', () => {
    const instalments = [
      { dueOn: '2026-11-01', amountPaise: 50_000_00 },
      { dueOn: '2026-12-05', amountPaise: 68_000_00 },
    ];
    const { records, venue } = buildBilledBooking({ booking: { instalments }, payments: [{}] });
    expect(selectDueGroups(records, [venue.id], '2026-12-01')).toMatchObject({
      overdue: [],
      soon: [{ dueOn: '2026-12-05' }],
      later: [],
    });
  });
});

describe('a wedding', () => {
  test('is one due that covers every function', () => {
    const { records, booking, venueIds } = buildWedding();
    expect(selectDues(records, venueIds)).toMatchObject([
      { bookingId: booking.id, totalPaise: 177_000_00 },
    ]);
  });

  test("follows a new item on a child's function", () => {
    const { records, child, venueIds } = buildWedding();
    selectDues(records, venueIds);
    const item = { bookingId: child.id, qty: 1, unitPaise: 1_000_00, gstRatePct: 0 };
    expect(
      selectDuesPaise(applyChanges(records, [buildCreate('lineItem', 'item-1', item)]), venueIds),
    ).toBe(178_000_00);
  });

  test("bills its children when the parent's own function is cancelled", () => {
    const { records, child } = buildWedding({ status: 'cancelled' });
    expect(selectBalance(records, child.id).totalPaise).toBe(59_000_00);
  });

  test.each([
    ['2026-12-14', 0],
    ['2026-12-15', 1],
  ])('on %s counts as %i unbilled events', (today, expected) => {
    const { records, venueIds } = buildWedding();
    expect(selectUnbilledEvents(records, venueIds, today)).toHaveLength(expected);
  });
});

test.each([
  ['invoiced', { invoice: true }],
  ['tentative', { booking: { status: 'tentative' } }],
  ['cancelled', { booking: { status: 'cancelled' } }],
  ['imported', { booking: { openingTotalPaise: 1_000_00 }, lineItems: [] }],
])('a finished event that is %s is not unbilled', (_, overrides) => {
  const { records, venue } = buildBilledBooking(overrides);
  expect(selectUnbilledEvents(records, [venue.id], '2027-01-01')).toEqual([]);
});

test('the advance of a cancelled booking is a refund due', () => {
  const { records, venue } = buildBilledBooking({
    booking: { status: 'cancelled' },
    payments: [{}],
  });
  expect(selectRefundsDue(records, [venue.id])).toMatchObject([
    { balancePaise: -50_000_00, isCancelled: true },
  ]);
});

test('a deposit stays listed after the bill is paid', () => {
  const { records, venue } = buildBilledBooking({
    invoice: true,
    payments: [{ amountPaise: 118_000_00 }, { kind: 'deposit' }],
  });
  expect(selectDepositsHeld(records, [venue.id])).toMatchObject([{ depositHeldPaise: 50_000_00 }]);
});

describe('revenue', () => {
  const payments = [{ paidOn: '2027-01-01', createdAt: '2026-12-31T18:40:00Z' }];
  const { records, venue } = buildBilledBooking({ payments });

  test('counts a payment at 00:10 Indian time on 1 January in January', () => {
    expect(selectMonthlyRevenue(records, [venue.id], '2027-01').slice(-2)).toEqual([
      { monthKey: '2026-12', revenuePaise: 0 },
      { monthKey: '2027-01', revenuePaise: 50_000_00 },
    ]);
  });

  test('leaves out other venues', () => {
    expect(selectCollectedPaise(records, [], '2027-01')).toBe(0);
  });
});
