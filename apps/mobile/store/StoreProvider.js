import { createContext, useEffect } from 'react';

export const StoreContext = createContext(null);

/** Provides `store` to the hooks, and runs it while mounted. */
export function StoreProvider({ store, children }) {
  useEffect(() => {
    const { start, stop } = store.getState().actions;
    start();
    return () => {
      stop();
    };
  }, [store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}
