import { selectFirstJson, type Queryable } from '@/db/database';

type KeyOf<Schema> = keyof Schema & string;

interface KeyValueTable<Schema> {
  get<Key extends KeyOf<Schema>>(database: Queryable, key: Key): Promise<Schema[Key] | null>;
  set<Key extends KeyOf<Schema>>(database: Queryable, key: Key, value: Schema[Key]): Promise<void>;
  /** Writes nothing if the stored value is equal. Returns whether it wrote. */
  setIfChanged<Key extends KeyOf<Schema>>(
    database: Queryable,
    key: Key,
    value: Schema[Key],
  ): Promise<boolean>;
  delete(database: Queryable, key: KeyOf<Schema>): Promise<void>;
  getAll(database: Queryable): Promise<Partial<Schema>>;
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
    async setIfChanged(database, key, value) {
      const { changes } = await database.runAsync(
        `INSERT INTO ${tableName} (key, data)
         VALUES (?, ?)
         ON CONFLICT DO UPDATE SET data = excluded.data WHERE data <> excluded.data`,
        [key, JSON.stringify(value)],
      );
      return changes > 0;
    },
    async delete(database, key) {
      await database.runAsync(
        `DELETE FROM ${tableName}
         WHERE key = ?`,
        [key],
      );
    },
    async getAll(database) {
      const values = await selectFirstJson<Partial<Schema>>(
        database,
        `SELECT json_group_object(key, json(data)) AS data
         FROM ${tableName}`,
      );
      return values ?? {};
    },
  };
}
