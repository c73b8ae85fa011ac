import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../operatorError.js';
import type { Queryable } from './pool.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
export const MIGRATIONS_TABLE = 'migrations';

async function listAppliedMigrations(client: Queryable): Promise<string[]> {
  const { rowCount: tableCount } = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [
    MIGRATIONS_TABLE,
  ]);
  if (tableCount === 0) return [];

  const { rows } = await client.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map((row) => row.name);
}

export async function assertMigrated(client: Queryable): Promise<void> {
  const appliedNames = await listAppliedMigrations(client);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingNames = fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new OperatorError(`Pending migrations: ${pendingNames.join(', ')}. Run npm run migrate.`);
  }
}
