import { applySuggestedLines } from '../lib/domain/suggestedLines';
import { buildUpdate, mergeChanges } from '../lib/sync/changes';
import { isHoldRelease } from '../lib/sync/rejections';
import { buildHoldReleaseChanges, buildLineItemChanges } from './bookingChanges';
import { selectExistingDraft, selectSuggestedLines } from './bookingDraft';

/** Returns the draft of a rejected `booking` at another placement, with its hall lines repriced. */
export function selectResolvedDraft(records, booking, placement) {
  const draft = selectExistingDraft(records, booking);
  const items = applySuggestedLines(
    draft.items,
    selectSuggestedLines(records, draft, booking),
    selectSuggestedLines(records, { ...draft, ...placement }, booking),
  );
  return { ...draft, ...placement, items };
}

/**
 * Builds the changes that replace a rejected mutation, with its booking at another placement.
 * @param {object} records
 * @param {object} entry The rejected queue entry.
 * @param {{ booking: object, placement: object, releasedHolds: object[], createId: () => string }} decision
 */
export function buildResolutionChanges(records, { mutation, rejection }, decision) {
  const { booking, placement, releasedHolds, createId } = decision;
  const isEnquiryTaken = rejection.code === 'enquiry_converted';
  const keptChanges = mutation.changes.filter(
    (change) => !isHoldRelease(change) && !(isEnquiryTaken && change.entity === 'enquiry'),
  );
  const isHoldPastEvent = booking.holdUntil && booking.holdUntil > placement.date;
  const savedLines = selectExistingDraft(records, booking).items;
  const { items } = selectResolvedDraft(records, booking, placement);
  return mergeChanges(
    [...buildHoldReleaseChanges(releasedHolds), ...keptChanges],
    [
      buildUpdate('booking', booking, {
        ...placement,
        holdUntil: isHoldPastEvent ? placement.date : undefined,
        packageId: placement.venueId === booking.venueId ? undefined : null,
      }),
      ...buildLineItemChanges(booking.id, savedLines, items, createId),
    ],
  );
}
