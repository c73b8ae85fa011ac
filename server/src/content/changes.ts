import { z } from '@hono/zod-openapi';
import type { Queryable } from '../db/pool.js';
import { cursorSchema, formatCursor, resolveCursor } from '../http/cursors.js';
import { getDishShapeFields } from '../shared/dishes/dishShapes.js';
import { computeReadingMinutes } from './computedFields.js';
import type { EditableItem, StoredItem } from './contentTypes.js';
import { getContentCounter } from './counter.js';
import { listChangedItems } from './queries.js';
import type { WireItems } from './wireSchemas.js';

export type PulledType = keyof WireItems;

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

/** After a change of entitlement, every premium item is sent again, so its body arrives or leaves. */
export async function pullContentChanges<Type extends PulledType>(
  client: Queryable,
  { type, since, isPremium }: { type: Type; since: string; isPremium: boolean },
): Promise<ContentChanges<Type>> {
  // The counter is read first: an item saved between the two reads is repeated, never skipped.
  const counter = await getContentCounter(client);
  const cursor = formatCursor(counter) + (isPremium ? PREMIUM_SUFFIX : '');
  const sinceRevision = resolveCursor(removePremiumSuffix(since), counter);
  const includesAllPremium = since.endsWith(PREMIUM_SUFFIX) !== isPremium;
  if (since === cursor) return { items: [], removedIds: [], cursor };

  const changedItems = await listChangedItems(client, type, { sinceRevision, includesAllPremium });
  const items = changedItems.filter(isSentToDevices).map((item) => {
    const reviewedAt = item.review?.reviewedAt ?? null;
    return WIRE_CONVERTERS[type](item, { reviewedAt, isPremium });
  });
  const removedItems = changedItems.filter((item) => !isSentToDevices(item));
  return { items, removedIds: removedItems.map(({ id }) => id), cursor };
}
