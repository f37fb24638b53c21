import { formatBookingTitle, formatGuests } from '../../lib/domain/bookings';
import { splitDate } from '../../lib/domain/dates';
import { NO_BREAK_SPACE, preventWrap } from '../../lib/domain/lineBreaks';
import { selectBookingSlots } from '../../store/bookings';

const MAX_FIGURE_LENGTH = 20;

/** Keeps a short figure, such as "180 guests" or "6 pm – 1 am", on one line. */
function preventFigureWrap(fact) {
  const isFigure = fact.length <= MAX_FIGURE_LENGTH && /\d/.test(fact);
  return isFigure ? preventWrap(fact) : fact;
}

/** Joins the facts of a caption, leaving out empty ones: "Lotus Hall · Evening". */
export const joinFacts = (facts) =>
  facts.filter(Boolean).map(String).map(preventFigureWrap).join(`${NO_BREAK_SPACE}· `);

/** Returns the year of `date` unless it is the year of `today`, since a date badge has none. */
export function getOtherYear(date, today) {
  const { year } = splitDate(date);
  return year === splitDate(today).year ? undefined : year;
}

/** Formats slots as "Morning, Evening". */
export const formatSlotLabels = (slots) => slots.map(({ label }) => label).join(', ');

/** Returns the texts that describe a booking: `title`, `venueName`, `slotLabels` and `guests`. */
export function describeBooking(t, records, booking) {
  return {
    title: formatBookingTitle(t, booking, records.get('customer', booking.customerId)),
    venueName: records.get('venue', booking.venueId)?.name ?? t('bookings.otherVenue'),
    slotLabels: formatSlotLabels(selectBookingSlots(records, booking)),
    guests: booking.isBlock ? undefined : formatGuests(t, booking.guests),
  };
}
