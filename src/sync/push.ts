import type { Queryable } from '@/db/database';
import {
  deleteUnchangedEntries,
  flagUnchangedEntries,
  selectNextBatch,
  type EntryVersion,
  type OutboxBatch,
} from '@/db/outboxQueries';
import type { RecordType, ServerRow } from '@/db/recordTypes';
import { storeServerRows, updateBaseRevisions } from '@/db/recordWrites';
import { isPermanentError, type ErrorDetails } from '@/lib/apiClient';
import type { ApiPath, RequestBody } from '@/lib/apiTypes';
import type { SyncContext } from '@/sync/syncContext';

const MAX_BATCH_SIZE = 500;

const PUSH_PATHS = {
  babies: '/babies',
  customFoods: '/customfoods',
  foodLogs: '/foodlogs',
  foodStates: '/foodstates',
  progress: '/progress',
} as const satisfies Record<RecordType, ApiPath<'put'>>;

type PushBody = RequestBody<'put', (typeof PUSH_PATHS)[RecordType]>;

type PushResult =
  | { status: 'accepted'; item: ServerRow }
  | { status: 'merged'; item: ServerRow }
  | { status: 'rejected'; item: ServerRow | null; error: ErrorDetails };

/**
 * Pushes until no entry is pending. Each batch is chosen anew in push order, so a baby saved during
 * the push is still sent before its logs.
 */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const { database, changes } = context;

  while (true) {
    const batch = await database.readSnapshot((snapshot) =>
      selectNextBatch(snapshot, MAX_BATCH_SIZE),
    );
    if (!batch) return;

    const results = await sendBatch(context, batch);
    await database.runTransaction((transaction) => applyResults(transaction, batch, results));
    changes.emit('household');
  }
}

/** Returns one result per entry. A rejection of the whole request rejects every entry. */
async function sendBatch(context: SyncContext, batch: OutboxBatch): Promise<PushResult[]> {
  try {
    const body = {
      householdId: context.user.householdId,
      items: batch.entries.map(({ record, baseRevision }) => ({ ...record, baseRevision })),
    } as PushBody;
    const { results } = await context.api.put(PUSH_PATHS[batch.type], { body });
    return results as PushResult[];
  } catch (error) {
    if (!isPermanentError(error) || error.code === 'household_changed') throw error;
    const rejection: PushResult = { status: 'rejected', item: null, error: error.getDetails() };
    return batch.entries.map(() => rejection);
  }
}

function pairWithEntries(batch: OutboxBatch, results: PushResult[]): (EntryVersion & PushResult)[] {
  return batch.entries.map(({ id, version }, index) => {
    const result = results[index];
    if (!result) {
      throw new Error(`results.length must be ${batch.entries.length}, received ${results.length}`);
    }
    return { id, version, ...result };
  });
}

async function applyResults(
  transaction: Queryable,
  batch: OutboxBatch,
  results: PushResult[],
): Promise<void> {
  const entryResults = pairWithEntries(batch, results);
  const stored = entryResults.filter((result) => result.status !== 'rejected');
  const rejected = entryResults.filter((result) => result.status === 'rejected');

  const deletedCount = await deleteUnchangedEntries(transaction, stored);
  if (deletedCount < stored.length) {
    // An edit made in flight builds on an accepted row. It has not seen a merged row, so it keeps
    // its old base revision and is merged in turn.
    const accepted = stored.filter((result) => result.status === 'accepted');
    const acceptedRows = accepted.map((result) => result.item);
    await updateBaseRevisions(transaction, batch.type, acceptedRows);
  }
  await flagUnchangedEntries(transaction, rejected);

  const serverRows = results.flatMap((result) => result.item ?? []);
  await storeServerRows(transaction, batch.type, serverRows);
}
