import { selectJson, type Queryable } from '@/db/database';
import type { ShoppingRecord } from '@/lib/types';

/** Leaves out the deleted items. */
export function selectShoppingRecords(database: Queryable): Promise<ShoppingRecord[]> {
  return selectJson(
    database,
    `SELECT data
     FROM shopping_items
     WHERE data ->> 'status' <> 'deleted'
     ORDER BY record_key`,
  );
}
