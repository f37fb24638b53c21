import { screen } from '@testing-library/react-native';

import { launchEntryPoint } from '../test/launchEntryPoint';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'computer.test:8081' } }));

// Importing a library that Expo Go lacks would throw here, since none of them is mocked.
test('looks for the dev server on the computer that serves the bundle', async () => {
  await launchEntryPoint(() => require('./index'));

  expect(await screen.findByText(/dev server at http:\/\/computer\.test:8080/)).toBeOnTheScreen();
});
