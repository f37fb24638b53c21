import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';

const FILL_WIDTHS = { free: '0%', tentative: '50%', booked: '100%' };
const MAX_INDICATOR_COUNT = 9;
const MAX_COMBINED_INDICATOR_COUNT = 4;
const INDICATORS_PER_ROW = 3;

/**
 * One bar for each slot: hollow when free, half filled when held, filled when booked. Beyond what
 * fits a cell, which is less for several venues (`isCombined`), one bar shows the taken share.
 */
export function SlotIndicators({ slotStates, tone, isCombined }) {
  if (slotStates.length > (isCombined ? MAX_COMBINED_INDICATOR_COUNT : MAX_INDICATOR_COUNT)) {
    const takenCount = slotStates.filter((state) => state !== 'free').length;
    return <Bar tone={tone} width={24} fillWidth={`${(100 * takenCount) / slotStates.length}%`} />;
  }
  const isPaired = slotStates.length < INDICATORS_PER_ROW || slotStates.length === 4;
  return (
    <View style={styles.bars}>
      {slotStates.map((state, slotIndex) => (
        <Bar key={slotIndex} tone={tone} width={isPaired ? 12 : 7} fillWidth={FILL_WIDTHS[state]} />
      ))}
    </View>
  );
}

function Bar({ tone, width, fillWidth }) {
  const color = useTheme().tones[tone].foreground;
  return (
    <View style={[styles.bar, { width, borderColor: color }]}>
      <View style={[styles.fill, { width: fillWidth, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { width: 28, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
  bar: { height: 5, borderRadius: 3, borderWidth: 1, overflow: 'hidden' },
  fill: { height: 3 },
});
