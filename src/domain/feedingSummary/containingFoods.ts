import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import { isSelectableFood, type FoodSummary } from '@/domain/foods/catalog';
import { isFoodTried } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { listFoodWithSources } from '@/domain/foods/foodSources';
import { getFoodVerdict } from '@/domain/foods/verdict';
import { formatFoodName } from '@/domain/foods/verdictText';
import { sortByKeys } from '@/utils/collections';
import { listExclusions, type Exclusion } from './exclusions';

export type DetailedExclusion = Exclusion & {
  /** The foods that the family serves come first, then those whose name does not reveal it. */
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

function listContainingFoods(profile: FeedingProfile, { subject, name }: Exclusion): FoodSummary[] {
  const subjectName = name.toLowerCase();
  const foods = [...profile.catalog.values()]
    .filter((food) =>
      subject.type === 'allergen'
        ? food.allergenIds.includes(subject.id)
        : listFoodWithSources(profile.catalog, food)
            .slice(1)
            .some(({ id }) => id === subject.id),
    )
    .filter((food) => isSelectableFood(food) && formatFoodName(food) !== subjectName)
    .filter((food) => !food.isStapleDrink || getFoodVerdict(profile, food).level === 'dont_give');

  return sortByKeys(foods, (food) => [
    Number(!isFoodTried(profile, food.id)),
    Number(formatFoodName(food).includes(subjectName)),
  ]);
}
