// The WhatsApp texts, in the app's language. Each function takes i18next's `t`.
import { formatEventType } from '../../lib/domain/bookings';
import { formatDate } from '../../lib/domain/dateFormat';
import { calculateDuePaise, findNextDueDate } from '../../lib/domain/instalments';
import { formatRupees } from '../../lib/domain/money';

const withAmount = (paise) => ({ amount: formatRupees(paise) });

function composeMessage(t, { customer, venue }, paragraphs) {
  return [[t('sharing.greeting', { name: customer.name })], ...paragraphs, [venue.name]]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function formatFunction(t, { eventType, date, slots = [] }) {
  const slotLabels = slots.map(({ label }) => label).join(', ');
  return [formatEventType(t, eventType), formatDate(t, date), slotLabels]
    .filter(Boolean)
    .join(' · ');
}

function listBalanceLines(t, { bill, balance }) {
  const { totalPaise, creditedPaise, paidPaise, balancePaise } = balance;
  const { upiId } = bill.venue;
  return [
    t('sharing.total', withAmount(totalPaise - creditedPaise)),
    t('sharing.paid', withAmount(paidPaise)),
    balancePaise < 0
      ? t('sharing.refundDue', withAmount(-balancePaise))
      : t('sharing.balance', withAmount(balancePaise)),
    balancePaise > 0 && upiId && t('sharing.upi', { upiId }),
  ];
}

/** Describes a booking with the status of `confirmation`, which comes from `selectConfirmation`. */
export function buildConfirmationMessage(t, statement, { status, functions, settlement }) {
  const { bill, balance } = statement;
  const holdUntil = functions.find(
    (item) => item.status === 'tentative' && item.holdUntil,
  )?.holdUntil;
  return composeMessage(t, bill, [
    [
      t(`sharing.confirmation.${status}`, { venue: bill.venue.name }),
      status === 'tentative' &&
        holdUntil &&
        t('sharing.heldUntil', { date: formatDate(t, holdUntil) }),
    ],
    functions.map((item) => formatFunction(t, item)),
    settlement
      ? listBalanceLines(t, statement)
      : [t('sharing.total', withAmount(balance.totalPaise))],
  ]);
}

function describeRecord(t, entity, record) {
  const { number = record.receiptNo, amountPaise = record.grandTotal } = record;
  const values = { number, ...withAmount(amountPaise) };
  if (record.voidedAt || record.status === 'void') {
    return [t('sharing.void', { number: number || values.amount })];
  }
  if (entity === 'invoice') return [t('sharing.invoice', values)];
  if (entity === 'creditNote') return [t('sharing.creditNote', values)];
  return [
    t(`sharing.receipt.${record.kind}`, { ...values, date: formatDate(t, record.paidOn) }),
    number ? t('sharing.number', values) : t('payments.receipt.provisional'),
  ];
}

/** Summarises an `invoice`, `payment` or `creditNote` with the booking's current balance. */
export function buildRecordMessage(t, statement, entity, record) {
  const { bill } = statement;
  return composeMessage(t, bill, [
    [...describeRecord(t, entity, record), formatFunction(t, bill.booking)],
    listBalanceLines(t, statement),
  ]);
}

/** Asks for what is due by `today`, or else for the next instalment. */
export function buildReminderMessage(t, statement, today) {
  const { bill, schedule } = statement;
  const dueOn = findNextDueDate(schedule);
  const values = { ...withAmount(calculateDuePaise(schedule, today)), date: formatDate(t, dueOn) };
  const request =
    dueOn < today ? t('sharing.overdueReminder', values) : t('sharing.reminder', values);
  return composeMessage(t, bill, [
    [request, formatFunction(t, bill.booking)],
    listBalanceLines(t, statement),
  ]);
}
