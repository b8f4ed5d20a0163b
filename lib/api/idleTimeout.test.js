import { createIdleTimeoutRequester } from './idleTimeout';

const request = jest.fn(() => new Promise(() => {}));
let requester;

beforeEach(() => {
  jest.useFakeTimers();
  requester = createIdleTimeoutRequester(request);
});

/** Returns the axios config of a request that never settles. */
function startRequest(onProgress) {
  requester.requestWithIdleTimeout({ idleTimeoutMs: 10_000, onProgress });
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

it('aborts a request that starts after abortRequests', () => {
  requester.abortRequests();

  const config = startRequest();

  expect(config.signal.aborted).toBe(true);
});

it('reports the downloaded fraction', () => {
  const onProgress = jest.fn();
  const config = startRequest(onProgress);

  config.onDownloadProgress({ progress: 0.25 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});
