import { randomUUID } from 'node:crypto';
import { MEMBER_PHONE, OWNER_PHONE, createTestStore, restartPhone } from '../test/createTestStore';
import { buildPaymentCreate } from '../test/changes';
import { buildHall } from '../test/hall';
import { waitForState } from '../test/waitForState';
import { selectMember, selectPermissions } from './member';

const hall = buildHall();
const booking = hall.buildBooking();
const records = { ...hall.records, booking: [booking] };

async function signIn({ actions, server }, phone) {
  await actions.api.auth.requestOtp({ phone });
  await actions.verifyOtp({ phone, code: server.getLastCode() });
}

/** Queues a payment as the manager, offline, and signs out after a restart. */
async function signOutWithQueuedPayment() {
  const { server, ...firstLaunch } = await createTestStore({ records, role: 'manager' });
  firstLaunch.services.network.setOnline(false);
  await firstLaunch.actions.saveMutation([buildPaymentCreate(booking)]);
  const phone = await restartPhone(firstLaunch);
  phone.services.network.setOnline(true);
  const push = server.setRoute('POST /sync/push', () => ({ status: 503 }));
  await phone.actions.signOut();
  server.setRoute('POST /sync/push', push);
  return { ...phone, server };
}

it('signs in by code and syncs the member', async () => {
  const phone = await createTestStore({ isSignedIn: false });

  await signIn(phone, OWNER_PHONE);
  await waitForState(phone.store, ({ sync }) => sync.isReady);

  expect(selectMember(phone.store.getState()).role).toBe('owner');
});

it('keeps the token in the secure store only', async () => {
  const { services, server, store } = await createTestStore();
  const token = [...server.auth.sessionsByToken.keys()].at(-1);

  expect([...services.secureStore.values.values()].join()).toContain(token);
  expect([...services.storage.values.values()].join()).not.toContain(token);
  expect(store.getState().session).not.toHaveProperty('token');
});

it('derives the implied permission of an accountant whose flags lack it', async () => {
  const { actions, server, store } = await createTestStore({ role: 'accountant' });
  const accountant = server.listRecords('rolePermission').find(({ role }) => role === 'accountant');
  server.putRecords({ rolePermission: [{ ...accountant, flags: ['reports.read'] }] });

  await actions.syncNow();

  expect(selectPermissions(store.getState())).toEqual(['reports.read', 'payment.read']);
});

it("opens a new account with the setup's changes", async () => {
  const phone = await createTestStore({ isSignedIn: false });
  await signIn(phone, '9000000099');

  await phone.actions.createAccount({ id: randomUUID(), name: 'Lotus' }, hall.changes);
  await phone.actions.syncNow();

  expect(phone.store.getState().records.getServerRecord('venue', hall.venue.id)).toBeDefined();
});

it('does not send a queued change under another user', async () => {
  const phone = await signOutWithQueuedPayment();

  await signIn(phone, OWNER_PHONE);
  await phone.actions.syncNow();

  expect(phone.server.listRecords('payment')).toEqual([]);
});

it('sends a queued change when the same user signs in again', async () => {
  const phone = await signOutWithQueuedPayment();

  await signIn(phone, MEMBER_PHONE);
  await phone.actions.syncNow();

  expect(phone.server.listRecords('payment')).toHaveLength(1);
});

it('signs a revoked member out, erases the records and keeps the queue', async () => {
  const { actions, server, services, store } = await createTestStore({ records, role: 'manager' });
  server.putRecords({ member: [{ ...selectMember(store.getState()), active: false }] });

  await actions.saveMutation([buildPaymentCreate(booking)]);
  await waitForState(store, ({ sessionStatus }) => sessionStatus === 'signedOut');
  await actions.stop();

  expect(store.getState().signOutReason).toBe('expired');
  expect(store.getState().records.list('booking')).toEqual([]);
  expect([...services.storage.values.keys()].map((key) => key.split('/')[1])).toEqual(['queue']);
  expect(services.secureStore.values.size).toBe(0);
});

it("ignores the previous account's late reply after a switch", async () => {
  const { actions, server, store } = await createTestStore({ records });
  const { accountId } = server.auth.createAccount(store.getState().session.userId, {
    id: randomUUID(),
    name: 'Lotus',
  });
  const pull = server.setRoute('GET /sync', async (request) => {
    server.setRoute('GET /sync', pull);
    await waitForState(store, ({ session }) => session.accountId === accountId);
    return pull({ ...request, params: { since: '' } });
  });
  const lateSync = actions.refresh();

  await actions.switchAccount(accountId);
  await Promise.all([lateSync, actions.syncNow()]);

  expect(store.getState().records.list('account')).toMatchObject([{ name: 'Lotus' }]);
  expect(store.getState().records.list('booking')).toEqual([]);
});

it('reports a secure store that cannot be read, and stays signed in', async () => {
  const phone = await createTestStore();
  jest
    .spyOn(phone.services.secureStore, 'getItem')
    .mockRejectedValueOnce(new Error('keychain is locked'));
  const { actions, store } = await restartPhone(phone);
  const statuses = [store.getState().sessionStatus];

  await actions.reloadStorage();

  expect([...statuses, store.getState().sessionStatus]).toEqual(['unreadable', 'signedIn']);
});
