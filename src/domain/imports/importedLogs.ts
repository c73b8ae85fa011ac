import { addMinutes } from 'date-fns/addMinutes';
import { getImportState, MAX_IMPORT_KEY_COUNT } from '@shared/importedLogs';
import type { FoodLog, ImportSource, Reaction } from '@/lib/types';
import { groupBy, type NonEmptyArray } from '@/utils/collections';
import { hasTimeOfDay } from '@/utils/dates';
import type { FoodSummary } from '@/domain/foods/catalog';
import { MAX_FOOD_NAME_LENGTH } from '@/domain/foods/customFood';
import { joinNotes } from '@/domain/logging/notes';
import { serializeFoodValues, type FoodValues } from '@/domain/logging/recordedValues';
import { NO_REACTION, readReaction, type ReactionRecord } from '@/domain/reactions/reactionRecord';
import { hasReaction } from '@/domain/reactions/reactions';
import type { ImportEntry } from './importEntries';
import { getImportedLogId, getImportedMealId } from './importIds';
import type { ImportMeal } from './importPreview';

/** What the parent chose in the preview. */
export type ImportChoices = {
  severitiesByMealKey: Record<string, Reaction>;
  /** By the id that the unmatched name would have as the family's own food. */
  matchesByFoodId: Record<string, FoodSummary | null>;
};

export const NO_CHOICES: ImportChoices = { severitiesByMealKey: {}, matchesByFoodId: {} };

export type ImportRun = ImportChoices & {
  babyId: string;
  userId: string;
  source: ImportSource;
  importedAt: string;
};

export function getChosenFood({ food }: ImportEntry, choices: ImportChoices): FoodSummary {
  return choices.matchesByFoodId[food.id] ?? food;
}

/** Returns one log of each food. The server would suspect any food of the meal that is not ruled out. */
export function buildImportedLogs(meal: ImportMeal, run: ImportRun): FoodLog[] {
  const mealId = getImportedMealId(run.babyId, meal.key);
  const groups = groupBy(
    meal.entries,
    (entry) => entry.storedLogId ?? getChosenFood(entry, run).id,
  );
  const logs = [...groups.values()].map((entries) => buildLog(entries, mealId, run));
  return logs.some(hasReaction)
    ? logs.map((log) => ({ ...log, isRuledOut: !hasReaction(log) }))
    : logs;
}

/** Returns what to store for `log`, or null. A stored log only gains a reaction that is new in the file. */
export function reconcileImportedLog(log: FoodLog, stored: FoodLog | undefined): FoodLog | null {
  if (!stored || getImportState(stored) === 'undone') return log;
  const { importMetadata } = stored;
  const isReactionNew = log.importMetadata?.hasReaction && importMetadata?.hasReaction === false;
  if (!isReactionNew || stored.deleted || hasReaction(stored)) return null;
  return {
    ...stored,
    ...readReaction([log]),
    isRuledOut: stored.isRuledOut && !hasReaction(log),
    note: joinNotes([stored.note, log.note]),
    importMetadata: { ...importMetadata, hasReaction: true },
  };
}

function buildLog(entries: NonEmptyArray<ImportEntry>, mealId: string, run: ImportRun): FoodLog {
  const [entry] = entries;
  const { row, exported } = entry;
  const { babyId, userId, source, importedAt } = run;
  const fileReaction = readReaction(
    entries.flatMap((item) => getEntryReaction(item, userId) ?? []),
  );
  const severity = hasReaction(fileReaction) ? run.severitiesByMealKey[entry.mealKey] : undefined;
  const isDismissed = severity === 'none';
  return {
    id: entry.storedLogId ?? getImportedLogId(babyId, entry.key),
    babyId,
    foodId: getChosenFood(entry, run).id,
    mealId,
    ...row.time,
    ...serializeFoodValues(
      entries.map(({ values }) => values).reduce(combineValues),
      hasTimeOfDay(row.time),
    ),
    ...(isDismissed
      ? NO_REACTION
      : { ...fileReaction, reaction: severity ?? fileReaction.reaction }),
    isRuledOut: exported?.isRuledOut ?? false,
    note: joinNotes([
      ...entries.flatMap(listEntryNotes),
      isDismissed ? fileReaction.reactionNote : null,
    ]),
    recipeId: exported?.recipeId ?? null,
    dishId: exported?.dishId ?? null,
    importMetadata: {
      source,
      importedAt,
      keys: entries.slice(0, MAX_IMPORT_KEY_COUNT).map(({ key }) => key),
      hasReaction: hasReaction(fileReaction),
    },
    createdByUserId: userId,
    updatedAt: importedAt,
    deleted: false,
  };
}

function getEntryReaction(
  { reaction, exported, row }: ImportEntry,
  userId: string,
): ReactionRecord | null {
  if (!reaction) return null;
  const onsetMinutes = exported?.onsetMinutes ?? null;
  const reactionOnsetAt =
    onsetMinutes === null ? null : addMinutes(row.time.eatenAt, onsetMinutes).toISOString();
  return { ...reaction, reactionOnsetAt, reportedByUserId: userId };
}

/** A name that was too long for a food is kept whole in the note. */
function listEntryNotes({ text, note, exported }: ImportEntry): (string | null)[] {
  return !exported && text.length > MAX_FOOD_NAME_LENGTH ? [text, note] : [note];
}

function combineValues(first: FoodValues, second: FoodValues): FoodValues {
  return {
    form: second.form ?? first.form,
    amount: second.amount === 'none' ? (first.amount ?? 'none') : (second.amount ?? first.amount),
    liking: second.liking ?? first.liking,
  };
}
