import { openEventSocket } from './eventSocket';

function openSocket() {
  const sockets = [];
  class FakeWebSocket {
    send = jest.fn();
    close = jest.fn();
    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
  }
  const onStale = jest.fn();
  const close = openEventSocket(
    { serverUrl: 'https://toran.test', WebSocket: FakeWebSocket },
    { token: 'secret', onEvent() {}, onStale },
  );
  return { sockets, onStale, close };
}

const HEARTBEAT = { data: '{"type":"heartbeat"}' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the token as the first message and not in the URL', () => {
  const [socket] = openSocket().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://toran.test/sync/events');
  expect(socket.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

it('stays connected while heartbeats arrive', () => {
  const { sockets } = openSocket();

  jest.advanceTimersByTime(50_000);
  sockets[0].onmessage(HEARTBEAT);
  jest.advanceTimersByTime(50_000);

  expect(sockets).toHaveLength(1);
});

it('reconnects after two missed heartbeats', () => {
  const { sockets } = openSocket();

  jest.advanceTimersByTime(61_000);

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

it('asks for a sync once it has reconnected', () => {
  const { sockets, onStale } = openSocket();
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  sockets[1].onmessage(HEARTBEAT);

  expect(onStale).toHaveBeenCalledTimes(1);
});

it('asks for a sync when the server ends the session', () => {
  const { sockets, onStale } = openSocket();

  sockets[0].onclose({ code: 4401 });

  expect(onStale).toHaveBeenCalledTimes(1);
});

it('does not reconnect after it is closed', () => {
  const { sockets, close } = openSocket();
  sockets[0].onclose({ code: 1006 });

  close();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
