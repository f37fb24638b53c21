import { getBookingAbilities } from '../../lib/domain/bookings';
import { usePermissions, useRecords, useToday } from '../../store/hooks';

/**
 * Returns a function that gives the member's abilities on a booking. A wedding shows its functions
 * at the venues of other members too, but without their slots and rates they cannot be edited.
 */
export function useBookingAbilities() {
  const records = useRecords();
  const today = useToday();
  const { can } = usePermissions();
  return (booking) => {
    const abilities = getBookingAbilities(booking, { can, today });
    const hasVenue = Boolean(records.get('venue', booking.venueId));
    return hasVenue ? abilities : { ...abilities, canEdit: false, canMove: false };
  };
}
