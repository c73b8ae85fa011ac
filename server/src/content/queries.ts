import type { Queryable } from '../db/pool.js';
import type { RecipeComputedFields } from './computedFields.js';
import {
  INPUT_SCHEMAS,
  type ContentItem,
  type ContentType,
  type StoredItem,
} from './contentTypes.js';
import { fillFromDefaults } from './missingFields.js';

const ITEM_COLUMNS = `
  type, data, computed_fields AS "computedFields", status, title, version,
  starter_version IS DISTINCT FROM version AS "isEdited",
  updated_at AS "updatedAt", updated_by AS "updatedBy",
  CASE WHEN reviewed_at IS NOT NULL
    THEN json_build_object('reviewedAt', format_instant(reviewed_at), 'reviewedBy', reviewed_by)
  END AS review`;

/** Runs a query given from its FROM clause on, and fills the fields that an older item lacks. */
export async function selectItems<Type extends ContentType>(
  client: Queryable,
  clauses: string,
  parameters: unknown[],
): Promise<StoredItem<Type>[]> {
  const { rows } = await client.query<StoredItem<Type>>(
    `SELECT ${ITEM_COLUMNS} ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, data: fillFromDefaults(row.data, INPUT_SCHEMAS[row.type]) }));
}

/** An item's `data` lacks the fields that were added to its schema after it was stored. */
export async function listItemsWithoutDefaults(
  client: Queryable,
  type: ContentType,
): Promise<StoredItem[]> {
  const { rows } = await client.query<StoredItem>(
    `SELECT ${ITEM_COLUMNS}
     FROM content_items
     WHERE type = $1`,
    [type],
  );
  return rows;
}

/** Returns the items with `ids`, or every item of the type, in display order. */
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

type ItemTitle = Pick<StoredItem, 'title' | 'status'> & { id: string };

export async function listTitles(client: Queryable, type: ContentType): Promise<ItemTitle[]> {
  const { rows } = await client.query<ItemTitle>(
    `SELECT id, title, status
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
           WHERE type = 'foods'
           GROUP BY data ->> 'illustrationId'`,
  });
  return new Map(rows);
}

/** Returns no item that was never published. */
export function listChangedItems<Type extends ContentType>(
  client: Queryable,
  type: Type,
  { sinceRevision, includesAllPremium }: { sinceRevision: number; includesAllPremium: boolean },
): Promise<StoredItem<Type>[]> {
  return selectItems(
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
     WHERE type = 'recipes' AND computed_fields -> 'foodIds' ? $1
     ORDER BY sort_key, id`,
    [foodId],
  );
}

/** Inserts or replaces the items. `client` must come from withContentRevision. */
export async function storeItems(client: Queryable, items: ContentItem[]): Promise<void> {
  await client.query(
    `INSERT INTO content_items AS stored (
       type, id, data, computed_fields, status, reviewed_at, reviewed_by, updated_at, updated_by,
       starter_version, revision
     )
     SELECT
       type, data ->> 'id', data, "computedFields", status, (review ->> 'reviewedAt')::timestamptz,
       review ->> 'reviewedBy', "updatedAt", "updatedBy", CASE WHEN NOT "isEdited" THEN 1 END,
       CASE WHEN status = 'published' THEN content_counter.revision END
     FROM content_counter, jsonb_to_recordset($1) AS item (
       type text, data jsonb, "computedFields" jsonb, status text, review jsonb,
       "isEdited" boolean, "updatedAt" timestamptz, "updatedBy" text
     )
     ON CONFLICT (type, id) DO UPDATE
     SET data = excluded.data, computed_fields = excluded.computed_fields, status = excluded.status,
       reviewed_at = excluded.reviewed_at, reviewed_by = excluded.reviewed_by,
       updated_at = excluded.updated_at, updated_by = excluded.updated_by,
       version = stored.version + 1,
       starter_version = CASE WHEN excluded.starter_version IS NOT NULL THEN stored.version + 1 END,
       revision = CASE WHEN stored.revision IS NULL
         THEN excluded.revision
         ELSE (SELECT revision FROM content_counter)
       END`,
    [JSON.stringify(items)],
  );
}

/** Keeps the version, because an open form holds no computed field that could conflict. */
export async function updateComputedFields(
  client: Queryable,
  recipeId: string,
  computedFields: RecipeComputedFields,
): Promise<void> {
  await client.query(
    `UPDATE content_items AS stored
     SET computed_fields = $2,
       revision = CASE WHEN stored.revision IS NOT NULL THEN content_counter.revision END
     FROM content_counter
     WHERE type = 'recipes' AND id = $1 AND computed_fields <> $2`,
    [recipeId, computedFields],
  );
}
