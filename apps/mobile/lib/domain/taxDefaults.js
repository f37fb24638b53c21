/** @typedef {import('../api/schema').components['schemas']} Schemas */

export const ITEM_KINDS = ['hall', 'room', 'food', 'decoration', 'sound', 'addon'];

/** The rates that a GST return accepts. */
export const RETURN_RATES_PCT = [0, 0.1, 0.25, 1, 1.5, 3, 5, 6, 7.5, 12, 18, 28, 40];

export const STANDARD_RATE_PCT = 18;

const STANDARD_DEFAULTS = {
  hall: { gstRatePct: STANDARD_RATE_PCT, hsnSac: '997212' },
  room: { gstRatePct: 5, hsnSac: '996311' },
  food: { gstRatePct: 5, hsnSac: '996334' },
  decoration: { gstRatePct: STANDARD_RATE_PCT, hsnSac: '998596' },
  sound: { gstRatePct: STANDARD_RATE_PCT, hsnSac: '997321' },
  addon: { gstRatePct: STANDARD_RATE_PCT, hsnSac: '999799' },
};
const MAX_CONCESSIONAL_ROOM_PAISE = 750000;

/**
 * Returns the rate and SAC that a new line starts with. A venue's own default wins.
 * @param {Schemas['ItemKind']} kind
 * @param {{ venue?: Schemas['Venue'], unitPaise?: number }} [context] `unitPaise` is a room's
 *   price for one night.
 * @returns {{ gstRatePct: number, hsnSac: string }}
 */
export function getTaxDefault(kind, { venue, unitPaise = 0 } = {}) {
  const venueDefault = venue?.taxDefaults?.find((taxDefault) => taxDefault.kind === kind);
  const { gstRatePct, hsnSac } = venueDefault ?? STANDARD_DEFAULTS[kind];
  const isPremiumRoom = !venueDefault && kind === 'room' && unitPaise > MAX_CONCESSIONAL_ROOM_PAISE;
  return { gstRatePct: isPremiumRoom ? STANDARD_RATE_PCT : gstRatePct, hsnSac };
}

/**
 * Returns the default place of supply: the customer's state, unless the venue opts for its own.
 * @param {Schemas['Venue']} venue
 * @param {Schemas['Customer']} [customer]
 * @returns {string} A state code.
 */
export function getDefaultPlaceOfSupply(venue, customer) {
  return venue.usesOwnPlaceOfSupply || !customer ? venue.stateCode : customer.stateCode;
}

/**
 * Returns the options that the tax calculations take for a supply by `venue` to `customer`.
 * @param {Schemas['Venue']} venue
 * @param {Schemas['Customer']} [customer]
 * @param {string} [placeOfSupply] Replaces the default place of supply.
 * @returns {{ isInterState: boolean, chargesGst: boolean }}
 */
export function getTaxTreatment(
  venue,
  customer,
  placeOfSupply = getDefaultPlaceOfSupply(venue, customer),
) {
  return {
    isInterState: placeOfSupply !== venue.stateCode,
    chargesGst: venue.chargesGst !== false,
  };
}
