import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { buildTemporaryDatabaseUrl, startServerProcess } from '../../e2e/support/server';

/** Starts the real server on a database of its own. The variables are those that e2e/support reads. */
export default async function startServer() {
  process.env.E2E_RUN_DIRECTORY = fs.mkdtempSync(path.join(os.tmpdir(), 'tourcheck-convergence-'));
  process.env.DATABASE_URL = buildTemporaryDatabaseUrl();
  globalThis.serverProcess = await startServerProcess({});
  process.env.E2E_API_URLS = JSON.stringify([globalThis.serverProcess.url]);
}
