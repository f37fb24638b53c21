import { isTakingSlots } from '../lib/domain/availability';
import { isWeekend, listMonthDates } from '../lib/domain/dates';
import { getSlotRatePaise, isOvernightSlot } from '../lib/domain/slots';
import { selectIsMuhurat } from './auspiciousDates';
import { selectSortedSlots } from './calendar';

/**
 * @typedef {object} DateCriteria
 * @property {string[]} monthKeys
 * @property {number | null} guests Leaves out the venues that are too small.
 * @property {boolean} isMuhuratOnly
 * @property {boolean} isWeekendOnly
 */

function selectTakenSlotIds(records, date) {
  const slotIds = new Set();
  records.listBy('booking', 'date', date).forEach((booking) => {
    if (isTakingSlots(booking)) booking.slotIds.forEach((slotId) => slotIds.add(slotId));
  });
  return slotIds;
}

/**
 * Lists the dates from `today` on that match `criteria` and have a free slot, earliest first.
 * @param {object} records
 * @param {DateCriteria} criteria
 * @param {{ venues: object[], today: string, timeOfDay: string }} scope Today's slots that have ended
 *   by `timeOfDay` (`HH:MM`) are left out.
 * @returns {{ date: string, isMuhurat: boolean, offers: { venue: object, slot: object, ratePaise?: number }[] }[]}
 */
export function selectFreeDates(records, criteria, { venues, today, timeOfDay }) {
  const { monthKeys, guests, isMuhuratOnly, isWeekendOnly } = criteria;
  const venueSlots = venues
    .filter((venue) => !guests || venue.capacity >= guests)
    .flatMap((venue) => selectSortedSlots(records, venue.id).map((slot) => ({ venue, slot })))
    .filter(({ slot }) => !slot.archived);
  const hasEnded = (slot, date) =>
    date === today && !isOvernightSlot(slot) && slot.end <= timeOfDay;

  return [...monthKeys]
    .sort()
    .flatMap(listMonthDates)
    .filter((date) => date >= today && (!isWeekendOnly || isWeekend(date)))
    .map((date) => ({ date, isMuhurat: selectIsMuhurat(records, date) }))
    .filter(({ isMuhurat }) => isMuhurat || !isMuhuratOnly)
    .map(({ date, isMuhurat }) => {
      const takenSlotIds = selectTakenSlotIds(records, date);
      const offers = venueSlots
        .filter(({ slot }) => !takenSlotIds.has(slot.id) && !hasEnded(slot, date))
        .map(({ venue, slot }) => ({
          venue,
          slot,
          ratePaise: getSlotRatePaise(slot, date, isMuhurat),
        }));
      return { date, isMuhurat, offers };
    })
    .filter(({ offers }) => offers.length > 0);
}
