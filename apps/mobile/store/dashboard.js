import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { isTakingSlots } from '../lib/domain/availability';
import { getParentBookingId, isLive } from '../lib/domain/bookings';
import { addDays, getMonthKey, listDates } from '../lib/domain/dates';
import { getPeriod } from '../lib/domain/periods';
import { sortBookingsByStart } from './bookings';
import { selectOccupancyReport } from './reports';

const UPCOMING_DAY_COUNT = 60;
const UPCOMING_EVENT_COUNT = 3;

function filterEvents(bookings, venueIds) {
  return bookings.filter(
    (booking) => isLive(booking) && !booking.isBlock && venueIds.includes(booking.venueId),
  );
}

/** Returns the functions that take place on `date`, earliest first. */
export function selectEventsOnDate(records, venueIds, date) {
  const events = filterEvents(records.listBy('booking', 'date', date), venueIds);
  return sortBookingsByStart(records, events);
}

/** Returns the next few functions after `today`. */
export function selectUpcomingEvents(records, venueIds, today) {
  const events = [];
  for (const date of listDates(addDays(today, 1), UPCOMING_DAY_COUNT)) {
    events.push(...selectEventsOnDate(records, venueIds, date));
    if (events.length >= UPCOMING_EVENT_COUNT) break;
  }
  return events.slice(0, UPCOMING_EVENT_COUNT);
}

/** Counts the bookings with a function in the month of `today`. A wedding counts once. */
export function selectMonthBookingCount(records, venueIds, today) {
  const events = filterEvents(records.listBy('booking', 'month', getMonthKey(today)), venueIds);
  return new Set(events.map(getParentBookingId)).size;
}

/** Returns a venue's figure of the occupancy report for the month of `today`, from 0 to 1. */
export function selectMonthOccupancy(records, venueId, today) {
  const scope = { venueIds: [venueId], period: getPeriod('month', today) };
  const { muhurat, other } = selectOccupancyReport(records, scope);
  const slotCount = muhurat.slotCount + other.slotCount;
  return slotCount === 0 ? 0 : (muhurat.bookedCount + other.bookedCount) / slotCount;
}

/** Returns the holds on future events that have expired or end by tomorrow, one for each wedding. */
export function selectEndingHolds(records, venueIds, today) {
  const tomorrow = addDays(today, 1);
  const holds = records
    .listBy('booking', 'status', 'tentative')
    .filter(({ date, holdUntil }) => date >= today && holdUntil && holdUntil <= tomorrow);
  const liveHolds = filterEvents(holds, venueIds).filter(isTakingSlots);
  return uniqBy(sortBy(liveHolds, ['holdUntil', 'date']), getParentBookingId);
}

/** Returns the records of `entity` that the server rejected with a 409, one for each mutation. */
export function selectConflicts(records, entity) {
  return uniqBy(records.listBy(entity, 'syncState', 'conflict'), 'rejection.mutationId');
}
