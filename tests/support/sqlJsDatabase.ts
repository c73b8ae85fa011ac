import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { Database, DatabaseStore, SqlValue } from '@/db/database';

interface SqlJsDatabaseStore extends DatabaseStore {
  listNames: () => string[];
  importFile: (name: string, contents: Uint8Array) => Promise<void>;
  /** Acts as the end of the process: open transactions roll back and later statements fail. */
  closeConnections: () => Promise<void>;
  exportFile: (name: string) => Uint8Array;
  /** Called before each statement. */
  onStatement?: () => void;
}

/** Stands in for expo-sqlite. A database keeps its data between connections until it is deleted. */
export function createSqlJsDatabaseStore(): SqlJsDatabaseStore {
  const connections = new Map<string, SqlJsConnection>();

  function openConnection(name: string, database: SqlJsDatabase): SqlJsConnection {
    const connection = new SqlJsConnection(database, () => store.onStatement?.());
    connections.set(name, connection);
    return connection;
  }

  const store: SqlJsDatabaseStore = {
    async open(name) {
      const sqlJs = await initSqlJs();
      return openConnection(name, connections.get(name)?.database ?? new sqlJs.Database());
    },
    async importFile(name, contents) {
      const sqlJs = await initSqlJs();
      openConnection(name, new sqlJs.Database(contents));
    },
    async delete(name) {
      const connection = connections.get(name);
      if (!connection?.isClosed) throw new Error(`Database ${name} is missing or still open`);
      connection.database.close();
      connections.delete(name);
    },
    async closeConnections() {
      await Promise.all([...connections.values()].map((connection) => connection.closeAsync()));
    },
    exportFile(name) {
      const connection = connections.get(name);
      if (!connection) throw new Error(`Database ${name} is missing`);
      return connection.database.export();
    },
    listNames: () => [...connections.keys()],
  };
  return store;
}

class SqlJsConnection implements Database {
  isClosed = false;
  private isInTransaction = false;

  constructor(
    readonly database: SqlJsDatabase,
    private readonly onStatement: () => void,
  ) {}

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
    this.getOpenDatabase().run('BEGIN');
    this.isInTransaction = true;
    try {
      await task();
      this.getOpenDatabase().run('COMMIT');
      this.isInTransaction = false;
    } finally {
      this.rollBackOpenTransaction();
    }
  }

  async closeAsync(): Promise<void> {
    this.isClosed = true;
    this.rollBackOpenTransaction();
  }

  private rollBackOpenTransaction(): void {
    if (this.isInTransaction) this.database.run('ROLLBACK');
    this.isInTransaction = false;
  }

  private getOpenDatabase(): SqlJsDatabase {
    this.onStatement();
    if (this.isClosed) throw new Error('The database connection is closed');
    return this.database;
  }
}
