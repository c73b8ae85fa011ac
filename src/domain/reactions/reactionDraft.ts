import { validateNote } from '@/domain/logging/notes';
import type { PhotoEdits } from '@/domain/photos/photoEdits';
import type { FoodLog, Reaction, SymptomId, TreatmentId } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import type { FieldErrors } from '@/utils/validation';
import { readOnset, type Onset } from './onset';
import { readReaction } from './reactionRecord';
import { applySeverityFloor, getSeverityFloor, hasReaction } from './reactions';

/** The values of the reaction editor. */
export type ReactionDraft = PhotoEdits & {
  /** The severity that the parent chose. `getSeverity` adds what the symptoms require. */
  reaction: Reaction;
  symptoms: SymptomId[];
  /** Every other food of the meal is a suspect. */
  ruledOutFoodIds: string[];
  onset: Onset | null;
  durationMinutes: number | null;
  treatments: TreatmentId[];
  reactionNote: string;
};

/** Saving these values over a stored reaction removes it. */
export const EMPTY_REACTION_DRAFT: ReactionDraft = {
  reaction: 'none',
  symptoms: [],
  ruledOutFoodIds: [],
  onset: null,
  durationMinutes: null,
  treatments: [],
  reactionNote: '',
  addedPhotos: [],
  removedPhotoIds: [],
};

/** A stored severity that its symptoms require is not taken as chosen, so it falls with them. */
export function createReactionDraft(mealLogs: FoodLog[]): ReactionDraft {
  const suspectLogs = mealLogs.filter(hasReaction);
  const [firstLog] = suspectLogs;
  if (!firstLog) return EMPTY_REACTION_DRAFT;

  const record = readReaction(suspectLogs);
  return {
    ...EMPTY_REACTION_DRAFT,
    reaction: record.reaction === getSeverityFloor(record.symptoms) ? 'none' : record.reaction,
    symptoms: record.symptoms,
    ruledOutFoodIds: removeDuplicates(mealLogs.map((log) => log.foodId)).filter((foodId) =>
      suspectLogs.every((log) => log.foodId !== foodId),
    ),
    onset: readOnset({ ...firstLog, ...record }),
    durationMinutes: record.reactionDurationMinutes,
    treatments: record.treatments,
    reactionNote: record.reactionNote ?? '',
  };
}

export function getSeverity(draft: ReactionDraft): Reaction {
  return applySeverityFloor(draft).reaction;
}

/** Reports whether the draft has entries that cannot be saved without a severity or a symptom. */
export function hasReactionDetails(draft: ReactionDraft): boolean {
  return (
    draft.onset !== null ||
    draft.durationMinutes !== null ||
    draft.treatments.length > 0 ||
    draft.addedPhotos.length > 0 ||
    draft.reactionNote.trim() !== ''
  );
}

export function validateReactionPresence(draft: ReactionDraft): FieldErrors<ReactionDraft> {
  if (hasReaction(draft)) return {};
  return { reaction: 'Choose what you noticed, or how strong the reaction was.' };
}

export function validateReactionDraft(
  draft: ReactionDraft,
  baseDraft: ReactionDraft,
  foodIds: string[],
): FieldErrors<ReactionDraft> {
  const isSuspectMissing =
    hasReaction(draft) &&
    foodIds.length > 0 &&
    foodIds.every((foodId) => draft.ruledOutFoodIds.includes(foodId));
  return {
    ...(hasReactionDetails(draft) && validateReactionPresence(draft)),
    ruledOutFoodIds: isSuspectMissing ? 'Keep at least one food that it could be.' : undefined,
    reactionNote: validateNote(draft.reactionNote, baseDraft.reactionNote),
  };
}
