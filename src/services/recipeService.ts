import { toIsoDate } from '@/utils/dates';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { buildRecipeDetail, type RecipeDetail } from '@/domain/recipes/recipeDetail';
import {
  buildRecipeIndex,
  getDefaultRecipeFilter,
  type RecipeFilter,
} from '@/domain/recipes/recipeFilter';
import {
  buildRecipeListing,
  type RecipeAccess,
  type RecipeListing,
} from '@/domain/recipes/recipeListing';
import { listSuitableRecipes, rankRecipes } from '@/domain/recipes/recipeRanking';
import type { Recipe } from '@/lib/types';
import { findContentItem, listContent } from '@/services/contentService';
import { hasPremium } from '@/services/entitlementService';
import { listFavoriteRecipeIds } from '@/services/favoriteService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import type { Session } from '@/services/session';
import type { SearchIndex } from '@/utils/search';

export type RecipeCatalog = {
  /** Every recipe, best for the baby first. */
  index: SearchIndex<RecipeListing>;
  defaultFilter: RecipeFilter;
};

/** Returns null until the recipes have been downloaded once. */
export async function getRecipeCatalog(
  session: Session,
  babyId: string,
  now: Date,
): Promise<RecipeCatalog | null> {
  const recipes = await listContent(session, 'recipes');
  if (!recipes) return null;

  const profile = await loadFeedingProfile(session, babyId, toIsoDate(now));
  const listings = await loadRecipeListings(session, profile, recipes, now);
  return {
    index: buildRecipeIndex(rankRecipes(profile, listings)),
    defaultFilter: getDefaultRecipeFilter(profile),
  };
}

/** Returns null for a recipe that was withdrawn or is not downloaded yet. */
export async function getRecipeDetail(
  session: Session,
  babyId: string,
  recipeId: string,
  now: Date,
): Promise<RecipeDetail | null> {
  const recipe = await findContentItem(session, 'recipes', recipeId);
  if (!recipe) return null;

  const profile = await loadFeedingProfile(session, babyId, toIsoDate(now));
  return buildRecipeDetail(profile, recipe, await loadRecipeAccess(session, now));
}

export async function listRecipesWithFood(
  session: Session,
  profile: FeedingProfile,
  foodId: string,
  now: Date,
): Promise<RecipeListing[]> {
  const allRecipes = (await listContent(session, 'recipes')) ?? [];
  const recipes = allRecipes.filter((recipe) => recipe.foodIds.includes(foodId));
  return listSuitableRecipes(profile, await loadRecipeListings(session, profile, recipes, now));
}

export async function loadRecipeListings(
  session: Session,
  profile: FeedingProfile,
  recipes: Recipe[],
  now: Date,
): Promise<RecipeListing[]> {
  const access = await loadRecipeAccess(session, now);
  return recipes.map((recipe) => buildRecipeListing(profile, recipe, access));
}

async function loadRecipeAccess(session: Session, now: Date): Promise<RecipeAccess> {
  const isPremium = await hasPremium(session, now);
  return { isPremium, favoriteRecipeIds: await listFavoriteRecipeIds(session) };
}
