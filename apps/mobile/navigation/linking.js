import kebabCase from 'lodash/kebabCase';
import { z } from 'zod';

import { STACK_ROUTES, TAB_ROUTES } from './routes';

const isDate = (text) => z.iso.date().safeParse(text).success;

// A malformed value is dropped, so that the screen opens with its default.
const PARAMETER_PARSERS = {
  date: (text) => (isDate(text) ? text : undefined),
  monthKey: (text) => (isDate(`${text}-01`) ? text : undefined),
  slotIds: (text) => text.split(','),
};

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
