import {
  addAllergenDefaults,
  addArticleDefaults,
  addFoodDefaults,
  addRecipeDefaults,
} from '@/db/contentDefaults';
import type { Queryable } from '@/db/database';
import { defineKeyValueTable } from '@/db/keyValueTable';
import type { Allergen, Article, Food, LabelTerm, Recipe, Tip } from '@/lib/types';

export interface ContentByType {
  foods: Food;
  allergens: Allergen;
  tips: Tip;
  articles: Article;
  recipes: Recipe;
  terms: LabelTerm;
}

export type ContentType = keyof ContentByType;

interface ContentList<Type extends ContentType> {
  items: ContentByType[Type][];
  cursor: string;
}

type ContentLists = { [Type in ContentType]: ContentList<Type> };

export interface ContentCache {
  /** Returns the same object until `set` replaces it, or null if `type` was never downloaded. */
  get<Type extends ContentType>(type: Type): Promise<ContentList<Type> | null>;
  set<Type extends ContentType>(type: Type, list: ContentList<Type>): Promise<void>;
}

const LIST_UPGRADES: { [Type in ContentType]?: (list: ContentLists[Type]) => ContentLists[Type] } =
  {
    foods: (list) => ({ ...list, items: list.items.map(addFoodDefaults) }),
    allergens: (list) => ({ ...list, items: list.items.map(addAllergenDefaults) }),
    articles: (list) => ({ ...list, items: list.items.map(addArticleDefaults) }),
    recipes: (list) => ({ ...list, items: list.items.map(addRecipeDefaults) }),
  };

const contentListsTable = defineKeyValueTable<ContentLists>('content_lists');

/** Screens always use a whole list, so each is one SQLite row, parsed once and kept in memory. */
export function createContentCache(database: Queryable): ContentCache {
  const parsedLists: Partial<ContentLists> = {};

  return {
    async get(type) {
      if (!parsedLists[type]) {
        const storedList = await contentListsTable.get(database, type);
        // A concurrent call may have filled the entry in the meantime.
        if (storedList) parsedLists[type] ??= LIST_UPGRADES[type]?.(storedList) ?? storedList;
      }
      return parsedLists[type] ?? null;
    },
    async set<Type extends ContentType>(type: Type, list: ContentLists[Type]) {
      await contentListsTable.set(database, type, list);
      parsedLists[type] = list;
    },
  };
}
