import { create as createAxiosInstance } from 'axios';

import { AppError } from '../domain/errors';
import { createIdleTimeoutRequester } from './idleTimeout';
import { REQUEST_TIMEOUT_MS } from '../domain/timeouts';

const SESSION_END_CODES = ['session_expired', 'account_disabled'];
// A reverse proxy answers with these while the server is down or restarting.
const GATEWAY_STATUSES = [502, 503, 504];

/** A captive portal or a proxy answers with its own page, under any status code. */
function isApiResponse({ status, data }) {
  if (status === 204) return true;
  if (typeof data !== 'object' || data === null) return false;
  return status < 300 || typeof data.code === 'string';
}

/** A request for a file gets its errors as JSON. */
function decodeFileResponse(buffer, _headers, status) {
  if (GATEWAY_STATUSES.includes(status)) return null;
  return status < 300 ? new Uint8Array(buffer) : JSON.parse(new TextDecoder().decode(buffer));
}

const FILE_CONFIG = { responseType: 'arraybuffer', transformResponse: decodeFileResponse };

function calculateRetryAtMs({ headers }) {
  const delaySeconds = Number(headers['retry-after']);
  return delaySeconds > 0 ? Date.now() + delaySeconds * 1000 : null;
}

/** Every request resolves to the response body or rejects with an AppError. */
export function createHttpClient({ apiUrl, token, onSessionEnd, onReachabilityChange }) {
  const defaultConfig = {
    baseURL: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  };
  // With inline requires, creating the instance here would initialize axios before the app's first frame.
  const { requestWithIdleTimeout, abortRequests } = createIdleTimeoutRequester((config) =>
    createAxiosInstance(defaultConfig).request(config),
  );

  /**
   * `isExpectedBody` distinguishes the API's success response from foreign JSON. A request that `isSave` may
   * have been applied although no response arrived, so it rejects with save_unconfirmed.
   */
  async function sendRequest(method, url, options = {}) {
    const { data, params, isFile = false, onProgress, isExpectedBody = () => true } = options;
    const { isSave = method !== 'GET', idleTimeoutMs = REQUEST_TIMEOUT_MS } = options;
    const endpoint = `${method} ${url}`;

    function createNetworkError(message, cause) {
      onReachabilityChange?.({ isOnline: false, isServerFailing: false });
      const code = isSave ? 'save_unconfirmed' : 'network_unavailable';
      return new AppError(code, `${endpoint} ${message}`, { endpoint, cause });
    }

    const config = {
      method,
      url,
      data,
      params,
      idleTimeoutMs,
      onProgress,
      ...(isFile && FILE_CONFIG),
    };
    const response = await requestWithIdleTimeout(config).catch((cause) => {
      throw createNetworkError(`failed: ${cause.message}`, cause);
    });

    if (GATEWAY_STATUSES.includes(response.status)) {
      response.data = {
        code: 'service_unavailable',
        message: `${endpoint} returned status ${response.status}`,
      };
    }

    const isSuccess = response.status < 300;
    if (!isApiResponse(response) || (isSuccess && !isExpectedBody(response.data))) {
      throw createNetworkError(`returned status ${response.status} with an unexpected body`);
    }

    const isServerFailing = response.status >= 500;
    onReachabilityChange?.({ isOnline: !isServerFailing, isServerFailing });
    if (isSuccess) return response.data;

    const { code, message, field } = response.data;
    if (SESSION_END_CODES.includes(code)) onSessionEnd?.(code);
    throw new AppError(code, message, { field, endpoint, isSave, retryAtMs: calculateRetryAtMs(response) });
  }

  return { sendRequest, abortRequests };
}
