// Each function returns a resolution: the changes that replace a rejected mutation, and a function
// that rewrites the changes of each of its dependants.
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { FIELD_GROUPS, getRecordKey } from './changes';
import { findRejectedChange, isHoldRelease } from './rejections';

/** @typedef {import('./changes').Change} Change */
/** @typedef {{ changes: Change[], rewriteDependant: (changes: Change[]) => Change[] }} Resolution */

/** The kind of the line item that is priced from each entity's field group. */
const PRICED_ITEM_KINDS = { booking: 'hall', roomAssignment: 'room' };

/** Removes the fields that `listFields` names from each update, and drops the emptied updates. */
function omitUpdatedFields(changes, listFields) {
  return changes
    .map((change) =>
      change.operation === 'update'
        ? { ...change, fields: omit(change.fields, listFields(change)) }
        : change,
    )
    .filter((change) => change.operation !== 'update' || !isEmpty(change.fields));
}

/** Returns a field of a change's record: from the change if it sets it, else from the view. */
function readField(records, change, field) {
  const { entity, id, fields } = change;
  return (
    fields?.[field] ?? (records.get(entity, id) ?? records.getServerRecord(entity, id))?.[field]
  );
}

/**
 * Replaces the mutation with `changes`. Its dependants were saved before this decision, so they
 * lose the rejected field group and every other field that the decision changes.
 * @param {import('./mutationQueue').QueueEntry} entry
 * @param {Change[]} changes
 * @param {Change[]} [dependantUpdates] Their fields override those that the dependants write to the
 *   same records, so that the server never checks the superseded values.
 * @returns {Resolution}
 */
export function buildReplacement(entry, changes, dependantUpdates = []) {
  const rejectedChange = findRejectedChange(entry);
  const findFields = (list, change) =>
    list.find((other) => getRecordKey(other) === getRecordKey(change))?.fields ?? {};

  function listDecidedFields(change) {
    const previousFields = findFields(entry.mutation.changes, change);
    const changedFields = Object.entries(findFields(changes, change))
      .filter(([field, value]) => !isEqual(value, previousFields[field]))
      .map(([field]) => field);
    const group = FIELD_GROUPS[change.entity] ?? [];
    const isGroupDecided =
      change.id === rejectedChange.id || changedFields.some((field) => group.includes(field));
    return isGroupDecided ? [...changedFields, ...group] : changedFields;
  }

  const overrideFields = (change) =>
    change.fields
      ? { ...change, fields: { ...change.fields, ...findFields(dependantUpdates, change) } }
      : change;

  return {
    changes,
    rewriteDependant: (laterChanges) =>
      omitUpdatedFields(laterChanges, listDecidedFields).map(overrideFields),
  };
}

/**
 * Sends a rejected new booking as cancelled, so that an advance becomes a refund due. Its rooms,
 * hold release and enquiry stage are dropped.
 * @param {import('./mutationQueue').QueueEntry} entry
 * @param {object} records
 * @param {import('./mutationQueue').QueueEntry[]} entries
 * @param {string[]} [childIds] The child bookings, created by dependants, to cancel with it.
 * @returns {Resolution}
 */
export function buildCancellation(entry, records, entries, childIds = []) {
  const booking = findRejectedChange(entry);
  const cancelledIds = [booking.id, ...childIds];
  const assignmentIds = new Set(
    entries
      .flatMap(({ mutation }) => mutation.changes)
      .filter(
        ({ entity, fields }) =>
          entity === 'roomAssignment' && cancelledIds.includes(fields?.bookingId),
      )
      .map(({ id }) => id),
  );
  const isDropped = (change) =>
    assignmentIds.has(change.id) ||
    assignmentIds.has(readField(records, change, 'sourceId')) ||
    (change.entity === 'enquiry' && change.fields?.bookingId === booking.id);

  const isCancelled = ({ id }) => cancelledIds.includes(id);

  function rewriteChanges(originalChanges) {
    const hasCancelledBooking = originalChanges.some(isCancelled);
    const keptChanges = originalChanges.filter(
      (change) => !isDropped(change) && !(hasCancelledBooking && isHoldRelease(change)),
    );
    return omitUpdatedFields(keptChanges, (change) => (isCancelled(change) ? ['status'] : [])).map(
      (change) =>
        isCancelled(change) && change.operation === 'create'
          ? { ...change, fields: { ...change.fields, status: 'cancelled' } }
          : change,
    );
  }

  const changes = rewriteChanges(entry.mutation.changes);
  const { rewriteDependant } = buildReplacement(entry, changes);
  return {
    changes,
    rewriteDependant: (laterChanges) => rewriteDependant(rewriteChanges(laterChanges)),
  };
}

/**
 * Leaves the records of a rejected move in their slots and rooms, at their prices, and keeps the
 * mutation's other edits.
 * @returns {Resolution}
 */
export function buildMoveReversal(entry, records) {
  const listMovedFields = ({ entity }) => (entity in PRICED_ITEM_KINDS ? FIELD_GROUPS[entity] : []);
  const repricedKinds = entry.mutation.changes
    .filter(
      (change) =>
        change.operation === 'update' &&
        listMovedFields(change).some((field) => field in change.fields),
    )
    .map(({ entity }) => PRICED_ITEM_KINDS[entity]);
  const isRepriced = (change) =>
    change.entity === 'lineItem' && repricedKinds.includes(readField(records, change, 'kind'));

  const keptChanges = entry.mutation.changes.filter(
    (change) => !isHoldRelease(change) && !isRepriced(change),
  );
  // Instalments are in a move only because they follow its date.
  const listRevertedFields = (change) => [...listMovedFields(change), 'instalments'];
  return buildReplacement(entry, omitUpdatedFields(keptChanges, listRevertedFields));
}
