import { StyleSheet } from 'react-native';

import { radii, useTheme } from '../../theme';
import { Button } from './Button';

/** The main action of a list, for the `floatingButton` of a `Screen`. */
export function FloatingButton({ icon = 'plus', ...buttonProps }) {
  const { colors } = useTheme();
  return (
    <Button
      {...buttonProps}
      icon={icon}
      style={[styles.button, { boxShadow: `0 6px 16px ${colors.shadow}` }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill },
});
