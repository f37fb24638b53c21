import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { captureScreenshots } from './screenshots';

export { ApiClient, createPhoneNumber } from './ApiClient';
export { expect };

async function createDriver(page) {
  page.on('pageerror', (error) =>
    expect.soft(error.stack, 'uncaught error in the app').toBeUndefined(),
  );
  const app = new AppDriver(page);
  await app.configure({ serverUrl: process.env.E2E_SERVER_URL, areToolsVisible: false });
  return app;
}

export const test = baseTest.extend({
  app: async ({ page }, use) => use(await createDriver(page)),

  /** A second phone, with its own storage and connection. */
  otherApp: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await createDriver(await context.newPage()));
    await context.close();
  },

  capture: async ({ page }, use) => use((name) => captureScreenshots(page, name)),
});
