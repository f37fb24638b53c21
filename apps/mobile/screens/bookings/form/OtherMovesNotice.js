import { useTranslation } from 'react-i18next';

import { joinFacts } from '../../../components/bookings/bookingText';
import { Notice } from '../../../components/ui';
import { formatEventType } from '../../../lib/domain/bookings';
import { formatDate } from '../../../lib/domain/dateFormat';
import { useRecords } from '../../../store/hooks';

/** Names the other functions that a rejected mutation moves, which share the outcome of `booking`. */
export function OtherMovesNotice({ mutation, booking }) {
  const { t } = useTranslation();
  const records = useRecords();
  const lines = mutation.changes.flatMap(({ entity, id, operation, fields }) => {
    const isOtherMove =
      entity === 'booking' && operation === 'update' && id !== booking.id && fields.date;
    const other = isOtherMove && records.get('booking', id);
    return other
      ? joinFacts([formatEventType(t, other.eventType), formatDate(t, fields.date)])
      : [];
  });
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
