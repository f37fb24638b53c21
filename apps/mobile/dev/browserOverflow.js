/**
 * Keeps views with `overflow: hidden` unscrolled, as a phone does. A browser scrolls one to reveal
 * an input that takes focus while its sheet is still opening.
 */
export function preventHiddenOverflowScroll() {
  function resetScroll({ target }) {
    const isView = target instanceof HTMLDivElement;
    if (isView && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  }
  document.addEventListener('scroll', resetScroll, { capture: true });
}
