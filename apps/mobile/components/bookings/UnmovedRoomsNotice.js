import { useTranslation } from 'react-i18next';

import { useRecords } from '../../store/hooks';
import { selectBookingStays } from '../../store/rooms';
import { Notice } from '../ui';

/** Warns when bookings that change date have rooms at a venue that the member cannot write to. */
export function UnmovedRoomsNotice({ bookingIds }) {
  const { t } = useTranslation();
  const records = useRecords();
  const stays = bookingIds.flatMap((bookingId) => selectBookingStays(records, bookingId));
  if (stays.every(({ room }) => room)) return null;
  return <Notice tone="warning" icon="bed-outline" message={t('bookings.move.unmovedRooms')} />;
}
