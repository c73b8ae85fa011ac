import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function getExportDirectory(rootDirectory: string): string {
  return path.join(rootDirectory, 'dev', 'dist');
}

/** Exports the dev entry point of the checkout at `rootDirectory` for the browser. */
export function exportPreview(rootDirectory: string, extraArguments: string[] = []): void {
  const cliPath = require.resolve('expo/bin/cli', { paths: [rootDirectory] });
  execFileSync(process.execPath, [cliPath, 'export', '--platform', 'web', ...extraArguments], {
    cwd: path.join(rootDirectory, 'dev'),
  });
}

/** Serves the export of the checkout at `rootDirectory` on a free port, and returns its URL. */
export async function servePreview(rootDirectory: string): Promise<string> {
  // By default, sirv takes a route with a dot, such as /health/Z91.010, for a missing file.
  const server = createServer(
    sirv(getExportDirectory(rootDirectory), { single: true, ignores: false }),
  );
  await once(server.listen(0, 'localhost').unref(), 'listening');
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}
