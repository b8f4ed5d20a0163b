import { requestWithIdleTimeout } from './idleTimeout';

beforeEach(() => {
  jest.useFakeTimers();
});

/** Returns the axios config of a request that never settles. */
function startRequest(signal = new AbortController().signal) {
  const request = jest.fn(() => new Promise(() => {}));
  requestWithIdleTimeout({ request }, { idleTimeoutMs: 10_000, signal });
  return request.mock.lastCall[0];
}

describe.each(['onDownloadProgress', 'onUploadProgress'])('after %s at 9 s', (callbackName) => {
  it.each([
    [9999, false],
    [10_000, true],
  ])('the request is aborted %i ms later: %s', (elapsedMs, isAborted) => {
    const config = startRequest();
    jest.advanceTimersByTime(9000);
    config[callbackName]({ progress: 0.5 });

    jest.advanceTimersByTime(elapsedMs);

    expect(config.signal.aborted).toBe(isAborted);
  });
});

it('aborts a request whose signal is already aborted', () => {
  const abortController = new AbortController();
  abortController.abort();

  const config = startRequest(abortController.signal);

  expect(config.signal.aborted).toBe(true);
});

it('reports the downloaded fraction', async () => {
  const onProgress = jest.fn();
  const request = async (config) => config.onDownloadProgress({ progress: 0.25 });
  const { signal } = new AbortController();

  await requestWithIdleTimeout({ request }, { idleTimeoutMs: 10_000, signal, onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});
