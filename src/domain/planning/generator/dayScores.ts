import { isFoodEaten } from '@/domain/foods/feedingHistory';
import type { AllergenId, PlanSlot } from '@/lib/types';
import { MEAL_TYPES_BY_SLOT } from '../plannedMeals';
import { canRetry, isPlannedByDay, type DayState } from './dayState';
import type { FoodOption, Option } from './options';
import type { DraftDay } from './weekDraft';

/** The poorer a side an allergen makes, the more it counts as a meal's own protein. */
const ALLERGEN_WEIGHTS: Partial<Record<AllergenId, number>> = {
  fish: 8,
  shellfish: 8,
  soy: 5,
  egg: 4,
};

const WEIGHTS = {
  iron: 12,
  otherAllergen: 1.5,
  reservedFood: 28,
  sameDay: -10,
  adjacentDay: -3,
  alreadyOnList: 4,
  eachUse: -1.5,
  firstNewProduce: 2,
  purchaseBeforeShopping: -6,
  /** Another kind of yogurt or bean adds less than a new vegetable, and is a whole package to buy. */
  newStaple: -3,
  firstRetry: 4,
  furtherRetry: -18,
  unknownCompanion: -8,
  cookingOnFreeDay: -3,
  servedToSibling: 10,
};

/** Returns the item with the highest score. A score of -Infinity excludes its item. */
export function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score <= bestScore) continue;
    bestItem = item;
    bestScore = score;
  }
  return bestItem;
}

/** Scores what the option supplies of the day's iron, allergens, reserved foods and one retry. */
export function scoreNeeds(state: DayState, { composition, newFoods, retryIds }: Option): number {
  const { day, lacksIron, urgencyByAllergenId, dayIndexesByFoodId } = state;
  let score = lacksIron && composition.isIronRich ? WEIGHTS.iron / countOpenMeals(day) : 0;
  for (const id of composition.exposureIds) {
    const urgency = urgencyByAllergenId.get(id) ?? 0;
    score += urgency * (ALLERGEN_WEIGHTS[id] ?? WEIGHTS.otherAllergen);
  }
  for (const { id } of newFoods) {
    const isPlanned = dayIndexesByFoodId.get(id)?.includes(day.index);
    if (!isPlanned && day.reservedIds.includes(id)) score += WEIGHTS.reservedFood;
  }
  for (const id of retryIds) {
    const isFirst = id === retryIds[0] && canRetry(state, id);
    score += isFirst ? WEIGHTS.firstRetry : WEIGHTS.furtherRetry;
  }
  return score;
}

/** A food that is bought anyway is welcome once more, a few days apart. */
export function scoreVariety({ day, dayIndexesByFoodId }: DayState, foodId: string): number {
  const dayIndexes = dayIndexesByFoodId.get(foodId);
  if (!dayIndexes) return 0;
  let score = WEIGHTS.alreadyOnList + WEIGHTS.eachUse * dayIndexes.length;
  for (const index of dayIndexes) {
    if (index === day.index) score += WEIGHTS.sameDay;
    else if (Math.abs(index - day.index) === 1) score += WEIGHTS.adjacentDay;
  }
  return score;
}

/** Scores a food that is served without a recipe, apart from the needs that it meets. */
export function scoreFood(state: DayState, slot: PlanSlot, option: FoodOption): number {
  const { day, newFoodAllowance } = state;
  let score = option.baseScore + scoreVariety(state, option.id) + scoreCompanions(state, option);
  if (option.food.needsCooking && !day.isCookingDay) score += WEIGHTS.cookingOnFreeDay;
  const { aisle } = option.food;
  const isNew = option.newFoods.length > 0 && !isPlannedByDay(state, option.id);
  if (day.isBeforeShopping && (isNew || aisle === 'meat_fish')) {
    score += WEIGHTS.purchaseBeforeShopping;
  }
  if (isNew && aisle !== 'produce') score += WEIGHTS.newStaple;
  else if (isNew && newFoodAllowance === day.newFoodLimit) score += WEIGHTS.firstNewProduce;
  for (const meal of day.siblingMeals) {
    if (meal.slot === slot && meal.foodIds.includes(option.id)) score += WEIGHTS.servedToSibling;
  }
  return score;
}

/** A serving should not bring in a new food that the plan does not count. */
export function scoreCompanions(state: DayState, { companionIds, food }: FoodOption): number {
  if (companionIds.length === 0 || food.isTopping) return 0;
  const areKnown = companionIds.every(
    (id) => isFoodEaten(state.draft.baby.profile, id) || isPlannedByDay(state, id),
  );
  return areKnown ? 0 : WEIGHTS.unknownCompanion;
}

/** A baby's first tastes suit any time of day. */
export function fitsSlot(day: DraftDay, slot: PlanSlot, { mealTypes }: Option): boolean {
  return isTastingDay(day) || mealTypes.includes(MEAL_TYPES_BY_SLOT[slot]);
}

export function isTastingDay({ isInFirstWeeks, age }: DraftDay): boolean {
  return isInFirstWeeks || age.phase !== 'ready';
}

function countOpenMeals({ openSlots }: DraftDay): number {
  return Math.max(1, openSlots.filter((slot) => MEAL_TYPES_BY_SLOT[slot] !== 'snack').length);
}
