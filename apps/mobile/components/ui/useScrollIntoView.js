import clamp from 'lodash/clamp';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';

/**
 * Scrolls a full-width horizontal `ScrollView` by the least distance that shows one of its children.
 * @param {{ x: number, width: number }} [layout] The child's layout.
 * @returns {object} The props for the `ScrollView`.
 */
export function useScrollIntoView(layout) {
  const { width: windowWidth } = useWindowDimensions();
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);

  useEffect(() => {
    if (!layout) return;
    const minOffset = layout.x + layout.width + spacing.xl - windowWidth;
    const offset = clamp(offsetRef.current, minOffset, layout.x - spacing.xl);
    scrollRef.current?.scrollTo({ x: Math.max(offset, 0), animated: false });
  }, [layout, windowWidth]);

  function onScroll(event) {
    offsetRef.current = event.nativeEvent.contentOffset.x;
  }

  return { ref: scrollRef, onScroll, scrollEventThrottle: 16 };
}
