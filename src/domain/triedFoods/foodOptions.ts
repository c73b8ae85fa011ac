import { meetsMinimumAge } from '@/domain/babies/age';
import { isSelectableFood, sortFoodsByName, type FoodSummary } from '@/domain/foods/catalog';
import { matchesDiet } from '@/domain/foods/diets';
import { hasEatenLog, isFoodReported } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { buildFoodIndex } from '@/domain/foods/foodIndex';
import { getFoodVerdict, isRecommendable, type Verdict } from '@/domain/foods/verdict';
import type { FoodGroup } from '@/lib/types';
import { groupBy, indexBy, sortByKeys } from '@/utils/collections';
import type { SearchIndex } from '@/utils/search';

export type FoodOption = {
  food: FoodSummary;
  verdict: Verdict;
  /** The diary shows that the food was eaten, so it needs no report. */
  isLogged: boolean;
  /** The grid shows it before "Show all". */
  isFeatured: boolean;
};

export type FoodOptions = {
  index: SearchIndex<FoodSummary>;
  optionsById: Map<string, FoodOption>;
  /** Featured foods come first, with the usual first foods ahead of the others. */
  optionsByGroup: Map<FoodGroup, FoodOption[]>;
};

export function buildFoodOptions(profile: FeedingProfile): FoodOptions {
  const foods = [...profile.catalog.values()].filter(
    (food) => isSelectableFood(food) || isFoodReported(profile, food.id),
  );
  // Content cached by release 1.0 marks no food as common.
  const hasCommonFoods = foods.some((food) => food.isCommon);
  const options = sortFoodsByName(foods).map((food) => ({
    food,
    verdict: getFoodVerdict(profile, food),
    isLogged: hasEatenLog(profile, food.id),
    isFeatured: (food.isCommon || !hasCommonFoods) && isLikelyServed(profile, food),
  }));
  const rankedOptions = sortByKeys(options, ({ food, isFeatured }) =>
    isFeatured ? [0, food.minAgeMonths] : [1, 0],
  );
  return {
    index: buildFoodIndex(profile.catalog),
    optionsById: indexBy(options, ({ food }) => food.id),
    optionsByGroup: groupBy(rankedOptions, ({ food }) => food.group),
  };
}

/** "Select all" leaves a food with an allergen or a caution to a tap of its own. */
export function isBulkSelectable({ food, verdict }: FoodOption): boolean {
  return food.allergenIds.length === 0 && isRecommendable(verdict);
}

function isLikelyServed({ age, baby }: FeedingProfile, food: FoodSummary): boolean {
  return (
    !food.isStapleDrink &&
    food.minAgeReason === null &&
    meetsMinimumAge(food, age) &&
    matchesDiet(food, baby.diet)
  );
}
