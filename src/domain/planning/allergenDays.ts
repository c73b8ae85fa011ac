import { getFood } from '@/domain/foods/catalog';
import { getAllergenStatus, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { getAllergenVerdict, isRecommendable } from '@/domain/foods/verdict';
import type { Allergen, AllergenId } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { getComposition } from './composition';
import { groupEatenFoods, type RecentHistory } from './loggedMeals';
import type { CheckedMeal } from './mealProblems';

export const MAX_FISH_DAY_COUNT = 3;

export type AllergenDays = {
  allergenId: AllergenId;
  eatenDates: IsoDate[];
  /** From today on, and never one of `eatenDates`. */
  plannedDates: IsoDate[];
  targetDayCount: number;
};

export function getTargetDayCount(allergenId: AllergenId): number {
  return allergenId === 'shellfish' ? 1 : 2;
}

/** Returns the introduced allergens without a caution, in the timeline's order. */
export function listMaintainedAllergenIds(
  profile: FeedingProfile,
  allergens: Allergen[],
): AllergenId[] {
  return sortByKeys(allergens, ({ order }) => [order])
    .filter(({ id }) => getAllergenStatus(profile, id).state === 'introduced')
    .filter((allergen) => isRecommendable(getAllergenVerdict(profile, allergen)))
    .map(({ id }) => id);
}

/**
 * Returns each introduced allergen's days among `dates`, which start at most 6 days ago. A meal that
 * is logged or has a problem is not a planned day.
 */
export function listAllergenDays(
  baby: RecentHistory,
  allergens: Allergen[],
  checkedMeals: CheckedMeal[],
  dates: IsoDate[],
): AllergenDays[] {
  const { profile } = baby;
  const eatenFoodsByDate = groupEatenFoods(baby);
  const upcomingMeals = checkedMeals
    .filter(({ loggedMeal, problem }) => !loggedMeal && !problem)
    .map(({ meal }) => meal)
    .filter((meal) => meal.babyId === profile.baby.id && meal.date >= profile.today);
  const days = dates.map((date) => {
    const foodIds = upcomingMeals.flatMap((meal) => (meal.date === date ? meal.foodIds : []));
    return {
      date,
      eatenIds: getComposition(eatenFoodsByDate.get(date) ?? []).exposureIds,
      plannedIds: getComposition(foodIds.map((id) => getFood(profile.catalog, id))).exposureIds,
    };
  });
  return listMaintainedAllergenIds(profile, allergens).map((id) => ({
    allergenId: id,
    eatenDates: days.filter(({ eatenIds }) => eatenIds.includes(id)).map(({ date }) => date),
    plannedDates: days
      .filter(({ eatenIds, plannedIds }) => plannedIds.includes(id) && !eatenIds.includes(id))
      .map(({ date }) => date),
    targetDayCount: getTargetDayCount(id),
  }));
}
