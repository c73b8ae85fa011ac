import pg from 'pg';
import { vi } from 'vitest';
import type { Queryable } from '../../src/db/pool.js';
import { withTransaction } from '../../src/db/transaction.js';
import { lockHouseholds } from '../../src/households/queries.js';

/** Long enough for a server process to start on a busy machine. */
export const WAIT_OPTIONS = { timeout: 30_000 };

/** Returns the names of the tables that contain `text` in any column. */
export async function findTablesContaining(pool: pg.Pool, text: string): Promise<string[]> {
  const { rows: tables } = await pool.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY name",
  );
  const matchingNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${pg.escapeIdentifier(name)} AS record WHERE strpos(record::text, $1) > 0`,
      [text],
    );
    if (rowCount) matchingNames.push(name);
  }
  return matchingNames;
}

async function hasBlockedStatement(pool: pg.Pool): Promise<boolean> {
  const { rowCount } = await pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount !== 0;
}

/** Blocks a request on its household's lock, runs `whileBlocked` under that lock, and releases it. */
export async function interleaveRequest<Result>(
  pool: pg.Pool,
  householdId: string,
  steps: { sendRequest: () => Promise<Result>; whileBlocked: (client: Queryable) => unknown },
): Promise<Result> {
  const { pendingResult } = await withTransaction(pool, async (client) => {
    await lockHouseholds(client, [householdId]);
    const request = { pendingResult: steps.sendRequest() };
    await vi.waitUntil(() => hasBlockedStatement(pool), WAIT_OPTIONS);
    await steps.whileBlocked(client);
    return request;
  });
  return pendingResult;
}
