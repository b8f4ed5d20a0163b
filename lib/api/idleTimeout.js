/**
 * Sends the axios request `config`, and aborts it after `idleTimeoutMs` without upload or download progress.
 * On Android, axios's own `timeout` limits the whole call, which a large tour exceeds on a slow network.
 * `onProgress` takes the downloaded fraction.
 */
export async function requestWithIdleTimeout(
  axiosInstance,
  { idleTimeoutMs, signal, onProgress, ...config },
) {
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  let timer = null;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, idleTimeoutMs);
  }

  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);
  restartTimer();
  try {
    return await axiosInstance.request({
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
    signal.removeEventListener('abort', abortRequest);
  }
}
