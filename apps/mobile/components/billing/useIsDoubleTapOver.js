import { useEffect, useState } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Returns false just after mounting. A footer's button takes the position of the previous screen's,
 * so one that cannot be undone stays disabled until a double tap's second tap has passed.
 * @returns {boolean}
 */
export function useIsDoubleTapOver() {
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver;
}
