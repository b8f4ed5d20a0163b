import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_EXPO_PATH = path.resolve(__dirname, '../../scripts/preview-expo');

/** Serves a production export of the browser preview: the one in PREVIEW_EXPORT_DIRECTORY, or a new one. */
export async function startPreview() {
  const existingDirectory = process.env.PREVIEW_EXPORT_DIRECTORY;
  const newDirectory = path.join(process.env.E2E_RUN_DIRECTORY, 'preview');
  if (!existingDirectory) execFileSync(PREVIEW_EXPO_PATH, ['export', '--output-dir', newDirectory]);

  const httpServer = createServer(sirv(existingDirectory || newDirectory, { single: true }));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  async function stopServer() {
    await once(httpServer.close(), 'close');
    fs.rmSync(newDirectory, { recursive: true, force: true });
  }

  // WebAuthn accepts the name localhost as a relying party, but no IP address.
  return { url: `http://localhost:${httpServer.address().port}`, stopServer };
}
