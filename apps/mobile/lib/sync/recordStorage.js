// A changed chunk is written under a new key. Writing the manifest, which names the current keys
// and holds the cursor, then commits them all at once, so a kill at any point loses nothing.
import chunkArray from 'lodash/chunk';
import { createServerRecords, isChunkFull } from './serverRecords';
import {
  MAX_VALUE_LENGTH,
  getKeyPrefix,
  listKeys,
  readValues,
  removeKeys,
  runRead,
  writeValues,
} from './storage';

/**
 * @typedef {object} Checkpoint Where the stored records stand in the server's change stream.
 * @property {string} cursor
 * @property {string} epoch
 * @property {number} accountVersion
 * @property {number} clockOffsetMs The server's time less the phone's.
 */

/** Records that were stored under another version are pulled again. */
const RECORDS_FORMAT_VERSION = 1;

/** Bounds the text that is in memory, and crosses to native code, at once. */
const CHUNKS_PER_BATCH = 16;

const listStorageKeys = (chunks) => chunks.flatMap(({ storageKeys }) => storageKeys ?? []);

/** Returns `records` as one or more JSON arrays, each within the size limit of a value. */
function serializeRecords(records) {
  if (records.length === 0) return [];
  const text = JSON.stringify(records);
  if (text.length <= MAX_VALUE_LENGTH || records.length === 1) return [text];
  return chunkArray(records, Math.ceil(records.length / 2)).flatMap(serializeRecords);
}

/** Creates the persistence of one user's records of one account. */
export function createRecordStorage({ storage, createId }, session) {
  const prefix = getKeyPrefix('records', session);
  const manifestKey = `${prefix}manifest`;
  /** Every chunk key that storage may hold, including those that an interrupted save left. */
  let writtenKeys = [];
  /** The chunk keys that the stored manifest names. */
  let committedKeys = [];

  async function readChunks(storedChunks) {
    const serverRecords = createServerRecords();
    for (const batch of chunkArray(storedChunks, CHUNKS_PER_BATCH)) {
      const keys = batch.map(({ name }) => prefix + name);
      const values = await readValues(storage, keys);
      batch.forEach(({ entity }, index) => {
        if (values[index] === null) throw new Error(`chunk ${keys[index]} is missing`);
        serverRecords.addChunk(entity, JSON.parse(values[index]), [keys[index]]);
      });
    }
    return serverRecords;
  }

  async function writeChunks(chunks) {
    const pairsByChunk = chunks.map(({ recordsById }) =>
      serializeRecords(Array.from(recordsById.values())).map((text) => [prefix + createId(), text]),
    );
    const pairs = pairsByChunk.flat();
    writtenKeys.push(...pairs.map(([key]) => key));
    await writeValues(storage, pairs);
    chunks.forEach((chunk, index) => {
      chunk.storageKeys = pairsByChunk[index].map(([key]) => key);
    });
  }

  async function removeUnusedKeys(chunks) {
    const usedKeys = new Set([...committedKeys, ...listStorageKeys(chunks)]);
    await removeKeys(
      storage,
      writtenKeys.filter((key) => !usedKeys.has(key)),
    );
    writtenKeys = [...usedKeys];
  }

  async function writeChangedChunks(chunks, isSelected) {
    // What failed saves left behind would otherwise take the space that the queue needs.
    await removeUnusedKeys(chunks);
    const changedChunks = chunks.filter((chunk) => !chunk.storageKeys && isSelected(chunk));
    for (const batch of chunkArray(changedChunks, CHUNKS_PER_BATCH)) await writeChunks(batch);
  }

  return {
    /**
     * Resolves to null when nothing is stored in this format, and rejects when it is unreadable.
     * @returns {Promise<{ serverRecords: object, checkpoint: Checkpoint } | null>}
     */
    load: () =>
      runRead(async () => {
        writtenKeys = (await listKeys(storage, prefix)).filter((key) => key !== manifestKey);
        const manifest = JSON.parse(await storage.getItem(manifestKey));
        if (manifest?.formatVersion !== RECORDS_FORMAT_VERSION) return null;
        const serverRecords = await readChunks(manifest.chunks);
        committedKeys = listStorageKeys(serverRecords.listChunks());
        return { serverRecords, checkpoint: manifest.checkpoint };
      }),

    /** Writes the full chunks of records that are still arriving, and commits nothing. */
    stage: (serverRecords) => writeChangedChunks(serverRecords.listChunks(), isChunkFull),

    /** Stores `serverRecords`, which must not change meanwhile, and then `checkpoint`. */
    async save(serverRecords, checkpoint) {
      const chunks = serverRecords.listChunks();
      await writeChangedChunks(chunks, () => true);

      const storedChunks = chunks.flatMap(({ entity, storageKeys }) =>
        storageKeys.map((key) => ({ entity, name: key.slice(prefix.length) })),
      );
      const manifest = { formatVersion: RECORDS_FORMAT_VERSION, checkpoint, chunks: storedChunks };
      await writeValues(storage, [[manifestKey, JSON.stringify(manifest)]]);
      committedKeys = listStorageKeys(chunks);
      await removeUnusedKeys(chunks);
    },
  };
}
