import type { ContentStatus, ContentType, StoredItem } from '../../content/contentTypes.js';
import { selectItems } from '../../content/queries.js';
import type { Stage } from '../../content/vocabulary.js';
import type { Queryable } from '../../db/pool.js';

export interface ItemGroup {
  type: ContentType;
  status: ContentStatus;
  stage: Stage | null;
  premium: boolean;
  isAwaitingReview: boolean;
  itemCount: number;
}

export async function listItemGroups(client: Queryable): Promise<ItemGroup[]> {
  const { rows } = await client.query<ItemGroup>(
    `SELECT type, status, stage, premium,
       reviewed_at IS NULL AND status <> 'archived' AS "isAwaitingReview", count(*) AS "itemCount"
     FROM content_items
     GROUP BY type, status, stage, premium, "isAwaitingReview"`,
  );
  return rows;
}

export function countItems(groups: ItemGroup[], isIncluded: (group: ItemGroup) => boolean): number {
  return groups.filter(isIncluded).reduce((total, group) => total + group.itemCount, 0);
}

export function listLatestDrafts(client: Queryable, limit: number): Promise<StoredItem[]> {
  return selectItems(
    client,
    `FROM content_items
     WHERE status = 'draft'
     ORDER BY updated_at DESC, id
     LIMIT $1`,
    [limit],
  );
}
