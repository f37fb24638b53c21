import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColor } from './useColor';

const VARIANT_COLORS = {
  primary: { content: 'onAccent', background: 'accent', border: 'accent' },
  secondary: { content: 'primary', background: 'surface', border: 'primary' },
  danger: { content: 'error', background: 'surface', border: 'error' },
  text: { content: 'primary' },
  dangerText: { content: 'error' },
};
const DISABLED_COLORS = { content: 'secondaryText', background: 'track', border: 'track' };

/** A pill button. `primary` is gold, and is for the one main action of a screen. */
export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  loading,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { content, background, border } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const contentColor = useColor(content);
  const frame = VARIANT_COLORS[variant].border
    ? { backgroundColor: colors[background], borderColor: colors[border] }
    : styles.frameless;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, compact && styles.compact, frame]}>
        {loading && <ActivityIndicator aria-hidden color={contentColor} />}
        {icon && !loading && <Icon name={icon} size={compact ? 18 : 22} color={content} />}
        <Text variant={compact ? 'label' : 'button'} color={content} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: 38, gap: spacing.xs, paddingHorizontal: 14 },
  frameless: { borderWidth: 0, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
