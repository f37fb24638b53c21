import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AUSPICIOUS_ICONS } from '../../components/bookings/AuspiciousDateNames';
import { Icon, Text, Touchable } from '../../components/ui';
import { formatLongDate } from '../../lib/domain/dateFormat';
import { radii, sizes, useTheme } from '../../theme';
import { SlotIndicators } from './SlotIndicators';

export const DATE_STATUS_TONES = { available: 'success', tentative: 'warning', full: 'danger' };

/** Formats how many of `slotStates` are free, as "1 of 2 slots free". */
export function formatFreeSlotCount(t, slotStates) {
  const freeCount = slotStates.filter((state) => state === 'free').length;
  return t('calendar.freeSlots', { freeCount, count: slotStates.length });
}

/** A date in the month grid. `marking` is absent for one render after a swipe to another month. */
export function DayCell({ date, marking, onPress }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  if (!marking) return <View style={styles.target} />;

  const { status, slotStates, isMuhurat, isFestival, isToday, isSelected, isCombined } = marking;
  const tone = DATE_STATUS_TONES[status];
  const { background } = tones[tone];
  const facts = [
    formatLongDate(t, date.dateString),
    t(`calendar.statuses.${status}`),
    formatFreeSlotCount(t, slotStates),
    isMuhurat && t('calendar.muhurat'),
    isFestival && t('calendar.festival'),
    isToday && t('dates.today'),
  ];
  const borderColor = isSelected || isToday ? colors.primary : background;

  return (
    <Touchable
      aria-label={facts.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View style={[styles.cell, { backgroundColor: background, borderColor }]}>
        <Text
          variant="bodyStrong"
          color={tone}
          maxFontSizeMultiplier={1.3}
          style={isToday && styles.today}
        >
          {date.day}
        </Text>
        <SlotIndicators slotStates={slotStates} tone={tone} isCombined={isCombined} />
        {isMuhurat && <Marker kind="muhurtam" style={styles.muhurat} />}
        {isFestival && <Marker kind="festival" style={styles.festival} />}
      </View>
    </Touchable>
  );
}

function Marker({ kind, style }) {
  return (
    <View style={[styles.marker, style]}>
      <Icon name={AUSPICIOUS_ICONS[kind]} size={11} color="auspicious" />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'stretch', minHeight: sizes.touchTarget, padding: 2 },
  cell: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: 3,
    borderRadius: radii.input,
    borderWidth: 2,
  },
  today: { textDecorationLine: 'underline' },
  marker: { position: 'absolute', top: 0 },
  muhurat: { right: 0 },
  festival: { left: 0 },
});
