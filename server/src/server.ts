import { once } from 'node:events';
import { scheduleCleanup } from './cleanup.js';
import type { AppDependencies } from './dependencies.js';
import { startListener } from './http/listener.js';
import type { Router } from './http/router.js';

/** Serves `app` until SIGTERM or SIGINT, then finishes the requests in progress and ends the pool. */
export async function runServer(
  app: Router,
  dependencies: AppDependencies,
  onListening: (port: number) => void,
): Promise<void> {
  const { pool, logger, config } = dependencies;
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const listener = await startListener(app, config.port);
  const cleanupTimer = scheduleCleanup(dependencies);
  onListening(listener.port);

  await shutdownSignal;
  logger.info('Draining connections');
  clearInterval(cleanupTimer);
  await listener.close();
  await pool.end();
}
