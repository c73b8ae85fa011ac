import { applyAllergenAction, buildInitialProgress } from '@/domain/allergens/allergenProgress';
import { getAllergenStatuses } from '@/domain/allergens/allergenState';
import { getAvoidance, type Avoidance } from '@/domain/foods/avoidance';
import { findMergeTargetId, type Catalog } from '@/domain/foods/catalog';
import type { FeedingHistory } from '@/domain/foods/feedingHistory';
import { getAllergenStatus, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { changeFoodState } from '@/domain/foods/foodState';
import { isFoodAllergy } from '@/domain/foods/restrictions';
import type {
  AllergenOutcome,
  AllergenProgress,
  Baby,
  FoodOutcome,
  FoodState,
  VisitOutcome,
} from '@/lib/types';
import { hasSameJson, indexBy, removeDuplicates } from '@/utils/collections';
import { upsertItems } from '@/utils/listEdits';
import {
  updateAllergenAcknowledgements,
  updateFoodAcknowledgements,
  type OutcomeChange,
} from './visitAcknowledgements';

/** The records that a visit concerns, as they are after it. */
export type VisitEffects = { baby: Baby; progress: AllergenProgress[]; foodStates: FoodState[] };

/** An answer that `change` leaves as it was has no effect, whatever has happened since. */
export function getVisitEffects(
  profile: FeedingProfile,
  change: OutcomeChange,
  now: Date,
): VisitEffects {
  const newOutcomes = listDifferingOutcomes(change.after, change.before);
  const allergyIds = newOutcomes
    .filter(({ answer }) => answer === 'allergy')
    .map(({ allergenId }) => allergenId);
  const baby = {
    ...profile.baby,
    knownAllergenIds: removeDuplicates([...profile.baby.knownAllergenIds, ...allergyIds]),
    updatedAt: now.toISOString(),
  };
  return {
    baby,
    progress: buildProgress({ ...profile, baby }, change, now),
    foodStates: buildFoodStates(profile, resolveMergedFoods(profile.catalog, change), now),
  };
}

export function applyVisitEffects(history: FeedingHistory, effects: VisitEffects): FeedingHistory {
  const foodStates = [...history.foodStates.values(), ...effects.foodStates];
  return {
    ...replaceProgress(history, effects.progress),
    baby: effects.baby,
    foodStates: indexBy(foodStates, ({ foodId }) => foodId),
  };
}

function replaceProgress(history: FeedingHistory, records: AllergenProgress[]): FeedingHistory {
  return { ...history, progress: upsertItems(history.progress, records, (row) => row.allergenId) };
}

/** Returns the allergens' outcomes that `otherOutcomes` answers differently, or lacks. */
function listDifferingOutcomes(
  outcomes: VisitOutcome[],
  otherOutcomes: VisitOutcome[],
): AllergenOutcome[] {
  return outcomes
    .filter((outcome, index) => !hasSameJson(outcome, otherOutcomes[index]))
    .filter((outcome) => outcome.type === 'allergen');
}

function buildProgress(
  profile: FeedingProfile,
  change: OutcomeChange,
  now: Date,
): AllergenProgress[] {
  const isCleared = ({ answer }: AllergenOutcome): boolean => answer === 'cleared';
  const withdrawn = listDifferingOutcomes(change.before, change.after).filter(isCleared);
  const cleared = listDifferingOutcomes(change.after, change.before).filter(isCleared);
  const recordsById = new Map<string, AllergenProgress>();

  for (const outcome of withdrawn) {
    const record = acknowledgeAllergen(profile, outcome, change, now);
    const wasPausedByHand = outcome.reactions.length === 0;
    recordsById.set(outcome.allergenId, wasPausedByHand ? { ...record, state: 'paused' } : record);
  }
  for (const outcome of cleared) {
    const { allergenId } = outcome;
    const record = acknowledgeAllergen(profile, outcome, change, now);
    // Another caregiver may have resumed the allergen while the form was open.
    const isPaused =
      recordsById.has(allergenId) || getAllergenStatus(profile, allergenId).state === 'paused';
    const currentProfile = { ...profile, ...replaceProgress(profile, [...recordsById.values()]) };
    recordsById.set(
      allergenId,
      isPaused ? resumeAllergen(currentProfile, record, outcome, now) : record,
    );
  }
  return [...recordsById.values()];
}

function acknowledgeAllergen(
  { baby, progress }: FeedingHistory,
  { allergenId }: AllergenOutcome,
  change: OutcomeChange,
  now: Date,
): AllergenProgress {
  const storedRecord = progress.find((record) => record.allergenId === allergenId);
  const record = storedRecord ?? buildInitialProgress(baby.id, allergenId, now);
  const entries = updateAllergenAcknowledgements(record.acknowledgedReactions, allergenId, change);
  return { ...record, acknowledgedReactions: entries, updatedAt: now.toISOString() };
}

/** While another allergen is in progress, a cleared one waits as paused by hand. */
function resumeAllergen(
  history: FeedingHistory & Pick<FeedingProfile, 'age'>,
  record: AllergenProgress,
  { isAlreadyEaten }: AllergenOutcome,
  now: Date,
): AllergenProgress {
  if (isAlreadyEaten) return applyAllergenAction(record, 'introduce', now);
  if (history.age.phase === 'not_ready') return { ...record, state: 'not_started' };

  const isAnotherInProgress = getAllergenStatuses(history).some(
    ({ allergenId, state }) => state === 'in_progress' && allergenId !== record.allergenId,
  );
  return applyAllergenAction(record, isAnotherInProgress ? 'pause' : 'resume', now);
}

/** A visit keeps the ids that it was saved with, while a merged food's state moves to its target. */
function resolveMergedFoods(
  catalog: Catalog,
  { before, after, others }: OutcomeChange,
): OutcomeChange {
  function resolveFood<Item extends { foodId: string }>(item: Item): Item {
    return { ...item, foodId: findMergeTargetId(catalog, item.foodId) ?? item.foodId };
  }

  function resolveOutcomes(outcomes: VisitOutcome[]): VisitOutcome[] {
    return outcomes.map((outcome) => ({
      ...(outcome.type === 'food' ? resolveFood(outcome) : outcome),
      reactions: outcome.reactions.map(resolveFood),
    }));
  }

  return {
    before: resolveOutcomes(before),
    after: resolveOutcomes(after),
    others: others.map(resolveOutcomes),
  };
}

function buildFoodStates(history: FeedingHistory, change: OutcomeChange, now: Date): FoodState[] {
  const foodIds = [...change.before, ...change.after].flatMap((outcome) => [
    ...(outcome.type === 'food' ? [outcome.foodId] : []),
    ...outcome.reactions.map(({ foodId }) => foodId),
  ]);
  const storedStates = [...history.foodStates.values()];

  return removeDuplicates(foodIds).flatMap((foodId) => {
    const stored = history.foodStates.get(foodId);
    const entries = updateFoodAcknowledgements(stored?.acknowledgedReactions ?? [], foodId, change);
    const avoidance = findNewAvoidance(getAvoidance(stored), foodId, change);
    if (!stored && !avoidance && entries.length === 0) return [];

    const changes = { ...avoidance, acknowledgedReactions: entries };
    return changeFoodState(storedStates, { babyId: history.baby.id, foodId }, changes, now);
  });
}

/** Returns null when the food's avoidance stays as it is. */
function findNewAvoidance(
  current: Avoidance,
  foodId: string,
  { before, after, others }: OutcomeChange,
): Avoidance | null {
  const earlierAllergy = findFoodAllergy(before, foodId);
  if (earlierAllergy) {
    const isWithdrawn = !findFoodAllergy([...after, ...others.flat()], foodId);
    return isWithdrawn && current.avoidReason === 'allergy'
      ? earlierAllergy.previousAvoidance
      : null;
  }
  const isNewAllergy = findFoodAllergy(after, foodId) && !isFoodAllergy(current);
  return isNewAllergy ? { isAvoided: true, avoidReason: 'allergy' } : null;
}

function findFoodAllergy(outcomes: VisitOutcome[], foodId: string): FoodOutcome | undefined {
  return outcomes
    .filter((outcome) => outcome.type === 'food')
    .find((outcome) => outcome.foodId === foodId && outcome.answer === 'allergy');
}
