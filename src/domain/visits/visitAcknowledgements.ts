import { acknowledgeReactions, isAcknowledged } from '@/domain/reactions/acknowledgements';
import type { AcknowledgedReaction, AllergenId, VisitOutcome, VisitReaction } from '@/lib/types';
import { groupBy } from '@/utils/collections';

/** `before` is empty for a new visit, and `after` for a deleted one. Otherwise their indexes match. */
export type OutcomeChange = {
  before: VisitOutcome[];
  after: VisitOutcome[];
  /** The outcomes of each of the baby's other visits. */
  others: VisitOutcome[][];
};

/** A confirmed allergy acknowledges nothing, so the pause returns if the allergy is removed. */
export function updateAllergenAcknowledgements(
  entries: AcknowledgedReaction[],
  allergenId: AllergenId,
  change: OutcomeChange,
): AcknowledgedReaction[] {
  return updateAcknowledgements(entries, change, (outcomes) =>
    outcomes
      .filter((outcome) => outcome.type === 'allergen' && outcome.allergenId === allergenId)
      .flatMap(({ answer, reactions }) => (answer === 'cleared' ? reactions : [])),
  );
}

export function updateFoodAcknowledgements(
  entries: AcknowledgedReaction[],
  foodId: string,
  change: OutcomeChange,
): AcknowledgedReaction[] {
  return updateAcknowledgements(entries, change, (outcomes) =>
    listAnsweredReactions(outcomes).filter((reaction) => reaction.foodId === foodId),
  );
}

/**
 * A log stops pausing its food once each food outcome that showed it is answered. Its allergens
 * decide only when there is none, because an allergen that still waits excludes the food anyway.
 */
function listAnsweredReactions(outcomes: VisitOutcome[]): VisitReaction[] {
  const mentions = outcomes.flatMap(({ type, answer, reactions }) =>
    reactions.map((reaction) => ({ type, answer, reaction })),
  );
  return [...groupBy(mentions, ({ reaction }) => reaction.logId).values()].flatMap((group) => {
    const foodMentions = group.filter(({ type }) => type === 'food');
    const decidingMentions = foodMentions.length > 0 ? foodMentions : group;
    return decidingMentions.some(({ answer }) => answer === 'waiting') ? [] : group[0].reaction;
  });
}

/** A correction withdraws only the acknowledgements that no visit supports any longer. */
function updateAcknowledgements(
  entries: AcknowledgedReaction[],
  { before, after, others }: OutcomeChange,
  listReactions: (outcomes: VisitOutcome[]) => VisitReaction[],
): AcknowledgedReaction[] {
  const supported = [after, ...others].flatMap(listReactions);
  const withdrawn = listReactions(before).filter(
    (reaction) => !isAcknowledged(reaction, supported),
  );
  const keptEntries = entries.filter((entry) =>
    withdrawn.every((reaction) => !isAcknowledged(reaction, [entry])),
  );
  return acknowledgeReactions(keptEntries, listReactions(after));
}
