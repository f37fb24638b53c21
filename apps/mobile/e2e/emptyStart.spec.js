import { ApiClient, expect, test } from './support/fixtures';

const EMPTY_TITLES_BY_TAB = { Enquiries: 'No enquiries yet', Payments: 'Nothing is due' };

const EMPTY_TITLES_BY_LINK = {
  Bookings: 'No bookings yet',
  Customers: 'No customers yet',
  Rooms: 'No rooms yet',
  Menu: 'No dishes yet',
  Packages: 'No packages yet',
  Team: 'Only you so far',
};

const ZERO_TILES = [
  /^Collected this month\s*₹0$/,
  /^Dues outstanding\s*₹0$/,
  /^0\s*Events today$/,
  /^0\s*This month$/,
  /^0\s*Open enquiries$/,
];

async function finishSetup(app) {
  await app.signIn(await ApiClient.signIn());
  await app.fill('Venue name', 'Lotus Hall');
  await app.fill('Guest capacity', '500');
  await app.selectOption('State', 'Maharashtra');
  await app.press('Next: time slots');
  await app.press('Next: set rates');
  await app.fill('Morning rate', '75000');
  await app.fill('Evening rate', '100000');
  await app.press('Finish');
}

async function expectEmptyState(app, title) {
  await expect(app.getText(title)).toBeVisible();
  await expect(app.getControl(/^(Add|Invite)\b/)).toBeVisible();
}

test('Acceptance check 10: Empty start', async ({ app }) => {
  await finishSetup(app);

  for (const name of ZERO_TILES) await expect(app.getControl(name)).toBeVisible();
  for (const [tabName, title] of Object.entries(EMPTY_TITLES_BY_TAB)) {
    await app.press(tabName, 'tab');
    await expectEmptyState(app, title);
  }
  await app.press('More', 'tab');
  for (const [linkName, title] of Object.entries(EMPTY_TITLES_BY_LINK)) {
    await app.press(linkName);
    await expectEmptyState(app, title);
    await app.press('Back');
  }
});

test('a new owner gets from Setup to a confirmed booking', async ({ app }) => {
  await finishSetup(app);

  await app.press('Add booking');
  await app.fill('Customer name', 'Mehta family');
  await app.fill('Mobile number', '9000000014');
  await app.press(/^Evening/, 'checkbox');
  await app.fill('Guests', '300');
  await app.press('Save booking');
  await app.press('Confirm booking');
  await app.press('Yes, confirm');

  await expect(app.getText('Mehta wedding')).toBeVisible();
  await expect(app.getText(/^Confirmed$/)).toBeVisible();
});
