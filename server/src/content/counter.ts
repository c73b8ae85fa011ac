import type { Pool } from 'pg';
import { getOnlyRow, type Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import type { CursorPosition } from '../http/cursors.js';

/**
 * Runs `operation` in a transaction with a new content revision. The counter's row lock
 * serializes writers, so revisions commit in order and a cursor never skips an item.
 */
export function withContentRevision<Result>(
  pool: Pool,
  operation: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async (client) => {
    await client.query(
      `UPDATE content_counter
       SET revision = revision + 1`,
    );
    return operation(client);
  });
}

/**
 * Undoes the increment if no item took the new revision, so that a repeated seed changes no row.
 * `client` must come from withContentRevision, and must write nothing afterwards.
 */
export async function releaseUnusedRevision(client: Queryable): Promise<void> {
  await client.query(
    `UPDATE content_counter AS counter
     SET revision = revision - 1
     WHERE NOT EXISTS (SELECT FROM content_items WHERE revision = counter.revision)`,
  );
}

export async function getContentCounter(client: Queryable): Promise<CursorPosition> {
  const result = await client.query<CursorPosition>({
    name: 'get_content_counter',
    text: `SELECT cursor_epoch AS epoch, revision
           FROM content_counter`,
  });
  return getOnlyRow(result);
}

/** Returns the highest revision of each type's items. */
export async function listTypePositions(
  client: Queryable,
  types: string[],
): Promise<(CursorPosition & { type: string })[]> {
  const { rows } = await client.query<CursorPosition & { type: string }>({
    name: 'list_content_type_positions',
    text: `SELECT listed.type, cursor_epoch AS epoch,
                  (SELECT coalesce(max(item.revision), 0)
                   FROM content_items AS item
                   WHERE item.type = listed.type) AS revision
           FROM content_counter, unnest($1::text[]) AS listed (type)`,
    values: [types],
  });
  return rows;
}

export async function expireContentCursors(client: Queryable, epoch: number): Promise<void> {
  await client.query(
    `UPDATE content_counter
     SET cursor_epoch = $1, revision = greatest(revision, $1)`,
    [epoch],
  );
}
