import fs from 'node:fs';

import { startPreview } from './preview';
import { buildTemporaryDatabaseUrl, runServerModule, startServerProcess } from './server';

const SERVER_PROCESS_COUNT = 2;

/** Starts the preview and the server processes, and passes their addresses to the workers in `process.env`. */
export default async function setUpRun() {
  fs.mkdirSync(process.env.E2E_RUN_DIRECTORY, { recursive: true });
  process.env.DATABASE_URL = buildTemporaryDatabaseUrl();

  const preview = await startPreview();
  const serverProcesses = [];

  async function tearDownRun() {
    await Promise.all([preview, ...serverProcesses].map((service) => service.stopServer()));
    // The first server process creates the database.
    if (serverProcesses.length > 0) runServerModule('dev.drop_database');
  }

  try {
    for (let serverIndex = 0; serverIndex < SERVER_PROCESS_COUNT; serverIndex += 1) {
      serverProcesses.push(await startServerProcess({ previewUrl: preview.url }));
    }
  } catch (error) {
    await tearDownRun();
    throw error;
  }

  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_API_URLS = JSON.stringify(serverProcesses.map((serverProcess) => serverProcess.url));
  return tearDownRun;
}
