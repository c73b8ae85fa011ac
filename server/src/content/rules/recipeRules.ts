import { isPerishable, PERISHABLE_REFRIGERATOR_DAYS } from '../../shared/perishableFoods.js';
import type { RecipeInput } from '../schemas.js';
import { STAGES, type Stage } from '../vocabulary.js';
import {
  checkIngredientHazards,
  checkIngredientLink,
  findIngredientIssues,
} from './ingredientRules.js';
import { listIssues, prefixPaths, type FieldIssue } from './issues.js';
import { findTextIssues, listRecipeTexts } from './recipeTexts.js';
import { listFoods, listWithSources, type RuleContext } from './ruleContext.js';
import { findSubstitutionIssues } from './substitutionRules.js';

function checkServingNote(recipe: RecipeInput, stage: Stage): string | null {
  const hasNote = recipe.servingNoteByStage[stage] !== null;
  if (stage < recipe.stage) {
    return hasNote ? `Leave this empty: the recipe starts at stage ${recipe.stage}.` : null;
  }
  return hasNote ? null : 'Say how to serve the recipe at this stage.';
}

function checkFeaturedFood(recipe: RecipeInput, foodId: string): string | null {
  const isIngredient = recipe.ingredients.some((ingredient) => ingredient.foodId === foodId);
  return isIngredient ? null : 'Choose a food that is among the ingredients.';
}

function checkRefrigeratorDays(context: RuleContext, recipe: RecipeInput): string | null {
  if (recipe.refrigeratorDays <= PERISHABLE_REFRIGERATOR_DAYS) return null;
  const foodIds = [...recipe.ingredients, ...recipe.substitutions].map(({ foodId }) => foodId);
  const perishableFood = listFoods(context, foodIds).find((food) =>
    listWithSources(context, [food]).some(isPerishable),
  );
  if (!perishableFood) return null;
  return `Enter 1 or 0. A dish with meat, fish, egg or rice keeps for one day, and this one has ${perishableFood.name}.`;
}

/**
 * Returns whether the recipe's allergens or minimum age would mislead a parent. Only such a recipe
 * is unpublished by a change elsewhere in the library.
 */
export function isHazardousRecipe(
  context: RuleContext,
  { ingredients, substitutions, stage }: RecipeInput,
): boolean {
  // Phones check a substitute's linked food for each baby, so only its name can mislead.
  return (
    ingredients.some((row) => checkIngredientLink(context, row, stage)) ||
    [...ingredients, ...substitutions].some((row) => checkIngredientHazards(context, row, stage))
  );
}

export function findRecipeIssues(context: RuleContext, recipe: RecipeInput): FieldIssue[] {
  const textIssues = findTextIssues(context, recipe, listRecipeTexts(recipe));
  return [
    ...recipe.ingredients.flatMap((row, index) =>
      prefixPaths(`ingredients.${index}`, findIngredientIssues(context, row, recipe.stage)),
    ),
    ...STAGES.flatMap((stage) =>
      listIssues(`servingNoteByStage.${stage}`, checkServingNote(recipe, stage)),
    ),
    ...textIssues,
    ...findSubstitutionIssues(context, recipe, { checksVariants: textIssues.length === 0 }),
    ...listIssues('refrigeratorDays', checkRefrigeratorDays(context, recipe)),
    ...recipe.featuredFoodIds.flatMap((foodId, index) =>
      listIssues(`featuredFoodIds.${index}`, checkFeaturedFood(recipe, foodId)),
    ),
  ];
}
