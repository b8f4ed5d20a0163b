import { isZipFile } from './responseChecks';

// The server sends nothing until it has written the whole workbook.
const EXPORT_IDLE_TIMEOUT_MS = 60_000;

export function createExportsApi(sendRequest) {
  return {
    /**
     * @param {import('./schema').operations['export_guests']['parameters']['query']} params
     * @returns {Promise<Uint8Array>} An XLSX file.
     */
    downloadWorkbook: (params, onProgress) =>
      sendRequest('GET', '/exports/guests', {
        params,
        isFile: true,
        isExpectedBody: isZipFile,
        idleTimeoutMs: EXPORT_IDLE_TIMEOUT_MS,
        onProgress,
      }),
  };
}
