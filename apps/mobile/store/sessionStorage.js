import { readValues, runRead, runWrite, removeKeys, writeValues } from '../lib/sync/storage';

const CREDENTIALS_KEY = 'toran.session';
// The secure store is for small values, and a user may have any number of memberships.
const MEMBERSHIPS_KEY = 'toran/memberships';

/** @returns {Promise<import('../lib/api/schema').components['schemas']['Session'] | null>} */
export function readSession({ secureStore, storage }) {
  return runRead(async () => {
    const credentials = JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
    if (!credentials) return null;
    const [memberships] = await readValues(storage, [MEMBERSHIPS_KEY]);
    return { ...credentials, memberships: JSON.parse(memberships) ?? [] };
  });
}

/** Stores a session, with its token in the secure store. */
export async function writeSession({ secureStore, storage }, { memberships, ...credentials }) {
  await writeValues(storage, [[MEMBERSHIPS_KEY, JSON.stringify(memberships)]]);
  await runWrite(() => secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)));
}

/** Removes the stored session. */
export async function removeSession({ secureStore, storage }) {
  await runWrite(() => secureStore.removeItem(CREDENTIALS_KEY));
  await removeKeys(storage, [MEMBERSHIPS_KEY]);
}
