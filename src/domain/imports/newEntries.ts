import { getImportState } from '@shared/importedLogs';
import type { FoodLog } from '@/lib/types';
import { toWallClock } from '@/utils/dates';
import { forEachInSlices, scaleProgress, type ProgressListener } from '@/utils/timeSlices';
import { hasReaction } from '@/domain/reactions/reactions';
import type { ImportEntry } from './importEntries';
import { getImportedLogId } from './importIds';

/** `storedLogs` are the household's logs, deleted ones included. */
export type ImportTarget = { babyId: string; storedLogs: FoodLog[] };

/** Leaves out each entry that has a log, even an edited or deleted one. An undone log does not count. */
export async function listNewEntries(
  entries: ImportEntry[],
  { babyId, storedLogs }: ImportTarget,
  onProgress: ProgressListener,
): Promise<ImportEntry[]> {
  const logsByKey = new Map<string, FoodLog>();
  const unclaimedLogs = new Set<FoodLog>();
  await forEachInSlices(storedLogs, (log) => {
    if (getImportState(log) === 'undone' || !wasLoggedFor(log, babyId)) return;
    for (const key of [log.id, ...(log.importMetadata?.keys ?? [])]) logsByKey.set(key, log);
    unclaimedLogs.add(log);
  });

  const unknownEntries: ImportEntry[] = [];
  await forEachInSlices(
    entries,
    (entry) => {
      const log = logsByKey.get(entry.key);
      if (log) unclaimedLogs.delete(log);
      if (!log) unknownEntries.push(entry);
      else if (addsReaction(entry, log)) unknownEntries.push({ ...entry, storedLogId: log.id });
    },
    scaleProgress(onProgress, 0, 0.5),
  );
  return omitEqualEntries(unknownEntries, [...unclaimedLogs], scaleProgress(onProgress, 0.5, 1));
}

/** An imported log that a parent moved to a twin keeps the id that it got for `babyId`. */
function wasLoggedFor(log: FoodLog, babyId: string): boolean {
  const key = log.importMetadata?.keys[0];
  return log.babyId === babyId || (key !== undefined && log.id === getImportedLogId(babyId, key));
}

/** A reaction that the earlier file had too is missing from the log only if a parent removed it. */
function addsReaction(entry: ImportEntry, log: FoodLog): boolean {
  if (!entry.reaction || log.deleted || hasReaction(log)) return false;
  // An export also holds the reactions that a parent added to a log, and may have removed since.
  if (entry.exported && getImportState(log) === 'changed') return false;
  return log.importMetadata?.hasReaction === false;
}

/**
 * Leaves out an entry with the food and minute of a log, such as a row of an export without ids. The
 * note or reaction of another app's entry may be news, so such an entry stays.
 */
async function omitEqualEntries(
  entries: ImportEntry[],
  logs: FoodLog[],
  onProgress: ProgressListener,
): Promise<ImportEntry[]> {
  const logCounts = new Map<string, number>();
  await forEachInSlices(logs, ({ eatenAt, utcOffsetMinutes, foodId }) => {
    const identity = toWallClock(eatenAt, utcOffsetMinutes).toISOString().slice(0, 16) + foodId;
    logCounts.set(identity, (logCounts.get(identity) ?? 0) + 1);
  });

  const newEntries: ImportEntry[] = [];
  await forEachInSlices(
    entries,
    (entry) => {
      const identity = entry.row.localTime + entry.food.id;
      const logCount = logCounts.get(identity) ?? 0;
      const isComparable = entry.exported?.logId === null || (!entry.note && !entry.reaction);
      if (logCount > 0 && isComparable && !entry.storedLogId) logCounts.set(identity, logCount - 1);
      else newEntries.push(entry);
    },
    onProgress,
  );
  return newEntries;
}
