import type { EditableItem, ItemKey } from '../../content/contentTypes.js';
import { selectEditableItems } from '../../content/queries.js';
import type { ReviewerRole } from '../../content/vocabulary.js';
import { countRows, getOnlyRow, type Queryable } from '../../db/pool.js';
import { getOffset, PAGE_SIZE } from '../paging.js';

/** By the column risk_rank. */
export const RISK_LABELS = {
  1: 'Allergen guides',
  2: 'Emergency topics',
  3: 'Choking hazards',
  4: 'Allergen foods',
  5: 'Foods that must wait',
  6: 'Other allergen content',
  7: 'Everyday content',
};

export type RiskRank = keyof typeof RISK_LABELS;

export interface ReviewCounts {
  pendingCount: number;
  requestedCount: number;
  reviewedCount: number;
}

export interface RiskGroup extends ReviewCounts {
  riskRank: RiskRank;
}

/** Counts a role's unarchived items, highest risk first. */
export async function listRiskGroups(client: Queryable, role: ReviewerRole): Promise<RiskGroup[]> {
  const { rows } = await client.query<RiskGroup>(
    `SELECT risk_rank AS "riskRank",
       count(*) FILTER (WHERE review_state = 'pending') AS "pendingCount",
       count(*) FILTER (WHERE review_state = 'requested') AS "requestedCount",
       count(*) FILTER (WHERE review_state = 'reviewed') AS "reviewedCount"
     FROM content_items
     WHERE review_state IS NOT NULL AND reviewer_role = $1 AND status <> 'archived'
     GROUP BY risk_rank
     ORDER BY risk_rank`,
    [role],
  );
  return rows;
}

export async function getRiskRank(client: Queryable, { type, id }: ItemKey): Promise<RiskRank> {
  const result = await client.query<{ riskRank: RiskRank }>(
    `SELECT risk_rank AS "riskRank"
     FROM content_items
     WHERE type = $1 AND id = $2`,
    [type, id],
  );
  return getOnlyRow(result).riskRank;
}

/** Returns the first item that awaits the role's review, or the first such item after `previous`. */
export async function findNextItem(
  client: Queryable,
  role: ReviewerRole,
  previous?: ItemKey,
): Promise<ItemKey | undefined> {
  const { rows } = await client.query<ItemKey>(
    `SELECT type, id
     FROM content_items
     WHERE review_state = 'pending' AND reviewer_role = $1
       AND ($2::text IS NULL OR (risk_rank, type, sort_key, id) > (
         SELECT risk_rank, type, sort_key, id
         FROM content_items
         WHERE type = $2 AND id = $3
       ))
     ORDER BY risk_rank, type, sort_key, id
     LIMIT 1`,
    [role, previous?.type, previous?.id],
  );
  return rows[0];
}

export function countChangeRequests(client: Queryable): Promise<number> {
  return countRows(client, `FROM content_items WHERE review_state = 'requested'`);
}

/** Returns a page of the items that need a change, highest risk first. */
export function listRequestedItems(client: Queryable, pageNumber: number): Promise<EditableItem[]> {
  return selectEditableItems(
    client,
    `FROM content_items
     WHERE review_state = 'requested'
     ORDER BY risk_rank, type, sort_key, id
     LIMIT $1 OFFSET $2`,
    [PAGE_SIZE, getOffset(pageNumber)],
  );
}
