import { TODDLER_STAGE } from '@/domain/babies/age';
import type { FoodSummary } from '@/domain/foods/catalog';
import { isFoodEaten, isFoodLiked } from '@/domain/foods/feedingHistory';
import type { Food, Recipe } from '@/lib/types';
import { countDaysBetween } from '@/utils/dates';
import { isNewFood } from '../allergenSteps';
import { isSubstantial } from '../composition';
import type { PlanBaby } from '../planContext';
import { findRetryServing } from '../retries';
import { CHOPPED_FOOD_STAGE } from '../suitability';
import type { OptionSource } from './options';

const ROTATION_DAY_COUNT = 14;

/** Without a recipe, these are stewed for hours, which is worthwhile only for a first food. */
const SLOW_FOOD_IDS = ['beef', 'lamb', 'pork'];

const WEIGHTS = {
  common: 3,
  eaten: 3,
  liked: 1.5,
  sharedFood: 5,
  listedFood: 6,
  foodRandomness: 3,
  needsOtherFoods: -2,
  slowFood: -4,
  outgrown: -10,
  retryServedAsBefore: -6,
  recentSpecies: -4,
  dishRandomness: 14,
  /** A To Retry food is better as a side, which can be refused without losing the meal. */
  retryInDish: -8,
  retryWithNewFood: -8,
  retryWithoutLikedFood: -6,
  sharedDish: 9,
  favorite: 6,
  familyDish: 6,
  stageDistance: -2.5,
  prepMinute: -0.06,
  plannedLastWeek: -14,
};

export function scoreSingleFood(
  { baby, seed, listedFoodIds }: OptionSource,
  food: Food,
  companionIds: string[],
  isShared: boolean,
): number {
  const needsOtherFoods = companionIds.length > 0 && !food.isTopping;
  const isOutgrown = food.aisle === 'baby' && baby.profile.age.stage === TODDLER_STAGE;
  const isSlow = SLOW_FOOD_IDS.includes(food.id) && baby.profile.age.stage > 1;
  const isServedAsBefore = baby.retryLogs.has(food.id) && !findRetryServing(baby, food);
  return (
    scoreFamiliarity(baby, food) +
    WEIGHTS.foodRandomness * getRandomFraction(seed, food.id) +
    (isShared ? WEIGHTS.sharedFood : 0) +
    (listedFoodIds.has(food.id) ? WEIGHTS.listedFood : 0) +
    (isSlow ? WEIGHTS.slowFood : 0) +
    (needsOtherFoods ? WEIGHTS.needsOtherFoods : 0) +
    (isOutgrown ? WEIGHTS.outgrown : 0) +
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
  const isOutgrown =
    age.stage >= CHOPPED_FOOD_STAGE && recipe.textures.every((texture) => texture === 'puree');
  const prepWeight = WEIGHTS.prepMinute * (baby.foodSource === 'storebought' ? 3 : 1);
  return (
    scoreDish(source, recipe.id, foods) +
    WEIGHTS.stageDistance * (age.stage - recipe.stage) +
    prepWeight * recipe.prepMinutes +
    (isOutgrown ? WEIGHTS.outgrown : 0) +
    (isShared ? WEIGHTS.sharedDish : 0) +
    (source.context.favoriteRecipeIds.includes(recipe.id) ? WEIGHTS.favorite : 0)
  );
}

export function scoreFamilyDish(
  source: OptionSource,
  id: string,
  foods: FoodSummary[],
  isShared: boolean,
): number {
  return scoreDish(source, id, foods) + WEIGHTS.familyDish + (isShared ? WEIGHTS.sharedDish : 0);
}

function scoreDish(
  { baby, seed, pastRecipeIds }: OptionSource,
  id: string,
  foods: FoodSummary[],
): number {
  const mainFoods = foods.filter(isSubstantial);
  const familiarity = mainFoods.reduce((sum, food) => sum + scoreFamiliarity(baby, food), 0);
  return (
    familiarity / Math.max(1, mainFoods.length) +
    WEIGHTS.dishRandomness * getRandomFraction(seed, id) +
    scoreDishRetries(baby, id, mainFoods) +
    (pastRecipeIds.has(id) ? WEIGHTS.plannedLastWeek : 0)
  );
}

function scoreDishRetries(
  { profile, retryLogs }: PlanBaby,
  id: string,
  foods: FoodSummary[],
): number {
  const logs = foods.flatMap((food) => retryLogs.get(food.id) ?? []);
  if (logs.length === 0) return 0;
  const isServedAsBefore = logs.some((log) => (log.recipeId ?? log.dishId) === id);
  const newFoods = foods.filter((food) => !retryLogs.has(food.id) && isNewFood(profile, food));
  return (
    WEIGHTS.retryInDish +
    WEIGHTS.retryWithNewFood * newFoods.length +
    (isServedAsBefore ? WEIGHTS.retryServedAsBefore : 0) +
    (foods.some((food) => isFoodLiked(profile, food.id)) ? 0 : WEIGHTS.retryWithoutLikedFood)
  );
}

function scoreFamiliarity({ profile }: PlanBaby, { id, isCommon }: FoodSummary): number {
  if (!isFoodEaten(profile, id)) return isCommon ? WEIGHTS.common : 0;
  return WEIGHTS.common + WEIGHTS.eaten + (isFoodLiked(profile, id) ? WEIGHTS.liked : 0);
}

/** Returns 1 for a food offered today, falling to 0 over ROTATION_DAY_COUNT days. */
function getRecency({ profile }: PlanBaby, { id }: FoodSummary): number {
  const date = profile.logAggregates.get(id)?.latestLog.date;
  return date ? Math.max(0, 1 - countDaysBetween(date, profile.today) / ROTATION_DAY_COUNT) : 0;
}

/** Hashes `seed` and `id` to a number from 0 to 1, so that no score depends on a list's order. */
export function getRandomFraction(seed: number, id: string): number {
  let hash = Math.imul(seed + 1, 0x9e3779b1);
  for (let index = 0; index < id.length; index += 1) {
    hash = Math.imul(hash ^ (hash >>> 15) ^ id.charCodeAt(index), 0x85ebca6b);
  }
  return (hash >>> 0) / 2 ** 32;
}
