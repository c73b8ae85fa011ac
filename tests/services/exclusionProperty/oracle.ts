import { selectJson } from '@/db/database';
import type { AcknowledgedReaction, AllergenProgress, Baby, FoodLog, FoodState } from '@/lib/types';
import type { Session } from '@/services/session';
import { TEST_ALLERGENS, TEST_FOODS } from '@tests/support/testContent';

export type ItemIds = { allergenIds: string[]; foodIds: string[] };

/** Derives what is avoided or paused from the raw rows of one baby, using nothing in src/domain. */
export async function computeExcludedIds({ database }: Session): Promise<ItemIds> {
  const babies = await selectJson<Baby>(database, 'SELECT data FROM babies');
  const logs = await selectJson<FoodLog>(database, 'SELECT data FROM food_logs');
  const states = await selectJson<FoodState>(database, 'SELECT data FROM food_states');
  const progress = await selectJson<AllergenProgress>(
    database,
    'SELECT data FROM allergen_progress',
  );

  const allergenIds = TEST_ALLERGENS.map(({ id }) => id).filter((allergenId) => {
    const record = progress.find((row) => row.allergenId === allergenId);
    const foods = TEST_FOODS.filter((food) => food.allergenIds.includes(allergenId));
    return (
      babies.some((baby) => baby.knownAllergenIds.includes(allergenId)) ||
      record?.state === 'paused' ||
      foods.some((food) => hasUnacknowledgedReaction(logs, food.id, record?.acknowledgedReactions))
    );
  });
  const foods = TEST_FOODS.filter((food) => {
    const state = states.find((row) => row.foodId === food.id);
    return (
      state?.isAvoided ||
      hasUnacknowledgedReaction(logs, food.id, state?.acknowledgedReactions) ||
      food.allergenIds.some((allergenId) => allergenIds.includes(allergenId))
    );
  });
  return { allergenIds, foodIds: foods.map((food) => food.id) };
}

function hasUnacknowledgedReaction(
  logs: FoodLog[],
  foodId: string,
  acknowledged: AcknowledgedReaction[] = [],
): boolean {
  return logs
    .filter((log) => log.foodId === foodId && !log.deleted)
    .filter((log) => log.reaction === 'moderate' || log.reaction === 'severe')
    .some((log) => !acknowledged.some((entry) => coversLog(entry, log)));
}

function coversLog({ logId, reaction, symptoms }: AcknowledgedReaction, log: FoodLog): boolean {
  return (
    logId === log.id &&
    (reaction === 'severe' || reaction === log.reaction) &&
    log.symptoms.every((symptomId) => symptoms?.includes(symptomId))
  );
}
