import type { Session } from '@/services/session';

async function getTotalChanges({ database }: Session): Promise<number> {
  const row = await database.getFirstAsync<{ count: number }>(
    'SELECT total_changes() AS count',
    [],
  );
  return Number(row?.count);
}

/** Returns the number of rows that were inserted, updated or deleted while `task` ran. */
export async function countWrittenRows(
  session: Session,
  task: () => Promise<unknown>,
): Promise<number> {
  const initialCount = await getTotalChanges(session);
  await task();
  return (await getTotalChanges(session)) - initialCount;
}
