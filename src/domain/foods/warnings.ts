import type { AllergenId } from '@/lib/types';
import { meetsMinimumAge } from '@/domain/babies/age';
import { mayContainAllergen, type FoodSummary } from './catalog';
import type { FeedingProfile } from './feedingProfile';
import { getAllergenRestriction, type Restriction } from './restrictions';

/** A reason for caution about serving a food or a recipe to one baby. */
export type FeedingWarning =
  | { type: 'allergen'; reason: Restriction; allergenId: AllergenId }
  | { type: 'food'; reason: Restriction | 'unknown_allergens'; food: FoodSummary }
  | { type: 'age'; reason: 'too_early'; minAgeMonths: number; minAgeReason: string | null };

/** A single food, or a recipe with its ingredients. */
type WarningSubject = {
  foods: FoodSummary[];
  allergenIds: AllergenId[];
  minAgeMonths: number;
  minAgeReason: string | null;
};

const REASON_RANKS: Record<FeedingWarning['reason'], number> = {
  avoided: 0,
  paused: 1,
  too_early: 2,
  doctor_check: 3,
  unknown_allergens: 4,
};

/** Returns the warnings, most serious first. Only a subject with none may be recommended. */
export function getFeedingWarnings(
  profile: FeedingProfile,
  subject: WarningSubject,
): FeedingWarning[] {
  const warnings: FeedingWarning[] = [];
  for (const status of profile.allergenStatuses) {
    const reason = getAllergenRestriction(status);
    if (reason && maySubjectContainAllergen(subject, status.allergenId)) {
      warnings.push({ type: 'allergen', reason, allergenId: status.allergenId });
    }
  }
  for (const food of subject.foods) {
    const restrictedFood = profile.restrictedFoods.get(food.id);
    if (restrictedFood) warnings.push({ type: 'food', ...restrictedFood });
    if (food.status === 'unknown') {
      warnings.push({ type: 'food', reason: 'unknown_allergens', food });
    }
  }
  if (!meetsMinimumAge(subject, profile.age)) {
    const { minAgeMonths, minAgeReason } = subject;
    warnings.push({ type: 'age', reason: 'too_early', minAgeMonths, minAgeReason });
  }
  return warnings.sort((first, second) => REASON_RANKS[first.reason] - REASON_RANKS[second.reason]);
}

export function getFoodWarnings(profile: FeedingProfile, food: FoodSummary): FeedingWarning[] {
  const { allergenIds, minAgeMonths, minAgeReason } = food;
  return getFeedingWarnings(profile, { foods: [food], allergenIds, minAgeMonths, minAgeReason });
}

/** Reports whether the food or recipe is avoided or paused, itself or through an allergen. */
export function hasExclusion(warnings: FeedingWarning[]): boolean {
  return warnings.some(({ reason }) => reason === 'avoided' || reason === 'paused');
}

function maySubjectContainAllergen(subject: WarningSubject, allergenId: AllergenId): boolean {
  return (
    subject.allergenIds.includes(allergenId) ||
    subject.foods.some((food) => mayContainAllergen(food, allergenId))
  );
}
