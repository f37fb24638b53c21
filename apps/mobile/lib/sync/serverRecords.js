import { ENTITIES } from '../domain/limits';

/**
 * @typedef {object} Chunk The records that are stored as one value.
 * @property {string} entity
 * @property {Map<string, object>} recordsById
 * @property {string[] | null} storageKeys Null while storage lacks the chunk's current content.
 */

const MAX_CHUNK_RECORD_COUNT = 500;

/** Reports whether a chunk takes no further record. */
export function isChunkFull({ recordsById }) {
  return recordsById.size >= MAX_CHUNK_RECORD_COUNT;
}

/** Creates the phone's copy of the server's records, in chunks that fill in order of arrival. */
export function createServerRecords() {
  const tables = Object.fromEntries(
    ENTITIES.map((entity) => [entity, { chunks: [], chunksByRecordId: new Map() }]),
  );

  /** Adds a chunk of records that no other chunk holds. */
  function addChunk(entity, records, storageKeys) {
    const { chunks, chunksByRecordId } = tables[entity];
    const chunk = { entity, recordsById: new Map(), storageKeys };
    records.forEach((record) => {
      chunk.recordsById.set(record.id, record);
      chunksByRecordId.set(record.id, chunk);
    });
    chunks.push(chunk);
    return chunk;
  }

  function putRecord(entity, record) {
    const { chunks, chunksByRecordId } = tables[entity];
    let chunk = chunksByRecordId.get(record.id);
    if (!chunk) {
      chunk = chunks[chunks.length - 1];
      if (!chunk || isChunkFull(chunk)) chunk = addChunk(entity, [], null);
      chunksByRecordId.set(record.id, chunk);
    }
    chunk.recordsById.set(record.id, record);
    chunk.storageKeys = null;
  }

  function deleteRecord(entity, id) {
    const chunk = tables[entity].chunksByRecordId.get(id);
    if (!chunk) return;
    tables[entity].chunksByRecordId.delete(id);
    chunk.recordsById.delete(id);
    chunk.storageKeys = null;
  }

  return {
    addChunk,
    get: (entity, id) => tables[entity].chunksByRecordId.get(id)?.recordsById.get(id),
    list: (entity) =>
      [].concat(
        ...tables[entity].chunks.map(({ recordsById }) => Array.from(recordsById.values())),
      ),

    /** @returns {Chunk[]} */
    listChunks: () => ENTITIES.flatMap((entity) => tables[entity].chunks),

    /** Applies a pulled page. An entity that only a newer server knows is ignored. */
    applyPage({ records, deletedIds }) {
      for (const entity of ENTITIES) {
        records[entity]?.forEach((record) => putRecord(entity, record));
        deletedIds[entity]?.forEach((id) => deleteRecord(entity, id));
      }
    },
  };
}

/** Lists the `{ entity, id }` of each record that a pulled page changes or deletes. */
export function listPageReferences({ records, deletedIds }) {
  return ENTITIES.flatMap((entity) =>
    [...(records[entity] ?? []).map(({ id }) => id), ...(deletedIds[entity] ?? [])].map((id) => ({
      entity,
      id,
    })),
  );
}
