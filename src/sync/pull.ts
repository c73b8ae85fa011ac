import type { Queryable } from '@/db/database';
import { RECORD_TYPES, type RecordType, type ServerRow } from '@/db/recordTypes';
import { completeHouseholdChange } from '@/db/resetQueries';
import { storeServerRows } from '@/db/serverRowWrites';
import { serverCacheTable } from '@/db/stateTables';
import type { Changes } from '@/lib/types';
import { reconcileCustomFoods } from '@/sync/customFoodRecords';
import type { SyncContext } from '@/sync/syncContext';

/** The `since` value that requests everything. */
export const INITIAL_CURSOR = '0';

export interface PullSummary {
  hasMemberChanges: boolean;
  hasInvitationChanges: boolean;
}

/** Pulls every page since the stored cursor. A page commits with its cursor, so a pull can resume. */
export async function pullChanges(context: SyncContext): Promise<PullSummary> {
  const { api, database, changes } = context;
  let hasMemberChanges = false;
  let hasStoredChanges = false;

  try {
    while (true) {
      const since = (await serverCacheTable.get(database, 'changesCursor')) ?? INITIAL_CURSOR;
      const page = await api.get('/changes', {
        query: { householdId: context.user.householdId, since },
      });
      const needsStoring = page.cursor !== since || hasRows(page);
      if (needsStoring && (await storePage(context, page))) hasStoredChanges = true;
      if (page.members) hasMemberChanges = true;
      if (page.hasMore) continue;

      await completePull(context);
      return { hasMemberChanges, hasInvitationChanges: await hasOtherInvitations(database, page) };
    }
  } finally {
    // Each event reloads every open screen, which costs more than storing a page.
    if (hasStoredChanges) changes.emit('household');
  }
}

/** Runs after the last page, since any page can hold a merged food's records. */
async function completePull({ database, changes }: SyncContext): Promise<void> {
  const hasRecordChanges = await database.runTransaction(async (transaction) => {
    const hasChangedHousehold = await completeHouseholdChange(transaction);
    return (await reconcileCustomFoods(transaction)) || hasChangedHousehold;
  });
  if (hasRecordChanges) changes.emit('household');
}

/** A server of release 1.0 sends no `invitationIds`. */
async function hasOtherInvitations(
  database: Queryable,
  { invitationIds }: Partial<Changes>,
): Promise<boolean> {
  if (!invitationIds) return false;
  const cached = (await serverCacheTable.get(database, 'receivedInvitations')) ?? [];
  return (
    cached.length !== invitationIds.length || cached.some(({ id }) => !invitationIds.includes(id))
  );
}

/** Returns false for a page that only repeats this phone's own push. */
function storePage({ database }: SyncContext, page: Changes): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    let hasChanges = page.members !== null;
    for (const type of RECORD_TYPES) {
      if (await storeServerRows(transaction, type, getRows(page, type))) hasChanges = true;
    }
    if (page.members) await serverCacheTable.set(transaction, 'members', page.members);
    await serverCacheTable.set(transaction, 'changesCursor', page.cursor);
    return hasChanges;
  });
}

function hasRows(page: Changes): boolean {
  return page.members !== null || RECORD_TYPES.some((type) => getRows(page, type).length > 0);
}

/** A server of an earlier release sends no list for a type that it does not know. */
function getRows(page: Partial<Changes>, type: RecordType): ServerRow[] {
  return page[type] ?? [];
}
