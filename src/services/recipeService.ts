import { toIsoDate } from '@/utils/dates';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { buildRecipeDetail, type RecipeDetail } from '@/domain/recipes/recipeDetail';
import {
  buildRecipeCatalog,
  listVariants,
  type RecipeCatalog,
} from '@/domain/recipes/recipeCatalog';
import type { RecipeAccess, RecipeListing } from '@/domain/recipes/recipeListing';
import { listSuitableRecipes } from '@/domain/recipes/recipeRanking';
import type { PlannedSubstitution, Recipe } from '@/lib/types';
import { findContentItem, listContent } from '@/services/contentService';
import { hasPremium } from '@/services/entitlementService';
import { listFavoriteRecipeIds } from '@/services/favoriteService';
import { loadFeedingProfile, loadHouseholdProfiles } from '@/services/feedingProfileService';
import type { Session } from '@/services/session';
import { memoizeByIdentity } from '@/utils/memoize';

const getProfileCatalog = memoizeByIdentity(buildRecipeCatalog);

const getAccess = memoizeByIdentity(
  (favoriteRecipeIds: string[], isPremium: boolean): RecipeAccess => ({
    favoriteRecipeIds,
    isPremium,
  }),
);

/** Returns null until the recipes have been downloaded once. */
export async function getRecipeCatalog(
  session: Session,
  babyId: string,
  now: Date,
): Promise<RecipeCatalog | null> {
  const recipes = await listContent(session, 'recipes');
  if (!recipes) return null;

  const profile = await loadFeedingProfile(session, babyId, toIsoDate(now));
  return getProfileCatalog(profile, recipes, await loadRecipeAccess(session, now));
}

/** Returns null for a recipe that was withdrawn or is not downloaded yet. */
export async function getRecipeDetail(
  session: Session,
  babyId: string,
  recipeId: string,
  now: Date,
  substitutions?: PlannedSubstitution[],
): Promise<RecipeDetail | null> {
  const recipe = await findContentItem(session, 'recipes', recipeId);
  if (!recipe) return null;

  const today = toIsoDate(now);
  const profile = await loadFeedingProfile(session, babyId, today);
  const profiles = await loadHouseholdProfiles(session, today);
  const siblingProfiles = profiles.filter(({ baby }) => baby.id !== babyId);
  const access = await loadRecipeAccess(session, now);
  return buildRecipeDetail([profile, ...siblingProfiles], recipe, access, substitutions);
}

export async function listRecipesWithFood(
  session: Session,
  profile: FeedingProfile,
  foodId: string,
  now: Date,
): Promise<RecipeListing[]> {
  const allRecipes = (await listContent(session, 'recipes')) ?? [];
  const recipes = allRecipes.filter(
    ({ foodIds, substitutions }) =>
      foodIds.includes(foodId) || substitutions.some((row) => row.foodId === foodId),
  );
  const listings = await loadRecipeListings(session, profile, recipes, now);
  return listSuitableRecipes(
    profile,
    listings.filter(({ recipe }) => recipe.foodIds.includes(foodId)),
  );
}

export async function loadRecipeListings(
  session: Session,
  profile: FeedingProfile,
  recipes: Recipe[],
  now: Date,
): Promise<RecipeListing[]> {
  return listVariants(profile, recipes, await loadRecipeAccess(session, now));
}

async function loadRecipeAccess(session: Session, now: Date): Promise<RecipeAccess> {
  return getAccess(await listFavoriteRecipeIds(session), await hasPremium(session, now));
}
