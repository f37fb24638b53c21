import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoRoomsState } from '../../components/rooms/NoRoomsState';
import { RoomSheet } from '../../components/rooms/RoomSheet';
import { FloatingButton, List, ListRow, Screen } from '../../components/ui';
import { useVenueSelection, VenuePicker } from '../../components/venues';
import { formatRupees } from '../../lib/domain/money';
import { formatRoomType } from '../../lib/domain/rooms';
import { useRecords } from '../../store/hooks';
import { selectRooms } from '../../store/rooms';

/** The chosen venues' rooms with their types and rates. */
export function RoomInventoryScreen() {
  const { t } = useTranslation();
  const { venue, venueIds } = useVenueSelection();
  const records = useRecords();
  const rooms = sortBy(selectRooms(records, venueIds), 'archived');
  const getVenueTitle = ({ venueId }) => (venue ? '' : records.get('venue', venueId).name);
  const [sheet, setSheet] = useState(null);

  return (
    <Screen
      title={t('rooms.inventory.title')}
      scroll={false}
      picker={<VenuePicker />}
      floatingButton={
        rooms.length > 0 && (
          <FloatingButton label={t('rooms.inventory.add')} onPress={() => setSheet({})} />
        )
      }
    >
      <List
        grouped
        data={rooms}
        getSectionTitle={(room) => (room.archived ? t('common.archived') : getVenueTitle(room))}
        renderItem={({ item: room }) => (
          <ListRow
            icon="bed-outline"
            tone={room.archived ? 'neutral' : 'primary'}
            title={t('rooms.roomName', { number: room.number })}
            subtitle={formatRoomType(t, room.type)}
            value={room.ratePaise && formatRupees(room.ratePaise)}
            onPress={() => setSheet({ room })}
          />
        )}
        empty={<NoRoomsState venueId={venueIds[0]} />}
      />
      {sheet && (
        <RoomSheet venueId={rooms[0]?.venueId} room={sheet.room} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
