const NO_RECORDS = Object.freeze([]);

/** Past this many changed records, rebuilding an index is cheaper than updating it. */
const MAX_INCREMENTAL_CHANGE_COUNT = 200;

/** Converts nothing, one key or an array of keys to an array. */
export function toKeyList(keys) {
  if (Array.isArray(keys)) return keys;
  return keys === null || keys === undefined ? NO_RECORDS : [keys];
}

function readKeys(record, indexKey) {
  return typeof indexKey === 'function' ? indexKey(record) : record[indexKey];
}

function addToBucket(buckets, key, record) {
  const bucket = buckets.get(key);
  if (bucket) bucket.push(record);
  else buckets.set(key, [record]);
}

function buildIndex(records, indexKey) {
  const buckets = new Map();
  records.forEach((record) => {
    const keys = readKeys(record, indexKey);
    // Nearly every key is one string, and wrapping 60,000 of them in arrays delays the start.
    if (typeof keys === 'string') addToBucket(buckets, keys, record);
    else toKeyList(keys).forEach((key) => addToBucket(buckets, key, record));
  });
  return buckets;
}

/** Replaces each affected bucket with a copy, so that the other buckets keep their identity. */
function updateIndex(buckets, indexKey, { previous, next }) {
  const previousKeys = previous ? toKeyList(readKeys(previous, indexKey)) : NO_RECORDS;
  const nextKeys = next ? toKeyList(readKeys(next, indexKey)) : NO_RECORDS;
  for (const key of new Set([...previousKeys, ...nextKeys])) {
    const bucket = buckets.get(key)?.slice() ?? [];
    if (!previousKeys.includes(key)) bucket.push(next);
    else if (nextKeys.includes(key)) bucket[bucket.indexOf(previous)] = next;
    else bucket.splice(bucket.indexOf(previous), 1);
    buckets.set(key, bucket);
  }
}

/** Creates the in-memory table of one entity. An index is built when it is first read. */
export function createTable(initialRecords) {
  const recordsById = new Map();
  initialRecords.forEach((record) => recordsById.set(record.id, record));
  const indexes = new Map();
  let allRecords = initialRecords;

  function list() {
    allRecords ??= Array.from(recordsById.values());
    return allRecords;
  }

  return {
    list,
    get: (id) => recordsById.get(id),

    listBy(indexKey, value) {
      let buckets = indexes.get(indexKey);
      if (!buckets) {
        buckets = buildIndex(list(), indexKey);
        indexes.set(indexKey, buckets);
      }
      return buckets.get(value) ?? NO_RECORDS;
    },

    /** @param {{ id: string, previous?: object, next?: object }[]} differences */
    write(differences) {
      allRecords = null;
      if (differences.length > MAX_INCREMENTAL_CHANGE_COUNT) indexes.clear();
      for (const difference of differences) {
        if (difference.next) recordsById.set(difference.id, difference.next);
        else recordsById.delete(difference.id);
        indexes.forEach((buckets, indexKey) => updateIndex(buckets, indexKey, difference));
      }
    },
  };
}
