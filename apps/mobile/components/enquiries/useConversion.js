import { canConvertEnquiry } from '../../lib/domain/enquiries';
import { selectRejectedBookingId } from '../../store/enquiries';
import { useAppStore, usePermissions } from '../../store/hooks';

/**
 * An enquiry stays open while the server rejects its conversion, but must not be converted again.
 * @returns {{ bookingId: string | undefined, canConvert: boolean }} `bookingId` is the linked or the
 *   rejected booking.
 */
export function useConversion(enquiry) {
  const { can } = usePermissions();
  const rejectedBookingId = useAppStore(({ queue }) => selectRejectedBookingId(queue, enquiry?.id));
  const bookingId = enquiry?.bookingId ?? rejectedBookingId;
  return {
    bookingId,
    canConvert: Boolean(enquiry) && !bookingId && canConvertEnquiry(enquiry, can),
  };
}
