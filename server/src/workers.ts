import cluster from 'node:cluster';
import type { Logger } from 'pino';
import { waitForShutdownSignal } from './server.js';
import { SECOND_MS } from './time.js';

/** Keeps a worker that cannot start, as during a database outage, from restarting in a busy loop. */
const RESTART_DELAY_MS = SECOND_MS;

/** Resolves with false if the worker exits before it listens. */
function startWorker(): Promise<boolean> {
  return new Promise((resolve) => {
    const worker = cluster.fork();
    worker.once('listening', () => resolve(true)).once('exit', () => resolve(false));
  });
}

/** Runs the entry point in `workerCount` processes that share its port, until SIGTERM or SIGINT. */
export async function superviseWorkers(workerCount: number, logger: Logger): Promise<void> {
  let isStopping = false;
  void waitForShutdownSignal().then(() => {
    isStopping = true;
    for (const worker of Object.values(cluster.workers ?? {})) worker?.process.kill('SIGTERM');
  });

  function addWorker(): void {
    if (!isStopping) cluster.fork();
  }

  // One worker starts alone, so that a wrong setting prints one line and ends the server.
  if (!(await startWorker())) {
    process.exitCode = isStopping ? 0 : 1;
    return;
  }
  cluster.on('exit', (worker, exitCode, signal) => {
    if (isStopping) return;
    logger.error({ workerPid: worker.process.pid, exitCode, signal }, 'Replacing a worker');
    setTimeout(addWorker, RESTART_DELAY_MS);
  });
  for (let index = 1; index < workerCount; index += 1) addWorker();
}
