import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** @returns {boolean} Whether the window is narrow for the phone's font size. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
