import axios from 'axios';

import { addDays, getToday } from '../../lib/domain/dates';
import { getCateringOrderId, getSourceLineItemId } from '../../lib/domain/ids';
import {
  buildBooking,
  buildCateringOrder,
  buildCustomer,
  buildLineItem,
  buildRoom,
  buildRoomAssignment,
  buildSlot,
  buildVenue,
} from '../../test/factories';
import { ApiClient } from './ApiClient';

const ROOM_COUNT = 20;
const NIGHT_COUNT = 3;
const AT_5_PERCENT = { gstRatePct: 5 };

const BILLING_DETAILS = {
  legalName: 'Shubham Celebrations LLP',
  address: '14 Fergusson College Road\nShivajinagar, Pune 411004',
  gstin: '27ZZZCZ9901Z1Z9',
  phone: '9000000010',
  upiId: 'shubham@examplebank',
  termsAndConditions: '1. The balance is due on the day of the event.\n2. Music stops at 10 pm.',
};

/** Returns a document's text without its markup. */
export function readDocumentText(html) {
  return html.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

/** Creates an account with a confirmed booking ten days ahead: by default one hall line of ₹1,00,000. */
export async function createBilledAccount({ lineItems = [{}], ...overrides } = {}) {
  const venue = buildVenue({ ...BILLING_DETAILS, ...overrides.venue });
  const slot = buildSlot({ venueId: venue.id });
  const customer = buildCustomer(overrides.customer);
  const booking = buildBooking({
    venueId: venue.id,
    customerId: customer.id,
    slotIds: [slot.id],
    date: addDays(getToday(), 10),
    ...overrides.booking,
  });
  const owner = await ApiClient.createAccount({
    venue: [venue],
    slot: [slot],
    customer: [customer],
    booking: [booking],
    lineItem: lineItems.map((fields) => buildLineItem({ bookingId: booking.id, ...fields })),
  });
  return { owner, venueId: venue.id, bookingId: booking.id };
}

function buildSourceLine({ id, bookingId }, fields) {
  return buildLineItem({
    id: getSourceLineItemId(id),
    sourceId: id,
    bookingId,
    ...AT_5_PERCENT,
    ...fields,
  });
}

function buildFunction({ slot, guaranteedPlates, platePaise, ...fields }) {
  const booking = buildBooking({
    venueId: slot.venueId,
    slotIds: [slot.id],
    guests: guaranteedPlates,
    ...fields,
  });
  const bookingId = booking.id;
  const order = buildCateringOrder({
    id: getCateringOrderId(bookingId),
    bookingId,
    plates: guaranteedPlates,
    vegPlates: guaranteedPlates,
    guaranteedPlates,
  });
  const food = {
    kind: 'food',
    description: 'Catering',
    hsnSac: '996334',
    qty: guaranteedPlates,
    unitPaise: platePaise,
  };
  return {
    booking,
    order,
    lines: [
      buildLineItem({ bookingId, unitPaise: slot.baseRatePaise }),
      buildSourceLine(order, food),
    ],
  };
}

/** Builds the records of three venues with their slots and twenty rooms. */
export function buildResort() {
  const extraPresets = [{ description: 'Generator', unitPaise: 8_000_00 }];
  const [hallA, hallB, lawn] = [
    { name: 'Hall A', invoicePrefix: 'HALLA', extraPresets },
    { name: 'Hall B', invoicePrefix: 'HALLB' },
    { name: 'Lawn', invoicePrefix: 'LAWN' },
  ].map((fields) => buildVenue({ ...BILLING_DETAILS, ...fields }));
  const slots = [
    {
      venueId: hallA.id,
      label: 'Morning',
      start: '08:00',
      end: '14:00',
      baseRatePaise: 100_000_00,
    },
    { venueId: hallA.id, baseRatePaise: 100_000_00 },
    { venueId: hallB.id, baseRatePaise: 40_000_00 },
    { venueId: lawn.id, label: 'Night', start: '19:00', end: '01:00', baseRatePaise: 200_000_00 },
  ];
  return {
    venue: [hallA, hallB, lawn],
    slot: slots.map(buildSlot),
    room: Array.from({ length: ROOM_COUNT }, (_, index) =>
      buildRoom({ venueId: hallA.id, number: String(101 + index), ratePaise: 3_000_00 }),
    ),
  };
}

/**
 * Creates an account with a wedding that ended yesterday: four functions at three venues with their
 * guaranteed plates, decoration, twenty rooms for three nights and a discount of ₹50,000.
 */
export async function createWeddingAccount() {
  const resort = buildResort();
  const [morningA, eveningA, eveningB, night] = resort.slot;
  const rooms = resort.room;
  const customer = buildCustomer({ name: 'Gill family', address: '8 Model Colony, Pune' });
  const date = addDays(getToday(), -1);
  const customerId = customer.id;

  const wedding = buildFunction({
    customerId,
    date,
    slot: morningA,
    guaranteedPlates: 400,
    platePaise: 750_00,
    discountPaise: 50_000_00,
  });
  const bookingId = wedding.booking.id;
  const children = [
    {
      eventType: 'Mehndi',
      date: addDays(date, -2),
      slot: eveningB,
      guaranteedPlates: 150,
      platePaise: 600_00,
    },
    {
      eventType: 'Sangeet',
      date: addDays(date, -1),
      slot: eveningA,
      guaranteedPlates: 300,
      platePaise: 900_00,
    },
    {
      eventType: 'Reception',
      date,
      slot: night,
      guaranteedPlates: 600,
      platePaise: 1_100_00,
    },
  ].map((fields) => buildFunction({ ...fields, customerId, parentBookingId: bookingId }));
  const functions = [wedding, ...children];

  const stay = { bookingId, checkIn: addDays(date, -2), checkOut: addDays(date, NIGHT_COUNT - 2) };
  const assignments = rooms.map(({ id }) => buildRoomAssignment({ ...stay, roomId: id }));
  const roomLines = assignments.map((assignment, index) =>
    buildSourceLine(assignment, {
      kind: 'room',
      description: `Room ${rooms[index].number}`,
      hsnSac: '996311',
      qty: NIGHT_COUNT,
      unitPaise: 3_000_00,
    }),
  );
  const decoration = buildLineItem({
    bookingId,
    kind: 'decoration',
    description: 'Decoration',
    hsnSac: '998596',
    unitPaise: 150_000_00,
  });

  const owner = await ApiClient.createAccount({
    ...resort,
    customer: [customer],
    booking: functions.map(({ booking }) => booking),
    cateringOrder: functions.map(({ order }) => order),
    roomAssignment: assignments,
    lineItem: [...functions.flatMap(({ lines }) => lines), decoration, ...roomLines],
  });
  return { owner, bookingId };
}

/** Creates an account with one imported booking of ₹1,00,000, of which ₹25,000 is paid. */
export async function createImportedAccount() {
  const venue = buildVenue(BILLING_DETAILS);
  const owner = await ApiClient.createAccount({
    venue: [venue],
    slot: [buildSlot({ venueId: venue.id })],
  });
  await axios.post(
    `${process.env.E2E_SERVER_URL}/imports?venueId=${venue.id}`,
    Buffer.from('Date,Name,Phone,Total,Advance\n12/02/2040,Rao family,9000000015,100000,25000'),
    {
      headers: {
        Authorization: `Bearer ${owner.session.token}`,
        'Content-Type': 'application/octet-stream',
      },
    },
  );
  const [booking] = await owner.listRecords('booking');
  return { owner, bookingId: booking.id };
}
