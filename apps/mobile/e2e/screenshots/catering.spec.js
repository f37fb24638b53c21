import { ApiClient, expect, test } from '../support/fixtures';
import {
  createDuplicateFoodAccount,
  createEmptyAccount,
  createLongValuesAccount,
  findDemoBooking,
} from '../support/venueAccounts';

test('food order and sheets', async ({ app, capture }) => {
  const owner = await ApiClient.signInToDemo();
  await app.signIn(owner, 'BookingDetail', {
    bookingId: (await findDemoBooking(owner, 'Kulkarni')).id,
  });
  await app.press(/^Food order/);
  await capture('catering-order');
  await app.press('Choose dishes');
  await capture('catering-dishes');
  await app.press('Done');
  await app.getControl('Delete food order').scrollIntoViewIfNeeded();
  await capture('catering-order-notes');
  await app.press('Close');
  await app.press(/^Event sheet/);
  await capture('event-sheet');
  await app.press('Kitchen', 'tab');
  await capture('kitchen-sheet');
});

test("a staff member's day", async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo('staff'), 'EventSheet');
  await expect(app.getControl('Print')).toBeVisible();
  await capture('event-sheet-day');
  await app.press('Kitchen', 'tab');
  await capture('kitchen-sheet-day');
});

test('menu and packages', async ({ app, capture }) => {
  await app.signIn(await ApiClient.signInToDemo(), 'Menu');
  await expect(app.getText('Starters')).toBeVisible();
  await capture('menu');
  await app.page.getByPlaceholder('Search dishes').fill('pizza');
  await capture('menu-no-results');
  await app.page.getByPlaceholder('Search dishes').clear();
  await app.press('Add dish');
  await capture('menu-dish');
  await app.open('Packages');
  await expect(app.getControl(/per guest/)).toBeVisible();
  await capture('packages');
  await app.press(/per guest/);
  await capture('package-form');
});

test('no dishes, packages or order', async ({ app, capture }) => {
  const { owner, bookingId } = await createEmptyAccount();
  await app.signIn(owner, 'Menu');
  await expect(app.getText('No dishes yet')).toBeVisible();
  await capture('menu-empty');
  await app.open('Packages');
  await expect(app.getText('No packages yet')).toBeVisible();
  await capture('packages-empty');
  await app.press('Add package');
  await app.press('Save');
  await capture('package-form-errors');
  await app.open('EventSheet');
  await expect(app.getText('No events on this day')).toBeVisible();
  await capture('event-sheet-empty');
  await app.open('KitchenSheet', { bookingId });
  await expect(app.getText('No food order yet')).toBeVisible();
  await capture('kitchen-sheet-empty');
  await app.press('Take food order');
  await app.press('Add a minimum guarantee');
  await app.fill('Veg plates', '320');
  await app.press('Save order');
  await capture('catering-order-errors');
});

test('food charged twice', async ({ app, capture }) => {
  const { owner, bookingId } = await createDuplicateFoodAccount();
  await app.signIn(owner, 'BookingDetail', { bookingId });
  await app.getControl('This is correct').scrollIntoViewIfNeeded();
  await capture('catering-duplicate');
  await app.press(/^Food order/);
  await app.getControl('Rate per plate', 'textbox').scrollIntoViewIfNeeded();
  await capture('catering-order-included');
});

test('food and packages with long values', async ({ app, capture }) => {
  const { owner, bookingId } = await createLongValuesAccount();
  await app.signIn(owner);
  for (const [routeName, name] of [
    ['Menu', 'menu-long'],
    ['Packages', 'packages-long'],
    ['CateringOrder', 'catering-order-long'],
    ['KitchenSheet', 'kitchen-sheet-long'],
    ['EventSheet', 'event-sheet-long'],
  ]) {
    await app.open(routeName, { bookingId });
    await expect(app.getText(/Venkatanarasimha/)).toBeVisible();
    await capture(name);
  }
});
