import { selectJson } from '@/db/database';
import type { AcknowledgedReaction, AllergenProgress, Baby, FoodLog, FoodState } from '@/lib/types';
import type { Session } from '@/services/session';
import { RELATED_FOODS } from '@tests/support/relatedFoods';
import { TEST_ALLERGENS } from '@tests/support/testContent';
import { DISHES } from './dishes';

type ItemIds = { allergenIds: string[]; foodIds: string[] };

/** Direct and indirect sources, written out so that no traversal is shared with the app. */
const SOURCE_IDS: Record<string, string[]> = {
  'oat-cereal': ['oats'],
  'oat-drink': ['oats'],
  rusks: ['oat-cereal', 'oats', 'pear'],
  'ground-beef': ['beef'],
  'cashew-cream': ['cashew'],
};
const POSSIBLE_SPECIES_IDS: Record<string, string[]> = { pesto: ['almond', 'cashew'] };
const MIXTURE_ID = 'rusks';
const STAPLE_DRINK_IDS = ['breast-milk', 'formula', 'water'];

/** Derives what is avoided or paused from the raw rows of one baby, using nothing in src/domain. */
export async function computeExcludedIds({ database }: Session): Promise<ItemIds> {
  const babies = await selectJson<Baby>(database, 'SELECT data FROM babies');
  const logs = await selectJson<FoodLog>(database, 'SELECT data FROM food_logs');
  const states = await selectJson<FoodState>(database, 'SELECT data FROM food_states');
  const progress = await selectJson<AllergenProgress>(
    database,
    'SELECT data FROM allergen_progress',
  );

  // A dish's log without a dishId stands for all of its ingredients.
  const singleLogs = logs.filter((log) => log.dishId === null);

  const allergenIds = TEST_ALLERGENS.map(({ id }) => id).filter((allergenId) => {
    const record = progress.find((row) => row.allergenId === allergenId);
    const foods = RELATED_FOODS.filter((food) => food.allergenIds.includes(allergenId));
    return (
      babies.some((baby) => baby.knownAllergenIds.includes(allergenId)) ||
      record?.state === 'paused' ||
      foods.some((food) =>
        hasUnacknowledgedReaction(logs, food.id, record?.acknowledgedReactions),
      ) ||
      DISHES.some(({ id, ingredients }) =>
        ingredients
          .filter(
            ({ role, allergenIds }) => role !== 'precautionary' && allergenIds.includes(allergenId),
          )
          .some(({ foodId }) =>
            hasUnacknowledgedReaction(
              foodId === null ? logs : singleLogs,
              id,
              record?.acknowledgedReactions,
            ),
          ),
      )
    );
  });
  const restrictedIds = RELATED_FOODS.flatMap(({ id }) => {
    const state = states.find((row) => row.foodId === id);
    const isPaused =
      !STAPLE_DRINK_IDS.includes(id) &&
      hasUnacknowledgedReaction(logs, id, state?.acknowledgedReactions);
    const isAllergy = state?.isAvoided && state.avoidReason === 'allergy' && id !== MIXTURE_ID;
    const sourceIds = SOURCE_IDS[id] ?? [];
    if (isAllergy) return [id, ...sourceIds];
    // After a reaction, cashew follows the state of tree nuts.
    if (isPaused) return [id, ...sourceIds.filter((sourceId) => sourceId !== 'cashew')];
    return state?.isAvoided ? [id] : [];
  });
  for (const { id, ingredients } of DISHES) {
    const state = states.find((row) => row.foodId === id);
    if (state?.isAvoided || hasUnacknowledgedReaction(logs, id, state?.acknowledgedReactions))
      restrictedIds.push(id);
    if (!hasUnacknowledgedReaction(singleLogs, id, state?.acknowledgedReactions)) continue;
    for (const { foodId, allergenIds } of ingredients) {
      if (foodId !== null && allergenIds.length === 0)
        restrictedIds.push(foodId, ...(SOURCE_IDS[foodId] ?? []));
    }
  }
  const foods = RELATED_FOODS.filter(
    (food) =>
      [food.id, ...(SOURCE_IDS[food.id] ?? []), ...(POSSIBLE_SPECIES_IDS[food.id] ?? [])].some(
        (id) => restrictedIds.includes(id),
      ) || food.allergenIds.some((allergenId) => allergenIds.includes(allergenId)),
  );
  const dishes = DISHES.filter(
    ({ id, ingredients }) =>
      restrictedIds.includes(id) ||
      ingredients.some(({ foodId }) => foods.some((food) => food.id === foodId)) ||
      ingredients.some((item) =>
        item.allergenIds.some((allergenId) => allergenIds.includes(allergenId)),
      ),
  );
  return { allergenIds, foodIds: [...foods, ...dishes].map((food) => food.id) };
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
