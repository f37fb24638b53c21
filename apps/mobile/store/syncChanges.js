import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { isConnectionError } from '../lib/api/errors';
import {
  findRejectedChange,
  getRejectedState,
  isHoldRelease,
  isResolvable,
  listDependants,
  listDiscardedEntries,
} from '../lib/sync/rejections';
import { listUnappliedEntries, selectRejectedCount } from './queue';

/** A mutation is named after its first change of the earliest entity in this list. */
const SUBJECT_ENTITIES = [
  'booking',
  'payment',
  'roomAssignment',
  'cateringOrder',
  'quotation',
  'enquiry',
  'lineItem',
  'venue',
];

/** Reports whether the phone has no network or cannot reach the server. */
export function selectIsOffline({ sync }) {
  return !sync.isOnline || isConnectionError(sync.error);
}

/** Counts the mutations that only the user can move on: the rejected and the unreadable. */
export function selectAttentionCount(state) {
  return selectRejectedCount(state) + state.sync.unreadableCount;
}

function findSubjectChange(entry) {
  if (entry.rejection) return findRejectedChange(entry);
  const { changes } = entry.mutation;
  const findChange = (entity) =>
    changes.find((change) => change.entity === entity && !isHoldRelease(change));
  return SUBJECT_ENTITIES.map(findChange).find(Boolean) ?? changes[0];
}

/** Adds up the amounts of the payments, of any kind, that `entries` create. */
function sumPaymentPaise(entries) {
  const changes = entries.flatMap(({ mutation }) => mutation.changes);
  return sumBy(changes, ({ entity, fields }) => (entity === 'payment' && fields?.amountPaise) || 0);
}

/**
 * Lists the unapplied mutations, rejected ones first.
 * @param {import('../lib/sync/mutationQueue').QueueEntry[]} queue
 */
export function listSyncChanges(queue) {
  const blockedEntries = new Set(listDependants(queue, ({ rejection }) => rejection));
  const getWaitingState = (entry) => (blockedEntries.has(entry) ? 'blocked' : 'waiting');
  return partition(listUnappliedEntries(queue), 'rejection')
    .flat()
    .map((entry) => ({
      id: entry.mutation.id,
      savedAt: entry.mutation.updatedAt,
      change: findSubjectChange(entry),
      state: entry.rejection ? getRejectedState(entry.rejection) : getWaitingState(entry),
      rejection: entry.rejection,
      isResolvable: isResolvable(entry),
      paymentPaise: sumPaymentPaise([entry]),
    }));
}

/** Returns a change's record, with the booking and customer that it belongs to. */
export function selectChangeSubject(records, { entity, id, fields }) {
  const record = records.get(entity, id) ?? { ...records.getServerRecord(entity, id), ...fields };
  const booking = entity === 'booking' ? record : records.get('booking', record.bookingId);
  const owner = booking ?? records.get('enquiry', record.enquiryId) ?? record;
  return { record, booking, customer: records.get('customer', owner.customerId) };
}

/** Returns what would be lost with a rejected mutation. */
export function summarizeDiscard(queue, mutationId) {
  const entries = listDiscardedEntries(
    queue,
    queue.find(({ mutation }) => mutation.id === mutationId),
  );
  return { dependantCount: entries.length - 1, paymentPaise: sumPaymentPaise(entries) };
}
