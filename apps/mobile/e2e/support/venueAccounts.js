import { getCateringOrderId, getSourceLineItemId } from '../../lib/domain/ids';
import {
  buildCateringOrder,
  buildLineItem,
  buildMenuItem,
  buildPackage,
  buildRoom,
  buildRoomAssignment,
} from '../../test/factories';
import { buildHall } from '../../test/hall';
import { ApiClient } from './ApiClient';
import { LONG_NAME } from './longName';
const LARGE_AMOUNT_PAISE = 123_456_789_00;

/** Finds the demo booking of `customerName` that has a food order. */
export async function findDemoBooking(client, customerName) {
  const customers = await client.listRecords('customer');
  const orders = await client.listRecords('cateringOrder');
  const bookings = await client.listRecords('booking');
  const { id: customerId } = customers.find(({ name }) => name.includes(customerName));
  return bookings.find(
    (booking) =>
      booking.customerId === customerId && orders.some(({ bookingId }) => bookingId === booking.id),
  );
}

/** Creates an account with one booking and no rooms, dishes or packages. */
export async function createEmptyAccount(bookingOverrides) {
  const { records, buildBooking } = buildHall();
  const booking = buildBooking(bookingOverrides);
  const owner = await ApiClient.createAccount({ ...records, room: [], booking: [booking] });
  return { owner, bookingId: booking.id };
}

/** Creates an account whose booking has both a per-plate buffet and a priced food order. */
export async function createDuplicateFoodAccount() {
  const { owner, bookingId } = await createEmptyAccount();
  const order = buildCateringOrder({ id: getCateringOrderId(bookingId), bookingId });
  const food = { bookingId, kind: 'food', qty: 300, gstRatePct: 5, hsnSac: '996334' };
  const source = { id: getSourceLineItemId(order.id), sourceId: order.id };
  await owner.createRecords({
    cateringOrder: [order],
    lineItem: [
      buildLineItem({ ...food, description: 'Dinner buffet', unitPaise: 800_00 }),
      buildLineItem({ ...food, ...source, description: 'Catering', unitPaise: 900_00 }),
    ],
  });
  return { owner, bookingId };
}

/** Creates an account with 60-character names and the largest amounts and counts. */
export async function createLongValuesAccount() {
  const { venue, customer, records, buildBooking } = buildHall();
  const venueId = venue.id;
  const booking = buildBooking({ guests: 12_000, status: 'tentative', note: LONG_NAME });
  const bookingId = booking.id;
  const room = buildRoom({
    venueId,
    number: 'Maharaja bridal 1001',
    type: LONG_NAME,
    ratePaise: LARGE_AMOUNT_PAISE,
  });
  const dish = buildMenuItem({ venueId, name: LONG_NAME, pricePerPlatePaise: LARGE_AMOUNT_PAISE });
  const component = { kind: 'addon', description: LONG_NAME, qty: 1, gstRatePct: 18 };
  const components = [{ ...component, unitPaise: LARGE_AMOUNT_PAISE }];
  const stay = { checkIn: booking.date, checkOut: '2040-12-14', guestName: LONG_NAME };
  const order = { bookingId, plates: 12_000, vegPlates: 10_500, preferences: LONG_NAME };
  const owner = await ApiClient.createAccount({
    ...records,
    customer: [{ ...customer, name: LONG_NAME }],
    booking: [booking],
    room: [room, buildRoom({ venueId }), buildRoom({ venueId, number: '102', archived: true })],
    roomAssignment: [buildRoomAssignment({ ...stay, bookingId, roomId: room.id })],
    menuItem: [dish, buildMenuItem({ venueId, archived: true })],
    package: [
      buildPackage({ venueId, name: LONG_NAME, components }),
      buildPackage({ venueId, archived: true }),
    ],
    cateringOrder: [
      buildCateringOrder({
        ...order,
        id: getCateringOrderId(bookingId),
        items: [{ menuItemId: dish.id, qty: 1.5 }],
      }),
    ],
  });
  return { owner, bookingId };
}
