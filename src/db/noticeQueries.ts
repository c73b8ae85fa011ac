import type { Queryable } from '@/db/database';
import { accountStateTable } from '@/db/stateTables';
import type { HouseholdNotice } from '@/domain/households/notices';

/** Returns the notices that are not dismissed, oldest first. */
export async function selectNotices(database: Queryable): Promise<HouseholdNotice[]> {
  return (await accountStateTable.get(database, 'householdNotices')) ?? [];
}

export async function insertNotice(transaction: Queryable, notice: HouseholdNotice): Promise<void> {
  const notices = await selectNotices(transaction);
  if (notices.some(({ id }) => id === notice.id)) return;
  await accountStateTable.set(transaction, 'householdNotices', [...notices, notice]);
}

export async function deleteNotices(transaction: Queryable, noticeIds: string[]): Promise<void> {
  const notices = (await selectNotices(transaction)).filter(({ id }) => !noticeIds.includes(id));
  await accountStateTable.set(transaction, 'householdNotices', notices);
}
