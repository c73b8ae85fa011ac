import type { AvoidReason } from '@/lib/types';
import { groupBy, removeDuplicates } from '@/utils/collections';
import { avoidsWholeAllergen } from '@/domain/allergens/allergenAvoidance';
import type { AllergenStatus } from '@/domain/allergens/allergenState';
import { getFood, type FoodSummary } from './catalog';
import { isCustomDuplicate } from './customDuplicates';
import {
  getFoodReactionLogs,
  getLastToleratedAt,
  isFoodAvoided,
  isFoodPaused,
  type FeedingHistory,
} from './feedingHistory';
import { listFoodWithSources } from './foodSources';
import { hasUnresolvedMildReaction } from '@/domain/reactions/reactions';

/** `doctor_check` follows a mild reaction. */
export type Restriction = 'avoided' | 'paused' | 'doctor_check';

export type RestrictedFood = {
  food: FoodSummary;
  reason: Restriction;
  /** Null unless the food is avoided and the parent gave a reason. */
  avoidReason: AvoidReason | null;
};

/** The restriction of `food`, which applies to `source` and to everything made from `source`. */
export type SourceRestriction = Pick<RestrictedFood, 'food' | 'avoidReason'> & {
  restriction: Restriction;
  source: FoodSummary;
};

export function getAllergenRestriction(status: AllergenStatus): Restriction | null {
  if (status.state === 'avoid') return 'avoided';
  if (status.state === 'paused') return 'paused';
  return status.needsDoctorCheck ? 'doctor_check' : null;
}

export function isFoodAllergy({ avoidReason }: Pick<RestrictedFood, 'avoidReason'>): boolean {
  return avoidReason === 'allergy' || avoidReason === 'fpies';
}

/** Returns the foods that are restricted themselves, whatever the state of their allergens. */
export function listRestrictedFoods(history: FeedingHistory): RestrictedFood[] {
  const foodIds = [...history.reactionLogs.map((log) => log.foodId), ...history.foodStates.keys()];
  return removeDuplicates(foodIds).flatMap((foodId) => {
    const food = getFood(history.catalog, foodId);
    const reason = isFoodAvoided(history, foodId)
      ? 'avoided'
      : getReactionRestriction(history, food);
    const state = history.foodStates.get(foodId);
    const avoidReason = state?.isAvoided ? state.avoidReason : null;
    return reason ? [{ food, reason, avoidReason }] : [];
  });
}

/** Returns the restrictions by the id of their source. */
export function indexSourceRestrictions(
  history: FeedingHistory,
  restrictedFoods: RestrictedFood[],
): Map<string, SourceRestriction[]> {
  const restrictions = restrictedFoods.flatMap((restrictedFood) => [
    ...spreadAvoidance(history, restrictedFood),
    ...spreadReaction(history, restrictedFood.food),
  ]);
  return groupBy(restrictions, ({ source }) => source.id);
}

/**
 * Returns the restrictions of custom foods by the id of each other food with the same name, which a
 * content update or a join can add at any time.
 */
export function indexDuplicateRestrictions(
  { catalog }: FeedingHistory,
  restrictedFoods: RestrictedFood[],
): Map<string, SourceRestriction[]> {
  const restrictions = restrictedFoods
    .filter(({ food }) => food.custom)
    .flatMap(({ food, reason: restriction, avoidReason }) =>
      [...catalog.values()]
        .filter((source) => !source.isStapleDrink && isCustomDuplicate(food, source))
        .map((source) => ({ restriction, food, avoidReason, source })),
    );
  return groupBy(restrictions, ({ source }) => source.id);
}

/** Reports whether `food` caused a mild reaction since `toleratedFood` was last tolerated. */
export function hasMildReactionSinceTolerated(
  history: FeedingHistory,
  food: FoodSummary,
  toleratedFood: FoodSummary,
): boolean {
  const reactionLogs = getFoodReactionLogs(history, food.id);
  return hasUnresolvedMildReaction(reactionLogs, getLastToleratedAt(history, [toleratedFood]));
}

/** Returns what a reaction to `food` may be due to. A dish's logged ingredients have their own. */
export function listReactionSources(history: FeedingHistory, food: FoodSummary): FoodSummary[] {
  const hasIngredientLogs =
    food.custom && getFoodReactionLogs(history, food.id).every((log) => log.dishId);
  return hasIngredientLogs ? [food] : listFoodWithSources(history.catalog, food);
}

function getReactionRestriction(history: FeedingHistory, food: FoodSummary): Restriction | null {
  if (food.isStapleDrink) return null;
  if (isFoodPaused(history, food.id)) return 'paused';
  return hasMildReactionSinceTolerated(history, food, food) ? 'doctor_check' : null;
}

/** A source with an allergen follows that allergen's state, which the doctor can clear on its own. */
function spreadReaction(history: FeedingHistory, food: FoodSummary): SourceRestriction[] {
  const restriction = getReactionRestriction(history, food);
  if (!restriction) return [];
  return listReactionSources(history, food)
    .filter((source) => source === food || source.allergenIds.length === 0)
    .map((source) => ({ restriction, food, avoidReason: null, source }));
}

/** An allergy to ham restricts pork, but choosing to avoid ham does not. */
function spreadAvoidance(
  { catalog }: FeedingHistory,
  restrictedFood: RestrictedFood,
): SourceRestriction[] {
  const { food, reason: restriction, avoidReason } = restrictedFood;
  if (restriction !== 'avoided' || avoidsWholeAllergen(food.id, avoidReason)) return [];
  const foods = isFoodAllergy(restrictedFood) ? listFoodWithSources(catalog, food) : [food];
  // The sources of a mixture are left out, because the allergy could be to any of them.
  const lastIndex = foods.findIndex((item, index) => !isFormOf(item, foods[index + 1]));
  return foods
    .slice(0, lastIndex + 1)
    .map((source) => ({ restriction, food, avoidReason, source }));
}

/** Reports whether `food` is made from `source` alone. */
function isFormOf(food: FoodSummary, source: FoodSummary | undefined): boolean {
  return food.sourceFoodIds.length === 1 && food.allergenIds.length === source?.allergenIds.length;
}
