import type { Queryable } from '@/db/database';
import { accountStateTable, serverCacheTable } from '@/db/stateTables';
import type { Checkpoint } from '@/lib/types';

/** Returns null before the first pull. A database of release 1.0 has none, so one is derived. */
export async function loadCheckpoint(database: Queryable): Promise<Checkpoint | null> {
  const storedCheckpoint = await accountStateTable.get(database, 'checkpoint');
  if (storedCheckpoint) return storedCheckpoint;

  const user = await accountStateTable.get(database, 'user');
  if (!user) return null;

  const members = (await serverCacheTable.get(database, 'members')) ?? [];
  const cursor = (await serverCacheTable.get(database, 'changesCursor')) ?? '0';
  return {
    userId: user.id,
    householdId: user.householdId,
    role: user.role,
    // A 1.0 cursor has the form `<epoch>.<revision>`.
    epoch: Number.parseInt(cursor, 10),
    membersChangedAt: new Date(0).toISOString(),
    memberEmails: members.map((member) => member.email),
  };
}
