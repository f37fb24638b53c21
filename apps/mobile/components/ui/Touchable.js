import { Pressable, StyleSheet } from 'react-native';

/** A button that dims while it is pressed. `onPress` receives no event. */
export function Touchable({ onPress, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
