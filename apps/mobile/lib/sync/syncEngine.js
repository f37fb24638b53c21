import { createApi } from '../api/createApi';
import { AppError } from '../api/errors';
import { getBackoffDelayMs } from './backoff';
import { openEventSocket } from './eventSocket';
import { createPuller } from './pull';
import { createPusher } from './push';
import { createSerialRunner } from './serialRunner';

/** Covers a notification that was lost, for one while Redis is down. */
const POLL_INTERVAL_MS = 60_000;

/**
 * Creates the engine that keeps one replica in step with the server, under one session's token.
 * @param {import('../../store/createAppStore').Services} services
 * @param {object} options
 * @param {Awaited<ReturnType<import('./replica').loadReplica>>} options.replica
 * @param {string} options.token
 * @param {(status: { isSyncing?: boolean, progress?: number, error?: Error | null }) => void} options.onStatus
 * @param {(reminder: object) => void} options.onReminder
 * @param {(token: string) => void} options.onUnauthenticated
 */
export function createSyncEngine(
  services,
  { replica, token, onStatus, onReminder, onUnauthenticated },
) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const api = createApi({ ...services, signal, getToken: () => token, onUnauthenticated });
  const runSerially = createSerialRunner();
  let nextRun = null;
  let timer;
  let closeSocket = null;
  let isEnabled = false;
  let failureCount = 0;
  // After a gap the engine pulls first, to learn of a restore before it pushes on top of one.
  let mustPullFirst = true;

  function checkRunning() {
    if (signal.aborted) throw new AppError('offline', 'sync engine was stopped');
  }

  const onProgress = (progress) => onStatus({ progress });
  const pushQueue = createPusher({ api, queue: replica.queue, checkRunning, onProgress });
  const pullChanges = createPuller({
    api,
    replica,
    clock: services.clock,
    checkRunning,
    onProgress,
  });

  async function exchangeChanges() {
    checkRunning();
    if (!mustPullFirst) await pushQueue();
    do {
      await pullChanges();
      mustPullFirst = false;
    } while ((await pushQueue()) > 0);
  }

  function scheduleSync(delayMs) {
    clearTimeout(timer);
    if (isEnabled) timer = setTimeout(requestSync, delayMs);
  }

  async function runSync() {
    nextRun = null;
    onStatus({ isSyncing: true, progress: 0 });
    try {
      await exchangeChanges();
      failureCount = 0;
      scheduleSync(POLL_INTERVAL_MS);
      onStatus({ isSyncing: false, error: null });
      return null;
    } catch (error) {
      if (!(error instanceof AppError)) console.error('Sync failed', error);
      failureCount += 1;
      mustPullFirst = true;
      scheduleSync(
        Math.max(getBackoffDelayMs(failureCount), (error.retryAfterSeconds ?? 0) * 1000),
      );
      onStatus({ isSyncing: false, error });
      return error;
    }
  }

  /** Resolves, to an error or null, after a run that starts later than this call. */
  function requestSync() {
    nextRun ??= runSerially(runSync);
    return nextRun;
  }

  function handleEvent({ type, accountVersion, reminder }) {
    if (type === 'reminder') onReminder(reminder);
    if (type === 'version' && accountVersion !== replica.getCheckpoint()?.accountVersion) {
      requestSync();
    }
  }

  /** Turns the socket and the timers on or off. Turning them on starts a sync. */
  function setEnabled(value) {
    if (value === isEnabled) return;
    isEnabled = value;
    clearTimeout(timer);
    closeSocket?.();
    closeSocket = null;
    if (!isEnabled) return;
    mustPullFirst = true;
    closeSocket = openEventSocket(services, { token, onEvent: handleEvent, onStale: requestSync });
    requestSync();
  }

  return {
    requestSync,
    setEnabled,

    /** Aborts the requests, and resolves once the engine writes nothing more. */
    async stop() {
      setEnabled(false);
      abortController.abort();
      await runSerially(replica.queue.waitUntilIdle);
    },
  };
}
