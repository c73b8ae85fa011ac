import { Client } from 'pg';

const CLUSTER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(CLUSTER_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on its own connection. */
export async function executeSql(
  databaseName: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<void> {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export function dropDatabase(databaseName: string): Promise<void> {
  return executeSql('postgres', `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}
