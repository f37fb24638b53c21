import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNarrowWeekday } from '../../lib/domain/dateFormat';
import { splitDate } from '../../lib/domain/dates';
import { useToday } from '../../store/hooks';
import { radii, spacing, useTheme } from '../../theme';
import { Text, VirtualList } from '../ui';
import { useRefreshControl } from '../ui/useRefreshControl';
import { ROOM_COLUMN_WIDTH, RoomGridRow } from './RoomGridRow';

/** Rooms by night, as `selectRoomGrid` lays them out. The dates stay in view while rooms scroll. */
export function RoomGrid({ grid: { nights, rows }, onPressNight, onPressStay }) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl();
  const hasSeveralVenues = rows.some(({ room }) => room.venueId !== rows[0].room.venueId);
  return (
    <View style={styles.grid}>
      <NightHeadings nights={nights} />
      <VirtualList
        data={rows}
        keyExtractor={({ room }) => room.id}
        refreshControl={refreshControl}
        renderItem={({ item, index }) => (
          <RoomGridRow
            {...item}
            nights={nights}
            startsVenue={hasSeveralVenues && rows[index - 1]?.room.venueId !== item.room.venueId}
            isLast={index === rows.length - 1}
            onPressNight={onPressNight}
            onPressStay={onPressStay}
          />
        )}
        ListFooterComponent={
          <Text variant="caption" align="center" style={styles.hint}>
            {onPressNight && t('rooms.gridHint')}
          </Text>
        }
      />
    </View>
  );
}

function NightHeadings({ nights }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  return (
    <View
      style={[styles.headings, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      {nights.map(({ date, freeCount }) => (
        <View key={date} accessible style={styles.night}>
          <Text variant="caption" numberOfLines={1}>
            {formatNarrowWeekday(t, date)}
          </Text>
          <Text variant="bodyStrong" style={date === today && styles.today}>
            {splitDate(date).day}
          </Text>
          <Text variant="small" align="center" color={freeCount > 0 ? 'success' : 'danger'}>
            {t('rooms.freeCount', { free: freeCount })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: spacing.lg },
  headings: {
    flexDirection: 'row',
    paddingLeft: ROOM_COLUMN_WIDTH,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  night: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  today: { textDecorationLine: 'underline' },
  hint: { paddingTop: spacing.md, paddingBottom: spacing.xl },
});
