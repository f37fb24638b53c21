import { getDateStatus, listSlotAvailability } from '../lib/domain/availability';
import { listMonthDates } from '../lib/domain/dates';
import { getSlotRatePaise, sortSlots } from '../lib/domain/slots';
import { selectAuspiciousDates, selectIsMuhurat } from './auspiciousDates';

/** Returns a venue's slots, archived ones included, ordered by start time. */
export function selectSortedSlots(records, venueId) {
  return sortSlots(records.listBy('slot', 'venueId', venueId));
}

/**
 * Returns each slot of a venue on `date` with its `state`, `booking` and `ratePaise`.
 * @param {object} records
 * @param {string} venueId
 * @param {string} date
 * @param {string} [ignoredBookingId] A booking being edited, whose slots count as free.
 */
export function selectSlotAvailability(records, venueId, date, ignoredBookingId) {
  const isMuhurat = selectIsMuhurat(records, date);
  const bookings = records
    .listBy('booking', 'date', date)
    .filter(({ id }) => id !== ignoredBookingId);
  return listSlotAvailability(selectSortedSlots(records, venueId), bookings).map((entry) => ({
    ...entry,
    ratePaise: getSlotRatePaise(entry.slot, date, isMuhurat),
  }));
}

/** Returns `{ venue, slots }` for each of `venues` that has a free slot on `date`. */
export function selectFreeVenues(records, venues, date) {
  return venues
    .map((venue) => ({
      venue,
      slots: selectSlotAvailability(records, venue.id, date)
        .filter(({ state }) => state === 'free')
        .map(({ slot }) => slot),
    }))
    .filter(({ slots }) => slots.length > 0);
}

/** Returns the bookings at `venues` on `date` that the server rejected for their slots. */
export function selectConflictsOnDate(records, venues, date) {
  return records
    .listBy('booking', 'date', date)
    .filter(
      ({ syncState, venueId }) =>
        syncState === 'conflict' && venues.some(({ id }) => id === venueId),
    );
}

/**
 * Returns the calendar cell of each date of a month, over the slots of all `venues`.
 * @returns {Record<string, { status: string, slotStates: string[], isMuhurat: boolean, isFestival: boolean }>}
 */
export function selectMonthCells(records, venues, monthKey) {
  const slots = venues.flatMap((venue) => selectSortedSlots(records, venue.id));
  return Object.fromEntries(
    listMonthDates(monthKey).map((date) => {
      const bookings = records.listBy('booking', 'date', date);
      const slotStates = listSlotAvailability(slots, bookings).map(({ state }) => state);
      const kinds = selectAuspiciousDates(records, venues, date).map(({ kind }) => kind);
      const cell = {
        status: getDateStatus(slotStates),
        slotStates,
        isMuhurat: kinds.includes('muhurtam'),
        isFestival: kinds.includes('festival'),
      };
      return [date, cell];
    }),
  );
}
