import { countRows, type Queryable } from '../db/pool.js';
import {
  INPUT_SCHEMAS,
  type ContentType,
  type EditableItem,
  type ItemKey,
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
export const IS_RECIPE_WITH_FOOD = `type = 'recipes' AND jsonb_path_query_array(data, '$.*.foodId') ? $1`;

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

/** Returns the complete items with `ids` in that order, or all of the type in display order. */
export function listItems<Type extends ContentType>(
  client: Queryable,
  type: Type,
  ids: string[] | null = null,
): Promise<StoredItem<Type>[]> {
  return selectItems(
    client,
    `FROM content_items
     WHERE type = $1 AND ($2::text[] IS NULL OR id = ANY ($2))
     ORDER BY array_position($2, id), sort_key, id`,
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

export function countRecipesWithFood(client: Queryable, foodId: string): Promise<number> {
  return countRows(client, `FROM content_items WHERE ${IS_RECIPE_WITH_FOOD}`, [foodId]);
}
