import { createContext } from 'react';

/** The space that scrolling content leaves under its last row, for the home bar and floating button. */
export const BottomPaddingContext = createContext(0);

/** The async function that a pull to refresh calls by default. */
export const RefreshContext = createContext(null);

/** Receives an `Input`'s native view when it gains focus, and null when it loses it. */
export const FocusedInputContext = createContext(() => {});
