import fs from 'node:fs';

import { runServerModule } from '../../e2e/support/server';

export default async function stopServer() {
  await globalThis.serverProcess.stopServer();
  runServerModule('dev.drop_database');
  fs.rmSync(process.env.E2E_RUN_DIRECTORY, { recursive: true });
}
