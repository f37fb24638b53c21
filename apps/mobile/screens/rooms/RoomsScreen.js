import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { NoRoomsState } from '../../components/rooms/NoRoomsState';
import { RoomGrid } from '../../components/rooms/RoomGrid';
import { ROOM_COLUMN_WIDTH } from '../../components/rooms/RoomGridRow';
import { StayRow } from '../../components/rooms/StayRow';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  PeriodStepper,
  Screen,
  SegmentedControl,
  Stack,
} from '../../components/ui';
import { useVenueSelection, VenuePicker } from '../../components/venues';
import { formatBookingTitle } from '../../lib/domain/bookings';
import { formatDateRange } from '../../lib/domain/dateFormat';
import { addDays } from '../../lib/domain/dates';
import { usePermissions, useRecords, useToday } from '../../store/hooks';
import { selectBookingStays, selectRoomGrid } from '../../store/rooms';
import { sizes, spacing } from '../../theme';

const MAX_NIGHT_COUNT = 7;

/** The grid of rooms by night. Opened from a booking, it starts with that booking's rooms. */
export function RoomsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { can } = usePermissions();
  const { venueIds } = useVenueSelection();
  const { width } = useWindowDimensions();
  const records = useRecords();
  const today = useToday();
  const bookingId = route.params.bookingId;
  const booking = records.get('booking', bookingId);
  const [view, setView] = useState(booking ? 'booking' : 'grid');
  const [startDate, setStartDate] = useState(booking ? addDays(booking.date, -1) : today);
  const nightsWidth = width - 2 * spacing.lg - ROOM_COLUMN_WIDTH;
  const nightCount = Math.min(Math.floor(nightsWidth / sizes.touchTarget), MAX_NIGHT_COUNT);
  const grid = useMemo(
    () => selectRoomGrid(records, { venueIds, startDate, nightCount }),
    [records, venueIds, startDate, nightCount],
  );
  const canAssign = can('booking.write') && booking?.status !== 'cancelled';
  const hasRooms = grid.rows.length > 0;
  const isGrid = view === 'grid';
  const openForm = (params) => navigation.navigate('RoomAssignmentForm', { bookingId, ...params });

  function openStay({ id, bookingId: stayBookingId, rejection }) {
    if (rejection) {
      const screen = rejection.code === 'room_conflict' ? 'ResolveRoom' : 'SyncChanges';
      navigation.navigate(screen, { mutationId: rejection.mutationId });
    } else if (canAssign) openForm({ assignmentId: id });
    else navigation.navigate('EventSheet', { bookingId: stayBookingId });
  }

  const toolbar = (booking || hasRooms) && (
    <Stack gap="xs">
      {booking && (
        <SegmentedControl
          value={view}
          onChange={setView}
          options={[
            { value: 'booking', label: t('rooms.thisBooking') },
            { value: 'grid', label: t('rooms.allRooms') },
          ]}
        />
      )}
      {isGrid && hasRooms && (
        <PeriodStepper
          label={formatDateRange(t, startDate, addDays(startDate, nightCount - 1))}
          date={startDate}
          onStep={(direction) => setStartDate(addDays(startDate, direction * nightCount))}
          onPickDate={setStartDate}
        />
      )}
    </Stack>
  );
  const inventoryButton = hasRooms && can('catalog.write') && (
    <IconButton
      icon="playlist-edit"
      label={t('rooms.inventory.title')}
      onPress={() => navigation.navigate('RoomInventory')}
    />
  );

  return (
    <Screen
      title={t('rooms.title')}
      subtitle={
        !isGrid &&
        booking &&
        formatBookingTitle(t, booking, records.get('customer', booking.customerId))
      }
      scroll={isGrid && !hasRooms}
      picker={isGrid && <VenuePicker />}
      actions={isGrid && inventoryButton}
      toolbar={toolbar}
      footer={
        canAssign &&
        (hasRooms || !isGrid) && (
          <Button
            label={t('rooms.assign')}
            onPress={() => openForm(booking ? {} : { date: startDate })}
          />
        )
      }
    >
      {!isGrid && (
        <List
          grouped
          data={selectBookingStays(records, bookingId)}
          keyExtractor={({ assignment }) => assignment.id}
          renderItem={({ item }) => (
            <StayRow {...item} onPress={item.room && (() => openStay(item.assignment))} />
          )}
          empty={
            <EmptyState
              icon="bed-outline"
              title={t('rooms.noStaysTitle')}
              message={canAssign && t('rooms.noStaysMessage')}
            />
          }
        />
      )}
      {isGrid && hasRooms && (
        <RoomGrid
          grid={grid}
          onPressNight={canAssign && ((room, date) => openForm({ roomId: room.id, date }))}
          onPressStay={openStay}
        />
      )}
      {isGrid && !hasRooms && <NoRoomsState venueId={venueIds[0]} />}
    </Screen>
  );
}
