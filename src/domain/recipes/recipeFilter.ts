import type { AllergenId, Audience, Diet, Stage, Texture } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { buildSearchIndex, type SearchIndex } from '@/utils/search';
import { isAllergenExcluded } from '@/domain/allergens/allergenState';
import { matchesDiet, getFoodSearchTerms, type FoodSummary } from '@/domain/foods/catalog';
import { isFoodExcluded } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { searchFoodIndex } from '@/domain/foods/foodSearch';
import type { RecipeListing } from './recipeListing';
import { listExcludingFoods } from '@/domain/foods/verdict';

export const PREP_MINUTES_OPTIONS = [15, 30, 60];

/** Null, or an empty list, matches every recipe. */
export type RecipeFilter = {
  /** A recipe's stage is a minimum, so this also matches the earlier stages. */
  stage: Stage | null;
  texture: Texture | null;
  audience: Audience | null;
  maxPrepMinutes: number | null;
  diet: Diet | null;
  excludedAllergenIds: AllergenId[];
  excludedFoods: FoodSummary[];
};

export const EMPTY_RECIPE_FILTER: RecipeFilter = {
  stage: null,
  texture: null,
  audience: null,
  maxPrepMinutes: null,
  diet: null,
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

/** Indexes the title and the ingredients' foods, which a locked recipe also has. */
export function buildRecipeIndex(listings: RecipeListing[]): SearchIndex<RecipeListing> {
  return buildSearchIndex(listings, ({ recipe, foods }) => [
    recipe.title,
    ...foods.flatMap(getFoodSearchTerms),
  ]);
}

/** Returns the matches of `query` or, if it has none, its near matches. */
export function searchRecipes(
  index: SearchIndex<RecipeListing>,
  query: string,
): { listings: RecipeListing[]; isNearMatch: boolean } {
  const { matches, nearMatches } = searchFoodIndex(index, query, ({ allergenIds }) => allergenIds);
  const isNearMatch = nearMatches.length > 0;
  return { listings: isNearMatch ? nearMatches : matches, isNearMatch };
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

function matchesFilter(listing: RecipeListing, filter: RecipeFilter): boolean {
  const { recipe, allergenIds, verdict } = listing;
  const { stage, texture, audience, maxPrepMinutes, diet } = filter;
  return (
    (stage === null || recipe.stage <= stage) &&
    (texture === null || recipe.textures.includes(texture)) &&
    (audience === null || recipe.audience === audience) &&
    (maxPrepMinutes === null || recipe.prepMinutes <= maxPrepMinutes) &&
    (diet === null || matchesDiet(recipe, diet)) &&
    !filter.excludedAllergenIds.some((allergenId) => allergenIds.includes(allergenId)) &&
    !listExcludingFoods(verdict).some((food) =>
      filter.excludedFoods.some(({ id }) => id === food.id),
    )
  );
}
