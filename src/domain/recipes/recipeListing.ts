import { isSpoonTexture } from '@/domain/foods/textures';
import type { AllergenId, Recipe, Substitution } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';
import { SOLIDS_START_MONTHS, STAGE_MONTHS } from '@/domain/babies/age';
import { getFood, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { isContentLocked } from '@/domain/subscription/premium';
import {
  getVerdict,
  isRecommendable,
  type Verdict,
  type VerdictSubject,
} from '@/domain/foods/verdict';
import { applySubstitutions, type RecipeVariant } from './recipeVariants';

/** The state of the user that recipe screens depend on. */
export type RecipeAccess = { isPremium: boolean; favoriteRecipeIds: string[] };

/** The part of a listing that no log changes. */
type VariantSummary = {
  /** The foods of the recipe as written that the variant leaves out. */
  replacedFoods: FoodSummary[];
  foods: FoodSummary[];
  featuredFoods: FoodSummary[];
  allergenIds: AllergenId[];
  /** Can exceed `recipe.minAgeMonths`, since the minimum for finger food is 6 months. */
  minAgeMonths: number;
};

/** A recipe as it applies to one baby and one user. */
export type RecipeListing = VariantSummary & {
  recipe: RecipeVariant;
  originalTitle: string;
  verdict: Verdict;
  isLocked: boolean;
  isFavorite: boolean;
};

export const getRecipeSubject = memoizeByIdentity(buildRecipeSubject);

const getVariantSummary = memoizeByIdentity(summarizeVariant);

export function buildRecipeListing(
  profile: FeedingProfile,
  original: Recipe,
  substitutions: Substitution[],
  access: RecipeAccess,
): RecipeListing {
  const recipe = applySubstitutions(profile.catalog, original, substitutions);
  const summary = getVariantSummary(profile.catalog, recipe);
  // A spread of `summary` would cost a third of this function, which runs for every recipe.
  return {
    recipe,
    originalTitle: original.title,
    replacedFoods: summary.replacedFoods,
    foods: summary.foods,
    featuredFoods: summary.featuredFoods,
    allergenIds: summary.allergenIds,
    minAgeMonths: summary.minAgeMonths,
    verdict: getVerdict(profile, getRecipeSubject(profile.catalog, recipe)),
    isLocked: isContentLocked(recipe, access.isPremium),
    isFavorite: access.favoriteRecipeIds.includes(recipe.id),
  };
}

export function isRecipeSuitable(profiles: FeedingProfile[], recipe: Recipe): boolean {
  return profiles.every((profile) =>
    isRecommendable(getVerdict(profile, getRecipeSubject(profile.catalog, recipe))),
  );
}

function summarizeVariant(catalog: Catalog, recipe: RecipeVariant): VariantSummary {
  const { foods, limits } = getRecipeSubject(catalog, recipe);
  return {
    replacedFoods: recipe.appliedSubstitutions.map((row) => getFood(catalog, row.replacedFoodId)),
    foods,
    featuredFoods: recipe.featuredFoodIds.map((foodId) => getFood(catalog, foodId)),
    allergenIds: removeDuplicates([recipe, ...foods].flatMap((item) => item.allergenIds)),
    minAgeMonths: limits.minAgeMonths,
  };
}

function buildRecipeSubject(
  catalog: Catalog,
  recipe: Recipe,
): Required<Pick<VerdictSubject, 'foods' | 'allergenIds' | 'limits'>> {
  const foods = recipe.foodIds.map((foodId) => getFood(catalog, foodId));
  return {
    foods,
    // Foods and recipes are downloaded separately, so either can hold the newer allergen tag.
    allergenIds: recipe.allergenIds.filter(
      (id) => !foods.some((food) => food.allergenIds.includes(id)),
    ),
    limits: { minAgeMonths: getMinAgeMonths(recipe, foods), minAgeReason: null, diet: recipe.diet },
  };
}

function getMinAgeMonths(recipe: Recipe, foods: FoodSummary[]): number {
  const isFingerFoodOnly = !recipe.textures.some(isSpoonTexture);
  return Math.max(
    recipe.minAgeMonths,
    STAGE_MONTHS[recipe.stage].start,
    isFingerFoodOnly ? SOLIDS_START_MONTHS : 0,
    ...foods.map((food) => food.minAgeMonths),
  );
}
