import { selectFoodStates } from '@/db/recordQueries';
import { getFoodPausingLogs } from '@/domain/foods/feedingHistory';
import { buildRetryOverride } from '@/domain/foods/foodStatus';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import { acknowledgeReactions } from '@/domain/reactions/acknowledgements';
import type { FoodState } from '@/lib/types';
import { loadFeedingHistory } from '@/services/feedingProfileService';
import { listReactionsOfLogs } from '@/services/reactionService';
import { updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';

type FoodStateKey = Pick<FoodState, 'babyId' | 'foodId'>;

type FoodStateValues = Omit<FoodState, keyof FoodStateKey | 'updatedAt'>;

const INITIAL_VALUES: FoodStateValues = {
  retryOverride: null,
  retryOverrideAt: null,
  isAvoided: false,
  avoidReason: null,
  acknowledgedReactions: [],
};

export async function setFoodToRetry(
  session: Session,
  key: FoodStateKey,
  isToRetry: boolean,
  now: Date,
): Promise<void> {
  const { logAggregates } = await loadFeedingHistory(session, key.babyId);
  const override = buildRetryOverride(isToRetry, logAggregates.get(key.foodId), now);
  await updateFoodState(session, key, now, () => override);
}

export function setFoodAvoided(
  session: Session,
  key: FoodStateKey,
  isAvoided: boolean,
  now: Date,
): Promise<void> {
  return updateFoodState(session, key, now, () => ({ isAvoided }));
}

/**
 * Acknowledges the reactions passed to `confirmDoctorConsulted`, so one that arrives meanwhile
 * still pauses the food. Returns false if the parent declines.
 */
export async function resumeFood(
  session: Session,
  key: FoodStateKey,
  confirmDoctorConsulted: (reactions: ReactionEvent[]) => Promise<boolean>,
  now: Date,
): Promise<boolean> {
  const logs = getFoodPausingLogs(await loadFeedingHistory(session, key.babyId), key.foodId);
  const reactions = await listReactionsOfLogs(session, key.babyId, logs);
  if (!(await confirmDoctorConsulted(reactions))) return false;

  await updateFoodState(session, key, now, (values) => ({
    acknowledgedReactions: acknowledgeReactions(
      values.acknowledgedReactions,
      logs.map((log) => ({ ...log, logId: log.id })),
    ),
  }));
  return true;
}

function updateFoodState(
  session: Session,
  { babyId, foodId }: FoodStateKey,
  now: Date,
  getChanges: (values: FoodStateValues) => Partial<FoodStateValues>,
): Promise<void> {
  return updateRecords(session, async (transaction) => {
    const states = await selectFoodStates(transaction, babyId);
    const values = states.find((state) => state.foodId === foodId) ?? INITIAL_VALUES;
    const updatedAt = now.toISOString();
    return { foodStates: [{ ...values, ...getChanges(values), babyId, foodId, updatedAt }] };
  });
}
