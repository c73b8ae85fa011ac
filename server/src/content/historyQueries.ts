import { countRows, type Queryable } from '../db/pool.js';
import type { Authorship, ContentStatus, ItemData, ItemKey, ReviewState } from './contentTypes.js';
import { VERSION_COLUMNS } from './queries.js';

/** An item as one save left it. */
export interface HistoryEntry extends ItemKey, Authorship, ReviewState {
  version: number;
  status: ContentStatus;
  /** May be incomplete, and lacks the fields that were added to its schema later. */
  data: ItemData;
  note: string | null;
}

/** Runs a query given from its FROM clause on. $1 and $2 are the item's type and id. */
async function selectEntries(
  client: Queryable,
  { type, id }: ItemKey,
  clauses: string,
  parameters: unknown[] = [],
): Promise<HistoryEntry[]> {
  const { rows } = await client.query<HistoryEntry>(
    `SELECT ${VERSION_COLUMNS}, update_note AS note ${clauses}`,
    [type, id, ...parameters],
  );
  return rows;
}

/** Returns the latest entries first. */
export function listHistoryEntries(
  client: Queryable,
  key: ItemKey,
  { limit, offset }: { limit: number; offset: number },
): Promise<HistoryEntry[]> {
  return selectEntries(
    client,
    key,
    `FROM content_history
     WHERE type = $1 AND id = $2
     ORDER BY version DESC
     LIMIT $3 OFFSET $4`,
    [limit, offset],
  );
}

export function countHistoryEntries(client: Queryable, key: ItemKey): Promise<number> {
  return countRows(client, 'FROM content_history WHERE type = $1 AND id = $2', [key.type, key.id]);
}

/** `version` is the text that a form submitted. */
export async function findHistoryEntry(
  client: Queryable,
  key: ItemKey,
  version: string,
): Promise<HistoryEntry | undefined> {
  const [entry] = await selectEntries(
    client,
    key,
    `FROM content_history
     WHERE type = $1 AND id = $2 AND version::text = $3`,
    [version],
  );
  return entry;
}

/** Returns the latest version that was approved, or on which a reviewer requested a change. */
export async function findLatestDecision(
  client: Queryable,
  key: ItemKey,
): Promise<HistoryEntry | undefined> {
  const [entry] = await selectEntries(
    client,
    key,
    `FROM (
       SELECT *, lag(change_request) OVER (ORDER BY version) AS previous_request
       FROM content_history
       WHERE type = $1 AND id = $2
     ) AS entry
     WHERE reviewed_at IS NOT NULL OR change_request <> coalesce(previous_request, '{}')
     ORDER BY version DESC
     LIMIT 1`,
  );
  return entry;
}

/** Returns the notes of the versions after `entry`, oldest first. */
export async function listLaterNotes(client: Queryable, entry: HistoryEntry): Promise<string[]> {
  const { rows } = await client.query<{ note: string }>(
    `SELECT update_note AS note
     FROM content_history
     WHERE type = $1 AND id = $2 AND version > $3 AND update_note IS NOT NULL
     ORDER BY version`,
    [entry.type, entry.id, entry.version],
  );
  return rows.map(({ note }) => note);
}
