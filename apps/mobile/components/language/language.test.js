import { screen } from '@testing-library/react-native';

import { startStore } from '../../test/createTestStore';
import { press, renderApp, renderStore } from '../../test/renderApp';

const ENGLISH_LABEL = 'Mobile number';
const TAMIL_PATTERN = /[\u0B80-\u0BFF]/;

const getSendButton = () => screen.getAllByRole('button')[0];

test("follows the first of the phone's languages that the app has", async () => {
  await renderApp({ isSignedIn: false, services: { deviceLanguages: ['fr', 'ta', 'en'] } });

  expect(getSendButton()).toHaveTextContent(TAMIL_PATTERN);
});

test('applies a chosen language at once', async () => {
  await renderApp({ isSignedIn: false, services: { deviceLanguages: ['ta'] } });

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
