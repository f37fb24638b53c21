import { formatSlotLabels, joinFacts } from '../../../components/bookings/bookingText';
import { formatLineDescription } from '../../../lib/domain/lineDescriptions';
import { formatEventType } from '../../../lib/domain/bookings';
import { formatDate } from '../../../lib/domain/dateFormat';
import { formatRupees, groupDigits } from '../../../lib/domain/money';
import { calculateGrossPaise } from '../../../lib/domain/tax';
import { selectBookingSlots, selectFunctions } from '../../../store/bookings';

const ENTITY_ICONS = {
  booking: 'calendar-edit',
  lineItem: 'format-list-bulleted',
  roomAssignment: 'bed-outline',
  cateringOrder: 'silverware-fork-knife',
  payment: 'cash-multiple',
  invoice: 'file-document-outline',
  creditNote: 'file-undo-outline',
};

const formatPlain = (value) => String(value);
const formatDateValue = (date, { t }) => formatDate(t, date);
const formatCountValue = (count) => groupDigits(count);
const formatAmountValue = (paise) => formatRupees(paise);
const createNameFormatter =
  (entity, field = 'name') =>
  (id, { t, records }) =>
    records.get(entity, id)?.[field] ?? t('bookings.history.unknown');

/** The fields whose old and new values are shown. Any other field is reported without values. */
const VALUE_FORMATTERS = {
  date: formatDateValue,
  venueId: createNameFormatter('venue'),
  slotIds: (slotIds, { t, records }) =>
    formatSlotLabels(selectBookingSlots(records, { slotIds })) || t('bookings.history.unknown'),
  customerId: createNameFormatter('customer'),
  eventType: (eventType, { t }) => formatEventType(t, eventType),
  guests: formatCountValue,
  packageId: createNameFormatter('package'),
  holdUntil: formatDateValue,
  discountPaise: formatAmountValue,
  cancellationChargePaise: formatAmountValue,
  description: (description, { t }) => formatLineDescription(t, { description }),
  qty: formatPlain,
  unitPaise: formatAmountValue,
  gstRatePct: (rate) => `${rate}%`,
  roomId: createNameFormatter('room', 'number'),
  guestName: formatPlain,
  checkIn: formatDateValue,
  checkOut: formatDateValue,
  plates: formatCountValue,
  vegPlates: formatCountValue,
  guaranteedPlates: formatCountValue,
  actualPlates: formatCountValue,
};

function describeFieldChanges({ fields, previousFields = {} }, context) {
  const { t } = context;
  const formatValue = (field, value) =>
    (value ?? '') === '' ? t('common.none') : VALUE_FORMATTERS[field](value, context);
  return Object.keys(VALUE_FORMATTERS)
    .filter((field) => field in fields)
    .map((field) =>
      t('bookings.history.fieldChange', {
        field: t(`bookings.history.fields.${field}`),
        from: formatValue(field, previousFields[field]),
        to: formatValue(field, fields[field]),
      }),
    );
}

function describeBookingChange(change, context) {
  const { t, records } = context;
  const { id, label, operation, fields } = change;
  const booking = records.get('booking', id);
  const event = formatEventType(t, label);
  if (operation === 'delete') return [t('bookings.history.booking.deleted', { event })];
  if (operation === 'create') {
    // A conflict that is resolved by cancelling reaches the server as a cancelled new booking.
    return [
      t('bookings.history.booking.created', { event, date: formatDate(t, fields.date) }),
      fields.status === 'cancelled' && t('bookings.history.statuses.cancelled', { event }),
    ].filter(Boolean);
  }
  if (fields.status) {
    const { holdUntil: _, ...otherFields } = fields;
    return [
      t(`bookings.history.statuses.${fields.status}`, { event }),
      ...describeFieldChanges({ ...change, fields: otherFields }, context),
    ];
  }
  const fieldLines = [
    ...describeFieldChanges(change, context),
    'note' in fields && t('bookings.history.booking.note'),
    'instalments' in fields && t('bookings.history.booking.instalments'),
  ].filter(Boolean);
  const isWedding = !booking || selectFunctions(records, booking).length > 1;
  return isWedding ? [t('bookings.history.booking.changed', { event }), ...fieldLines] : fieldLines;
}

function describePaymentChange({ id, label, operation, fields }, { t, records }) {
  if (operation === 'create') {
    return [
      t(`bookings.history.payments.${fields.kind}`, { amount: formatRupees(fields.amountPaise) }),
    ];
  }
  const reason = fields.voidReason ?? records.get('payment', id)?.voidReason;
  return [t('bookings.history.voided', { number: label, reason })];
}

function describeInvoiceChange({ label, operation, fields }, { t }) {
  return operation === 'create'
    ? [t('bookings.history.invoice', { number: label, amount: formatRupees(fields.grandTotal) })]
    : [t('bookings.history.voided', { number: label, reason: fields.voidReason })];
}

function describeCreditNoteChange({ label, fields }, { t }) {
  const amount = formatRupees(fields.amountPaise);
  return [t('bookings.history.creditNote', { number: label, amount })];
}

function describeDetailChange(change, context) {
  const { entity, id, operation, label, fields, previousFields } = change;
  const { t, records } = context;
  const summary = { ...previousFields, ...fields };
  const roomId = summary.roomId ?? records.get(entity, id)?.roomId;
  const name =
    entity === 'lineItem'
      ? formatLineDescription(t, { description: label })
      : (records.get('room', roomId)?.number ?? label);
  return [
    joinFacts([
      t(`bookings.history.changes.${entity}.${operation}`, { name }),
      operation === 'create' &&
        fields.plates &&
        t('bookings.history.plates', { count: fields.plates }),
      operation !== 'update' && summary.unitPaise && formatRupees(calculateGrossPaise(summary)),
    ]),
    ...(operation === 'update' ? describeFieldChanges(change, context) : []),
  ];
}

const CHANGE_DESCRIBERS = {
  booking: describeBookingChange,
  payment: describePaymentChange,
  invoice: describeInvoiceChange,
  creditNote: describeCreditNoteChange,
  cateringOrder: describeDetailChange,
  roomAssignment: describeDetailChange,
  lineItem: describeDetailChange,
};

/**
 * Describes one history entry in an owner's words, its most important change first.
 * @param {Function} t
 * @param {object} records
 * @param {import('../../../lib/api/schema').components['schemas']['HistoryEntry']} entry
 * @returns {{ icon?: string, lines: string[] }}
 */
export function describeHistoryEntry(t, records, entry) {
  const changes = Object.keys(CHANGE_DESCRIBERS).flatMap((entity) =>
    entry.changes.filter((change) => change.entity === entity),
  );
  const lines = changes.flatMap((change) =>
    CHANGE_DESCRIBERS[change.entity](change, { t, records }),
  );
  return { icon: ENTITY_ICONS[changes[0]?.entity], lines };
}
