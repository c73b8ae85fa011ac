import { dequal } from 'dequal';

const WRITTEN_TABLE_PATTERN =
  /^(?:INSERT(?: OR REPLACE)? INTO|UPDATE|DELETE FROM) ([a-z_]+)(?:\s|$)/;

/** For each table with a trigger, the tables that its triggers write. */
export const TRIGGERED_TABLES: Record<string, string[]> = { reaction_photos: ['photo_files'] };

interface CacheEntry {
  sql: string;
  result: unknown;
  isValid: boolean;
}

interface ReadCache {
  /** Calls `runRead` unless the result is cached. An equal result keeps its former identity. */
  read<Result>(sql: string, parameters: unknown[], runRead: () => Promise<Result>): Promise<Result>;
  /** Invalidates the reads that name a table of `writeSql`, or all if its table is not recognized. */
  invalidate(writeSql: string): void;
  invalidateAll(): void;
}

export function createReadCache(): ReadCache {
  const entries = new Map<string, CacheEntry>();
  let invalidationCount = 0;

  async function read<Result>(
    sql: string,
    parameters: unknown[],
    runRead: () => Promise<Result>,
  ): Promise<Result> {
    const key = sql + JSON.stringify(parameters);
    const entry = entries.get(key);
    if (entry?.isValid) return entry.result as Result;

    const initialCount = invalidationCount;
    const newResult = await runRead();
    const result = entry && dequal(entry.result, newResult) ? (entry.result as Result) : newResult;
    // One transaction can issue a write, or fail, while its own read is pending.
    entries.set(key, { sql, result, isValid: invalidationCount === initialCount });
    return result;
  }

  function invalidate(writeSql: string): void {
    const writtenTable = WRITTEN_TABLE_PATTERN.exec(writeSql)?.[1];
    if (!writtenTable) return invalidateAll();

    const tables = [writtenTable, ...(TRIGGERED_TABLES[writtenTable] ?? [])];
    invalidateMatches((sql) => tables.some((table) => sql.includes(table)));
  }

  function invalidateAll(): void {
    invalidateMatches(() => true);
  }

  function invalidateMatches(isMatch: (sql: string) => boolean): void {
    invalidationCount += 1;
    for (const entry of entries.values()) entry.isValid &&= !isMatch(entry.sql);
  }

  return { read, invalidate, invalidateAll };
}
