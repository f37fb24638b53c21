import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A choice. With `selected` set to true or false it is a radio button, or the given `role`. */
export function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  tone = 'primary',
  disabled,
  numberOfLines,
  ...touchableProps
}) {
  const { colors, tones } = useTheme();
  const contentColor = selected ? 'surface' : 'text';
  const frame = selected
    ? { backgroundColor: tones[tone].foreground, borderColor: tones[tone].foreground }
    : { backgroundColor: colors.surface, borderColor: colors.chipOutline };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      {...touchableProps}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, frame]}>
        {icon ? <Icon name={icon} size={18} color={contentColor} /> : null}
        <Text
          variant="chip"
          color={contentColor}
          numberOfLines={numberOfLines}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={18} color={contentColor} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 5,
  },
  chip: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
