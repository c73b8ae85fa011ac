import { accountStateTable } from '@/db/stateTables';
import type { UnsavedMeal } from '@/domain/logging/mealDraft';
import { toLogTime } from '@/domain/logging/mealTime';
import { MAX_PHOTO_COUNT } from '@/domain/photos/photos';
import type { PhotoPicker } from '@/platform/types';
import type { Session } from '@/services/session';

/** Stores `meal` while `openPicker` runs, since Android can end an app that is behind the camera. */
export async function withStoredMeal<Result>(
  { database }: Session,
  meal: UnsavedMeal,
  now: Date,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  const draft = { ...meal.draft, time: meal.draft.time ?? toLogTime(now) };
  await accountStateTable.set(database, 'unsavedMeal', { initialDraft: meal.initialDraft, draft });
  try {
    return await openPicker();
  } finally {
    await accountStateTable.delete(database, 'unsavedMeal');
  }
}

/** Returns, once, the meal of a `withStoredMeal` call that never ended, with the picker's photos. */
export async function recoverUnsavedMeal(
  { database, generateId }: Session,
  photoPicker: PhotoPicker,
): Promise<UnsavedMeal | null> {
  const meal = await accountStateTable.get(database, 'unsavedMeal');
  if (meal) await accountStateTable.delete(database, 'unsavedMeal');
  const maxCount = meal ? MAX_PHOTO_COUNT - meal.draft.addedPhotos.length : 0;
  // An unreadable photo must not lose the reaction.
  const files = await photoPicker.recoverPhotos(maxCount).catch((): string[] => []);
  if (!meal) return null;

  const recoveredPhotos = files.map((base64) => ({ id: generateId(), base64 }));
  const addedPhotos = [...meal.draft.addedPhotos, ...recoveredPhotos];
  return { ...meal, draft: { ...meal.draft, addedPhotos } };
}
