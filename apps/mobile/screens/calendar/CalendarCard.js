import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../components/ui';
import { sizes, spacing } from '../../theme';

const COLUMN_COUNT = 7;
const INSET = spacing.lg + spacing.xs + 1;
const MIN_INSET_WINDOW_WIDTH = COLUMN_COUNT * sizes.touchTarget + 2 * INSET;

/** The month grid's card. It runs to the screen's edges where margins would shrink a date's target. */
export function CalendarCard({ children }) {
  const isFullBleed = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  return (
    <Card padded={false} style={isFullBleed ? styles.fullBleed : styles.inset}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
  fullBleed: {
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
