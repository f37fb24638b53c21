import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../lib/domain/dateFormat';
import { useRecords } from '../../store/hooks';
import { selectStayName } from '../../store/rooms';
import { Notice } from '../ui';

/** Names the other guest and their dates for each of `conflicts` (see `selectRoomConflicts`). */
export function RoomOverlapNotice({ conflicts, advice, children }) {
  const { t } = useTranslation();
  const records = useRecords();
  if (conflicts.length === 0) return null;

  const lines = conflicts.map(({ room, conflictingAssignment: other }) =>
    t('rooms.overlap.message', {
      number: room.number,
      name: selectStayName(records, other) ?? t('rooms.anotherGuest'),
      dates: formatDateRange(t, other.checkIn, other.checkOut),
    }),
  );
  return (
    <Notice
      tone="danger"
      title={t('rooms.overlap.title', { count: conflicts.length })}
      message={[...lines, advice].filter(Boolean).join('\n')}
    >
      {children}
    </Notice>
  );
}
