import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { Database, DatabaseStore, SqlValue } from '@/db/database';

export interface SqlJsDatabaseStore extends DatabaseStore {
  listNames: () => string[];
}

/** Stands in for expo-sqlite. A database keeps its data between connections until it is deleted. */
export function createSqlJsDatabaseStore(): SqlJsDatabaseStore {
  const databases = new Map<string, SqlJsDatabase>();

  return {
    async open(name) {
      const sqlJs = await initSqlJs();
      const database = databases.get(name) ?? new sqlJs.Database();
      databases.set(name, database);
      return new SqlJsConnection(database);
    },
    async delete(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
    listNames: () => [...databases.keys()],
  };
}

class SqlJsConnection implements Database {
  private isClosed = false;

  constructor(private readonly database: SqlJsDatabase) {}

  async execAsync(sql: string): Promise<void> {
    this.getOpenDatabase().run(sql);
  }

  async runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }> {
    return { changes: this.getOpenDatabase().run(sql, parameters).getRowsModified() };
  }

  async getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = this.getOpenDatabase().prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  async getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null> {
    const [row] = await this.getAllAsync<Row>(sql, parameters);
    return row ?? null;
  }

  async withTransactionAsync(task: () => Promise<void>): Promise<void> {
    await this.execAsync('BEGIN');
    try {
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      await this.execAsync('ROLLBACK');
      throw error;
    }
  }

  async closeAsync(): Promise<void> {
    this.isClosed = true;
  }

  private getOpenDatabase(): SqlJsDatabase {
    if (this.isClosed) throw new Error('The database connection is closed');
    return this.database;
  }
}
