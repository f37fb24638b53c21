import { randomUUID } from 'node:crypto';
import { getToday } from '../../lib/domain/dates';
import { loadActor } from './access';
import { createAuth } from './auth';
import { issueInvoice, voidInvoice } from './billing';
import { Failure, ensure } from './failures';
import { pullChanges, pushMutations } from './sync';

const NO_CONTENT = { status: 204 };
const ID_PATTERN = /[0-9a-f-]{36}/;

/**
 * Creates a stand-in for the Go server, which the contract suite holds to the same behaviour.
 * The helpers that read and write records act on the first account.
 */
export function createMemoryServer({ clock = Date, versionsPerPage = Infinity } = {}) {
  const getNow = () => new Date(clock.now()).toISOString();
  const auth = createAuth(getNow);
  const getFirstDatabase = () => auth.databasesByAccountId.values().next().value;
  const eventListeners = new Set();
  const sendEvent = (event) => eventListeners.forEach((listener) => listener(event));

  function getSession({ token }) {
    ensure(auth.sessionsByToken.has(token), 'unauthenticated', 'token names no session');
    return auth.sessionsByToken.get(token);
  }

  function getContext(request) {
    const { userId, accountId } = getSession(request);
    const database = auth.databasesByAccountId.get(accountId);
    return {
      database,
      actor: loadActor(database, userId),
      now: getNow(),
      today: getToday(clock.now()),
    };
  }

  const replyWith =
    (handle, status = 200) =>
    (request) => ({ status, body: handle(request) });
  const replyEmpty = (handle) => (request) => {
    handle(request);
    return NO_CONTENT;
  };

  const routes = {
    'GET /config': replyWith(() => ({ isSmsEnabled: true })),
    'POST /auth/otp/request': replyEmpty(({ body }) => auth.requestOtp(body)),
    'POST /auth/otp/verify': replyWith(({ body }) => auth.verifyOtp(body)),
    'POST /auth/link/request': replyEmpty(({ body }) => auth.requestLink(body)),
    'POST /auth/link/verify': replyWith(({ body }) => auth.verifyLink(body)),
    'GET /auth/memberships': replyWith((request) =>
      auth.listMemberships(getSession(request).userId),
    ),
    'POST /auth/switch-account': replyWith((request) =>
      auth.switchAccount(getSession(request).userId, request.body),
    ),
    'POST /auth/logout': replyEmpty(({ token }) => auth.sessionsByToken.delete(token)),
    'POST /accounts': replyWith((request) =>
      auth.createAccount(getSession(request).userId, request.body),
    ),
    'GET /sync': replyWith((request) =>
      pullChanges(getContext(request), request.params.since, versionsPerPage),
    ),
    'POST /sync/push': (request) => pushMutations(getContext(request), request.body),
    'POST /invoices': replyWith((request) => issueInvoice(getContext(request), request.body), 201),
    'POST /invoices/:id/void': replyWith((request) =>
      voidInvoice(getContext(request), request.id, request.body),
    ),
    'PUT /push-token': replyEmpty(getSession),
    'PUT /documents/:id': replyEmpty(getSession),
    'GET /reminders': replyWith(() => []),
  };

  return {
    auth,
    sendEvent,
    getLastCode: auth.getLastSecret,
    listRecords: (entity) => getFirstDatabase().list(entity),

    /** Answers `{ method, path, token, params, body }` with `{ status, body, headers? }`. */
    async handleRequest(request) {
      const route = routes[`${request.method} ${request.path.replace(ID_PATTERN, ':id')}`];
      const error = {
        code: 'not_found',
        message: `no route for ${request.method} ${request.path}`,
      };
      if (!route) return { status: 404, body: { error } };
      try {
        return await route({ ...request, id: request.path.match(ID_PATTERN)?.[0] });
      } catch (failure) {
        if (!(failure instanceof Failure)) throw failure;
        return { status: failure.status, body: { error: failure.body } };
      }
    },

    /** Adds or replaces a route such as `POST /invoices/:id/void`, and returns the previous one. */
    setRoute(name, handle) {
      const previousRoute = routes[name];
      routes[name] = handle;
      return previousRoute;
    },

    subscribeToEvents(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },

    /** Stores records unchecked, as if another phone had written them. No event is sent. */
    putRecords(recordsByEntity) {
      const database = getFirstDatabase();
      database.runTransaction(() => {
        for (const [entity, records] of Object.entries(recordsByEntity)) {
          records.forEach((record) => database.put(entity, record));
        }
      });
    },

    /** Returns a function that restores the current data under a new epoch. */
    createBackup() {
      const database = getFirstDatabase();
      const restore = database.takeSnapshot();
      return () => {
        restore();
        database.epoch = randomUUID();
      };
    },
  };
}
