import { buildHall } from '../../test/hall';
import { chooseCsvFile } from '../support/chooseFile';
import { ApiClient, expect, test } from '../support/fixtures';

test('reports', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Reports');
  for (const name of ['Collections', 'Dues', 'Occupancy', 'Enquiries', 'GST']) {
    await app.press(name, 'radio');
    await capture(`report-${name.toLowerCase()}`);
  }
});

test('import', async ({ app, capture }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Import');
  await expect(app.getControl('Choose file')).toBeVisible();
  await capture('import');
  await chooseCsvFile(app, 'Choose file', [
    'Date,Slot,Party name,Mobile,Total,Advance',
    '12/02/2040,Evening,Patil family,9000000001,100000,25000',
    '12/02/2040,Evening,Gill family,9000000002,80000,',
    '31/02/2040,Evening,Mehta family,9000000003,50000,',
    '14/02/2040,Tea time,सुरेश जोशी,9000000004,50000,10000',
  ]);
  await expect(app.getControl('Import 1 booking')).toBeVisible();
  await capture('import-preview');
  await app.press(/^Columns/);
  await capture('import-columns');
  await app.press('Check again');
  await app.press('Import 1 booking');
  await expect(app.getText('1 booking imported')).toBeVisible();
  await capture('import-done');
});

test('account and data', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'AccountData');
  await expect(app.getControl('Export to Excel')).toBeVisible();
  await capture('account-data');
  await app.press('Delete account');
  await capture('account-delete');
});
