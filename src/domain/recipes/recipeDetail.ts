import type { Ingredient, Recipe } from '@/lib/types';
import type { BabyAge } from '@/domain/babies/age';
import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import type { MealPrefill } from '@/domain/logging/mealDraft';
import { buildRecipeListing, type RecipeAccess, type RecipeListing } from './recipeListing';
import { getFoodVerdict, type Verdict } from '@/domain/foods/verdict';

export type LinkedIngredient = Ingredient & {
  /** Null for water. */
  food: FoodSummary | null;
  verdict: Verdict | null;
};

export type RecipeBody = {
  ingredients: LinkedIngredient[];
  steps: string[];
  /** For the baby's stage. Null when the recipe is for a later stage. */
  servingNote: string | null;
  storageNote: string | null;
};

export type RecipeDetail = RecipeListing & {
  age: BabyAge;
  /** Null when the recipe is locked, or unlocked with only its preview downloaded. */
  body: RecipeBody | null;
  /** For "Log as eaten". */
  mealPrefill: MealPrefill;
};

export function buildRecipeDetail(
  profile: FeedingProfile,
  recipe: Recipe,
  access: RecipeAccess,
): RecipeDetail {
  const listing = buildRecipeListing(profile, recipe, access);
  return {
    ...listing,
    age: profile.age,
    body: listing.isLocked ? null : buildBody(profile, recipe),
    mealPrefill: { foodIds: recipe.foodIds, recipeId: recipe.id },
  };
}

function buildBody(profile: FeedingProfile, recipe: Recipe): RecipeBody | null {
  const { ingredients, steps, servingNoteByStage, storageNote } = recipe;
  if (!ingredients || !steps) return null;
  return {
    ingredients: ingredients.map((ingredient) => buildIngredientDetail(profile, ingredient)),
    steps,
    servingNote: servingNoteByStage?.[profile.age.stage] ?? null,
    storageNote,
  };
}

function buildIngredientDetail(profile: FeedingProfile, ingredient: Ingredient): LinkedIngredient {
  const { foodId } = ingredient;
  if (foodId === null) return { ...ingredient, food: null, verdict: null };
  const food = getFood(profile.catalog, foodId);
  return { ...ingredient, food, verdict: getFoodVerdict(profile, food) };
}
