import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import { Client } from 'pg';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';
const READY_POLL_INTERVAL_MS = 100;

function getDatabaseUrl(databaseName) {
  return Object.assign(new URL(POSTGRES_URL), { pathname: `/${databaseName}` }).href;
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilReady(url, serverProcess) {
  const isReady = () =>
    fetch(`${url}/ready`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isReady())) {
    if (serverProcess.exitCode !== null)
      throw new Error(`the Go server exited with code ${serverProcess.exitCode}`);
    await waitForTimeout(READY_POLL_INTERVAL_MS);
  }
}

async function dropDatabase(databaseName) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  await client.end();
}

/**
 * Builds the Go dev server, and starts it on a free port with a database of its own.
 * @param {Record<string, string>} [environment] Further settings, such as `DEMO_DATA`.
 * @returns {Promise<{ url: string, databaseUrl: string, stop: () => Promise<void> }>} `stop` also
 *   drops the database.
 */
export async function startGoServer(environment) {
  const directory = mkdtempSync(path.join(tmpdir(), 'toran-server-'));
  const binaryPath = path.join(directory, 'server');
  await promisify(execFile)('go', ['build', '-o', binaryPath, './dev'], { cwd: SERVER_DIRECTORY });

  const databaseName = `toran_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(binaryPath, {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: port,
      AUTH_RATE_LIMIT_PER_MINUTE: 10_000,
      ...environment,
    },
  });
  const exit = once(serverProcess, 'exit');

  async function stop() {
    serverProcess.kill();
    await exit;
    await dropDatabase(databaseName);
    rmSync(directory, { recursive: true });
  }

  try {
    await waitUntilReady(url, serverProcess);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, databaseUrl, stop };
}
