import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getFood, isSelectableFood } from '@/domain/foods/catalog';
import { listFoodStatuses, type FoodStatus } from '@/domain/foods/foodStatus';
import { isRecommendable } from '@/domain/foods/verdict';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { removeDuplicates } from '@/utils/collections';

export type LinkedItems = { foods: FoodStatus[]; recipes: RecipeListing[] };

/** An article reads the same for every baby, so what it names and a baby cannot have is set apart. */
export type LinkedItemGroups = { suitable: LinkedItems; unsuitable: LinkedItems };

/** Omits a food that was withdrawn or is not downloaded yet. */
export function groupLinkedItems(
  profile: FeedingProfile,
  foodIds: string[],
  recipes: RecipeListing[],
): LinkedItemGroups {
  const foods = removeDuplicates(foodIds).map((foodId) => getFood(profile.catalog, foodId));
  const statuses = listFoodStatuses(profile, foods.filter(isSelectableFood));

  function selectItems(isSuitable: boolean): LinkedItems {
    return {
      foods: statuses.filter(({ verdict }) => isRecommendable(verdict) === isSuitable),
      recipes: recipes.filter(({ verdict }) => isRecommendable(verdict) === isSuitable),
    };
  }

  return { suitable: selectItems(true), unsuitable: selectItems(false) };
}
