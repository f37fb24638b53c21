import { act, screen } from '@testing-library/react-native';

import { startStore } from '../../test/createTestStore';
import { press, renderApp, renderStore } from '../../test/renderApp';

const ENGLISH_LABEL = 'Mobile number';
const TAMIL_PATTERN = /[\u0B80-\u0BFF]/;

const getSendButton = () => screen.getAllByRole('button')[0];

test("follows the first of the phone's languages that the app has", async () => {
  await renderApp({
    isSignedIn: false,
    services: { getDeviceLanguages: () => ['fr', 'ta', 'en'] },
  });

  expect(getSendButton()).toHaveTextContent(TAMIL_PATTERN);
});

test("follows a change of the phone's language on return to the app", async () => {
  const getDeviceLanguages = jest.fn(() => ['en']);
  const { services } = await renderApp({ isSignedIn: false, services: { getDeviceLanguages } });
  await act(async () => services.appState.setActive(false));
  getDeviceLanguages.mockReturnValue(['ta']);

  await act(async () => services.appState.setActive(true));

  expect(getSendButton()).toHaveTextContent(TAMIL_PATTERN);
});

test('applies a chosen language at once', async () => {
  await renderApp({ isSignedIn: false, services: { getDeviceLanguages: () => ['ta'] } });

  await press('English', 'radio');

  expect(screen.getByText(ENGLISH_LABEL)).toBeOnTheScreen();
});

test("keeps a chosen language over the phone's after a restart", async () => {
  const { services } = await renderApp({ isSignedIn: false });
  await press('More');
  await press('தமிழ்', 'radio');
  screen.unmount();

  await renderStore((await startStore(services)).store);

  expect(getSendButton()).toHaveTextContent(TAMIL_PATTERN);
});
