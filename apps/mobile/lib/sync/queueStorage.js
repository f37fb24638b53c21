// Each queue entry has its own key, named by its sequence number, so a write is atomic and one
// unreadable value affects no other. A confirmed entry moves to the replay log, whose keys also
// carry the time and the epoch, so that the log is read only after a database restore.
import attempt from 'lodash/attempt';
import partition from 'lodash/partition';
import { getKeyPrefix, listKeys, readValues, removeKeys, writeValues } from './storage';

/** The queue exists only on the phone, so a new version must still read the earlier ones. */
const QUEUE_FORMAT_VERSION = 1;
const LOG_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

function serializeEntry({ sequence, mutation, rejection, isResent }) {
  return JSON.stringify({
    formatVersion: QUEUE_FORMAT_VERSION,
    sequence,
    mutation,
    rejection,
    isResent,
  });
}

/** Returns null for a value that is damaged or in another format. */
function parseEntry(text) {
  const { formatVersion, ...entry } = attempt(JSON.parse, text) ?? {};
  return formatVersion === QUEUE_FORMAT_VERSION && Array.isArray(entry.mutation?.changes)
    ? entry
    : null;
}

/** Creates the persistence of one user's queue and replay log for one account. */
export function createQueueStorage(storage, session) {
  const queuePrefix = getKeyPrefix('queue', session);
  const logPrefix = getKeyPrefix('log', session);
  const getQueueKey = ({ sequence }) => queuePrefix + sequence;
  let logItems = [];

  function parseLogKey(key) {
    const [sequence, loggedAtMs, epoch] = key.slice(logPrefix.length).split('/');
    return {
      key,
      sequence: Number(sequence),
      loggedAtMs: Number(loggedAtMs),
      epoch: decodeURIComponent(epoch),
    };
  }

  async function removeLogItems(isRemoved) {
    const [removedItems, keptItems] = partition(logItems, isRemoved);
    await removeKeys(
      storage,
      removedItems.map(({ key }) => key),
    );
    logItems = keptItems;
  }

  const writeEntries = (entries) =>
    writeValues(
      storage,
      entries.map((entry) => [getQueueKey(entry), serializeEntry(entry)]),
    );
  const removeEntries = (entries) => removeKeys(storage, entries.map(getQueueKey));

  return {
    writeEntries,
    removeEntries,

    /** Resolves to the entries in order, and the `{ sequence }` of each unreadable one. */
    async load() {
      logItems = (await listKeys(storage, logPrefix)).map(parseLogKey);
      const items = (await listKeys(storage, queuePrefix))
        .map((key) => ({ sequence: Number(key.slice(queuePrefix.length)) }))
        .sort((first, second) => first.sequence - second.sequence);
      const entries = (await readValues(storage, items.map(getQueueKey))).map(parseEntry);
      return {
        entries: entries.filter(Boolean),
        unreadableEntries: items.filter((_, index) => !entries[index]),
        lastSequence: [...logItems, ...items].reduce(
          (last, { sequence }) => Math.max(last, sequence),
          0,
        ),
      };
    },

    /** Moves `entries` from the queue to the replay log, and drops the log's expired entries. */
    async moveToLog(entries, epoch, nowMs) {
      const pairs = entries.map(({ sequence, mutation }) => [
        `${logPrefix}${sequence}/${nowMs}/${encodeURIComponent(epoch)}`,
        serializeEntry({ sequence, mutation }),
      ]);
      await removeLogItems(({ loggedAtMs }) => nowMs - loggedAtMs > LOG_RETENTION_MS);
      await writeValues(storage, pairs);
      logItems = logItems.concat(pairs.map(([key]) => parseLogKey(key)));
      await removeEntries(entries);
    },

    /** Moves the entries that were confirmed in any epoch but `epoch` back to the queue. */
    async requeueLog(epoch) {
      const isStale = (item) => item.epoch !== epoch;
      const values = await readValues(
        storage,
        logItems.filter(isStale).map(({ key }) => key),
      );
      const entries = values
        .map(parseEntry)
        .filter(Boolean)
        .map((entry) => ({ ...entry, isResent: true }));
      await writeEntries(entries);
      return { entries, removeFromLog: () => removeLogItems(isStale) };
    },
  };
}
