import { createQueueStorage } from '../../lib/sync/queueStorage';
import { createFakeStorage } from '../../test/fakeServices';
import { buildMutation } from '../../test/hall';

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
