import { formatShortDate } from '../domain/dateFormat';
import { formatRupees } from '../domain/money';
import { i18n } from './index';

/**
 * Writes a reminder in the current language.
 * @param {import('../api/schema').components['schemas']['Reminder']} reminder
 * @returns {{ title: string, body: string }}
 */
export function describeReminder({ kind, customerName, dueOn, amountPaise = 0 }) {
  const { t } = i18n;
  const values = {
    name: customerName,
    date: formatShortDate(t, dueOn),
    amount: formatRupees(amountPaise),
  };
  return { title: t(`reminders.titles.${kind}`), body: t(`reminders.bodies.${kind}`, values) };
}
