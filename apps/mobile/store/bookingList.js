import { EVENT_TYPES, getParentBookingId, isLive } from '../lib/domain/bookings';
import { getMonthKey } from '../lib/domain/dates';
import { includesAllTerms, parseSearchQuery } from '../lib/domain/search';

const isEvent = (booking) => isLive(booking) && !booking.isBlock;

const FILTERS = {
  upcoming: { createTest: (today) => (booking) => booking.date >= today && isLive(booking) },
  today: { createTest: (today) => (booking) => booking.date === today && isEvent(booking) },
  month: {
    createTest: (today) => {
      const monthKey = getMonthKey(today);
      return (booking) => booking.date.startsWith(monthKey) && isEvent(booking);
    },
  },
  tentative: { createTest: () => (booking) => booking.status === 'tentative' },
  past: {
    createTest: (today) => (booking) => booking.date < today && isLive(booking),
    isLatestFirst: true,
  },
  cancelled: {
    createTest: () => (booking) => !isLive(booking) && !booking.isBlock,
    isLatestFirst: true,
  },
  all: { createTest: () => (booking) => isLive(booking) || !booking.isBlock, isLatestFirst: true },
};

export const BOOKING_FILTERS = Object.keys(FILTERS);

/** A stable sort in linear time, for string keys that many items share. */
function sortByBucket(items, getKey) {
  const buckets = new Map();
  items.forEach((item) => {
    const key = getKey(item);
    const bucket = buckets.get(key);
    if (bucket) bucket.push(item);
    else buckets.set(key, [item]);
  });
  return [].concat(...[...buckets.keys()].sort().map((key) => buckets.get(key)));
}

function sortByStart(records, bookings) {
  const startsBySlotId = new Map(records.list('slot').map(({ id, start }) => [id, start]));
  const getStart = (slotId) => startsBySlotId.get(slotId);
  const bookingsByTime = sortByBucket(bookings, ({ slotIds }) =>
    slotIds.length === 1 ? getStart(slotIds[0]) : slotIds.map(getStart).sort()[0],
  );
  return sortByBucket(bookingsByTime, ({ date }) => date);
}

function filterBySearch(records, bookings, searchText, formatEvent) {
  const { terms, digits } = parseSearchQuery(searchText);
  if (digits === null && terms.length === 0) return bookings;
  const labelsByType = new Map(Object.values(EVENT_TYPES).map((type) => [type, formatEvent(type)]));
  return bookings.filter(({ customerId, eventType }) => {
    const customer = records.get('customer', customerId);
    if (digits !== null) return customer?.phone?.includes(digits);
    const label = labelsByType.get(eventType) ?? '';
    return includesAllTerms(`${customer?.name ?? ''} ${eventType} ${label}`, terms);
  });
}

/** Keeps only the first of each wedding's functions, preferring one that is not cancelled. */
function collapseWeddings(bookings) {
  const weddingIds = new Set();
  bookings.forEach(({ parentBookingId }) => parentBookingId && weddingIds.add(parentBookingId));
  const listedByWeddingId = new Map();
  bookings.forEach((booking) => {
    const weddingId = getParentBookingId(booking);
    if (!weddingIds.has(weddingId)) return;
    const listed = listedByWeddingId.get(weddingId);
    if (!listed || (!isLive(listed) && isLive(booking))) listedByWeddingId.set(weddingId, booking);
  });
  return bookings.filter(
    (booking) => (listedByWeddingId.get(getParentBookingId(booking)) ?? booking) === booking,
  );
}

/**
 * Lists bookings by date and time. A wedding appears once, as its first function that matches,
 * except under `today`, which lists every event of the day.
 * @param {object} records
 * @param {{ venueIds: string[], filter: string, searchText?: string, today: string,
 *   formatEvent?: (eventType: string) => string }} options The search also matches the label that
 *   `formatEvent` gives a suggested event type.
 */
export function selectBookingList(records, options) {
  const { venueIds, filter, searchText = '', today, formatEvent = () => '' } = options;
  const { createTest, isLatestFirst } = FILTERS[filter];
  const isInFilter = createTest(today);
  const venueIdSet = new Set(venueIds);
  const candidates = records
    .list('booking')
    .filter((booking) => isInFilter(booking) && venueIdSet.has(booking.venueId));
  const matches = filterBySearch(records, candidates, searchText, formatEvent);
  const sortedMatches = sortByStart(records, matches);
  const bookings = filter === 'today' ? sortedMatches : collapseWeddings(sortedMatches);
  return isLatestFirst ? bookings.reverse() : bookings;
}

/** Reports whether any of the venues has ever had a booking. */
export function selectHasBookings(records, venueIds) {
  return venueIds.some((venueId) => records.listBy('booking', 'venueId', venueId).length > 0);
}
