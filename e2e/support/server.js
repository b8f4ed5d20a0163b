import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import timers from 'node:timers/promises';

import getPort from 'get-port';

const CURRENT_CHECKOUT = path.resolve(__dirname, '../..');
const SERVER_PYTHON_PATH = 'scripts/server-python';
const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432';
const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

/** Returns the URL of a database with a random name, on the PostgreSQL server of DATABASE_URL. */
export function buildTemporaryDatabaseUrl() {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `tourcheck_e2e_${randomBytes(6).toString('hex')}`;
  return databaseUrl.href;
}

export function runServerModule(
  moduleName,
  { checkout = CURRENT_CHECKOUT, databaseUrl = process.env.DATABASE_URL, input } = {},
) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  execFileSync(path.join(checkout, SERVER_PYTHON_PATH), ['-m', moduleName], { env, input });
}

export function getApiUrl(serverIndex) {
  return JSON.parse(process.env.E2E_API_URLS)[serverIndex];
}

function getServerLogPath() {
  return path.join(process.env.E2E_RUN_DIRECTORY, 'server.log');
}

/** Returns the output of all server processes of this run. */
export function readServerLog() {
  return fs.readFileSync(getServerLogPath(), 'utf8');
}

function isHealthy(apiUrl) {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

export async function startServerProcess({
  previewUrl,
  checkout = CURRENT_CHECKOUT,
  databaseUrl = process.env.DATABASE_URL,
}) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const logDescriptor = fs.openSync(getServerLogPath(), 'a');
  const serverArguments = ['-m', 'dev', '--port', port, '--no-sample-data'];
  const childProcess = spawn(path.join(checkout, SERVER_PYTHON_PATH), serverArguments, {
    env: { ...process.env, DATABASE_URL: databaseUrl, PREVIEW_ORIGIN: previewUrl },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  const exitEvent = once(childProcess, 'exit');

  async function stopServer() {
    childProcess.kill('SIGKILL');
    await exitEvent;
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (childProcess.exitCode !== null || Date.now() > deadlineMs) {
      await stopServer();
      throw new Error(`The server did not start on port ${port}:\n${readServerLog()}`);
    }
    await timers.setTimeout(POLL_INTERVAL_MS);
  }
  return { url, stopServer };
}
