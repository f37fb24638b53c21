import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import axios from 'axios';
import { Client } from 'pg';

const SERVER_DIRECTORY = join(__dirname, '../../server');
const POSTGRES_ADDRESS = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432';

const buildDatabaseUrl = (name) =>
  Object.assign(new URL(POSTGRES_ADDRESS), { pathname: name }).href;

// The database that DATABASE_URL names need not exist, but `postgres` always does.
const MAINTENANCE_URL = buildDatabaseUrl('postgres');

/** Covers compiling the server with an empty build cache. */
export const START_TIMEOUT_MS = 600_000;

async function runQuery(connectionString, text, values) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

const runGo = (parameters, env) =>
  promisify(execFile)('go', parameters, { cwd: SERVER_DIRECTORY, env: { ...process.env, ...env } });

/** Resolves to the port that the dev server prints once it is ready, and its Redis address. */
function readAddresses(child) {
  return new Promise((resolve, reject) => {
    let redisUrl = process.env.REDIS_URL;
    child.once('exit', (code) => reject(new Error(`dev server exited with code ${code}`)));
    createInterface(child.stdout).on('line', (line) => {
      redisUrl = line.match(/REDIS_URL=(\S+)$/)?.[1] ?? redisUrl;
      const [, port] = line.match(/^Toran dev server: .*:(\d+)$/) ?? [];
      if (port) resolve({ port, redisUrl });
    });
  });
}

/**
 * Builds and starts the Go dev server, on a free port and a database that `stop` drops.
 * @param {Record<string, string>} [environment] Further settings, such as `DEMO_DATA`.
 */
export async function startGoServer(environment) {
  const directory = await mkdtemp(join(tmpdir(), 'toran-'));
  const executable = join(directory, 'server');
  const databaseName = `toran_test_${randomUUID().replaceAll('-', '')}`;
  const backupName = `${databaseName}_backup`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  let child;
  let port = '0';
  let redisUrl;

  async function startProcess() {
    const env = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: port,
      FILES_DIRECTORY: join(directory, 'files'),
      AUTH_RATE_LIMIT_PER_MINUTE: '100000',
      LOG_LEVEL: 'error',
      ...environment,
    };
    child = spawn(executable, { env, stdio: ['ignore', 'pipe', 'inherit'] });
    ({ port, redisUrl } = await readAddresses(child));
  }

  async function stopProcess() {
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  const dropDatabase = (name) =>
    runQuery(MAINTENANCE_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  const copyDatabase = (source, target) =>
    runQuery(MAINTENANCE_URL, `CREATE DATABASE ${target} TEMPLATE ${source}`);

  async function stop() {
    await stopProcess();
    await dropDatabase(databaseName);
    await dropDatabase(backupName);
    await rm(directory, { recursive: true });
  }

  try {
    await runGo(['build', '-o', executable, './dev']);
    await startProcess();
  } catch (error) {
    await stop();
    throw error;
  }
  const serverUrl = `http://127.0.0.1:${port}`;

  return {
    url: serverUrl,
    serverUrl,
    /** The `environment` with which another instance shares this one's database and Redis. */
    sharedEnvironment: { DATABASE_URL: databaseUrl, REDIS_URL: redisUrl },
    httpAdapter: axios.getAdapter('http'),
    runQuery: (text, values) => runQuery(databaseUrl, text, values),
    signIn: async (phone) => (await axios.post(`${serverUrl}/dev/sign-in`, { phone })).data,

    /** Returns the code or link token that was last sent. */
    async getLastCode() {
      const { body } = (await axios.get(`${serverUrl}/dev/messages`)).data.at(-1);
      return body.match(/token=([\w-]+)/)?.[1] ?? body.match(/\d{6}/)[0];
    },

    /** Copies the database, and returns a function that restores it as an operator would. */
    async createBackup() {
      await stopProcess();
      await copyDatabase(databaseName, backupName);
      await startProcess();
      return async function restoreBackup() {
        await stopProcess();
        await dropDatabase(databaseName);
        await copyDatabase(backupName, databaseName);
        await runGo(['run', './cmd/toran', 'renew-epoch'], { DATABASE_URL: databaseUrl });
        await startProcess();
      };
    },

    stop,
  };
}
