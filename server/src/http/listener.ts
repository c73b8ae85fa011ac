import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { OperatorError } from '../operatorError.js';
import { SECOND_MS } from '../time.js';
import type { Router } from './router.js';

/** Longer than a proxy's usual 60 seconds, so that it never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;
const DRAIN_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

interface Listener {
  port: number;
  /** Refuses new connections, and resolves when the requests in progress have finished. */
  close(): Promise<void>;
}

async function drainConnections(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Serves `app` over HTTP, on every interface unless `host` is set. Port 0 selects a free port. */
export async function startListener(
  app: Router,
  { host, port }: { host?: string; port: number },
): Promise<Listener> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(port, host), 'listening').catch((cause: NodeJS.ErrnoException) => {
    const message = host
      ? `Cannot listen on port ${port} of ${host} (${cause.code}). Check HOST and PORT.`
      : `Cannot listen on port ${port} (${cause.code}). Check PORT.`;
    throw new OperatorError(message, { cause });
  });
  return { port: (server.address() as AddressInfo).port, close: () => drainConnections(server) };
}
