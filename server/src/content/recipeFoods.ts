import type { Queryable } from '../db/pool.js';
import { listFoodIds, type RecipeOutline } from './computedFields.js';
import { listItems } from './queries.js';
import type { FoodInput } from './schemas.js';

/** Loads the foods that the recipes' ingredients link to, by id. */
export async function loadRecipeFoods(
  client: Queryable,
  recipes: readonly Pick<RecipeOutline, 'ingredients'>[],
): Promise<Map<string, FoodInput>> {
  const foods = await listItems(client, 'foods', recipes.flatMap(listFoodIds));
  return new Map(foods.map(({ data }) => [data.id, data]));
}
