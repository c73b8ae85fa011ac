import { dequal } from 'dequal';
import type { Queryable } from '@/db/database';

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

/**
 * Gives typed access to a small table of `key` and JSON `data`, which is read whole and cached.
 * `Schema` maps each key to its type.
 */
export function defineKeyValueTable<Schema>(tableName: string): KeyValueTable<Schema> {
  const table: KeyValueTable<Schema> = {
    async get(database, key) {
      const values = await table.getAll(database);
      return Object.hasOwn(values, key) ? (values[key] ?? null) : null;
    },
    async set(database, key, value) {
      await database.runAsync(
        `INSERT OR REPLACE INTO ${tableName} (key, data)
         VALUES (?, ?)`,
        [key, JSON.stringify(value)],
      );
    },
    async setIfChanged(database, key, value) {
      const hasChanged = !dequal(await table.get(database, key), value);
      if (hasChanged) await table.set(database, key, value);
      return hasChanged;
    },
    async delete(database, key) {
      await database.runAsync(
        `DELETE FROM ${tableName}
         WHERE key = ?`,
        [key],
      );
    },
    async getAll(database) {
      const [values] = await database.selectCachedJson<Partial<Schema>>(
        `SELECT json_group_object(key, json(data)) AS data
         FROM ${tableName}`,
        [],
      );
      return values ?? {};
    },
  };
  return table;
}
