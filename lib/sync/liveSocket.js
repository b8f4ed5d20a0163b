import { shallow } from 'zustand/vanilla/shallow';

import { calculateRetryDelayMs } from '../domain/retryDelay';

// The server sends a heartbeat every 20 s. A socket that loses its signal gets no close event.
const IDLE_TIMEOUT_MS = 45_000;

/** A WebSocket that reconnects with backoff. `onDisconnect` reports the loss of a socket that was ready. */
export function createLiveSocket({ apiUrl, token, onMessage, onDisconnect }) {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`;
  let socket = null;
  let timer = null;
  let attemptCount = 0;
  let isReady = false;
  let subscribedTourIds = [];

  function closeSocket() {
    clearTimeout(timer);
    isReady = false;
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  /** A socket starts closing before its close event, which then reconnects. */
  function sendMessage(message) {
    if (socket && socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
  }

  function handleClose() {
    const wasReady = isReady;
    closeSocket();
    timer = setTimeout(openSocket, calculateRetryDelayMs(attemptCount));
    attemptCount += 1;
    if (wasReady) onDisconnect();
  }

  function restartIdleTimer() {
    clearTimeout(timer);
    timer = setTimeout(handleClose, IDLE_TIMEOUT_MS);
  }

  function handleMessage({ data }) {
    isReady = true;
    attemptCount = 0;
    restartIdleTimer();
    const message = JSON.parse(data);
    // The reply tells the server that this device still has a signal.
    if (message.type === 'heartbeat') sendMessage(message);
    onMessage(message);
  }

  function openSocket() {
    closeSocket();
    socket = new WebSocket(socketUrl);
    socket.onopen = () => sendMessage({ token, tour_ids: subscribedTourIds });
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    restartIdleTimer();
  }

  /** Replaces the subscriptions of this socket and of every later one. */
  function setSubscribedTourIds(tourIds) {
    if (shallow(tourIds, subscribedTourIds)) return;
    subscribedTourIds = tourIds;
    sendMessage({ type: 'subscribe', tour_ids: tourIds });
  }

  return { openSocket, closeSocket, setSubscribedTourIds, isConnected: () => isReady };
}
