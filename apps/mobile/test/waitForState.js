/** Resolves once `isReached` holds for the store's state. */
export function waitForState(store, isReached) {
  return new Promise((resolve) => {
    function checkState(state) {
      if (!isReached(state)) return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}
