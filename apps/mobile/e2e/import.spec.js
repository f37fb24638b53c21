import { buildHall } from '../test/hall';
import { chooseCsvFile } from './support/chooseFile';
import { ApiClient, expect, test } from './support/fixtures';

const LINES = [
  'Date,Slot,Customer name,Phone,Total,Advance',
  '12/02/2040,Evening,Patil family,+91 90000 00001,"₹1,00,000/-",25000',
  '31/02/2040,Evening,Mehta family,9000000002,50000,',
];

test('previews a file, and imports its ready rows once', async ({ app }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  await app.signIn(owner, 'Import');

  await chooseCsvFile(app, 'Choose file', LINES);
  await expect(app.getText('Row 3 · Mehta family')).toBeVisible();
  await expect(app.getText('Date: “31/02/2040” cannot be read')).toBeVisible();
  expect(await owner.listRecords('booking')).toEqual([]);
  await app.press('Import 1 booking');
  await expect(app.getText('1 booking imported')).toBeVisible();
  await app.open('Import');
  await chooseCsvFile(app, 'Choose file', LINES);

  await expect(app.getControl('Already in 1', 'radio')).toBeVisible();
  expect(await owner.listRecords('booking')).toMatchObject([
    { date: '2040-02-12', openingTotalPaise: 100_000_00 },
  ]);
});

test('reads a column as the field that the user chooses', async ({ app }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Import');
  await chooseCsvFile(app, 'Choose file', [
    'Date,Slot,Customer name,Xyz',
    '12/02/2040,Evening,Patil family,9000000001',
  ]);

  await app.press(/^Columns/);
  await app.selectOption('Xyz', 'Mobile number');
  await app.press('Check again');

  await expect(app.getControl('Import 1 booking')).toBeEnabled();
});
