import { addDays, getToday } from '../lib/domain/dates';
import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';

test('sends the free dates on WhatsApp while offline', async ({ app }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records));
  await app.press('Find a date');
  await app.goOffline();

  await app.press(/^Send the first/);

  const action = await app.takeExternalAction();
  expect(action.text).toContain('Shubham Hall: Morning ₹1,00,000, Evening ₹1,00,000');
});

test('holds a found date for the guest count that was asked for', async ({ app }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'DateFinder');

  await app.fill('Guests', '420');
  await app.page
    .getByRole('button', { name: /^Hold, .*Evening/ })
    .first()
    .click();

  await expect(app.getText('Hall rental, Evening')).toBeVisible();
  await expect(app.getControl('Guests', 'textbox')).toHaveValue('420');
});

test("prices the owner's own muhurat at the muhurat rate", async ({ app }) => {
  const hall = buildHall();
  const evening = { ...hall.evening, muhuratRatePaise: 150_000_00 };
  const date = addDays(getToday(), 20 * 365);
  const owner = await ApiClient.createAccount({ ...hall.records, slot: [evening] });
  await app.signIn(owner, 'AuspiciousDates');

  await app.press('Add date');
  await app.pickDateTime('Date', date);
  await app.fill('Name', 'Tamil muhurtham');
  await app.press('Save');
  await expect.poll(() => owner.listRecords('auspiciousDate')).toHaveLength(1);
  await app.open('Calendar', { date });

  await expect(app.getText('Tamil muhurtham')).toBeVisible();
  await expect(app.getText('₹1,50,000')).toBeVisible();
});
