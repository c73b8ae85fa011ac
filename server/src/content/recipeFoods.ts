import type { Queryable } from '../db/pool.js';
import { listFoodIds, type RecipeOutline } from './computedFields.js';
import type { StoredItem } from './contentTypes.js';
import { listItems } from './queries.js';
import type { FoodInput } from './schemas.js';

export interface RecipeFoods {
  all: Map<string, FoodInput>;
  published: Map<string, FoodInput>;
}

function indexFoods(foods: StoredItem<'foods'>[]): Map<string, FoodInput> {
  return new Map(foods.map(({ data }) => [data.id, data]));
}

/** Loads the foods that the recipes' ingredients link to. */
export async function loadRecipeFoods(
  client: Queryable,
  recipes: readonly Pick<RecipeOutline, 'ingredients'>[],
): Promise<RecipeFoods> {
  const foods = await listItems(client, 'foods', recipes.flatMap(listFoodIds));
  return {
    all: indexFoods(foods),
    published: indexFoods(foods.filter((food) => food.status === 'published')),
  };
}
