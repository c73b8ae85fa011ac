import type { BabyRecord } from '../babies/schemas.js';
import type { Queryable } from '../db/pool.js';
import { findDuplicateImports, type LogReferences } from '../foodLogs/duplicateImports.js';
import { listRows, upsertRows } from '../records/queries.js';
import type { SyncedRecord } from '../records/record.js';
import { updateRow } from '../records/updateRow.js';
import { CHUNK_SIZE } from './moveRows.js';
import type { ParsedItem } from './parseItem.js';
import { RESOURCES } from './resources.js';

interface BabyKey {
  householdId: string;
  babyId: string;
}

async function loadLogReferences(
  client: Queryable,
  { householdId, babyId }: BabyKey,
): Promise<LogReferences> {
  const photoRows = await listRows(client, RESOURCES.reactionPhotos, householdId);
  const acknowledgements = [
    ...(await listRows(client, RESOURCES.progress, householdId, babyId)),
    ...(await listRows(client, RESOURCES.foodStates, householdId, babyId)),
  ].flatMap(({ record }) => record.acknowledgedReactions);
  return {
    photoLogIds: new Set(photoRows.flatMap(({ record }) => record.logIds)),
    clearedLogIds: new Set(acknowledgements.map(({ logId }) => logId)),
  };
}

/** Returns the survivors of merges for whom `items` adds imported logs, which may repeat others. */
export function listImportingSurvivorIds(
  items: ParsedItem<SyncedRecord>[],
  babies: BabyRecord[],
): string[] {
  const survivorIds = babies.flatMap((baby) => (baby.deleted && baby.mergedIntoBabyId) || []);
  return [...new Set(survivorIds)].filter((babyId) =>
    items.some((item) => isNewImport(item, babyId)),
  );
}

function isNewImport(item: ParsedItem<SyncedRecord>, babyId: string): boolean {
  if (!item.isValid || item.pushFields.baseRevision !== null) return false;
  return item.record.babyId === babyId && Boolean(item.record.importMetadata);
}

/**
 * Deletes the imported logs that a merge has doubled. As in an undo of their import, `updatedAt`
 * stays, so a parent's late edit restores a log. Returns the last revision issued.
 */
export async function deleteDuplicateImports(
  client: Queryable,
  { householdId, babyId }: BabyKey,
  revision: number,
): Promise<number> {
  const rows = await listRows(client, RESOURCES.foodLogs, householdId, babyId);
  const { duplicateIds, sharedReactionIds } = findDuplicateImports(
    rows.map(({ record }) => record),
    await loadLogReferences(client, { householdId, babyId }),
  );
  const changedRows = rows
    .filter(({ record }) => duplicateIds.has(record.id) || sharedReactionIds.has(record.id))
    .map((row, index) => {
      const deleted = duplicateIds.has(row.record.id);
      // A kept reaction counts as reported again, so an undo that had not seen the merge spares it.
      const touchedFields = deleted ? [] : ['reaction'];
      return updateRow(row, { ...row.record, deleted }, revision + index + 1, touchedFields);
    });

  for (let index = 0; index < changedRows.length; index += CHUNK_SIZE) {
    const chunk = changedRows.slice(index, index + CHUNK_SIZE);
    await upsertRows(client, RESOURCES.foodLogs, householdId, chunk);
  }
  return revision + changedRows.length;
}
