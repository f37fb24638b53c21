import union from 'lodash/union';

import {
  classifyFoodLines,
  countBilledPlates,
  ORDER_LINE_DESCRIPTIONS,
} from '../lib/domain/catering';
import { getCateringOrderId } from '../lib/domain/ids';
import { isSameLine } from '../lib/domain/suggestedLines';
import { getTaxDefault } from '../lib/domain/taxDefaults';
import { buildCreate, buildDelete, buildUpdate } from '../lib/sync/changes';
import { buildSourceLineChange } from './sourceLines';

/** Returns a booking's catering order, if it has one. */
export function selectCateringOrder(records, bookingId) {
  return records.listBy('cateringOrder', 'bookingId', bookingId)[0];
}

/** Pairs an order's items with their menu items, leaving out any that the member cannot see. */
export function selectDishes(records, items) {
  return items
    .map(({ menuItemId, qty }) => ({ menuItem: records.get('menuItem', menuItemId), qty }))
    .filter(({ menuItem }) => menuItem);
}

/** Returns a booking's food lines, as `classifyFoodLines` splits them. */
export function selectFoodLines(records, booking) {
  const order = selectCateringOrder(records, booking.id);
  const plateCounts = order ? [booking.guests, countBilledPlates(order)] : [booking.guests];
  return classifyFoodLines(records.listBy('lineItem', 'bookingId', booking.id), plateCounts);
}

/** Reports whether any of a booking's food lines takes the billed plate count. */
export function isBilledPerPlate(records, booking) {
  const { orderLine, perPlateLines } = selectFoodLines(records, booking);
  return Boolean(orderLine) || perPlateLines.length > 0;
}

/**
 * Lists the lines that appear to charge for one meal: an order's line that is not acknowledged,
 * and the package's or per-plate food beside it. Two offline phones can each add one of them.
 */
export function selectDuplicateFoodLines(records, booking) {
  const { orderLine, includedLines, perPlateLines } = selectFoodLines(records, booking);
  if (orderLine?.description !== ORDER_LINE_DESCRIPTIONS.standard) return [];
  const components = records.get('package', booking.packageId)?.components ?? [];
  const mealLines = includedLines.filter(
    (line) =>
      perPlateLines.includes(line) || components.some((component) => isSameLine(component, line)),
  );
  return mealLines.length > 0 ? [orderLine, ...mealLines] : [];
}

function buildFoodLineChanges(records, booking, order, pricing) {
  const { plateRatePaise, isChargeAcknowledged, addedPerPlateLineIds = [] } = pricing;
  const { orderLine, includedLines, perPlateLines } = selectFoodLines(records, booking);
  const addedLines = includedLines.filter(({ id }) => addedPerPlateLineIds.includes(id));
  const qty = countBilledPlates(order);
  const newLineFields = {
    kind: 'food',
    description: ORDER_LINE_DESCRIPTIONS[isChargeAcknowledged ? 'acknowledged' : 'standard'],
    ...getTaxDefault('food', { venue: records.get('venue', booking.venueId) }),
  };
  const fields = { ...(orderLine ? {} : newLineFields), qty, unitPaise: plateRatePaise };
  return [
    buildSourceLineChange(records, order, plateRatePaise && qty > 0 ? fields : null),
    ...union(perPlateLines, addedLines).map((line) =>
      qty > 0 ? buildUpdate('lineItem', line, { qty }) : buildDelete('lineItem', line.id),
    ),
  ];
}

/**
 * Builds a catering order's changes. Its own food line, and the per-plate food lines that a package
 * put on the booking, take the billed plate count.
 * @param {object} records
 * @param {{ booking: object, order?: object }} target `order` as the form loaded it.
 * @param {object} values The order's fields; `plateRatePaise`, where null adds no food line;
 *   `isChargeAcknowledged`, which marks a new line as intended; and `addedPerPlateLineIds`, the further food
 *   lines that take the billed plate count.
 */
export function buildCateringChanges(records, { booking, order }, values) {
  const { plateRatePaise, isChargeAcknowledged, addedPerPlateLineIds, ...fields } = values;
  const pricing = { plateRatePaise, isChargeAcknowledged, addedPerPlateLineIds };
  const id = getCateringOrderId(booking.id);
  const savedOrder = { ...order, ...fields, id: order?.id ?? id, bookingId: booking.id };
  return [
    order
      ? buildUpdate('cateringOrder', order, fields)
      : buildCreate('cateringOrder', id, { ...fields, bookingId: booking.id }),
    ...buildFoodLineChanges(records, booking, savedOrder, pricing),
  ].filter(Boolean);
}

/** Returns the counts of a booking without an order. Its food was agreed for each guest, at least. */
export function getImpliedPlateCounts({ guests }) {
  return { plates: guests, vegPlates: guests, guaranteedPlates: guests };
}

/** Builds the changes that record the plates served and bill them. A missing order is created to hold them. */
export function buildActualPlatesChanges(records, bookingId, actualPlates) {
  const booking = records.get('booking', bookingId);
  const order = selectCateringOrder(records, bookingId);
  const plateCounts = order ? {} : getImpliedPlateCounts(booking);
  const plateRatePaise = selectFoodLines(records, booking).orderLine?.unitPaise ?? null;
  return buildCateringChanges(
    records,
    { booking, order },
    { ...plateCounts, actualPlates, plateRatePaise },
  );
}

/** Builds the change that marks the line of a booking's order as intended beside its other food. */
export function buildAcknowledgementChanges(records, booking) {
  const { orderLine } = selectFoodLines(records, booking);
  return [
    buildUpdate('lineItem', orderLine, { description: ORDER_LINE_DESCRIPTIONS.acknowledged }),
  ];
}

/** Builds the removal of a food line. Without the order's line, the per-plate lines take its count. */
export function buildFoodLineRemoval(records, booking, line) {
  if (!line.sourceId) return [buildDelete('lineItem', line.id)];
  const order = selectCateringOrder(records, booking.id);
  return buildCateringChanges(records, { booking, order }, { plateRatePaise: null });
}

/** Builds the removal of a catering order and of its own food line. */
export function buildCateringRemoval(records, order) {
  return [
    buildSourceLineChange(records, order, null),
    buildDelete('cateringOrder', order.id),
  ].filter(Boolean);
}
