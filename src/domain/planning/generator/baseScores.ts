import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import { isFoodEaten, isFoodLiked } from '@/domain/foods/feedingHistory';
import type { Food, Recipe, Serving } from '@/lib/types';
import { countDaysBetween } from '@/utils/dates';
import type { PlanBaby } from '../planContext';
import { findRetryServing } from '../retries';
import type { OptionSource } from './options';

const ROTATION_DAY_COUNT = 14;

const WEIGHTS = {
  common: 3,
  eaten: 3,
  liked: 1.5,
  sharedWithSibling: 5,
  foodRandomness: 3,
  /** The only serving of the right texture is, for example, a patty made with other foods. */
  needsOtherFoods: -4,
  retryServedAsBefore: -3,
  recentSpecies: -4,
  dishRandomness: 5,
  retryWithLikedFood: 2,
  favorite: 3,
  familyDish: 3,
  stageDistance: -1.5,
  prepMinute: -0.03,
  plannedLastWeek: -3,
};

export function scoreSingleFood(
  { baby, seed }: OptionSource,
  food: Food,
  servings: Serving[],
  isShared: boolean,
): number {
  const needsOtherFoods = servings.every(({ foodIds }) =>
    foodIds.some((id) => isSubstantial(getFood(baby.profile.catalog, id))),
  );
  const isServedAsBefore = baby.retryLogs.has(food.id) && !findRetryServing(baby, food);
  return (
    scoreFamiliarity(baby, food) +
    WEIGHTS.foodRandomness * getRandomFraction(seed, food.id) +
    (isShared ? WEIGHTS.sharedWithSibling : 0) +
    (needsOtherFoods && !food.isTopping ? WEIGHTS.needsOtherFoods : 0) +
    (isServedAsBefore ? WEIGHTS.retryServedAsBefore : 0) +
    (food.isSpecies ? WEIGHTS.recentSpecies * getRecency(baby, food) : 0)
  );
}

export function scoreRecipe(
  source: OptionSource,
  recipe: Recipe,
  foods: FoodSummary[],
  isShared: boolean,
): number {
  const { age, baby } = source.baby.profile;
  const prepWeight = WEIGHTS.prepMinute * (baby.foodSource === 'storebought' ? 3 : 1);
  return (
    scoreDish(source, recipe.id, foods) +
    WEIGHTS.stageDistance * (age.stage - recipe.stage) +
    prepWeight * recipe.prepMinutes +
    (isShared ? WEIGHTS.sharedWithSibling : 0) +
    (source.context.favoriteRecipeIds.includes(recipe.id) ? WEIGHTS.favorite : 0)
  );
}

export function scoreFamilyDish(source: OptionSource, id: string, foods: FoodSummary[]): number {
  return scoreDish(source, id, foods) + WEIGHTS.familyDish;
}

function scoreDish(
  { context, baby, seed }: OptionSource,
  id: string,
  foods: FoodSummary[],
): number {
  const mainFoods = foods.filter(isSubstantial);
  const familiarity = mainFoods.reduce((sum, food) => sum + scoreFamiliarity(baby, food), 0);
  const hasRetryFood = mainFoods.some((food) => {
    const log = baby.retryLogs.get(food.id);
    return log !== undefined && (log.recipeId ?? log.dishId) !== id;
  });
  const isRetryPaired =
    hasRetryFood && mainFoods.some((food) => isFoodLiked(baby.profile, food.id));
  const wasPlanned = context.meals.some(
    (meal) => meal.recipeId === id && meal.date < context.today,
  );
  return (
    familiarity / Math.max(1, mainFoods.length) +
    WEIGHTS.dishRandomness * getRandomFraction(seed, id) +
    (isRetryPaired ? WEIGHTS.retryWithLikedFood : 0) +
    (wasPlanned ? WEIGHTS.plannedLastWeek : 0)
  );
}

function scoreFamiliarity({ profile }: PlanBaby, { id, isCommon }: FoodSummary): number {
  if (!isFoodEaten(profile, id)) return isCommon ? WEIGHTS.common : 0;
  return WEIGHTS.common + WEIGHTS.eaten + (isFoodLiked(profile, id) ? WEIGHTS.liked : 0);
}

function isSubstantial({ isSeasoning, isStapleDrink }: FoodSummary): boolean {
  return !isSeasoning && !isStapleDrink;
}

/** Returns 1 for a food offered today, falling to 0 over ROTATION_DAY_COUNT days. */
function getRecency({ profile }: PlanBaby, { id }: FoodSummary): number {
  const date = profile.logAggregates.get(id)?.latestLog.date;
  return date ? Math.max(0, 1 - countDaysBetween(date, profile.today) / ROTATION_DAY_COUNT) : 0;
}

/** Hashes `seed` and `id` to a number from 0 to 1, so that no score depends on a list's order. */
function getRandomFraction(seed: number, id: string): number {
  let hash = Math.imul(seed + 1, 0x9e3779b1);
  for (let index = 0; index < id.length; index += 1) {
    hash = Math.imul(hash ^ (hash >>> 15) ^ id.charCodeAt(index), 0x85ebca6b);
  }
  return (hash >>> 0) / 2 ** 32;
}
