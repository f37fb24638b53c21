import { buildHall } from '../test/hall';
import { ApiClient, expect, test } from './support/fixtures';

// A shorter window shrinks the sheet's container as a phone's keyboard does.
const WINDOW_ABOVE_KEYBOARD = { width: 390, height: 340 };

test.beforeEach(async ({ app }) => {
  await app.signIn(await ApiClient.createAccount(buildHall().records), 'RoomInventory');
  await app.press('Add rooms');
});

test('a sheet keeps its focused input in view when its space shrinks', async ({ app, page }) => {
  const lastInput = app.getControl(/^Rate per night/, 'textbox');
  await lastInput.click();

  await page.setViewportSize(WINDOW_ABOVE_KEYBOARD);

  await expect(lastInput).toBeInViewport({ ratio: 0.9 });
});

test('a sheet closes when it is dragged down', async ({ app, page }) => {
  await app.getControl('Add rooms', 'heading').hover();

  await page.mouse.down();
  await page.mouse.move(100, 840, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
