import { getLoggedFood, type FoodSummary } from '@/domain/foods/catalog';
import { hasOnlyCatalogIngredients } from '@/domain/foods/dishIngredients';
import { isFoodReported } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { buildLogEntries, groupIntoMeals, isLogEaten, type Meal } from '@/domain/logging/meals';
import type { PlannedMeal } from '@/lib/types';
import { groupBy, sortByKeys } from '@/utils/collections';
import { getLogDate, type IsoDate } from '@/utils/dates';
import { isSubstantial } from './composition';
import type { PlanBaby, PlanContext } from './planContext';
import { formatSlotKey, sortBySlot } from './plannedMeals';

/** A parent can add or drop a food in the Log sheet, and it is still the planned meal. */
const MIN_SIMILARITY = 0.5;

export type RecentHistory = Pick<PlanBaby, 'profile' | 'recentLogs'>;

/** Returns the diary's meal for each planned meal that has one, by slot key. None counts twice. */
export function matchLoggedMeals(context: PlanContext): Map<string, Meal> {
  const { babies, meals, catalog, recipesById } = context;
  const logs = babies.flatMap(({ recentLogs }) => recentLogs).reverse();
  const entries = buildLogEntries(logs, catalog, [...recipesById.values()]);
  const loggedMealsByDay = groupBy(groupIntoMeals(entries), getDayKey);
  const pairs = sortBySlot(meals.filter(({ deleted }) => !deleted))
    .flatMap((planned) =>
      (loggedMealsByDay.get(getDayKey(planned)) ?? []).map((logged) => ({
        slotKey: formatSlotKey(planned),
        logged,
        similarity: getSimilarity(planned, logged),
      })),
    )
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY);

  const matches = new Map<string, Meal>();
  const matchedMeals = new Set<Meal>();
  for (const { slotKey, logged } of sortByKeys(pairs, ({ similarity }) => [-similarity])) {
    if (matches.has(slotKey) || matchedMeals.has(logged)) continue;
    matches.set(slotKey, logged);
    matchedMeals.add(logged);
  }
  return matches;
}

/** Returns one food per recent log of some amount, by date. */
export function groupEatenFoods({
  profile,
  recentLogs,
}: RecentHistory): Map<IsoDate, FoodSummary[]> {
  const entries = [...groupBy(recentLogs.filter(isLogEaten), getLogDate)].map(
    ([date, logs]) => [date, logs.map((log) => getLoggedFood(profile.catalog, log))] as const,
  );
  return new Map(entries);
}

/** Returns the foods that the baby has eaten on no other day. `eatenFoods` has one per log of a day. */
export function listFirstEatenFoods(
  profile: FeedingProfile,
  eatenFoods: FoodSummary[],
): FoodSummary[] {
  return eatenFoods
    .filter((food) => isSubstantial(food) && !hasOnlyCatalogIngredients(food))
    .filter(({ id }) => {
      const logCount = eatenFoods.filter((other) => other.id === id).length;
      return !isFoodReported(profile, id) && profile.logAggregates.get(id)?.eatenCount === logCount;
    });
}

function getDayKey({ babyId, date }: Meal | PlannedMeal): string {
  return `${babyId}/${date}`;
}

/** Returns 1 for the same recipe, dish or allergen step, and otherwise the share of common foods. */
function getSimilarity(planned: PlannedMeal, { entries }: Meal): number {
  const { recipeId, dishId, allergenStep, foodIds } = planned;
  if (recipeId !== null) return Number(entries.some(({ log }) => log.recipeId === recipeId));
  const keyFoodId = dishId ?? allergenStep?.foodId;
  if (keyFoodId) return Number(entries.some(({ log }) => log.foodId === keyFoodId));
  const commonCount = entries.filter(({ log }) => foodIds.includes(log.foodId)).length;
  return commonCount / (foodIds.length + entries.length - commonCount);
}
