import { countDaysBetween } from '../../lib/domain/dates';

/** The tone of each group of `createDueClassifier`. */
export const DUE_TONES = { overdue: 'danger', soon: 'warning', later: 'primary' };

/**
 * Formats a due date as "5 days overdue" or "Due today".
 * @param {Function} t
 * @param {string} dueOn
 * @param {string} today
 * @returns {string | null} Null for a date after `today`.
 */
export function formatUrgency(t, dueOn, today) {
  if (dueOn > today) return null;
  return dueOn === today
    ? t('payments.dueToday')
    : t('payments.overdue', { count: countDaysBetween(dueOn, today) });
}
