import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestStore, OWNER_PHONE } from '../../test/createTestStore';
import { createFakeDeviceServices } from '../../test/fakeDeviceServices';
import { fill, press, renderApp, renderStore } from '../../test/renderApp';

const createSignedOutStore = () =>
  createTestStore({ isSignedIn: false, services: createFakeDeviceServices() });

async function requestCode() {
  await fill('Mobile number', OWNER_PHONE);
  await press('Send code');
}

test('signs in as soon as the sixth digit of the code is entered', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  await requestCode();

  await fill('6-digit code', server.getLastCode());

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test.each([
  ['code_invalid', 'That code is wrong. Check it and try again.'],
  ['code_expired', 'That code has expired. Ask for a new one.'],
])('explains the error %s', async (code, expectedText) => {
  const { server } = await renderApp({ isSignedIn: false });
  server.setRoute('POST /auth/otp/verify', () => ({ status: 401, body: { error: { code } } }));
  await requestCode();

  await fill('6-digit code', '123456');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('still names the number after a wrong code', async () => {
  await renderApp({ isSignedIn: false });
  await requestCode();

  await fill('6-digit code', '000000');

  expect(screen.getByText(/^Sent to \+91 90000/)).toBeOnTheScreen();
});

test('says how long to wait after a rate limit', async () => {
  const { server } = await renderApp({ isSignedIn: false });
  server.setRoute('POST /auth/otp/request', () => ({
    status: 429,
    headers: { 'retry-after': '130' },
    body: { error: { code: 'rate_limited' } },
  }));

  await requestCode();

  expect(screen.getByText('Too many tries. Try again in 3 minutes.')).toBeOnTheScreen();
});

test('offers Retry when the server is unreachable', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  await act(async () => services.network.setOnline(false));
  await requestCode();

  await act(async () => services.network.setOnline(true));
  await press('Retry');

  expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
});

test('allows another code only after the countdown', async () => {
  const { clock } = await renderApp({ isSignedIn: false });
  await requestCode();
  expect(screen.getByRole('button', { name: 'Send again in 30 s' })).toBeDisabled();

  clock.advance(30_000);

  expect(await screen.findByRole('button', { name: 'Send again' })).toBeEnabled();
});

test('offers only e-mail when the server has no SMS gateway', async () => {
  const { server, store } = await createSignedOutStore();
  server.setRoute('GET /config', () => ({ status: 200, body: { isSmsEnabled: false } }));

  await renderStore(store);

  expect(await screen.findByRole('button', { name: 'Send link' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Mobile' })).toBeNull();
});

test('signs in from an e-mail link that launched the app', async () => {
  const { actions, server, services, store } = await createSignedOutStore();
  await actions.api.auth.requestLink({ email: 'asha@example.com' });
  services.linking.takeLaunchUrl = () => `toran://sign-in?token=${server.getLastCode()}`;

  await renderStore(store);

  expect(await screen.findByText('Set up your venue')).toBeOnTheScreen();
});

test('signs in from an e-mail link that arrives while the app is open', async () => {
  const { actions, server } = await renderApp({ isSignedIn: false });
  await actions.api.auth.requestLink({ email: 'asha@example.com' });
  const [, handleLink] = Linking.addEventListener.mock.lastCall;

  await act(async () => handleLink({ url: `toran://sign-in?token=${server.getLastCode()}` }));

  expect(await screen.findByText('Set up your venue')).toBeOnTheScreen();
});

test('explains a link that no longer works', async () => {
  await renderApp({ isSignedIn: false, launchUrl: 'toran://sign-in?token=used' });

  expect(await screen.findByText(/This link has expired/)).toBeOnTheScreen();
});
