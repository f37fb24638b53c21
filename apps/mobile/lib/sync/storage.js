import { AppError } from '../api/errors';

/** Android reads at most 2 MB a value, and a character takes at most 3 bytes. */
export const MAX_VALUE_LENGTH = 500_000;

/** The start of the keys of every account's records. */
export const RECORDS_KEY_PREFIX = 'toran/records/';

/** Returns the start of the keys of one user's `records`, `queue` or `log` for one account. */
export function getKeyPrefix(kind, { userId, accountId }) {
  return `toran/${kind}/${userId}/${accountId}/`;
}

/** Runs a storage read, and reports any failure as `storage_unreadable`. */
export async function runRead(read) {
  try {
    return await read();
  } catch (cause) {
    throw new AppError('storage_unreadable', `storage read failed: ${cause.message}`, { cause });
  }
}

/** Runs a storage write, and reports any failure as `storage_full`, its only common cause. */
export async function runWrite(write) {
  try {
    return await write();
  } catch (cause) {
    throw new AppError('storage_full', `storage write failed: ${cause.message}`, { cause });
  }
}

/** Lists the stored keys that start with `prefix`. */
export async function listKeys(storage, prefix) {
  return (await runRead(() => storage.getAllKeys())).filter((key) => key.startsWith(prefix));
}

/** Returns the values of `keys` in order, with null for a missing one. */
export async function readValues(storage, keys) {
  if (keys.length === 0) return [];
  const valuesByKey = new Map(await runRead(() => storage.multiGet(keys)));
  return keys.map((key) => valuesByKey.get(key) ?? null);
}

/** Writes `[key, value]` pairs. A failure may leave any of them written. */
export async function writeValues(storage, pairs) {
  if (pairs.length > 0) await runWrite(() => storage.multiSet(pairs));
}

/** Removes `keys`. */
export async function removeKeys(storage, keys) {
  if (keys.length > 0) await runWrite(() => storage.multiRemove(keys));
}

/** Removes every key that starts with `prefix`. */
export async function removeKeysWithPrefix(storage, prefix) {
  await removeKeys(storage, await listKeys(storage, prefix));
}
