import cluster from 'node:cluster';
import { parseProductionConfig } from './config.js';
import { assertMigrated } from './db/migrationStatus.js';
import { connectPool } from './db/pool.js';
import { systemClock, type AppDependencies } from './dependencies.js';
import { rejectingReceiptVerifier } from './entitlement/receiptVerifier.js';
import { createBufferedStdout, createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { runMain } from './operatorError.js';
import { runServer } from './server.js';
import { superviseWorkers } from './workers.js';

await runMain(async () => {
  const config = parseProductionConfig(process.env);
  const logger = createLogger(config.logLevel, createBufferedStdout());
  if (cluster.isPrimary && config.workerCount > 1) {
    return superviseWorkers(config.workerCount, logger);
  }

  const pool = await connectPool(config.databaseUrl, logger, config.databaseTimeoutMs);
  await assertMigrated(pool);

  const dependencies: AppDependencies = {
    pool,
    mailer: createSmtpMailer(config),
    receiptVerifier: rejectingReceiptVerifier,
    clock: systemClock,
    logger,
    config,
  };
  // Imported here, so that a supervisor does not load the routes.
  const { createApp } = await import('./app.js');
  const app = createApp(dependencies);
  await runServer(app, dependencies, (port) => logger.info({ port }, 'Listening'));
  cluster.worker?.disconnect();
});
