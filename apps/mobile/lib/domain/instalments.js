import { addDays, countDaysBetween } from './dates';
import { multiplyAndRound, PAISE_PER_RUPEE, sumPaise } from './money';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {Schemas['Instalment'] & { outstandingPaise: number }} ScheduledInstalment
 */

const DUE_SOON_DAYS = 7;
const PERCENT_TOTAL = 100;

/** The plans that are offered besides the venue's own. */
export const STANDARD_PLANS = [
  [{ percent: 50 }, { percent: 50, daysBeforeEvent: 0 }],
  [{ percent: 25 }, { percent: 50, daysBeforeEvent: 30 }, { percent: 25, daysBeforeEvent: 0 }],
];

/**
 * Turns a venue's plan into a booking's instalments, in whole rupees and never due before `today`.
 * @param {Schemas['InstalmentStep'][]} plan
 * @param {{ totalPaise: number, eventDate: string, today: string }} booking
 * @returns {Schemas['Instalment'][]} Empty for an empty plan or a total of 0.
 */
export function buildInstalments(plan, { totalPaise, eventDate, today }) {
  if (totalPaise === 0) return [];
  const instalments = plan.map(({ percent, daysBeforeEvent }) => {
    const plannedOn = daysBeforeEvent === undefined ? today : addDays(eventDate, -daysBeforeEvent);
    const rupees = multiplyAndRound(totalPaise, percent, PERCENT_TOTAL * PAISE_PER_RUPEE);
    return { dueOn: plannedOn > today ? plannedOn : today, amountPaise: rupees * PAISE_PER_RUPEE };
  });
  instalments.sort((a, b) => countDaysBetween(b.dueOn, a.dueOn));
  return fitInstalments(instalments, totalPaise);
}

/**
 * Moves the instalments that are not yet due with a postponed event.
 * @param {Schemas['Instalment'][]} instalments
 * @param {number} dayCount Negative for an earlier date.
 * @param {string} today
 * @returns {Schemas['Instalment'][]}
 */
export function shiftInstalments(instalments, dayCount, today) {
  return instalments.map((instalment) => {
    if (instalment.dueOn <= today) return instalment;
    const movedOn = addDays(instalment.dueOn, dayCount);
    return { ...instalment, dueOn: movedOn > today ? movedOn : today };
  });
}

/**
 * Caps each instalment at what remains of `totalPaise`, and gives the last one the rest.
 * @param {Schemas['Instalment'][]} instalments
 * @param {number} totalPaise
 * @returns {Schemas['Instalment'][]}
 */
export function fitInstalments(instalments, totalPaise) {
  let remainingPaise = totalPaise;
  return instalments.map(({ dueOn, amountPaise }, index) => {
    const isLast = index === instalments.length - 1;
    const fittedPaise = isLast ? remainingPaise : Math.min(amountPaise, remainingPaise);
    remainingPaise -= fittedPaise;
    return { dueOn, amountPaise: fittedPaise };
  });
}

/**
 * Lists when a bill's total falls due, and what is unpaid of each part. Without instalments, and once
 * cancelled, the whole total is due on the date of the first function.
 * @param {import('./balance').Bill} bill
 * @param {import('./balance').Balance} balance
 * @returns {ScheduledInstalment[]}
 */
export function buildSchedule({ booking, functions }, { totalPaise, creditedPaise, paidPaise }) {
  const firstDate = (functions[0] ?? booking).date;
  const hasPlan = functions.length > 0 && booking.instalments.length > 0;
  const instalments = hasPlan ? booking.instalments : [{ dueOn: firstDate, amountPaise: 0 }];
  let unappliedPaise = paidPaise;
  return fitInstalments(instalments, totalPaise - creditedPaise).map(({ dueOn, amountPaise }) => {
    const coveredPaise = Math.min(amountPaise, unappliedPaise);
    unappliedPaise -= coveredPaise;
    return { dueOn, amountPaise, outstandingPaise: amountPaise - coveredPaise };
  });
}

/**
 * Returns the date of the first unpaid instalment.
 * @param {ScheduledInstalment[]} schedule
 * @returns {string | undefined}
 */
export function findNextDueDate(schedule) {
  return schedule.find(({ outstandingPaise }) => outstandingPaise > 0)?.dueOn;
}

/**
 * Returns what to ask for: everything due by `today`, or else by the next due date.
 * @param {ScheduledInstalment[]} schedule
 * @param {string} today
 * @returns {number}
 */
export function calculateDuePaise(schedule, today) {
  const nextDueOn = findNextDueDate(schedule);
  const dueInstalments = schedule.filter(({ dueOn }) => dueOn <= today || dueOn === nextDueOn);
  return sumPaise(dueInstalments.map(({ outstandingPaise }) => outstandingPaise));
}

/**
 * Returns a function that classifies a due date. "Soon" is today and the next seven days.
 * @param {string} today
 * @returns {(dueOn: string) => 'overdue' | 'soon' | 'later'}
 */
export function createDueClassifier(today) {
  const lastSoonDate = addDays(today, DUE_SOON_DAYS);
  return (dueOn) => {
    if (dueOn < today) return 'overdue';
    return dueOn <= lastSoonDate ? 'soon' : 'later';
  };
}
