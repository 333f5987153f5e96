import {SECOND_MS} from '../../utils/dates';

export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
export const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_JITTER_MS = 29 * SECOND_MS;

const ANSWERED_FRAME_TYPES = ['ping', 'message:send', 'read'];

/** The jitter spreads the clients that one server restart disconnected. */
export function getReconnectDelayMs(failureCount) {
  const jitterRangeMs = Math.min(2 ** failureCount * SECOND_MS, MAX_RECONNECT_JITTER_MS);
  return MIN_RECONNECT_DELAY_MS + Math.random() * jitterRangeMs;
}

/** Keeps one authenticated socket open from `connectSocket` until `disconnectSocket`. */
export function createSocketClient({WebSocket, url, token, onFrame, onClose}) {
  let socket = null;
  let isAuthenticated = false;
  let isAwaitingResponse = false;
  let failureCount = 0;
  // One of the reconnection, the heartbeat and the response timeout is pending at a time.
  let timer;

  function replaceTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  // A dead connection reports nothing, so silence after a request is the only sign of it.
  function awaitResponse() {
    if (!isAwaitingResponse) {
      isAwaitingResponse = true;
      replaceTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    }
  }

  function sendFrame(frame) {
    if (!isAuthenticated) {
      return;
    }
    socket.send(JSON.stringify(frame));
    if (ANSWERED_FRAME_TYPES.includes(frame.type)) {
      awaitResponse();
    }
  }

  function sendPing() {
    sendFrame({type: 'ping'});
  }

  function receiveFrame(event) {
    const frame = JSON.parse(event.data);
    if (frame.type === 'auth:success') {
      isAuthenticated = true;
      failureCount = 0;
    }
    if (isAuthenticated) {
      isAwaitingResponse = false;
      replaceTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    }
    onFrame(frame);
  }

  /** Connects at once, without the remaining backoff, or tests the connection that is open. */
  function connectSocket() {
    if (socket) {
      sendPing();
      return;
    }
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({type: 'auth', token}));
    socket.onmessage = receiveFrame;
    socket.onclose = scheduleReconnect;
    // A close event follows every error event.
    socket.onerror = () => {};
    awaitResponse();
  }

  function disconnectSocket() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, {onopen: null, onmessage: null, onclose: null}).close();
      socket = null;
      isAuthenticated = false;
      isAwaitingResponse = false;
      onClose();
    }
  }

  function scheduleReconnect() {
    disconnectSocket();
    replaceTimer(connectSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  return {connectSocket, disconnectSocket, sendFrame};
}
