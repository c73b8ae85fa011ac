import { getWordStem } from '@shared/words';
import { isKnownAvoidReason } from '@/domain/foods/avoidance';
import { getFood, getPlainFoodName, type FoodSummary } from '@/domain/foods/catalog';
import { getFoodPausingLogs, getFoodReactionLogs } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { isEquivalentFood } from '@/domain/foods/foodSources';
import {
  getAllergenRestriction,
  type Restriction,
  type SourceRestriction,
} from '@/domain/foods/restrictions';
import { getFoodVerdict } from '@/domain/foods/verdict';
import { getReasonLevel } from '@/domain/foods/verdictReasons';
import { formatFoodName } from '@/domain/foods/verdictText';
import type { AllergenId, AvoidReason, FoodLog } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { getAllergenLabel } from '@/utils/labels';

/** `avoided` is a food without a reason. */
export type ExclusionCause = AvoidReason | Restriction;

/** An allergen or a food that a caregiver must leave out, with everything that contains it. */
export type Exclusion = {
  subject: { type: 'allergen'; id: AllergenId } | { type: 'food'; id: string; food: FoodSummary };
  name: string;
  cause: ExclusionCause;
  /** The latest reaction behind a pause or a doctor check. */
  reactionLog: FoodLog | null;
};

const CAUSE_ORDER: ExclusionCause[] = [
  'allergy',
  'fpies',
  'intolerance',
  'avoided',
  'paused',
  'family_choice',
  'doctor_check',
];

/** Returns the most serious causes first. */
export function listExclusions(profile: FeedingProfile): Exclusion[] {
  return sortByCause([...listAllergenExclusions(profile), ...listSourceExclusions(profile)]);
}

function sortByCause(exclusions: Exclusion[]): Exclusion[] {
  return sortByKeys(exclusions, ({ cause }) => [CAUSE_ORDER.indexOf(cause)]);
}

function listAllergenExclusions({ allergenStatuses }: FeedingProfile): Exclusion[] {
  return allergenStatuses.flatMap((status) => {
    const restriction = getAllergenRestriction(status);
    if (!restriction) return [];
    return {
      subject: { type: 'allergen', id: status.allergenId },
      name: getAllergenLabel(status.allergenId),
      cause: status.avoidReason ?? restriction,
      reactionLog: findReactionLog(restriction, status.pausingLogs, status.reactionLogs),
    };
  });
}

function listSourceExclusions(profile: FeedingProfile): Exclusion[] {
  return [...profile.sourceRestrictions.values()].flatMap((restrictions) => {
    const exclusions = restrictions
      .filter((restriction) => !isImplied(profile, restriction))
      .map((restriction) => buildFoodExclusion(profile, restriction));
    return sortByCause(exclusions).slice(0, 1);
  });
}

function buildFoodExclusion(
  profile: FeedingProfile,
  { restriction, avoidReason, food, source }: SourceRestriction,
): Exclusion {
  const pausingLogs = getFoodPausingLogs(profile, food.id);
  return {
    subject: { type: 'food', id: source.id, food: source },
    name: source.custom ? source.name : getPlainFoodName(source),
    cause: isKnownAvoidReason(avoidReason) ? avoidReason : restriction,
    reactionLog: findReactionLog(restriction, pausingLogs, getFoodReactionLogs(profile, food.id)),
  };
}

/**
 * Reports whether another exclusion already covers a food that a reaction restricted, as milk
 * covers yogurt. The name of a family's own food may not tell what it contains.
 */
function isImplied(profile: FeedingProfile, { restriction, source }: SourceRestriction): boolean {
  if (restriction === 'avoided' || source.custom || source.status === 'unknown') {
    return false;
  }
  const { level, reasons } = getFoodVerdict(profile, source);
  const hasRestrictedAllergen = reasons.some(
    (reason) => reason.type === 'allergen' && getReasonLevel(reason) === level,
  );
  const hasRestrictedSource = source.sourceFoodIds
    // Equivalent foods would imply each other, and neither would be listed.
    .filter((sourceId) => !isEquivalentFood(source, getFood(profile.catalog, sourceId)))
    .flatMap((sourceId) => profile.sourceRestrictions.get(sourceId) ?? [])
    // After a reaction to scallion, "onion" alone would not name the food that caused it.
    .filter((other) => other.food.id !== source.id || isNamedAfter(source, other.source))
    .some((other) => other.restriction === restriction);
  return hasRestrictedAllergen || hasRestrictedSource;
}

function isNamedAfter(food: FoodSummary, source: FoodSummary): boolean {
  return formatFoodName(food).includes(getWordStem(formatFoodName(source)));
}

function findReactionLog(
  restriction: Restriction,
  pausingLogs: FoodLog[],
  reactionLogs: FoodLog[],
): FoodLog | null {
  if (restriction === 'avoided') return null;
  const logs =
    restriction === 'paused'
      ? pausingLogs
      : reactionLogs.filter(({ reaction }) => reaction === 'mild');
  return logs[0] ?? null;
}
