import {
  compareByFollowUp,
  compareByLastUpdate,
  ENQUIRY_STAGES,
  isEnquiryOpen,
  OPEN_STAGES,
} from '../lib/domain/enquiries';
import { expandComponents } from '../lib/domain/packages';
import { buildDelete } from '../lib/sync/changes';

// Both lists are kept sorted as records change, so a screen only filters them.
const OPEN_ENQUIRIES = {
  entity: 'enquiry',
  compute: (enquiry) => (isEnquiryOpen(enquiry) ? enquiry : undefined),
  dependencies: {},
  compare: compareByFollowUp,
};
const CLOSED_ENQUIRIES = {
  entity: 'enquiry',
  compute: (enquiry) => (isEnquiryOpen(enquiry) ? undefined : enquiry),
  dependencies: {},
  compare: compareByLastUpdate,
};

const getVenueStageKey = ({ venueId, stage }) => `${venueId}:${stage}`;

/**
 * Lists enquiries: open ones by follow-up date, overdue first; closed ones by last change.
 * @param {object} records
 * @param {{ venueIds: string[], stage: string }} filter `stage` is a stage or `open`.
 */
export function selectEnquiries(records, { venueIds, stage }) {
  const isClosedStage = stage !== 'open' && !OPEN_STAGES.includes(stage);
  const { values } = records.derive(isClosedStage ? CLOSED_ENQUIRIES : OPEN_ENQUIRIES);
  return values.filter(
    (enquiry) =>
      (stage === 'open' || enquiry.stage === stage) && venueIds.includes(enquiry.venueId),
  );
}

/** Counts the enquiries of each stage, and the open ones under the key `open`. */
export function selectStageCounts(records, venueIds) {
  const counts = { open: 0 };
  for (const stage of ENQUIRY_STAGES) {
    counts[stage] = 0;
    for (const venueId of venueIds) {
      const key = getVenueStageKey({ venueId, stage });
      counts[stage] += records.listBy('enquiry', getVenueStageKey, key).length;
    }
    if (OPEN_STAGES.includes(stage)) counts.open += counts[stage];
  }
  return counts;
}

/** Counts the enquiries that are neither won nor lost. */
export function selectOpenEnquiryCount(records, venueIds) {
  return selectStageCounts(records, venueIds).open;
}

/** Lists the open enquiries whose follow-up is due today or overdue, earliest first. */
export function selectDueFollowUps(records, venueIds, today) {
  return selectEnquiries(records, { venueIds, stage: 'open' }).filter(
    ({ followUpOn }) => followUpOn && followUpOn <= today,
  );
}

/** Lists a venue's open enquiries for an event on `date`. */
export function selectOpenEnquiriesOnDate(records, venueId, date) {
  return records
    .listBy('enquiry', 'eventDate', date)
    .filter((enquiry) => enquiry.venueId === venueId && isEnquiryOpen(enquiry))
    .sort(compareByFollowUp);
}

/** Returns an enquiry's quotation, if it has one. */
export function selectQuotation(records, enquiryId) {
  return records.listBy('quotation', 'enquiryId', enquiryId)[0];
}

/** Returns the values with which Convert prefills the booking form, the quotation's included. */
export function selectConversionDraft(records, enquiryId) {
  const { customerId, venueId, eventDate, eventType, guests, note } = records.get(
    'enquiry',
    enquiryId,
  );
  const quotation = selectQuotation(records, enquiryId);
  const isOffered = (entity, id) => {
    const record = records.get(entity, id);
    return record?.venueId === venueId && !record.archived;
  };
  return {
    customerId,
    venueId,
    date: eventDate ?? null,
    eventType,
    guests: guests ?? null,
    note,
    slotIds: quotation?.slotIds.filter((slotId) => isOffered('slot', slotId)) ?? [],
    packageId: isOffered('package', quotation?.packageId) ? quotation.packageId : null,
    discountPaise: quotation?.discountPaise ?? 0,
    items: expandComponents(quotation?.items ?? [], {
      guests,
      venue: records.get('venue', venueId),
    }),
  };
}

/** Returns the booking of an enquiry's conversion that the server rejected, if `queue` has one. */
export function selectRejectedBookingId(queue, enquiryId) {
  return queue
    .filter(({ rejection }) => rejection)
    .flatMap(({ mutation }) => mutation.changes)
    .find(({ id, fields }) => id === enquiryId && fields?.bookingId)?.fields.bookingId;
}

/** Builds the deletion of an enquiry and of its quotation. */
export function buildEnquiryRemoval(records, enquiryId) {
  const quotation = selectQuotation(records, enquiryId);
  return [quotation && buildDelete('quotation', quotation.id), buildDelete('enquiry', enquiryId)];
}
