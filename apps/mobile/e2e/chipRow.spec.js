import { ApiClient, expect, test } from './support/fixtures';

test('a scrolling row of chips shows the one that a link selects', async ({ app }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Enquiries', { stage: 'lost' });

  await expect(app.getControl(/^Lost/, 'radio')).toBeInViewport({ ratio: 1 });
});
