const HEARTBEAT_INTERVAL_MS = 20_000;
const NORMAL_CLOSE_CODE = 1000;
const ABNORMAL_CLOSE_CODE = 1006;
const SESSION_ENDED_CLOSE_CODE = 4401;

/** Creates a replacement for the global WebSocket class, and the server's side of its instances. */
export function createSocketHub({ isReachable, isTokenValid, onSubscribe }) {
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

  /** With `tourId`, only the sockets that have subscribed to that tour receive `message`. */
  function broadcastMessage(message, tourId) {
    closeInvalidSockets();
    for (const socket of tokenBySocket.keys()) {
      if (!tourId || socket.tourIds.includes(tourId)) sendMessage(socket, message);
    }
  }

  function subscribeToTours(socket, tourIds) {
    const addedIds = tourIds.filter((tourId) => !socket.tourIds.includes(tourId));
    socket.tourIds = tourIds;
    addedIds.forEach((tourId) => onSubscribe(tourId));
  }

  class FakeWebSocket {
    static OPEN = 1;
    readyState = 0;
    tourIds = [];

    constructor() {
      if (isReachable()) Promise.resolve().then(() => acceptSocket(this));
      else closeSocket(this, ABNORMAL_CLOSE_CODE);
    }

    send(text) {
      const { type, token, tour_ids } = JSON.parse(text);
      if (tour_ids) subscribeToTours(this, tour_ids);
      if (type) return;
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

  return { FakeWebSocket, broadcastMessage, closeInvalidSockets };
}
