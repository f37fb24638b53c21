import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';

const createAccount = () => ApiClient.createAccount(buildHall().records);

test('an accountant shares the GSTR-1 workbook of a month', async ({ app }) => {
  await app.signIn(await ApiClient.signInToDemo('accountant'), 'Reports');

  await app.press('GST', 'radio');
  await app.press(/^Share GSTR-1/);

  expect(await app.takeExternalAction()).toMatchObject({
    type: 'shareFile',
    fileName: expect.stringMatching(/^GSTR1-\w{15}-\d{4}-\d{2}\.xlsx$/),
  });
});

test('the owner exports the account as a workbook', async ({ app }) => {
  await app.signIn(await createAccount(), 'AccountData');

  await app.press('Export to Excel');

  expect((await app.takeExternalAction()).fileName).toMatch(/^Toran-.*\.xlsx$/);
});

test('the owner deletes the account by typing its name', async ({ app }) => {
  const owner = await createAccount();
  await app.signIn(owner, 'AccountData');

  await app.press('Delete account');
  await app.fill('Type “Shubham Celebrations” to confirm', 'Shubham Celebrations');
  await app.press('Delete forever');

  await expect(app.getControl('Send code')).toBeVisible();
  expect((await owner.request('GET', '/sync?since=')).status).toBe(401);
});

test('a member leaves the account', async ({ app }) => {
  const owner = await createAccount();
  await app.signIn(await owner.addMember('staff'), 'AccountData');

  await app.press('Leave account');
  await expect(app.page.getByRole('alertdialog')).toBeVisible();
  await app.press('Leave account');

  await expect(app.getControl('Send code')).toBeVisible();
  expect(await owner.listRecords('member')).toContainEqual(
    expect.objectContaining({ role: 'staff', active: false }),
  );
});
