/**
 * Returns a record's sync state. The store sets `syncState` only while the record is in the queue.
 * @returns {'synced' | 'pending' | 'conflict' | 'failed'}
 */
export function getSyncState(record) {
  return record.syncState ?? 'synced';
}

/** Reports whether the server rejected a change of `record`. */
export function isRejected(record) {
  return record.syncState === 'conflict' || record.syncState === 'failed';
}
