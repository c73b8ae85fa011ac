import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import { isSelectableFood, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import { isFoodTried } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { listFoodWithSources, listSpecies } from '@/domain/foods/foodSources';
import { getFoodVerdict } from '@/domain/foods/verdict';
import { formatFoodName } from '@/domain/foods/verdictText';
import { sortByKeys } from '@/utils/collections';
import { listExclusions, type Exclusion } from './exclusions';

export type DetailedExclusion = Exclusion & {
  /** The foods that the family serves come first, then common ones whose name does not reveal it. */
  containingFoods: FoodSummary[];
};

export function listDetailedExclusions(profile: FeedingProfile): DetailedExclusion[] {
  return listExclusions(profile).map((exclusion) => ({
    ...exclusion,
    containingFoods: listContainingFoods(profile, exclusion),
  }));
}

/** Returns the exclusions other than the nine allergens. */
export function listFoodExclusions(profile: FeedingProfile): DetailedExclusion[] {
  return listDetailedExclusions(profile).filter(
    ({ subject }) => subject.type === 'food' || !ALLERGEN_IDS.includes(subject.id),
  );
}

/** Returns null when no other food contains the excluded one. */
export function formatContainingFoods(
  { containingFoods }: DetailedExclusion,
  maxNameCount: number,
): string | null {
  if (containingFoods.length === 0) return null;
  const names = containingFoods.slice(0, maxNameCount).map(formatFoodName).join(', ');
  const omittedCount = containingFoods.length - maxNameCount;
  return omittedCount > 0 ? `Also ${names} and ${omittedCount} more` : `Also ${names}`;
}

/** Nuts or fish whose species is not named can be any species. */
function mayContainFood(catalog: Catalog, food: FoodSummary, source: FoodSummary): boolean {
  const hasUnnamedSpecies =
    source.isSpecies &&
    food.allergenIds.some(
      (allergenId) =>
        source.allergenIds.includes(allergenId) &&
        listSpecies(catalog, food, allergenId).length === 0,
    );
  const sources = listFoodWithSources(catalog, food).slice(1);
  return hasUnnamedSpecies || sources.some(({ id }) => id === source.id);
}

function listContainingFoods(profile: FeedingProfile, { subject, name }: Exclusion): FoodSummary[] {
  const subjectName = name.toLowerCase();
  const foods = [...profile.catalog.values()]
    .filter((food) =>
      subject.type === 'allergen'
        ? food.allergenIds.includes(subject.id)
        : mayContainFood(profile.catalog, food, subject.food),
    )
    .filter((food) => isSelectableFood(food) && formatFoodName(food) !== subjectName)
    .filter((food) => !food.isStapleDrink || getFoodVerdict(profile, food).level === 'dont_give');

  return sortByKeys(foods, (food) => [
    Number(!isFoodTried(profile, food.id)),
    Number(formatFoodName(food).includes(subjectName)),
    Number(!food.isCommon),
  ]);
}
