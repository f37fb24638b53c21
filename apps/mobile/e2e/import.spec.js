import path from 'node:path';

import sumBy from 'lodash/sumBy';

import { buildHall } from '../test/hall';
import { chooseCsvFile, chooseFile } from './support/chooseFile';
import { ApiClient, expect, test } from './support/fixtures';

// Saved by LibreOffice: two worksheets, a title, a header of two rows, merged dates and formulas.
const REGISTER_PATH = path.join(__dirname, 'support/register.xlsx');
// March has two unknown headings where February has Mobile and Advance, and April has no header.
const WORKSHEETS_PATH = path.join(__dirname, 'support/worksheets.xlsx');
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

test("imports an owner's workbook with exact totals and advances", async ({ app }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  await app.signIn(owner, 'Import');

  await chooseFile(app, 'Choose file', REGISTER_PATH);
  await expect(app.getText(/^The balance “Nil” is not the total less the advance/)).toBeVisible();
  await app.press('Import 6 bookings');
  await expect(app.getText('6 bookings imported')).toBeVisible();

  expect(sumBy(await owner.listRecords('booking'), 'openingTotalPaise')).toBe(4_70_000_00);
  expect(sumBy(await owner.listRecords('payment'), 'amountPaise')).toBe(1_05_000_00);
});

test('keeps an imported advance out of the cash count', async ({ app }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Import');
  await chooseCsvFile(app, 'Choose file', LINES);
  await app.press('Import 1 booking');
  await expect(app.getText('1 booking imported')).toBeVisible();

  await app.open('Reports');

  await expect(app.getText('No money was taken in this period')).toBeVisible();
});

test('shares the template', async ({ app }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Import');

  await app.press('Get the template');

  expect(await app.takeExternalAction()).toMatchObject({
    type: 'shareFile',
    fileName: 'Toran-bookings.xlsx',
  });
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

test('counts the rows of a batch whose response was lost', async ({ app }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'Import');
  await chooseCsvFile(app, 'Choose file', LINES);
  const loseResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await app.page.route(({ pathname }) => pathname === '/imports', loseResponse, { times: 1 });

  await app.press('Import 1 booking');
  await app.press('Retry');

  await expect(app.getText('1 booking imported')).toBeVisible();
});

test('reports a row whose slot was taken after the preview as left out', async ({ app }) => {
  const hall = buildHall();
  const owner = await ApiClient.createAccount(hall.records);
  await app.signIn(owner, 'Import');
  await chooseCsvFile(app, 'Choose file', LINES);
  await expect(app.getControl('Import 1 booking')).toBeEnabled();
  await owner.createRecords({ booking: [hall.buildBooking({ date: '2040-02-12' })] });

  await app.press('Import 1 booking');

  await expect(app.getText(/^2 rows were left out/)).toBeVisible();
});

test('reads the columns of a later worksheet as the user chooses', async ({ app }) => {
  const owner = await ApiClient.createAccount(buildHall().records);
  await app.signIn(owner, 'Import');
  await chooseFile(app, 'Choose file', WORKSHEETS_PATH);

  await app.press(/^Columns/);
  await app.selectOption('Xyz', 'Mobile number');
  await app.selectOption('Pehla hapta', 'Advance');
  await app.press('Check again');
  await app.press('Import 2 bookings');

  await expect(app.getText('2 bookings imported')).toBeVisible();
  expect(sumBy(await owner.listRecords('payment'), 'amountPaise')).toBe(45_000_00);
});
