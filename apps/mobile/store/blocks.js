import isEqual from 'lodash/isEqual';

import { isTakingSlots } from '../lib/domain/availability';
import { addDays } from '../lib/domain/dates';
import { buildCreate } from '../lib/sync/changes';

/** Builds one block for each of `dates`. */
export function buildBlockChanges({ venueId, slotIds, reason }, dates, createId) {
  return dates.map((date) =>
    buildCreate('booking', createId(), {
      venueId,
      date,
      slotIds,
      eventType: reason,
      guests: 1,
      status: 'confirmed',
      isBlock: true,
    }),
  );
}

function selectMatchingBlock(records, { eventType, slotIds }, date) {
  return records
    .listBy('booking', 'date', date)
    .find(
      (other) =>
        other.isBlock &&
        isTakingSlots(other) &&
        other.eventType === eventType &&
        isEqual(other.slotIds, slotIds),
    );
}

function selectAdjacentBlocks(records, block, dayStep) {
  const next = selectMatchingBlock(records, block, addDays(block.date, dayStep));
  return next ? [next, ...selectAdjacentBlocks(records, next, dayStep)] : [];
}

/** Returns `block` with the blocks on consecutive dates that have its slots and reason, in order. */
export function selectBlockSeries(records, block) {
  return [
    ...selectAdjacentBlocks(records, block, -1).reverse(),
    block,
    ...selectAdjacentBlocks(records, block, 1),
  ];
}
