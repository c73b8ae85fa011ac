import { findBabyError } from '../babies/errors.js';
import type { BabyRecord } from '../babies/schemas.js';
import type { Queryable } from '../db/pool.js';
import { eraseDetachedBabySummaries, replaceQuestionBabyIds } from '../questions/queries.js';
import { listRows, upsertRows } from '../records/queries.js';
import type { Row } from '../records/resource.js';
import { createIdResolver } from '../records/transferRules.js';
import { getSurvivorId } from '../shared/babyMerges.js';
import { deleteRecordsOfBaby } from './babyScope.js';
import { deleteDuplicateImports } from './duplicateImports.js';
import { deferMovedReactions, moveRows, moveRowsOfType } from './moveRows.js';
import { RECORD_TYPES, RESOURCES } from './resources.js';

interface BabyMerge {
  householdId: string;
  /** The baby before its tombstone replaced it. */
  sourceRow: Row<BabyRecord>;
  tombstoneRow: Row<BabyRecord>;
  survivorId: string;
}

/** The tombstone takes the last revision, so that a phone has every moved row before it. */
async function mergeBaby(
  client: Queryable,
  { householdId, sourceRow, tombstoneRow, survivorId }: BabyMerge,
  previousRevision: number,
): Promise<number> {
  const babyId = sourceRow.record.id;
  const babyIds = { [babyId]: survivorId };
  const move = { sourceHouseholdId: householdId, householdId, ids: createIdResolver({ babyIds }) };

  let revision = await moveRows(client, RESOURCES.babies, [sourceRow], move, previousRevision);
  for (const type of RECORD_TYPES.filter((other) => other !== 'babies')) {
    revision = await moveRowsOfType(client, type, { ...move, babyId }, revision);
  }
  revision = await deleteDuplicateImports(client, { householdId, babyId: survivorId }, revision);
  await replaceQuestionBabyIds(client, householdId, babyIds);

  const moved = { householdId, startRevision: previousRevision };
  revision = (await deferMovedReactions(client, moved, revision)) + 1;
  await upsertRows(client, RESOURCES.babies, householdId, [{ ...tombstoneRow, revision }]);
  return revision;
}

/**
 * Moves or deletes the records of each baby of `previousRows` that has become a tombstone since.
 * Returns the last revision issued.
 */
export async function applyBabyRemovals(
  client: Queryable,
  householdId: string,
  previousRows: Row<BabyRecord>[],
  previousRevision: number,
): Promise<number> {
  const rows = await listRows(client, RESOURCES.babies, householdId);
  const babies = rows.map(({ record }) => record);
  let revision = previousRevision;
  let hasRemovedBaby = false;

  for (const tombstoneRow of rows.filter(({ record }) => record.deleted)) {
    const babyId = tombstoneRow.record.id;
    const sourceRow = previousRows.find(({ record }) => record.id === babyId && !record.deleted);
    if (!sourceRow) continue;

    const survivorId = getSurvivorId(babies, babyId);
    if (!findBabyError(babies, survivorId)) {
      const merge = { householdId, sourceRow, tombstoneRow, survivorId };
      revision = await mergeBaby(client, merge, revision);
    }
    revision = await deleteRecordsOfBaby(client, { householdId, babyId }, revision);
    hasRemovedBaby = true;
  }
  if (hasRemovedBaby) await eraseDetachedBabySummaries(client, householdId);
  return revision;
}
