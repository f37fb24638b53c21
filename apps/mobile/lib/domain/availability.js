/** @typedef {import('../api/schema').components['schemas']['Booking']} Booking */
/** @typedef {import('../api/schema').components['schemas']['Slot']} Slot */
/** @typedef {'free' | 'tentative' | 'booked'} SlotState */

/** Reports whether a booking takes its slots. One that the server rejected does not. */
export function isTakingSlots(booking) {
  return booking.status !== 'cancelled' && booking.syncState !== 'conflict';
}

/**
 * Lists the other bookings that take a slot which `candidate` needs.
 * @param {{ id?: string, venueId: string, date: string, slotIds: string[] }} candidate
 * @param {Booking[]} bookings
 */
export function listConflictingBookings(candidate, bookings) {
  return bookings.filter(
    (booking) =>
      booking.id !== candidate.id &&
      booking.date === candidate.date &&
      booking.venueId === candidate.venueId &&
      isTakingSlots(booking) &&
      booking.slotIds.some((slotId) => candidate.slotIds.includes(slotId)),
  );
}

/** Returns the first of `listConflictingBookings`, or undefined. */
export function findConflictingBooking(candidate, bookings) {
  return listConflictingBookings(candidate, bookings)[0];
}

function getSlotState(booking) {
  if (!booking) return 'free';
  return booking.status === 'tentative' && !booking.isBlock ? 'tentative' : 'booked';
}

/**
 * Pairs each slot with the booking that takes it. An archived slot is listed only when taken.
 * @param {Slot[]} slots
 * @param {Booking[]} dateBookings The bookings of one date.
 * @returns {{ slot: Slot, booking?: Booking, state: SlotState }[]}
 */
export function listSlotAvailability(slots, dateBookings) {
  const bookings = dateBookings.filter(isTakingSlots);
  return slots
    .map((slot) => {
      const booking = bookings.find(({ slotIds }) => slotIds.includes(slot.id));
      return { slot, booking, state: getSlotState(booking) };
    })
    .filter(({ slot, booking }) => booking || !slot.archived);
}

/**
 * Returns a date's calendar status from the states of its slots.
 * @param {SlotState[]} slotStates
 * @returns {'available' | 'tentative' | 'full'}
 */
export function getDateStatus(slotStates) {
  if (slotStates.includes('tentative')) return 'tentative';
  return slotStates.length > 0 && !slotStates.includes('free') ? 'full' : 'available';
}
