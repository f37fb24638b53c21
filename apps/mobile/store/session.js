import { createApi } from '../lib/api/createApi';
import { loadReplica } from '../lib/sync/replica';
import { createSerialRunner } from '../lib/sync/serialRunner';
import { RECORDS_KEY_PREFIX, getKeyPrefix, removeKeysWithPrefix } from '../lib/sync/storage';
import { buildClosedState } from './accountSync';
import { readSession, removeSession, writeSession } from './sessionStorage';

/** Creates the actions that start, change and end the session. They run one at a time. */
export function createSessionActions(services, { getState, setState }, accountSync) {
  const runSerially = createSerialRunner();
  const serialize =
    (action) =>
    (...parameters) =>
      runSerially(() => action(...parameters));
  const { deviceName, storage } = services;
  let token;
  let unsubscribeFromDevice;

  /** A 401 for an earlier session's token must not end the current session. */
  const expireSession = serialize(async (rejectedToken) => {
    if (rejectedToken === token) await endSession('expired');
  });
  const api = createApi({ ...services, getToken: () => token, onUnauthenticated: expireSession });

  async function showSession(session, signOutReason = null) {
    const closing = accountSync.close();
    const { token: sessionToken, ...publicSession } = session ?? {};
    token = sessionToken;
    setState({
      ...buildClosedState(getState().sync.isOnline),
      sessionStatus: session ? 'signedIn' : 'signedOut',
      session: session && publicSession,
      signOutReason,
    });
    await closing;
    if (session?.accountId) await accountSync.open(session);
  }

  async function beginSession(session) {
    await writeSession(services, session);
    await showSession(session);
  }

  /** Erases the records. The queue stays, for the same user and account only. */
  async function endSession(signOutReason) {
    await showSession(null, signOutReason);
    await removeSession(services);
    await removeKeysWithPrefix(storage, RECORDS_KEY_PREFIX);
  }

  async function loadSession() {
    try {
      await showSession(await readSession(services));
    } catch (storageError) {
      setState(({ sync }) => ({ sessionStatus: 'unreadable', sync: { ...sync, storageError } }));
    }
  }

  return {
    api,
    expireSession,
    reloadStorage: serialize(loadSession),

    /** Loads the stored session and starts its sync. It does nothing on a running store. */
    start: serialize(async () => {
      if (unsubscribeFromDevice) return;
      unsubscribeFromDevice = accountSync.subscribeToDevice();
      await loadSession();
    }),
    stop: serialize(() => {
      unsubscribeFromDevice?.();
      unsubscribeFromDevice = undefined;
      return accountSync.close();
    }),

    verifyOtp: serialize(async ({ phone, code }) =>
      beginSession(await api.auth.verifyOtp({ phone, code, deviceName })),
    ),
    verifyLink: serialize(async (linkToken) =>
      beginSession(await api.auth.verifyLink({ token: linkToken, deviceName })),
    ),
    switchAccount: serialize(async (accountId) =>
      beginSession(await api.auth.switchAccount(accountId)),
    ),

    /** Queues `changes` before the session is stored, so the account never opens without them. */
    createAccount: serialize(async ({ id, name }, changes = []) => {
      const session = await api.accounts.createAccount({ id, name });
      if (changes.length > 0) {
        await (await loadReplica(services, session, () => {})).saveMutation(changes);
      }
      await beginSession(session);
    }),

    /** Works offline: a token that the server could not be told about is gone from the phone. */
    signOut: serialize(async () => {
      if (token) {
        api.auth.logout().catch((error) => console.warn(`Logout request failed: ${error.code}`));
      }
      await endSession(null);
    }),

    leaveAccount: serialize(async () => {
      await api.accounts.leaveAccount();
      await endSession(null);
    }),

    deleteAccount: serialize(async (name) => {
      const { session } = getState();
      await api.accounts.deleteAccount(name);
      await endSession(null);
      await removeKeysWithPrefix(storage, getKeyPrefix('queue', session));
      await removeKeysWithPrefix(storage, getKeyPrefix('log', session));
    }),
  };
}
