import { getDefaults, getSchema } from '../domain/limits';
import { isRejected } from '../domain/syncState';
import { findRejectedChange, getRejectedState, isHoldRelease, isResolvable } from './rejections';

/** @typedef {import('./mutationQueue').QueueEntry} QueueEntry */

const CREATION_ORDER_STEPS_PER_MS = 1000;

/** Returns a new record as the server will store it, less what only the server knows. */
function buildNewRecord(change, changeIndex, { updatedAt }) {
  const { properties } = getSchema(change.entity);
  const record = { ...getDefaults(change.entity), id: change.id };
  if (properties.createdAt) record.createdAt = updatedAt;
  if (properties.creationOrder) {
    record.creationOrder = Date.parse(updatedAt) * CREATION_ORDER_STEPS_PER_MS + changeIndex;
  }
  return record;
}

/** Returns `record` (undefined if there is none) after a change, as the server applies it. */
export function applyChange(record, change, changeIndex, mutation) {
  if (change.operation === 'delete' || (change.operation === 'update' && !record)) return undefined;
  const { isHoldRelease: _, ...fields } = change.fields;
  return {
    ...(record ?? buildNewRecord(change, changeIndex, mutation)),
    ...fields,
    updatedAt: mutation.updatedAt,
  };
}

/**
 * A rejected mutation still shows what it creates, and the slot or room that it asked for. Its
 * other edits do not show: a hold that it failed to release, for one, still takes its slot.
 */
function replayRejectedChange(record, change, changeIndex, entry) {
  const { mutation, rejection } = entry;
  const isRejectedChange = change === findRejectedChange(entry);
  const isCreate = change.operation === 'create';
  const isShown = isCreate || (isRejectedChange && isResolvable(entry) && !isHoldRelease(change));
  const next = isShown ? applyChange(record, change, changeIndex, mutation) : record;
  if (!next) return next;

  const syncState = getRejectedState(rejection);
  const isMarked =
    isRejectedChange || (isCreate && (syncState === 'failed' || change.entity === 'booking'));
  if (isMarked) return { ...next, syncState, rejection };
  return isCreate ? { ...next, syncState: 'pending' } : next;
}

/**
 * Returns `record` as the phone shows it after one change of a queued mutation.
 * @param {object | undefined} record
 * @param {number} changeIndex
 * @param {QueueEntry} entry
 */
export function replayChange(record, changeIndex, entry) {
  const change = entry.mutation.changes[changeIndex];
  if (entry.rejection) return replayRejectedChange(record, change, changeIndex, entry);
  const next = applyChange(record, change, changeIndex, entry.mutation);
  if (next && !isRejected(next)) next.syncState = 'pending';
  return next;
}
