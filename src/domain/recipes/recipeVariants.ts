import { createTermReplacer } from '@shared/substitutionTerms';
import { STAGE_MONTHS } from '@/domain/babies/age';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import { combineDiets, matchesDiet } from '@/domain/foods/diets';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { getFoodVerdict, isRecommendable } from '@/domain/foods/verdict';
import type { Ingredient, PlannedSubstitution, Recipe, Substitution } from '@/lib/types';
import { removeDuplicates, type NonEmptyArray } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

/** A recipe whose every field reflects `appliedSubstitutions`. With none, it is as written. */
export type RecipeVariant = Recipe & { appliedSubstitutions: Substitution[] };

type RecipeLimits = Pick<Recipe, 'allergenIds' | 'diet' | 'minAgeMonths'>;

const getVariant = memoizeByIdentity(buildVariant);

/** Returns the variant that all of the babies can have or, if there is none, the recipe as written. */
export function getVariantForBabies(
  profiles: NonEmptyArray<FeedingProfile>,
  recipe: Recipe,
): RecipeVariant {
  const [{ catalog }] = profiles;
  if (recipe.substitutions.length === 0) return applySubstitutions(catalog, recipe, []);
  const substitutions = findSubstitutions(recipe, (foodId) =>
    profiles.every((profile) => isRecommendable(getFoodVerdict(profile, getFood(catalog, foodId)))),
  );
  return applySubstitutions(catalog, recipe, substitutions ?? []);
}

/**
 * Returns the first permitted substitute of each food that is not permitted, or null if such a food
 * has none.
 */
export function findSubstitutions(
  recipe: Recipe,
  isPermitted: (foodId: string) => boolean,
): Substitution[] | null {
  const substitutions: Substitution[] = [];
  for (const originalFoodId of recipe.foodIds) {
    if (isPermitted(originalFoodId)) continue;
    const substitution = recipe.substitutions.find(
      ({ replacedFoodId, foodId }) =>
        replacedFoodId === originalFoodId && (foodId === null || isPermitted(foodId)),
    );
    if (!substitution) return null;
    substitutions.push(substitution);
  }
  return substitutions;
}

/** Returns the variant of a planned meal, or null if the recipe no longer lists a substitution. */
export function findPlannedVariant(
  catalog: Catalog,
  recipe: Recipe,
  plannedSubstitutions: PlannedSubstitution[],
): RecipeVariant | null {
  const substitutions = plannedSubstitutions.flatMap(
    (planned) =>
      recipe.substitutions.find(
        ({ replacedFoodId, foodId }) =>
          replacedFoodId === planned.replacedFoodId && foodId === planned.foodId,
      ) ?? [],
  );
  if (substitutions.length < plannedSubstitutions.length) return null;
  return applySubstitutions(catalog, recipe, substitutions);
}

/** Returns the substitutions of a logged meal: each whose substitute is there in place of its food. */
export function inferSubstitutions(recipe: Recipe, loggedFoodIds: string[]): Substitution[] {
  return recipe.foodIds
    .filter((foodId) => !loggedFoodIds.includes(foodId))
    .flatMap((missingFoodId) => {
      const rows = recipe.substitutions.filter((row) => row.replacedFoodId === missingFoodId);
      const loggedRow = rows.find(
        ({ foodId }) => foodId !== null && loggedFoodIds.includes(foodId),
      );
      return loggedRow ?? rows.find(({ foodId }) => foodId === null) ?? [];
    });
}

export function getVariantTitle({ title }: Recipe, substitutions: Substitution[]): string {
  return substitutions.length === 0 ? title : createTermReplacer(substitutions)(title);
}

/** `substitutions` holds at most one row per replaced food. The same rows give the same object. */
export function applySubstitutions(
  catalog: Catalog,
  recipe: Recipe,
  substitutions: Substitution[],
): RecipeVariant {
  return getVariant(catalog, recipe, ...substitutions);
}

function buildVariant(
  catalog: Catalog,
  recipe: Recipe,
  ...substitutions: Substitution[]
): RecipeVariant {
  if (substitutions.length === 0) return { ...recipe, appliedSubstitutions: [] };

  const { ingredients, steps, servingNoteByStage: notes, storageNote } = recipe;
  const replaceTerms = createTermReplacer(substitutions);
  const extraSteps = substitutions.flatMap(({ extraStep }) => extraStep ?? []);
  return {
    ...replaceRecipeFoods(catalog, recipe, substitutions),
    appliedSubstitutions: substitutions,
    featuredFoodIds: replaceFoodIds(recipe.featuredFoodIds, substitutions),
    title: replaceTerms(recipe.title),
    ingredients: ingredients?.map((row) => replaceIngredient(row, substitutions)) ?? null,
    steps: steps && [...extraSteps, ...steps.map(replaceTerms)],
    servingNoteByStage: notes && {
      1: notes[1] && replaceTerms(notes[1]),
      2: notes[2] && replaceTerms(notes[2]),
      3: notes[3] && replaceTerms(notes[3]),
      4: notes[4] && replaceTerms(notes[4]),
    },
    storageNote: storageNote && replaceTerms(storageNote),
  };
}

/** Returns the recipe with the variant's foods and limits. Its texts stay as written. */
export function replaceRecipeFoods(
  catalog: Catalog,
  recipe: Recipe,
  substitutions: Substitution[],
): Recipe {
  if (substitutions.length === 0) return recipe;
  const foodIds = replaceFoodIds(recipe.foodIds, substitutions);
  return { ...recipe, ...getVariantLimits(catalog, recipe, foodIds), foodIds };
}

export function replaceFoodIds(foodIds: string[], substitutions: PlannedSubstitution[]): string[] {
  if (substitutions.length === 0) return foodIds;
  const replacedIds = foodIds.flatMap((foodId) => {
    const substitution = substitutions.find(({ replacedFoodId }) => replacedFoodId === foodId);
    return substitution ? (substitution.foodId ?? []) : foodId;
  });
  return removeDuplicates(replacedIds);
}

function replaceIngredient(ingredient: Ingredient, substitutions: Substitution[]): Ingredient {
  const { name, qty, unit, gramsPerCup, foodId } =
    substitutions.find(({ replacedFoodId }) => replacedFoodId === ingredient.foodId) ?? ingredient;
  return { name, qty, unit, gramsPerCup, foodId };
}

/**
 * Foods and recipes are downloaded separately. A limit of the recipe that its foods do not explain
 * can come from any of them, so the variant keeps it.
 */
function getVariantLimits(catalog: Catalog, recipe: Recipe, foodIds: string[]): RecipeLimits {
  const original = combineLimits(recipe.foodIds.map((foodId) => getFood(catalog, foodId)));
  const foods = foodIds.map((foodId) => getFood(catalog, foodId));
  const unexplained: RecipeLimits = {
    allergenIds: recipe.allergenIds.filter((id) => !original.allergenIds.includes(id)),
    diet: matchesDiet(recipe, original.diet) ? 'vegan' : recipe.diet,
    minAgeMonths:
      recipe.minAgeMonths > original.minAgeMonths
        ? recipe.minAgeMonths
        : STAGE_MONTHS[recipe.stage].start,
  };
  return combineLimits([...foods, unexplained]);
}

function combineLimits(items: RecipeLimits[]): RecipeLimits {
  return {
    allergenIds: removeDuplicates(items.flatMap(({ allergenIds }) => allergenIds)),
    diet: combineDiets(items),
    minAgeMonths: Math.max(0, ...items.map(({ minAgeMonths }) => minAgeMonths)),
  };
}
