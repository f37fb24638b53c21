import { preventWrap } from '../../lib/domain/lineBreaks';
import { formatRupees } from '../../lib/domain/money';
import { calculateGrossPaise } from '../../lib/domain/tax';
import { joinFacts } from '../bookings/bookingText';

/**
 * Returns an item's amount before discount and tax.
 * @param {{ qty: number, unitPaise: number, perGuest?: boolean }} item
 * @param {number} [guests] Multiplies a per-guest item. Without it, the amount is for one guest.
 * @returns {number}
 */
export function calculateItemPaise({ qty, unitPaise, perGuest }, guests) {
  return calculateGrossPaise({ qty: perGuest ? qty * (guests || 1) : qty, unitPaise });
}

/**
 * Formats an item's quantity and price as in "450 × ₹850", or returns null for a single unit.
 * @param {Function} t
 * @param {{ qty: number, unitPaise: number, perGuest?: boolean }} item
 * @returns {string | null}
 */
export function formatItemPricing(t, { qty, unitPaise, perGuest }) {
  const unitPrice = formatRupees(unitPaise);
  const price = qty === 1 ? unitPrice : t('items.quantityAtPrice', { qty, price: unitPrice });
  if (perGuest) return t('items.pricePerGuest', { price });
  return qty === 1 ? null : price;
}

/**
 * Joins an item's details so that a line breaks only between them.
 * @param {(string | null | false)[]} details
 * @returns {string}
 */
export function joinItemDetails(details) {
  const facts = details.filter(Boolean).flatMap((detail) => detail.split(' · '));
  return joinFacts(facts.map(preventWrap));
}
