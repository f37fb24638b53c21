import { render } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';

import { createTestStore } from './createTestStore';
import { buildHall } from './hall';
import { flushUpdates } from './renderApp';
import { createMemoryAdapter, createMemoryWebSocket } from './server/transport';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  clearInitialURL() {},
  createURL: () => 'toran://',
  getLinkingURL: () => null,
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
}));

/**
 * Renders the component that an entry point registers. Its requests reach the in-memory server.
 * @param {() => void} importEntryPoint
 * @returns {Promise<object>} The server, which holds the account of `OWNER_PHONE`.
 */
export async function launchEntryPoint(importEntryPoint) {
  const { server } = await createTestStore({ isSignedIn: false, records: buildHall().records });
  axios.defaults.adapter = createMemoryAdapter(server);
  globalThis.WebSocket = createMemoryWebSocket(server);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  importEntryPoint();

  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await flushUpdates();
  return server;
}
