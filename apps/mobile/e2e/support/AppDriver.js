import { expect } from '@playwright/test';
import kebabCase from 'lodash/kebabCase';

import { writeSession } from '../../store/sessionStorage';

/** Drives the app in one browser page, which stands for one phone. */
export class AppDriver {
  /** @param {import('@playwright/test').Page} page */
  constructor(page) {
    this.page = page;
  }

  /** Overrides the state of dev/devStore.js from the next launch on. */
  async configure(settings) {
    await this.page.addInitScript((overrides) => {
      globalThis.toranDevSettings = { ...globalThis.toranDevSettings, ...overrides };
    }, settings);
  }

  /** Stores an `ApiClient`'s session on the phone, and opens a route. */
  async signIn({ session }, routeName = 'Home', params = {}) {
    const entries = [];
    const secureStore = { setItem: async (key, value) => entries.push([`secure.${key}`, value]) };
    const storage = { multiSet: async (pairs) => entries.push(...pairs) };
    await writeSession({ secureStore, storage }, session);

    const blankUrl = `${process.env.E2E_APP_URL}/blank`;
    await this.page.route(blankUrl, (route) =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await this.page.goto(blankUrl);
    await this.page.evaluate(
      (pairs) => pairs.forEach((pair) => localStorage.setItem(...pair)),
      entries,
    );
    await this.open(routeName, params);
  }

  /** Launches the app on a route, as a link does. The page must be online. */
  async open(routeName, params = {}) {
    const query = new URLSearchParams(params);
    await this.page.goto(`${process.env.E2E_APP_URL}/${kebabCase(routeName)}?${query}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  goOffline() {
    return this.page.context().setOffline(true);
  }

  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** Finds a control by role and name. Of several it takes the last, which is the one in front. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  /** Finds text on the screen in front, leaving out the screens and tabs behind it. */
  getText(text) {
    const inFront = this.page.locator('xpath=//*[not(ancestor-or-self::*[@aria-hidden="true"])]');
    return this.page.getByText(text).and(inFront).filter({ visible: true }).last();
  }

  press(name, role) {
    return this.getControl(name, role).click();
  }

  fill(label, text) {
    return this.getControl(label, 'textbox').fill(text);
  }

  /** Opens the date or time field with that label, and picks `YYYY-MM-DD` or `HH:MM`. */
  async pickDateTime(label, value) {
    await this.press(new RegExp(`^${label}, `));
    await this.page.getByLabel(/^Picked /).fill(value);
    await this.press('Done');
  }

  /** Opens the select field with that label, and chooses an option. */
  async selectOption(label, optionName) {
    await this.press(new RegExp(`^${label}, `));
    await this.press(optionName, 'radio');
  }

  /** Waits for the app to share, print or open something, closes its preview, and returns it. */
  async takeExternalAction() {
    const handle = await this.page.waitForFunction(
      () => globalThis.toranDevStore.getState().visibleAction,
    );
    const action = await handle.jsonValue();
    await this.page.evaluate(() => globalThis.toranDevStore.setState({ visibleAction: null }));
    return action;
  }
}
