import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectPool } from '../src/db/pool.js';
import { createLogger } from '../src/logger.js';
import { DEV_SETTINGS } from './settings.js';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Opens a pool for the duration of `operation`. */
export async function withPool<Result>(
  databaseUrl: string,
  operation: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const pool = await connectPool(databaseUrl, createLogger('error'));
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}

/** Runs a statement in the `postgres` database of the cluster that `databaseUrl` names. */
function queryCluster(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  return withPool(replaceDatabaseName(databaseUrl, 'postgres'), (pool) => pool.query(text, values));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { rowCount } = await queryCluster(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount === 0) {
    await queryCluster(
      databaseUrl,
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Creates a database with a random name in the cluster of DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const clusterUrl = process.env.DATABASE_URL ?? DEV_SETTINGS.DATABASE_URL;
  const url = replaceDatabaseName(clusterUrl, `spoonlet_test_${randomBytes(8).toString('hex')}`);
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await queryCluster(
    url,
    `CREATE DATABASE ${quoteDatabaseName(url)} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
  return url;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryCluster(databaseUrl, `DROP DATABASE ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`);
}
