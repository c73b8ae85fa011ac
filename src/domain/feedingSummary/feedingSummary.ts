import { sortFoodsByName, type FoodSummary } from '@/domain/foods/catalog';
import { listNamesOutsideDiet } from '@/domain/foods/diets';
import { hasEatenLog, isFoodReported } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getFoodVerdict, getVerdict, needsAttention } from '@/domain/foods/verdict';
import { formatFoodName } from '@/domain/foods/verdictText';
import type { AllergenId } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { formatAllergenList } from '@/utils/formatText';
import { listDetailedExclusions, type DetailedExclusion } from './containingFoods';
import { listExclusions } from './exclusions';
import { listAgeHazards, listUnintroducedAllergens, type UnintroducedAllergen } from './notYet';

const NAMED_HAZARD_COUNT = 2;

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

  const names = removeDuplicates([...exclusionNames, ...listNamesOutsideDiet(profile.baby.diet)]);
  if (names.length > 0) return names;

  const hazardNames = listAgeHazards(profile).slice(0, NAMED_HAZARD_COUNT).map(formatFoodName);
  // Today shows these names above a menu that can introduce an allergen.
  return [...hazardNames, 'unplanned new allergens'];
}

/** The notes name no kind of formula, since the app does not know which one the baby has. */
function listStapleDrinkNotes(profile: FeedingProfile): string[] {
  const notes = [...profile.catalog.values()]
    .filter((food) => food.isStapleDrink && food.allergenIds.length > 0)
    .flatMap((food) => {
      const { level, reasons } = getFoodVerdict(profile, food);
      if (level === 'dont_give') return 'Give only the formula that the family provides.';
      return reasons
        .filter((reason) => reason.type === 'staple_drink')
        .map(
          ({ allergenId }) =>
            `If ${profile.baby.name} has formula with ${formatAllergenList([allergenId])}, ask the doctor today, and don’t stop or change it on your own.`,
        );
    });
  return removeDuplicates(notes);
}
