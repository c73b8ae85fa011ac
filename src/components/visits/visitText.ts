import { getFood, type Catalog } from '@/domain/foods/catalog';
import { getAllergenStatus, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { getFoodVerdict } from '@/domain/foods/verdict';
import { explainVerdict, formatFoodName } from '@/domain/foods/verdictText';
import { getSymptomLabel } from '@/domain/reactions/symptoms';
import type { AllergenOutcome, FoodOutcome, VisitOutcome, VisitReaction } from '@/lib/types';
import type { DateFormatter } from '@/utils/formatDate';
import { REACTION_LABELS } from '@/utils/labels';

export function formatVisitReaction(
  { reaction, date, foodId, symptoms }: VisitReaction,
  catalog: Catalog,
  { formatDate }: DateFormatter,
): string {
  const foodName = formatFoodName(getFood(catalog, foodId));
  const summary = `${REACTION_LABELS[reaction]} reaction after ${foodName} on ${formatDate(date, 'monthDay')}`;
  return [summary, ...symptoms.map(getSymptomLabel)].join(' · ');
}

/** Says what an answer leads to. `preview` is the profile as saving would leave it. */
export function formatOutcomeEffect(outcome: VisitOutcome, preview: FeedingProfile): string | null {
  return outcome.type === 'allergen'
    ? formatAllergenEffect(outcome, preview)
    : formatFoodEffect(outcome, preview);
}

function formatAllergenEffect(
  { allergenId, answer }: AllergenOutcome,
  preview: FeedingProfile,
): string | null {
  const { state, pauseCause } = getAllergenStatus(preview, allergenId);
  if (state === 'avoid') {
    return answer === 'allergy'
      ? `Listed with ${preview.baby.name}’s known allergies.`
      : 'It stays a known allergy until the family’s owner removes it in Baby details.';
  }
  if (answer !== 'cleared') return null;
  if (pauseCause === 'reaction') return 'It stays paused for a newer reaction.';
  return {
    not_started: 'You can start it once solids begin.',
    in_progress: 'Its introduction continues.',
    introduced: 'It counts as introduced.',
    paused: 'Waits its turn: one allergen at a time. Resume it when you’re ready.',
  }[state];
}

function formatFoodEffect({ foodId, answer }: FoodOutcome, preview: FeedingProfile): string | null {
  if (answer === 'waiting') return null;
  const verdict = getFoodVerdict(preview, getFood(preview.catalog, foodId));
  if (verdict.level !== 'dont_give') return answer === 'cleared' ? 'Its pause ends.' : null;
  if (answer === 'allergy') return 'Left out, with everything made from it.';
  return `Still left out. ${explainVerdict(verdict, preview.baby.name)?.message}`;
}
