import { groupBy, removeDuplicates } from '@/utils/collections';
import type { AllergenStatus } from '@/domain/allergens/allergenState';
import { getFood, type Catalog, type FoodSummary } from './catalog';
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

export type RestrictedFood = { food: FoodSummary; reason: Restriction };

/** The restriction of `food`, which applies to `source` and to everything made from `source`. */
export type SourceRestriction = {
  restriction: Restriction;
  food: FoodSummary;
  source: FoodSummary;
};

export function getAllergenRestriction(status: AllergenStatus): Restriction | null {
  if (status.state === 'avoid') return 'avoided';
  if (status.state === 'paused') return 'paused';
  return status.needsDoctorCheck ? 'doctor_check' : null;
}

/** Returns the foods that are restricted themselves, whatever the state of their allergens. */
export function listRestrictedFoods(history: FeedingHistory): RestrictedFood[] {
  const foodIds = [...history.reactionLogs.map((log) => log.foodId), ...history.foodStates.keys()];
  return removeDuplicates(foodIds).flatMap((foodId) => {
    const food = getFood(history.catalog, foodId);
    const reason = getFoodRestriction(history, food);
    return reason ? [{ food, reason }] : [];
  });
}

/** Returns the restrictions by the id of their source. */
export function indexSourceRestrictions(
  catalog: Catalog,
  restrictedFoods: RestrictedFood[],
): Map<string, SourceRestriction[]> {
  const restrictions = restrictedFoods.flatMap((restrictedFood) => {
    const { food, reason: restriction } = restrictedFood;
    const sources = listRestrictedSources(catalog, restrictedFood);
    return sources.map((source) => ({ restriction, food, source }));
  });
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

function getFoodRestriction(history: FeedingHistory, food: FoodSummary): Restriction | null {
  if (isFoodAvoided(history, food.id)) return 'avoided';
  if (food.isStapleDrink) return null;
  if (isFoodPaused(history, food.id)) return 'paused';
  return hasMildReactionSinceTolerated(history, food, food) ? 'doctor_check' : null;
}

/**
 * A reaction to oat cereal restricts oats, but avoiding ham does not restrict pork. A source with
 * an allergen follows that allergen's state instead, which the doctor can clear on its own.
 */
function listRestrictedSources(catalog: Catalog, { food, reason }: RestrictedFood): FoodSummary[] {
  if (reason === 'avoided') return [food];
  return listFoodWithSources(catalog, food).filter(
    (source) => source === food || source.allergenIds.length === 0,
  );
}
