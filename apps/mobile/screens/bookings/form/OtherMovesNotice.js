import { useTranslation } from 'react-i18next';

import { joinFacts } from '../../../components/bookings/bookingText';
import { Notice } from '../../../components/ui';
import { formatEventType } from '../../../lib/domain/bookings';
import { formatDate } from '../../../lib/domain/dateFormat';
import { selectMovedBookings } from '../../../store/bookingResolution';
import { useRecords } from '../../../store/hooks';

/** Names the other functions that a rejected mutation moves, which share the outcome of `booking`. */
export function OtherMovesNotice({ entry, booking }) {
  const { t } = useTranslation();
  const records = useRecords();
  const lines = selectMovedBookings(records, entry)
    .filter(({ id }) => id !== booking.id)
    .map(({ eventType, date }) => joinFacts([formatEventType(t, eventType), formatDate(t, date)]));
  if (lines.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="calendar-arrow-right"
      title={t('bookings.resolve.otherMovesTitle')}
      message={[...lines, t('bookings.resolve.otherMovesMessage')].join('\n')}
    />
  );
}
