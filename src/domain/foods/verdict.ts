import { meetsMinimumAge } from '@/domain/babies/age';
import type { Allergen, AllergenId } from '@/lib/types';
import { groupBy, sortByKeys } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';
import type { FoodSummary } from './catalog';
import { matchesDiet } from './diets';
import { hasOnlyCatalogIngredients } from './dishIngredients';
import { expandDishes } from './dishSubject';
import { isFoodEaten } from './feedingHistory';
import type { FeedingProfile } from './feedingProfile';
import { listFirstAllergenReasons } from './firstAllergens';
import {
  listAllergenReasons,
  listContainedAllergenReasons,
  listIngredientReasons,
  listNamedFoodReasons,
  listPrecautionaryReasons,
} from './restrictionReasons';
import {
  getReasonKey,
  getReasonLevel,
  VERDICT_LEVELS,
  type FirstAllergenReason,
  type VerdictLevel,
  type VerdictReason,
} from './verdictReasons';

/** The answer to "can this baby have this?". */
export type Verdict = {
  level: VerdictLevel;
  /** Every reason that applies, most serious first. */
  reasons: VerdictReason[];
};

type Limits = Pick<FoodSummary, 'minAgeMonths' | 'minAgeReason' | 'diet'>;

/** A food, a serving, a meal, a dish, a recipe or a label. */
export type VerdictSubject = {
  foods: FoodSummary[];
  /** They warn as `foods` do, but are never logged and so never new. */
  traceFoods?: FoodSummary[];
  /** Contained, also as a trace, in ingredients other than `foods`. Nuts or fish mean any species. */
  allergenIds?: AllergenId[];
  /** Named in a "may contain" statement. */
  precautionaryFoods?: FoodSummary[];
  precautionaryAllergenIds?: AllergenId[];
  /** The names of ingredients whose allergens are not known. */
  unknownIngredients?: string[];
  /** The names of known ingredients outside the catalog, such as cranberry. */
  otherIngredients?: string[];
  /** The subject's own limits, which apply in addition to those of `foods`. */
  limits?: Limits;
};

const CAUTION_LEVELS: VerdictLevel[] = ['dont_give', 'ask_doctor', 'too_early', 'not_in_diet'];

/** Recipes and servings share most of their foods. */
const listFoodReasons = memoizeByIdentity(
  (profile: FeedingProfile, food: FoodSummary): VerdictReason[] =>
    listIngredientReasons(profile, food).concat(listNoveltyReasons(profile, food)),
);

export function getVerdict(profile: FeedingProfile, givenSubject: VerdictSubject): Verdict {
  const subject = expandDishes(profile.catalog, givenSubject);
  const { foods, traceFoods = [], allergenIds = [], unknownIngredients = [], limits } = subject;
  const { otherIngredients = [], precautionaryFoods = [], precautionaryAllergenIds = [] } = subject;
  const foodLimits: Limits[] = foods;
  const reasons = listLimitReasons(profile, foodLimits.concat(traceFoods, limits ?? []));
  // This runs for every row of a list, where loops are cheaper than chains of flatMap.
  for (const food of foods) reasons.push(...listFoodReasons(profile, food));
  for (const food of traceFoods) {
    reasons.push(...listFoodReasons(profile, food).filter(({ type }) => type !== 'new_food'));
  }
  for (const allergenId of allergenIds) {
    reasons.push(
      ...listContainedAllergenReasons(profile, allergenId, null),
      ...listFirstAllergenReasons(profile, allergenId, null),
    );
  }
  if (precautionaryFoods.length > 0 || precautionaryAllergenIds.length > 0) {
    reasons.push(
      ...listPrecautionaryReasons(profile, precautionaryFoods, precautionaryAllergenIds),
    );
  }
  reasons.push(...listNamedFoodReasons(profile, [...otherIngredients, ...unknownIngredients]));
  for (const name of unknownIngredients) reasons.push({ type: 'unknown_ingredient', name });
  return buildVerdict(reasons, foods.length > 0 ? 'eats_already' : 'new');
}

export const getFoodVerdict = memoizeByIdentity(
  (profile: FeedingProfile, food: FoodSummary): Verdict => getVerdict(profile, { foods: [food] }),
);

/** Returns only the cautions about offering an allergen in whichever food the parent chooses. */
export function getAllergenVerdict(profile: FeedingProfile, allergen: Allergen): Verdict {
  const reasons = [
    ...listAllergenReasons(profile, allergen.id, null),
    ...listLimitReasons(profile, [{ ...allergen, minAgeReason: null }]),
  ];
  return buildVerdict(reasons, 'new');
}

/** The app never suggests, recommends or prompts a subject at such a level. */
export function isCaution(level: VerdictLevel): boolean {
  return CAUTION_LEVELS.includes(level);
}

/** False for the two ordinary levels, which lists leave unmarked. */
export function needsAttention({ level }: Verdict): boolean {
  return level !== 'new' && level !== 'eats_already';
}

export function isRecommendable({ level, reasons }: Verdict): boolean {
  return !isCaution(level) && reasons.every(({ type }) => type !== 'unknown_ingredient');
}

/** Unknown ingredients are the same for every baby, so only one twin's notice names them. */
export function omitUnknownIngredients({ level, reasons }: Verdict): Verdict {
  return { level, reasons: reasons.filter(({ type }) => type !== 'unknown_ingredient') };
}

/** Returns the avoided and paused foods that exclude the subject, directly or through a source. */
export function listExcludingFoods({ reasons }: Verdict): FoodSummary[] {
  return reasons.flatMap((reason) =>
    reason.type === 'food' && getReasonLevel(reason) === 'dont_give' ? reason.food : [],
  );
}

/** Returns the allergens and species that the baby has never eaten. A meal should have only one. */
export function listFirstTastes({ reasons }: Verdict): FirstAllergenReason[] {
  return reasons
    .filter((reason) => reason.type === 'first_allergen')
    .filter(({ isTasted }) => !isTasted);
}

function buildVerdict(allReasons: VerdictReason[], defaultLevel: VerdictLevel): Verdict {
  const reasons = allReasons.length > 1 ? rankDistinctReasons(allReasons) : allReasons;
  return { level: reasons[0] ? getReasonLevel(reasons[0]) : defaultLevel, reasons };
}

function rankDistinctReasons(reasons: VerdictReason[]): VerdictReason[] {
  const ranked = sortByKeys(reasons, (reason) => [VERDICT_LEVELS.indexOf(getReasonLevel(reason))]);
  return [...groupBy(ranked, getReasonKey).values()].map(([first]) => first);
}

function listLimitReasons({ age, baby }: FeedingProfile, allLimits: Limits[]): VerdictReason[] {
  const reasons: VerdictReason[] = [];
  if (allLimits.some((limits) => !meetsMinimumAge(limits, age))) {
    const { minAgeMonths, minAgeReason } = allLimits.reduce((highest, limits) =>
      limits.minAgeMonths > highest.minAgeMonths ? limits : highest,
    );
    const correctedMonths = age.corrected?.months ?? null;
    reasons.push({ type: 'age', minAgeMonths, minAgeReason, correctedMonths });
  }
  if (allLimits.some((limits) => !matchesDiet(limits, baby.diet))) {
    reasons.push({ type: 'diet', diet: baby.diet });
  }
  return reasons;
}

function listNoveltyReasons(profile: FeedingProfile, food: FoodSummary): VerdictReason[] {
  if (food.status === 'unknown') return [{ type: 'unknown_ingredient', name: food.name }];
  const isFamiliar = isFoodEaten(profile, food.id) || hasOnlyCatalogIngredients(food);
  const reasons: VerdictReason[] = isFamiliar ? [] : [{ type: 'new_food', food }];
  for (const allergenId of food.allergenIds) {
    reasons.push(...listFirstAllergenReasons(profile, allergenId, food));
  }
  return reasons;
}
