import { pinActiveBaby } from '@/db/activeBabyQueries';
import { selectJson, type Queryable } from '@/db/database';
import { queueRestrictions } from '@/db/mergedRestrictions';
import { insertNotice } from '@/db/noticeQueries';
import { eraseBabySummaries } from '@/db/questionQueries';
import { selectBaby } from '@/db/recordQueries';
import { BABY_SCOPED_TYPES, getRecordTable } from '@/db/recordTypes';
import { removeRecord, writeLocalChanges } from '@/db/recordWrites';
import { serverCacheTable } from '@/db/stateTables';
import type { Baby, BabyTombstone, FoodLog } from '@/lib/types';
import { combineRiskFactors, getSurvivorId } from '@shared/babyMerges';

/** The tombstones that came from the server, as opposed to a deletion that it may still refuse. */
const CONFIRMED_TOMBSTONES = `(
  SELECT record_key, data
  FROM babies
  WHERE deleted AND record_key NOT IN (
    SELECT record_key FROM outbox WHERE record_type = 'babies' AND edits <> '[]'
  )
)`;

/** Must run before `tombstones` are stored. Removes a deleted baby's records, and moves a merged one's. */
export async function applyBabyTombstones(
  transaction: Queryable,
  tombstones: BabyTombstone[],
): Promise<void> {
  const knownTombstones = await selectJson<BabyTombstone>(
    transaction,
    `SELECT data FROM ${CONFIRMED_TOMBSTONES}`,
  );
  const allTombstones = [...tombstones, ...knownTombstones];
  const isPullingHistory = await selectIsPullingHistory(transaction);
  await pinActiveBaby(transaction, allTombstones);

  for (const { id } of tombstones) {
    const baby = await selectBaby(transaction, id);
    const survivorId = getSurvivorId(allTombstones, id);

    if (allTombstones.some((tombstone) => tombstone.id === survivorId)) {
      await queueDeletionOfMovedLogs(transaction, id, allTombstones);
      await removeRecord(transaction, 'babies', id);
      await eraseBabySummaries(transaction, id);
      if (baby) await insertNotice(transaction, { type: 'babyDeleted', id, babyName: baby.name });
      continue;
    }
    const wasQueued = await dequeueBaby(transaction, id);
    if (baby && wasQueued) await queueRiskFactors(transaction, baby, survivorId);
    await moveRecords(transaction, id, survivorId);
    await queueRestrictions(transaction, id, survivorId);

    const isNewMerge = !isPullingHistory && !knownTombstones.some((known) => known.id === id);
    if (baby || isNewMerge) {
      const babyName = baby?.name ?? null;
      await insertNotice(transaction, { type: 'babyMerged', id, babyName, survivorId });
    }
  }
}

/** Deletes the records that stayed under a merged baby's key until they were pushed. */
export async function deleteRekeyedRecords(transaction: Queryable): Promise<void> {
  await deleteUnqueuedRecords(transaction, `SELECT record_key FROM ${CONFIRMED_TOMBSTONES}`, []);
}

async function selectIsPullingHistory(transaction: Queryable): Promise<boolean> {
  if (await serverCacheTable.get(transaction, 'isChangingHousehold')) return true;
  return !(await serverCacheTable.get(transaction, 'isFirstPullComplete'));
}

/** The server still has a log under its former baby if the move to the deleted one is queued. */
async function queueDeletionOfMovedLogs(
  transaction: Queryable,
  babyId: string,
  tombstones: BabyTombstone[],
): Promise<void> {
  const logs = await selectJson<FoodLog>(
    transaction,
    `SELECT json_set(data, '$.babyId', server_row ->> 'babyId') AS data
     FROM outbox
     CROSS JOIN food_logs USING (record_key)
     WHERE record_type = 'foodLogs' AND baby_id = ? AND server_row IS NOT NULL`,
    [babyId],
  );
  const foodLogs = logs
    .filter((log) => !tombstones.some(({ id }) => id === log.babyId))
    .map((log) => ({ ...log, deleted: true }));
  await writeLocalChanges(transaction, { foodLogs });
}

async function dequeueBaby(transaction: Queryable, babyId: string): Promise<boolean> {
  const { changes } = await transaction.runAsync(
    `DELETE FROM outbox
     WHERE record_type = 'babies' AND record_key = ?`,
    [babyId],
  );
  return changes > 0;
}

/** The survivor is missing if it comes in a later page. The server then keeps its other values. */
async function queueRiskFactors(
  transaction: Queryable,
  baby: Baby,
  survivorId: string,
): Promise<void> {
  const survivor = (await selectBaby(transaction, survivorId)) ?? { ...baby, id: survivorId };
  await writeLocalChanges(transaction, {
    babies: [{ ...survivor, ...combineRiskFactors(survivor, baby) }],
  });
}

/**
 * A record whose key holds the baby's id cannot move, since the survivor may have that key. The
 * server combines the two, so such a record stays only while it is queued.
 */
async function moveRecords(
  transaction: Queryable,
  babyId: string,
  survivorId: string,
): Promise<void> {
  for (const type of BABY_SCOPED_TYPES) {
    await transaction.runAsync(
      `UPDATE ${getRecordTable(type)}
       SET data = json_set(data, '$.babyId', ?)
       WHERE baby_id = ? AND instr(record_key, baby_id) = 0`,
      [survivorId, babyId],
    );
  }
  await deleteUnqueuedRecords(transaction, '?', [babyId]);
}

async function deleteUnqueuedRecords(
  transaction: Queryable,
  babyIdsSql: string,
  parameters: string[],
): Promise<void> {
  for (const type of BABY_SCOPED_TYPES) {
    await transaction.runAsync(
      `DELETE FROM ${getRecordTable(type)}
       WHERE baby_id IN (${babyIdsSql})
         AND record_key NOT IN (SELECT record_key FROM outbox WHERE record_type = ?)`,
      [...parameters, type],
    );
  }
}
