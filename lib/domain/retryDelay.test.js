import { calculateRetryDelayMs } from './retryDelay';

it.each([
  [0, 1000],
  [1, 2000],
  [4, 16_000],
  [5, 30_000],
  [5000, 30_000],
])('limits the delay after %i attempts to %i ms', (attemptCount, expectedDelayMs) => {
  expect(calculateRetryDelayMs(attemptCount, 1)).toBe(expectedDelayMs);
});

it('halves the delay at the lowest jitter', () => {
  expect(calculateRetryDelayMs(3, 0)).toBe(4000);
});
