import { findPresetKey } from './presets';

/** @typedef {import('../api/schema').components['schemas']['Enquiry']} Enquiry */

export const OPEN_STAGES = ['new', 'contacted', 'site_visit', 'negotiating'];
export const ENQUIRY_STAGES = [...OPEN_STAGES, 'won', 'lost'];
export const ENQUIRY_SOURCES = ['phone', 'whatsapp', 'walkin', 'other'];

/** Any of these lets a member read enquiries. */
export const ENQUIRY_READ_PERMISSIONS = ['enquiry.write', 'reports.read'];

/** The stored `lostReason` of each preset. It is English, so that reports group across languages. */
export const LOST_REASONS = {
  price: 'Price too high',
  date: 'Date not free',
  competitor: 'Chose another venue',
  noReply: 'No reply',
  calledOff: 'Event called off',
};

const LAST_DATE = '9999-12-31';

/** Translates a preset `lostReason`, and returns free text unchanged. */
export function formatLostReason(t, lostReason) {
  const key = findPresetKey(LOST_REASONS, lostReason);
  if (key) return t(`enquiries.lostReasons.${key}`);
  return lostReason || t('enquiries.noLostReason');
}

/**
 * @param {Enquiry} enquiry
 * @returns {boolean} Whether the enquiry is neither won nor lost.
 */
export function isEnquiryOpen({ stage }) {
  return stage !== 'won' && stage !== 'lost';
}

/**
 * @param {Enquiry} enquiry
 * @param {string} today
 * @returns {'overdue' | 'today' | 'upcoming' | null} Null for a closed enquiry or no `followUpOn`.
 */
export function getFollowUpStatus(enquiry, today) {
  if (!enquiry.followUpOn || !isEnquiryOpen(enquiry)) return null;
  if (enquiry.followUpOn === today) return 'today';
  return enquiry.followUpOn < today ? 'overdue' : 'upcoming';
}

/**
 * Orders by `followUpOn`, so that overdue enquiries come first and those without a date last.
 *
 * @param {Enquiry} first
 * @param {Enquiry} second
 * @returns {number}
 */
export function compareByFollowUp(first, second) {
  const firstDate = first.followUpOn ?? LAST_DATE;
  const secondDate = second.followUpOn ?? LAST_DATE;
  if (firstDate !== secondDate) return firstDate < secondDate ? -1 : 1;
  return compareByLastUpdate(first, second);
}

/**
 * Orders the most recently changed enquiry first.
 *
 * @param {Enquiry} first
 * @param {Enquiry} second
 * @returns {number}
 */
export function compareByLastUpdate(first, second) {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

/**
 * @param {string} enquiryId
 * @param {string} bookingId The booking that the same mutation creates.
 * @returns {import('../api/schema').components['schemas']['Change']}
 */
export function buildEnquiryWonChange(enquiryId, bookingId) {
  return {
    entity: 'enquiry',
    id: enquiryId,
    operation: 'update',
    fields: { stage: 'won', bookingId },
  };
}

/**
 * @param {Enquiry} enquiry
 * @param {(permission: string) => boolean} can
 * @returns {boolean} Whether the member may turn the enquiry into a booking.
 */
export function canConvertEnquiry(enquiry, can) {
  return isEnquiryOpen(enquiry) && can('booking.write') && can('enquiry.write');
}
