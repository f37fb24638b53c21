import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 24;

let previousTap = {};

/**
 * Reports whether `tap` ends a double tap that began on another control. That happens when the first
 * tap opens a screen whose Save button is in the same position.
 */
function isDoubleTapEnd({ touchableId, timestamp, pageX, pageY }) {
  return (
    touchableId !== previousTap.touchableId &&
    timestamp - previousTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

function recordTap(tap) {
  previousTap = tap;
}

/** A button that dims while it is pressed. `onPress` receives no event. */
export function Touchable({ onPress, style, ...pressableProps }) {
  const touchableId = useId();

  function handlePress(event) {
    const { timestamp, pageX, pageY } = event?.nativeEvent ?? {};
    const tap = { touchableId, timestamp, pageX, pageY };
    const isIgnored = isDoubleTapEnd(tap);
    recordTap(tap);
    if (!isIgnored) onPress?.();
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
