const BASE_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Capped exponential backoff. The jitter keeps phones that lost the server together from retrying together. */
export function calculateRetryDelayMs(attemptCount, jitter = Math.random()) {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  return Math.round(delayMs * (0.5 + jitter / 2));
}
