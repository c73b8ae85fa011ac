import { SOLIDS_START_MONTHS } from '@/domain/babies/age';
import { listExclusions, type Exclusion } from '@/domain/feedingSummary/exclusions';
import type { FoodSummary } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { isCaution, type Verdict } from '@/domain/foods/verdict';
import type { VerdictLevel } from '@/domain/foods/verdictReasons';
import { explainVerdict } from '@/domain/foods/verdictText';
import { indexBy } from '@/utils/collections';

/** Why one baby cannot have an item, as in "Not for Léa: milk". */
export type Caution = { level: VerdictLevel; text: string };

export function listCautions(
  profiles: FeedingProfile[],
  getItemVerdict: (profile: FeedingProfile) => Verdict,
): Caution[] {
  return profiles.flatMap((profile) => {
    const { name } = profile.baby;
    const verdict = getItemVerdict(profile);
    const {
      level,
      reasons: [reason],
    } = verdict;
    // Nearly every food is too early for a sibling who has not started solids.
    const isBeforeSolids = reason?.type === 'age' && reason.minAgeMonths <= SOLIDS_START_MONTHS;
    const title = isCaution(level) && !isBeforeSolids && explainVerdict(verdict, name)?.title;
    if (!title) return [];
    const namesBaby = level === 'dont_give' || level === 'too_early';
    return { level, text: namesBaby ? title : `${name}: ${title.toLowerCase()}` };
  });
}

/** Returns what any baby must leave out. No label names a family's own dish. */
export function listLabelExclusions(profiles: FeedingProfile[]): Exclusion[] {
  const exclusions = profiles
    .flatMap(listExclusions)
    .filter(
      ({ subject }) =>
        subject.type === 'allergen' || !subject.food.custom?.record.ingredients.length,
    );
  return [...indexBy(exclusions, ({ name }) => name).values()];
}

/** Leaves out what `food` is known to contain, since its caution names that. */
export function formatLabelHint(exclusions: Exclusion[], food: FoodSummary | null): string | null {
  const containedIds: string[] = food ? [food.id, ...food.allergenIds, ...food.sourceFoodIds] : [];
  const names = exclusions
    .filter(({ subject }) => !containedIds.includes(subject.id))
    .map(({ name }) => name.toLowerCase());
  return names.length > 0 ? `Check the label for ${names.join(', ')}` : null;
}
