import type { AllergenId, AvoidReason, Diet } from '@/lib/types';
import type { FoodSummary } from './catalog';
import type { Restriction, SourceRestriction } from './restrictions';

/** Ordered from the most to the least serious. */
export const VERDICT_LEVELS = [
  'dont_give',
  'ask_doctor',
  'too_early',
  'not_in_diet',
  'first_allergen',
  'new',
  'eats_already',
] as const;

export type VerdictLevel = (typeof VERDICT_LEVELS)[number];

export type AllergenReason = {
  type: 'allergen';
  restriction: Restriction;
  /** Null unless `restriction` is avoided. */
  avoidReason: AvoidReason | null;
  allergenId: AllergenId;
  isPrecautionary: boolean;
};

export type FoodReason = SourceRestriction & {
  type: 'food';
  /** The subject's food that has `source`. Null when the subject only may contain `source`. */
  ingredient: FoodSummary | null;
};

export type AgeReason = {
  type: 'age';
  minAgeMonths: number;
  minAgeReason: string | null;
  /** The baby's corrected age, or null when no correction applies. */
  correctedMonths: number | null;
};

export type FirstAllergenReason = {
  type: 'first_allergen';
  allergenId: AllergenId;
  /** The tree nut, fish or shellfish that is new, where the subject names it. */
  species: FoodSummary | null;
  /** The baby has eaten it, but the allergen is not marked introduced. */
  isTasted: boolean;
};

export type VerdictReason =
  | AllergenReason
  | FoodReason
  | AgeReason
  | FirstAllergenReason
  /** `food` is a staple drink whose allergen is paused. */
  | { type: 'staple_drink'; food: FoodSummary; allergenId: AllergenId }
  /** The subject shares an allergen or a source with `food`, to which the baby is allergic. */
  | { type: 'related_allergy'; food: FoodSummary }
  | { type: 'peanut_risk' }
  /** `diet` is the baby's. */
  | { type: 'diet'; diet: Diet }
  | { type: 'unknown_ingredient'; name: string }
  | { type: 'new_food'; food: FoodSummary };

export function getReasonLevel(reason: VerdictReason): VerdictLevel {
  switch (reason.type) {
    case 'allergen':
    case 'food':
      return reason.restriction === 'doctor_check' ? 'ask_doctor' : 'dont_give';
    case 'staple_drink':
    case 'related_allergy':
    case 'peanut_risk':
      return 'ask_doctor';
    case 'age':
      return 'too_early';
    case 'diet':
      return 'not_in_diet';
    case 'first_allergen':
      return 'first_allergen';
    case 'unknown_ingredient':
    case 'new_food':
      return 'new';
  }
}

/** Reasons with the same key state the same fact, so only the most serious is kept. */
export function getReasonKey(reason: VerdictReason): string {
  if (reason.type === 'first_allergen' && reason.species) return `species ${reason.species.id}`;
  if (reason.type === 'related_allergy') return `food ${reason.food.id}`;
  if ('food' in reason) return `${reason.type} ${reason.food.id}`;
  if ('allergenId' in reason) return `${reason.type} ${reason.allergenId}`;
  return 'name' in reason ? `${reason.type} ${reason.name}` : reason.type;
}
