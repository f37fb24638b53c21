import partition from 'lodash/partition';

import { sumPaise } from './money';
import { calculateGrossPaise } from './tax';
import { getTaxDefault } from './taxDefaults';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * Turns the components of a package or quotation into line item fields.
 * @param {Schemas['Component'][]} components
 * @param {{ guests?: number | null, plates?: number, venue?: Schemas['Venue'] }} context A per-guest
 *   quantity is multiplied by `guests`, or by 1 while the count is unknown. For food, `plates` takes
 *   precedence.
 * @returns {Omit<Schemas['Component'], 'perGuest'>[]}
 */
export function expandComponents(components, { guests, plates, venue }) {
  const countServed = (kind) => (kind === 'food' && plates) || guests || 1;
  return components.map(({ kind, description, qty, unitPaise, gstRatePct, hsnSac, perGuest }) => ({
    kind,
    description,
    qty: perGuest ? (Math.round(qty * 1000) * countServed(kind)) / 1000 : qty,
    unitPaise,
    gstRatePct,
    hsnSac: hsnSac ?? getTaxDefault(kind, { venue, unitPaise }).hsnSac,
  }));
}

/**
 * Reduces an editor's item to the fields that a package or quotation stores.
 * @param {Schemas['Component']} item
 * @returns {Schemas['Component']}
 */
export function toComponent({ kind, description, qty, unitPaise, gstRatePct, hsnSac, perGuest }) {
  return { kind, description, qty, unitPaise, gstRatePct, hsnSac, perGuest: Boolean(perGuest) };
}

/**
 * @param {Schemas['Component'][]} components
 * @returns {{ fixedPaise: number, perGuestPaise: number }} The price before tax.
 */
export function calculatePackagePrice(components) {
  const [perGuestPaise, fixedPaise] = partition(components, 'perGuest').map((group) =>
    sumPaise(group.map(calculateGrossPaise)),
  );
  return { fixedPaise, perGuestPaise };
}
