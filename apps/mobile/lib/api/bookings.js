/** @typedef {import('./schema').components['schemas']} Schemas */

/** Creates the call for a booking's history. Bookings themselves travel by sync. */
export function createBookingsApi(sendRequest) {
  return {
    /** @type {(id: string) => Promise<Schemas['HistoryEntry'][]>} */
    listBookingHistory: (id) => sendRequest({ url: `/bookings/${id}/history` }),
  };
}
