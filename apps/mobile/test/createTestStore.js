import { randomUUID } from 'node:crypto';
import { createAppStore } from '../store/createAppStore';
import { writeSession } from '../store/sessionStorage';
import { buildMember } from './factories';
import { createFakeClock, createFakeServices } from './fakeServices';
import { createMemoryServer } from './server/createMemoryServer';
import { createMemoryAdapter, createMemoryWebSocket } from './server/transport';

export const TEST_NOW = '2026-12-01T06:00:00Z';
export const OWNER_PHONE = '9000000001';
export const MEMBER_PHONE = '9000000002';

const runningStores = [];
afterEach(() =>
  Promise.all(runningStores.splice(0).map((store) => store.getState().actions.stop())),
);

/** Starts a store on `services`, as a launch of the app does. It is stopped after the test. */
export async function startStore(services) {
  const store = createAppStore(services);
  runningStores.push(store);
  const { actions } = store.getState();
  await actions.start();
  return { store, actions, services };
}

/** Stops a phone's store, and starts another on the same storage and network. */
export async function restartPhone({ actions, services }) {
  await actions.stop();
  return startStore(services);
}

/** Starts a phone on an in-memory server. With a `session` it is signed in and synced. */
export async function startPhone(server, session, serviceOverrides) {
  const services = createFakeServices({
    httpAdapter: createMemoryAdapter(server),
    WebSocket: createMemoryWebSocket(server),
    ...serviceOverrides,
  });
  if (session) await writeSession(services, session);
  const phone = await startStore(services);
  if (session) await phone.actions.syncNow();
  return phone;
}

/**
 * Starts an in-memory server with one account, and a phone that is signed in to it.
 * @param {object} [options]
 * @param {string} [options.role] The member works at every venue in `records`.
 * @param {Record<string, object[]>} [options.records] The account's records, by entity.
 * @param {string} [options.now] The time at which the phone's and the server's clock stand.
 * @param {boolean} [options.isSignedIn] Without it, `OWNER_PHONE` signs in to the account.
 * @param {object} [options.services] Further services, or replacements.
 */
export async function createTestStore({
  role = 'owner',
  records = {},
  now = TEST_NOW,
  isSignedIn = true,
  services,
  versionsPerPage,
} = {}) {
  const clock = createFakeClock(now);
  const server = createMemoryServer({ clock, versionsPerPage });
  const { userId } = server.auth.signIn(OWNER_PHONE);
  server.auth.createAccount(userId, { id: randomUUID(), name: 'Shubham Celebrations' });
  server.putRecords(records);
  if (role !== 'owner') {
    const venueIds = (records.venue ?? []).map(({ id }) => id);
    server.putRecords({ member: [buildMember({ role, venueIds, phone: MEMBER_PHONE })] });
  }
  const session = isSignedIn
    ? server.auth.signIn(role === 'owner' ? OWNER_PHONE : MEMBER_PHONE)
    : null;
  return { server, clock, ...(await startPhone(server, session, { clock, ...services })) };
}
