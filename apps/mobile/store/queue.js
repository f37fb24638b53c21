import { isReferringTo } from '../lib/sync/changes';
import { buildCancellation, buildMoveReversal, buildReplacement } from '../lib/sync/resolutions';

const isUnapplied = ({ appliedVersion }) => appliedVersion === undefined;

/** Lists the queue entries that the server has not applied, rejected ones included. */
export function listUnappliedEntries(queue) {
  return queue.filter(isUnapplied);
}

/** Counts the mutations that the server has not applied, rejected ones included. */
export function selectWaitingCount({ queue }) {
  return listUnappliedEntries(queue).length;
}

/** Counts the mutations that the server rejected. */
export function selectRejectedCount({ queue }) {
  return queue.filter(({ rejection }) => rejection).length;
}

/** Creates the actions that save, sync and resolve mutations. */
export function createQueueActions({ getState }, accountSync) {
  async function changeQueue(operation) {
    const { replica, engine } = accountSync.getCurrent();
    await operation(replica);
    if (getState().sync.isOnline) engine.requestSync();
  }

  const resolveWith = (mutationId, buildResolution) =>
    changeQueue((replica) => replica.resolveMutation(mutationId, buildResolution));

  /** Syncs, and resolves to the error or null. */
  const refresh = async () => accountSync.getCurrent().engine.requestSync();

  return {
    refresh,

    /** Syncs, and rejects when that fails. */
    async syncNow() {
      const error = await refresh();
      if (error) throw error;
    },

    /**
     * Saves one user action atomically, and resolves once it is on disk.
     * @param {(import('../lib/sync/changes').Change | null | false)[]} changes
     */
    async saveMutation(changes) {
      const presentChanges = changes.filter(Boolean);
      if (presentChanges.length > 0) {
        await changeQueue((replica) => replica.saveMutation(presentChanges));
      }
    },

    resolveMutation: (mutationId, changes, dependantUpdates) =>
      resolveWith(mutationId, (entry) =>
        buildReplacement(entry, changes.filter(Boolean), dependantUpdates),
      ),
    cancelRejectedBooking: (mutationId, childIds) =>
      resolveWith(mutationId, (entry, records, entries) =>
        buildCancellation(entry, records, entries, childIds),
      ),
    keepOriginal: (mutationId) => resolveWith(mutationId, buildMoveReversal),
    discardMutation: (mutationId) => changeQueue(({ queue }) => queue.discard(mutationId)),
    discardUnreadableMutations: () => changeQueue(({ queue }) => queue.discardUnreadable()),
    retryMutation: (mutationId) =>
      changeQueue(({ queue }) =>
        queue.resend(({ mutation, rejection }) => rejection && mutation.id === mutationId),
      ),

    /** Reports whether an unapplied mutation writes or refers to one of the records. */
    hasUnappliedChanges(recordIds) {
      const ids = new Set(recordIds);
      return listUnappliedEntries(getState().queue).some(({ mutation }) =>
        mutation.changes.some((change) => isReferringTo(change, ids)),
      );
    },
  };
}
