import type { Queryable } from '@/db/database';
import { selectCustomFoods } from '@/db/recordQueries';
import { addCustomFoods, type Catalog } from '@/domain/foods/catalog';
import {
  combineWithStoredFood,
  createCustomFood,
  validateCustomFoodDraft,
  type CustomFoodDraft,
} from '@/domain/foods/customFood';
import type { Food } from '@/lib/types';
import { getItemsById } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';
import { assertValid } from '@/utils/validation';
import { listContent } from '@/services/contentService';
import { updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';

const NO_FOODS: Food[] = [];

const getCatalog = memoizeByIdentity(addCustomFoods);

/** Before the first download it holds custom foods only, and any other logged food is unknown. */
export async function loadCatalog(session: Session): Promise<Catalog> {
  const foods = (await listContent(session, 'foods')) ?? NO_FOODS;
  return selectCatalog(session.database, getItemsById(foods));
}

/** Returns the same catalog until a food changes. */
export async function selectCatalog(
  database: Queryable,
  foodsById: Map<string, Food>,
): Promise<Catalog> {
  return getCatalog(foodsById, await selectCustomFoods(database));
}

/** Returns the food's id. */
export async function saveCustomFood(
  session: Session,
  draft: CustomFoodDraft,
  now: Date,
): Promise<string> {
  assertValid(validateCustomFoodDraft(draft));
  const food = createCustomFood(draft, await selectCustomFoods(session.database), now);
  await updateRecords(session, async (transaction) => ({
    customFoods: [combineWithStoredFood(food, await selectCustomFoods(transaction), now)],
  }));
  return food.id;
}
