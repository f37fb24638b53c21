import { randomUUID } from 'node:crypto';

import { buildCustomerValues } from '../lib/domain/customers';
import {
  applyChanges,
  buildEnquiry,
  buildLineItem,
  buildQuotation,
  buildRecords,
} from '../test/factories';
import { buildHall } from '../test/hall';
import { buildEditedBookingChanges, buildNewBookingChanges } from './bookingChanges';
import {
  selectDraftTotals,
  selectExistingDraft,
  selectNewDraft,
  selectSuggestedLines,
} from './bookingDraft';

const today = '2026-12-01';
const hall = buildHall();
const context = { today, createId: randomUUID, defaultVenueId: hall.venue.id };
const placement = { date: '2027-03-10', slotIds: [hall.evening.id] };
const listOperations = (changes) =>
  changes.map(({ operation, entity }) => `${operation} ${entity}`);

function saveNewBooking(records, params, values) {
  const draft = { ...selectNewDraft(records, params, context), guests: 300, ...values };
  const bookingId = randomUUID();
  const changes = buildNewBookingChanges(records, draft, { ...params, ...context, bookingId });
  const saved = applyChanges(records, changes);
  return { changes, saved, booking: saved.get('booking', bookingId) };
}

describe('a new booking', () => {
  const customer = { ...buildCustomerValues(), name: 'Mehta', phone: '9000000014', gstin: null };

  it('creates its customer, itself and its hall line in one mutation', () => {
    const { changes } = saveNewBooking(buildRecords(hall.records), placement, { customer });

    expect(listOperations(changes)).toEqual([
      'create customer',
      'create booking',
      'create lineItem',
    ]);
  });

  it("gives a new customer the venue's state", () => {
    const { saved, booking } = saveNewBooking(buildRecords(hall.records), placement, { customer });

    expect(saved.get('customer', booking.customerId).stateCode).toBe('27');
  });

  it('is held for 3 days', () => {
    const { booking } = saveNewBooking(buildRecords(hall.records), placement, { customer });

    expect(booking).toMatchObject({ status: 'tentative', holdUntil: '2026-12-04' });
  });

  it("takes its instalments from the venue's plan", () => {
    const instalmentPlan = [{ percent: 25 }, { percent: 75, daysBeforeEvent: 0 }];
    const records = buildRecords({ ...hall.records, venue: [{ ...hall.venue, instalmentPlan }] });

    expect(saveNewBooking(records, placement, { customer }).booking.instalments).toEqual([
      { dueOn: today, amountPaise: 29_500_00 },
      { dueOn: '2027-03-10', amountPaise: 88_500_00 },
    ]);
  });
});

describe('a converted enquiry', () => {
  const enquiry = buildEnquiry({ venueId: hall.venue.id, customerId: hall.customer.id });

  it('is won and linked by the mutation that creates the booking', () => {
    const records = buildRecords({ ...hall.records, enquiry: [enquiry] });

    const { saved, booking } = saveNewBooking(records, { ...placement, enquiryId: enquiry.id });

    expect(saved.get('enquiry', enquiry.id)).toMatchObject({ stage: 'won', bookingId: booking.id });
  });

  it('charges the quoted hall price and no second hall line', () => {
    const quotation = buildQuotation({ enquiryId: enquiry.id, slotIds: [hall.evening.id] });
    const records = buildRecords({ ...hall.records, enquiry: [enquiry], quotation: [quotation] });

    const { items } = selectNewDraft(records, { enquiryId: enquiry.id }, context);

    expect(items.map(({ description }) => description)).toEqual(['Hall rental']);
  });

  it('charges no rent for a slot that was quoted without one', () => {
    const dinner = {
      kind: 'food',
      description: 'Dinner',
      qty: 1,
      unitPaise: 800_00,
      gstRatePct: 5,
    };
    const quotation = buildQuotation({
      enquiryId: enquiry.id,
      slotIds: [hall.evening.id],
      items: [dinner],
    });
    const records = buildRecords({ ...hall.records, enquiry: [enquiry], quotation: [quotation] });

    const { items } = selectNewDraft(records, { enquiryId: enquiry.id }, context);

    expect(items.map(({ description }) => description)).toEqual(['Dinner']);
  });
});

describe('a saved booking', () => {
  const booking = hall.buildBooking({ discountPaise: 10_000_00, note: 'Stage left' });
  const hallLine = buildLineItem({
    bookingId: booking.id,
    description: 'Hall rental, Evening',
    unitPaise: 90_000_00,
  });
  const records = buildRecords({ ...hall.records, booking: [booking], lineItem: [hallLine] });
  const initialDraft = selectExistingDraft(records, booking);

  function buildEdit(values) {
    const options = { bookingId: booking.id, initialDraft, createId: randomUUID };
    return buildEditedBookingChanges(records, { ...initialDraft, ...values }, options);
  }

  it('sends only the edited fields, cleared ones included', () => {
    const actual = buildEdit({ discountPaise: null, note: '' });

    expect(actual.map(({ fields }) => fields)).toEqual([{ discountPaise: 0, note: '' }]);
  });

  it('keeps its agreed hall price on another date', () => {
    const [line] = selectSuggestedLines(records, { ...initialDraft, date: '2041-01-05' }, booking);

    expect(line.unitPaise).toBe(90_000_00);
  });

  it('reuses its hall line for another slot', () => {
    const slotIds = [hall.morning.id];
    const items = selectSuggestedLines(records, { ...initialDraft, slotIds }, booking);

    expect(listOperations(buildEdit({ slotIds, items }))).toEqual([
      'update booking',
      'update lineItem',
    ]);
  });

  it('gets no hall line when its total was imported', () => {
    const imported = { ...booking, openingTotalPaise: 200_000_00 };

    expect(selectSuggestedLines(records, initialDraft, imported)).toEqual([]);
  });

  it("adds a new function to the wedding's discounted total", () => {
    const draft = selectNewDraft(records, { ...placement, parentBookingId: booking.id }, context);

    expect(selectDraftTotals(records, draft, { parent: booking }).totalPaise).toBe(212_400_00);
  });
});
