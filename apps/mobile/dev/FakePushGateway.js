const handlers = new Set();

/**
 * Delivers a test message to the app.
 * @param {import('../lib/services/pushGateway').PushMessage} message
 */
export function emitTestMessage(message) {
  handlers.forEach((handler) => handler(message));
}

/** @returns {import('../lib/services/pushGateway').PushGateway} A gateway that schedules nothing. */
export function createFakePushGateway() {
  return {
    register: async () => {},
    refresh: async () => {},
    clear: async () => {},
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
