import { dequal } from 'dequal';

const WRITTEN_TABLE_PATTERN =
  /^(?:INSERT(?: OR REPLACE)? INTO|UPDATE|DELETE FROM) ([a-z_]+)(?:\s|$)/;

/** For each table with a trigger, the tables that its triggers write. */
export const TRIGGERED_TABLES: Record<string, string[]> = { reaction_photos: ['photo_files'] };

type RowSelector = () => Promise<{ data: string }[]>;

interface CacheEntry {
  sql: string;
  values: unknown[];
  valuesByJson: Map<string, unknown>;
  isValid: boolean;
}

interface ReadCache {
  /**
   * Returns the parsed rows of `selectRows`, which is not called if they are cached. An unchanged
   * row is not parsed again, and an equal result keeps its former identity.
   */
  read<Value>(sql: string, parameters: unknown[], selectRows: RowSelector): Promise<Value[]>;
  /** Invalidates the reads that name a table of `writeSql`, or all if its table is not recognized. */
  invalidate(writeSql: string): void;
  invalidateAll(): void;
}

export function createReadCache(): ReadCache {
  const entries = new Map<string, CacheEntry>();
  let invalidationCount = 0;

  async function read<Value>(
    sql: string,
    parameters: unknown[],
    selectRows: RowSelector,
  ): Promise<Value[]> {
    const key = sql + JSON.stringify(parameters);
    const entry = entries.get(key);
    if (entry?.isValid) return entry.values as Value[];

    const initialCount = invalidationCount;
    const valuesByJson = new Map<string, unknown>();
    const newValues = (await selectRows()).map(({ data }) => {
      const value: unknown = entry?.valuesByJson.get(data) ?? JSON.parse(data);
      valuesByJson.set(data, value);
      return value;
    });
    const values = entry && dequal(entry.values, newValues) ? entry.values : newValues;
    // One transaction can issue a write, or fail, while its own read is pending.
    entries.set(key, { sql, values, valuesByJson, isValid: invalidationCount === initialCount });
    return values as Value[];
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
