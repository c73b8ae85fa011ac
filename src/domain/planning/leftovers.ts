import { getFood, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import { listFoodWithSources } from '@/domain/foods/foodSources';
import type { MealStorage } from '@/lib/types';
import { countDaysBetween, type IsoDate } from '@/utils/dates';
import { isMeatOrSeafood } from './composition';
import type { PlanContext } from './planContext';
import type { MealContent } from './plannedMeals';

const REFRIGERATOR_DAYS = 2;
const PERISHABLE_REFRIGERATOR_DAYS = 1;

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
  const keepsInRefrigerator =
    dayCount <= (recipe?.refrigeratorDays ?? REFRIGERATOR_DAYS) &&
    (dayCount <= PERISHABLE_REFRIGERATOR_DAYS ||
      foodIds.every(
        (id) => sideFoodIds.includes(id) || !isPerishable(catalog, getFood(catalog, id)),
      ));
  if (keepsInRefrigerator) return 'refrigerator';
  return recipe?.isFreezable ? 'freezer' : null;
}

function isPerishable(catalog: Catalog, food: FoodSummary): boolean {
  return (
    isMeatOrSeafood(food) ||
    food.allergenIds.some((id) => id === 'egg' || id === 'fish' || id === 'shellfish') ||
    listFoodWithSources(catalog, food).some(({ id }) => id.split('-').includes('rice'))
  );
}
