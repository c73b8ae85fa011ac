import type { Queryable } from '@/db/database';
import { selectFoodStates, selectProgress } from '@/db/recordQueries';
import { writeLocalChanges } from '@/db/recordWrites';

/**
 * Copies the pauses and avoided foods of a merged baby's remaining records, which are the queued
 * ones, to its survivor. Otherwise they would not apply on this phone until their push succeeds.
 */
export async function queueRestrictions(
  transaction: Queryable,
  babyId: string,
  survivorId: string,
): Promise<void> {
  const storedProgress = await selectProgress(transaction, survivorId);
  const progress = (await selectProgress(transaction, babyId)).flatMap((queued) => {
    const { allergenId, state } = queued;
    const stored = storedProgress.find((record) => record.allergenId === allergenId);
    if (state !== 'paused' || stored?.state === 'avoid') return [];
    return { ...(stored ?? queued), babyId: survivorId, state };
  });

  const storedStates = await selectFoodStates(transaction, survivorId);
  const foodStates = (await selectFoodStates(transaction, babyId)).flatMap((queued) => {
    const { foodId, isAvoided, avoidReason } = queued;
    const stored = storedStates.find((record) => record.foodId === foodId);
    if (!isAvoided || stored?.isAvoided) return [];
    return { ...(stored ?? queued), babyId: survivorId, isAvoided, avoidReason };
  });

  await writeLocalChanges(transaction, { progress, foodStates });
}
