import { buildMember, buildVenue } from '../test/factories';
import { buildHall } from '../test/hall';
import { ApiClient, createPhoneNumber, expect, test } from './support/fixtures';

test('an invited person lands on Home', async ({ app, otherApp }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  const phone = createPhoneNumber();
  await app.signIn(owner, 'MemberForm');
  await app.fill('Name', 'Ravi');
  await app.fill('Mobile number', phone);
  await app.press('Add to team');
  await expect.poll(() => owner.listRecords('member')).toHaveLength(2);

  await otherApp.signIn(await ApiClient.signIn(phone));

  await expect(otherApp.getControl('Home', 'tab')).toBeVisible();
});

test('a revoked member is signed out without a refresh', async ({ app, otherApp }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  await otherApp.signIn(await owner.addMember('manager', { name: 'Meera' }));
  await app.signIn(owner, 'Team');

  await app.press(/Meera/);
  await app.press('Remove access');
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Remove access' }).click();

  await expect(otherApp.getText('You were signed out')).toBeVisible();
});

test("a granted permission shows its tab on the member's phone", async ({ app, otherApp }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  await otherApp.signIn(await owner.addMember('staff'));
  await app.signIn(owner, 'RolePermissions');

  await app.press('Staff', 'radio');
  await app.press('See payments and dues', 'switch');
  await app.press('Save');

  await expect(otherApp.getControl('Payments', 'tab')).toBeVisible();
});

test('an invitation that arrives later shows on the next visit to More', async ({ app }) => {
  const phone = createPhoneNumber();
  const createAccount = () => ApiClient.createAccount(buildHall().records);
  const [firstOwner, secondOwner] = await Promise.all([createAccount(), createAccount()]);
  await app.signIn(await firstOwner.addMember('staff', { phone }), 'More');
  await app.press('Home', 'tab');
  await secondOwner.addMember('staff', { phone });

  await app.press('More', 'tab');

  await expect(app.getControl('Switch account')).toBeVisible();
});

test('a member of two accounts switches between them', async ({ app }) => {
  const phone = createPhoneNumber();
  const inviteTo = (venue) =>
    ApiClient.createAccount({
      venue: [venue],
      member: [buildMember({ phone, venueIds: [venue.id] })],
    });
  await inviteTo(buildVenue({ name: 'Lotus Hall' }));
  await app.signIn(await ApiClient.signIn(phone));
  await inviteTo(buildVenue({ name: 'Rose Lawn' }));

  await app.press('More', 'tab');
  await app.press('Switch account');
  await app.page.getByRole('radio', { checked: false }).click();

  await expect(app.getText('Rose Lawn')).toBeVisible();
});
