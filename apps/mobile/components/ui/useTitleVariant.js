import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_FULL_TITLE = 340;

/** @returns {'title' | 'section'} The text variant of a title that shares its row with buttons. */
export function useTitleVariant() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_FULL_TITLE ? 'section' : 'title';
}
