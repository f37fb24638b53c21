import groupBy from 'lodash/groupBy';

import { formatWeekdayDate } from '../../lib/domain/dateFormat';
import { formatRupees } from '../../lib/domain/money';

/** Keeps the message short enough to read in a chat. */
export const MAX_SHARED_DATE_COUNT = 15;

function formatVenueLine(t, offers) {
  const slots = offers.map(({ slot, ratePaise }) =>
    ratePaise
      ? t('dateFinder.message.pricedSlot', { slot: slot.label, price: formatRupees(ratePaise) })
      : slot.label,
  );
  return t('dateFinder.message.venue', { venue: offers[0].venue.name, slots: slots.join(', ') });
}

function formatFreeDate(t, { date, isMuhurat, offers }, today) {
  const dateText = formatWeekdayDate(t, date, today);
  const heading = isMuhurat ? t('dateFinder.message.muhuratDate', { date: dateText }) : dateText;
  const venueLines = Object.values(groupBy(offers, 'venue.id')).map((venueOffers) =>
    formatVenueLine(t, venueOffers),
  );
  return [`*${heading}*`, ...venueLines].join('\n');
}

/** Formats the first of `freeDates` as a WhatsApp message, which shows `*text*` in bold. */
export function formatFreeDatesMessage(t, freeDates, today) {
  const sharedDates = freeDates.slice(0, MAX_SHARED_DATE_COUNT);
  const hasTaxedPrice = sharedDates.some(({ offers }) =>
    offers.some(({ venue, ratePaise }) => ratePaise && venue.chargesGst),
  );
  return [
    t('dateFinder.message.opening'),
    ...sharedDates.map((freeDate) => formatFreeDate(t, freeDate, today)),
    hasTaxedPrice && t('dateFinder.message.beforeGst'),
    t('dateFinder.message.closing'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
