/** Returns the function that sends requests through `sendAxiosRequest`, and the one that aborts all of them. */
export function createIdleTimeoutRequester(sendAxiosRequest) {
  const abortControllers = new Set();
  let isAborted = false;

  /**
   * Sends the axios request `config`, and aborts it after `idleTimeoutMs` without upload or download progress.
   * On Android, axios's own `timeout` limits the whole call, which a large tour exceeds on a slow network.
   * `onProgress` takes the downloaded fraction.
   */
  async function requestWithIdleTimeout({ idleTimeoutMs, onProgress, ...config }) {
    const abortController = new AbortController();
    let timer = null;

    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(() => abortController.abort(), idleTimeoutMs);
    }

    if (isAborted) abortController.abort();
    abortControllers.add(abortController);
    restartTimer();
    try {
      return await sendAxiosRequest({
        ...config,
        signal: abortController.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress({ progress }) {
          restartTimer();
          onProgress?.(progress);
        },
      });
    } finally {
      clearTimeout(timer);
      abortControllers.delete(abortController);
    }
  }

  /** Aborts the requests in flight, and every later one. */
  function abortRequests() {
    isAborted = true;
    for (const abortController of abortControllers) abortController.abort();
  }

  return { requestWithIdleTimeout, abortRequests };
}
