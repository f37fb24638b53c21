import orderBy from 'lodash/orderBy';

import { addDays } from './dates';
import { ENQUIRY_SOURCES } from './enquiries';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {{ key: string, amountPaise: number, count: number }} AmountGroup
 */

/** The direction in which each kind of payment moves money. Applying a deposit moves none. */
const CASH_DIRECTIONS = { payment: 1, deposit: 1, refund: -1, deposit_refund: -1 };

/** The age buckets of dues, by the highest number of days overdue that each holds. */
const DUE_AGE_LIMITS = { notDue: 0, upTo30: 30, upTo60: 60, upTo90: 90 };
const DUE_AGES = [...Object.keys(DUE_AGE_LIMITS), 'over90'];

function addToGroup(groups, key, amountPaise) {
  groups[key] ??= { key, amountPaise: 0, count: 0 };
  groups[key].amountPaise += amountPaise;
  groups[key].count += 1;
}

const listLargestFirst = (groups) => orderBy(Object.values(groups), 'amountPaise', 'desc');

/**
 * Adds up the money that changed hands. Voided payments and opening figures are left out.
 * @param {Schemas['Payment'][]} payments
 * @param {string} ownMemberId Takes the payments that have not synced and so have no `createdBy`.
 * @returns {{ netPaise: number, byKind: AmountGroup[], byMode: AmountGroup[],
 *   byMember: (AmountGroup & { cashPaise: number })[] }} Money paid out is negative.
 */
export function summarizeCollections(payments, ownMemberId) {
  const [byKind, byMode, byMember, cashByMember] = [{}, {}, {}, {}];
  let netPaise = 0;
  for (const payment of payments) {
    const direction = CASH_DIRECTIONS[payment.kind];
    if (!direction || payment.voidedAt || payment.isOpening) continue;
    const amountPaise = direction * payment.amountPaise;
    const memberId = payment.createdBy ?? ownMemberId;
    netPaise += amountPaise;
    addToGroup(byKind, payment.kind, amountPaise);
    addToGroup(byMode, payment.mode, amountPaise);
    addToGroup(byMember, memberId, amountPaise);
    if (payment.mode === 'cash') addToGroup(cashByMember, memberId, amountPaise);
  }
  return {
    netPaise,
    byKind: listLargestFirst(byKind),
    byMode: listLargestFirst(byMode),
    byMember: listLargestFirst(byMember).map((group) => ({
      ...group,
      cashPaise: cashByMember[group.key]?.amountPaise ?? 0,
    })),
  };
}

/**
 * @param {{ dueOn: string, amountPaise: number }[]} dues
 * @param {string} today
 * @returns {AmountGroup[]} One group for each of `DUE_AGES`, in that order.
 */
export function summarizeDuesByAge(dues, today) {
  const earliestDates = Object.values(DUE_AGE_LIMITS).map((dayCount) => addDays(today, -dayCount));
  const groups = DUE_AGES.map((key) => ({ key, amountPaise: 0, count: 0 }));
  for (const { dueOn, amountPaise } of dues) {
    let index = 0;
    while (index < earliestDates.length && dueOn < earliestDates[index]) index += 1;
    groups[index].amountPaise += amountPaise;
    groups[index].count += 1;
  }
  return groups;
}

/**
 * @param {Schemas['Enquiry'][]} enquiries
 * @returns {{ count: number, wonCount: number, lostCount: number,
 *   bySource: { source: string, count: number, wonCount: number }[],
 *   lostReasons: { reason: string, count: number }[] }} Reasons are listed commonest first.
 */
export function summarizeConversion(enquiries) {
  const bySource = ENQUIRY_SOURCES.map((source) => ({ source, count: 0, wonCount: 0 }));
  const reasons = new Map();
  const totals = { count: enquiries.length, wonCount: 0, lostCount: 0 };
  for (const { source, stage, lostReason } of enquiries) {
    const group = bySource[ENQUIRY_SOURCES.indexOf(source)];
    group.count += 1;
    if (stage === 'won') {
      group.wonCount += 1;
      totals.wonCount += 1;
    } else if (stage === 'lost') {
      const key = lostReason.toLowerCase();
      if (!reasons.has(key)) reasons.set(key, { reason: lostReason, count: 0 });
      reasons.get(key).count += 1;
      totals.lostCount += 1;
    }
  }
  return {
    ...totals,
    bySource: bySource.filter(({ count }) => count > 0),
    lostReasons: orderBy([...reasons.values()], 'count', 'desc'),
  };
}

/**
 * @param {number} part
 * @param {number} whole
 * @returns {number} A whole percentage; 0 when `whole` is 0.
 */
export function calculatePercent(part, whole) {
  return whole > 0 ? Math.round((part * 100) / whole) : 0;
}
