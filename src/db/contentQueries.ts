import { selectFirstJson, type Queryable } from '@/db/database';
import { defineKeyValueTable } from '@/db/keyValueTable';

/** Keyed by content type. A type has a cursor once it was downloaded. */
export const contentCursorsTable = defineKeyValueTable<Record<string, string>>('content_cursors');

/**
 * Returns the items ordered by id, or null if `type` was never downloaded. They arrive as one JSON
 * text, since each returned row crosses from native code to JavaScript on its own.
 */
export function selectContentItems<Item>(
  database: Queryable,
  type: string,
): Promise<Item[] | null> {
  return selectFirstJson(
    database,
    `SELECT (
       SELECT '[' || coalesce(group_concat(data), '') || ']'
       FROM (SELECT data FROM content_items WHERE type = ? ORDER BY id)
     ) AS data
     FROM content_cursors
     WHERE key = ?`,
    [type, type],
  );
}

export async function upsertContentItems(
  transaction: Queryable,
  type: string,
  items: { id: string }[],
): Promise<void> {
  await transaction.runAsync(
    `INSERT OR REPLACE INTO content_items (type, id, data)
     SELECT ?, value ->> 'id', value
     FROM json_each(?)`,
    [type, JSON.stringify(items)],
  );
}

export async function deleteContentItems(
  transaction: Queryable,
  type: string,
  ids: string[],
): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM content_items
     WHERE type = ? AND id IN (SELECT value FROM json_each(?))`,
    [type, JSON.stringify(ids)],
  );
}
