import { sortFoodsByName, type FoodSummary } from '@/domain/foods/catalog';
import { hasEatenLog, isFoodReported } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getFoodVerdict, getVerdict, needsAttention } from '@/domain/foods/verdict';
import { explainVerdict, formatFoodName } from '@/domain/foods/verdictText';
import type { AllergenId, Diet } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { listDetailedExclusions, type DetailedExclusion } from './containingFoods';
import { listExclusions } from './exclusions';
import { listAgeHazards, listUnintroducedAllergens, type UnintroducedAllergen } from './notYet';

const NAMED_HAZARD_COUNT = 2;

export const NAMES_OUTSIDE_DIET: Record<Diet, string[]> = {
  omnivore: [],
  pescatarian: ['meat'],
  vegetarian: ['meat', 'seafood'],
  vegan: ['animal products'],
};

/** What a caregiver needs in order to feed the baby, on screen and on the daycare sheet. */
export type FeedingSummary = {
  exclusions: DetailedExclusion[];
  /** What to do about formula when its allergen is among `exclusions`. */
  stapleDrinkNotes: string[];
  unintroducedAllergens: UnintroducedAllergen[];
  ageHazards: FoodSummary[];
  /** The foods at the level `eats_already`, by name. */
  eatenFoods: FoodSummary[];
  /** Those of `eatenFoods` that only a parent's report puts there. */
  reportedFoodIds: string[];
  /** The reported allergens that have no caution in any food. A species is among the foods instead. */
  reportedAllergenIds: AllergenId[];
};

export function buildFeedingSummary(profile: FeedingProfile): FeedingSummary {
  const eatenFoods = profile.recordedFoods.filter(
    (food) => getFoodVerdict(profile, food).level === 'eats_already',
  );
  return {
    exclusions: listDetailedExclusions(profile),
    stapleDrinkNotes: listStapleDrinkNotes(profile),
    unintroducedAllergens: listUnintroducedAllergens(profile),
    ageHazards: listAgeHazards(profile),
    eatenFoods: sortFoodsByName(eatenFoods),
    reportedFoodIds: eatenFoods
      .map(({ id }) => id)
      .filter((id) => isFoodReported(profile, id) && !hasEatenLog(profile, id)),
    reportedAllergenIds: profile.allergenStatuses
      .filter(
        ({ isReported, allergenId }) =>
          isReported &&
          !needsAttention(getVerdict(profile, { foods: [], allergenIds: [allergenId] })),
      )
      .map(({ allergenId }) => allergenId),
  };
}

/** Returns the name of every exclusion, or without any, what waits at the baby's age. */
export function listNamesToLeaveOut(profile: FeedingProfile): string[] {
  const exclusionNames = listExclusions(profile).map(({ name }) => name.toLowerCase());
  if (profile.age.phase === 'not_ready') return [...exclusionNames, 'all solid food'];

  const names = removeDuplicates([...exclusionNames, ...NAMES_OUTSIDE_DIET[profile.baby.diet]]);
  if (names.length > 0) return names;

  const hazardNames = listAgeHazards(profile).slice(0, NAMED_HAZARD_COUNT).map(formatFoodName);
  return [...hazardNames, 'new allergens'];
}

function listStapleDrinkNotes(profile: FeedingProfile): string[] {
  return [...profile.catalog.values()]
    .filter((food) => food.isStapleDrink && food.allergenIds.length > 0)
    .flatMap((food) => {
      const verdict = getFoodVerdict(profile, food);
      if (verdict.level === 'dont_give') {
        return `Give only the ${formatFoodName(food)} that the family provides.`;
      }
      const isAllergenPaused = verdict.reasons.some(({ type }) => type === 'staple_drink');
      return isAllergenPaused ? (explainVerdict(verdict, profile.baby.name)?.message ?? []) : [];
    });
}
