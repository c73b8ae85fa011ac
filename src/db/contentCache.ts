import {
  contentCursorsTable,
  deleteContentItems,
  selectContentItems,
  upsertContentItems,
} from '@/db/contentQueries';
import type { QueuedDatabase } from '@/db/database';
import type { Allergen, Article, Food, LabelTerm, Recipe, Tip } from '@/lib/types';
import { hasSameJson, indexBy } from '@/utils/collections';

export interface ContentByType {
  foods: Food;
  allergens: Allergen;
  tips: Tip;
  articles: Article;
  recipes: Recipe;
  terms: LabelTerm;
}

export type ContentType = keyof ContentByType;

type ContentItem = ContentByType[ContentType];

export interface ContentChanges {
  items: ContentItem[];
  removedIds: string[];
  cursor: string;
  /** `items` is the whole list, so every other item is removed. */
  isWholeList: boolean;
}

export interface ContentCache {
  /**
   * Returns the items ordered by id, or null if `type` was never downloaded. The array and each
   * item keep their identity until they change.
   */
  getItems<Type extends ContentType>(type: Type): Promise<ContentByType[Type][] | null>;
  getCursors(): Promise<Partial<Record<ContentType, string>>>;
  /** Writes the cursor and the items that differ. Returns whether any item did. */
  storeChanges(type: ContentType, changes: ContentChanges): Promise<boolean>;
}

/** A list is parsed on first use and kept in memory. Concurrent callers share that one read. */
export function createContentCache(database: QueuedDatabase): ContentCache {
  const lists = new Map<ContentType, Promise<ContentItem[] | null>>();

  async function readItems(type: ContentType): Promise<ContentItem[] | null> {
    try {
      return await selectContentItems(database, type);
    } catch (error) {
      lists.delete(type);
      throw error;
    }
  }

  function getItems<Type extends ContentType>(type: Type): Promise<ContentByType[Type][] | null> {
    if (!lists.has(type)) lists.set(type, readItems(type));
    return lists.get(type) as Promise<ContentByType[Type][] | null>;
  }

  async function storeChanges(type: ContentType, changes: ContentChanges): Promise<boolean> {
    const cachedItems = await getItems(type);
    const { items, changedItems, deletedIds } = applyChanges(cachedItems ?? [], changes);
    await database.runTransaction(async (transaction) => {
      await deleteContentItems(transaction, type, deletedIds);
      await upsertContentItems(transaction, type, changedItems);
      await contentCursorsTable.set(transaction, type, changes.cursor);
    });

    const hasChanged = !cachedItems || changedItems.length > 0 || deletedIds.length > 0;
    if (hasChanged) lists.set(type, Promise.resolve(items));
    return hasChanged;
  }

  return { getItems, getCursors: () => contentCursorsTable.getAll(database), storeChanges };
}

function applyChanges(
  cachedItems: ContentItem[],
  changes: ContentChanges,
): { items: ContentItem[]; changedItems: ContentItem[]; deletedIds: string[] } {
  const itemsById = indexBy(cachedItems, (item) => item.id);
  const receivedIds = new Set(changes.items.map((item) => item.id));
  const changedItems = changes.items.filter(
    (item) => !itemsById.has(item.id) || !hasSameJson(item, itemsById.get(item.id)),
  );
  const deletedIds = changes.isWholeList
    ? [...itemsById.keys()].filter((id) => !receivedIds.has(id))
    : changes.removedIds.filter((id) => itemsById.has(id));

  for (const id of deletedIds) itemsById.delete(id);
  for (const item of changedItems) itemsById.set(item.id, item);
  const items = [...itemsById.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
  return { items, changedItems, deletedIds };
}
