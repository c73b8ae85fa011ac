import type { ContentStatus, ContentType, EditableItem } from '../../content/contentTypes.js';
import { selectEditableItems } from '../../content/queries.js';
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
       review_state IS NOT DISTINCT FROM 'pending' AS "isAwaitingReview", count(*) AS "itemCount"
     FROM content_items
     GROUP BY type, status, stage, premium, "isAwaitingReview"`,
  );
  return rows;
}

export function countItems(groups: ItemGroup[], isIncluded: (group: ItemGroup) => boolean): number {
  return groups.filter(isIncluded).reduce((total, group) => total + group.itemCount, 0);
}

export function listLatestDrafts(client: Queryable, limit: number): Promise<EditableItem[]> {
  return selectEditableItems(
    client,
    `FROM content_items
     WHERE status = 'draft'
     ORDER BY updated_at DESC, id
     LIMIT $1`,
    [limit],
  );
}
