import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import { createLogger } from '../logger.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migrationStatus.js';

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(pool: Pool): Promise<string[]> {
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      // At any other level, the runner reports each sequence number as an invalid timestamp.
      logger: createLogger('silent'),
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}
