import kebabCase from 'lodash/kebabCase';

import { STACK_ROUTES, TAB_ROUTES } from './routes';

const PARAMETER_PARSERS = { slotIds: (text) => text.split(',') };

function buildPaths(routes) {
  return Object.fromEntries(
    routes.map(({ name }) => [name, { path: kebabCase(name), parse: PARAMETER_PARSERS }]),
  );
}

/** Maps links such as `toran://booking-detail?bookingId=…` to routes, with the tabs underneath. */
export const LINKING_CONFIG = {
  initialRouteName: 'Tabs',
  screens: {
    SignIn: 'sign-in',
    Tabs: { screens: buildPaths(TAB_ROUTES) },
    ...buildPaths(STACK_ROUTES),
  },
};
