import { getParentBookingId } from '../lib/domain/bookings';
import { getMonthKey } from '../lib/domain/dates';
import { parseSearchQuery } from '../lib/domain/search';

const isLive = ({ status }) => status !== 'cancelled';

const FILTERS = {
  upcoming: { createTest: (today) => (row) => row.date >= today && isLive(row) },
  today: { createTest: (today) => (row) => row.date === today && isLive(row) && !row.isBlock },
  month: {
    createTest: (today) => {
      const monthKey = getMonthKey(today);
      return (row) => row.monthKey === monthKey && isLive(row) && !row.isBlock;
    },
  },
  tentative: { createTest: () => (row) => row.status === 'tentative' },
  past: { createTest: (today) => (row) => row.date < today && isLive(row), isLatestFirst: true },
  cancelled: { createTest: () => (row) => !isLive(row), isLatestFirst: true },
  all: { createTest: () => () => true, isLatestFirst: true },
};

export const BOOKING_FILTERS = Object.keys(FILTERS);

/** Returns the parent's id for a function of a wedding, and null for a booking that stands alone. */
function selectWeddingId(records, booking) {
  const parentId = getParentBookingId(booking);
  return records.listBy('booking', 'parentBookingId', parentId).length > 0 ? parentId : null;
}

function selectStartTime(records, { slotIds }) {
  return slotIds.map((slotId) => records.get('slot', slotId)?.start).sort()[0];
}

const BOOKING_ROWS = {
  entity: 'booking',
  compute: (booking, records) => {
    if (booking.isBlock && !isLive(booking)) return undefined;
    const customer = records.get('customer', booking.customerId);
    return {
      booking,
      venueId: booking.venueId,
      weddingId: selectWeddingId(records, booking),
      date: booking.date,
      startsAt: `${booking.date} ${selectStartTime(records, booking)}`,
      monthKey: getMonthKey(booking.date),
      status: booking.status,
      isBlock: booking.isBlock,
      phone: customer?.phone ?? '',
      searchText: `${customer?.name ?? ''} ${booking.eventType}`.toLowerCase(),
    };
  },
  dependencies: {
    booking: (booking) => booking.parentBookingId,
    customer: (customer, records) =>
      records.listBy('booking', 'customerId', customer.id).map(({ id }) => id),
    slot: (slot, records) => records.listBy('booking', 'slotIds', slot.id).map(({ id }) => id),
  },
  watchedFields: { customer: ['name', 'phone'], slot: ['start'] },
  compare: (first, second) => {
    if (first.startsAt === second.startsAt) return 0;
    return first.startsAt < second.startsAt ? -1 : 1;
  },
};

function createSearchTest(searchText) {
  const { terms, digits } = parseSearchQuery(searchText);
  if (digits !== null) return (row) => row.phone.includes(digits);
  if (terms.length === 0) return () => true;
  return (row) => terms.every((term) => row.searchText.includes(term));
}

/**
 * Lists bookings by date and time. A wedding appears once, as its first function that matches, except under
 * `today`, which lists every event of the day.
 * @param {object} records
 * @param {{ venueIds: string[], filter: string, searchText?: string, today: string }} options
 */
export function selectBookingList(records, { venueIds, filter, searchText = '', today }) {
  const isInFilter = FILTERS[filter].createTest(today);
  const isInSearch = createSearchTest(searchText);
  const venueIdSet = new Set(venueIds);
  const listedWeddingIds = new Set();
  const bookings = [];
  records.derive(BOOKING_ROWS).values.forEach((row) => {
    if (!isInFilter(row) || !venueIdSet.has(row.venueId) || !isInSearch(row)) return;
    if (row.weddingId && filter !== 'today') {
      if (listedWeddingIds.has(row.weddingId)) return;
      listedWeddingIds.add(row.weddingId);
    }
    bookings.push(row.booking);
  });
  return FILTERS[filter].isLatestFirst ? bookings.reverse() : bookings;
}

/** Reports whether any of the venues has ever had a booking. */
export function selectHasBookings(records, venueIds) {
  return venueIds.some((venueId) => records.listBy('booking', 'venueId', venueId).length > 0);
}
