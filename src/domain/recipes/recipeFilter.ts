import { matchesDiet } from '@/domain/foods/diets';
import type { AllergenId, Audience, Diet, MealOccasion, Stage, Texture } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import type { SearchIndex } from '@/utils/search';
import { isAllergenExcluded } from '@/domain/allergens/allergenState';
import type { FoodSummary } from '@/domain/foods/catalog';
import { isFoodExcluded } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { hasFeature, type RecipeFeature } from './recipeFeatures';
import type { RecipeListing } from './recipeListing';
import { searchRecipes } from './recipeSearch';
import { listExcludingFoods, type Verdict } from '@/domain/foods/verdict';

export const PREP_MINUTES_OPTIONS = [15, 30, 60];

/** Null, or an empty list, matches every recipe. */
export type RecipeFilter = {
  /** A recipe's stage is a minimum, so this also matches the earlier stages. */
  stage: Stage | null;
  mealType: MealOccasion | null;
  texture: Texture | null;
  audience: Audience | null;
  maxPrepMinutes: number | null;
  diet: Diet | null;
  /** A recipe must have all of them. */
  features: RecipeFeature[];
  excludedAllergenIds: AllergenId[];
  excludedFoods: FoodSummary[];
};

export const EMPTY_RECIPE_FILTER: RecipeFilter = {
  stage: null,
  mealType: null,
  texture: null,
  audience: null,
  maxPrepMinutes: null,
  diet: null,
  features: [],
  excludedAllergenIds: [],
  excludedFoods: [],
};

export function getDefaultRecipeFilter(profile: FeedingProfile): RecipeFilter {
  const { diet } = profile.baby;
  return {
    ...EMPTY_RECIPE_FILTER,
    stage: profile.age.stage,
    diet: diet === 'omnivore' ? null : diet,
    excludedAllergenIds: profile.allergenStatuses
      .filter(isAllergenExcluded)
      .map((status) => status.allergenId),
    excludedFoods: profile.recordedFoods.filter(({ id }) => isFoodExcluded(profile, id)),
  };
}

export function hasDefaultExclusions(filter: RecipeFilter, defaultFilter: RecipeFilter): boolean {
  const excludedFoodIds = filter.excludedFoods.map((food) => food.id);
  return (
    defaultFilter.excludedAllergenIds.every((id) => filter.excludedAllergenIds.includes(id)) &&
    defaultFilter.excludedFoods.every((food) => excludedFoodIds.includes(food.id))
  );
}

/** Keeps the allergens that the parent added to `filter`. */
export function restoreExclusions(filter: RecipeFilter, defaultFilter: RecipeFilter): RecipeFilter {
  const allergenIds = [...defaultFilter.excludedAllergenIds, ...filter.excludedAllergenIds];
  return {
    ...filter,
    excludedAllergenIds: removeDuplicates(allergenIds),
    excludedFoods: defaultFilter.excludedFoods,
  };
}

export function filterRecipes(
  index: SearchIndex<RecipeListing>,
  filter: RecipeFilter,
  query: string,
): RecipeListing[] {
  return searchRecipes(index, query).listings.filter((listing) => matchesFilter(listing, filter));
}

/** Favorites ignore the filter: one with an excluded allergen stays, with its warning. */
export function filterFavorites(index: SearchIndex<RecipeListing>, query: string): RecipeListing[] {
  return searchRecipes(index, query).listings.filter((listing) => listing.isFavorite);
}

/** Applies the diet, allergens and foods of `filter` to a food or a recipe. */
export function passesExclusions(
  subject: { diet: Diet; allergenIds: AllergenId[]; verdict: Verdict },
  { diet, excludedAllergenIds, excludedFoods }: RecipeFilter,
): boolean {
  return (
    (diet === null || matchesDiet(subject, diet)) &&
    !excludedAllergenIds.some((allergenId) => subject.allergenIds.includes(allergenId)) &&
    !listExcludingFoods(subject.verdict).some((food) =>
      excludedFoods.some(({ id }) => id === food.id),
    )
  );
}

function matchesFilter(listing: RecipeListing, filter: RecipeFilter): boolean {
  const { recipe, allergenIds, verdict } = listing;
  const { stage, mealType, texture, audience, maxPrepMinutes, features } = filter;
  return (
    (stage === null || recipe.stage <= stage) &&
    (mealType === null || recipe.mealTypes.includes(mealType)) &&
    (texture === null || recipe.textures.includes(texture)) &&
    (audience === null || recipe.audience === audience) &&
    (maxPrepMinutes === null || recipe.prepMinutes <= maxPrepMinutes) &&
    features.every((feature) => hasFeature(listing, feature)) &&
    passesExclusions({ diet: recipe.diet, allergenIds, verdict }, filter)
  );
}
