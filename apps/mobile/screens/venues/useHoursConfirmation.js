import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/ui';
import { formatTimeRange } from '../../lib/domain/dateFormat';
import { preventWrap } from '../../lib/domain/lineBreaks';
import { useRecords, useToday } from '../../store/hooks';
import { selectUpcomingCounts } from '../../store/venues';

/**
 * Returns a function that asks before new hours move the upcoming bookings of `slot`.
 * @param {{ id?: string, label: string, start: string, end: string }} slot
 * @returns {(hours: { start: string, end: string }) => Promise<boolean>} Resolves to whether
 *   `hours` may be saved.
 */
export function useHoursConfirmation(slot) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const records = useRecords();
  const today = useToday();

  return async function confirmHours({ start, end }) {
    if (!slot.id || (start === slot.start && end === slot.end)) return true;
    const { bookingCount } = selectUpcomingCounts(records, { slotId: slot.id }, today);
    if (bookingCount === 0) return true;
    return confirm({
      title: t('venues.hoursChange.title', { label: slot.label }),
      message: t('venues.hoursChange.message', {
        count: bookingCount,
        hours: preventWrap(formatTimeRange(t, start, end)),
        previousHours: preventWrap(formatTimeRange(t, slot.start, slot.end)),
      }),
      confirmLabel: t('venues.hoursChange.action'),
    });
  };
}
