// One suite, run against both servers, so that the in-memory one cannot drift from the real one.
import { START_TIMEOUT_MS, startGoServer } from '../goServer';
import { createMemoryServer } from '../server/createMemoryServer';
import { createMemoryAdapter } from '../server/transport';
import { describeBilling } from './billing';
import { describePull } from './pull';
import { describePush } from './push';
import { describeSignIn } from './signIn';

function startMemoryServer() {
  const server = createMemoryServer();
  return {
    httpAdapter: createMemoryAdapter(server),
    signIn: server.auth.signIn,
    getLastCode: server.getLastCode,
    stop() {},
  };
}

describe.each([
  ['in-memory server', startMemoryServer],
  ['Go server', () => startGoServer({ DEMO_DATA: 'false' })],
])('%s', (_, startServer) => {
  const backend = {};
  beforeAll(async () => {
    Object.assign(backend, await startServer());
  }, START_TIMEOUT_MS);
  afterAll(() => backend.stop?.());

  describe('sign-in', () => describeSignIn(backend));
  describe('push', () => describePush(backend));
  describe('pull', () => describePull(backend));
  describe('billing', () => describeBilling(backend));
});
