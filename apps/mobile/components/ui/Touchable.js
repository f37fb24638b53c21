import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

let previousTap = {};

/**
 * Records a tap, and reports whether it ends a double tap that began on another control. That
 * happens when the first tap opens a screen whose Save button is in the same position.
 */
function recordTap(touchableId, { timestamp, pageX, pageY } = {}) {
  const isStray =
    touchableId !== previousTap.touchableId &&
    timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS;
  previousTap = { touchableId, timestamp, pageX, pageY };
  return { isStray };
}

/** A button that dims while it is pressed. `onPress` receives no event. */
export function Touchable({ onPress, style, ...pressableProps }) {
  const touchableId = useId();

  function handlePress(event) {
    if (!recordTap(touchableId, event?.nativeEvent).isStray) onPress?.();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
