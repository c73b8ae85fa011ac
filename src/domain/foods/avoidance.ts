import type { AvoidReason, CustomFood, FoodState } from '@/lib/types';
import { getFood, type Catalog, type FoodSummary } from './catalog';
import { isFoodAllergy } from './restrictions';

export type Avoidance = Pick<FoodState, 'isAvoided' | 'avoidReason'>;

/** `avoidReason` is null for a food that was avoided before reasons existed. */
export type AvoidedFood = { food: FoodSummary; avoidReason: AvoidReason | null };

/** An edit of the baby form. `newFood` is stored with it, for a food that the catalog lacks. */
export type AvoidanceChange = { food: FoodSummary; avoidance: Avoidance; newFood?: CustomFood };

export const NOT_AVOIDED: Avoidance = { isAvoided: false, avoidReason: null };

export const AVOID_REASON_LABELS: Record<AvoidReason, string> = {
  allergy: 'Allergy',
  fpies: 'FPIES',
  intolerance: 'Intolerance',
  family_choice: 'Family choice',
};

/** False for no reason, and for one that a later release added. */
export function isKnownAvoidReason(reason: AvoidReason | null): reason is AvoidReason {
  return reason !== null && reason in AVOID_REASON_LABELS;
}

export function getAvoidance(state: FoodState | undefined): Avoidance {
  return state?.isAvoided ? { isAvoided: true, avoidReason: state.avoidReason } : NOT_AVOIDED;
}

export function listAvoidedFoods(catalog: Catalog, states: FoodState[]): AvoidedFood[] {
  return states
    .filter((state) => state.isAvoided)
    .map(({ foodId, avoidReason }) => ({ food: getFood(catalog, foodId), avoidReason }));
}

export function applyAvoidanceChanges(
  avoidedFoods: AvoidedFood[],
  changes: AvoidanceChange[],
): AvoidedFood[] {
  const foodsById = new Map(avoidedFoods.map((avoided) => [avoided.food.id, avoided]));
  for (const { food, avoidance } of changes) {
    if (avoidance.isAvoided) foodsById.set(food.id, { food, avoidReason: avoidance.avoidReason });
    else foodsById.delete(food.id);
  }
  return [...foodsById.values()];
}

/** A food that is avoided without a known reason may be an allergy too. */
export function mayEndAllergy(before: Pick<Avoidance, 'avoidReason'>, after: Avoidance): boolean {
  if (!isKnownAvoidReason(before.avoidReason)) return !after.isAvoided;
  return isFoodAllergy(before) && !isFoodAllergy(after);
}

export function listEndedAllergies(
  avoidedFoods: AvoidedFood[],
  changes: AvoidanceChange[],
): FoodSummary[] {
  return avoidedFoods
    .filter((avoided) =>
      changes.some(
        ({ food, avoidance }) => food.id === avoided.food.id && mayEndAllergy(avoided, avoidance),
      ),
    )
    .map(({ food }) => food);
}
