import { useNavigation } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';

import { formatPlateSplit } from '../../lib/documents/sheetContent';
import { canEditCatering } from '../../lib/domain/catering';
import { formatRoomNumber } from '../../lib/domain/rooms';
import { selectCateringOrder } from '../../store/catering';
import { usePermissions, useRecords } from '../../store/hooks';
import { selectBookingStays } from '../../store/rooms';
import { ListCard, ListRow, Pill } from '../ui';

const MAX_LISTED_ROOMS = 6;

/** The food order, rooms and event sheet of one function, for Booking detail. */
export function BookingArrangements({ bookingId }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { can } = usePermissions();
  const records = useRecords();
  const booking = records.get('booking', bookingId);
  if (!booking || booking.isBlock || booking.status === 'cancelled') return null;

  const order = selectCateringOrder(records, bookingId);
  const canEditOrder = canEditCatering(booking, can);
  const stays = selectBookingStays(records, bookingId);
  const hasRoomConflict = stays.some(({ assignment }) => assignment.syncState === 'conflict');
  const canAssignRooms = can('booking.write') && records.list('room').length > 0;

  function describeRooms() {
    const roomCount = uniq(stays.map(({ assignment }) => assignment.roomId)).length;
    if (roomCount === 0) return t('rooms.noneAssigned');
    if (roomCount > MAX_LISTED_ROOMS) return t('rooms.roomCount', { count: roomCount });
    return uniq(stays.map(({ room }) => formatRoomNumber(t, room))).join(', ');
  }

  return (
    <ListCard>
      {(order || canEditOrder) && (
        <ListRow
          icon="silverware-fork-knife"
          title={t('catering.title')}
          subtitle={order ? formatPlateSplit(t, order) : t('catering.notTaken')}
          onPress={() => navigate(canEditOrder ? 'CateringOrder' : 'KitchenSheet', { bookingId })}
        />
      )}
      {(stays.length > 0 || canAssignRooms) && (
        <ListRow
          icon="bed-outline"
          title={t('rooms.title')}
          subtitle={describeRooms()}
          trailing={hasRoomConflict && <Pill tone="danger" label={t('rooms.conflict')} />}
          onPress={() => navigate(stays.length > 0 ? 'Rooms' : 'RoomAssignmentForm', { bookingId })}
        />
      )}
      <ListRow
        icon="clipboard-text-outline"
        title={t('sheets.eventTitle')}
        subtitle={t('sheets.eventSubtitle')}
        onPress={() => navigate('EventSheet', { bookingId })}
      />
    </ListCard>
  );
}
