import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { AppError } from '../api/errors';
import { listDependants, listDiscardedEntries } from './rejections';
import { createSerialRunner } from './serialRunner';

/**
 * @typedef {object} QueueEntry
 * @property {number} sequence The entry's position in the order of saving.
 * @property {import('../api/schema').components['schemas']['Mutation']} mutation
 * @property {import('../api/schema').components['schemas']['Error'] & { status: number }} [rejection]
 * @property {number} [appliedVersion] The account version of the push that applied it. It is not
 *   stored: after a restart the mutation is sent again, which changes nothing.
 * @property {boolean} [isResent] It came back from the replay log after a database restore.
 */

const clearOutcome = ({ sequence, mutation, isResent }) => ({ sequence, mutation, isResent });

/**
 * Loads a mutation queue. Its operations run one at a time, and store a mutation before showing it.
 * @param {ReturnType<import('./queueStorage').createQueueStorage>} queueStorage
 * @param {(appendedEntry?: QueueEntry) => void} onChange
 */
export async function loadMutationQueue(queueStorage, onChange) {
  let { entries, unreadableEntries, lastSequence } = await queueStorage.load();
  const runSerially = createSerialRunner();

  function mergeEntries(changedEntries) {
    entries = sortBy(uniqBy([...changedEntries, ...entries], 'sequence'), 'sequence');
    if (changedEntries.length > 0) onChange();
  }

  function dropEntries(droppedEntries) {
    const sequences = new Set(droppedEntries.map(({ sequence }) => sequence));
    entries = entries.filter(({ sequence }) => !sequences.has(sequence));
    if (sequences.size > 0) onChange();
  }

  async function writeEntries(changedEntries) {
    await queueStorage.writeEntries(changedEntries);
    mergeEntries(changedEntries);
  }

  async function removeEntries(removedEntries) {
    await queueStorage.removeEntries(removedEntries);
    dropEntries(removedEntries);
  }

  async function rewriteEntries(rewrittenEntries) {
    const hasChanges = ({ mutation }) => mutation.changes.length > 0;
    await writeEntries(rewrittenEntries.filter(hasChanges));
    await removeEntries(rewrittenEntries.filter((entry) => !hasChanges(entry)));
  }

  /** Only a rejected entry may be replaced or removed, since any other may have been applied. */
  function runOnRejectedEntry(mutationId, operation) {
    return runSerially(async () => {
      const entry = entries.find(({ mutation }) => mutation.id === mutationId);
      if (!entry?.rejection) {
        throw new AppError('mutation_resent', `mutation ${mutationId} has no rejection`);
      }
      await operation(entry);
    });
  }

  return {
    getEntries: () => entries,
    getUnreadableCount: () => unreadableEntries.length,
    waitUntilIdle: () => runSerially(() => {}),

    /** Lists the entries to push: those with no outcome that depend on no rejected entry. */
    listSendableEntries() {
      const blockedEntries = new Set(listDependants(entries, ({ rejection }) => rejection));
      return entries.filter(
        (entry) =>
          !entry.rejection && entry.appliedVersion === undefined && !blockedEntries.has(entry),
      );
    },

    enqueue: (buildMutation) =>
      runSerially(async () => {
        const entry = { sequence: lastSequence + 1, mutation: buildMutation() };
        await queueStorage.writeEntries([entry]);
        lastSequence = entry.sequence;
        entries = [...entries, entry];
        onChange(entry);
      }),

    recordPushResult: ({ appliedMutationIds, accountVersion, error }) =>
      runSerially(async () => {
        const appliedIds = new Set(appliedMutationIds);
        entries = entries.map((entry) =>
          appliedIds.has(entry.mutation.id) ? { ...entry, appliedVersion: accountVersion } : entry,
        );
        const rejectedEntry = entries.find(({ mutation }) => mutation.id === error?.mutationId);
        if (!rejectedEntry) return;
        // Memory changes first, so that on a full disk the later entries are still sent. A
        // rejection that was not stored is received again after a restart.
        const changedEntries = [{ ...rejectedEntry, rejection: error }];
        mergeEntries(changedEntries);
        await queueStorage.writeEntries(changedEntries);
      }),

    /** Moves the entries that the stored records cover to the replay log. */
    confirm: ({ accountVersion, epoch }, nowMs) =>
      runSerially(async () => {
        const confirmedEntries = entries.filter(
          ({ appliedVersion }) => appliedVersion <= accountVersion,
        );
        await queueStorage.moveToLog(confirmedEntries, epoch, nowMs);
        dropEntries(confirmedEntries);
      }),

    /** Queues again what was confirmed in an epoch before `epoch`. */
    requeueLog: (epoch) =>
      runSerially(async () => {
        const { entries: loggedEntries, removeFromLog } = await queueStorage.requeueLog(epoch);
        if (loggedEntries.length > 0) mergeEntries(loggedEntries);
        await removeFromLog();
      }),

    /** Forgets the outcome of the entries that `isSelected` selects, so that they are sent again. */
    resend: (isSelected) =>
      runSerially(async () => {
        const selectedEntries = entries.filter(isSelected);
        if (selectedEntries.length > 0) await writeEntries(selectedEntries.map(clearOutcome));
      }),

    /**
     * Replaces a rejected mutation. Its dependants are rewritten first, while it still blocks them.
     * @param {string} mutationId
     * @param {(entry: QueueEntry, dependants: QueueEntry[]) => object[]} buildMutations Returns the
     *   replacement, followed by the new mutation of each dependant.
     */
    replace: (mutationId, buildMutations) =>
      runOnRejectedEntry(mutationId, async (entry) => {
        const dependants = listDependants(entries, (other) => other === entry);
        const [mutation, ...dependantMutations] = buildMutations(entry, dependants);
        await rewriteEntries(
          dependants.map((dependant, index) => ({
            ...dependant,
            mutation: dependantMutations[index],
          })),
        );
        await rewriteEntries([{ sequence: entry.sequence, mutation }]);
      }),

    discard: (mutationId) =>
      runOnRejectedEntry(mutationId, async (entry) => {
        await removeEntries(listDiscardedEntries(entries, entry).slice(1));
        await removeEntries([entry]);
      }),

    discardUnreadable: () =>
      runSerially(async () => {
        await queueStorage.removeEntries(unreadableEntries);
        unreadableEntries = [];
        onChange();
      }),
  };
}
