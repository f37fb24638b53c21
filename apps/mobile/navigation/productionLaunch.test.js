import { screen } from '@testing-library/react-native';

import { OWNER_PHONE } from '../test/createTestStore';
import { fill, press } from '../test/renderApp';
import { launchEntryPoint } from '../test/launchEntryPoint';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { serverUrl: 'https://toran.test' } } }));
jest.mock('react-native-share', () => ({ Social: {} }));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  cancelAllScheduledNotificationsAsync: async () => {},
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: async () => {},
}));

test('signs in on the device adapters, and keeps the token in the secure store', async () => {
  const server = await launchEntryPoint(() => require('../index'));

  await fill('Mobile number', OWNER_PHONE);
  await press('Send code');
  await fill('6-digit code', server.getLastCode());

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  const { setItemAsync } = jest.requireMock('expo-secure-store');
  expect(setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String));
});
