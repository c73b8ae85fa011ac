import { createDishForm, resolveDish, type DishForm } from '@/domain/dishes/dishForm';
import { getFood } from '@/domain/foods/catalog';
import { getFoodVerdict } from '@/domain/foods/verdict';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { getPauses } from '@/domain/reactions/pauses';
import { createCustomFoodDraft } from '@/domain/foods/customFood';
import { loadCatalog, saveCustomFood } from '@/services/catalogService';
import { updateCustomFood } from '@/services/customFoodService';
import { getDishOptions } from '@/services/dishService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { openMealDraft, saveMeal, type ConfirmPauseEnd } from '@/services/mealService';
import type { Session } from '@/services/session';
import { acceptConfirmation } from '@tests/support/confirmations';
import { BABY_ID, NOW, TODAY } from '@tests/support/factories';

/** Saves what the dish sheet makes of a name and a text, and returns the food's id. */
export async function addDish(session: Session, name: string, labelText = '') {
  const options = await getDishOptions(session, TODAY);
  return saveCustomFood(
    session,
    resolveDish(options, createDishForm({ name, labelText })).draft,
    NOW,
  );
}

export async function getCustomFood(session: Session, foodId: string) {
  const record = (await loadCatalog(session)).get(foodId)?.custom?.record;
  if (!record) throw new Error(`foodId must be a custom food, received ${foodId}`);
  return record;
}

export async function editDish(
  session: Session,
  foodId: string,
  changes: Partial<DishForm>,
  confirmPauseEnd: ConfirmPauseEnd = acceptConfirmation,
) {
  const food = await getCustomFood(session, foodId);
  const form = createDishForm({ ...createCustomFoodDraft(food), savedName: food.name, ...changes });
  const { draft } = resolveDish(await getDishOptions(session, TODAY), form);
  const minuteLater = new Date(NOW.getTime() + 60_000);
  return updateCustomFood(session, food, draft, confirmPauseEnd, minuteLater);
}

export async function logFoods(
  session: Session,
  foodIds: string[],
  changes: Partial<MealDraft> = {},
) {
  const draft = await openMealDraft(session, { babyId: BABY_ID, foodIds }, NOW);
  await saveMeal(session, { ...draft, ...changes }, acceptConfirmation, NOW);
}

export async function loadVerdict(session: Session, foodId: string, babyId = BABY_ID) {
  const profile = await loadFeedingProfile(session, babyId, TODAY);
  return getFoodVerdict(profile, getFood(profile.catalog, foodId));
}

export async function loadPausedAllergenIds(session: Session) {
  return getPauses(await loadFeedingProfile(session, BABY_ID, TODAY)).allergenIds;
}
