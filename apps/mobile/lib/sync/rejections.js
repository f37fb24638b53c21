import { isReferringTo } from './changes';

/** @typedef {import('./mutationQueue').QueueEntry} QueueEntry */

const CONFLICT_STATUS = 409;
const ROOM_CONFLICT_CODES = ['room_conflict'];
const BOOKING_CONFLICT_CODES = [
  'slot_conflict',
  'slot_archived',
  'hold_not_expired',
  'enquiry_converted',
];

/** Returns the `syncState` of a record whose change got `rejection`. */
export function getRejectedState(rejection) {
  return rejection.status === CONFLICT_STATUS ? 'conflict' : 'failed';
}

/** Reports whether a change cancels an expired hold to free its slot. */
export function isHoldRelease(change) {
  return change.fields?.isHoldRelease === true;
}

function getConflictEntity({ code }) {
  if (BOOKING_CONFLICT_CODES.includes(code)) return 'booking';
  return ROOM_CONFLICT_CODES.includes(code) ? 'roomAssignment' : undefined;
}

function findConflictChange({ mutation, rejection }) {
  const changes = mutation.changes.filter(
    (change) =>
      change.entity === getConflictEntity(rejection) && change.fields && !isHoldRelease(change),
  );
  return changes.find(({ id }) => id === rejection.recordId) ?? changes[0];
}

/**
 * Returns the change that the user must see as rejected. When a hold release or an enquiry is
 * refused, that is the booking which needed it.
 * @param {QueueEntry} entry An entry with a `rejection`.
 */
export function findRejectedChange(entry) {
  const { changes } = entry.mutation;
  return (
    findConflictChange(entry) ??
    changes.find(({ id }) => id === entry.rejection.recordId) ??
    changes[0]
  );
}

/** Reports whether choosing another slot or room can resolve the entry's rejection. */
export function isResolvable(entry) {
  return Boolean(entry.rejection && findConflictChange(entry));
}

/** Field groups travel whole, so two changes of one group share a field key. */
function listFieldKeys({ entity, id, fields = {} }) {
  return Object.keys(fields).map((field) => `${entity}/${id}/${field}`);
}

/**
 * Lists the entries that depend, directly or through another, on an earlier one that `isRoot`
 * selects: they refer to a record that it creates or, with `includesFields`, write its fields.
 * @param {QueueEntry[]} entries
 * @param {(entry: QueueEntry) => unknown} isRoot
 */
export function listDependants(entries, isRoot, { includesFields = true } = {}) {
  const createdIds = new Set();
  const fieldKeys = new Set();
  const isDependantChange = (change) =>
    isReferringTo(change, createdIds) || listFieldKeys(change).some((key) => fieldKeys.has(key));

  return entries.filter((entry) => {
    const { changes } = entry.mutation;
    const isDependant =
      createdIds.size + fieldKeys.size > 0 &&
      entry.appliedVersion === undefined &&
      changes.some(isDependantChange);
    if (!isDependant && !isRoot(entry)) return false;
    for (const change of changes) {
      if (change.operation === 'create') createdIds.add(change.id);
      else if (includesFields) listFieldKeys(change).forEach((key) => fieldKeys.add(key));
    }
    return isDependant;
  });
}

/** Lists `entry` and the entries that could never apply without it. */
export function listDiscardedEntries(entries, entry) {
  return [entry, ...listDependants(entries, (other) => other === entry, { includesFields: false })];
}
