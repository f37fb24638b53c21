import { isTakingSlots } from './availability';
import { addDays } from './dates';
import { groupDigits } from './money';
import { findPresetKey } from './presets';

/** @typedef {import('../api/schema').components['schemas']['Booking']} Booking */

const DEFAULT_HOLD_DAYS = 3;

/** The suggested event types by catalogue key. A booking stores the English value, or free text. */
export const EVENT_TYPES = {
  wedding: 'Wedding',
  reception: 'Reception',
  engagement: 'Engagement',
  sangeet: 'Sangeet',
  mehndi: 'Mehndi',
  haldi: 'Haldi',
  birthday: 'Birthday',
  anniversary: 'Anniversary',
  conference: 'Conference',
};

const findEventTypeKey = (eventType) => findPresetKey(EVENT_TYPES, eventType);

/** Translates a suggested event type, and returns free text unchanged. */
export function formatEventType(t, eventType) {
  const key = findEventTypeKey(eventType);
  return key ? t(`bookings.eventTypes.${key}`) : eventType;
}

/**
 * Names a booking as staff do: "Kulkarni wedding" for the Kulkarni family's wedding.
 * @param {Function} t
 * @param {Pick<Booking, 'eventType'>} booking
 * @param {{ name: string }} [customer] Absent for a block, which is named by its reason.
 */
export function formatBookingTitle(t, { eventType }, customer) {
  if (!customer) return formatEventType(t, eventType);
  const key = findEventTypeKey(eventType);
  if (!key) return t('bookings.customTitle', { name: customer.name, event: eventType });
  return t(`bookings.titles.${key}`, { name: customer.name.replace(/\s+family$/i, '') });
}

/** Reports whether a booking has not been cancelled. */
export function isLive({ status }) {
  return status !== 'cancelled';
}

/** Reports whether a booking is a hold that ended before `today`. It still takes its slots. */
export function isHoldExpired({ status, holdUntil }, today) {
  return status === 'tentative' && Boolean(holdUntil) && holdUntil < today;
}

/**
 * Returns the status to show, deriving expiry and completion from `today`.
 * @param {Booking} booking
 * @param {string} today
 * @returns {'tentative' | 'expired' | 'confirmed' | 'completed' | 'cancelled' | 'blocked'}
 */
export function getBookingStatus(booking, today) {
  if (booking.status === 'cancelled') return 'cancelled';
  if (booking.isBlock) return 'blocked';
  if (isHoldExpired(booking, today)) return 'expired';
  if (booking.status === 'confirmed' && booking.date < today) return 'completed';
  return booking.status;
}

/** Returns the last day of a new hold: 3 days ahead, never past the event; null for a past event. */
export function getDefaultHoldUntil(eventDate, today) {
  if (eventDate < today) return null;
  const holdUntil = addDays(today, DEFAULT_HOLD_DAYS);
  return holdUntil < eventDate ? holdUntil : eventDate;
}

/** Returns the id of the booking that carries a function's discount, payments and invoice. */
export function getParentBookingId(booking) {
  return booking.parentBookingId ?? booking.id;
}

/**
 * Returns which actions a member may take on one function.
 * @param {Booking} booking
 * @param {{ can: (permission: string) => boolean, today: string }} context
 * @returns {{ canEdit: boolean, canConfirm: boolean, canCancel: boolean, canMove: boolean }}
 */
export function getBookingAbilities(booking, { can, today }) {
  const isActive = isTakingSlots(booking);
  const isTentative = booking.status === 'tentative';
  const isOpen = isActive && (isTentative || booking.date >= today);
  const canEdit =
    isActive && !booking.isBlock && can('booking.write') && (isTentative || can('booking.confirm'));
  return {
    canEdit,
    canConfirm: isActive && isTentative && can('booking.confirm'),
    canCancel: isOpen && can('booking.confirm'),
    canMove: isOpen && canEdit,
  };
}

/** Formats a count as "1,200 guests". */
export const formatGuests = (t, count) =>
  t('bookings.guests', { count, guests: groupDigits(count) });
