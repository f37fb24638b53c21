import { ApiClient, createPhoneNumber, expect, test } from './support/fixtures';

const EMPTY_LIST_TITLES = {
  Bookings: 'No bookings yet',
  Customers: 'No customers yet',
  Rooms: 'No rooms yet',
  Menu: 'No dishes yet',
  Packages: 'No packages yet',
  Team: 'Only you so far',
};

async function signInByCode(app, phone) {
  await app.open('SignIn');
  await app.fill('Mobile number', phone);
  await app.press('Send code');
  await expect(app.getControl('6-digit code', 'textbox')).toBeVisible();
  const { body } = await ApiClient.getLastMessage(phone);
  await app.fill('6-digit code', body.match(/\d{6}/)[0]);
}

async function completeSetup(app) {
  await app.fill('Venue name', 'Lotus Hall');
  await app.fill('Guest capacity', '500');
  await app.selectOption('State', 'Maharashtra');
  await app.press('Next: time slots');
  await app.press('Next: set rates');
  await app.fill('Morning rate', '75000');
  await app.fill('Evening rate', '100000');
  await app.press('Finish');
}

test('Acceptance check 10: Empty start', async ({ app }) => {
  await signInByCode(app, createPhoneNumber());

  await completeSetup(app);

  for (const figure of [
    /Collected this month\W*₹0$/,
    /Dues outstanding\W*₹0$/,
    /^0\W*Events today/,
    /^0\W*This month/,
    /^0\W*Open enquiries/,
  ]) {
    await expect(app.getControl(figure)).toBeVisible();
  }
  await app.press('Enquiries', 'tab');
  await expect(app.getText('No enquiries yet')).toBeVisible();
  await app.press('Payments', 'tab');
  await expect(app.getText('Nothing is due')).toBeVisible();
  await app.press('More', 'tab');
  for (const [linkName, title] of Object.entries(EMPTY_LIST_TITLES)) {
    await app.press(linkName);
    await expect(app.getText(title)).toBeVisible();
    await app.press('Back');
  }
});

test('an e-mail link takes a new user to Setup', async ({ app }) => {
  const email = `owner${createPhoneNumber()}@example.com`;
  await app.open('SignIn');
  await app.press('E-mail', 'tab');
  await app.fill('E-mail address', email);
  await app.press('Send link');
  await expect(app.getText('Check your e-mail')).toBeVisible();
  const { body } = await ApiClient.getLastMessage(email);

  await app.open('SignIn', { token: body.match(/token=([\w-]+)/)[1] });

  await expect(app.getText('Set up your venue')).toBeVisible();
});

test('a test login opens the demo account in one tap', async ({ app }) => {
  await app.configure({ areToolsVisible: true });
  await app.open('SignIn');

  await app.press('Owner');

  await expect(app.getText('All venues')).toBeVisible();
});
