import { useTranslation } from 'react-i18next';

import { describeBooking } from '../../../components/bookings/bookingText';
import { useConfirm } from '../../../components/ui';
import { isHoldExpired } from '../../../lib/domain/bookings';
import { selectConflictingBookings } from '../../../store/bookings';
import { usePermissions, useRecords, useToday } from '../../../store/hooks';

/**
 * Finds the bookings in the way of `candidate`. When all are expired holds and the member may
 * release them, `confirmRelease` asks before they are cancelled; otherwise saving `isBlocked`.
 * @param {{ id?: string, venueId: string, date: string, slotIds: string[] }} candidate
 */
export function useSlotConflicts(candidate) {
  const { t } = useTranslation();
  const records = useRecords();
  const today = useToday();
  const confirm = useConfirm();
  const { can } = usePermissions();
  const conflicts = selectConflictingBookings(records, candidate);
  const needsRelease =
    conflicts.length > 0 &&
    can('booking.confirm') &&
    conflicts.every((booking) => isHoldExpired(booking, today));

  async function confirmRelease() {
    if (!needsRelease) return true;
    const titles = conflicts.map((booking) => describeBooking(t, records, booking).title);
    return confirm({
      title: t('bookings.release.title'),
      message: t('bookings.release.message', { title: titles.join(', ') }),
      confirmLabel: t('bookings.release.action'),
    });
  }

  return {
    conflicts,
    needsRelease,
    isBlocked: conflicts.length > 0 && !needsRelease,
    confirmRelease,
  };
}
