import type { Queryable } from '../db/pool.js';
import type { ContentType, StoredItem } from './contentTypes.js';
import { listItems } from './queries.js';

/** A stamp changes with any write to its row by any process, since xmin is a row's last transaction. */
async function listStamps(
  client: Queryable,
  type: ContentType,
): Promise<{ id: string; stamp: string }[]> {
  const { rows } = await client.query<{ id: string; stamp: string }>(
    `SELECT id, concat_ws(' ', id, version, xmin) AS stamp
     FROM content_items
     WHERE type = $1 AND is_complete
     ORDER BY sort_key, id`,
    [type],
  );
  return rows;
}

/**
 * Returns a function that lists the complete items of `type` in display order, each as `mapItem`
 * returns it. It reads and maps only the rows that changed since its last call.
 */
export function createItemCache<Type extends ContentType, Value extends object>(
  type: Type,
  mapItem: (item: StoredItem<Type>) => Value,
): (client: Queryable) => Promise<Value[]> {
  let valuesByStamp = new Map<string, Value>();

  return async (client) => {
    const cachedValues = valuesByStamp;
    const rows = await listStamps(client, type);
    const changedIds = rows.filter(({ stamp }) => !cachedValues.has(stamp)).map(({ id }) => id);
    const changedItems = changedIds.length > 0 ? await listItems(client, type, changedIds) : [];
    const changedValues = new Map(changedItems.map((item) => [item.id, mapItem(item)]));

    valuesByStamp = new Map();
    for (const { id, stamp } of rows) {
      const value = cachedValues.get(stamp) ?? changedValues.get(id);
      if (value) valuesByStamp.set(stamp, value);
    }
    return [...valuesByStamp.values()];
  };
}
