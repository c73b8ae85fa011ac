import { getOnlyRow, type Queryable } from '../db/pool.js';
import type { RecipeComputedFields } from './computedFields.js';
import {
  INPUT_SCHEMAS,
  type Authorship,
  type ContentItem,
  type ContentType,
  type EditableItem,
  type IncompleteItem,
  type ItemKey,
  type ReviewState,
  type StoredItem,
} from './contentTypes.js';
import { fillFromDefaults } from './missingFields.js';

/** The columns that content_items and content_history share. */
export const VERSION_COLUMNS = `
  type, id, data, status, version, change_request AS "changeRequest",
  updated_at AS "updatedAt", updated_by AS "updatedBy",
  CASE WHEN reviewed_at IS NOT NULL
    THEN json_build_object('reviewedAt', format_instant(reviewed_at), 'reviewedBy', reviewed_by)
  END AS review`;

/** The title of an incomplete item can be empty, or of any length. */
const TITLE_COLUMN = `coalesce(nullif(left(title, 300), ''), 'Untitled') AS title`;

const ITEM_COLUMNS = `
  ${VERSION_COLUMNS}, ${TITLE_COLUMN}, computed_fields AS "computedFields",
  is_complete AS "isComplete", starter_version IS DISTINCT FROM version AS "isEdited"`;

/** Matches the recipes that have the food $1 as an ingredient or as a substitute. */
const IS_RECIPE_WITH_FOOD = `type = 'recipes' AND jsonb_path_query_array(data, '$.*.foodId') ? $1`;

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

/** Runs a query given from its FROM clause on, and fills the fields that an older item lacks. */
export async function selectEditableItems<Type extends ContentType>(
  client: Queryable,
  clauses: string,
  parameters: unknown[],
): Promise<EditableItem<Type>[]> {
  const { rows } = await client.query<EditableItem<Type>>(
    `SELECT ${ITEM_COLUMNS} ${clauses}`,
    parameters,
  );
  for (const row of rows) row.data = fillFromDefaults(row.data, INPUT_SCHEMAS[row.type]);
  return rows;
}

/** Omits incomplete items. */
async function selectItems<Type extends ContentType>(
  client: Queryable,
  clauses: string,
  parameters: unknown[],
): Promise<StoredItem<Type>[]> {
  const items = await selectEditableItems<Type>(client, clauses, parameters);
  return items.filter((item) => item.isComplete);
}

/** An item's `data` lacks the fields that were added to its schema after it was stored. */
export async function listItemsWithoutDefaults(
  client: Queryable,
  type: ContentType,
): Promise<EditableItem[]> {
  const { rows } = await client.query<EditableItem>(
    `SELECT ${ITEM_COLUMNS}
     FROM content_items
     WHERE type = $1`,
    [type],
  );
  return rows;
}

/** Returns the complete items with `ids`, or all of the type, in display order. */
export function listItems<Type extends ContentType>(
  client: Queryable,
  type: Type,
  ids: string[] | null = null,
): Promise<StoredItem<Type>[]> {
  return selectItems(
    client,
    `FROM content_items
     WHERE type = $1 AND ($2::text[] IS NULL OR id = ANY ($2))
     ORDER BY sort_key, id`,
    [type, ids],
  );
}

export async function findItem<Type extends ContentType>(
  client: Queryable,
  type: Type,
  id: string,
): Promise<StoredItem<Type> | null> {
  const [item] = await listItems(client, type, [id]);
  return item ?? null;
}

export async function findEditableItem(
  client: Queryable,
  { type, id }: ItemKey,
): Promise<EditableItem | null> {
  const [item] = await selectEditableItems(
    client,
    `FROM content_items
     WHERE type = $1 AND id = $2`,
    [type, id],
  );
  return item ?? null;
}

export type ItemTitle = Pick<StoredItem, 'id' | 'title' | 'status'>;

/** Includes incomplete items. */
export async function listTitles(client: Queryable, type: ContentType): Promise<ItemTitle[]> {
  const { rows } = await client.query<ItemTitle>(
    `SELECT id, ${TITLE_COLUMN}, status
     FROM content_items
     WHERE type = $1
     ORDER BY sort_key, id`,
    [type],
  );
  return rows;
}

/** Maps each illustration id in use to the color of one food that uses it. */
export async function loadIllustrationColors(client: Queryable): Promise<Map<string, string>> {
  const { rows } = await client.query<[string, string]>({
    rowMode: 'array',
    text: `SELECT data ->> 'illustrationId', max(data ->> 'color')
           FROM content_items
           WHERE type = 'foods' AND is_complete
           GROUP BY data ->> 'illustrationId'`,
  });
  return new Map(rows);
}

/** Returns no item that was never published. An incomplete one must still be removed from phones. */
export function listChangedItems<Type extends ContentType>(
  client: Queryable,
  type: Type,
  { sinceRevision, includesAllPremium }: { sinceRevision: number; includesAllPremium: boolean },
): Promise<EditableItem<Type>[]> {
  return selectEditableItems(
    client,
    `FROM content_items
     WHERE type = $1 AND (revision > $2 OR ($3 AND premium AND status = 'published'))
     ORDER BY sort_key, id`,
    [type, sinceRevision, includesAllPremium],
  );
}

export function listRecipesWithFood(
  client: Queryable,
  foodId: string,
): Promise<StoredItem<'recipes'>[]> {
  return selectItems(
    client,
    `FROM content_items
     WHERE ${IS_RECIPE_WITH_FOOD}
     ORDER BY sort_key, id`,
    [foodId],
  );
}

export async function countRecipesWithFood(client: Queryable, foodId: string): Promise<number> {
  const result = await client.query<{ count: number }>(
    `SELECT count(*)
     FROM content_items
     WHERE ${IS_RECIPE_WITH_FOOD}`,
    [foodId],
  );
  return getOnlyRow(result).count;
}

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
