import type { Queryable } from '@/db/database';
import { RECORD_TYPES, type RecordType, type ServerRow } from '@/db/recordTypes';
import { completeHouseholdChange } from '@/db/resetQueries';
import { storeServerRows } from '@/db/serverRowWrites';
import { serverCacheTable } from '@/db/stateTables';
import type { Changes } from '@/lib/types';
import { reconcileCustomFoods } from '@/sync/customFoodRecords';
import { mayHidePauses } from '@/sync/partialMerges';
import type { SyncContext } from '@/sync/syncContext';

/** The `since` value that requests everything. */
export const INITIAL_CURSOR = '0';

export interface PullSummary {
  hasMemberChanges: boolean;
  hasInvitationChanges: boolean;
}

/**
 * Pulls every page since the stored cursor. A page commits with its cursor, so a pull can resume.
 * One that may hide a pause commits only together with all later pages.
 */
export async function pullChanges(context: SyncContext): Promise<PullSummary> {
  const { api, database, changes } = context;
  let hasMemberChanges = false;
  let hasStoredChanges = false;
  let since = (await serverCacheTable.get(database, 'changesCursor')) ?? INITIAL_CURSOR;
  let pendingPages: Changes[] = [];
  let isDeferring = false;

  try {
    while (true) {
      const page = await api.get('/changes', {
        query: { householdId: context.user.householdId, since },
      });
      if (page.cursor !== since || hasRows(page)) pendingPages.push(page);
      if (page.members) hasMemberChanges = true;
      since = page.cursor;
      isDeferring = page.hasMore && (isDeferring || (await mayHidePauses(database, page)));
      if (isDeferring) continue;

      if (await storePages(context, pendingPages)) hasStoredChanges = true;
      pendingPages = [];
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

async function hasOtherInvitations(
  database: Queryable,
  { invitationIds }: Changes,
): Promise<boolean> {
  const cached = (await serverCacheTable.get(database, 'receivedInvitations')) ?? [];
  return (
    cached.length !== invitationIds.length || cached.some(({ id }) => !invitationIds.includes(id))
  );
}

/** Returns false for pages that only repeat this phone's own push. */
async function storePages({ database }: SyncContext, pages: Changes[]): Promise<boolean> {
  if (pages.length === 0) return false;

  return database.runTransaction(async (transaction) => {
    let hasChanges = pages.some((page) => page.members !== null);
    for (const page of pages) {
      for (const type of RECORD_TYPES) {
        if (await storeServerRows(transaction, type, getRows(page, type))) hasChanges = true;
      }
      if (page.members) await serverCacheTable.set(transaction, 'members', page.members);
      await serverCacheTable.set(transaction, 'changesCursor', page.cursor);
    }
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
