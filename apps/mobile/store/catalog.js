import sortBy from 'lodash/sortBy';

import { groupByCourse } from '../lib/domain/catering';
import { includesAllTerms, parseSearchQuery } from '../lib/domain/search';

const listMenuItemIds = (order) => order.items.map(({ menuItemId }) => menuItemId);

/** For each catalog entity, the entities that refer to it and the index that finds them. */
const REFERENCES = {
  room: [['roomAssignment', 'roomId']],
  menuItem: [['cateringOrder', listMenuItemIds]],
  package: [
    ['booking', 'packageId'],
    ['quotation', 'packageId'],
  ],
};

/** Lists a venue's packages by name, archived ones last. */
export function selectPackages(records, venueId) {
  return sortBy(records.listBy('package', 'venueId', venueId), [
    'archived',
    ({ name }) => name.toLowerCase(),
  ]);
}

/** Lists the menu items of a venue whose names match `input`, by course, archived ones last. */
export function selectMenuItems(records, venueId, input = '') {
  const { terms } = parseSearchQuery(input);
  const dishes = records
    .listBy('menuItem', 'venueId', venueId)
    .filter(({ name }) => includesAllTerms(name, terms))
    .map((menuItem) => ({ menuItem }));
  const menuItems = groupByCourse(dishes).flatMap((course) =>
    course.dishes.map(({ menuItem }) => menuItem),
  );
  return sortBy(menuItems, 'archived');
}

/** Reports whether another record refers to a room, menu item or package. */
export function isCatalogRecordInUse(records, entity, id) {
  return REFERENCES[entity].some(([source, key]) => records.listBy(source, key, id).length > 0);
}

/** Lists the packages that a form offers: those not archived, and the one already chosen. */
export function selectPackageChoices(records, venueId, chosenId) {
  return selectPackages(records, venueId).filter(
    ({ id, archived }) => !archived || id === chosenId,
  );
}
