import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_EXPO_PATH = path.resolve(__dirname, '../../scripts/preview-expo');

export async function servePreviewExport(exportDirectory) {
  const httpServer = createServer(sirv(exportDirectory, { single: true }));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  // WebAuthn accepts the name localhost as a relying party, but no IP address.
  const url = `http://localhost:${httpServer.address().port}`;
  return { url, stopServer: () => once(httpServer.close(), 'close') };
}

/** Serves a production export of the browser preview: the one in PREVIEW_EXPORT_DIRECTORY, or a new one. */
export async function startPreview() {
  if (process.env.PREVIEW_EXPORT_DIRECTORY) return servePreviewExport(process.env.PREVIEW_EXPORT_DIRECTORY);

  const exportDirectory = path.join(process.env.E2E_RUN_DIRECTORY, 'preview');
  execFileSync(PREVIEW_EXPO_PATH, ['export', '--output-dir', exportDirectory]);
  const preview = await servePreviewExport(exportDirectory);

  async function stopServer() {
    await preview.stopServer();
    fs.rmSync(exportDirectory, { recursive: true });
  }

  return { url: preview.url, stopServer };
}
