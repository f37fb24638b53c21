import path from 'node:path';

import { buildHall } from '../../test/hall';
import { chooseCsvFile, chooseFile } from '../support/chooseFile';
import { ApiClient, expect, test } from '../support/fixtures';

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

test('import of several worksheets', async ({ app, capture }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Import');
  await chooseFile(app, 'Choose file', path.join(__dirname, '../support/worksheets.xlsx'));
  await expect(app.getText('Worksheets left out: April')).toBeVisible();
  await capture('import-worksheets');
  await app.press(/^Columns/);
  await app.getControl(/^Pehla hapta/).scrollIntoViewIfNeeded();
  await capture('import-worksheet-columns');
});

test('import that fails', async ({ app, capture }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Import');
  await chooseCsvFile(app, 'Choose file', ['Diary']);
  await expect(app.getText('This file has no row of headings.')).toBeVisible();
  await capture('import-error');
  await chooseCsvFile(app, 'Choose file', ['Date,Name,Xyz', '12/02/2040,Patil family,9000000001']);
  await expect(app.getText(/^Choose the column for/)).toBeVisible();
  await capture('import-missing-column');
  await app.press(/^Columns/);
  await app.selectOption('Xyz', 'Mobile number');
  await app.press('Check again');
  await expect(app.getControl('Import 1 booking')).toBeEnabled();
  await capture('import-ready');
  await app.goOffline();
  await app.press('Import 1 booking');
  await expect(app.getControl('Retry')).toBeVisible();
  await capture('import-interrupted');
});

test('import without permission', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo('frontdesk'), 'Import');
  await expect(app.getText('This is not part of your role')).toBeVisible();
  await capture('import-not-permitted');
});
