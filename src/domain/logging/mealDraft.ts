import type { Amount, Baby, FoodLog, Liking } from '@/lib/types';
import { removeDuplicates, type NonEmptyArray } from '@/utils/collections';
import { countCharacters } from '@/utils/text';
import type { LogTime } from '@/utils/dates';
import { STYLE_TEXTURES } from '@/domain/foods/textures';
import { collectFieldErrors, type FieldErrors } from '@/utils/validation';

export const MAX_NOTE_LENGTH = 500;

/** The values of the Log sheet. */
export type MealDraft = Pick<
  FoodLog,
  'mealId' | 'form' | 'amount' | 'liking' | 'reaction' | 'symptoms' | 'recipeId'
> & {
  babyIds: string[];
  foodIds: string[];
  /** Exceptions to `liking`. */
  likingByFoodId: Partial<Record<string, Liking>>;
  /** The one baby that the reaction applies to, or null for every baby in `babyIds`. */
  reactionBabyId: string | null;
  /** Null for the time of saving. */
  time: LogTime | null;
  note: string;
  /** The logs being edited, as they were when the sheet opened. Null for a new meal. */
  originalLogs: NonEmptyArray<FoodLog> | null;
};

/** The fields that a new meal can start with: never a reaction, a symptom or a note. */
export type MealPrefill = Partial<Pick<MealDraft, 'foodIds' | 'recipeId' | 'time'>>;

export function createMealDraft(mealId: string, baby: Baby, prefill: MealPrefill = {}): MealDraft {
  return {
    mealId,
    babyIds: [baby.id],
    foodIds: removeDuplicates(prefill.foodIds ?? []),
    recipeId: prefill.recipeId ?? null,
    form: STYLE_TEXTURES[baby.feedingStyle][0],
    amount: 'some',
    liking: 'liked',
    likingByFoodId: {},
    reaction: 'none',
    symptoms: [],
    reactionBabyId: null,
    time: prefill.time ?? null,
    note: '',
    originalLogs: null,
  };
}

/** Applies `liking` to every food. Refused preselects the amount none. */
export function selectLiking(draft: MealDraft, liking: Liking): MealDraft {
  return { ...draft, liking, likingByFoodId: {}, amount: getAmountForLiking(draft, liking) };
}

export function selectFoodLiking(draft: MealDraft, foodId: string, liking: Liking): MealDraft {
  return { ...draft, likingByFoodId: { ...draft.likingByFoodId, [foodId]: liking } };
}

export function getFoodLiking(draft: MealDraft, foodId: string): Liking {
  return draft.likingByFoodId[foodId] ?? draft.liking;
}

/** Returns the draft's amount, adjusted when `liking` differs from the draft's. */
export function getAmountForLiking(draft: MealDraft, liking: Liking): Amount {
  if (liking === draft.liking) return draft.amount;
  if (liking === 'refused') return 'none';
  return draft.amount === 'none' ? 'some' : draft.amount;
}

/** The amount none is offered with a refusal only. */
export function listAmountOptions({ liking, amount }: MealDraft): Amount[] {
  const amounts: Amount[] = ['taste', 'some', 'lots'];
  return liking === 'refused' || amount === 'none' ? ['none', ...amounts] : amounts;
}

export function validateMealDraft(draft: MealDraft, now: Date): FieldErrors<MealDraft> {
  return collectFieldErrors<MealDraft>({
    babyIds: draft.babyIds.length > 0 ? undefined : 'Choose at least one baby.',
    foodIds: draft.foodIds.length > 0 ? undefined : 'Choose at least one food.',
    time: validateTime(draft, now),
    note: validateNote(draft.note),
  });
}

export function validateNote(note: string): string | undefined {
  const excessLength = countCharacters(note) - MAX_NOTE_LENGTH;
  if (excessLength <= 0) return undefined;
  return `A meal’s note can have up to ${MAX_NOTE_LENGTH} characters. Remove ${excessLength}.`;
}

/** A saved time stays valid, since a device with a fast clock may have written it. */
function validateTime({ time, originalLogs }: MealDraft, now: Date): string | undefined {
  if (time === null || originalLogs?.some((log) => log.eatenAt === time.eatenAt)) return undefined;
  return time.eatenAt > now.toISOString() ? 'The time can’t be in the future.' : undefined;
}
