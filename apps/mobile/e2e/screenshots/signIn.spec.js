import { ApiClient, createPhoneNumber, expect, test } from '../support/fixtures';

test('sign in by code', async ({ app, capture }) => {
  await app.open('SignIn');
  await app.fill('Mobile number', createPhoneNumber());
  await capture('sign-in');
  await app.press('Send code');
  await app.fill('6-digit code', '000000');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await capture('sign-in-wrong-code');
});

test('sign in by e-mail', async ({ app, capture }) => {
  await app.open('SignIn');
  await app.press('E-mail', 'tab');
  await app.fill('E-mail address', `owner${createPhoneNumber()}@example.com`);
  await app.goOffline();
  await app.press('Send link');
  await capture('sign-in-unreachable');
  await app.goOnline();
  await app.press('Retry');
  await expect(app.getText('Check your e-mail')).toBeVisible();
  await capture('sign-in-link-sent');
});

test('expired link and language picker', async ({ app, capture }) => {
  await app.open('SignIn', { token: 'used' });
  await expect(app.getControl('Start again')).toBeVisible();
  await capture('sign-in-link-expired');
  await app.press('More');
  await capture('language-picker');
});

test('setup with empty fields', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signIn());
  await app.press('Next: time slots');
  await capture('setup-errors');
});

test('setup', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signIn());
  await app.fill('Venue name', 'Lotus Hall');
  await app.fill('Guest capacity', '500');
  await capture('setup-details');
  await app.press(/^State, /);
  await capture('setup-state');
  await app.press('Maharashtra', 'radio');
  await app.press('Next: time slots');
  await capture('setup-slots');
  await app.press('Next: set rates');
  await app.fill('Morning rate', '75000');
  await capture('setup-rates');
  await app.press('Back');
  await app.press('Back');
  await app.press('Back');
  await capture('sign-out-question');
});
