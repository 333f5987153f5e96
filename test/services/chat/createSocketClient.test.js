import {
  createSocketClient,
  getReconnectDelayMs,
  HEARTBEAT_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from '../../../src/services/chat/createSocketClient';

let sockets;
let client;

function FakeWebSocket() {
  const socket = {send: jest.fn(), close: jest.fn()};
  sockets.push(socket);
  return socket;
}

function receiveFrame(type) {
  sockets.at(-1).onmessage({data: JSON.stringify({type})});
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  client = createSocketClient({
    WebSocket: FakeWebSocket,
    url: 'ws://lapel.invalid/ws',
    token: 'secret',
    onFrame: jest.fn(),
    onClose: jest.fn(),
  });
  client.connectSocket();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token is sent in the first frame', () => {
  sockets[0].onopen();

  expect(sockets[0].send.mock.calls).toEqual([['{"type":"auth","token":"secret"}']]);
});

test('an answered heartbeat keeps the socket', () => {
  receiveFrame('auth:success');

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  receiveFrame('pong');
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('an unanswered heartbeat closes the socket', () => {
  receiveFrame('auth:success');

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(sockets[0].close).toHaveBeenCalled();
});

test('a connection that never opens is abandoned', () => {
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(sockets[0].close).toHaveBeenCalled();
});

test('reconnection has no attempt limit', () => {
  for (let attempt = 0; attempt < 100; attempt += 1) {
    sockets.at(-1).onclose();
    jest.runOnlyPendingTimers();
  }

  expect(sockets).toHaveLength(101);
});

test('connectSocket skips the remaining backoff', () => {
  sockets[0].onclose();

  client.connectSocket();

  expect(sockets).toHaveLength(2);
});

test('connectSocket tests an open socket instead of opening another', () => {
  receiveFrame('auth:success');

  client.connectSocket();

  expect(sockets).toHaveLength(1);
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
});

test('disconnectSocket leaves no timer', () => {
  client.disconnectSocket();

  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [0, 0, 1000],
  [0, 1, 2000],
  [3, 0.5, 5000],
  [2000, 1, 30_000],
])('after %i failures, a random value of %d gives %i ms', (failureCount, random, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(random);

  expect(getReconnectDelayMs(failureCount)).toBe(expectedMs);
});
