import { ApiClient, test } from '../support/fixtures';

test('help', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Help');
  await app.press('How do I take an advance?');
  await capture('help');
});
