import { AxiosError, CanceledError } from 'axios';

import { matchOperation } from './contract';
import { respondToRequest } from './router';

function parseRequest(config) {
  return {
    ...matchOperation(config.method.toUpperCase(), config.url),
    query: config.params ?? {},
    body: config.data && JSON.parse(config.data),
    token: config.headers.Authorization?.replace('Bearer ', ''),
  };
}

function waitForDelay(delayMs, { signal }) {
  let handleAbort;

  return new Promise((resolve, reject) => {
    handleAbort = () => reject(new CanceledError());
    signal.addEventListener('abort', handleAbort);
    setTimeout(resolve, delayMs);
  }).finally(() => signal.removeEventListener('abort', handleAbort));
}

/** Creates an axios adapter backed by `database`. It calls `onRequest` for each request that is not dropped. */
export function createHttpAdapter({ database, isReachable, takeFaultEffect, onRequest }) {
  async function sendRequest(config) {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (!isReachable()) throw networkError;

    const request = parseRequest(config);
    const fault = takeFaultEffect(request.operation.route);
    if (fault.isRequestDropped) throw networkError;

    onRequest(request);
    const response = fault.proxyResponse ?? respondToRequest(database, request, fault);
    fault.onDrop?.();
    if (fault.isResponseDropped) throw networkError;
    if (fault.delayMs) await waitForDelay(fault.delayMs, config);
    const isEncoded = config.responseType === 'arraybuffer' && typeof response.data === 'string';
    const data = isEncoded ? new TextEncoder().encode(response.data) : response.data;
    return { ...response, data, headers: fault.headers ?? {}, config };
  }

  return (config) =>
    sendRequest(config).catch((error) => {
      // The app handles any adapter error as a network failure. console.error makes this one fail the test.
      if (!error.isAxiosError) console.error(error);
      throw error;
    });
}
