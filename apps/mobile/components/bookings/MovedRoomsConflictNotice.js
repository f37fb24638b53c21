import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RoomOverlapNotice } from '../rooms/RoomOverlapNotice';
import { Button } from '../ui';

/** Names the rooms that are taken on a booking's new nights, and opens its rooms to change them. */
export function MovedRoomsConflictNotice({ conflicts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRooms = () =>
    navigation.push('Rooms', { bookingId: conflicts[0].assignment.bookingId });
  return (
    <RoomOverlapNotice conflicts={conflicts}>
      <Button
        compact
        variant="secondary"
        label={t('bookings.move.changeRooms')}
        onPress={openRooms}
      />
    </RoomOverlapNotice>
  );
}
