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

/** A venue's rooms with their types and rates. */
export function RoomInventoryScreen() {
  const { t } = useTranslation();
  const { venue, venueIds } = useVenueSelection({ allowAll: false });
  const rooms = sortBy(selectRooms(useRecords(), venueIds), 'archived');
  const [sheet, setSheet] = useState(null);

  return (
    <Screen
      title={t('rooms.inventory.title')}
      scroll={false}
      actions={<VenuePicker allowAll={false} />}
      floatingButton={
        rooms.length > 0 && (
          <FloatingButton label={t('rooms.inventory.add')} onPress={() => setSheet({})} />
        )
      }
    >
      <List
        grouped
        data={rooms}
        getSectionTitle={({ archived }) => (archived ? t('common.archived') : '')}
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
        empty={<NoRoomsState venueId={venue?.id} />}
      />
      {sheet && <RoomSheet venueId={venue.id} room={sheet.room} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
