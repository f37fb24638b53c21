import { buildCreateOf } from './changes';
import { buildBooking, buildCustomer, buildRoom, buildSlot, buildVenue } from './factories';

/** Builds a venue with two slots, a room and a customer, and a factory of its bookings. */
export function buildHall(venueOverrides) {
  const venue = buildVenue(venueOverrides);
  const morning = buildSlot({ venueId: venue.id, label: 'Morning', start: '08:00', end: '14:00' });
  const evening = buildSlot({ venueId: venue.id });
  const room = buildRoom({ venueId: venue.id });
  const customer = buildCustomer();
  const records = { venue: [venue], slot: [morning, evening], room: [room], customer: [customer] };
  return {
    venue,
    morning,
    evening,
    room,
    customer,
    records,
    changes: Object.entries(records).flatMap(([entity, list]) =>
      list.map((record) => buildCreateOf(entity, record)),
    ),
    buildBooking: (overrides) =>
      buildBooking({
        venueId: venue.id,
        customerId: customer.id,
        slotIds: [evening.id],
        date: '2040-12-12',
        ...overrides,
      }),
  };
}
