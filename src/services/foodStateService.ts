import { selectFoodStates } from '@/db/recordQueries';
import type { Avoidance } from '@/domain/foods/avoidance';
import { changeFoodState, type FoodStateKey, type FoodStateValues } from '@/domain/foods/foodState';
import { buildRetryOverride } from '@/domain/foods/foodStatus';
import { loadFeedingHistory } from '@/services/feedingProfileService';
import { updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';

export async function setFoodToRetry(
  session: Session,
  key: FoodStateKey,
  isToRetry: boolean,
  now: Date,
): Promise<void> {
  const { logAggregates } = await loadFeedingHistory(session, key.babyId);
  const override = buildRetryOverride(isToRetry, logAggregates.get(key.foodId), now);
  await updateFoodState(session, key, override, now);
}

export function setFoodAvoidance(
  session: Session,
  key: FoodStateKey,
  avoidance: Avoidance,
  now: Date,
): Promise<void> {
  return updateFoodState(session, key, avoidance, now);
}

function updateFoodState(
  session: Session,
  key: FoodStateKey,
  changes: Partial<FoodStateValues>,
  now: Date,
): Promise<void> {
  return updateRecords(session, async (transaction) => {
    const storedStates = await selectFoodStates(transaction, key.babyId);
    return { foodStates: [changeFoodState(storedStates, key, changes, now)] };
  });
}
