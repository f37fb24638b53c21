import { getBackoffDelayMs } from './backoff';

/** The server sends a heartbeat every 25 seconds; two missed ones mean a dead connection. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket to the server open, and returns a function that closes it.
 * @param {{ serverUrl: string, WebSocket: typeof WebSocket }} services
 * @param {object} options
 * @param {string} options.token
 * @param {(event: import('../api/schema').components['schemas']['SyncEvent']) => void} options.onEvent
 * @param {() => void} options.onStale Called when events may have been missed or the session ended.
 */
export function openEventSocket({ serverUrl, WebSocket }, { token, onEvent, onStale }) {
  const url = `${serverUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/events`;
  let socket;
  let timer;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function reconnect() {
    closeSocket();
    failureCount += 1;
    restartTimer(connect, getBackoffDelayMs(failureCount));
  }

  function connect() {
    socket = new WebSocket(url);
    restartTimer(reconnect, HEARTBEAT_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      restartTimer(reconnect, HEARTBEAT_TIMEOUT_MS);
      if (failureCount > 0) onStale();
      failureCount = 0;
      onEvent(JSON.parse(data));
    };
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      reconnect();
      if (code === UNAUTHENTICATED_CLOSE_CODE) onStale();
    };
  }

  connect();
  return closeSocket;
}
