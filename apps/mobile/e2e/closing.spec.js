import { addDays, getToday } from '../lib/domain/dates';
import { readDocumentText } from '../test/documentText';
import { ApiClient, expect, test } from './support/fixtures';
import { buildResort } from './support/wedding';

const WEDDING_DATE = addDays(getToday(), -1);
const FUNCTIONS = {
  Wedding: { venue: 'Hall A', slot: 'Morning', dayOffset: 0, plates: 400, plateRupees: 750 },
  Mehndi: { venue: 'Hall B', slot: 'Evening', dayOffset: -2, plates: 150, plateRupees: 600 },
  Sangeet: { venue: 'Hall A', slot: 'Evening', dayOffset: -1, plates: 300, plateRupees: 900 },
  Reception: { venue: 'Lawn', slot: 'Night', dayOffset: 0, plates: 600, plateRupees: 1100 },
};

async function fillFunction(app, eventType) {
  const { venue, slot, dayOffset, plates } = FUNCTIONS[eventType];
  await app.selectOption('Venue', venue);
  await app.pickDateTime('Date', addDays(WEDDING_DATE, dayOffset));
  await app.press(new RegExp(`^${slot}`), 'checkbox');
  await app.press(eventType, 'radio');
  await app.fill('Guests', String(plates));
}

async function bookWedding(app) {
  await app.press('Add booking');
  await app.fill('Customer name', 'Gill family');
  await app.fill('Mobile number', '9000000014');
  await fillFunction(app, 'Wedding');
  await app.press('Add item');
  await app.press('Decoration', 'radio');
  await app.fill('Price before GST', '150000');
  await app.press('Add');
  await app.fill(/^Discount/, '50000');
  await app.press('Confirmed', 'radio');
  await app.press('Save booking');
}

async function assignRooms(app) {
  await app.press(/^Rooms/);
  await app.pickDateTime('Check-in', addDays(WEDDING_DATE, -2));
  await app.pickDateTime('Check-out', addDays(WEDDING_DATE, 1));
  await app.press('Select all free');
  await app.press('Save');
}

async function addFunctions(app) {
  await app.press('More actions');
  for (const eventType of ['Mehndi', 'Sangeet', 'Reception']) {
    await app.press('Add function');
    await fillFunction(app, eventType);
    await app.press('Save booking');
  }
}

async function orderFood(app) {
  for (const [eventType, { plates, plateRupees }] of Object.entries(FUNCTIONS)) {
    await app.press(new RegExp(`^\\d+ ?\\w{3} ?${eventType}`));
    await app.press(/^Food order/);
    await app.press('Add a minimum guarantee');
    await app.fill(/^Guaranteed/, String(plates));
    await app.fill(/^Rate per plate/, String(plateRupees));
    await app.press('Save order');
  }
}

async function takeDeposit(app) {
  await app.press('Security deposit');
  await app.fill('Amount', '50000');
  await app.press('Save');
  await expect(app.getText('Deposit taken')).toBeVisible();
}

async function closeEvent(app) {
  await app.open('Home');
  await app.press(/1 finished event to bill/);
  await app.press(/Gill wedding/);
  await app.fill('Mehndi plates', '130');
  await app.fill('Sangeet plates', '340');
  await app.fill('Wedding plates', '410');
  await app.fill('Reception plates', '685');
  await app.press('Generator · ₹8,000');
  await app.press('Overtime');
  await app.fill('Price before GST', '15000');
  await app.press('Add');
  await app.press('Return', 'radio');
  await expect(app.getText('₹23,87,919.00')).toBeVisible();
  await app.press('Save and review invoice');
}

test('bills a wedding of four functions at ₹23,87,919 and returns its deposit', async ({ app }) => {
  test.slow();
  const owner = await ApiClient.createAccount(buildResort());
  await app.signIn(owner);

  for (const step of [bookWedding, assignRooms, addFunctions, orderFood, takeDeposit, closeEvent]) {
    await test.step(step.name, () => step(app));
  }
  await app.press('Issue invoice');
  await app.press('Share PDF');

  const actualText = readDocumentText((await app.takeExternalAction()).html);
  expect(actualText).toContain('Taxable value ₹22,00,000.00');
  expect(actualText).toContain('Total ₹23,87,919.00 Paid ₹0.00 Balance ₹23,87,919.00');
  expect(await owner.listRecords('invoice')).toMatchObject([
    { taxableTotal: 2_200_000_00, grandTotal: 2_387_919_00 },
  ]);
  expect(await owner.listRecords('payment')).toContainEqual(
    expect.objectContaining({ kind: 'deposit_refund', amountPaise: 50_000_00 }),
  );
});
