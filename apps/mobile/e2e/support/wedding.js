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
import { BILLING_DETAILS } from './billing';

const ROOM_COUNT = 20;
const NIGHT_COUNT = 3;

function buildSourceLine({ id, bookingId }, fields) {
  return buildLineItem({
    id: getSourceLineItemId(id),
    sourceId: id,
    bookingId,
    gstRatePct: 5,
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
