import type { Queryable } from '@/db/database';
import { selectLogsById } from '@/db/foodLogQueries';
import { selectBabies } from '@/db/recordQueries';
import type { Changes } from '@/lib/types';
import { indexBy } from '@/utils/collections';
import { hasReaction } from '@shared/severity';

/**
 * Reports whether `page` takes a merged baby off this phone, or a reaction off its baby. The rows
 * that keep those pauses in view can be in any later page.
 */
export async function mayHidePauses(database: Queryable, page: Changes): Promise<boolean> {
  const mergedIds = page.babies
    .filter((baby) => baby.deleted && baby.mergedIntoBabyId)
    .map(({ id }) => id);
  const storedBabies = await selectBabies(database);
  if (storedBabies.some(({ id }) => mergedIds.includes(id))) return true;

  const pulledLogs = indexBy(page.foodLogs, ({ id }) => id);
  const storedLogs = await selectLogsById(database, [...pulledLogs.keys()]);
  return storedLogs
    .filter((stored) => !stored.deleted && hasReaction(stored))
    .some((stored) => {
      const pulled = pulledLogs.get(stored.id);
      return pulled?.babyId !== stored.babyId || pulled.deleted;
    });
}
