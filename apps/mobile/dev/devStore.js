import { create } from 'zustand';

/**
 * The state of the fakes. End-to-end tests preset it through `globalThis.toranDevSettings`, and read
 * it through `globalThis.toranDevStore`.
 */
export const useDevStore = create(() => ({
  serverUrl: process.env.EXPO_PUBLIC_DEV_SERVER_URL,
  areToolsVisible: true,
  isWhatsAppInstalled: true,
  snackbar: null,
  /** What the app has asked of other apps, oldest first. */
  externalActions: [],
  visibleAction: null,
  ...globalThis.toranDevSettings,
}));

globalThis.toranDevStore = useDevStore;

/**
 * Records and shows what a phone would have done.
 * @param {{ type: string, phone?: string, text?: string, url?: string, fileName?: string, html?: string }} action
 */
export function recordExternalAction(action) {
  useDevStore.setState(({ externalActions }) => ({
    externalActions: [...externalActions, action],
    visibleAction: action,
  }));
}
