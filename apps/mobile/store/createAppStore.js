import { createStore } from 'zustand/vanilla';
import { buildClosedState, createAccountSync } from './accountSync';
import { createQueueActions } from './queue';
import { createSessionActions } from './session';

/**
 * What the store needs from the device. The entry point supplies it.
 * @typedef {object} Services
 * @property {string} serverUrl
 * @property {string} deviceName
 * @property {() => string} createId Returns a random UUID.
 * @property {{ now: () => number }} clock
 * @property {import('@react-native-async-storage/async-storage').AsyncStorageStatic} storage
 * @property {{ getItem: Function, setItem: Function, removeItem: Function }} secureStore
 * @property {{ subscribe: (listener: (isOnline: boolean) => void) => () => void }} network
 * @property {{ subscribe: (listener: (isActive: boolean) => void) => () => void }} appState
 * @property {typeof WebSocket} WebSocket
 * @property {import('axios').AxiosAdapter} [httpAdapter]
 */

/**
 * Creates the store of one app instance. It does nothing until `actions.start()`.
 * @param {Services} services
 */
export function createAppStore(services) {
  return createStore((setState, getState) => {
    const store = { getState, setState };
    const reminderListeners = new Set();
    const accountSync = createAccountSync(services, store, {
      onReminder: (reminder) => reminderListeners.forEach((listener) => listener(reminder)),
      onUnauthenticated: (token) => expireSession(token),
    });
    const { expireSession, ...sessionActions } = createSessionActions(services, store, accountSync);

    return {
      services,
      /** @type {'loading' | 'signedOut' | 'signedIn' | 'unreadable'} */
      sessionStatus: 'loading',
      session: null,
      signOutReason: null,
      ...buildClosedState(true),
      actions: {
        ...sessionActions,
        ...createQueueActions(store, accountSync),
        createId: () => services.createId(),
        getNowMs: accountSync.getNowMs,
        subscribeToReminders(listener) {
          reminderListeners.add(listener);
          return () => reminderListeners.delete(listener);
        },
      },
    };
  });
}
