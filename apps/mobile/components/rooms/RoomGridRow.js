import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateRange, formatShortDate } from '../../lib/domain/dateFormat';
import { formatRoomType } from '../../lib/domain/rooms';
import { useRecords } from '../../store/hooks';
import { radii, spacing, useTheme } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { GUEST_TYPE_STYLES } from './guestTypes';

export const ROOM_COLUMN_WIDTH = 76;
const MAX_LARGE_NUMBER_LENGTH = 5;

/** One room of the grid: a cell for each night, and a bar over the nights of each stay. */
export function RoomGridRow(props) {
  const { room, bars, isNightFree, nights, startsVenue, isLast, onPressNight, onPressStay } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const venue = useRecords().get('venue', room.venueId);
  const border = { borderColor: colors.outline };
  return (
    <View
      style={[styles.frame, border, { backgroundColor: colors.surface }, isLast && styles.last]}
    >
      {startsVenue && (
        <Text variant="label" style={[styles.venue, { backgroundColor: colors.track }]}>
          {venue?.name}
        </Text>
      )}
      <View style={styles.row}>
        <View accessible style={styles.room}>
          <Text variant={room.number.length > MAX_LARGE_NUMBER_LENGTH ? 'small' : 'bodyStrong'}>
            {room.number}
          </Text>
          <Text variant="small" color="secondaryText" numberOfLines={1}>
            {formatRoomType(t, room.type)}
          </Text>
        </View>
        <View style={styles.nights}>
          {nights.map(({ date }, index) =>
            isNightFree[index] && onPressNight ? (
              <Touchable
                key={date}
                aria-label={t('rooms.assignNight', {
                  number: room.number,
                  date: formatShortDate(t, date),
                })}
                onPress={() => onPressNight(room, date)}
                style={[styles.cell, border]}
              />
            ) : (
              <View key={date} style={[styles.cell, border]} />
            ),
          )}
          {bars.map((bar) => (
            <StayBar
              key={bar.assignment.id}
              {...bar}
              room={room}
              nightCount={nights.length}
              onPress={() => onPressStay(bar.assignment)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

function StayBar({ assignment, name, room, columnIndex, columnCount, nightCount, onPress }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { tone, icon: typeIcon } = GUEST_TYPE_STYLES[assignment.guestType];
  const icon = assignment.syncState ? 'cloud-upload-outline' : typeIcon;
  const label = name ?? t(`rooms.guestTypes.${assignment.guestType}`);
  const dates = formatDateRange(t, assignment.checkIn, assignment.checkOut);
  const isNarrow = columnCount === 1;
  const toPercent = (count) => `${(100 * count) / nightCount}%`;
  return (
    <Touchable
      aria-label={t('rooms.stayLabel', { number: room.number, name: label, dates })}
      onPress={onPress}
      style={[styles.target, { left: toPercent(columnIndex), width: toPercent(columnCount) }]}
    >
      <View
        style={[
          styles.bar,
          isNarrow && styles.narrowBar,
          { backgroundColor: tones[tone].background },
        ]}
      >
        {icon ? <Icon name={icon} size={14} color={tone} /> : null}
        <Text
          variant={isNarrow ? 'small' : 'captionStrong'}
          align={isNarrow ? 'center' : undefined}
          color={tone}
          numberOfLines={isNarrow && icon ? 1 : 2}
          style={styles.name}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  venue: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', minHeight: 54 },
  room: {
    width: ROOM_COLUMN_WIDTH,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: 2,
    paddingVertical: spacing.xs,
  },
  nights: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, borderLeftWidth: 1 },
  target: { position: 'absolute', top: 0, bottom: 0, paddingVertical: 6, paddingHorizontal: 2 },
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: spacing.sm,
  },
  narrowBar: { flexDirection: 'column', justifyContent: 'center', gap: 0, paddingHorizontal: 2 },
  name: { flexShrink: 1, maxWidth: '100%' },
});
