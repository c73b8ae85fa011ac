import { selectIsFoodUsed } from '@/db/customFoodQueries';
import type { Queryable } from '@/db/database';
import { selectBabies, selectCustomFoods } from '@/db/recordQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import type { FoodMerge } from '@/domain/dishes/foodMerge';
import { addCustomFoods } from '@/domain/foods/catalog';
import {
  createCustomFoodDraft,
  editCustomFood,
  validateCustomFoodDraft,
  type CustomFoodDraft,
} from '@/domain/foods/customFood';
import type { FeedingHistory } from '@/domain/foods/feedingHistory';
import { getPausesEndedByEdit, getPausesEndedByMerge } from '@/domain/dishes/endedPauses';
import { hasPauses, type Pauses } from '@/domain/reactions/pauses';
import type { CustomFood } from '@/lib/types';
import { findContentItem } from '@/services/contentService';
import { loadFeedingHistory } from '@/services/feedingProfileService';
import type { ConfirmPauseEnd } from '@/services/mealService';
import { runRecordTransaction, updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { reconcileCustomFoods } from '@/sync/customFoodRecords';
import { assertValid } from '@/utils/validation';

/**
 * Saves how `draft` differs from `original`, the food as the sheet opened it. Returns false, and
 * writes nothing, if the parent declines to end a pause.
 */
export async function updateCustomFood(
  session: Session,
  original: CustomFood,
  draft: CustomFoodDraft,
  confirmPauseEnd: ConfirmPauseEnd,
  now: Date,
): Promise<boolean> {
  async function buildFood(database: Queryable): Promise<CustomFood> {
    const stored = await requireCustomFood(database, original.id);
    return editCustomFood(stored, createCustomFoodDraft(original), draft, now);
  }

  assertValid(validateCustomFoodDraft(draft));
  const food = await buildFood(session.database);
  const isConfirmed = await confirmForEachBaby(session, confirmPauseEnd, (history) =>
    getPausesEndedByEdit(history, addCustomFoods(history.catalog, [food])),
  );
  if (!isConfirmed) return false;

  // The food is built again, because a pull can commit during the question.
  await updateRecords(session, async (transaction) => ({
    customFoods: [await buildFood(transaction)],
  }));
  return true;
}

export function isFoodUsed(session: Session, foodId: string): Promise<boolean> {
  return selectIsFoodUsed(session.database, foodId);
}

/** Archives, deletes or restores the food. Only an unused food can be deleted. */
export function setCustomFoodStatus(
  session: Session,
  foodId: string,
  status: CustomFood['status'],
  now: Date,
): Promise<void> {
  return updateRecords(session, async (transaction) => {
    if (status === 'deleted' && (await selectIsFoodUsed(transaction, foodId))) {
      assertValid({ status: 'This food is in use, so it can only be archived.' });
    }
    const food = await requireCustomFood(transaction, foodId);
    return { customFoods: [{ ...food, status, updatedAt: now.toISOString() }] };
  });
}

/** Returns false, and writes nothing, if the parent declines to end a pause. */
export async function mergeCustomFood(
  session: Session,
  merge: FoodMerge,
  confirmPauseEnd: ConfirmPauseEnd,
  now: Date,
): Promise<boolean> {
  const { sourceId, targetId } = merge;
  if (!(await findContentItem(session, 'foods', targetId))) {
    throw new RangeError(`targetId must be a library food, received ${targetId}`);
  }
  const isConfirmed = await confirmForEachBaby(session, confirmPauseEnd, (history) =>
    getPausesEndedByMerge(history, merge),
  );
  if (!isConfirmed) return false;

  await runRecordTransaction(session, async (transaction) => {
    const food = await requireCustomFood(transaction, sourceId);
    const mergedFood = { ...food, mergedIntoFoodId: targetId, updatedAt: now.toISOString() };
    await writeLocalChanges(transaction, { customFoods: [mergedFood] });
    await reconcileCustomFoods(transaction);
  });
  return true;
}

async function requireCustomFood(database: Queryable, foodId: string): Promise<CustomFood> {
  const food = (await selectCustomFoods(database)).find(({ id }) => id === foodId);
  if (!food) throw new RangeError(`foodId must be a stored custom food, received ${foodId}`);
  return food;
}

async function confirmForEachBaby(
  session: Session,
  confirmPauseEnd: ConfirmPauseEnd,
  getEndedPauses: (history: FeedingHistory) => Pauses,
): Promise<boolean> {
  for (const baby of await selectBabies(session.database)) {
    const pauses = getEndedPauses(await loadFeedingHistory(session, baby.id));
    if (hasPauses(pauses) && !(await confirmPauseEnd(pauses))) return false;
  }
  return true;
}
