import { formatEventType, formatGuests } from '../../lib/domain/bookings';
import { formatShortDate } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';
import { joinFacts } from '../bookings/bookingText';

export const SOURCE_ICONS = {
  phone: 'phone-outline',
  whatsapp: 'whatsapp',
  walkin: 'walk',
  other: 'dots-horizontal-circle-outline',
};

/** Summarises what is known of the event, as in "28 Apr · 600 guests · ₹8,00,000". */
export function formatEnquirySummary(t, enquiry, today) {
  const { eventDate, eventType, guests, budgetPaise } = enquiry;
  const parts = [
    eventDate && formatShortDate(t, eventDate, today),
    guests && formatGuests(t, guests),
    budgetPaise && formatRupees(budgetPaise),
  ];
  return joinFacts(parts) || formatEventType(t, eventType) || t('enquiries.noDetails');
}
