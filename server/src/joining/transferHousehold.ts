import { listBabyRecords } from '../babies/queries.js';
import type { BabyRecord } from '../babies/schemas.js';
import { planFoodTransfer } from '../customFoods/foodTransfer.js';
import type { Queryable } from '../db/pool.js';
import { getHighestRevision } from '../households/queries.js';
import { recordTransfer } from '../households/transfers.js';
import { eraseDetachedPhotoFiles, transferPhotoFiles } from '../photos/files.js';
import { replaceQuestionBabyIds } from '../questions/queries.js';
import { listRows, setRevision } from '../records/queries.js';
import type { Row } from '../records/resource.js';
import { createIdResolver, type IdResolver } from '../records/transferRules.js';
import { getSurvivorId } from '../shared/babyMerges.js';
import { deleteRecordsOfBaby } from '../sync/babyScope.js';
import { deleteDuplicateImports } from '../sync/duplicateImports.js';
import { deferMovedReactions, moveRows, moveRowsOfType, type Move } from '../sync/moveRows.js';
import { RECORD_TYPES, RESOURCES } from '../sync/resources.js';
import type { User } from '../user.js';

interface TransferRequest extends Pick<Move, 'householdId' | 'staleRevision'> {
  invitationId: string;
  /** The id that each of the user's babies takes. One that is not listed keeps its own. */
  chosenBabyIds: Record<string, string>;
}

const DEPENDENT_TYPES = RECORD_TYPES.filter((type) => type !== 'babies' && type !== 'customFoods');

/** Follows the merges that either household has made. */
function resolveBabyIds(
  ownBabies: BabyRecord[],
  familyBabies: BabyRecord[],
  chosenBabyIds: Record<string, string>,
): Record<string, string> {
  const entries = ownBabies.map(({ id }) => {
    const ownId = getSurvivorId(ownBabies, id);
    return [id, getSurvivorId(familyBabies, chosenBabyIds[ownId] ?? ownId)] as const;
  });
  return Object.fromEntries(entries);
}

/** Returns the tombstones that redirect or refuse the late records of the ids that are given up. */
function buildTombstoneRows(
  ownRows: Row<BabyRecord>[],
  familyBabies: BabyRecord[],
  ids: IdResolver,
): Row<BabyRecord>[] {
  return ownRows
    .filter(({ record }) => !familyBabies.some(({ id }) => id === record.id))
    .map((row): Row<BabyRecord> => {
      const { id, updatedAt } = row.record;
      const mergedIntoBabyId = ids.getBabyId(id);
      if (mergedIntoBabyId === id) return row;
      return { ...row, record: { id, mergedIntoBabyId, updatedAt, deleted: true } };
    })
    .filter(({ record }) => record.deleted);
}

/**
 * Copies every record of the household that `user` owns into `householdId`. The caller must hold
 * both locks, and then move the user. The counter continues from the higher of the two, so that the
 * revisions that the user's phones hold stay comparable with the moved rows' histories.
 */
export async function transferHousehold(
  client: Queryable,
  user: User,
  { householdId, invitationId, chosenBabyIds, staleRevision }: TransferRequest,
): Promise<void> {
  const sourceHouseholdId = user.householdId;
  const familyBabies = await listBabyRecords(client, householdId);
  const ownBabyRows = await listRows(client, RESOURCES.babies, sourceHouseholdId);
  const ownBabies = ownBabyRows.map(({ record }) => record);
  const babyIds = resolveBabyIds(ownBabies, familyBabies, chosenBabyIds);
  const babyRows = ownBabyRows
    .filter(({ record }) => !record.deleted)
    .map((row) => ({ ...row, record: { ...row.record, createdByUserId: user.id } }));

  const ownFoodRows = await listRows(client, RESOURCES.customFoods, sourceHouseholdId);
  const ownFoods = ownFoodRows.map(({ record }) => record);
  const { foodIds, newNames } = await planFoodTransfer(client, { ...user, householdId }, ownFoods);
  const foodRows = ownFoodRows.map(({ record, ...row }) => ({
    ...row,
    record: { ...record, name: newNames.get(record.id) ?? record.name },
  }));

  const idMap = { babyIds, foodIds };
  const move = { sourceHouseholdId, householdId, staleRevision, ids: createIdResolver(idMap) };
  const tombstoneRows = buildTombstoneRows(ownBabyRows, familyBabies, move.ids);
  const deletionRows = tombstoneRows.filter(({ record }) => babyIds[record.id] === record.id);
  const mergeRows = tombstoneRows.filter((row) => !deletionRows.includes(row));

  const startRevision = await getHighestRevision(client, [sourceHouseholdId, householdId]);
  let revision = await moveRows(
    client,
    RESOURCES.babies,
    [...babyRows, ...deletionRows],
    move,
    startRevision,
  );
  revision = await moveRows(client, RESOURCES.customFoods, foodRows, move, revision);
  for (const type of DEPENDENT_TYPES) revision = await moveRowsOfType(client, type, move, revision);
  revision = await transferPhotoFiles(client, sourceHouseholdId, householdId, revision);

  // After a restore, the household can already have deleted a baby that the backup brings again.
  const movedIds = babyRows.map(({ record }) => babyIds[record.id]);
  for (const { id } of familyBabies.filter((baby) => baby.deleted && movedIds.includes(baby.id))) {
    revision = await deleteRecordsOfBaby(client, { householdId, babyId: id }, revision);
  }
  for (const { id } of familyBabies.filter((baby) => !baby.deleted && movedIds.includes(baby.id))) {
    revision = await deleteDuplicateImports(client, { householdId, babyId: id }, revision);
  }
  revision = await deferMovedReactions(client, { householdId, startRevision }, revision);
  // Last, so that a phone has every moved row before it gives up a merged baby.
  revision = await moveRows(client, RESOURCES.babies, mergeRows, move, revision);

  await setRevision(client, householdId, revision);
  await eraseDetachedPhotoFiles(client, householdId, revision);
  await replaceQuestionBabyIds(client, sourceHouseholdId, babyIds);
  await recordTransfer(client, {
    formerHouseholdId: sourceHouseholdId,
    householdId,
    userId: user.id,
    invitationId,
    idMap,
  });
}
