const HEARTBEAT_INTERVAL_MS = 20_000;
const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
const SESSION_ENDED_CLOSE_CODE = 4401;

/** Creates a replacement for the global WebSocket class, and the server's side of its instances. */
export function createSocketHub({ isReachable, isTokenValid }) {
  const tokenBySocket = new Map();

  // A promise, because Jest's fake timers also replace queueMicrotask.
  function emitEvent(socket, handlerName, event) {
    Promise.resolve().then(() => socket[handlerName]?.(event));
  }

  function sendMessage(socket, message) {
    emitEvent(socket, 'onmessage', { data: JSON.stringify(message) });
  }

  function acceptSocket(socket) {
    socket.readyState = FakeWebSocket.OPEN;
    socket.onopen?.();
  }

  function closeSocket(socket, code) {
    tokenBySocket.delete(socket);
    clearInterval(socket.heartbeatTimer);
    emitEvent(socket, 'onclose', { code });
  }

  function closeInvalidSockets() {
    for (const [socket, token] of tokenBySocket) {
      if (!isReachable()) closeSocket(socket, ABNORMAL_CLOSE_CODE);
      else if (!isTokenValid(token)) closeSocket(socket, SESSION_ENDED_CLOSE_CODE);
    }
  }

  function publishMessage(message) {
    closeInvalidSockets();
    for (const socket of tokenBySocket.keys()) sendMessage(socket, message);
  }

  class FakeWebSocket {
    static OPEN = 1;
    readyState = 0;

    constructor() {
      if (isReachable()) Promise.resolve().then(() => acceptSocket(this));
      else closeSocket(this, ABNORMAL_CLOSE_CODE);
    }

    send(text) {
      const { type, token } = JSON.parse(text);
      if (type === 'heartbeat') return;
      if (!isTokenValid(token)) {
        closeSocket(this, SESSION_ENDED_CLOSE_CODE);
        return;
      }
      tokenBySocket.set(this, token);
      sendMessage(this, { type: 'ready' });
      this.heartbeatTimer = setInterval(
        () => sendMessage(this, { type: 'heartbeat' }),
        HEARTBEAT_INTERVAL_MS,
      );
    }

    close() {
      closeSocket(this, NORMAL_CLOSE_CODE);
    }
  }

  return { FakeWebSocket, publishMessage, closeInvalidSockets };
}
