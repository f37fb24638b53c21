import { linking } from './linking';

jest.mock('expo-linking', () => {
  let launchUrl = 'toran://sign-in?token=abc';
  return { getLinkingURL: () => launchUrl, clearInitialURL: () => (launchUrl = null) };
});

test('returns the launch link only once', () => {
  const actualUrls = [linking.takeLaunchUrl(), linking.takeLaunchUrl()];

  expect(actualUrls).toEqual(['toran://sign-in?token=abc', null]);
});
