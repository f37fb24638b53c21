import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon that acts as a button. `label` is what a screen reader says. */
export function IconButton({ icon, label, color = 'heading', disabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
