import { i18n, resolveLanguage } from './index';

test('falls back to English for languages that the app lacks', () => {
  expect(resolveLanguage([null, 'fr', 'de'])).toBe('en');
});

test('chooses the plural form by count', () => {
  expect([1, 2].map((count) => i18n.t('team.venueCount', { count }))).toEqual([
    '1 venue',
    '2 venues',
  ]);
});

test("leaves markup and placeholders in a user's text as they are", () => {
  const name = '<A&B> {{name}} $t(common.save)';

  expect(i18n.t('common.removeItem', { name })).toBe(`Remove ${name}`);
});
