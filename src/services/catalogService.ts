import { selectCustomFoods } from '@/db/recordQueries';
import { buildCatalog, type Catalog } from '@/domain/foods/catalog';
import {
  combineWithStoredFood,
  createCustomFood,
  validateCustomFoodDraft,
  type CustomFoodDraft,
} from '@/domain/foods/customFood';
import { assertValid } from '@/utils/validation';
import { listContent } from '@/services/contentService';
import { updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';

/** Before the first download it holds custom foods only, and any other logged food is unknown. */
export async function loadCatalog(session: Session): Promise<Catalog> {
  const foods = await listContent(session, 'foods');
  return buildCatalog(foods ?? [], await selectCustomFoods(session.database));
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
