import type { Queryable } from '@/db/database';
import { selectCustomFoods, selectFoodStates } from '@/db/recordQueries';
import type { RecordChanges } from '@/db/recordTypes';
import { listAvoidedFoods, type AvoidanceChange, type AvoidedFood } from '@/domain/foods/avoidance';
import type { Catalog } from '@/domain/foods/catalog';
import { changeFoodState } from '@/domain/foods/foodState';
import { loadCatalog } from '@/services/catalogService';
import { listContent } from '@/services/contentService';
import type { Session } from '@/services/session';

export type AvoidanceOptions = {
  catalog: Catalog;
  avoidedFoods: AvoidedFood[];
  /** True until the food catalog has been downloaded once. */
  isContentMissing: boolean;
};

/** `babyId` is undefined for a baby that is not saved yet. */
export async function getAvoidanceOptions(
  session: Session,
  babyId: string | undefined,
): Promise<AvoidanceOptions> {
  const catalog = await loadCatalog(session);
  const states = babyId ? await selectFoodStates(session.database, babyId) : [];
  return {
    catalog,
    avoidedFoods: listAvoidedFoods(catalog, states),
    isContentMissing: (await listContent(session, 'foods')) === null,
  };
}

export async function buildAvoidanceRecords(
  transaction: Queryable,
  babyId: string,
  changes: AvoidanceChange[],
  now: Date,
): Promise<RecordChanges> {
  const storedFoodIds = (await selectCustomFoods(transaction))
    .filter(({ status }) => status !== 'deleted')
    .map(({ id }) => id);
  const storedStates = await selectFoodStates(transaction, babyId);
  return {
    customFoods: changes
      .flatMap(({ newFood }) => newFood ?? [])
      .filter(({ id }) => !storedFoodIds.includes(id)),
    foodStates: changes.map(({ food, avoidance }) =>
      changeFoodState(storedStates, { babyId, foodId: food.id }, avoidance, now),
    ),
  };
}
