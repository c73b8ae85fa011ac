import { createTaskQueue } from '@/lib/taskQueue';

export type SqlValue = string | number | null;

/** What a query function receives: the database, or a transaction on it. */
export interface Queryable {
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database extends Queryable {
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
  runTransaction(task: (transaction: Queryable) => Promise<void>): Promise<void>;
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

  return {
    runAsync: (sql, parameters) => enqueueTask(() => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => enqueueTask(() => database.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => enqueueTask(() => database.getFirstAsync(sql, parameters)),
    runTransaction: (task) =>
      enqueueTask(() => database.withTransactionAsync(() => task(database))),
    readSnapshot: (task) => enqueueTask(() => task(database)),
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
