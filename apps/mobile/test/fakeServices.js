import { randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/**
 * Creates an AsyncStorage with Android's limit on a value, and with `multiSet` and `multiRemove`
 * that are not atomic, as on iOS. `beforeWrite(key)` runs before each key's write and may throw.
 */
export function createFakeStorage(values = new Map()) {
  function readValue(key) {
    const value = values.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > ANDROID_MAX_VALUE_BYTES) {
      throw new Error(`value of ${key} is too large`);
    }
    return value;
  }

  const storage = {
    values,
    beforeWrite() {},
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        storage.beforeWrite(key);
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        storage.beforeWrite(key);
        values.delete(key);
      }
    },
  };
  return storage;
}

/** Creates a clock that stands still at `timestamp` until it is set or advanced. */
export function createFakeClock(timestamp) {
  let nowMs = Date.parse(timestamp);
  return {
    now: () => nowMs,
    set: (nextTimestamp) => (nowMs = Date.parse(nextTimestamp)),
    advance: (durationMs) => (nowMs += durationMs),
  };
}

/** Creates a boolean that starts as true, and reports to each new subscriber as netinfo does. */
function createFakeSignal() {
  const listeners = new Set();
  let currentValue = true;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}

/** Creates the store's services for one phone. Requests fail while its network is offline. */
export function createFakeServices({ httpAdapter, ...overrides }) {
  const network = createFakeSignal();
  const appState = createFakeSignal();
  return {
    serverUrl: 'http://toran.test',
    deviceName: 'Test phone',
    createId: randomUUID,
    clock: Date,
    storage: createFakeStorage(),
    secureStore: createFakeStorage(),
    network: { subscribe: network.subscribe, setOnline: network.set },
    appState: { subscribe: appState.subscribe, setActive: appState.set },
    async httpAdapter(config) {
      if (!network.get()) {
        throw new AxiosError('network is offline', AxiosError.ERR_NETWORK, config);
      }
      return httpAdapter(config);
    },
    ...overrides,
  };
}
