import { getOnlyRow, type Queryable } from '../db/pool.js';
import type { ContentType } from './contentTypes.js';
import type { Stage } from './vocabulary.js';
import { NEXT_REVISION } from './writes.js';

/** The field that orders a type, and its value for the first item. Tips are ordered per stage. */
const ORDER_FIELDS = {
  tips: { name: 'dayIndex', firstValue: 0 },
  allergens: { name: 'order', firstValue: 1 },
};

type OrderedType = keyof typeof ORDER_FIELDS;

/** One step in a direction, or a position counted from 1. */
type Destination = 'up' | 'down' | number;

export function isOrderedType(type: ContentType): type is OrderedType {
  return type in ORDER_FIELDS;
}

export function pickOrderFields(data: object): object {
  const names = Object.values(ORDER_FIELDS).map(({ name }) => name);
  return Object.fromEntries(Object.entries(data).filter(([name]) => names.includes(name)));
}

export async function getNextDayIndex(client: Queryable, stage: Stage | null): Promise<number> {
  const result = await client.query<{ dayIndex: number }>(
    `SELECT coalesce(max((data ->> 'dayIndex')::integer) + 1, 0) AS "dayIndex"
     FROM content_items
     WHERE type = 'tips' AND stage = $1`,
    [stage],
  );
  return getOnlyRow(result).dayIndex;
}

async function listSiblingIds(client: Queryable, type: OrderedType, id: string): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    `SELECT sibling.id
     FROM content_items AS item
     JOIN content_items AS sibling
       ON sibling.type = item.type AND sibling.stage IS NOT DISTINCT FROM item.stage
     WHERE item.type = $1 AND item.id = $2
     ORDER BY sibling.sort_key, sibling.id`,
    [type, id],
  );
  return rows.map((row) => row.id);
}

function getTargetIndex(currentIndex: number, destination: Destination): number {
  if (destination === 'up') return Math.max(currentIndex - 1, 0);
  if (destination === 'down') return currentIndex + 1;
  return destination - 1;
}

/** Renumbers the item and its siblings. `client` must come from withContentRevision. */
export async function moveItem(
  client: Queryable,
  { type, id, destination }: { type: OrderedType; id: string; destination: Destination },
): Promise<void> {
  const ids = await listSiblingIds(client, type, id);
  const targetIndex = getTargetIndex(ids.indexOf(id), destination);
  const orderedIds = ids.filter((siblingId) => siblingId !== id).toSpliced(targetIndex, 0, id);

  const { name, firstValue } = ORDER_FIELDS[type];
  const patches = orderedIds.map((_, index) => ({ [name]: firstValue + index }));
  await client.query(
    `UPDATE content_items AS stored
     SET data = data || patch, ${NEXT_REVISION}
     FROM unnest($2::text[], $3::jsonb[]) AS moved (id, patch)
     WHERE type = $1 AND stored.id = moved.id AND NOT data @> patch`,
    [type, orderedIds, patches],
  );
}
