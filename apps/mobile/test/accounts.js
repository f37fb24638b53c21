import { randomUUID } from 'node:crypto';
import { createApi } from '../lib/api/createApi';
import { buildCreate } from '../lib/sync/changes';
import { buildMutation } from './changes';

/**
 * Either server.
 * @typedef {object} Backend
 * @property {string} serverUrl
 * @property {import('axios').AxiosAdapter} httpAdapter
 * @property {(phone: string) => Promise<object>} signIn Returns a session with no code.
 */

let lastPhone = 9_100_000_000;

/** Returns a phone number that no earlier call returned. */
export function createPhoneNumber() {
  return String(++lastPhone);
}

/** Returns the API of `backend` under a session, with shorthands for push and pull. */
export function connectUser(backend, session) {
  const api = createApi({ ...backend, getToken: () => session?.token });
  const push = (changes, updatedAt) => api.sync.pushMutations([buildMutation(changes, updatedAt)]);
  return {
    api,
    session,
    push,

    /** Pushes one mutation that must be applied. */
    async save(changes, updatedAt) {
      const { error } = await push(changes, updatedAt);
      if (error) throw new Error(`mutation was rejected: ${JSON.stringify(error)}`);
    },

    /** Lists an entity's records in the first page of a first sync. */
    list: async (entity) => (await api.sync.pullChanges('')).records[entity] ?? [],
  };
}

/** Signs a new user in, creates their account, and saves `changes` in it. */
export async function createOwner(backend, changes) {
  const { api } = connectUser(backend, await backend.signIn(createPhoneNumber()));
  const owner = connectUser(
    backend,
    await api.accounts.createAccount({ id: randomUUID(), name: 'Shubham' }),
  );
  if (changes) await owner.save(changes);
  return owner;
}

/** Invites a new user to the owner's account, and signs them in. */
export async function addMember(backend, owner, { role, venueIds }) {
  const phone = createPhoneNumber();
  const id = randomUUID();
  await owner.save([buildCreate('member', id, { role, venueIds, phone })]);
  return { id, ...connectUser(backend, await backend.signIn(phone)) };
}
