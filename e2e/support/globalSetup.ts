import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { startServerProcess } from '@tests/support/serverProcess';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

/** Exports the dev entry point for the browser, and serves it on a free port. */
async function startPreviewServer(): Promise<Server> {
  const exportArguments = ['export', '--platform', 'web'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: DEV_DIRECTORY,
  });
  // By default, sirv takes a route with a dot, such as /health/Z91.010, for a missing file.
  const server = createServer(
    sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true, ignores: false }),
  );
  await once(server.listen(0, 'localhost'), 'listening');
  return server.unref();
}

/** Returns a time zone whose hour is 12 at `now`. Etc/GMT+N is N hours west of UTC. */
function getNoonTimeZone(now: Date): string {
  const westOffsetHours = now.getUTCHours() - 12;
  return `Etc/GMT${westOffsetHours < 0 ? '' : '+'}${westOffsetHours}`;
}

/** E2E_APP_URL names a running preview, such as that of `npm run dev`, and skips the export. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  // The server and the workers inherit TZ, so no test runs across midnight.
  process.env.TZ = getNoonTimeZone(new Date());
  if (!process.env.E2E_APP_URL) {
    const { port } = (await startPreviewServer()).address() as AddressInfo;
    process.env.E2E_APP_URL = `http://localhost:${port}`;
  }
  const server = await startServerProcess();
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_DATABASE_NAME = server.databaseName;
  return server.stop;
}
