import sortBy from 'lodash/sortBy';

import { groupByCourse } from '../lib/domain/catering';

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

/** Groups a venue's menu items by course, keeping those for which `isIncluded` is true. */
export function selectMenuCourses(records, venueId, isIncluded) {
  const menuItems = records.listBy('menuItem', 'venueId', venueId).filter(isIncluded);
  return groupByCourse(menuItems.map((menuItem) => ({ menuItem })));
}

/** Reports whether another record refers to a room, menu item or package. */
export function isCatalogRecordInUse(records, entity, id) {
  return REFERENCES[entity].some(([source, key]) => records.listBy(source, key, id).length > 0);
}
