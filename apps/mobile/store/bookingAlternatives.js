import { addDays, listDates } from '../lib/domain/dates';
import { areSlotsOverlapping } from '../lib/domain/slots';
import { selectBookingSlots, selectConflictingBookings } from './bookings';
import { selectFreeVenues, selectSlotAvailability } from './calendar';

const MAX_OPTION_COUNT = 2;
const SEARCH_DAY_COUNT = 30;

/** @typedef {{ venueId: string, date: string, slotIds: string[] }} Placement */

function selectOtherSlots(records, { id, venueId, date }) {
  return selectSlotAvailability(records, venueId, date, id)
    .filter(({ state }) => state === 'free')
    .map(({ slot }) => ({ kind: 'slot', slot, placement: { venueId, date, slotIds: [slot.id] } }));
}

function selectOtherVenues(records, candidate, venues) {
  const requestedSlots = selectBookingSlots(records, candidate);
  const otherVenues = venues.filter(({ id }) => id !== candidate.venueId);
  return selectFreeVenues(records, otherVenues, candidate.date).flatMap(({ venue, slots }) => {
    const matches = requestedSlots.map((requestedSlot) =>
      slots.find((slot) => areSlotsOverlapping(slot, requestedSlot)),
    );
    if (matches.includes(undefined)) return [];
    const slotIds = [...new Set(matches.map(({ id }) => id))];
    return [
      { kind: 'venue', venue, placement: { venueId: venue.id, date: candidate.date, slotIds } },
    ];
  });
}

function selectNextDate(records, candidate) {
  const { venueId, slotIds } = candidate;
  const date = listDates(addDays(candidate.date, 1), SEARCH_DAY_COUNT).find(
    (nextDate) => selectConflictingBookings(records, { ...candidate, date: nextDate }).length === 0,
  );
  return date ? [{ kind: 'date', placement: { venueId, date, slotIds } }] : [];
}

/**
 * Suggests free placements for a booking whose slot is taken: another slot that day, the same hours
 * at another of `venues`, and the next date on which its slots are free.
 * @param {object} records
 * @param {Placement & { id?: string }} candidate
 * @param {object[]} venues
 * @returns {{ kind: 'slot' | 'venue' | 'date', placement: Placement, slot?: object, venue?: object }[]}
 */
export function selectAlternatives(records, candidate, venues) {
  return [
    ...selectOtherSlots(records, candidate).slice(0, MAX_OPTION_COUNT),
    ...selectOtherVenues(records, candidate, venues).slice(0, MAX_OPTION_COUNT),
    ...selectNextDate(records, candidate),
  ];
}
