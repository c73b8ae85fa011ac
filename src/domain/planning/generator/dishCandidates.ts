import { MAIN_FOOD_GROUPS } from '@/domain/foods/catalog';
import type { FoodGroup, PlanSlot, MealOccasion } from '@/lib/types';
import { groupBy } from '@/utils/collections';
import { isSubstantial } from '../composition';
import { findStorage } from '../leftovers';
import { getBatchKey, MEAL_TYPES_BY_SLOT, type MealContent } from '../plannedMeals';
import { fitsCookingLoad, getCookingLoad, type CookingLoad } from './cookingLoad';
import { findBest, fitsSlot, scoreNeeds, scoreVariety } from './dayScores';
import { countNewFoods, isAllowed, type DayState } from './dayState';
import type { DishOption } from './options';

const MAX_DISH_USE_COUNT = 3;
const MAX_SLOT_USE_COUNT = 2;
const SHORTLIST_LENGTH = 30;

/** How much better than a plate of single foods a freshly made dish is. */
const COOKING_SCORES: Record<MealOccasion, number> = {
  breakfast: 4,
  lunch: 5,
  dinner: 9,
  snack: 1,
};

/** A dish without a food of these groups is only a side. */
const FILLING_GROUPS: Record<MealOccasion, FoodGroup[]> = {
  breakfast: ['protein', 'dairy', 'grain'],
  lunch: ['protein', 'dairy'],
  dinner: ['protein', 'dairy'],
  snack: MAIN_FOOD_GROUPS,
};

const WEIGHTS = {
  sideDish: -8,
  leftover: 10,
  leftoverOnCookingDay: -4,
  thirdUse: -4,
  thirdDayInARow: -12,
  cookedAgain: -10,
  /** Times the batches that the day has already, and the cooking days of the week. */
  otherBatch: -1.8,
  keepsForFreeDay: 2,
  unlistedIngredient: -1,
  newIngredient: -1,
  slowDaytimeMinute: -0.1,
  familyDinner: 6,
  familyRecipeWithoutAdults: -3,
  servedToSibling: 20,
};

const QUICK_MINUTES = 15;

export type Candidate = { content: MealContent; score: number };

type DishUse = { dayIndex: number; slot: PlanSlot; content: MealContent };

/** Returns the recipes and family's dishes that the slot can have, as a leftover or freshly made. */
export function listDishCandidates(
  state: DayState,
  slot: PlanSlot,
  load = getCookingLoad(state),
): Candidate[] {
  const { draft, day } = state;
  const usesByDishId = groupBy(
    draft.days.flatMap(({ index, meals }) =>
      meals.map((meal) => ({ dayIndex: index, slot: meal.slot, content: meal.content })),
    ),
    ({ content }) => content.recipeId ?? content.dishId,
  );
  const pastMealsByDishId = groupBy(draft.pastMeals, (meal) => meal.recipeId ?? meal.dishId);

  const candidates: Candidate[] = [];
  for (const dish of listDishes(state, slot, load, [...usesByDishId.keys()])) {
    const uses = usesByDishId.get(dish.id) ?? [];
    if (uses.length + (pastMealsByDishId.get(dish.id)?.length ?? 0) >= MAX_DISH_USE_COUNT) continue;
    if (uses.some((use) => use.dayIndex === day.index)) continue;
    if (uses.filter((use) => use.slot === slot).length >= MAX_SLOT_USE_COUNT) continue;

    const candidate = findLeftover(state, dish, uses) ?? cookDish(state, slot, dish, load);
    if (!candidate) continue;
    if (candidate.content.storage === 'none') candidate.score += WEIGHTS.cookedAgain * uses.length;
    candidate.score += scoreDish(state, slot, dish, candidate.content);
    candidates.push(candidate);
  }
  return candidates;
}

/** Returns the dishes that the week or a sibling has and, on a cooking day, the best of the others. */
function listDishes(
  state: DayState,
  slot: PlanSlot,
  load: CookingLoad,
  usedIds: (string | null)[],
): Set<DishOption> {
  const { day } = state;
  const { dishesById } = day.menu;
  const isServable = (dish: DishOption): boolean =>
    fitsSlot(day, slot, dish) && isAllowed(state, dish);
  const plannedIds = [...usedIds, ...day.siblingMeals.map((meal) => meal.recipeId ?? meal.dishId)];
  const dishes = new Set(
    plannedIds.flatMap((id) => dishesById.get(id ?? '') ?? []).filter(isServable),
  );
  for (const dish of dishesById.values()) {
    if (!day.isCookingDay || dishes.size >= SHORTLIST_LENGTH) break;
    if (fitsCookingLoad(day, load, dish) && isServable(dish)) dishes.add(dish);
  }
  return dishes;
}

function findLeftover(
  { draft, day }: DayState,
  dish: DishOption,
  uses: DishUse[],
): Candidate | null {
  if (uses.length === 0) return null;
  const source = findBest(uses, ({ dayIndex, content }) =>
    dayIndex < day.index && content.storage === 'none' ? dayIndex : -Infinity,
  );
  if (!source) return null;
  const content = { ...dish.content, cookingDate: source.content.cookingDate };
  const storage = findStorage(draft.context, content, day.date);
  if (!storage || getBatchKey(content) !== getBatchKey(source.content)) return null;
  // A frozen portion needs the day before to thaw.
  if (storage === 'freezer' && source.dayIndex === day.index - 1) return null;

  const recentUseCount = uses.filter(({ dayIndex }) => Math.abs(day.index - dayIndex) <= 2).length;
  const score =
    WEIGHTS.leftover +
    (day.isCookingDay ? WEIGHTS.leftoverOnCookingDay : 0) +
    (uses.length > 1 ? WEIGHTS.thirdUse : 0) +
    (recentUseCount > 1 ? WEIGHTS.thirdDayInARow : 0);
  return { content: { ...content, storage }, score };
}

function cookDish(
  state: DayState,
  slot: PlanSlot,
  dish: DishOption,
  load: CookingLoad,
): Candidate | null {
  const { draft, day } = state;
  const { batchKeys } = load;
  if (!day.isCookingDay) return null;
  const content = { ...dish.content, cookingDate: day.date };
  const mealType = MEAL_TYPES_BY_SLOT[slot];
  let score = COOKING_SCORES[mealType];
  if (day.siblingMeals.length > 0 && batchKeys.has(getBatchKey(content))) return { content, score };
  if (!fitsCookingLoad(day, load, dish)) return null;

  score += scorePurchases(state, dish);
  if (content.recipeId && dish.isForFamily && draft.baby.preferences.adultCount === 0) {
    score += WEIGHTS.familyRecipeWithoutAdults;
  }
  if (!dish.composition.foods.some(({ group }) => FILLING_GROUPS[mealType].includes(group))) {
    score += WEIGHTS.sideDish;
  }
  score += WEIGHTS.otherBatch * batchKeys.size * draft.baby.preferences.cookingDayCount;
  if (draft.days[day.index + 1]?.isCookingDay === false && dish.keepsOvernight) {
    score += WEIGHTS.keepsForFreeDay;
  }
  if (draft.baby.preferences.cookingDayCount < draft.days.length && dish.isFreezable) {
    score += WEIGHTS.keepsForFreeDay;
  }
  if (mealType !== 'dinner') {
    score += WEIGHTS.slowDaytimeMinute * Math.max(0, dish.prepMinutes - QUICK_MINUTES);
  }
  return { content, score };
}

/** Prefers a dish that adds few lines to the shopping list. */
function scorePurchases(state: DayState, dish: DishOption): number {
  let score = WEIGHTS.newIngredient * countNewFoods(state, dish);
  for (const food of dish.composition.foods) {
    if (isSubstantial(food) && !state.dayIndexesByFoodId.has(food.id)) {
      score += WEIGHTS.unlistedIngredient;
    }
  }
  return score;
}

function scoreDish(
  state: DayState,
  slot: PlanSlot,
  dish: DishOption,
  content: MealContent,
): number {
  let score = dish.baseScore + scoreNeeds(state, dish);
  for (const foodId of dish.featuredIds)
    score += scoreVariety(state, foodId) / dish.featuredIds.length;
  if (slot === 'dinner' && dish.isForFamily && state.draft.baby.preferences.adultCount > 0) {
    score += WEIGHTS.familyDinner;
  }
  for (const meal of state.day.siblingMeals) {
    const isSameDish = meal.slot === slot && (meal.recipeId ?? meal.dishId) === dish.id;
    if (isSameDish && getBatchKey(meal) === getBatchKey(content)) score += WEIGHTS.servedToSibling;
  }
  return score;
}
