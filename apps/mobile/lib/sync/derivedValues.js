import isEqual from 'lodash/isEqual';
import { toKeyList } from './table';

/**
 * @typedef {object} Derivation
 * @property {string} entity Each of its records has at most one value.
 * @property {(record: object, records: object) => unknown} compute Returns undefined for no value.
 * @property {Record<string, (record: object, records: object) => unknown>} [dependencies] For each
 *   entity, maps a changed record, in its old and its new form, to the id or ids to recompute.
 * @property {Record<string, string[]>} [watchedFields] For an entity, the only fields whose update
 *   affects a value.
 * @property {(first: unknown, second: unknown) => number} [compare] Keeps `values` sorted.
 */

/** Past this many unread differences, the values are dropped and computed again when read. */
const MAX_DIFFERENCE_COUNT = 2000;
/** Past this many recomputed values, one sort is cheaper than as many insertions. */
const MAX_INSERTION_COUNT = 100;

function findInsertionIndex(values, value, compare) {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(values[middle], value) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Creates the cache of one derivation, which recomputes only the values that a change affects.
 * @param {Derivation} derivation
 */
export function createDerivedValues({
  entity,
  compute,
  dependencies = {},
  watchedFields,
  compare,
}) {
  const valuesById = new Map();
  const get = (id) => valuesById.get(id);
  let result = null;
  let differences = [];

  function computeValue(id, record, records) {
    const value = record && compute(record, records);
    if (value === undefined) valuesById.delete(id);
    else valuesById.set(id, value);
    return value;
  }

  function listValues() {
    const values = Array.from(valuesById.values());
    return compare ? values.sort(compare) : values;
  }

  function computeAll(records) {
    valuesById.clear();
    records.list(entity).forEach((record) => computeValue(record.id, record, records));
    return listValues();
  }

  function isWatched({ entity: changedEntity, previous, next }) {
    const fields = watchedFields?.[changedEntity];
    return (
      !fields ||
      !previous ||
      !next ||
      fields.some((field) => !isEqual(previous[field], next[field]))
    );
  }

  function listDirtyIds(records) {
    const ids = new Set();
    for (const difference of differences) {
      if (difference.entity === entity) ids.add(difference.id);
      for (const record of [difference.previous, difference.next].filter(Boolean)) {
        toKeyList(dependencies[difference.entity]?.(record, records)).forEach((id) => ids.add(id));
      }
    }
    return [...ids];
  }

  function computeDirty(ids, records) {
    if (!compare || ids.length > MAX_INSERTION_COUNT) {
      ids.forEach((id) => computeValue(id, records.get(entity, id), records));
      return listValues();
    }
    const values = result.values.slice();
    for (const id of ids) {
      if (valuesById.has(id)) values.splice(values.indexOf(get(id)), 1);
      const value = computeValue(id, records.get(entity, id), records);
      if (value !== undefined) values.splice(findInsertionIndex(values, value, compare), 0, value);
    }
    return values;
  }

  return {
    /** Notes the changed records of one entity. */
    invalidate(changedEntity, entityDifferences) {
      if (!result || (changedEntity !== entity && !dependencies[changedEntity])) return;
      differences = differences.concat(entityDifferences.filter(isWatched));
      if (differences.length > MAX_DIFFERENCE_COUNT) result = null;
    },

    read(records) {
      if (!result) {
        result = { get, values: computeAll(records) };
      } else if (differences.length > 0) {
        const dirtyIds = listDirtyIds(records);
        if (dirtyIds.length > 0) result = { get, values: computeDirty(dirtyIds, records) };
      }
      differences = [];
      return result;
    },
  };
}
