import type { FoodState } from '@/lib/types';

export type FoodStateKey = Pick<FoodState, 'babyId' | 'foodId'>;

export type FoodStateValues = Omit<FoodState, keyof FoodStateKey | 'updatedAt'>;

export const INITIAL_FOOD_STATE_VALUES: FoodStateValues = {
  retryOverride: null,
  retryOverrideAt: null,
  isAvoided: false,
  avoidReason: null,
  acknowledgedReactions: [],
  triedReportedAt: null,
  toleranceReportedAt: null,
};

/** Returns the state of `key` among `storedStates` with `changes`, creating it if there is none. */
export function changeFoodState(
  storedStates: FoodState[],
  { babyId, foodId }: FoodStateKey,
  changes: Partial<FoodStateValues>,
  now: Date,
): FoodState {
  const values = storedStates.find((state) => state.foodId === foodId) ?? INITIAL_FOOD_STATE_VALUES;
  return { ...values, ...changes, babyId, foodId, updatedAt: now.toISOString() };
}
