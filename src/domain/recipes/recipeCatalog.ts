import { getFood } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getFoodVerdict, isRecommendable, type Verdict } from '@/domain/foods/verdict';
import type { Recipe } from '@/lib/types';
import { memoizeByIdentity, memoizeByKey } from '@/utils/memoize';
import type { SearchIndex } from '@/utils/search';
import { getDefaultRecipeFilter, passesExclusions, type RecipeFilter } from './recipeFilter';
import { buildRecipeListing, type RecipeAccess, type RecipeListing } from './recipeListing';
import { rankRecipes } from './recipeRanking';
import { buildRecipeIndex } from './recipeSearch';
import { findSubstitutions } from './recipeVariants';

export type RecipeCatalog = {
  /** Every recipe as the variant for the baby, best first. */
  index: SearchIndex<RecipeListing>;
  defaultFilter: RecipeFilter;
  /** Like `index`, with the variants that the exclusions and the diet of `filter` call for. */
  getIndex: (filter: RecipeFilter) => SearchIndex<RecipeListing>;
};

/** Under the baby's default filter. Today and Recipes share the result. */
export const listVariants = memoizeByIdentity(
  (profile: FeedingProfile, recipes: Recipe[], access: RecipeAccess): RecipeListing[] =>
    buildVariants(profile, recipes, access, getDefaultRecipeFilter(profile)),
);

export function buildRecipeCatalog(
  profile: FeedingProfile,
  recipes: Recipe[],
  access: RecipeAccess,
): RecipeCatalog {
  const defaultFilter = getDefaultRecipeFilter(profile);
  const getIndex = memoizeByKey(
    (filter: RecipeFilter) => {
      const listings =
        filter === defaultFilter
          ? listVariants(profile, recipes, access)
          : buildVariants(profile, recipes, access, filter);
      return buildRecipeIndex(rankRecipes(profile, listings));
    },
    ({ diet, excludedAllergenIds, excludedFoods }) =>
      [diet, excludedAllergenIds, excludedFoods.map(({ id }) => id)].join('/'),
  );
  return { index: getIndex(defaultFilter), defaultFilter, getIndex };
}

/**
 * Lists each recipe once: with substitutes for the foods that `filter` leaves out or the baby
 * cannot have yet or, if it lacks one of them, as written. A substitute always suits the baby.
 */
function buildVariants(
  profile: FeedingProfile,
  recipes: Recipe[],
  access: RecipeAccess,
  filter: RecipeFilter,
): RecipeListing[] {
  const checkFood = memoizeByKey((foodId: string) => {
    const food = getFood(profile.catalog, foodId);
    const verdict = getFoodVerdict(profile, food);
    const { diet, allergenIds } = food;
    const isIncluded = passesExclusions({ diet, allergenIds, verdict }, filter);
    return {
      isSuitable: isIncluded && isRecommendable(verdict),
      isShownAsWritten: isIncluded && isFilterable(verdict),
    };
  }, String);

  return recipes.map((recipe) => {
    function isPermitted(foodId: string): boolean {
      const { isSuitable, isShownAsWritten } = checkFood(foodId);
      return isSuitable || (isShownAsWritten && recipe.foodIds.includes(foodId));
    }

    const substitutions = recipe.substitutions.length > 0 && findSubstitutions(recipe, isPermitted);
    return buildRecipeListing(profile, recipe, substitutions || [], access);
  });
}

/** A parent can clear the filter of such a caution, and then sees the original with its warning. */
function isFilterable({ level }: Verdict): boolean {
  return level === 'dont_give' || level === 'not_in_diet';
}
