import { calculateRevenuePaise } from '../lib/domain/balance';
import { getMonthKey, getToday } from '../lib/domain/dates';
import { formatRupees, parseRupees, sumPaise } from '../lib/domain/money';
import { readDocumentText } from '../test/documentText';
import { getFigure } from './support/figures';
import { ApiClient, expect, test } from './support/fixtures';

const AMOUNT_PATTERN = /₹[\d,.]+$/;

async function readFigure(app, label) {
  const figure = app.getText(label).locator('..');
  return parseRupees(AMOUNT_PATTERN.exec(await figure.textContent())[0]);
}

// The viewport is tall enough for the virtualised list to draw every due.
test.use({ viewport: { width: 390, height: 6000 } });

test('Home and the Payments tab agree on the demo data', async ({ app }) => {
  const owner = await ApiClient.signInToDemo();
  const payments = await owner.listRecords('payment');
  const monthKey = getMonthKey(getToday());
  const expectedRevenue = calculateRevenuePaise(
    payments.filter(({ paidOn }) => paidOn.startsWith(monthKey)),
  );

  await app.signIn(owner);
  const homeDues = await readFigure(app, 'Dues outstanding');
  expect(await readFigure(app, 'Collected this month')).toBe(expectedRevenue);
  await app.press(/Dues outstanding/);

  const revenueCard = app.getText(/^Collected in/).locator('../..');
  await expect(revenueCard.getByText(formatRupees(expectedRevenue), { exact: true })).toBeVisible();
  await expect(getFigure(app, 'Dues outstanding', formatRupees(homeDues))).toBeVisible();
  const reminders = app.page.getByRole('button', { name: /^Remind/ });
  const readRowAmounts = () =>
    reminders.evaluateAll((buttons) =>
      buttons.map(({ ariaLabel }) => ariaLabel.split(' about ').at(-1)),
    );
  await expect.poll(async () => sumPaise((await readRowAmounts()).map(parseRupees))).toBe(homeDues);
});

for (const [name, description] of [
  ['Nair', 'an invoiced booking'],
  ['Shaikh', 'a booking with rooms'],
  ['Gill', 'a wedding of several functions'],
]) {
  test(`the Payments tab, Booking detail and the PDF agree on ${description}`, async ({ app }) => {
    await app.signIn(await ApiClient.signInToDemo(), 'Payments');
    const reminder = app.page
      .getByRole('button', { name: new RegExp(`^Remind .*${name}`) })
      .first();
    const duePaise = parseRupees(AMOUNT_PATTERN.exec(await reminder.getAttribute('aria-label'))[0]);
    const expectedText = `Balance ${formatRupees(duePaise, { showPaise: true })}`;

    await reminder.locator('xpath=preceding-sibling::*').click();
    await expect(getFigure(app, 'Balance', formatRupees(duePaise))).toBeVisible();
    await app.press('Share');
    expect(readDocumentText((await app.takeExternalAction()).html)).toContain(expectedText);

    await app.press(/^(Create invoice|Invoice)$/);
    await expect(
      getFigure(app, 'Balance', formatRupees(duePaise, { showPaise: true })),
    ).toBeVisible();
  });
}
