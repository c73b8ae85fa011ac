import { createReadCache } from '@/db/readCache';
import { createTaskQueue } from '@/lib/taskQueue';

export type SqlValue = string | number | null;

interface Statements {
  /** Every write must use this method, since only it invalidates cached reads. */
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

/** What a query function receives: the database, or a transaction on it. */
export interface Queryable extends Statements {
  /**
   * Like `selectJson`, but runs `sql` again only after a write to a table that it names. The array
   * keeps its identity until its values change, and must not be mutated.
   */
  selectCachedJson<Value>(sql: string, parameters: SqlValue[]): Promise<Value[]>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database extends Statements {
  execAsync(sql: string): Promise<void>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface DatabaseStore {
  open: (name: string) => Promise<Database>;
  delete: (name: string) => Promise<void>;
}

/** A `task` must query through its parameter: a query on the database itself would deadlock. */
export interface QueuedDatabase extends Queryable {
  runTransaction<Result>(task: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  /** Runs several reads with no write between them. */
  readSnapshot<Result>(task: (snapshot: Queryable) => Promise<Result>): Promise<Result>;
  /** Leaves no deleted row in the file's free space or in its write-ahead log. */
  purgeDeletedRows(): Promise<void>;
  close(): Promise<void>;
}

/**
 * Serializes all access to `database`. On a single connection, a statement issued during another
 * caller's transaction would read its uncommitted rows and be rolled back with it.
 */
export function createQueuedDatabase(database: Database): QueuedDatabase {
  const enqueueTask = createTaskQueue();
  const readCache = createReadCache();
  const connection: Queryable = {
    runAsync: (sql, parameters) => {
      readCache.invalidate(sql);
      return database.runAsync(sql, parameters);
    },
    getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
    getFirstAsync: (sql, parameters) => database.getFirstAsync(sql, parameters),
    selectCachedJson: (sql, parameters) =>
      readCache.read(sql, parameters, () => database.getAllAsync(sql, parameters)),
  };

  async function runTransaction<Result>(
    task: (transaction: Queryable) => Promise<Result>,
  ): Promise<Result> {
    try {
      // expo-sqlite does not return the task's result.
      let result: Result | undefined;
      await database.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result as Result;
    } catch (error) {
      // Reads inside the transaction may have cached rows that are now rolled back.
      readCache.invalidateAll();
      throw error;
    }
  }

  return {
    runAsync: (sql, parameters) => enqueueTask(() => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => enqueueTask(() => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) =>
      enqueueTask(() => connection.getFirstAsync(sql, parameters)),
    selectCachedJson: (sql, parameters) =>
      enqueueTask(() => connection.selectCachedJson(sql, parameters)),
    runTransaction: (task) => enqueueTask(() => runTransaction(task)),
    readSnapshot: (task) => enqueueTask(() => task(connection)),
    purgeDeletedRows: () =>
      enqueueTask(() => database.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
    close: () => enqueueTask(() => database.closeAsync()),
  };
}

/** Runs a query that selects a JSON column named `data`, and returns the parsed values. */
export async function selectJson<Value>(
  database: Queryable,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value[]> {
  const rows = await database.getAllAsync<{ data: string }>(sql, parameters);
  return rows.map((row): Value => JSON.parse(row.data));
}

export async function selectFirstJson<Value>(
  database: Queryable,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value | null> {
  const row = await database.getFirstAsync<{ data: string }>(sql, parameters);
  return row ? JSON.parse(row.data) : null;
}
