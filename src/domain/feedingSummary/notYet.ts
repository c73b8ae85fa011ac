import { isSelectableFood, type FoodSummary } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { isMultiSpeciesAllergen } from '@/domain/foods/foodSources';
import { getAllergenRestriction } from '@/domain/foods/restrictions';
import { getFoodVerdict, getVerdict } from '@/domain/foods/verdict';
import type { AllergenId } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { getAllergenLabel } from '@/utils/labels';

/** The hazards that a caregiver is the most likely to offer. */
const COMMON_HAZARD_IDS = [
  'honey',
  'whole-nuts',
  'popcorn',
  'hot-dog',
  'milk-drink',
  'hard-candy',
  'whole-peanuts',
  'marshmallow',
  'raisins',
  'pretzels',
  'potato-chips',
  'sausage',
  'fruit-juice',
  'added-sugar',
  'salt',
  'raw-egg',
];

export type UnintroducedAllergen = { allergenId: AllergenId; name: string };

/** First exposures belong at home, also those to a new species of an introduced allergen. */
export function listUnintroducedAllergens(profile: FeedingProfile): UnintroducedAllergen[] {
  return profile.allergenStatuses
    .filter((status) => !getAllergenRestriction(status))
    .flatMap(({ allergenId, state }) => {
      const name = getAllergenLabel(allergenId);
      const { level } = getVerdict(profile, { foods: [], allergenIds: [allergenId] });
      if (state !== 'introduced' || level === 'ask_doctor') return { allergenId, name };
      return isMultiSpeciesAllergen(allergenId)
        ? { allergenId, name: `Untried ${name.toLowerCase()}` }
        : [];
    });
}

/** Returns the foods that are a hazard at the baby's age, the most common first. */
export function listAgeHazards(profile: FeedingProfile): FoodSummary[] {
  const foods = [...profile.catalog.values()]
    .filter((food) => isSelectableFood(food) && food.minAgeReason !== null)
    .filter((food) => getFoodVerdict(profile, food).reasons.some(({ type }) => type === 'age'));
  return sortByKeys(foods, ({ id, minAgeMonths }) => [
    Number(!COMMON_HAZARD_IDS.includes(id)),
    COMMON_HAZARD_IDS.indexOf(id),
    -minAgeMonths,
  ]);
}
