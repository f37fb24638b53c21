import { AppError } from '../lib/api/errors';
import { createRecordView } from '../lib/sync/recordView';
import { loadReplica } from '../lib/sync/replica';
import { createServerRecords } from '../lib/sync/serverRecords';
import { createSyncEngine } from '../lib/sync/syncEngine';

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isLoaded Storage has been read.
 * @property {boolean} isReady The records of at least one complete pull are in the view.
 * @property {boolean} isOnline What the phone reports; `error` tells whether the server answers.
 * @property {boolean} isSyncing
 * @property {number} progress From 0 to 1, while `isSyncing`.
 * @property {Error | null} error Why the last sync failed.
 * @property {AppError | null} storageError
 * @property {number} unreadableCount The stored mutations that cannot be read.
 */

/** Returns the state of a store that has no account open. */
export function buildClosedState(isOnline) {
  return {
    records: createRecordView(createServerRecords()).getRecords(),
    queue: [],
    /** @type {SyncStatus} */
    sync: {
      isLoaded: false,
      isReady: false,
      isOnline,
      isSyncing: false,
      progress: 0,
      error: null,
      storageError: null,
      unreadableCount: 0,
    },
  };
}

/** Runs the replica and the sync engine of the current session, and mirrors them in the store. */
export function createAccountSync(
  services,
  { getState, setState },
  { onReminder, onUnauthenticated },
) {
  let current = null;
  let isActive = true;

  const setStatus = (status) => setState(({ sync }) => ({ sync: { ...sync, ...status } }));
  const updateEngine = () => current?.engine.setEnabled(isActive && getState().sync.isOnline);

  function publishReplica(replica, status) {
    if (replica !== current?.replica) return;
    setState(({ sync }) => ({
      records: replica.getRecords(),
      queue: replica.queue.getEntries(),
      sync: {
        ...sync,
        ...status,
        isLoaded: true,
        isReady: Boolean(replica.getCheckpoint()),
        storageError: replica.getStorageError(),
        unreadableCount: replica.queue.getUnreadableCount(),
      },
    }));
  }

  return {
    getNowMs: () => current?.replica.getNowMs() ?? services.clock.now(),

    /** Returns the open `{ replica, engine }`. Nothing may be saved before storage has been read. */
    getCurrent() {
      if (!current) throw new AppError('storage_unreadable', 'no account is loaded');
      return current;
    },

    /** Loads the session's account and starts its sync. A failure shows as `sync.storageError`. */
    async open(session) {
      setStatus({ storageError: null });
      try {
        const replica = await loadReplica(services, session, () => publishReplica(replica));
        const onStatus = (status) => publishReplica(replica, status);
        const { token } = session;
        const engine = createSyncEngine(services, {
          replica,
          token,
          onStatus,
          onReminder,
          onUnauthenticated,
        });
        current = { replica, engine };
        publishReplica(replica);
        updateEngine();
      } catch (storageError) {
        setStatus({ storageError });
      }
    },

    /** Resolves once the open account's engine, whose late replies are ignored, has stopped. */
    async close() {
      const engine = current?.engine;
      current = null;
      await engine?.stop();
    },

    /** Follows the network and foreground states, and returns a function that stops doing so. */
    subscribeToDevice() {
      const unsubscribeFunctions = [
        services.network.subscribe((isOnline) => {
          setStatus({ isOnline });
          updateEngine();
        }),
        services.appState.subscribe((value) => {
          isActive = value;
          // The date may have changed in the background, and `useToday` reads it on a state change.
          setStatus({});
          updateEngine();
        }),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
