import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../db/pool.js';
import { keepRestoredRevision, markCombined, markRekeyed } from '../records/changeHistory.js';
import { combineHistories } from '../records/combineHistories.js';
import { UNKNOWN_CHANGES } from '../records/merge.js';
import { findRows, formatKey, listRows, upsertRows } from '../records/queries.js';
import type { SyncedRecord } from '../records/record.js';
import type { Row, SyncedResource } from '../records/resource.js';
import type { IdResolver } from '../records/transferRules.js';
import { updateRow } from '../records/updateRow.js';
import { RESOURCES, type RecordType } from './resources.js';

/** Bounds the size of a statement, and the time for which a move blocks the event loop. */
export const CHUNK_SIZE = 2000;

export interface Move {
  sourceHouseholdId: string;
  householdId: string;
  ids: IdResolver;
  /** A source row up to this revision is a backup's, and is older than a stored row of its key. */
  staleRevision?: number;
}

/** A new id is not recorded as a change, because a late edit gets the same id before its merge. */
function buildMovedRow<Item>(row: Row<Item>, revision: number, isRekeyed: boolean): Row<Item> {
  const history = keepRestoredRevision(row.history, row.revision, revision);
  return { ...row, revision, history: isRekeyed ? markRekeyed(history) : history };
}

function buildCombinedRow<Item extends SyncedRecord>(
  resource: SyncedResource<Item>,
  storedRow: Row<Item>,
  record: Item,
  revision: number,
): Row<Item> {
  const incoming = { ...UNKNOWN_CHANGES, record, isDuplicate: true };
  const combined = combineHistories(resource, storedRow.record, incoming);
  const row = updateRow(storedRow, combined, revision);
  return { ...row, history: markCombined(row.history, revision) };
}

async function moveChunk<Item extends SyncedRecord>(
  client: Queryable,
  resource: SyncedResource<Item>,
  sourceRows: Row<Item>[],
  { sourceHouseholdId, householdId, ids, staleRevision = 0 }: Move,
  firstRevision: number,
): Promise<void> {
  const entries = sourceRows.map((row) => ({
    formerKey: formatKey(resource, row.record),
    row: { ...row, record: resource.transferRules.replaceIds(row.record, ids) },
  }));
  const keys = entries.map(({ row }) => row.record);
  const storedRows = await findRows(client, resource, householdId, keys);
  const storedByKey = new Map(storedRows.map((row) => [formatKey(resource, row.record), row]));
  const changedByKey = new Map<string, Row<Item>>();

  for (const [index, { formerKey, row }] of entries.entries()) {
    const key = formatKey(resource, row.record);
    const isRekeyed = key !== formerKey;
    const isInPlace = !isRekeyed && sourceHouseholdId === householdId;
    const storedRow = isInPlace ? undefined : (changedByKey.get(key) ?? storedByKey.get(key));
    const revision = firstRevision + index;

    if (!storedRow) {
      changedByKey.set(key, buildMovedRow(row, revision, isRekeyed));
    } else if (isRekeyed || row.revision > staleRevision) {
      changedByKey.set(key, buildCombinedRow(resource, storedRow, row.record, revision));
    }
  }
  await upsertRows(client, resource, householdId, [...changedByKey.values()]);
}

/**
 * Writes `sourceRows` into `move.householdId` under their new ids, each combined with any row that
 * has its key. The caller must hold the locks, and `revision` must be at least that of both
 * households. Returns the last revision issued.
 */
export async function moveRows<Item extends SyncedRecord>(
  client: Queryable,
  resource: SyncedResource<Item>,
  sourceRows: Row<Item>[],
  move: Move,
  revision: number,
): Promise<number> {
  for (let index = 0; index < sourceRows.length; index += CHUNK_SIZE) {
    const chunk = sourceRows.slice(index, index + CHUNK_SIZE);
    await moveChunk(client, resource, chunk, move, revision + index + 1);
  }
  return revision + sourceRows.length;
}

/** Like moveRows, for the rows of `type` that refer to `babyId`, or for all of them without one. */
export async function moveRowsOfType<Type extends RecordType>(
  client: Queryable,
  type: Type,
  { babyId, ...move }: Move & { babyId?: string },
  revision: number,
): Promise<number> {
  const resource = RESOURCES[type];
  const rows = await listRows(client, resource, move.sourceHouseholdId, babyId);
  const sourceRows = rows.filter(
    ({ record }) =>
      !babyId || !isDeepStrictEqual(resource.transferRules.replaceIds(record, move.ids), record),
  );
  return moveRows(client, resource, sourceRows, move, revision);
}

/**
 * Gives the last revisions to the reactions that moved after `startRevision`. A phone that has pulled
 * only part of the move then keeps the merged baby's pauses. Returns the last revision issued.
 */
export async function deferMovedReactions(
  client: Queryable,
  { householdId, startRevision }: { householdId: string; startRevision: number },
  revision: number,
): Promise<number> {
  const { rowCount } = await client.query(
    `UPDATE food_logs
     SET revision = $3 + moved.row_number
     FROM (
       SELECT id, row_number() OVER (ORDER BY revision)
       FROM food_logs
       WHERE household_id = $1 AND revision > $2 AND reaction <> 'none'
     ) AS moved
     WHERE household_id = $1 AND food_logs.id = moved.id`,
    [householdId, startRevision, revision],
  );
  return revision + (rowCount ?? 0);
}
