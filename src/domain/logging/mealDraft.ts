import { getSurvivorId } from '@shared/babyMerges';
import {
  createReactionDraft,
  EMPTY_REACTION_DRAFT,
  type ReactionDraft,
} from '@/domain/reactions/reactionDraft';
import type { Amount, Baby, BabyTombstone, CustomFood, FoodLog, Texture } from '@/lib/types';
import { hasSameJson, removeDuplicates, type NonEmptyArray } from '@/utils/collections';
import type { LogTime } from '@/utils/dates';
import { NO_ORIGIN, pickOrigin, type FoodOrigin, type MealItem } from './mealItems';
import { joinNotes } from './notes';
import { readFoodValues, type FoodValues } from './recordedValues';

/** The values of the Log sheet and of the reaction sheet. */
export type MealDraft = ReactionDraft & {
  mealId: string;
  /** Exactly one in an edit. */
  babyIds: string[];
  /** Each gets a log: the single foods, the dishes, and the ingredients of dishes and recipes. */
  foodIds: string[];
  /** One origin for each item that has the food. Its log names the first. */
  originsByFoodId: Record<string, FoodOrigin[]>;
  /** The custom foods created in the sheet, which are stored with the meal. */
  newFoods: CustomFood[];
  valuesByFoodId: Record<string, FoodValues>;
  /** For a food that has no entry in `valuesByFoodId` and corrects no other food. */
  defaultValues: FoodValues;
  /** Who reacted. Read only when `babyIds` has several. */
  reactionBabyIds: string[];
  /** Null for the time of saving. */
  time: LogTime | null;
  /** Whether a corrected time also applies to the other babies who shared the meal. */
  isTimeShared: boolean;
  note: string;
  /** The logs being edited, as they were when the sheet opened. Empty for a new meal. */
  originalLogs: FoodLog[];
  /** The meal's other logs at that moment, of every baby. */
  siblingLogs: FoodLog[];
};

/** An open sheet's values, and those that it opened with. */
export type UnsavedMeal = { initialDraft: MealDraft; draft: MealDraft };

/** The fields that a new meal can start with: never a reaction, a symptom or a note. */
export type MealPrefill = Partial<Pick<MealDraft, 'foodIds' | 'time'>> & {
  /** The recipe that `foodIds` are the ingredients of. */
  recipeId?: string | null;
  /** The items of a meal to repeat. */
  pastItems?: MealItem[];
  /** Served beside `foodIds`, and so not part of the recipe. */
  sideFoodIds?: string[];
  /** The other babies who share the meal. */
  siblingIds?: string[];
  amount?: Amount;
};

export function createMealDraft(
  mealId: string,
  babyId: string,
  texture: Texture | null,
  prefill: Pick<MealPrefill, 'foodIds' | 'time' | 'siblingIds' | 'amount'> = {},
): MealDraft {
  return {
    ...EMPTY_REACTION_DRAFT,
    mealId,
    babyIds: [babyId, ...(prefill.siblingIds ?? [])],
    foodIds: removeDuplicates(prefill.foodIds ?? []),
    originsByFoodId: {},
    newFoods: [],
    valuesByFoodId: {},
    defaultValues: { form: texture, amount: prefill.amount ?? 'some', liking: 'liked' },
    reactionBabyIds: [],
    time: prefill.time ?? null,
    isTimeShared: true,
    note: '',
    originalLogs: [],
    siblingLogs: [],
  };
}

/** Opens some or all logs of one baby's meal. The reaction is always that of the whole meal. */
export function createEditDraft(logs: NonEmptyArray<FoodLog>, siblingLogs: FoodLog[]): MealDraft {
  const [{ mealId, babyId, eatenAt, utcOffsetMinutes }] = logs;
  const foodIds = logs.map((log) => log.foodId);
  const time = { eatenAt, utcOffsetMinutes };
  const draft = {
    ...createMealDraft(mealId, babyId, readFoodValues(logs[0]).form, { foodIds, time }),
    originsByFoodId: Object.fromEntries(logs.map((log) => [log.foodId, [pickOrigin(log)]])),
    valuesByFoodId: Object.fromEntries(logs.map((log) => [log.foodId, readFoodValues(log)])),
    note: joinNotes(logs.map((log) => log.note)) ?? '',
    originalLogs: logs,
    siblingLogs,
  };
  return { ...draft, ...createReactionDraft(listOriginalMealLogs(draft)) };
}

export function listFoodOrigins(draft: MealDraft, foodId: string): FoodOrigin[] {
  return draft.originsByFoodId[foodId] ?? [NO_ORIGIN];
}

export function getFoodOrigin(draft: MealDraft, foodId: string): FoodOrigin {
  return listFoodOrigins(draft, foodId)[0] ?? NO_ORIGIN;
}

export function isEditDraft({ originalLogs }: MealDraft): boolean {
  return originalLogs.length > 0;
}

/** Returns the draft that describes what was stored when the sheet opened. */
export function getBaseDraft(draft: MealDraft): MealDraft {
  const [firstLog, ...otherLogs] = draft.originalLogs;
  if (firstLog) return createEditDraft([firstLog, ...otherLogs], draft.siblingLogs);
  return { ...draft, ...EMPTY_REACTION_DRAFT, foodIds: [], note: '' };
}

/** Returns the edited baby's logs of the meal that are not being edited. */
export function listOwnSiblingLogs({ originalLogs, siblingLogs }: MealDraft): FoodLog[] {
  return siblingLogs.filter((log) => log.babyId === originalLogs[0]?.babyId);
}

/** Returns the edited baby's whole meal, as it was when the sheet opened. */
export function listOriginalMealLogs(draft: MealDraft): FoodLog[] {
  return [...draft.originalLogs, ...listOwnSiblingLogs(draft)];
}

/** Returns the foods that the reaction can apply to. */
export function listMealFoodIds(draft: MealDraft): string[] {
  const siblingFoodIds = listOwnSiblingLogs(draft).map((log) => log.foodId);
  return removeDuplicates([...draft.foodIds, ...siblingFoodIds]);
}

export function listReactionBabyIds({ babyIds, reactionBabyIds }: MealDraft): string[] {
  return babyIds.length > 1 ? babyIds.filter((id) => reactionBabyIds.includes(id)) : babyIds;
}

/** Returns the changes that give a merged baby's part of the draft to its survivor, or null. */
export function getMergeChanges(
  draft: MealDraft,
  tombstones: BabyTombstone[],
): Partial<MealDraft> | null {
  const { babyIds, reactionBabyIds, originalLogs, siblingLogs } = draft;
  const resolveId = (babyId: string): string => getSurvivorId(tombstones, babyId);
  const loggedIds = [...originalLogs, ...siblingLogs].map((log) => log.babyId);
  if ([...babyIds, ...loggedIds].every((babyId) => resolveId(babyId) === babyId)) return null;

  const moveLog = (log: FoodLog): FoodLog => ({ ...log, babyId: resolveId(log.babyId) });
  return {
    babyIds: removeDuplicates(babyIds.map(resolveId)),
    reactionBabyIds: removeDuplicates(reactionBabyIds.map(resolveId)),
    originalLogs: originalLogs.map(moveLog),
    siblingLogs: siblingLogs.map(moveLog),
  };
}

/** A sync can remove a selected baby while the sheet is open. Its reaction goes to no other baby. */
export function dropRemovedBabies(draft: MealDraft, babies: Baby[]): MealDraft {
  const babyIds = draft.babyIds.filter((babyId) => babies.some(({ id }) => id === babyId));
  const hasReactionBaby = listReactionBabyIds(draft).some((id) => babyIds.includes(id));
  return { ...draft, ...(!hasReactionBaby && EMPTY_REACTION_DRAFT), babyIds };
}

/** Each added food corrects one removed food, in order. Returns the one that `foodId` corrects. */
export function findCorrectedFoodId(draft: MealDraft, foodId: string): string | undefined {
  const originalIds = removeDuplicates(draft.originalLogs.map((log) => log.foodId));
  const removedIds = originalIds.filter((id) => !draft.foodIds.includes(id));
  const addedIds = draft.foodIds.filter((id) => !originalIds.includes(id));
  return removedIds[addedIds.indexOf(foodId)];
}

export function isTimeCorrected(draft: MealDraft): boolean {
  return !hasSameJson(draft.time, getBaseDraft(draft).time);
}

export function isBabyCorrected({ babyIds, originalLogs }: MealDraft): boolean {
  return originalLogs.some((log) => !babyIds.includes(log.babyId));
}
