import { addMember, createOwner } from '../accounts';
import { buildLineItem } from '../factories';
import { buildCreateOf } from '../changes';
import { buildHall } from '../hall';

/** Creates an account with a hall and one booking of ₹1,00,000 before tax. */
export async function createScene(backend, bookingOverrides) {
  const hall = buildHall();
  const booking = hall.buildBooking(bookingOverrides);
  const lineItem = buildLineItem({ bookingId: booking.id });
  const owner = await createOwner(backend, hall.changes);
  await owner.save(
    [buildCreateOf('booking', booking), buildCreateOf('lineItem', lineItem)],
    '2026-01-01T00:00:00Z',
  );
  const addRole = (role, venueIds = [hall.venue.id]) =>
    addMember(backend, owner, { role, venueIds });
  return { hall, booking, lineItem, owner, addRole };
}
