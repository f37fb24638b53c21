import { AxiosError } from 'axios';
import { AppError } from '../../lib/api/errors';
import { createAppStore } from '../../store/createAppStore';
import { writeSession } from '../../store/sessionStorage';
import { createFakeServices } from '../fakeServices';
import { createRandom } from './random';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_ERRORS_MS = [0, 5000, -DAY_MS, 365 * DAY_MS, -365 * DAY_MS];
const INJECTED_FAULT_CODES = ['offline', 'timeout', 'storage_full'];

/** The simulation decides when a phone syncs, so each one believes that it is offline. */
const OFFLINE_NETWORK = {
  subscribe(listener) {
    listener(false);
    return () => {};
  },
};

/** The chance of each fault in percent: for each request, or for each user action. */
export const FAULT_PERCENTS = {
  lostRequest: 10,
  duplicateRequest: 10,
  lostResponse: 15,
  clockJump: 3,
  kill: 15,
};

/** Starts the app's real store on a network, a disk and a clock that fail as `seed` decides. */
export async function startSimulatedPhone(server, session, seed) {
  const random = createRandom(seed);
  let hasFaults = false;
  let remainingWriteCount = Infinity;
  let clockErrorMs = random.pickItem(CLOCK_ERRORS_MS);
  let store;
  const isKilled = () => remainingWriteCount < 0;
  const injectedFaults = new Set();

  function hasFault(name) {
    const isInjected = hasFaults && random.hasChance(FAULT_PERCENTS[name]);
    if (isInjected) injectedFaults.add(name);
    return isInjected;
  }

  async function sendWithFaults(config) {
    if (isKilled() || hasFault('lostRequest')) {
      throw new AxiosError('request was lost', 'ERR_NETWORK');
    }
    if (hasFault('duplicateRequest')) await server.httpAdapter({ ...config, validateStatus: null });
    const response = await server.httpAdapter(config);
    if (hasFault('lostResponse')) throw new AxiosError('response was lost', 'ETIMEDOUT');
    return response;
  }

  const services = createFakeServices({
    serverUrl: server.serverUrl,
    httpAdapter: sendWithFaults,
    network: OFFLINE_NETWORK,
    createId: random.createId,
    clock: { now: () => Date.now() + clockErrorMs },
  });
  await writeSession(services, session);
  services.storage.beforeWrite = () => {
    if (--remainingWriteCount >= 0) return;
    injectedFaults.add('interruptedWrite');
    throw new Error('process was killed');
  };

  async function restart() {
    await store?.getState().actions.stop();
    remainingWriteCount = Infinity;
    store = createAppStore(services);
    await store.getState().actions.start();
  }

  await restart();
  return {
    session,
    random,
    restart,
    injectedFaults,
    getState: () => store.getState(),
    setFaults: (value) => (hasFaults = value),

    /** Runs `action`, sometimes with a kill after a few storage writes or a jump of the clock. */
    async run(action) {
      if (hasFault('clockJump')) clockErrorMs = random.pickItem(CLOCK_ERRORS_MS);
      const willBeKilled = hasFault('kill');
      if (willBeKilled) remainingWriteCount = random.pickInteger(8);
      try {
        await action(store.getState());
      } catch (error) {
        if (!(
          hasFaults &&
          error instanceof AppError &&
          INJECTED_FAULT_CODES.includes(error.code)
        )) {
          throw error;
        }
      }
      if (willBeKilled) await restart();
    },
  };
}
