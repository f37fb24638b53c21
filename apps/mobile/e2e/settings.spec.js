import { buildMenuItem } from '../test/factories';
import { buildHall } from '../test/hall';
import { ApiClient, createPhoneNumber, expect, test } from './support/fixtures';
import { setRoleFlags } from './support/roles';

test('a language chosen on Sign in applies at once and after a restart', async ({ app }) => {
  await app.open('SignIn');

  await app.press('हिन्दी', 'radio');

  await expect(app.getControl('कोड भेजें')).toBeVisible();
  await app.open('SignIn');
  await expect(app.getControl('कोड भेजें')).toBeVisible();
});

test("a venue added offline reaches the server with another venue's menu", async ({ app }) => {
  const { records, venue } = buildHall();
  const menuItem = buildMenuItem({ venueId: venue.id });
  const owner = await ApiClient.createAccount({ ...records, menuItem: [menuItem] });
  await app.signIn(owner, 'AddVenue');
  await app.fill('Venue name', 'Rooftop');
  await app.goOffline();
  await app.fill('Guest capacity', '120');
  await app.selectOption('Copy slots, menu and packages from', venue.name);
  await app.press('Next: time slots');
  await app.press('Next: set rates');
  await app.press('Finish');
  await expect(app.getText('Offline – 1 change waiting')).toBeVisible();

  await app.goOnline();

  await expect.poll(() => owner.listRecords('menuItem')).toHaveLength(2);
  expect(await owner.listRecords('slot')).toHaveLength(4);
});

test('a member who cannot see prices renames a slot and leaves its rate', async ({ app }) => {
  const { records, venue, evening } = buildHall();
  const owner = await ApiClient.createAccount(records);
  await setRoleFlags(owner, 'staff', ['settings.write']);
  await app.signIn(await owner.addMember('staff'), 'VenueSlots', { venueId: venue.id });

  await app.press(/Evening/);
  await app.fill('Slot name', 'Night');
  await app.press('Save');

  await expect
    .poll(() => owner.listRecords('slot'))
    .toContainEqual(
      expect.objectContaining({ label: 'Night', baseRatePaise: evening.baseRatePaise }),
    );
});

test('a lost phone is signed out from another one', async ({ app, otherApp }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  const phone = createPhoneNumber();
  await otherApp.signIn(await owner.addMember('manager', { phone }));
  await app.signIn(await ApiClient.signIn(phone), 'Devices');

  await app.press(/^Sign out ./);
  await app.press('Sign out');

  await expect(otherApp.getText('You were signed out')).toBeVisible();
});
