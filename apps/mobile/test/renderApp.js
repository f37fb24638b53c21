import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import { TAB_ICONS } from '../navigation/routes';
import { createTestStore } from './createTestStore';
import { createFakeDeviceServices } from './fakeDeviceServices';

configure({ asyncUtilTimeout: 10_000 });

function buildNavigationState(name, params) {
  if (!name) return undefined;
  if (name in TAB_ICONS) {
    return { routes: [{ name: 'Tabs', state: { routes: [{ name, params }] } }] };
  }
  const tabs = { name: 'Tabs', state: { routes: [{ name: 'More' }] } };
  return { routes: [tabs, { name, params }] };
}

/** Lets pending promises and the renders that they cause finish. */
export function flushUpdates() {
  return act(() => new Promise(setImmediate));
}

/** Renders the app on a started store, as a launch does. */
export async function renderStore(store, { route, params, children } = {}) {
  render(
    <App store={store} initialNavigationState={buildNavigationState(route, params)}>
      {children}
    </App>,
  );
  await flushUpdates();
}

/**
 * Renders the whole app on the in-memory server.
 * @param {object} [options] The options of `createTestStore`, and the `route` to open with its
 *   `params`, or a `launchUrl`. A route that is not a tab opens above More.
 * @returns {Promise<object>} The result of `createTestStore`.
 */
export async function renderApp({
  route,
  params,
  launchUrl,
  children,
  services,
  ...storeOptions
} = {}) {
  const context = await createTestStore({
    ...storeOptions,
    services: { ...createFakeDeviceServices({ launchUrl }), ...services },
  });
  await renderStore(context.store, { route, params, children });
  return context;
}

/** Presses a control. Of several with that name it takes the last, which is the one in front. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

/** Replaces the text of the input with that label. */
export async function fill(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  await flushUpdates();
}

/** Opens the date or time field with that label, and picks `YYYY-MM-DD` or `HH:MM`. */
export async function pickDateTime(label, value) {
  await press(new RegExp(`^${label}, `));
  await fill(/^Picked /, value);
}

/** Opens the select field with that label, and chooses an option. */
export async function selectOption(label, optionName) {
  await press(new RegExp(`^${label}, `));
  await press(optionName, 'radio');
}
