// All devices share one process, so the clock and the network look up the calling device's environment.
import { AsyncLocalStorage } from 'node:async_hooks';

import { AxiosError, getAdapter } from 'axios';

const environmentStorage = new AsyncLocalStorage();
const sendHttpRequest = getAdapter('http');
const SystemDate = Date;

/** `network` is 'online', 'drops_requests' or 'drops_responses'. */
export function createDeviceEnvironment(clockOffsetMs) {
  return { clockOffsetMs, network: 'online', requests: [], syncResults: [] };
}

/** Runs `task`, and every timer and request that it starts, in `environment`. */
export function runInEnvironment(environment, task) {
  return environmentStorage.run(environment, task);
}

export class DeviceDate extends SystemDate {
  constructor(...parameters) {
    super(...(parameters.length > 0 ? parameters : [DeviceDate.now()]));
  }

  static now() {
    return SystemDate.now() + (environmentStorage.getStore()?.clockOffsetMs ?? 0);
  }
}

/** Has no abort signal or timeout, so a request settles only when the server has finished it. */
async function forwardRequest(config, environment) {
  const response = await sendHttpRequest({ ...config, signal: undefined, timeout: 0, proxy: false });
  if (config.url === '/sync' && response.status === 200) {
    environment.syncResults.push(...JSON.parse(response.data).results);
  }
  return response;
}

/** An axios adapter that applies the device's network faults, and records what the server answered. */
export async function sendDeviceRequest(config) {
  const environment = environmentStorage.getStore() ?? createDeviceEnvironment(0);
  const { network } = environment;
  if (network === 'drops_requests') throw new AxiosError('request dropped', AxiosError.ERR_NETWORK);

  const request = forwardRequest(config, environment);
  environment.requests.push(request);
  const response = await request;
  if (network === 'drops_responses') throw new AxiosError('response dropped', AxiosError.ERR_NETWORK);
  return response;
}
