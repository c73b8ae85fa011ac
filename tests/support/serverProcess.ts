import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { dropDatabase, executeSql, getDatabaseUrl } from './postgres';

export const SERVER_DIRECTORY = path.resolve(__dirname, '..', '..', 'server');

/** Seeding the starter library takes about 20 s of CPU time, beside the other test workers. */
export const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  databaseName: string;
  /** Ends the process and drops its database. */
  stop: () => Promise<void>;
}

interface ServerOptions {
  /** SQL that is loaded into the database before the server starts. */
  dump?: string;
  serverDirectory?: string;
}

/** Starts the server's dev entry on a free port and a new database. */
export async function startServerProcess({
  dump,
  serverDirectory = SERVER_DIRECTORY,
}: ServerOptions = {}): Promise<ServerProcess> {
  const databaseName = `spoonlet_test_${randomBytes(8).toString('hex')}`;
  if (dump) {
    await executeSql(
      'postgres',
      `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`,
    );
    await executeSql(databaseName, dump);
  }
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: serverDirectory,
    env: { ...process.env, PORT: String(port), DATABASE_URL: getDatabaseUrl(databaseName) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill();
    await exit;
    await dropDatabase(databaseName);
  }

  try {
    await waitUntilReady(child, url);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, databaseName, stop };
}

/** Returns the latest sign-in code that the dev server mailed to `email`. */
export async function fetchSignInCode(serverUrl: string, email: string): Promise<string> {
  const response = await fetch(`${serverUrl}/dev/codes/${encodeURIComponent(email)}`);
  if (!response.ok) throw new Error(`No code for email ${email}: status ${response.status}`);
  const { code }: { code: string } = await response.json();
  return code;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilReady(child: ChildProcess, url: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    const response = await fetch(`${url}/readyz`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The server at ${url} was not ready within ${STARTUP_TIMEOUT_MS} ms`);
}
