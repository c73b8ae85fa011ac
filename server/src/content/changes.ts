import { z } from '@hono/zod-openapi';
import type { Queryable } from '../db/pool.js';
import { cursorSchema, formatCursor, resolveCursor } from '../http/cursors.js';
import { getDishShapeFields } from '../shared/dishes/dishShapes.js';
import { computeReadingMinutes } from './computedFields.js';
import type { EditableItem, StoredItem } from './contentTypes.js';
import { getContentCounter, listTypePositions } from './counter.js';
import { listChangedItems } from './queries.js';
import { WIRE_SCHEMAS, type WireItems } from './wireSchemas.js';

export type PulledType = keyof WireItems;

export const PULLED_TYPES = Object.keys(WIRE_SCHEMAS) as PulledType[];

export interface ContentChanges<Type extends PulledType> {
  items: WireItems[Type][];
  removedIds: string[];
  cursor: string;
}

/** Marks the cursor of a pull that included premium bodies. */
const PREMIUM_SUFFIX = '-premium';

function removePremiumSuffix(cursor: string): string {
  return cursor.replace(PREMIUM_SUFFIX, '');
}

export const contentCursorSchema = z
  .string()
  .refine(
    (cursor) => cursorSchema.safeParse(removePremiumSuffix(cursor)).success,
    'Invalid cursor: expected 0 or the cursor of a response',
  )
  .describe('Opaque. 0 requests everything.');

const LOCKED_RECIPE_FIELDS = {
  ingredients: null,
  steps: null,
  servingNoteByStage: null,
  storageNote: null,
};

const WIRE_CONVERTERS: {
  [Type in PulledType]: (
    item: StoredItem<Type>,
    view: { reviewedAt: string | null; isPremium: boolean },
  ) => WireItems[Type];
} = {
  tips: ({ data }, { reviewedAt, isPremium }) => ({
    ...data,
    body: data.premium && !isPremium ? null : data.body,
    reviewedAt,
  }),
  articles: ({ data }, { reviewedAt, isPremium }) => ({
    ...data,
    body: data.premium && !isPremium ? null : data.body,
    readingMinutes: computeReadingMinutes(data.body),
    reviewedAt,
  }),
  recipes: ({ data, computedFields }, { reviewedAt, isPremium }) => {
    if (!computedFields) throw new Error(`computedFields of recipe "${data.id}" must not be null`);
    const recipe = {
      ...data,
      ...getDishShapeFields(data.dishShape),
      ...computedFields,
      reviewedAt,
    };
    return data.premium && !isPremium ? { ...recipe, ...LOCKED_RECIPE_FIELDS } : recipe;
  },
  foods: ({ data, status }, { reviewedAt }) => ({
    ...data,
    status: status === 'archived' ? 'archived' : 'published',
    reviewedAt,
  }),
  allergens: ({ data }, { reviewedAt }) => ({ ...data, reviewedAt }),
  terms: ({ data }) => data,
};

/** An archived food stays on devices, so that the logs that refer to it keep their allergens. */
function isSentToDevices<Type extends PulledType>(
  item: EditableItem<Type>,
): item is StoredItem<Type> {
  const { type, status, isComplete } = item;
  return isComplete && (status === 'published' || (type === 'foods' && status === 'archived'));
}

/** A type's cursor moves only when phones must download one of its items, or the entitlement changes. */
export async function getContentCursors(
  client: Queryable,
  isPremium: boolean,
): Promise<Record<PulledType, string>> {
  const suffix = isPremium ? PREMIUM_SUFFIX : '';
  const positions = await listTypePositions(client, PULLED_TYPES);
  return Object.fromEntries(
    positions.map((position) => [position.type, formatCursor(position) + suffix]),
  ) as Record<PulledType, string>;
}

export interface ContentRange<Type extends PulledType> {
  type: Type;
  since: string;
  /** Must be read before the items: one that is saved in between is repeated, never skipped. */
  cursor: string;
}

/** After a change of entitlement, every premium item is sent again, so its body arrives or leaves. */
export async function pullContentChanges<Type extends PulledType>(
  client: Queryable,
  { type, since, cursor }: ContentRange<Type>,
): Promise<ContentChanges<Type>> {
  if (since === cursor) return { items: [], removedIds: [], cursor };

  const sinceRevision = resolveCursor(removePremiumSuffix(since), await getContentCounter(client));
  const isPremium = cursor.endsWith(PREMIUM_SUFFIX);
  const includesAllPremium = since.endsWith(PREMIUM_SUFFIX) !== isPremium;
  const changedItems = await listChangedItems(client, type, { sinceRevision, includesAllPremium });
  const items = changedItems.filter(isSentToDevices).map((item) => {
    const reviewedAt = item.review?.reviewedAt ?? null;
    return WIRE_CONVERTERS[type](item, { reviewedAt, isPremium });
  });
  const removedItems = changedItems.filter((item) => !isSentToDevices(item));
  return { items, removedIds: removedItems.map(({ id }) => id), cursor };
}
