import type { ContentType, EditableItem } from '../../content/contentTypes.js';
import { selectEditableItems } from '../../content/queries.js';
import { countRows, type Queryable } from '../../db/pool.js';
import type { FormValues } from '../forms/fields.js';
import { getCountLimit, getOffset, PAGE_SIZE, pageNumberSchema, type Page } from '../paging.js';

/** In the order of the parameters of MATCHING_ITEMS, from $2. */
const FILTER_NAMES = ['search', 'status', 'stage', 'category', 'access', 'review'];

const MATCHING_ITEMS = `
  FROM content_items
  WHERE type = $1
    AND ($2::text IS NULL OR search_vector @@ to_search_query($2))
    AND ($3::text IS NULL OR status = $3)
    AND ($4::text IS NULL OR stage::text = $4)
    AND ($5::text IS NULL OR category = $5)
    AND ($6::text IS NULL OR premium = ($6 = 'premium'))
    AND ($7::text IS NULL OR review_state = $7)`;

/**
 * `query` holds the filters and the page number. An empty filter matches everything. Items whose
 * names match the search come before those that only mention it.
 */
export async function loadItemPage(
  client: Queryable,
  type: ContentType,
  query: FormValues,
): Promise<Page<EditableItem>> {
  const pageNumber = pageNumberSchema.parse(query.get('page'));
  const parameters = [type, ...FILTER_NAMES.map((name) => query.get(name)?.trim() || null)];
  const [rows, rowCount] = await Promise.all([
    selectEditableItems(
      client,
      `${MATCHING_ITEMS}
       ORDER BY $2 IS NOT NULL AND ts_filter(search_vector, '{a}') @@ to_search_query($2) DESC,
         sort_key, id
       LIMIT $8 OFFSET $9`,
      [...parameters, PAGE_SIZE, getOffset(pageNumber)],
    ),
    countRows(client, `${MATCHING_ITEMS} LIMIT $8`, [...parameters, getCountLimit(pageNumber)]),
  ]);
  return { rows, pageNumber, rowCount };
}
