import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A caption above a figure. */
export function Stat({ label, value, color, labelColor, variant = 'amount' }) {
  return (
    <View accessible>
      <Text variant="caption" color={labelColor}>
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {value}
      </Text>
    </View>
  );
}

/** A card with a count. */
export function StatTile({ icon, label, value, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} color="primary" />
      <Text variant="title" color="text">
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

/** A shortcut card. Put several in a wrapping `Row`. */
export function ActionTile({ icon, label, onPress, style }) {
  return (
    <Card aria-label={label} onPress={onPress} style={[styles.tile, styles.centered, style]}>
      <Icon name={icon} color="primary" />
      <Text variant="captionStrong" color="primary" align="center">
        {label}
      </Text>
    </Card>
  );
}

/** A label and its value on one line, as in a bill's totals. */
export function KeyValueRow({ label, value, strong, color }) {
  return (
    <Row accessible wrap gap="xs">
      <Text variant={strong ? 'bodyStrong' : 'body'} color={strong ? color : 'secondaryText'}>
        {label}
      </Text>
      <Text variant="bodyStrong" color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

/** A bar filled to `progress`, from 0 to 1. */
export function ProgressBar({ progress, label, tone = 'success' }) {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].foreground }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: sizes.touchTarget, padding: spacing.md, gap: 2 },
  centered: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
  value: { marginLeft: 'auto' },
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
