import { isPerishable, PERISHABLE_REFRIGERATOR_DAYS } from '@shared/perishableFoods';
import { getFood } from '@/domain/foods/catalog';
import { listFoodWithSources } from '@/domain/foods/foodSources';
import type { MealStorage } from '@/lib/types';
import { countDaysBetween, type IsoDate } from '@/utils/dates';
import type { PlanContext } from './planContext';
import type { MealContent } from './plannedMeals';

const REFRIGERATOR_DAYS = 2;

/**
 * Returns where a portion waits from its cooking date until `date`, or null if it does not keep
 * that long. A family's dish is not known to freeze.
 */
export function findStorage(
  { catalog, recipesById }: PlanContext,
  { recipeId, foodIds, sideFoodIds, cookingDate }: MealContent,
  date: IsoDate,
): MealStorage | null {
  const dayCount = countDaysBetween(cookingDate ?? date, date);
  if (dayCount <= 0) return dayCount === 0 ? 'none' : null;

  const recipe = recipeId === null ? undefined : recipesById.get(recipeId);
  const hasPerishableFood = foodIds
    .filter((id) => !sideFoodIds.includes(id))
    .some((id) => listFoodWithSources(catalog, getFood(catalog, id)).some(isPerishable));
  const dayLimit = Math.min(
    recipe?.refrigeratorDays ?? REFRIGERATOR_DAYS,
    hasPerishableFood ? PERISHABLE_REFRIGERATOR_DAYS : REFRIGERATOR_DAYS,
  );
  if (dayCount <= dayLimit) return 'refrigerator';
  return recipe?.isFreezable ? 'freezer' : null;
}
