import type { FeedingHistory } from '@/domain/foods/feedingHistory';
import type { AllergenId, AvoidReason } from '@/lib/types';

/** The library foods that a parent picks to mean the allergen itself. A species is never one. */
const REPRESENTATIVE_FOOD_IDS: Partial<Record<AllergenId, string[]>> = {
  egg: ['egg'],
  peanut: ['peanut-butter', 'whole-peanuts'],
  milk: ['whole-milk', 'milk-drink'],
  wheat: ['wheat-flour'],
  sesame: ['tahini', 'sesame-oil'],
  soy: ['tofu', 'edamame', 'soy-milk'],
};

/** Most serious first. Whole peanuts avoided by choice say nothing about peanut. */
const MEDICAL_REASONS = ['allergy', 'fpies', 'intolerance'] as const;

export type AllergenAvoidReason = (typeof MEDICAL_REASONS)[number];

export const ALLERGEN_AVOID_REASON_LABELS: Record<AllergenAvoidReason, string> = {
  allergy: 'Known allergy',
  fpies: 'FPIES',
  intolerance: 'Intolerance',
};

/** Returns null for an allergen that is neither a known allergy nor avoided through a food. */
export function getAllergenAvoidReason(
  { baby, foodStates }: FeedingHistory,
  allergenId: AllergenId,
): AllergenAvoidReason | null {
  if (baby.knownAllergenIds.includes(allergenId)) return 'allergy';
  const foodReasons = (REPRESENTATIVE_FOOD_IDS[allergenId] ?? [])
    .flatMap((foodId) => foodStates.get(foodId) ?? [])
    .filter(({ isAvoided }) => isAvoided)
    .map(({ avoidReason }) => avoidReason);
  return MEDICAL_REASONS.find((reason) => foodReasons.includes(reason)) ?? null;
}

/** Reports whether avoiding the food for `avoidReason` sets its allergen's state to avoid. */
export function avoidsWholeAllergen(foodId: string, avoidReason: AvoidReason | null): boolean {
  return (
    MEDICAL_REASONS.some((reason) => reason === avoidReason) &&
    Object.values(REPRESENTATIVE_FOOD_IDS).some((foodIds) => foodIds.includes(foodId))
  );
}
