import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import isUndefined from 'lodash/isUndefined';

/** @typedef {import('../api/schema').components['schemas']['Change']} Change */

/** The fields of each entity that travel, and win against another edit, together. */
export const FIELD_GROUPS = {
  booking: ['venueId', 'date', 'slotIds'],
  roomAssignment: ['roomId', 'checkIn', 'checkOut'],
  cateringOrder: ['plates', 'vegPlates'],
};

/** @returns {Change} */
export function buildCreate(entity, id, fields) {
  return { entity, id, operation: 'create', fields: omitBy(fields, isUndefined) };
}

/**
 * Builds an update of the `values` that differ from `record`, completed to whole field groups.
 * @returns {Change | null} Null when nothing differs.
 */
export function buildUpdate(entity, record, values) {
  const fields = omitBy(
    values,
    (value, field) => value === undefined || isEqual(value, record[field] ?? null),
  );
  const group = FIELD_GROUPS[entity] ?? [];
  if (group.some((field) => field in fields)) {
    for (const field of group) fields[field] ??= record[field];
  }
  return Object.keys(fields).length > 0
    ? { entity, id: record.id, operation: 'update', fields }
    : null;
}

/** @returns {Change} */
export function buildDelete(entity, id) {
  return { entity, id, operation: 'delete' };
}

/** Returns a string that identifies the record of a change among all entities. */
export function getRecordKey({ entity, id }) {
  return `${entity}/${id}`;
}

/** Folds `laterChanges` into `changes`, which leaves at most one change for each record. */
export function mergeChanges(changes, laterChanges) {
  const changesByKey = new Map();
  for (const change of [...changes, ...laterChanges].filter(Boolean)) {
    const key = getRecordKey(change);
    const earlierChange = changesByKey.get(key);
    if (earlierChange?.operation === 'create' && change.operation === 'delete') {
      changesByKey.delete(key);
    } else if (earlierChange?.fields && change.fields) {
      changesByKey.set(key, {
        ...earlierChange,
        fields: { ...earlierChange.fields, ...change.fields },
      });
    } else {
      changesByKey.set(key, change);
    }
  }
  return [...changesByKey.values()];
}

function hasId(value, ids) {
  if (typeof value === 'string') return ids.has(value);
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).some((item) => hasId(item, ids))
  );
}

/**
 * Reports whether a change writes, or refers in any field to, a record in `ids`.
 * @param {Change} change
 * @param {Set<string>} ids
 */
export function isReferringTo(change, ids) {
  return ids.has(change.id) || hasId(change.fields, ids);
}
