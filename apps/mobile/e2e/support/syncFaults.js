import { createQueueStorage } from '../../lib/sync/queueStorage';
import { createFakeStorage } from '../../test/fakeServices';
import { buildMutation } from '../../test/changes';

/** Queues each list of changes as a mutation, as if it was saved before the next launch. */
export async function storeMutations({ page }, { session }, changeLists) {
  const storage = createFakeStorage();
  const entries = changeLists.map((changes, index) => ({
    sequence: index + 1,
    mutation: buildMutation(changes),
  }));
  await createQueueStorage(storage, session).writeEntries(entries);
  await page.evaluate(
    (pairs) => pairs.forEach((pair) => localStorage.setItem(...pair)),
    [...storage.values],
  );
}

/** Resolves once the first sync is in the phone's storage. */
export function waitForStoredRecords({ page }) {
  return page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('/manifest')),
  );
}

/** Replaces each stored chunk of records with text that is not JSON. */
export function damageStoredRecords({ page }) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('toran/records/') && !key.endsWith('/manifest'))
      .forEach((key) => localStorage.setItem(key, '[{')),
  );
}

/** Makes every later write to the phone's storage fail, until the next launch. */
export function fillStorage({ page }) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('quota exceeded');
    };
  });
}

/** Handles the phone's pulls with `handleRoute`, and returns a function that stops doing so. */
export async function interceptPulls({ page }, handleRoute) {
  const isPull = ({ pathname }) => pathname === '/sync';
  await page.route(isPull, handleRoute);
  return () => page.unroute(isPull);
}
