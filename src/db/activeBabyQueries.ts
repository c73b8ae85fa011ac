import type { Queryable } from '@/db/database';
import { defineKeyValueTable } from '@/db/keyValueTable';
import { selectBabies } from '@/db/recordQueries';
import { findActiveBaby } from '@/domain/babies/activeBaby';
import type { BabyTombstone } from '@/lib/types';
import { getSurvivorId } from '@shared/babyMerges';

const preferencesTable = defineKeyValueTable<{ activeBabyId: string }>('preferences');

/** Must precede a change to the list of babies, so that the same child stays the active one. */
export async function pinActiveBaby(
  transaction: Queryable,
  tombstones: BabyTombstone[] = [],
): Promise<void> {
  const selectedId = await preferencesTable.get(transaction, 'activeBabyId');
  const baby = findActiveBaby(await selectBabies(transaction), selectedId);
  if (!baby) return;
  await preferencesTable.set(transaction, 'activeBabyId', getSurvivorId(tombstones, baby.id));
}
