import type { Pool } from 'pg';
import { parseDatabaseUrl } from '../config.js';
import { connectPool } from '../db/pool.js';
import { createLogger } from '../logger.js';
import { runMain } from '../operatorError.js';

/** Runs an operator's command against DATABASE_URL and prints the summary that it returns. */
export function runCommand(command: (pool: Pool) => Promise<string>): Promise<void> {
  return runMain(async () => {
    const pool = await connectPool(parseDatabaseUrl(process.env), createLogger('warn'));
    try {
      console.log(await command(pool));
    } finally {
      await pool.end();
    }
  });
}
