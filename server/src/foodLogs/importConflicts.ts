import { hasChanges, type Side } from '../records/merge.js';
import type { Write } from '../records/resource.js';
import { getImportState, IMPORT_STATES } from '../shared/importedLogs.js';
import type { FoodLog } from './schemas.js';

/**
 * Returns the side that wins whole, if one does. A parent's edit outranks an undo or a repeat of the
 * import, and a repeat outranks an undo.
 */
export function resolveImportConflict(
  stored: Side<FoodLog>,
  pushed: Side<FoodLog>,
): FoodLog | undefined {
  if (!hasChanges(stored) || !hasChanges(pushed)) return undefined;
  if (hasPrecedence(stored.record, pushed.record)) return stored.record;
  return hasPrecedence(pushed.record, stored.record) ? pushed.record : undefined;
}

/** Returns the `updatedAt` with which the merged log counts as changed exactly if a side did. */
export function getMergedUpdatedAt({ pushed, stored, resolved }: Write<FoodLog>): string {
  if (!stored || !resolved.importMetadata) return resolved.updatedAt;
  const changedLog = [pushed, stored].find((log) => getImportState(log) === 'changed');
  if (!changedLog) return resolved.importMetadata.importedAt;
  return getImportState(resolved) === 'changed' ? resolved.updatedAt : changedLog.updatedAt;
}

function hasPrecedence(log: FoodLog, other: FoodLog): boolean {
  const state = getImportState(log);
  const otherState = getImportState(other);
  if (log.importMetadata?.importedAt === other.importMetadata?.importedAt) {
    return state === 'changed' && otherState === 'undone';
  }
  return IMPORT_STATES.indexOf(state) > IMPORT_STATES.indexOf(otherState);
}
