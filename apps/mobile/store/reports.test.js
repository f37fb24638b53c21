import { getPeriod } from '../lib/domain/periods';
import {
  buildAuspiciousDate,
  buildBooking,
  buildCreditNote,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildRecords,
  buildSlot,
  buildVenue,
} from '../test/factories';
import { buildHall } from '../test/hall';
import {
  selectCollectionsReport,
  selectDuesReport,
  selectGstReport,
  selectOccupancyReport,
} from './reports';

const venueId = buildVenue().id;
const buildScope = (unit, date) => ({ venueIds: [venueId], period: getPeriod(unit, date) });

describe('selectCollectionsReport', () => {
  it("counts only the venue's payments of the day", () => {
    const payment = [
      buildPayment({ venueId, paidOn: '2027-01-10', amountPaise: 100 }),
      buildPayment({ venueId, paidOn: '2027-01-11', amountPaise: 200 }),
      buildPayment({ venueId: buildVenue().id, paidOn: '2027-01-10', amountPaise: 400 }),
    ];

    const actual = selectCollectionsReport(
      buildRecords({ payment }),
      buildScope('day', '2027-01-10'),
    );

    expect(actual.netPaise).toBe(100);
  });
});

describe('selectOccupancyReport', () => {
  const date = '2027-08-16';
  const slot = [buildSlot({ venueId }), buildSlot({ venueId })];
  const buildSlotBooking = (index, overrides) =>
    buildBooking({ venueId, date, slotIds: [slot[index].id], status: 'confirmed', ...overrides });

  it('counts booked and held slots of a muhurat date apart from other dates', () => {
    const records = buildRecords({
      slot,
      booking: [buildSlotBooking(0), buildSlotBooking(1, { status: 'tentative' })],
      auspiciousDate: [buildAuspiciousDate({ date, kind: 'muhurtam' })],
    });

    expect(selectOccupancyReport(records, buildScope('day', date))).toEqual({
      muhurat: { slotCount: 2, bookedCount: 1, heldCount: 1 },
      other: { slotCount: 0, bookedCount: 0, heldCount: 0 },
    });
  });

  it('takes a blocked slot off offer and ignores a cancelled booking', () => {
    const records = buildRecords({
      slot,
      booking: [
        buildSlotBooking(0, { isBlock: true }),
        buildSlotBooking(1, { status: 'cancelled' }),
      ],
    });

    const { other } = selectOccupancyReport(records, buildScope('day', date));

    expect(other).toEqual({ slotCount: 1, bookedCount: 0, heldCount: 0 });
  });
});

describe('selectGstReport', () => {
  const issuedAt = '2026-12-31T18:40:00Z';
  const hallTax = { gstRatePct: 18, taxablePaise: 10000, cgst: 900, sgst: 900, igst: 0 };
  const foodTax = { gstRatePct: 5, taxablePaise: 20000, cgst: 500, sgst: 500, igst: 0 };
  const invoice = buildInvoice({ venueId, issuedAt, lines: [hallTax, foodTax] });
  const selectJanuary = (tables) =>
    selectGstReport(buildRecords(tables), buildScope('month', '2027-01-01'));

  it('lists each rate of an invoice issued at 00:10 Indian time on the first', () => {
    expect(selectJanuary({ invoice: [invoice] }).rates).toEqual([foodTax, hallTax]);
  });

  it('leaves out a void invoice', () => {
    const actual = selectJanuary({ invoice: [{ ...invoice, status: 'void' }] });

    expect(actual).toMatchObject({ voidCount: 1, rates: [] });
  });

  it('subtracts credit notes', () => {
    const creditNote = [buildCreditNote({ venueId, issuedAt, taxes: [hallTax] })];

    expect(selectJanuary({ invoice: [invoice], creditNote }).totals.cgst).toBe(500);
  });
});

describe('selectDuesReport', () => {
  it('ages only the overdue instalment of a balance', () => {
    const hall = buildHall();
    const booking = hall.buildBooking({
      instalments: [
        { dueOn: '2027-01-01', amountPaise: 18_000_00 },
        { dueOn: '2040-12-12', amountPaise: 100_000_00 },
      ],
    });
    const lineItem = [buildLineItem({ bookingId: booking.id })];
    const records = buildRecords({ ...hall.records, booking: [booking], lineItem });

    const groups = selectDuesReport(records, { venueIds: [hall.venue.id] }, '2027-01-10');

    expect(groups.map(({ amountPaise }) => amountPaise)).toEqual([100_000_00, 18_000_00, 0, 0, 0]);
  });
});
