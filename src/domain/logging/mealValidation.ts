import { validateOnset } from '@/domain/reactions/onset';
import { validateReactionDraft } from '@/domain/reactions/reactionDraft';
import { hasReaction } from '@/domain/reactions/reactions';
import type { Baby } from '@/lib/types';
import { hasSameJson } from '@/utils/collections';
import { getLogDate } from '@/utils/dates';
import { collectFieldErrors, type FieldErrors } from '@/utils/validation';
import {
  getBaseDraft,
  isBabyCorrected,
  isEditDraft,
  isTimeCorrected,
  listMealFoodIds,
  listReactionBabyIds,
  type MealDraft,
} from './mealDraft';
import { isReactionSplit, listDestinationLogs } from './mealMoves';
import { getMealTime } from './mealTime';
import { validateNote } from './notes';

/** A stored value that the parent did not change is always valid. */
export function validateMealDraft(
  draft: MealDraft,
  babies: Baby[],
  now: Date,
): FieldErrors<MealDraft> {
  const baseDraft = getBaseDraft(draft);
  const isReactionBabyMissing = hasReaction(draft) && listReactionBabyIds(draft).length === 0;
  return collectFieldErrors<MealDraft>({
    babyIds: draft.babyIds.length > 0 ? undefined : 'Choose at least one baby.',
    foodIds: validateFoods(draft, baseDraft, babies),
    time: validateMealTime(draft, babies, now),
    note: validateNote(draft.note, baseDraft.note),
    reactionBabyIds: isReactionBabyMissing ? 'Choose who reacted.' : undefined,
    addedPhotos: validatePhotos(draft),
    onset: isOnsetAffected(draft, baseDraft)
      ? validateOnset(draft.onset, getMealTime(draft, now).eatenAt, now)
      : undefined,
    ...validateReactionDraft(draft, baseDraft, listMealFoodIds(draft)),
  });
}

/** A saved time stays valid, since a device with a fast clock may have written it. */
export function validateMealTime(draft: MealDraft, babies: Baby[], now: Date): string | undefined {
  const time = getMealTime(draft, now);
  const isNewTime = !isEditDraft(draft) || isTimeCorrected(draft);
  if (isNewTime && time.eatenAt > now.toISOString()) return 'The time can’t be in the future.';
  if (!isNewTime && !isBabyCorrected(draft)) return undefined;

  const unbornBaby = babies.find(
    ({ id, birthDate }) => draft.babyIds.includes(id) && getLogDate(time) < birthDate,
  );
  return unbornBaby && `That day is before ${unbornBaby.name} was born.`;
}

function validateFoods(draft: MealDraft, baseDraft: MealDraft, babies: Baby[]): string | undefined {
  if (draft.foodIds.length === 0) return 'Choose at least one food.';
  if (isReactionSplit(draft)) {
    return 'This food shares a reaction with the rest of its meal. Move the whole meal from the diary, or untick this food under “Which foods could it be?”';
  }
  if (isTimeCorrected(draft)) return undefined;

  const duplicateIds = listDestinationLogs(draft)
    .map((log) => log.foodId)
    .filter((foodId) => draft.foodIds.includes(foodId));
  const baby = babies.find(({ id }) => draft.babyIds.includes(id));
  if (baby && isBabyCorrected(draft) && duplicateIds.length > 0) {
    return `${baby.name} already has this food in this meal. If only one of them ate it, delete the other’s log.`;
  }
  if (duplicateIds.some((foodId) => !baseDraft.foodIds.includes(foodId))) {
    return 'That food is already in this meal. Choose another, or delete this log.';
  }
  return undefined;
}

function validatePhotos(draft: MealDraft): string | undefined {
  if (draft.addedPhotos.length === 0 || listReactionBabyIds(draft).length < 2) return undefined;
  return 'Photos belong to one baby. Save this for that baby, then report the other’s reaction.';
}

function isOnsetAffected(draft: MealDraft, baseDraft: MealDraft): boolean {
  const hasSuspect = draft.foodIds.some((foodId) => !draft.ruledOutFoodIds.includes(foodId));
  return !hasSameJson(draft.onset, baseDraft.onset) || (hasSuspect && isTimeCorrected(draft));
}
