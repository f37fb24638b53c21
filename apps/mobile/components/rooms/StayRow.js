import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../lib/domain/dateFormat';
import { formatRoomNumber } from '../../lib/domain/rooms';
import { usePermissions, useRecords } from '../../store/hooks';
import { selectSourceLine } from '../../store/sourceLines';
import { ListRow, Pill } from '../ui';
import { GUEST_TYPE_STYLES } from './guestTypes';

/** A room that is assigned to a booking: its guest, dates and sync state. */
export function StayRow({ assignment, room, onPress }) {
  const { t } = useTranslation();
  const { canSeePrices } = usePermissions();
  const isBilled = Boolean(selectSourceLine(useRecords(), assignment));
  const { guestName, guestType, checkIn, checkOut, syncState, rejection } = assignment;
  const { tone, icon = 'bed-outline' } = GUEST_TYPE_STYLES[guestType];
  const details = [
    formatDateRange(t, checkIn, checkOut),
    guestType !== 'guest' && t(`rooms.guestTypes.${guestType}`),
    canSeePrices && !isBilled && t('rooms.complimentary'),
    syncState === 'pending' && t('rooms.pending'),
  ];
  const rejectionLabel =
    syncState === 'conflict' ? t('rooms.resolve.action') : t('common.rejected');
  return (
    <ListRow
      icon={rejection ? 'alert-circle-outline' : icon}
      tone={rejection ? 'danger' : tone}
      title={`${formatRoomNumber(t, room)} · ${guestName || t('rooms.unnamed')}`}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={rejection && <Pill tone="danger" label={rejectionLabel} />}
      onPress={onPress}
    />
  );
}
