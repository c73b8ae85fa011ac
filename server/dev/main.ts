import { parseConfig } from '../src/config.js';
import { applyMigrations } from '../src/db/migrations.js';
import { connectPool } from '../src/db/pool.js';
import { systemClock } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';
import { runMain } from '../src/operatorError.js';
import { runServer } from '../src/server.js';
import { ConsoleMailer } from './consoleMailer.js';
import { createDatabaseIfMissing, withPool } from './databases.js';
import { createDevApp } from './devApp.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { DEMO_EMAIL, EDITOR_EMAIL, seedDevData } from './seedDevData.js';
import { DEV_SETTINGS } from './settings.js';

function printInstructions(port: number): void {
  console.log(`
Spoonlet dev server: http://localhost:${port}
  App: sign in as ${DEMO_EMAIL}, or with any other address for an empty account.
  Editor site: http://localhost:${port}/admin, as ${EDITOR_EMAIL}.
  No mail is sent. Sign-in codes are printed here.
`);
}

await runMain(async () => {
  const config = parseConfig({ ...DEV_SETTINGS, ...process.env });
  const logger = createLogger(config.logLevel);
  await createDatabaseIfMissing(config.databaseUrl);
  await withPool(config.databaseUrl, async (pool) => {
    await applyMigrations(pool);
    await seedDevData(pool, systemClock.now());
  });

  const dependencies = {
    pool: await connectPool(config.databaseUrl, logger, config.databaseTimeoutMs),
    mailer: new ConsoleMailer(),
    receiptVerifier: fakeReceiptVerifier,
    clock: systemClock,
    logger,
    config,
  };
  await runServer(createDevApp(dependencies), dependencies, printInstructions);
});
