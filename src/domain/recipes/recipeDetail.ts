import type { Baby, Ingredient, PlannedSubstitution, Recipe, Substitution } from '@/lib/types';
import type { BabyAge } from '@/domain/babies/age';
import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import type { MealPrefill } from '@/domain/logging/mealDraft';
import { getFoodVerdict, type Verdict } from '@/domain/foods/verdict';
import { groupBy, type NonEmptyArray } from '@/utils/collections';
import {
  buildRecipeListing,
  isRecipeSuitable,
  type RecipeAccess,
  type RecipeListing,
} from './recipeListing';
import { findPlannedVariant, getVariantForBabies, type RecipeVariant } from './recipeVariants';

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

/** A food of the recipe as written, with what can replace it. */
export type SubstitutionChoice = { food: FoodSummary; substitutions: Substitution[] };

/** A variant that all of `babies` can have, while one of them cannot have the variant shown. */
export type SuggestedVariant = { babies: Baby[]; substitutions: Substitution[] };

export type RecipeDetail = RecipeListing & {
  age: BabyAge;
  /** Null when the recipe is locked, or unlocked with only its preview downloaded. */
  body: RecipeBody | null;
  substitutionChoices: SubstitutionChoice[];
  suggestedVariant: SuggestedVariant | null;
  /** For "Log as eaten". */
  mealPrefill: MealPrefill;
};

/**
 * The first of `profiles` is the baby that the recipe is shown for, and the others are siblings.
 * Without `substitutions`, or with one that is no longer listed, it is that baby's variant.
 */
export function buildRecipeDetail(
  profiles: NonEmptyArray<FeedingProfile>,
  recipe: Recipe,
  access: RecipeAccess,
  substitutions?: PlannedSubstitution[],
): RecipeDetail {
  const [profile] = profiles;
  const { catalog, age } = profile;
  const variant =
    (substitutions && findPlannedVariant(catalog, recipe, substitutions)) ??
    getVariantForBabies([profile], recipe);
  const listing = buildRecipeListing(profile, recipe, variant.appliedSubstitutions, access);
  return {
    ...listing,
    age,
    body: listing.isLocked ? null : buildBody(profile, variant),
    substitutionChoices: [...groupBy(recipe.substitutions, (row) => row.replacedFoodId)].map(
      ([foodId, rows]) => ({ food: getFood(catalog, foodId), substitutions: rows }),
    ),
    suggestedVariant: findSuggestedVariant(profiles, recipe, variant),
    mealPrefill: { foodIds: variant.foodIds, recipeId: recipe.id },
  };
}

/** Prefers a variant that the siblings can share to one for the first baby alone. */
function findSuggestedVariant(
  [profile, ...siblings]: NonEmptyArray<FeedingProfile>,
  recipe: Recipe,
  shownVariant: RecipeVariant,
): SuggestedVariant | null {
  const sharingSiblings = siblings.filter((sibling) =>
    isRecipeSuitable([sibling], getVariantForBabies([sibling], recipe)),
  );
  const groups: NonEmptyArray<FeedingProfile>[] = [[profile, ...sharingSiblings], [profile]];
  for (const group of groups) {
    const variant = getVariantForBabies(group, recipe);
    if (!isRecipeSuitable(group, shownVariant) && isRecipeSuitable(group, variant)) {
      return { babies: group.map(({ baby }) => baby), substitutions: variant.appliedSubstitutions };
    }
  }
  return null;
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
