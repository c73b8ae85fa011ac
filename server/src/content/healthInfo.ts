import type { Queryable } from '../db/pool.js';
import { findItem } from './queries.js';
import type { HealthInfo } from './wireSchemas.js';

/** Returns the revision of each published summary, by condition code. */
export async function getHealthInfoRevisions(client: Queryable): Promise<Record<string, number>> {
  const { rows } = await client.query<[string, number]>({
    name: 'get_health_info_revisions',
    rowMode: 'array',
    text: `SELECT id, revision
           FROM content_items
           WHERE type = 'health' AND status = 'published'`,
  });
  return Object.fromEntries(rows);
}

/** Returns null unless the summary is published. */
export async function findHealthInfo(
  client: Queryable,
  conditionCode: string,
): Promise<HealthInfo | null> {
  // The revision is read first: a summary saved between the two reads is repeated, never skipped.
  const revision = (await getHealthInfoRevisions(client))[conditionCode];
  const item = await findItem(client, 'health', conditionCode);
  if (revision === undefined || item?.status !== 'published') return null;

  const { id, ...fields } = item.data;
  return { ...fields, reviewedAt: item.review?.reviewedAt ?? null, revision };
}
