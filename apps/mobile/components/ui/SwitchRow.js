import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled switch. The whole row is one control. */
export function SwitchRow({ label, description, value, disabled, onChange }) {
  const { colors } = useTheme();
  const track = value
    ? { backgroundColor: colors.primary, alignItems: 'flex-end' }
    : { backgroundColor: colors.inputOutline };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      <View style={[styles.track, track, disabled && styles.disabled]}>
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  disabled: { opacity: 0.4 },
});
