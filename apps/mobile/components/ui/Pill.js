import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status label. */
export function Pill({ label, icon, tone = 'primary' }) {
  const { tones } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
        {icon ? <Icon name={icon} size={14} color={tone} /> : null}
        <Text variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
