import type { Queryable } from '../db/pool.js';
import type { RecipeComputedFields } from './computedFields.js';
import type {
  Authorship,
  ContentItem,
  IncompleteItem,
  ItemKey,
  ReviewState,
} from './contentTypes.js';
import { IS_RECIPE_WITH_FOOD } from './queries.js';

/** Makes phones download the item, unless it is a draft or was never published. */
export const NEXT_REVISION = `
  revision = CASE WHEN status = 'draft' OR revision IS NULL
    THEN revision
    ELSE (SELECT revision FROM content_counter)
  END`;

/** Assigns a new version whose data is unchanged. */
const NEXT_VERSION = `
  version = version + 1,
  starter_version = CASE WHEN starter_version = version THEN version + 1 END,
  ${NEXT_REVISION}`;

/**
 * Inserts or replaces the items, with `note` in their history. `client` must come from
 * withContentRevision, as for every write below.
 */
export async function storeItems(
  client: Queryable,
  items: (ContentItem | IncompleteItem)[],
  note?: string,
): Promise<void> {
  await client.query(
    `INSERT INTO content_items AS stored (
       type, id, data, computed_fields, status, reviewed_at, reviewed_by, updated_at, updated_by,
       is_complete, change_request, update_note, starter_version, revision
     )
     SELECT
       type, coalesce(id, data ->> 'id'), data, "computedFields", status,
       (review ->> 'reviewedAt')::timestamptz, review ->> 'reviewedBy', "updatedAt", "updatedBy",
       "isComplete", "changeRequest", $2, CASE WHEN NOT "isEdited" THEN 1 END,
       CASE WHEN status = 'published' THEN content_counter.revision END
     FROM content_counter, jsonb_to_recordset($1) AS item (
       type text, id text, data jsonb, "computedFields" jsonb, status text, review jsonb,
       "isComplete" boolean, "changeRequest" jsonb, "isEdited" boolean, "updatedAt" timestamptz,
       "updatedBy" text
     )
     ON CONFLICT (type, id) DO UPDATE
     SET data = excluded.data, computed_fields = excluded.computed_fields, status = excluded.status,
       reviewed_at = excluded.reviewed_at, reviewed_by = excluded.reviewed_by,
       updated_at = excluded.updated_at, updated_by = excluded.updated_by,
       is_complete = excluded.is_complete, change_request = excluded.change_request,
       update_note = excluded.update_note, version = stored.version + 1,
       starter_version = CASE WHEN excluded.starter_version IS NOT NULL THEN stored.version + 1 END,
       revision = CASE
         WHEN stored.revision IS NULL THEN excluded.revision
         WHEN stored.status = 'draft' AND excluded.status = 'draft' THEN stored.revision
         ELSE (SELECT revision FROM content_counter)
       END`,
    [JSON.stringify(items), note],
  );
}

/** The item's history follows it. */
export async function changeItemId(client: Queryable, key: ItemKey, newId: string): Promise<void> {
  await client.query(
    `UPDATE content_items
     SET id = $3
     WHERE type = $1 AND id = $2`,
    [key.type, key.id, newId],
  );
}

/** Keeps the version, because an open form holds no computed field that could conflict. */
export async function updateComputedFields(
  client: Queryable,
  recipeId: string,
  computedFields: RecipeComputedFields,
): Promise<void> {
  await client.query(
    `UPDATE content_items
     SET computed_fields = $2, ${NEXT_REVISION}
     WHERE type = 'recipes' AND id = $1 AND computed_fields <> $2`,
    [recipeId, computedFields],
  );
}

export async function storeReviewState(
  client: Queryable,
  { type, id }: ItemKey,
  update: ReviewState & Authorship & { note?: string },
): Promise<void> {
  const { review, changeRequest, updatedAt, updatedBy, note } = update;
  await client.query(
    `UPDATE content_items
     SET reviewed_at = $3, reviewed_by = $4, change_request = $5, updated_at = $6, updated_by = $7,
       update_note = $8, ${NEXT_VERSION}
     WHERE type = $1 AND id = $2`,
    [type, id, review?.reviewedAt, review?.reviewedBy, changeRequest, updatedAt, updatedBy, note],
  );
}

/** Unreviewed recipes get a new version too, which voids the approval of one that is being read. */
export async function clearRecipeReviews(
  client: Queryable,
  foodId: string,
  { updatedAt, updatedBy, note }: Authorship & { note: string },
): Promise<void> {
  await client.query(
    `UPDATE content_items
     SET reviewed_at = NULL, reviewed_by = NULL, updated_at = $2, updated_by = $3, update_note = $4,
       ${NEXT_VERSION}
     WHERE ${IS_RECIPE_WITH_FOOD}`,
    [foodId, updatedAt, updatedBy, note],
  );
}
