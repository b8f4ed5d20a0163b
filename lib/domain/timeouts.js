import { AppError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;
/** The server ends a request after this long (`server/tourcheck/api/deadline.py`). */
export const SERVER_DEADLINE_MS = 9000;
/** The wait for the read that explains a refusal or confirms a save. */
export const FOLLOW_UP_TIMEOUT_MS = 3000;
/** The wait for all requests of one user command. It exceeds the sum of the other two. */
export const COMMAND_TIMEOUT_MS = 14_000;

/** Settles like `promise`, or rejects with `errorCode` after `timeoutMs`. It does not cancel the work. */
export function awaitWithTimeout(promise, timeoutMs, errorCode = 'request_timed_out') {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new AppError(errorCode, `exceeded timeoutMs=${timeoutMs}`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
