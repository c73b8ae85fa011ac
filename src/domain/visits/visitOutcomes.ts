import type { AllergenStatus } from '@/domain/allergens/allergenState';
import { getAvoidance } from '@/domain/foods/avoidance';
import { getFood, getPlainFoodName, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import { getFoodPausingLogs } from '@/domain/foods/feedingHistory';
import { getAllergenStatus, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { isFoodAllergy, listReactionSources } from '@/domain/foods/restrictions';
import { getPauses } from '@/domain/reactions/pauses';
import type {
  AllergenOutcome,
  FoodLog,
  FoodOutcome,
  VisitAnswer,
  VisitOutcome,
  VisitReaction,
} from '@/lib/types';
import { groupBy, sortByKeys } from '@/utils/collections';
import { getLogDate } from '@/utils/dates';
import { getAllergenLabel } from '@/utils/labels';

export const VISIT_ANSWER_LABELS: Record<VisitAnswer, string> = {
  cleared: 'Cleared',
  allergy: 'Confirmed allergy',
  waiting: 'Still waiting',
};

/** Returns one outcome, still waiting, for each allergen and food that the doctor can answer for. */
export function listPausedOutcomes(profile: FeedingProfile): VisitOutcome[] {
  return [...listAllergenOutcomes(profile), ...listFoodOutcomes(profile)];
}

export function getOutcomeName(catalog: Catalog, outcome: VisitOutcome): string {
  if (outcome.type === 'allergen') return getAllergenLabel(outcome.allergenId);
  return getPlainFoodName(getFood(catalog, outcome.foodId));
}

/** The allergen whose introduction was interrupted comes first, and so resumes first. */
function listAllergenOutcomes({ allergenStatuses, progress }: FeedingProfile): AllergenOutcome[] {
  const wasInProgress = (status: AllergenStatus): boolean =>
    progress.some(
      ({ allergenId, state }) => allergenId === status.allergenId && state === 'in_progress',
    );
  const pausedStatuses = sortByKeys(
    allergenStatuses.filter(({ state }) => state === 'paused'),
    (status) => [Number(status.pauseCause === 'manual'), Number(!wasInProgress(status))],
  );
  return pausedStatuses.map(({ allergenId, pausingLogs }) => ({
    type: 'allergen',
    allergenId,
    answer: 'waiting',
    reactions: pausingLogs.map(buildVisitReaction),
    isAlreadyEaten: false,
  }));
}

function listFoodOutcomes(profile: FeedingProfile): FoodOutcome[] {
  const suspects = getPauses(profile, profile.allergenStatuses).foods.flatMap((food) => {
    const logs = getFoodPausingLogs(profile, food.id);
    return listSuspectedFoods(profile, food).map(({ id }) => ({ foodId: id, logs }));
  });
  return [...groupBy(suspects, ({ foodId }) => foodId)].map(([foodId, group]) => ({
    type: 'food',
    foodId,
    answer: 'waiting',
    reactions: group.flatMap(({ logs }) => logs).map(buildVisitReaction),
    previousAvoidance: getAvoidance(profile.foodStates.get(foodId)),
  }));
}

/**
 * Returns the parts of a paused food that its allergens do not stand for: oats for oat cereal,
 * cashew for cashew cream, and nothing for yogurt while milk is paused with it.
 */
function listSuspectedFoods(profile: FeedingProfile, food: FoodSummary): FoodSummary[] {
  const suspects = listReactionSources(profile, food)
    .filter(needsOwnAnswer)
    .filter(({ id }) => !isFoodAllergy(getAvoidance(profile.foodStates.get(id))));
  const hasPausedAllergen = food.allergenIds.some(
    (allergenId) => getAllergenStatus(profile, allergenId).pauseCause === 'reaction',
  );
  return suspects.length > 0 || hasPausedAllergen ? suspects : [food];
}

/** A family's own food can contain more than the allergens that it names. */
function needsOwnAnswer({ isSpecies, sourceFoodIds, allergenIds, custom }: FoodSummary): boolean {
  if (isSpecies || custom) return true;
  return sourceFoodIds.length === 0 && allergenIds.length === 0;
}

function buildVisitReaction(log: FoodLog): VisitReaction {
  const { id: logId, foodId, reaction, symptoms } = log;
  return { logId, foodId, date: getLogDate(log), reaction, symptoms };
}
