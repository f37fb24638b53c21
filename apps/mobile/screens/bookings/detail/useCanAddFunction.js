import { isTakingSlots } from '../../../lib/domain/availability';
import { getParentBookingId } from '../../../lib/domain/bookings';
import { usePermissions } from '../../../store/hooks';

/** Reports whether the member may add a function to the wedding of `booking`. */
export function useCanAddFunction(booking, functions) {
  const { can } = usePermissions();
  const isParentVisible = functions.some(({ id }) => id === getParentBookingId(booking));
  return (
    can('booking.write') && !booking.isBlock && isParentVisible && functions.some(isTakingSlots)
  );
}
