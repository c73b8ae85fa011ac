import { scheduleCleanup } from './cleanup.js';
import type { AppDependencies } from './dependencies.js';
import { startListener } from './http/listener.js';
import type { Router } from './http/router.js';

/** Later signals are ignored, since a worker gets one from its process group and one from its parent. */
export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Serves `app` until SIGTERM or SIGINT, then finishes the requests in progress and ends the pool. */
export async function runServer(
  app: Router,
  dependencies: AppDependencies,
  onListening: (port: number) => void,
): Promise<void> {
  const { pool, logger, config } = dependencies;
  const shutdownSignal = waitForShutdownSignal();
  const listener = await startListener(app, config);
  const cleanupTimer = scheduleCleanup(dependencies);
  onListening(listener.port);

  await shutdownSignal;
  logger.info('Draining connections');
  clearInterval(cleanupTimer);
  await listener.close();
  await pool.end();
}
