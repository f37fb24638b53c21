import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { findPresetKey } from './presets';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {{ menuItem: Schemas['MenuItem'], qty: number }} Dish `qty` is portions for each plate.
 * @typedef {{ menuItem: Schemas['MenuItem'], portions: number }} KitchenDish
 */

/** The stored `category` of each standard course, in serving order. */
export const COURSES = {
  drinks: 'Drinks',
  starters: 'Starters',
  mains: 'Main course',
  breads: 'Rice and breads',
  desserts: 'Desserts',
};

/**
 * The descriptions of an order's line item, in English like the invoice. `acknowledged` marks a
 * charge that the user chose to bill beside the booking's other food, whichever is the main meal.
 */
export const ORDER_LINE_DESCRIPTIONS = { standard: 'Catering', acknowledged: 'Catering order' };

const COURSE_ORDER = Object.values(COURSES);

/** Translates a standard course, and returns any other `category` unchanged. */
export function formatCourse(t, category) {
  const key = findPresetKey(COURSES, category);
  return key ? t(`menu.courses.${key}`) : category;
}

/**
 * Groups by the menu item's category: the standard courses in serving order, then the others by
 * name. Within a course, veg dishes come first.
 *
 * @template {{ menuItem: Schemas['MenuItem'] }} Entry
 * @param {Entry[]} dishes
 * @returns {{ category: string, dishes: Entry[] }[]}
 */
export function groupByCourse(dishes) {
  const sortedDishes = sortBy(dishes, [
    ({ menuItem }) => !menuItem.veg,
    ({ menuItem }) => menuItem.name.toLowerCase(),
  ]);
  const courses = Object.values(groupBy(sortedDishes, 'menuItem.category')).map((group) => ({
    category: group[0].menuItem.category,
    dishes: group,
  }));
  return sortBy(courses, [({ category }) => getCourseIndex(category), 'category']);
}

function getCourseIndex(category) {
  const index = COURSE_ORDER.indexOf(category);
  return index === -1 ? COURSE_ORDER.length : index;
}

/**
 * A veg dish is served on every plate, and a non-veg dish on the non-veg plates only.
 *
 * @param {Dish} dish
 * @param {{ plates: number, vegPlates: number }} order
 * @returns {number} Whole portions, rounded up.
 */
export function countPortions({ menuItem, qty }, { plates, vegPlates }) {
  const plateCount = menuItem.veg ? plates : plates - vegPlates;
  return Math.ceil((plateCount * Math.round(qty * 1000)) / 1000);
}

/**
 * Adds up the portions of one or more orders. The kitchen cooks for the expected count.
 *
 * @param {{ order: Schemas['CateringOrder'], dishes: Dish[] }[]} meals
 * @returns {{ plates: number, vegPlates: number, nonVegPlates: number,
 *   courses: { category: string, dishes: KitchenDish[] }[] }}
 */
export function calculateKitchenQuantities(meals) {
  const servings = meals.flatMap(({ order, dishes }) =>
    dishes.map((dish) => ({ menuItem: dish.menuItem, portions: countPortions(dish, order) })),
  );
  // Each venue has its own menu items, so one dish is matched by name and not by id.
  const servingsByDish = groupBy(
    servings,
    ({ menuItem }) => `${menuItem.category}|${menuItem.veg}|${menuItem.name.toLowerCase()}`,
  );
  const dishes = Object.values(servingsByDish).map((group) => ({
    menuItem: group[0].menuItem,
    portions: sumBy(group, 'portions'),
  }));
  const plates = sumBy(meals, 'order.plates');
  const vegPlates = sumBy(meals, 'order.vegPlates');
  return { plates, vegPlates, nonVegPlates: plates - vegPlates, courses: groupByCourse(dishes) };
}

/**
 * @param {Dish[]} dishes
 * @param {{ plates: number, vegPlates: number }} order
 * @returns {number} The menu price of all portions divided by `plates`, in whole rupees, as paise.
 */
export function suggestPlateRate(dishes, order) {
  const totalPaise = sumBy(
    dishes,
    (dish) => dish.menuItem.pricePerPlatePaise * countPortions(dish, order),
  );
  return Math.round(totalPaise / order.plates / 100) * 100;
}

/**
 * The bill takes the larger of the guaranteed and actual counts. With neither, it takes the
 * expected count.
 *
 * @param {Pick<Schemas['CateringOrder'], 'plates' | 'guaranteedPlates' | 'actualPlates'>} order
 * @returns {number}
 */
export function countBilledPlates({ plates, guaranteedPlates, actualPlates }) {
  if (guaranteedPlates) return Math.max(guaranteedPlates, actualPlates ?? 0);
  return actualPlates ?? plates;
}

/**
 * Splits the food lines of a booking by how they relate to its catering order.
 *
 * @param {Schemas['LineItem'][]} lineItems
 * @param {number[]} plateCounts The quantities that mark a line as priced for each plate.
 * @returns {{ orderLine?: Schemas['LineItem'], includedLines: Schemas['LineItem'][],
 *   perPlateLines: Schemas['LineItem'][] }} `orderLine` is generated from the order.
 *   `includedLines` came from a package or by hand, and `perPlateLines` is their per-plate subset.
 */
export function classifyFoodLines(lineItems, plateCounts) {
  const foodLines = lineItems.filter(({ kind }) => kind === 'food');
  const includedLines = foodLines.filter(({ sourceId }) => !sourceId);
  return {
    orderLine: foodLines.find(({ sourceId }) => sourceId),
    includedLines,
    perPlateLines: includedLines.filter(({ qty }) => qty > 1 && plateCounts.includes(qty)),
  };
}

/**
 * An order is part of its booking, so it needs the permission that an edit of the booking needs.
 *
 * @param {Schemas['Booking']} booking
 * @param {(permission: Schemas['Permission']) => boolean} can
 * @returns {boolean}
 */
export function canEditCatering({ status }, can) {
  if (status === 'cancelled') return false;
  return can(status === 'tentative' ? 'booking.write' : 'booking.confirm');
}
