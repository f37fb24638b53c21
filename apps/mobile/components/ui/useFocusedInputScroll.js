import { useCallback, useRef } from 'react';

// Leaves room for the error or hint under an input.
const INPUT_MARGIN = 40;

/**
 * Keeps the focused input in view while the keyboard shrinks a scroll view, which iOS does not.
 * @returns {{ scrollProps: object, contentRef: object, setFocusedInput: Function }} The scroll
 *   view's props, the ref of its only child, and the value for `FocusedInputContext`.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const inputRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const setFocusedInput = useCallback((input) => {
    inputRef.current = input;
  }, []);

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  function handleLayout({ nativeEvent: { layout } }) {
    const viewport = viewportRef.current;
    const hasShrunk = layout.height < viewport.height;
    viewport.height = layout.height;
    // A sheet's scroll view has no height until its content is measured.
    if (!hasShrunk || layout.height < INPUT_MARGIN) return;
    inputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + INPUT_MARGIN - viewport.height);
      if (minOffset > viewport.offset) {
        scrollRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  const scrollProps = { ref: scrollRef, onScroll: handleScroll, onLayout: handleLayout };
  return { scrollProps, contentRef, setFocusedInput };
}
