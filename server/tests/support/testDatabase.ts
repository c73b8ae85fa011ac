import type { Pool } from 'pg';
import { afterAll, inject, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createPool } from '../../src/db/pool.js';
import { createLogger } from '../../src/logger.js';

/** Clones a migrated template for a test file. Call it at the top level of the file. */
export async function setUpTestDatabase(
  templateUrl = inject('templateDatabaseUrl'),
): Promise<{ databaseUrl: string; pool: Pool }> {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const pool = createPool(databaseUrl, createLogger('silent'));
  afterAll(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  return { databaseUrl, pool };
}

/** Returns the URL of an empty database that exists until the current test finishes. */
export async function createUnmigratedDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
