import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../operatorError.js';
import { SECOND_MS } from '../time.js';

/** A pool, or the client of a transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const MAX_CONNECTION_TIMEOUT_MS = 5_000;

function createTypeParsers(): pg.TypeOverrides {
  const parsers = new pg.TypeOverrides();
  // The default parser turns a calendar date into an instant in the process's time zone.
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  // Revisions and counts stay below Number.MAX_SAFE_INTEGER.
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}

function createTimeoutOptions(statementTimeoutMs: number): pg.PoolConfig {
  const waitTimeoutMs = statementTimeoutMs / 2;
  // Not sent as startup parameters, which a connection pooler such as PgBouncer refuses.
  const sessionSettings = `
    SET statement_timeout = ${statementTimeoutMs};
    SET lock_timeout = ${waitTimeoutMs};
    SET idle_in_transaction_session_timeout = ${3 * statementTimeoutMs}`;
  return {
    connectionTimeoutMillis: Math.min(waitTimeoutMs, MAX_CONNECTION_TIMEOUT_MS),
    // For a silent socket, over which PostgreSQL's own timeout never arrives.
    query_timeout: statementTimeoutMs + SECOND_MS,
    // An idle connection to a silent host never closes, and would delay the exit forever.
    allowExitOnIdle: true,
    onConnect: (client): unknown => client.query(sessionSettings),
  };
}

/**
 * Creates a pool that connects on first use and replaces the connections that it loses. Without
 * `statementTimeoutMs`, a statement may take any time, as a migration needs.
 */
export function createPool(
  databaseUrl: string,
  logger: Logger,
  statementTimeoutMs?: number,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: MAX_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
    ...(statementTimeoutMs && createTimeoutOptions(statementTimeoutMs)),
  });
  // An 'error' event without a listener ends the process. The pool listens to idle clients only.
  pool.on('error', (err) => logger.debug({ err }, 'Removed an idle database connection'));
  pool.on('connect', (client) => {
    client.on('error', (err) => logger.warn({ err }, 'Lost a database connection'));
  });
  return pool;
}

/** Creates a pool and checks that the database answers. */
export async function connectPool(
  databaseUrl: string,
  logger: Logger,
  statementTimeoutMs?: number,
): Promise<pg.Pool> {
  const pool = createPool(databaseUrl, logger, statementTimeoutMs);
  await pool.query('SELECT 1').catch(async (error: NodeJS.ErrnoException) => {
    await pool.end();
    const { host, port, database } = new pg.Client(databaseUrl);
    const reason = error.message || error.code;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${host}:${port}/${database} (${reason}). Check DATABASE_URL.`,
      { cause: error },
    );
  });
  return pool;
}

/** Returns the row of a statement that always yields exactly one. */
export function getOnlyRow<Row>({ rows }: { rows: Row[] }): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`rows.length must be 1, received ${rows.length}`);
  }
  return row;
}

/** Counts the rows of a query given from its FROM clause on. */
export async function countRows(
  client: Queryable,
  clauses: string,
  parameters: unknown[] = [],
): Promise<number> {
  const text = `SELECT count(*) FROM (SELECT ${clauses}) AS matches`;
  return getOnlyRow(await client.query<{ count: number }>(text, parameters)).count;
}
