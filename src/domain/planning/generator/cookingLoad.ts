import { indexBy } from '@/utils/collections';
import { isSubstantial } from '../composition';
import { getBatchKey } from '../plannedMeals';
import type { DayState } from './dayState';
import { FAMILY_DISH_MINUTES, type DishOption } from './options';
import type { DraftDay } from './weekDraft';

const DAY_LIMITS = { batchCount: 2, minutes: 60 };
const BEFORE_SHOPPING_LIMITS = { batchCount: 1, minutes: 30 };

/** What the household already cooks on a day. */
export type CookingLoad = { batchKeys: Set<string | null>; minutes: number };

export function getCookingLoad({ draft, day }: DayState): CookingLoad {
  const contents = [...day.meals.map(({ content }) => content), ...day.siblingMeals];
  const batches = indexBy(
    contents.filter(({ cookingDate }) => cookingDate === day.date),
    getBatchKey,
  );
  let minutes = 0;
  for (const { recipeId } of batches.values()) {
    minutes += draft.context.recipesById.get(recipeId ?? '')?.prepMinutes ?? FAMILY_DISH_MINUTES;
  }
  return { batchKeys: new Set(batches.keys()), minutes };
}

export function fitsCookingLoad(
  { isBeforeShopping }: DraftDay,
  load: CookingLoad,
  dish: DishOption,
): boolean {
  const limits = isBeforeShopping ? BEFORE_SHOPPING_LIMITS : DAY_LIMITS;
  if (load.batchKeys.size >= limits.batchCount) return false;
  if (isBeforeShopping && needsShopping(dish)) return false;
  return load.minutes + dish.prepMinutes <= limits.minutes;
}

function needsShopping({ newFoods, composition }: DishOption): boolean {
  return (
    newFoods.some(isSubstantial) || composition.foods.some(({ aisle }) => aisle === 'meat_fish')
  );
}
