import { selectFirstJson, type Queryable } from '@/db/database';

type KeyOf<Schema> = keyof Schema & string;

interface KeyValueTable<Schema> {
  get<Key extends KeyOf<Schema>>(database: Queryable, key: Key): Promise<Schema[Key] | null>;
  set<Key extends KeyOf<Schema>>(database: Queryable, key: Key, value: Schema[Key]): Promise<void>;
  delete(database: Queryable, key: KeyOf<Schema>): Promise<void>;
  listKeys(database: Queryable): Promise<KeyOf<Schema>[]>;
}

/** Gives typed access to a table of `key` and JSON `data`. `Schema` maps each key to its type. */
export function defineKeyValueTable<Schema>(tableName: string): KeyValueTable<Schema> {
  return {
    get(database, key) {
      return selectFirstJson(
        database,
        `SELECT data
         FROM ${tableName}
         WHERE key = ?`,
        [key],
      );
    },
    async set(database, key, value) {
      await database.runAsync(
        `INSERT OR REPLACE INTO ${tableName} (key, data)
         VALUES (?, ?)`,
        [key, JSON.stringify(value)],
      );
    },
    async delete(database, key) {
      await database.runAsync(
        `DELETE FROM ${tableName}
         WHERE key = ?`,
        [key],
      );
    },
    async listKeys(database) {
      const rows = await database.getAllAsync<{ key: KeyOf<Schema> }>(
        `SELECT key
         FROM ${tableName}`,
        [],
      );
      return rows.map((row) => row.key);
    },
  };
}
