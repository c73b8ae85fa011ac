import { getImportState } from '../shared/importedLogs.js';
import { mergeTexts } from '../shared/notes.js';
import { exceedsReaction, hasReaction, REACTIONS } from '../shared/severity.js';
import type { FoodLog } from './schemas.js';

export interface LogReferences {
  photoLogIds: Set<string>;
  /** The logs whose reaction a doctor has cleared. */
  clearedLogIds: Set<string>;
}

interface DuplicateImports {
  duplicateIds: Set<string>;
  /** The logs that hold the reaction of a duplicate. */
  sharedReactionIds: Set<string>;
}

const VALUE_FIELDS = ['form', 'amount', 'liking'] as const;
const NOTE_FIELDS = ['note', 'reactionNote'] as const;

/** Compared in order, and the highest is kept. Ranking whole meals keeps their logs together. */
function getMealRanks(logs: FoodLog[], { photoLogIds, clearedLogIds }: LogReferences): number[] {
  const severityIndexes = logs.map((log) => (log.deleted ? 0 : REACTIONS.indexOf(log.reaction)));
  return [
    Number(logs.some((log) => getImportState(log) === 'changed' || photoLogIds.has(log.id))),
    Math.max(...severityIndexes),
    Number(logs.every((log) => !clearedLogIds.has(log.id))),
    -Math.min(...logs.map((log) => Date.parse(log.updatedAt))),
  ];
}

function compareRanks(first: number[], second: number[]): number {
  return first.map((rank, index) => (second[index] ?? 0) - rank).find(Boolean) ?? 0;
}

/** Reports whether `log` adds no reaction, pause, note or value to `kept`, a log of the same entry. */
function isCoveredBy(log: FoodLog, kept: FoodLog, { clearedLogIds }: LogReferences): boolean {
  if (NOTE_FIELDS.some((field) => mergeTexts(kept[field], log[field]) !== kept[field]))
    return false;
  const isPauseKept =
    !kept.deleted &&
    kept.foodId === log.foodId &&
    !exceedsReaction(log, kept) &&
    (clearedLogIds.has(log.id) || !clearedLogIds.has(kept.id));
  if (hasReaction(log) && !isPauseKept) return false;
  return (
    getImportState(kept) === 'changed' || VALUE_FIELDS.every((field) => kept[field] === log[field])
  );
}

/**
 * Finds the logs of one baby that repeat another, because both of its merged profiles had the same
 * file imported. A log that a parent has changed or given a photo is never a duplicate.
 */
export function findDuplicateImports(logs: FoodLog[], references: LogReferences): DuplicateImports {
  const logsByMealId = new Map<string, FoodLog[]>();
  for (const log of logs.filter((other) => getImportState(other) !== 'undone')) {
    logsByMealId.set(log.mealId, [...(logsByMealId.get(log.mealId) ?? []), log]);
  }
  const rankedLogs = [...logsByMealId.values()]
    .map((mealLogs) => ({ mealLogs, ranks: getMealRanks(mealLogs, references) }))
    .sort((first, second) => compareRanks(first.ranks, second.ranks))
    .flatMap(({ mealLogs }) => mealLogs);

  const keptByKey = new Map<string, FoodLog>();
  const duplicateIds = new Set<string>();
  const sharedReactionIds = new Set<string>();
  for (const log of rankedLogs) {
    const keys = log.importMetadata?.keys ?? [];
    const isRemovable =
      keys.length > 0 && getImportState(log) === 'unchanged' && !references.photoLogIds.has(log.id);
    const coveringLogs = keys
      .flatMap((key) => keptByKey.get(key) ?? [])
      .filter((kept) => isCoveredBy(log, kept, references));
    if (isRemovable && coveringLogs.length === keys.length) {
      duplicateIds.add(log.id);
      if (hasReaction(log)) for (const { id } of coveringLogs) sharedReactionIds.add(id);
    } else {
      // The key of an entry of Spoonlet's own export is the id of the exported log.
      for (const key of [log.id, ...keys]) keptByKey.set(key, log);
    }
  }
  return { duplicateIds, sharedReactionIds };
}
