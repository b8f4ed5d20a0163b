import { create as createAxiosInstance } from 'axios';

import { AppError } from '../domain/errors';
import { requestWithIdleTimeout } from './idleTimeout';

const READ_TIMEOUT_MS = 10_000;
const WRITE_TIMEOUT_MS = 15_000;
const SESSION_END_CODES = ['session_expired', 'account_disabled'];

/** A captive portal or a proxy answers with its own page, under any status code. */
function isApiResponse({ status, data }) {
  if (status === 204) return true;
  if (typeof data !== 'object' || data === null) return false;
  return status < 300 || typeof data.code === 'string';
}

/** Every request resolves to the response body or rejects with an AppError. */
export function createHttpClient({ apiUrl, token, onSessionEnd, onReachabilityChange }) {
  const abortController = new AbortController();
  const axiosInstance = createAxiosInstance({
    baseURL: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });

  function createNetworkError(endpoint, message, cause) {
    onReachabilityChange?.(false);
    return new AppError('network_unavailable', `${endpoint} ${message}`, { endpoint, cause });
  }

  /** `isExpectedBody` distinguishes the API's success response from foreign JSON. */
  async function sendRequest(method, url, { data, params, isExpectedBody = () => true } = {}) {
    const endpoint = `${method} ${url}`;
    const idleTimeoutMs = method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
    const config = { method, url, data, params, idleTimeoutMs, signal: abortController.signal };
    const response = await requestWithIdleTimeout(axiosInstance, config).catch((cause) => {
      throw createNetworkError(endpoint, `failed: ${cause.message}`, cause);
    });

    const isSuccess = response.status < 300;
    if (!isApiResponse(response) || (isSuccess && !isExpectedBody(response.data))) {
      throw createNetworkError(endpoint, `returned status ${response.status} with an unexpected body`);
    }

    onReachabilityChange?.(response.status < 500);
    if (isSuccess) return response.data;

    const { code, message, field } = response.data;
    if (SESSION_END_CODES.includes(code)) onSessionEnd?.(code);
    throw new AppError(code, message, { field, endpoint });
  }

  return { sendRequest, abortRequests: () => abortController.abort() };
}
