// All devices share one process, so the clock and the network look up the calling device's environment.
import { AsyncLocalStorage } from 'node:async_hooks';

import { AxiosError, getAdapter } from 'axios';
import { WebSocket } from 'ws';

const environmentStorage = new AsyncLocalStorage();
const sendHttpRequest = getAdapter('http');
const SystemDate = Date;

/**
 * `network` is 'online', 'drops_requests' or 'drops_responses'.
 * `exchanges` has a `{ config, response }` per request that left the device. `response` is null while in flight.
 */
export function createDeviceEnvironment(clockOffsetMs) {
  return { clockOffsetMs, network: 'online', exchanges: [], socket: null };
}

/** Runs `task`, and every timer, request and socket that it starts, in `environment`. */
export function runInEnvironment(environment, task) {
  return environmentStorage.run(environment, task);
}

/** Under 'drops_responses' the socket stays open and loses its messages. Any other change closes it. */
export function setNetwork(environment, network) {
  if (network !== environment.network && network !== 'drops_responses') environment.socket?.terminate();
  environment.network = network;
}

export class DeviceDate extends SystemDate {
  constructor(...parameters) {
    super(...(parameters.length > 0 ? parameters : [DeviceDate.now()]));
  }

  static now() {
    return SystemDate.now() + (environmentStorage.getStore()?.clockOffsetMs ?? 0);
  }
}

export class DeviceWebSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.environment = environmentStorage.getStore();
    this.environment.socket = this;
    // Node throws an error event that has no listener. The app handles the close event that follows it.
    this.on('error', () => {});
    if (this.environment.network !== 'online') this.terminate();
  }

  emit(eventName, ...parameters) {
    if (eventName === 'message' && this.environment.network !== 'online') return false;
    return runInEnvironment(this.environment, () => super.emit(eventName, ...parameters));
  }
}

/** Has no abort signal or timeout, so a request settles only when the server has finished it. */
export function forwardRequest(config) {
  return sendHttpRequest({ ...config, signal: undefined, timeout: 0, proxy: false });
}

/** An axios adapter that applies the device's network faults, and records what the server answered. */
export async function sendDeviceRequest(config) {
  const { network, exchanges } = environmentStorage.getStore() ?? createDeviceEnvironment(0);
  if (network === 'drops_requests') throw new AxiosError('request dropped', AxiosError.ERR_NETWORK);

  const exchange = { config, response: null };
  exchanges.push(exchange);
  exchange.response = await forwardRequest(config);
  if (network === 'drops_responses') throw new AxiosError('response dropped', AxiosError.ERR_NETWORK);
  // axios replaces `data` with its parsed value, and the recorded response keeps the text.
  return { ...exchange.response };
}
