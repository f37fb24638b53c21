import accountRoutes from '../screens/account/routes';
import bookingsRoutes from '../screens/bookings/routes';
import calendarRoutes from '../screens/calendar/routes';
import cateringRoutes from '../screens/catering/routes';
import closingRoutes from '../screens/closing/routes';
import customersRoutes from '../screens/customers/routes';
import dashboardRoutes from '../screens/dashboard/routes';
import dateFinderRoutes from '../screens/dateFinder/routes';
import enquiriesRoutes from '../screens/enquiries/routes';
import helpRoutes from '../screens/help/routes';
import importRoutes from '../screens/import/routes';
import invoicesRoutes from '../screens/invoices/routes';
import menuRoutes from '../screens/menu/routes';
import moreRoutes from '../screens/more/routes';
import packagesRoutes from '../screens/packages/routes';
import paymentsRoutes from '../screens/payments/routes';
import quotationsRoutes from '../screens/quotations/routes';
import reportsRoutes from '../screens/reports/routes';
import roomsRoutes from '../screens/rooms/routes';
import searchRoutes from '../screens/search/routes';
import settingsRoutes from '../screens/settings/routes';
import sheetsRoutes from '../screens/sheets/routes';
import syncRoutes from '../screens/sync/routes';
import teamRoutes from '../screens/team/routes';
import venuesRoutes from '../screens/venues/routes';
import weddingsRoutes from '../screens/weddings/routes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType<any>} component
 * @property {string[]} [requires] The member needs one of these permissions, or `owner`.
 */

/** The icons of each tab, in the order of the tab bar. */
export const TAB_ICONS = {
  Home: { focused: 'home', unfocused: 'home-outline' },
  Calendar: { focused: 'calendar-month', unfocused: 'calendar-month-outline' },
  Enquiries: { focused: 'phone-in-talk', unfocused: 'phone-in-talk-outline' },
  Payments: { focused: 'wallet', unfocused: 'wallet-outline' },
  More: { focused: 'view-grid', unfocused: 'view-grid-outline' },
};

/** @type {Route[]} */
const ROUTES = [
  ...accountRoutes,
  ...bookingsRoutes,
  ...calendarRoutes,
  ...cateringRoutes,
  ...closingRoutes,
  ...customersRoutes,
  ...dashboardRoutes,
  ...dateFinderRoutes,
  ...enquiriesRoutes,
  ...helpRoutes,
  ...importRoutes,
  ...invoicesRoutes,
  ...menuRoutes,
  ...moreRoutes,
  ...packagesRoutes,
  ...paymentsRoutes,
  ...quotationsRoutes,
  ...reportsRoutes,
  ...roomsRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...sheetsRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...venuesRoutes,
  ...weddingsRoutes,
];

export const TAB_ROUTES = Object.keys(TAB_ICONS).flatMap((tabName) =>
  ROUTES.filter(({ name }) => name === tabName),
);

export const STACK_ROUTES = ROUTES.filter(({ name }) => !(name in TAB_ICONS));

/**
 * Reports whether a member may open a route.
 * @param {Route} route
 * @param {{ can: (permission: string) => boolean, isOwner: boolean }} permissions
 * @returns {boolean}
 */
export function canOpenRoute({ requires }, { can, isOwner }) {
  return !requires || isOwner || requires.some((permission) => can(permission));
}
