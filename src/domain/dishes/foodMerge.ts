import { FOOD_RECORD_PREFIX } from '@shared/shoppingRecords';
import { combineStocks } from '@/domain/shopping/stock';
import type {
  AvoidReason,
  CustomFood,
  FoodLog,
  FoodState,
  PlannedMeal,
  ShoppingRecord,
} from '@/lib/types';
import { hasSameJson, removeDuplicates, sortByKeys } from '@/utils/collections';
import { INITIAL_FOOD_STATE_VALUES } from '@/domain/foods/foodState';
import { getMealKey } from '@/domain/logging/meals';
import { markRuledOutLogs } from '@/domain/reactions/reactionLogs';
import { hasReaction } from '@/domain/reactions/reactions';

/** A custom food, and the library food that takes over its records. */
export type FoodMerge = { sourceId: string; targetId: string };

const REASONS_MOST_SERIOUS_FIRST: (AvoidReason | null)[] = [
  'allergy',
  'fpies',
  'intolerance',
  'family_choice',
  null,
];

/** `mealLogs` are all logs of the meals that have the source. Returns those that change. */
export function moveLogs(mealLogs: FoodLog[], { sourceId, targetId }: FoodMerge): FoodLog[] {
  /** A dish that had the target as an ingredient would count as a second offer of it. */
  function isRedundant(log: FoodLog): boolean {
    if (log.dishId !== sourceId || hasReaction(log)) return false;
    return mealLogs.some(
      (other) => other.foodId === targetId && getMealKey(other) === getMealKey(log),
    );
  }

  const movedLogs = mealLogs.map((log) =>
    log.foodId === sourceId ? { ...log, foodId: targetId, deleted: isRedundant(log) } : log,
  );
  return markRuledOutLogs(movedLogs, mealLogs).filter(
    (log, index) => !hasSameJson(log, mealLogs[index]),
  );
}

/**
 * Adds the source's state to the target's, and clears it so that it is added only once. `states`
 * are one baby's. Returns those that change.
 */
export function moveFoodState(states: FoodState[], { sourceId, targetId }: FoodMerge): FoodState[] {
  const source = states.find(({ foodId }) => foodId === sourceId);
  if (!source) return [];
  const cleared: FoodState = { ...source, ...INITIAL_FOOD_STATE_VALUES };
  if (hasSameJson(source, cleared)) return [];

  const target = states.find(({ foodId }) => foodId === targetId);
  return [cleared, target ? combineStates(target, source) : { ...source, foodId: targetId }];
}

/** Returns the dishes that have the source as an ingredient, with the target instead. */
export function moveIngredients(
  foods: CustomFood[],
  { sourceId, targetId }: FoodMerge,
): CustomFood[] {
  return foods
    .filter(({ ingredients }) => ingredients.some(({ foodId }) => foodId === sourceId))
    .map((food) => ({
      ...food,
      ingredients: food.ingredients.map((ingredient) =>
        ingredient.foodId === sourceId ? { ...ingredient, foodId: targetId } : ingredient,
      ),
    }));
}

/** Returns a meal that has the source with the target instead. A dish becomes a single food. */
export function movePlannedMeal(meal: PlannedMeal, { sourceId, targetId }: FoodMerge): PlannedMeal {
  function replaceIds(foodIds: string[]): string[] {
    return removeDuplicates(foodIds.map((id) => (id === sourceId ? targetId : id)));
  }

  const sideFoodIds = replaceIds(meal.sideFoodIds);
  if (meal.dishId !== sourceId) return { ...meal, foodIds: replaceIds(meal.foodIds), sideFoodIds };
  const foodIds = replaceIds([sourceId, ...sideFoodIds]);
  return { ...meal, foodIds, sideFoodIds, dishId: null, cookingDate: null, storage: 'none' };
}

/** Adds the source's ticks to the target's, and clears them so that they are added only once. */
export function moveStock(
  records: ShoppingRecord[],
  { sourceId, targetId }: FoodMerge,
): ShoppingRecord[] {
  const source = records.find(({ id }) => id === FOOD_RECORD_PREFIX + sourceId);
  if (!source?.stock) return [];
  const id = FOOD_RECORD_PREFIX + targetId;
  const target = records.find((record) => record.id === id);
  const stock = target?.stock ? combineStocks(target.stock, source.stock) : source.stock;
  return [
    { ...source, stock: null },
    { ...(target ?? source), id, stock },
  ];
}

function combineStates(target: FoodState, source: FoodState): FoodState {
  const avoidedStates = [target, source].filter((state) => state.isAvoided);
  const [{ isAvoided, avoidReason } = target] = sortByKeys(avoidedStates, (state) => [
    REASONS_MOST_SERIOUS_FIRST.indexOf(state.avoidReason),
  ]);
  const isSourceOverrideLater = (source.retryOverrideAt ?? '') > (target.retryOverrideAt ?? '');
  const { retryOverride, retryOverrideAt } = isSourceOverrideLater ? source : target;
  const newAcknowledgements = source.acknowledgedReactions.filter((entry) =>
    target.acknowledgedReactions.every((other) => !hasSameJson(other, entry)),
  );
  return {
    ...target,
    retryOverride,
    retryOverrideAt,
    isAvoided,
    avoidReason,
    acknowledgedReactions: [...target.acknowledgedReactions, ...newAcknowledgements],
    triedReportedAt: target.triedReportedAt ?? source.triedReportedAt,
  };
}
