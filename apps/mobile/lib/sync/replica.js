import { AppError } from '../api/errors';
import { MAX_CHANGES_PER_MUTATION } from '../domain/limits';
import { loadMutationQueue } from './mutationQueue';
import { createQueueStorage } from './queueStorage';
import { createRecordStorage } from './recordStorage';
import { createRecordView } from './recordView';
import { createServerRecords, listPageReferences } from './serverRecords';
import { MAX_VALUE_LENGTH } from './storage';

/** A smaller change of the clock offset is request latency, and is not worth a write. */
const CLOCK_TOLERANCE_MS = 2000;

function checkLimits(changes) {
  if (changes.length > MAX_CHANGES_PER_MUTATION) {
    throw new AppError(
      'limit_exceeded',
      `change count (${changes.length}) must not exceed ${MAX_CHANGES_PER_MUTATION}`,
    );
  }
  const { length } = JSON.stringify(changes);
  if (length > MAX_VALUE_LENGTH) {
    throw new AppError(
      'limit_exceeded',
      `mutation length (${length}) must not exceed ${MAX_VALUE_LENGTH}`,
    );
  }
}

/**
 * Loads one user's copy of one account: the server's records, the queue, and the view of both.
 * It rejects when the queue cannot be read. Unreadable records are only pulled again.
 * @param {import('../../store/createAppStore').Services} services
 * @param {{ userId: string, accountId: string }} session
 * @param {() => void} onChange
 */
export async function loadReplica(services, session, onChange) {
  const queue = await loadMutationQueue(
    createQueueStorage(services.storage, session),
    (appendedEntry) => {
      if (appendedEntry) view.appendEntry(appendedEntry);
      else view.rebase(listReplayedEntries());
      onChange();
    },
  );
  const recordStorage = createRecordStorage(services, session);
  let storageError = null;
  const stored = await recordStorage.load().catch((error) => {
    storageError = error;
  });

  let serverRecords = stored?.serverRecords ?? createServerRecords();
  /** @type {import('./recordStorage').Checkpoint | undefined} */
  let checkpoint = stored?.checkpoint;
  let savedCheckpoint = checkpoint;
  let view = createRecordView(serverRecords);
  view.rebase(queue.getEntries());

  /** An applied mutation stays in the view until a pull covers it, so that nothing flickers. */
  function listReplayedEntries() {
    return queue
      .getEntries()
      .filter(({ appliedVersion }) => !(appliedVersion <= checkpoint?.accountVersion));
  }

  const getNowMs = () => services.clock.now() + (checkpoint?.clockOffsetMs ?? 0);

  /** Stamps a mutation later than `earliestMs` and than every record that it edits. */
  function buildMutation(changes, earliestMs = 0) {
    checkLimits(changes);
    const editedAtMs = changes.map(
      ({ entity, id }) => Date.parse(view.getRecords().get(entity, id)?.updatedAt) || 0,
    );
    const updatedAtMs = Math.max(getNowMs(), Math.max(earliestMs, ...editedAtMs) + 1);
    return { id: services.createId(), updatedAt: new Date(updatedAtMs).toISOString(), changes };
  }

  function isCheckpointSaved() {
    return (
      checkpoint.cursor === savedCheckpoint?.cursor &&
      Math.abs(checkpoint.clockOffsetMs - savedCheckpoint.clockOffsetMs) < CLOCK_TOLERANCE_MS
    );
  }

  return {
    queue,
    getNowMs,
    getRecords: () => view.getRecords(),
    getCheckpoint: () => checkpoint,
    getStorageError: () => storageError,

    /** Resolves once `changes` are stored as one mutation and show in the view. */
    saveMutation: (changes) => queue.enqueue(() => buildMutation(changes)),

    /**
     * Replaces a rejected mutation. Its dependants are stamped again, or they would lose to it.
     * @param {string} mutationId
     * @param {(entry: object, records: object, entries: object[]) =>
     *   import('./resolutions').Resolution} buildResolution
     */
    resolveMutation: (mutationId, buildResolution) =>
      queue.replace(mutationId, (entry, dependants) => {
        const { changes, rewriteDependant } = buildResolution(
          entry,
          view.getRecords(),
          queue.getEntries(),
        );
        const mutations = [buildMutation(changes)];
        for (const { mutation } of dependants) {
          const earliestMs = Date.parse(mutations[mutations.length - 1].updatedAt);
          mutations.push({
            ...buildMutation(rewriteDependant(mutation.changes), earliestMs),
            id: mutation.id,
          });
        }
        return mutations;
      }),

    /** Starts the records that will replace the current ones, and stores them page by page. */
    beginReset() {
      const records = createServerRecords();
      return {
        records,
        async addPage(page) {
          records.applyPage(page);
          await recordStorage.stage(records).catch((error) => {
            storageError = error;
          });
        },
      };
    },

    /**
     * Shows a completed pull, all at once.
     * @param {import('./recordStorage').Checkpoint} nextCheckpoint
     * @param {{ pages: object[], reset?: { records: object } }} pull `pages` apply on top of the
     *   records of `reset`, or else of the current ones.
     */
    applyPull(nextCheckpoint, { pages, reset }) {
      const hasNewVersion = nextCheckpoint.accountVersion !== checkpoint?.accountVersion;
      checkpoint = nextCheckpoint;
      if (!reset && !hasNewVersion) return;
      if (reset) {
        serverRecords = reset.records;
        savedCheckpoint = undefined;
      }
      pages.forEach(serverRecords.applyPage);
      if (reset) view = createRecordView(serverRecords);
      view.rebase(listReplayedEntries(), reset ? [] : pages.flatMap(listPageReferences));
      onChange();
    },

    /** Stores the pulled records, and only then takes the mutations that they cover off the queue. */
    async savePull() {
      try {
        if (!isCheckpointSaved()) {
          await recordStorage.save(serverRecords, checkpoint);
          savedCheckpoint = checkpoint;
        }
        await queue.confirm(checkpoint, getNowMs());
        storageError = null;
      } catch (error) {
        storageError = error;
      }
    },
  };
}
